import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { todayAgenda } from '@/rules/agenda/today';
import { beginVisit, todaySections } from '@/rules/agenda/todaySections';
import { urgencyOf } from '@/rules/agenda/urgency';
import { planAlerts } from '@/rules/alerts/plan';
import { checkBackup } from '@/rules/backup/check';
import { describeArrears } from '@/rules/bills/overview';
import { payAutomaticBills } from '@/rules/bills/payments';
import { currentStreak } from '@/rules/habits/streak';
import { migrateInSteps } from '@/rules/migrations/migrate';
import { logRegularIncome } from '@/rules/money/income';
import { BACKED_UP_COLLECTIONS, COLLECTIONS } from '@/rules/records/collections';
import { checkChange } from '@/rules/records/records';
import { isDateInDoubt } from '@/rules/records/wrongClock';
import { repeating } from '@/rules/recurrence/schema';
import { settingsSchema } from '@/rules/settings/schema';
import { finish } from '@/rules/steps';
import { momentAt } from '@/rules/time/moment';
import { anyValid } from '../support/anyRows';
import { plainBackup } from '../support/backups';
import { aBill, anItem, aReminder, at, newId, recordsWith, ZONE } from '../support/builders';

/** Only so that a loop without an end fails the test, and does not hang it. */
const HANG_MS = 30_000;
const DOSE = aReminder({ id: 'dose', at: '2027-01-08T13:51', recurrence: null });

/** What every launch works out. Whatever else the records hold, the next dose must show and ring. */
function launch(stored) {
  const now = momentAt(at().instant, ZONE, stored.settings.dayEndsAt);
  const withDose = { ...stored, reminders: stored.reminders.add([DOSE]) };
  const records = logRegularIncome(payAutomaticBills(withDose, { now, newId }), { now, newId });
  checkChange(withDose, records);
  expect(records.expenses.size + records.incomes.size).toBeLessThan(2000);

  const agenda = todayAgenda(records, now);
  const alerts = planAlerts(records, now, 60, { clock: String, money: String, decimalMark: '.' });
  const shown = [
    todaySections(agenda, beginVisit(agenda, now, 10), now),
    [...agenda.overdue, ...agenda.schedule].map((entry) => urgencyOf(entry, records.snoozes, now)),
    records.habits.all().map((habit) => currentStreak(records, habit, now.today)),
    records.bills.all().map((bill) => describeArrears(records, bill, now.today)),
    isDateInDoubt(records, now),
    alerts,
  ];
  expect(
    JSON.stringify(shown, (_, value) => (typeof value === 'number' ? `${value}` : value)),
  ).not.toMatch(/NaN|undefined|Invalid/);
  expect(agenda.schedule.map(({ occurrence }) => occurrence.id)).toContain(DOSE.id);
  expect(alerts.map(({ occurrence }) => occurrence?.id)).toContain(DOSE.id);
  expect(alerts.filter(({ fireAt }) => !(new Date(fireAt) > now.instant))).toEqual([]);
  return { agenda, alerts };
}

const launchOrFail = (records) =>
  runInNewContext('run()', { run: () => launch(records) }, { timeout: HANG_MS });

/** A record of each kind, with whatever can refer to it and whatever it can refer to. */
test.each(BACKED_UP_COLLECTIONS)('no valid %s can take Today or the alerts down', (name) => {
  const refersTo = (from, target) => COLLECTIONS[from].references.some(({ to }) => to === target);
  const related = BACKED_UP_COLLECTIONS.filter(
    (other) => refersTo(other, name) || refersTo(name, other),
  );
  const rowsOf = (other, minLength) => [
    other,
    fc.array(anyValid(COLLECTIONS[other].schema), { minLength, maxLength: 1 }),
  ];
  const anyRows = fc.record({
    settings: anyValid(settingsSchema),
    ...Object.fromEntries([...related.map((other) => rowsOf(other, 0)), rowsOf(name, 1)]),
  });
  fc.assert(
    fc.property(anyRows, (rows) => void launchOrFail(recordsWith(rows))),
    {
      numRuns: COLLECTIONS[name].affectsAlerts ? 200 : 30,
      endOnFailure: true,
    },
  );
});

describe('a restored', () => {
  const restored = (data) => launchOrFail(finish(checkBackup(plainBackup(data), ZONE)).records);
  const billAlerts = ({ alerts }) =>
    alerts.flatMap(({ occurrence }) => (occurrence?.source === 'bill' ? occurrence.slot : []));
  const task = anItem({
    start: '2027-01-01T09:00',
    recurrence: repeating('daily'),
    createdAt: '2027-01-01T00:00:00 +01:00',
  });

  test('repeating task with a space before its offset shows on Today', () => {
    expect(restored({ plannerItems: [task] }).agenda.overdue).toMatchObject([
      { start: '2027-01-07T09:00' },
    ]);
  });

  test('task of that kind, which version 1 has stored, is mended', () => {
    expect(
      finish(migrateInSteps({ settings: {}, plannerItems: [task] }, 1)).plannerItems,
    ).toMatchObject([{ createdAt: '2026-12-31T23:00:00.000Z' }]);
  });

  test('bill whose pause ends on 9999-12-31 alerts only before the pause', () => {
    const bill = aBill({
      nextDue: '2027-01-15',
      pauses: [{ from: '2027-02-01', resumedOn: '9999-12-31' }],
    });
    expect(billAlerts(restored({ bills: [bill] }))).toEqual(['2027-01-15']);
  });

  test('trip without an end silences only what it pauses', () => {
    const gym = anItem({ recurrence: repeating('daily'), alerts: [0] });
    const trip = anItem({
      start: '2027-01-01T00:00',
      end: '9999-12-31T00:00',
      pauses: [{ source: 'item', id: gym.id }],
    });
    expect(restored({ plannerItems: [gym, trip] }).alerts).toMatchObject([{ title: DOSE.title }]);
  });

  test('bill due on 1000-01-01 alerts for its coming dates', () => {
    const bill = aBill({ nextDue: '1000-01-01', remindDaysBefore: 3 });
    expect(billAlerts(restored({ bills: [bill] })).slice(0, 2)).toEqual([
      '2027-02-01',
      '2027-03-01',
    ]);
  });
});
