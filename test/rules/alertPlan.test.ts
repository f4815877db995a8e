import fc from 'fast-check';
import { DAY_MS } from '@/constants/durations';
import { planAlerts } from '@/rules/alerts/plan';
import { MAX_ALERT_LEAD_MINUTES } from '@/rules/planner/schema';
import { repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';
import { aBill, aHabit, anItem, aReminder, at, recordsWith } from '../support/builders';

const WORDING = { clock: String, money: String };

const aDay = fc.integer({ min: -40, max: 400 }).map((days) => addDays(at().today, days));
const aClock = fc.constantFrom('00:00', '09:00', '23:59');
const aRule = fc
  .constantFrom(1, 1, 7, 30, 365)
  .map((interval) => repeating('everyNDays', { interval }));
const aTime = fc.tuple(aDay, aClock).map((parts) => parts.join('T'));
const some = (build, fields) => fc.array(fc.record(fields).map(build), { maxLength: 4 });

const someRecords = fc
  .record({
    reminders: some(aReminder, {
      at: aTime,
      recurrence: fc.option(aRule, { freq: 3 }),
      repeatUntilDone: fc.boolean(),
    }),
    habits: some(aHabit, { schedule: aRule, reminderTime: aClock }),
    plannerItems: some(anItem, {
      start: aTime,
      end: fc.constant(null),
      recurrence: fc.option(aRule, { freq: 2 }),
      alerts: fc.subarray([0, 90, MAX_ALERT_LEAD_MINUTES]),
      zone: fc.constantFrom(undefined, 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    }),
    bills: some(aBill, {
      nextDue: aDay,
      cycle: fc.constantFrom('weekly', 'monthly', 'yearly'),
      remindDaysBefore: fc.constantFrom(0, 30),
    }),
  })
  .map((rows) => recordsWith(rows));

function rankOf({ occurrence, fireAt }, records) {
  const days = (fireAt - at().instant) / DAY_MS;
  const reminder = records.reminders.get(occurrence.id);
  if (days <= 2) return 0;
  if (reminder && !reminder.recurrence && fireAt === at(occurrence.slot).instant) return 1;
  return reminder?.recurrence && days <= 30 ? 2 : 3;
}

test('a phone with little room gives places by rank, and warns from the first alert left out', () => {
  fc.assert(
    fc.property(someRecords, fc.integer({ min: 1, max: 60 }), (records, capacity) => {
      const whole = planAlerts(records, at(), 10_000, WORDING);
      const ranked = whole
        .filter(({ occurrence }) => occurrence)
        .sort((a, b) => rankOf(a, records) - rankOf(b, records));
      const leftOut = [...ranked.slice(capacity), ...whole.slice(ranked.length)];
      const plan = planAlerts(records, at(), capacity, WORDING);
      const idsOf = (alerts) =>
        alerts.flatMap(({ id, occurrence }) => (occurrence ? id : [])).sort();
      expect(idsOf(plan)).toEqual(idsOf(ranked.slice(0, capacity)));
      expect(plan.find(({ occurrence }) => !occurrence)?.fireAt ?? Infinity).toBe(
        Math.min(...leftOut.map(({ fireAt }) => fireAt)),
      );
    }),
    { numRuns: 60 },
  );
});

test('birthdays of years to come leave room for next week', () => {
  const yearly = repeating('monthly', { interval: 12 });
  const records = recordsWith({
    reminders: ['03', '06', '09'].map((month) =>
      aReminder({ at: `2027-${month}-01T09:00`, recurrence: yearly }),
    ),
    plannerItems: [anItem({ title: 'Dentist', start: '2027-01-15T10:00', alerts: [60] })],
  });
  expect(planAlerts(records, at(), 60, WORDING)[0].title).toBe('Dentist');
});

test('every alert names its day, in words that stay true, with titles shown or hidden', () => {
  fc.assert(
    fc.property(someRecords, fc.boolean(), (records, hideAlertTitles) => {
      const settings = { ...records.settings, hideAlertTitles };
      for (const { body } of planAlerts({ ...records, settings }, at(), 60, WORDING)) {
        expect(body).toMatch(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ [A-Z]/);
        expect(body).not.toMatch(/\b(today|tomorrow|yesterday|now|days)\b/i);
      }
    }),
    { numRuns: 20 },
  );
});

test('with titles hidden, an item in another zone gives its time on this phone', () => {
  const item = anItem({ start: '2027-01-15T10:00', zone: 'Asia/Tokyo', alerts: [0] });
  const records = recordsWith({ plannerItems: [item], settings: { hideAlertTitles: true } });
  expect(planAlerts(records, at(undefined, 'Europe/Berlin'), 60, WORDING)).toMatchObject([
    { title: 'Something is planned', body: 'Fri 15 Jan at 02:00 · Open Daykeep to see it' },
  ]);
});
