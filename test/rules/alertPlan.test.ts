import fc from 'fast-check';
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
    reminders: some(aReminder, { at: aTime, recurrence: aRule, repeatUntilDone: fc.boolean() }),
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

test('a phone with little room gets the soonest alerts, and a warning at the first left out', () => {
  fc.assert(
    fc.property(someRecords, fc.integer({ min: 1, max: 60 }), (records, capacity) => {
      const whole = planAlerts(records, at(), 10_000, WORDING);
      const alerts = whole.filter(({ occurrence }) => occurrence);
      const leftOut = whole.slice(Math.min(capacity, alerts.length)).map(({ fireAt }) => fireAt);
      const warning = { occurrence: null, fireAt: Math.min(...leftOut) };
      expect(planAlerts(records, at(), capacity, WORDING)).toMatchObject([
        ...alerts.slice(0, capacity),
        ...(leftOut.length > 0 ? [warning] : []),
      ]);
    }),
    { numRuns: 60 },
  );
});
