import { eachDay } from '@/rules/time/days';
import { stageSnapshot } from '@/stores/backup/restore';
import { listSnapshots, readSnapshot } from '@/stores/backup/snapshots';
import { keepDailySnapshot, useSnapshotStatus } from '@/stores/backup/upkeep';
import { currentRecords } from '@/stores/records';
import { beginSession, handleAlertAnswer } from '@/stores/session';
import { atOnce, pathsUnder, plainRecords, spend, visit } from '../../support/backups';
import { anExpense, aReminder, recordsWith } from '../../support/builders';
import { launchPhone } from '../../support/phone';

const snapshotDays = async () => (await listSnapshots()).map(({ taken }) => taken.today);
const readNewest = async () => readSnapshot((await listSnapshots())[0], atOnce);
const parts = (phone) => pathsUnder(phone, 'documents/snapshots/parts');

const usedPhone = () =>
  launchPhone({
    records: recordsWith({
      expenses: [anExpense({ date: '2026-03-01', note: 'March' })],
      reminders: [aReminder({ id: 'tablets' })],
    }),
  });

test('they reach back over a month, a day apart and then a week apart', async () => {
  const phone = await usedPhone();
  for (const day of eachDay('2027-01-09', '2027-03-10')) {
    await visit(phone, day);
    await spend();
  }
  const days = await snapshotDays();
  expect(days.slice(0, 7)).toEqual(eachDay('2027-03-04', '2027-03-10').reverse());
  expect(days).toEqual(expect.arrayContaining(['07', '14', '21', '28'].map((d) => `2027-02-${d}`)));
  expect(days.length).toBeLessThan(15);
  // Each has its own January, and they share March, the reminders and the categories.
  expect(parts(phone)).toHaveLength(days.length + 3);
  for (const snapshot of await listSnapshots())
    expect((await readSnapshot(snapshot, atOnce)).gaps).toEqual([]);
});

test.each([
  ['ahead', eachDay('2031-05-01', '2031-05-12')],
  ['behind', eachDay('2001-01-01', '2001-01-12')],
  ['all over the place', Array.from({ length: 12 }, (_, i) => `${2030 + i}-06-01`)],
])('a clock that was %s crowds out neither earlier nor later ones', async (_, wrongDays) => {
  const phone = await usedPhone();
  await visit(phone, '2027-01-09', ...wrongDays, '2027-01-11', '2027-01-12', '2027-01-13');
  const days = await snapshotDays();
  expect(days.slice(0, 3)).toEqual(['2027-01-13', '2027-01-12', '2027-01-11']);
  expect(days).toContain('2027-01-09');
  await visit(phone, ...eachDay('2027-01-14', '2027-03-01'));
  expect((await snapshotDays()).filter((day) => wrongDays.includes(day))).toEqual([]);
});

test('today’s keeps up with the changes, and writes only what they touched', async () => {
  const phone = await usedPhone();
  await spend();
  const writes = jest.spyOn(phone.files, 'openWriter');
  await keepDailySnapshot();
  await keepDailySnapshot();
  expect(writes).toHaveBeenCalledTimes(2);
  expect(await snapshotDays()).toEqual(['2027-01-08']);
  expect(plainRecords((await readNewest()).records)).toEqual(plainRecords(currentRecords()));
});

test('it holds an alert that was answered with the app closed', async () => {
  const phone = await usedPhone();
  await phone.advanceTo('2027-01-08T17:01');
  beginSession(phone);
  const occurrence = { source: 'reminder', id: 'tablets', slot: '2027-01-08T17:00' };
  await handleAlertAnswer({ action: 'done', alertId: 'a', occurrence, firedAt: Date.now() });
  expect((await readNewest()).records.occurrenceMarks.size).toBe(1);
});

test('one that cannot be written is reported, costs no older one, and is tried again', async () => {
  const phone = await usedPhone();
  phone.files.capacity = 0;
  await visit(phone, '2027-01-09');
  expect(useSnapshotStatus.getState().problem).toContain('Storage is full');
  expect(await snapshotDays()).toEqual(['2027-01-08']);
  phone.files.capacity = Infinity;
  await keepDailySnapshot();
  expect(useSnapshotStatus.getState().problem).toBeUndefined();
  expect(await snapshotDays()).toHaveLength(2);
});

test('a damaged part is named, and is written again on the next day', async () => {
  const phone = await usedPhone();
  const march = parts(phone).find((path) =>
    Buffer.from(phone.files.bytesAt(path)).includes('March'),
  );
  phone.files.bytesAt(march)[70] ^= 1;
  const [first] = await listSnapshots();
  expect((await stageSnapshot(first, atOnce)).patches).toMatchObject([
    { gaps: [{ name: 'expenses', part: '2026-03' }] },
  ]);
  await visit(phone, '2027-01-09');
  expect((await stageSnapshot(first, atOnce)).patches).toEqual([]);
});
