import fc from 'fast-check';
import ICAL from 'ical.js';
import { RRule } from 'rrule';
import { sampleRecords } from '@/dev/sample/records';
import { repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';
import { addMinutes } from '@/rules/time/localTime';
import { convertZone, toInstant } from '@/rules/time/zones';
import { anItem, aReminder, at, contextAt, recordsWith } from '@/test/support/builders';
import { exported, importFiles, shown } from '@/test/support/calendarTransfer';
import { imported } from '@/test/support/transfer';

const [FROM, TO] = ['2026-01-01', '2029-03-31'];

const day = fc.nat(400).map((days) => addDays('2027-01-27', days));
const clock = fc.constantFrom('00:00', '08:00', '13:45', '23:30');
const time = fc.tuple(day, clock).map((parts) => parts.join('T'));
const optional = (value) => fc.option(value, { nil: undefined, freq: 2 });
const zone = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'UTC',
);
const rule = fc.option(
  fc.record({
    kind: fc.constantFrom('monthly', 'daily', 'weekly', 'everyNDays', 'monthly'),
    interval: fc.constantFrom(1, 2, 3, 12),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    monthDay: fc.constantFrom(1, 28, 29, 30, 31),
    until: fc.option(
      day.map((first) => addDays(first, 300)),
      { freq: 2 },
    ),
    count: optional(fc.integer({ min: 1, max: 30 })),
    nthWeekday: optional(fc.record({ nth: fc.constantFrom(1, 4, -1), weekday: fc.nat(6) })),
    weekStart: optional(fc.nat(6)),
  }),
);
const item = fc
  .record({
    type: fc.constantFrom('task', 'event', 'appointment'),
    notes: fc.string({ unit: fc.constantFrom(...'a ,;:\\n\n"é🎻'), maxLength: 90 }),
    start: time,
    allDay: fc.boolean(),
    days: fc.nat(2),
    recurrence: rule,
    exceptDays: optional(fc.array(day)),
    zone: optional(zone),
    alerts: fc.subarray([0, 15, 1440]),
  })
  .map(({ days, ...fields }) => {
    const start = fields.allDay ? `${fields.start.slice(0, 10)}T00:00` : fields.start;
    return anItem({ ...fields, start, end: days ? addMinutes(start, days * 1440 - 1) : null });
  });
const schedule = {
  at: time,
  recurrence: rule,
  times: optional(fc.uniqueArray(clock)),
};
const reminder = fc
  .tuple(fc.record({ ...schedule, active: fc.boolean() }), fc.record(schedule), optional(time))
  .map(([now, past, endedAt]) =>
    aReminder({ ...now, pastSchedules: endedAt && [{ schedule: past, endedAt }] }),
  );
const anyRows = fc.record({
  plannerItems: fc.array(item, { maxLength: 2 }),
  reminders: fc.array(reminder, { maxLength: 1 }),
});

const inPlanner = (records, phoneZone) =>
  shown(records, FROM, TO, phoneZone)
    .map(({ allDay, day, start, end }) =>
      allDay ? `${day} ${addDays(end ?? day, 1)}` : `${start} ${end ?? start}`,
    )
    .sort();

/** An event's occurrences as ical.js reads it and rrule expands it, on clock times. */
function expandElsewhere(event, phoneZone) {
  const asDate = (value) =>
    new Date(`${value.toString().slice(0, 16)}${value.isDate ? 'T00:00' : ''}Z`);
  const start = event.getFirstPropertyValue('dtstart');
  const own = start.zone.tzid === 'floating' ? phoneZone : start.zone.tzid;
  const length = asDate(event.getFirstPropertyValue('dtend') ?? start) - asDate(start);
  const excluded = event.getAllProperties('exdate').map((each) => +asDate(each.getFirstValue()));
  const dates = new Set([+asDate(start)]);
  if (event.hasProperty('rrule')) {
    const recur = event.getFirstPropertyValue('rrule');
    const options = { ...RRule.parseString(recur.toString()), dtstart: asDate(start) };
    if (recur.until?.zone.tzid === 'UTC')
      options.until = asDate(convertZone(recur.until.toString(), 'UTC', own));
    for (const date of new RRule(options).between(new Date(FROM), new Date(addDays(TO, 3))))
      dates.add(+date);
  }
  function onPhone(date) {
    const text = new Date(date).toISOString();
    return start.isDate ? text.slice(0, 10) : convertZone(text.slice(0, 16), own, phoneZone);
  }
  return [...dates]
    .filter((date) => !excluded.includes(date) && onPhone(date) < addDays(TO, 1))
    .map((date) => `${onPhone(date)} ${onPhone(date + length)}`);
}

const parsed = (records) => new ICAL.Component(ICAL.parse(exported(records)));
const values = ({ plannerItems, reminders, occurrenceMarks }) =>
  [plannerItems, reminders, occurrenceMarks].map((table) =>
    Object.fromEntries(table.all().map((row) => [table.keyOf(row), row])),
  );

test('parsed by ical.js and expanded by rrule, the export gives what the Planner shows', () => {
  fc.assert(
    fc.property(anyRows, zone, (rows, phoneZone) => {
      const records = recordsWith(rows);
      const events = parsed(records).getAllSubcomponents('vevent');
      expect(events.flatMap((event) => expandElsewhere(event, phoneZone)).sort()).toEqual(
        inPlanner(records, phoneZone),
      );
    }),
  );
});

test('the export comes back as the same values, in any zone and year, and only once', () => {
  fc.assert(
    fc.property(anyRows, zone, (rows, phoneZone) => {
      const records = recordsWith(rows);
      const text = exported(records);
      const back = importFiles([text], recordsWith(), contextAt('2033-06-01T10:00', phoneZone));
      expect(values(back.records)).toEqual(values(records));
      expect([...back.adjusted, ...back.leftOut]).toEqual([]);
      expect(Object.values(importFiles([text], records).rows).flat()).toEqual([]);
    }),
  );
});

test('the sample records come back as they are', () => {
  const records = sampleRecords(at());
  expect(values(importFiles([exported(records)]).records)).toEqual(values(records));
});

test('after another app has dropped our properties, the times are still the same', () => {
  fc.assert(
    fc.property(anyRows, zone, (rows, phoneZone) => {
      const records = recordsWith(rows);
      const text = exported(records).replaceAll('X-DAYKEEP', 'X-OTHER');
      expect(inPlanner(importFiles([text]).records, phoneZone)).toEqual(
        inPlanner(records, phoneZone),
      );
      expect(importFiles([text], records).items).toEqual([]);
    }),
  );
});

test('sounds, ticks and doses come back, even one whose time is no longer scheduled', () => {
  const tablets = aReminder({
    times: ['08:00', '17:00'],
    sound: 'harp',
    recurrence: repeating('daily', { count: 3 }),
  });
  const records = recordsWith({
    reminders: [tablets],
    plannerItems: [anItem({ start: null, done: true, doneAt: '2027-01-02T10:00' })],
    occurrenceMarks: [
      { ownerId: tablets.id, slot: '2027-01-08T17:00', state: 'skipped', at: '2027-01-08T12:00' },
      { ownerId: tablets.id, slot: '2027-01-08T07:00', state: 'done', at: '2027-01-08T07:05' },
    ],
  });
  expect(values(importFiles([exported(records)]).records)).toEqual(values(records));
  const events = parsed(records).getAllSubcomponents('vevent');
  expect(events.flatMap((event) => expandElsewhere(event, 'UTC')).sort()).toEqual(
    inPlanner(records, 'UTC'),
  );
});

test('a time changed in the exported file is the one that comes in', () => {
  const text = exported(recordsWith({ plannerItems: [anItem()] }));
  expect(importFiles([text.replace('T173000', 'T180000')]).items).toMatchObject([
    { start: '2027-01-08T18:00' },
  ]);
});

test('alerts are written for other apps, all-day ones counted from midnight', () => {
  const plannerItems = [
    anItem({ alerts: [15] }),
    anItem({ start: '2027-01-09T00:00', allDay: true, alerts: [0, 1440] }),
  ];
  const text = exported(recordsWith({ plannerItems, reminders: [aReminder()] }));
  expect(text.match(/(?<=TRIGGER:).+/g)).toEqual(['-PT15M', 'PT9H', '-PT15H', 'PT0S']);
});

test.each([
  'America/New_York',
  'Australia/Lord_Howe',
  'Asia/Jerusalem',
  'America/Sao_Paulo',
  'Asia/Kolkata',
])('ical.js reads our definition of %s as the phone does', (name) => {
  const records = recordsWith({
    plannerItems: [anItem({ start: '2005-01-01T12:00', zone: name })],
  });
  const definition = parsed(records).getTimeZoneByID(name);
  const noons = Array.from({ length: 3000 }, (_, i) => `${addDays('2046-01-01', -5 * i)}T12:00`);
  const wrong = noons.filter((noon) => {
    const read = ICAL.Time.fromDateTimeString(`${noon}:00`);
    read.zone = definition;
    return read.toUnixTime() * 1000 !== toInstant(noon, name);
  });
  expect(wrong).toEqual([]);
});

test('a tick that outlived its reminder is not doubled when the reminder comes back', () => {
  const reminder = aReminder();
  const occurrenceMarks = [
    { ownerId: reminder.id, slot: reminder.at, state: 'done', at: reminder.at },
  ];
  const file = exported(recordsWith({ reminders: [reminder], occurrenceMarks }));
  const { records } = imported(file, { records: recordsWith({ occurrenceMarks }) });
  expect(records.reminders.size).toBe(1);
  expect(records.occurrenceMarks.all()).toEqual(occurrenceMarks);
});
