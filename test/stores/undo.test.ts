import { toReminderDraft } from '@/rules/reminders/draft';
import { setOccurrenceState } from '@/stores/agenda';
import { payBill, unpayBill } from '@/stores/bills';
import { deleteDocument } from '@/stores/documents';
import { saveLabSummary } from '@/stores/health';
import { deleteCategory, deleteExpense, saveExpense } from '@/stores/money';
import { currentRecords, replaceRecords } from '@/stores/records';
import { saveReminder, setReminderActive } from '@/stores/reminders';
import { addFile } from '../support/backups';
import { aBill, anExpense, aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const [bill, expense, reminder] = [aBill(), anExpense(), aReminder()];
const launch = () =>
  launchPhone({
    records: recordsWith({ bills: [bill], expenses: [expense], reminders: [reminder] }),
  });

test('Undo keeps a record that was added since', async () => {
  const phone = await launch();
  await deleteExpense(expense.id);
  await saveExpense({ amountMinor: 300, categoryId: 'food', date: expense.date, note: 'Tea' });
  await phone.lastNotice().undo();
  expect(currentRecords().expenses.all()).toMatchObject([{ note: 'Tea' }, expense]);
});

test("undoing the deletion of a lab's document keeps the text that was saved since", async () => {
  const phone = await launch();
  await addFile(phone, 'Panel.pdf', 'scan');
  const documentId = currentRecords().documents.all()[0].id;
  await saveLabSummary({ title: 'Panel', date: '2027-01-02', summary: 'Old', documentId }, 'lab');
  await deleteDocument(documentId);
  await saveLabSummary({ ...currentRecords().labSummaries.get('lab'), summary: 'New' }, 'lab');
  await phone.lastNotice().undo();
  expect(currentRecords().labSummaries.get('lab')).toMatchObject({ summary: 'New', documentId });
  expect(currentRecords().documents.size).toBe(1);
});

test.each([
  [
    'a payment was removed and the bill ticked again',
    () => payBill(bill).then(() => unpayBill(currentRecords().billPayments.all()[0])),
    () => setOccurrenceState({ source: 'bill', id: bill.id, slot: bill.nextDue }, 'done'),
  ],
  [
    'a reminder was paused and then given another time',
    () => setReminderActive(reminder.id, false),
    () => saveReminder({ ...toReminderDraft(reminder), times: ['18:00'] }, reminder.id),
  ],
  [
    'an expense was deleted and other records restored',
    () => deleteExpense(expense.id),
    () => replaceRecords(recordsWith()),
  ],
])('Undo is withdrawn when %s', async (_, change, laterChange) => {
  const phone = await launch();
  await change();
  const { undo } = phone.lastNotice();
  await laterChange();
  const records = currentRecords();
  expect(phone.lastNotice().undo).toBeUndefined();
  expect(await undo()).toBe(false);
  expect(currentRecords()).toBe(records);
});

test('Undo brings back no record whose category has gone', async () => {
  const phone = await launch();
  await deleteExpense(expense.id);
  const { undo } = phone.lastNotice();
  await deleteCategory('food');
  expect([await undo(), currentRecords().expenses.size]).toEqual([false, 0]);
});

test('Undo is offered again when its save fails', async () => {
  const phone = await launch();
  await deleteExpense(expense.id);
  jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full.'));
  await phone.lastNotice().undo();
  expect([phone.lastNotice().tone, currentRecords().expenses.size]).toEqual(['bad', 0]);
  await phone.lastNotice().undo();
  expect(currentRecords().expenses.all()).toEqual([expense]);
});

test('an Undo left on screen overnight cannot invent missed doses', async () => {
  const phone = await launch();
  await setReminderActive(reminder.id, false);
  await phone.advanceTo('2027-01-09T08:00');
  expect(await phone.lastNotice().undo()).toBe(false);
  expect(currentRecords().reminders.get(reminder.id).active).toBe(false);
});
