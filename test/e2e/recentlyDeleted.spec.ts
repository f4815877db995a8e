import { aBill, anExpense, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

test('a paid bill is put back a week later with its payment, and the rest is emptied', async ({
  app,
}) => {
  const [bills, expenses] = [
    [aBill({ name: 'Rent', nextDue: '2027-01-08' })],
    [anExpense({ note: 'Lunch' })],
  ];
  await app.open({ records: recordsWith({ bills, expenses }) });
  await app.check(/^Rent/).click();
  await app.tab('Money');
  await app.tap(/^Lunch/);
  await app.tap('Delete');
  await app.more('Bills');
  await app.tap(/^Rent/);
  await app.tap('Edit');
  await app.tap('Delete');
  await expect(app.text('Rent deleted')).toBeVisible();
  await app.advanceTo('2027-01-15T09:00');
  await app.reload();

  await app.more('Settings');
  await app.tap('Recently deleted, 2 records can be put back');
  await expect(app.text('23 days left')).toBeVisible();
  await app.tap('Put back Rent');
  await expect(app.text('Rent put back')).toBeVisible();
  await app.tap('Empty');
  await app.tap('Delete for good');
  await expect(app.text('Nothing deleted')).toBeVisible();
  await app.reload();
  await app.more('Bills');
  await app.tap(/^Rent/);
  await expect(app.text(/^Paid 8 Jan/)).toBeVisible();
});
