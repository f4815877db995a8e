import fc from 'fast-check';
import { yearsWithLooseEnds } from '@/dev/sample/looseEnds';
import { withMedicines } from '@/dev/sample/medicines';
import { sampleRecords } from '@/dev/sample/records';
import { agendaBetween } from '@/rules/agenda/agenda';
import { todayAgenda } from '@/rules/agenda/today';
import { planAlerts } from '@/rules/alerts/plan';
import { habitOverview } from '@/rules/habits/overview';
import { habitStatistics } from '@/rules/habits/statistics';
import { allMedicines } from '@/rules/medicines/dose';
import { supplyOf } from '@/rules/medicines/stock';
import { ledgerBetween } from '@/rules/money/ledger';
import { checklistsOnToday } from '@/rules/notes/checklist';
import { hashOf } from '@/rules/records/layouts';
import { emptyTable, mapTables } from '@/rules/records/records';
import { Unread, whenRead } from '@/rules/records/unread';
import { isDateInDoubt } from '@/rules/records/wrongClock';
import { addDays } from '@/rules/time/days';
import { weekSummary } from '@/rules/week/summary';
import { setOccurrenceState } from '@/stores/agenda';
import { eraseEverything } from '@/stores/backup/erase';
import { useRecovery } from '@/stores/backup/repair';
import { listSnapshots, readSnapshot } from '@/stores/backup/snapshots';
import {
  areRecordsReady,
  currentRecords,
  readAllRecords,
  readRecords,
  useAreRecordsWhole,
} from '@/stores/records';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { catchUp, handleAlertAnswer, openSession } from '@/stores/session';
import {
  addFile,
  atOnce,
  backupText,
  everything,
  pathsUnder,
  plainRecords,
  repair,
  someBytes,
  spend,
} from '../support/backups';
import { aHabit, anExpense, aReminder, at, recordsWith } from '../support/builders';
import { createPhone, launchPhone } from '../support/phone';

const WORDING = { clock: String, money: String, decimalMark: '.' };
const pressDone = (occurrence) =>
  handleAlertAnswer({ action: 'done', alertId: occurrence.id, occurrence, firedAt: Date.now() });
const dose = (slot) => ({ source: 'reminder', id: 'tablets', slot });

const VIEWS = [
  todayAgenda,
  isDateInDoubt,
  (records, now) => planAlerts(records, now, 20, WORDING),
  (records, now) => weekSummary(records, now.today, now),
  (records, now) => agendaBetween(records, now.today, addDays(now.today, 6), now),
  (records, { today }) => habitOverview(records, today),
  (records, { today }) => records.habits.all().map((one) => habitStatistics(records, one, today)),
  (records, { today }) => allMedicines(records).map((one) => supplyOf(records, one, today)),
  (records, { today }) => ledgerBetween(records, addDays(today, -40), today),
  ({ notes }) => checklistsOnToday(notes),
];

test.each([
  ['loose ends', () => yearsWithLooseEnds(1, at())],
  ['every feature', () => withMedicines(sampleRecords(at()), at())],
])('whichever parts are read, a view of %s is that of the whole', async (_, make) => {
  const { storage } = await createPhone({ records: make() });
  const read = await new RecordKeeper(storage).load();
  // Fresh tables, which have no summaries from storage.
  const records = mapTables(read, (name, table) => emptyTable(name).add(table.all()));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...VIEWS),
      fc.integer({ min: -200, max: 20 }),
      fc.nat(),
      async (view, days, chance) => {
        const now = at(`${addDays(at().today, days)}T13:50`);
        const partly = await new RecordKeeper(storage).load(
          (name, part) => hashOf(chance + name + part) % 4 === 0,
        );
        expect(await whenRead(() => view(partly, now))).toEqual(view(records, now));
      },
    ),
    { numRuns: 60 },
  );
});

describe('what is read does not grow with the years', () => {
  /** The parts that some work reads from a cold start. */
  async function partsRead(phone, work) {
    await phone.startClosed();
    const reads = jest.spyOn(phone.storage, 'multiGet');
    await work();
    const keys = reads.mock.calls.flat(2);
    reads.mockRestore();
    return keys.flatMap((key) => /\d+\/(\w+\/[\w-]+)\/0$/.exec(key)?.[1] ?? []);
  }
  const isOld = (part) => /\/20(2[0-5]|26-0)/.test(part);
  let phone, today;
  beforeAll(async () => {
    phone = await launchPhone({ records: yearsWithLooseEnds(3, at()) });
    today = todayAgenda(currentRecords(), at());
  });

  test.each(['reminder', 'White tablets', 'habit', 'bill'])('Done on %s', async (wanted) => {
    phone.setClock(at().instant);
    const { occurrence } = [...today.schedule, ...today.habits, ...today.bills].find(
      ({ kind, title, state }) => state === 'open' && [kind, title].includes(wanted),
    );
    const parts = await partsRead(phone, () => pressDone(occurrence));
    // The months in which the stock was last counted, and last refilled.
    expect(parts.filter(isOld)).toEqual(
      wanted === 'White tablets' ? ['occurrenceMarks/2024-01', 'occurrenceMarks/2026-09'] : [],
    );
    expect(parts.length).toBeLessThan(30);
  });

  test('Today', async () => {
    phone.setClock(at().instant);
    let session;
    const parts = await partsRead(phone, () => (session = openSession()).opened);
    expect(useAreRecordsWhole.getState()).toBe(false);
    await session.ready;
    session.close();
    expect(useAreRecordsWhole.getState()).toBe(true);
    const old = parts.filter((part) => /\/202[45]/.test(part));
    // The task that was never done; the stock's count, and the months of six finished courses.
    expect(old.filter((part) => !part.startsWith('occ'))).toEqual(['plannerItems/2024-02']);
    expect(old.length).toBeLessThan(12);
  });
});

/** Used, so that it has a snapshot, and then started with the app closed. */
async function closedPhone(rows = {}) {
  const phone = await launchPhone({
    records: recordsWith({
      reminders: [aReminder({ id: 'tablets', at: '2026-03-01T17:00' })],
      occurrenceMarks: [
        { ownerId: 'tablets', slot: '2026-03-01T17:00', state: 'done', at: '2026-03-01T17:02' },
      ],
      expenses: [anExpense({ id: 'march', date: '2026-03-01' })],
      ...rows,
    }),
  });
  await addFile(phone, 'Scan.pdf', someBytes(100));
  await phone.launch();
  const before = everything(phone);
  await phone.startClosed();
  return [phone, before];
}

test('no save, sweep, snapshot or backup drops what is unread', async () => {
  const [phone, { expenses, documents }] = await closedPhone();
  await pressDone(dose('2027-01-08T17:00'));
  expect(() => currentRecords().expenses.all()).toThrow(Unread);
  const snapshot = await readSnapshot((await listSnapshots())[0], atOnce);
  expect(plainRecords(snapshot.records).expenses).toEqual(expenses);
  expect(snapshot.records.occurrenceMarks.size).toBe(2);
  expect(JSON.parse(await backupText(phone)).data.expenses).toEqual([expenses.march]);
  await phone.launch();
  expect(everything(phone)).toMatchObject({ expenses, documents });
});

test('a snapshot that lacks an unread part reads it', async () => {
  const [phone, { expenses }] = await closedPhone();
  await phone.files.remove('documents/snapshots');
  await pressDone(dose('2027-01-08T17:00'));
  const snapshot = await readSnapshot((await listSnapshots())[0], atOnce);
  expect(plainRecords(snapshot.records).expenses).toEqual(expenses);
});

test('records that are replaced can still be read by whoever holds them', async () => {
  await closedPhone();
  await pressDone(dose('2027-01-08T17:00'));
  const held = currentRecords();
  await eraseEverything();
  expect([held.expenses.size, currentRecords().expenses.size]).toEqual([1, 0]);
});

test('a change that waits for a part keeps its turn', async () => {
  const [phone] = await closedPhone();
  await pressDone(dose('2027-01-08T17:00'));
  await Promise.all([
    setOccurrenceState(dose('2026-03-02T17:00'), 'done'),
    setOccurrenceState(dose('2026-03-02T17:00'), 'skipped'),
    readAllRecords(),
  ]);
  await phone.launch();
  expect(currentRecords().occurrenceMarks.inMonth('2026-03')).toMatchObject([
    { state: 'done' },
    { state: 'skipped' },
  ]);
});

test('a summary follows a change to the other collection that it rests on', async () => {
  const slot = '2026-03-01T17:00';
  const [phone] = await closedPhone({
    reminders: [aReminder({ id: 'tablets', at: slot, recurrence: null })],
    habits: [aHabit({ id: 'stretch' })],
  });
  const afterRestart = async (view) => {
    await phone.startUnread();
    return readRecords(view);
  };
  const overdue = (records) => todayAgenda(records, at()).overdue;
  const bestStreak = (records) =>
    habitStatistics(records, records.habits.get('stretch'), at().today).bestStreak;
  expect(await afterRestart(overdue)).toEqual([]);
  await setOccurrenceState(dose(slot), 'open');
  await setOccurrenceState({ source: 'habit', id: 'stretch', slot: '2026-03-01' }, 'done');
  expect(await afterRestart(overdue)).toMatchObject([{ start: slot }]);
  expect(await afterRestart(bestStreak)).toBe(1);
});

describe('damage to a part that is unread', () => {
  function damage({ storage: { values } }, part) {
    const key = [...values.keys()].find((each) => each.includes(part));
    values.set(key, values.get(key).replace('2026-03-01', '2026-03-02'));
  }

  test('is repaired from its copy, and what was saved meanwhile is kept', async () => {
    const [phone, { expenses }] = await closedPhone();
    damage(phone, 'expenses/2026-03');
    await pressDone(dose('2027-01-08T17:00'));
    await phone.launch();
    expect(phone.lastNotice().text).toContain('Expenses (March 2026). Nothing was lost');
    expect(everything(phone).expenses).toEqual(expenses);
    expect(currentRecords().occurrenceMarks.size).toBe(2);
  });

  test('without a copy, stops all writing until the user has chosen', async () => {
    const [phone] = await closedPhone();
    damage(phone, 'expenses/2026-03');
    await pressDone(dose('2027-01-08T17:00'));
    await spend({ id: 'meanwhile' });
    await phone.files.remove('documents/snapshots');
    const [values, files] = [new Map(phone.storage.values), pathsUnder(phone, 'documents/files')];
    await catchUp();
    expect(areRecordsReady()).toBe(false);
    expect(await spend()).toBe(false);
    await catchUp();
    await expect(pressDone(dose('2027-01-09T17:00'))).rejects.toThrow('not saved');
    expect([phone.storage.values, pathsUnder(phone, 'documents/files')]).toEqual([values, files]);
    expect(useRecovery.getState().repair.patches).toMatchObject([
      { gaps: [{ name: 'expenses', part: '2026-03' }] },
    ]);
    await repair();
    await phone.launch();
    expect(currentRecords().expenses.all()).toMatchObject([{ id: 'meanwhile' }]);
    expect(currentRecords().occurrenceMarks.size).toBe(2);
  });

  test('that Done itself comes upon is repaired, and the press still counts', async () => {
    const [phone] = await closedPhone();
    damage(phone, 'occurrenceMarks/2026-03');
    await pressDone(dose('2026-03-05T17:00'));
    await phone.launch();
    expect(currentRecords().occurrenceMarks.all()).toMatchObject([
      { slot: '2026-03-01T17:00' },
      { slot: '2026-03-05T17:00' },
    ]);
  });

  test('that was only a failed read changes nothing', async () => {
    const [phone, before] = await closedPhone();
    await phone.startUnread();
    jest.spyOn(phone.storage, 'multiGet').mockResolvedValueOnce([]);
    await catchUp();
    expect(areRecordsReady()).toBe(true);
    expect(everything(phone)).toEqual(before);
  });
});

test('coming back to the app soon writes nothing', async () => {
  const phone = await launchPhone({ records: recordsWith({ reminders: [aReminder()] }) });
  await phone.advanceTo('2027-01-08T13:55');
  const writes = jest.spyOn(phone.storage, 'multiSet');
  await catchUp();
  expect(writes).not.toHaveBeenCalled();
});
