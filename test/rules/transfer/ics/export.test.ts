import fc from 'fast-check';
import ICAL from 'ical.js';
import { RRule } from 'rrule';
import { sampleRecords } from '@/dev/sample/records';
import { addDays } from '@/rules/time/days';
import { addMinutes } from '@/rules/time/localTime';
import { convertZone, toInstant } from '@/rules/time/zones';
import { anItem, aReminder, at, recordsWith } from '@/test/support/builders';
import { bothExports, exported, importFiles, shown } from '@/test/support/calendarTransfer';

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

const parsed = (text) => new ICAL.Component(ICAL.parse(text));

test('parsed by ical.js and expanded by rrule, the export gives what the Planner shows', () => {
  fc.assert(
    fc.property(anyRows, zone, (rows, phoneZone) => {
      const records = recordsWith(rows);
      const events = bothExports(records).flatMap((text) =>
        parsed(text).getAllSubcomponents('vevent'),
      );
      expect(events.flatMap((event) => expandElsewhere(event, phoneZone)).sort()).toEqual(
        inPlanner(records, phoneZone),
      );
    }),
  );
});

test('the export comes in elsewhere at the same times, and adds nothing where it came from', () => {
  fc.assert(
    fc.property(anyRows, zone, (rows, phoneZone) => {
      const records = recordsWith(rows);
      const files = bothExports(records);
      expect(inPlanner(importFiles(files).records, phoneZone)).toEqual(
        inPlanner(records, phoneZone),
      );
      expect(importFiles(files, records).items).toEqual([]);
    }),
  );
});

test('the export holds only properties that any calendar knows', () => {
  const known =
    /^( |BEGIN|END|VERSION|PRODID|X-WR-CALNAME|TZ|UID|DTSTAMP|SUMMARY|DESCRIPTION|LOCATION|DTSTART|DTEND|RRULE|EXDATE|STATUS|ACTION|TRIGGER|$)/;
  const lines = bothExports(sampleRecords(at())).join('').split('\r\n');
  expect(lines.filter((line) => !known.test(line))).toEqual([]);
});

test('doses and former titles leave no trace, and the planner’s file has no reminders', () => {
  const tablets = aReminder({ times: ['08:00', '17:00'] });
  const used = recordsWith({
    reminders: [{ ...tablets, pastTitles: [{ title: 'Lithium', lastSlot: '2027-01-08T17:00' }] }],
    occurrenceMarks: [
      { ownerId: tablets.id, slot: '2027-01-08T17:00', state: 'skipped', at: '2027-01-08T12:00' },
      { ownerId: tablets.id, slot: '2027-01-08T07:00', state: 'done', at: '2027-01-08T07:05' },
    ],
  });
  expect(bothExports(used)).toEqual(bothExports(recordsWith({ reminders: [tablets] })));
  expect(exported(used)).toBe(exported(recordsWith()));
});

test.each(['id', 'title', 'notes', 'zone'])(
  'a line break in a restored %s starts no line',
  (field) => {
    for (const gap of ['\r', '\n', '\r\n']) {
      const plannerItems = [anItem({ alerts: [0], [field]: `Europe/Berlin${gap}ATTENDEE:x` })];
      const text = exported(recordsWith({ plannerItems }));
      expect(text).not.toMatch(/^ATTENDEE|\r(?!\n)/m);
      expect(importFiles([text]).items).toMatchObject([{ start: '2027-01-08T17:30' }]);
    }
  },
);

test('alerts are written for other apps, all-day ones counted from midnight', () => {
  const plannerItems = [
    anItem({ alerts: [15] }),
    anItem({ start: '2027-01-09T00:00', allDay: true, alerts: [0, 1440] }),
  ];
  const text = bothExports(recordsWith({ plannerItems, reminders: [aReminder()] })).join('');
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
  const definition = parsed(exported(records)).getTimeZoneByID(name);
  const noons = Array.from({ length: 3000 }, (_, i) => `${addDays('2046-01-01', -5 * i)}T12:00`);
  const wrong = noons.filter((noon) => {
    const read = ICAL.Time.fromDateTimeString(`${noon}:00`);
    read.zone = definition;
    return read.toUnixTime() * 1000 !== toInstant(noon, name);
  });
  expect(wrong).toEqual([]);
});
