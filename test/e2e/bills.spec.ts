import { aBill, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

const withBills = (...bills) => ({
  records: recordsWith({ bills: bills.map((bill) => aBill(bill)) }),
});

test('acceptance check 8: bill cycle', async ({ app }) => {
  await app.open();
  await app.more('Bills');
  await app.tap('Add a bill');
  await app.fill('Name', 'Rent');
  await app.fill('Amount', '900');
  await app.pick('Next due', '2027-01-31');
  await app.choose('Category', 'Housing');
  await app.tap('Save');
  await expect(app.text('$900.00 monthly · 31 Jan')).toBeVisible();
  await app.tap('Mark paid: Rent');
  await app.tap('Mark paid');
  await expect(app.text('$900.00 monthly · 28 Feb')).toBeVisible();

  await app.reload();
  await app.tab('Money');
  await expect(app.button('Rent, Housing · bill payment, $900.00')).toBeVisible();
});

test('bills due within 7 days tick and untick on Today', async ({ app }) => {
  await app.open(
    withBills({}, { name: 'Gym', nextDue: '2027-01-05' }, { name: 'Rent', nextDue: '2027-01-16' }),
  );
  await expect(app.button(/^Gym, Overdue/)).toBeVisible();
  await expect(app.check('Rent')).toBeHidden();
  await app.check('Internet').click();
  await expect(app.check('Internet')).toBeChecked();
  await app.tab('Money');
  await expect(app.control('group', 'Total spent: $39.99')).toBeVisible();
  await app.tab('Today');
  await app.check('Internet').click();
  await app.tab('Money');
  await expect(app.text('No expenses yet')).toBeVisible();
  await app.tab('More');
  await expect(app.button('Bills & Memberships, 1 overdue')).toBeVisible();
});

test('due dates show in the Planner', async ({ app }) => {
  await app.open(withBills({ cycle: 'weekly', nextDue: '2027-01-02' }));
  await app.tab('Planner');
  await app.segment('Week');
  await expect(app.button(/Saturday 9 January: Internet/)).toBeVisible();
});

test('a bill keeps its payments, takes the last back, pauses and is deleted', async ({ app }) => {
  await app.open(withBills({}));
  await app.more('Bills');
  await app.tap(/^Internet/);
  await app.tap('Mark paid');
  await app.fill('Amount', '42,10');
  await app.tap('Mark paid');
  await expect(app.control('group', 'Paid so far: $42.10')).toBeVisible();
  await expect(app.text('Paid 8 Jan · due 11 Jan')).toBeVisible();

  await app.tap('Edit');
  await app.pick('Next due', '2027-01-11');
  await app.tap('Save');
  await expect(app.text(/^This date is already paid/)).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.tap('Undo the last payment');
  await expect(app.control('group', 'Due in 3 days: 11 Jan')).toBeVisible();

  await app.tap('Pause');
  await expect(app.button('Resume')).toBeVisible();
  await app.tap('Edit');
  await app.tap('Delete');
  await expect(app.text('No bills yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Internet, Paused/)).toBeVisible();
});

test('a quarterly membership pays by itself while the app is closed', async ({ app, page }) => {
  await app.open();
  await app.more('Bills');
  await app.tap('New bill');
  await app.segment('Membership');
  await app.fill('Name', 'Gym');
  await app.fill('Amount', '90');
  await app.fill('Every', '3');
  await app.fill('Remind before', '31');
  await app.control('switch', 'Pays automatically').click();
  await expect(
    app.text('Due 8 Jan, 8 Apr, 8 Jul and so on. Saving logs 1 payment at once.'),
  ).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Enter a whole number from 0 to 30.')).toBeVisible();
  await app.fill('Remind before', '0');
  await app.tap('Save');
  await expect(app.text('$30.00 a month')).toBeVisible();

  await page.clock.setSystemTime('2027-08-01T12:00Z');
  await app.reload();
  await app.more('Bills');
  await app.tap('Gym, Automatic, $90.00 quarterly · 8 Oct');
  await expect(app.control('group', 'Paid so far: $270.00')).toBeVisible();
});

test('a bill says how far behind it is, and an automatic one asks for nothing', async ({ app }) => {
  await app.open(
    withBills(
      { cycle: 'weekly', nextDue: '2026-12-18' },
      { name: 'Music', autoPay: true },
      ...Array(6).fill({ name: 'Old', active: false }),
    ),
  );
  await expect(app.text('Fri 18 Dec 2026 · 3 payments behind, $119.97 in all')).toBeVisible();
  await expect(app.button('Internet, Fri 8 Jan · today, $39.99')).toBeVisible();
  await app.more('Bills');
  await expect(app.button('Mark paid: Internet')).toBeVisible();
  await app.fill('Search bills', 'automatic');
  await expect(app.button(/^Mark paid/)).toBeHidden();
  await app.tap(/^Music/);
  await expect(app.button('Mark paid')).toBeVisible();
});

test('two bills alert on the same morning', async ({ app }) => {
  await app.open(withBills({}, { name: 'Gym' }));
  await app.tab('More');
  await app.advanceTo('2027-01-10T09:00');
  for (const name of ['Internet', 'Gym']) await expect(app.alert(name)).toBeVisible();
});

test('rent on the 31st can be entered in February', async ({ app }) => {
  await app.open({ now: '2027-02-10T12:00' });
  await app.more('Bills');
  await app.tap('Add a bill');
  await app.fill('Name', 'Rent');
  await app.fill('Amount', '900');
  await app.choose('Day of month', '31st, or the last day');
  await app.pick('Next due', '2027-03-01');
  await expect(app.button('Day of month: 1st')).toBeVisible();
  await app.pick('Next due', '2027-02-28');
  await expect(app.text('Due 28 Feb, 31 Mar, 30 Apr and so on.')).toBeVisible();
  await app.tap('Save');
  await app.tap('Mark paid: Rent');
  await app.tap('Mark paid');
  await expect(app.text('$900.00 monthly · 31 Mar')).toBeVisible();
});

test('Today totals every payment that is behind', async ({ app }) => {
  await app.open(
    withBills(
      { name: 'Rent', amountMinor: 90000, nextDue: '2026-12-01' },
      { name: 'Gym', kind: 'membership', amountMinor: 6500, nextDue: '2027-01-05' },
    ),
  );
  await expect(app.text('2 · $1,865.00')).toBeVisible();
  await app.check('Rent').click();
  await expect(app.text('2 · $965.00')).toBeVisible();
});

test('a bill whose amount varies asks for it, and remembers it when unticked', async ({ app }) => {
  await app.open(withBills({ name: 'Power', amountMinor: 7000, amountVaries: true }));
  await app.check('Power').click();
  await app.fill('Amount', '83.17');
  await app.tap('Mark paid');
  await expect(app.check('Power')).toBeChecked();
  await app.check('Power').click();
  await expect(app.button(/^Power.*in 3 days, \$83.17$/)).toBeVisible();
  await app.check('Power').click();
  await expect(app.control('textbox', 'Amount')).toHaveValue('83.17');
});

test('a free trial alerts beforehand, and Today asks whether it was cancelled', async ({ app }) => {
  await app.open();
  await app.more('Bills');
  await app.tap('New bill');
  await app.segment('Membership');
  await app.fill('Name', 'Films');
  await app.fill('Amount', '9.99');
  await app.choose('Trial or notice', 'Free trial');
  await app.pick('Trial ends', '2027-01-14');
  await expect(app.button('Next due: Thu 14 Jan')).toBeVisible();
  await app.control('switch', 'Amount varies').click();
  await app.tap('Save');
  await expect(app.button('Films, About $9.99 monthly · Free trial ends 14 Jan')).toBeVisible();
  await app.tap('Back');
  await app.tab('Today');
  await app.tap('Cancelled Films');
  await expect(app.button('Keep Films')).toBeHidden();
  await app.tap('Undo');
  await expect(app.button('Keep Films')).toBeVisible();
  await expect(app.check('Films')).toBeHidden();
  await app.advanceTo('2027-01-11T09:00');
  await app.alert('Films: cancel or keep?').getByRole('button', { name: 'Done' }).click();
  await expect(app.control('heading', 'Films')).toBeVisible();
  await app.tap('Keep Films');
  await app.tap('Back');
  await expect(app.text('Cancelled, or keep?')).toBeHidden();
  await expect(app.check('Films')).not.toBeChecked();
});

test('Done on the alert of a bill that varies asks for the amount', async ({ app }) => {
  await app.open(
    withBills({ name: 'Gas', nextDue: '2027-01-09', remindDaysBefore: 0, amountVaries: true }),
  );
  await expect(app.check('Gas')).toBeVisible();
  await app.tab('Money');
  await app.advanceTo('2027-01-09T09:01');
  await app.alert('Gas').getByRole('button', { name: 'Done' }).click();
  await app.fill('Amount', '83.17');
  await app.tap('Mark paid');
  await expect(app.button(/^Gas.*83\.17/)).toBeVisible();
});
