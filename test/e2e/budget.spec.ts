import { aBill, anExpense, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

const JANUARY = {
  expenses: [
    anExpense({ note: 'Rent', categoryId: 'housing', amountMinor: 138750, date: '2027-01-01' }),
    anExpense(),
    anExpense({ note: 'Coat', categoryId: 'shopping', amountMinor: 8000, date: '2026-12-24' }),
  ],
  bills: [aBill(), aBill({ name: 'Gym', amountMinor: 3000, nextDue: '2027-01-20' })],
};

const total = (app, amount) => app.control('group', `Total spent: ${amount}`);

async function openMoney(app, rows = JANUARY) {
  await app.open({ records: recordsWith(rows) });
  await app.tab('Money');
}

async function setLimit(app, row, amount) {
  await app.tap('Budget');
  await app.tap(row);
  await app.fill('A month', amount);
  await app.tap('Save');
  await app.tap('Back');
}

test('a budget says what is left after bills, from this month on', async ({ app }) => {
  await openMoney(app);
  await expect(total(app, '$1,400.00')).toBeVisible();
  await expect(app.button(/ left/)).toBeHidden();
  await setLimit(app, /^Monthly budget/, '2,000');
  await expect(
    app.button('$530.01 left after bills, $22.08 a day, Budget $2,000, Bills to pay $69.99'),
  ).toBeVisible();
  await app.tap('Previous month');
  await expect(total(app, '$80.00')).toBeVisible();
  await expect(app.button(/ left/)).toBeHidden();
});

test('saving an expense says what is left of its limit', async ({ app }) => {
  await openMoney(app);
  await setLimit(app, 'Shopping, No limit', '50');
  await app.tap('New expense');
  await app.fill('Amount', '20');
  await app.segment('Shopping');
  await app.tap('Save');
  await expect(app.text('Shopping: $30.00 left of $50.00')).toBeVisible();
  await app.tap(/^Shopping, \$20/);
  await app.fill('Amount', '60');
  await app.tap('Save');
  await expect(
    app.text('Shopping expense changed. Shopping: $10.00 over the $50.00 limit'),
  ).toBeVisible();
  await app.tap('Previous month');
  await expect(app.check('Shopping, 100%, $80.00')).toBeVisible();
});

test('a refund starts from its expense, and counts in its own month', async ({ app }) => {
  await openMoney(app);
  await app.tap('Previous month');
  await app.tap(/^Coat/);
  await app.tap('Refund');
  await expect(app.control('heading', 'Refund')).toBeVisible();
  await expect(app.control('textbox', 'Amount')).toHaveValue('80.00');
  await app.fill('Amount', '30');
  await app.tap('Save');
  await expect(app.button('Coat, Refund · Shopping, +$30.00')).toBeVisible();
  await expect(total(app, '$1,370.00')).toBeVisible();
  await expect(app.control('img', 'Spending by category: Housing 99%, Food 1%')).toBeVisible();
  await app.tap('Previous month');
  await expect(total(app, '$80.00')).toBeVisible();
  await app.tap(/^Coat/);
  await app.tap('Refund');
  await expect(app.control('textbox', 'Amount')).toHaveValue('50.00');
  await app.tap('Cancel');
  await app.tab('Today');
  await app.tap('Search everything');
  await app.fill('Search everything', 'coat');
  await expect(app.text('1 · $50.00 after refunds')).toBeVisible();
});

test('a salary logs itself, is no bill, and stands in for a budget', async ({ app, page }) => {
  await openMoney(app, { expenses: [anExpense()] });
  await app.tap('New expense');
  await app.segment('Income');
  await app.fill('Amount', '2650');
  await app.fill('Note', 'Salary');
  await app.control('switch', 'Repeats').click();
  await app.tap('Save');
  await expect(app.button('Salary, Income, +$2,650.00')).toBeVisible();
  await expect(total(app, '$12.50')).toBeVisible();
  await expect(app.button('$2,637.50 left, $109.89 a day, In $2,650')).toBeVisible();

  await page.clock.setSystemTime('2027-02-09T12:00Z');
  await app.reload();
  await expect(app.text('Salary')).toBeHidden();
  await app.tab('Money');
  await app.tap('Budget');
  await app.tap('Salary, Monthly · next 8 Mar, +$2,650.00');
  await app.fill('Amount', '2800');
  await app.choose('Day of month', '31st, or the last day');
  await app.tap('Save');
  await expect(app.button('Salary, Monthly · next 31 Mar, +$2,800.00')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Salary, Income, +$2,650.00')).toBeVisible();
});

test('another currency keeps both amounts, and its rate is remembered', async ({ app }) => {
  await openMoney(app, {});
  await app.tap('New expense');
  await app.fill('Amount', '6.90');
  await app.choose('Currency', 'EUR');
  await app.segment('Transport');
  await app.tap('Save');
  await expect(app.text('Enter a rate, such as 1.08.')).toBeVisible();
  await app.fill('Rate', '1.087');
  await expect(app.text('$7.50')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Transport, €6.90, $7.50')).toBeVisible();

  await app.tap('New expense');
  await app.fill('Amount', '€10');
  await app.tap('Convert from €');
  await expect(app.control('textbox', 'Rate')).toHaveValue('1.087');
  await app.segment('Food');
  await app.tap('Save');
  await expect(total(app, '$18.37')).toBeVisible();
});

test('an expense added in an empty month is dated in it', async ({ app }) => {
  await openMoney(app, { expenses: [anExpense()] });
  await app.tap('Previous month');
  await app.tap('Add an expense');
  await expect(app.button('Date: Thu 31 Dec 2026')).toBeVisible();
});
