import { sampleRecords } from '@/dev/sample/records';
import { addDays } from '@/rules/time/days';
import { at } from '../support/builders';
import { zipOf } from '../support/transfer';
import { expect, test } from './fixtures';
import { exportFile, leaveTransferFor, openTransfer, pickFile } from './transferFlow';

const STATEMENT = `Date,Amount,Category,Note
2027-01-04,-3.50,Coffee,Flat white
2027-01-04,-3.50,Coffee,Flat white
2027-01-05,900.00,Salary,January`;

test('expenses are previewed, imported once, and can be undone later', async ({ app, page }) => {
  await app.open();
  await openTransfer(app);
  await pickFile(app, page, 'bank.csv', STATEMENT);
  await expect(app.control('group', 'Expenses: 2')).toBeVisible();
  await expect(app.control('group', 'Money in: $900.00')).toBeVisible();
  await app.tap('Import');
  await expect(app.text('2 expenses, 1 income entry and 1 new category')).toBeVisible();

  await pickFile(app, page, 'bank.csv', STATEMENT);
  await expect(app.control('group', 'Already here: 3')).toBeVisible();
  await app.tap('Close');
  await leaveTransferFor(app, 'Money');
  await expect(app.text('Flat white')).toHaveCount(2);

  await app.advanceTo('2027-01-08T15:00');
  await openTransfer(app);
  await app.tap('Undo the import');
  await app.tap('Remove');
  await expect(app.button('Undo the import')).toBeHidden();
  await leaveTransferFor(app, 'Money');
  await expect(app.text('Flat white')).toHaveCount(0);
});

test('unknown columns are chosen by hand, and an ambiguous date is asked about', async ({
  app,
  page,
}) => {
  await app.open();
  await openTransfer(app);
  await pickFile(app, page, 'kulut.csv', 'Päivä;Hinta;Mikä\n03/01/2027;12,50;Lounas');
  await expect(app.button('Continue')).toBeDisabled();
  await app.tap(/^Hinta/);
  await app.segment('Amount');
  await app.tap(/^Mikä/);
  await app.segment('Note');
  await app.tap('Continue');
  await app.tap('Month first');
  await expect(app.text('Mon 1 Mar · Other')).toBeVisible();

  await app.tap('Columns');
  await app.choose('Dates', 'Day first');
  await app.tap('Continue');
  await app.tap('Import');
  await leaveTransferFor(app, 'Money');
  await expect(app.button(/^Lounas.*\$12\.50/)).toBeVisible();
});

test('a card statement is asked about, and its preview can be checked', async ({ app, page }) => {
  const card = `Date,Payee,Amount,Fee,Card
2026-12-28,Ve\xE8e\xF8e,412.30,2.00,Visa
2027-01-02,Books,15.49,
2027-01-03,Direct debit,-1250.00,
2027-01-05,Books,-15.49,`;
  await app.open();
  await openTransfer(app);
  await pickFile(app, page, 'card.csv', Buffer.from(card, 'latin1'));
  await app.tap('Columns');
  await app.choose('Character set', 'Central European (Windows)');
  await expect(app.text('Večeře · Books')).toBeVisible();
  await app.tap('Continue');
  await expect(app.text(/^\$427\.79 spent/)).toBeVisible();
  await app.tap(/^The positive amounts/);
  await app.tap(/^Repayments or transfers/);
  await app.tap('Fees were charged on top');
  for (const tile of ['Money out: $429.79', 'Money in: $15.49', 'Column not used: 1'])
    await expect(app.control('group', tile)).toBeVisible();
  await expect(app.text('28 December 2026 to 5 January 2027')).toBeVisible();
  await expect(app.text('Its fee of “2.00” is added.')).toBeVisible();
  await app.tap('Import');
  await expect(app.text('2 expenses and 1 refund')).toBeVisible();
});

test('vitals come in, and an impossible reading is reported', async ({ app, page }) => {
  await app.open();
  await openTransfer(app);
  await pickFile(
    app,
    page,
    'cuff.csv',
    'Date,Time,SYS,DIA\n"Jan 7, 2027",8:05 PM,124,79\n"Jan 6, 2027",8:00 AM,312,90',
  );
  await expect(app.text(/^312\/90 is out of range/)).toBeVisible();
  await app.tap('Import');
  await leaveTransferFor(app, 'More');
  await app.more('Health');
  await expect(app.text(/124 \/ 79/).first()).toBeVisible();
});

test('a streak from Loop carries on without old milestones', async ({ app, page }) => {
  const days = Array.from({ length: 400 }, (_, i) => `${addDays('2027-01-07', -i)},2`);
  await app.open();
  await openTransfer(app);
  await pickFile(
    app,
    page,
    'Loop Habits CSV.zip',
    zipOf({
      'Habits.csv': 'Position,Name,NumRepetitions,Interval,Color\n001,Read,1,1,#00897B',
      '001 Read/Checkmarks.csv': days.join('\n'),
    }),
  );
  await expect(app.text('Daily · 400 days done')).toBeVisible();
  await app.tap('Import');
  await leaveTransferFor(app, 'Habits');
  await app.check('Read').click();
  await expect(app.button(/401-day streak/)).toBeVisible();
  await expect(app.text(/365/)).toBeHidden();
});

test('exports are recognised when they come back', async ({ app, page }) => {
  await app.open({ records: sampleRecords(at()) });
  await openTransfer(app);
  expect(await exportFile(app, page, 'Habit checks')).toMatch(/Date,Habit,State,.*\r\n.*,Done/);
  for (const title of ['Expenses', 'Vitals']) {
    await pickFile(app, page, 'export.csv', await exportFile(app, page, title));
    await expect(app.control('group', /^Already here/)).toBeVisible();
    await app.tap('Close');
  }
});

test('a file of another kind is refused with what to do', async ({ app, page }) => {
  await app.open();
  await openTransfer(app);
  await pickFile(app, page, 'budget.xlsx', zipOf({ 'xl/workbook.xml': '<workbook/>' }));
  await expect(app.text(/Save a spreadsheet as CSV first/)).toBeVisible();
});
