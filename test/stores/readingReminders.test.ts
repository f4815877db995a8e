import { markOf } from '@/rules/agenda/marks';
import { toReminderDraft } from '@/rules/reminders/draft';
import { readingAt } from '@/rules/reminders/readings';
import { finish } from '@/rules/steps';
import { addImported, removeImported } from '@/rules/transfer/changes';
import { setOccurrenceState } from '@/stores/agenda';
import { putBack } from '@/stores/deleted';
import { deleteVital, saveVital } from '@/stores/health';
import { currentRecords } from '@/stores/records';
import { saveReminder } from '@/stores/reminders';
import { aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const today = (clock) => `2027-01-08T${clock}`;
const reminder = aReminder({
  title: 'Pressure',
  at: today('08:00'),
  times: ['08:00', '20:00'],
  reading: 'bp',
});
const pressure = (clock, systolic = 124) => ({
  type: 'bp',
  systolic,
  diastolic: 79,
  value: null,
  unit: 'mmHg',
  context: '',
  at: today(clock),
});
const figures = () =>
  reminder.times.map((clock) => readingAt(currentRecords(), reminder.id, today(clock))?.systolic);
const launch = (fields = {}) =>
  launchPhone({
    now: today('19:30'),
    records: recordsWith({ reminders: [{ ...reminder, ...fields }] }),
  });
const savedId = () => currentRecords().vitals.all()[0].id;

test('the first reading near its time ticks it and silences its alert', async () => {
  const phone = await launch();
  await saveVital(pressure('14:00', 140));
  await saveVital({ ...pressure('19:20'), type: 'weight', value: 80, unit: 'kg' });
  expect(currentRecords().occurrenceMarks.size).toBe(0);
  await saveVital(pressure('19:25'));
  await saveVital(pressure('19:30', 130));
  expect(figures()).toEqual([undefined, 124]);
  expect(await phone.advanceTo(today('23:00'))).toEqual([]);
});

test('a reading entered from a row ticks that row alone, however late', async () => {
  await launch();
  await saveVital(pressure('19:30'), undefined, {
    source: 'reminder',
    id: reminder.id,
    slot: today('08:00'),
  });
  await saveVital(pressure('19:30', 126), savedId());
  expect(figures()).toEqual([126, undefined]);
});

test('the tick follows a reading that is moved, and goes and returns with it', async () => {
  const phone = await launch();
  await saveVital(pressure('19:30'));
  await saveVital(pressure('08:10'), savedId());
  expect(figures()).toEqual([124, undefined]);
  expect(markOf(currentRecords(), reminder.id, today('08:00')).at).toBe(today('08:10'));
  await deleteVital(savedId());
  expect(currentRecords().occurrenceMarks.size).toBe(0);
  await phone.lastNotice().undo();
  expect(figures()).toEqual([124, undefined]);
});

test("a reminder that starts to ask is ticked by that day's readings", async () => {
  await launch({ reading: undefined });
  await saveVital(pressure('08:05'));
  await saveReminder(toReminderDraft(reminder), reminder.id);
  expect(figures()).toEqual([124, undefined]);
});

test('imported readings tick too, and taking the import back unticks', () => {
  const records = recordsWith({ reminders: [reminder] });
  const rows = { vitals: [{ ...pressure('20:05'), id: 'imported' }] };
  const imported = finish(addImported(records, rows, records, '2027-01-09'));
  expect(markOf(imported, reminder.id, today('20:00')).at).toBe(today('20:05'));
  expect(finish(removeImported(imported, rows)).occurrenceMarks.size).toBe(0);
});

describe('what was recorded by hand', () => {
  const evening = { source: 'reminder', id: reminder.id, slot: today('20:00') };
  const recorded = () => markOf(currentRecords(), reminder.id, evening.slot);

  test.each([
    ['done', 'deleted', () => deleteVital(savedId())],
    ['done', 'moved', () => saveVital(pressure('14:00'), savedId())],
    ['skipped', 'deleted', () => deleteVital(savedId())],
  ])('stays %s when its reading is %s', async (state, _, change) => {
    await launch();
    await setOccurrenceState(evening, state);
    await saveVital(pressure('19:20'));
    await change();
    expect(recorded()).toMatchObject({ state, at: today('19:30') });
    expect(figures()).toEqual([undefined, undefined]);
  });

  test('shows its reading again when that is put back', async () => {
    await launch();
    await setOccurrenceState(evening, 'done');
    await saveVital(pressure('19:20'));
    await deleteVital(savedId());
    await putBack(currentRecords().deletions.all()[0]);
    expect(figures()).toEqual([undefined, 124]);
  });
});

test('the reading that corrects a deleted one takes over its tick', async () => {
  await launch();
  await saveVital(pressure('19:20', 214));
  const mistyped = savedId();
  await saveVital(pressure('19:25'));
  await deleteVital(mistyped);
  expect(figures()).toEqual([undefined, 124]);
});
