import { anExpense, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

const SPENT = recordsWith({
  expenses: [
    anExpense(),
    anExpense({ note: 'Day ticket', categoryId: 'transport', amountMinor: 750 }),
    anExpense({ note: 'Feast', date: '2026-12-24', amountMinor: 8000 }),
  ],
});

const total = (app, amount) => app.control('group', `Total spent: ${amount}`);

async function openMoney(app, records) {
  await app.open({ records });
  await app.tab('Money');
}

test('acceptance check 7: category totals', async ({ app, page }) => {
  await openMoney(app);
  await expect(app.text('No expenses yet')).toBeVisible();
  for (const [amount, category] of [
    ['12.50', 'Food'],
    ['7.50', 'Food'],
    ['30.00', 'Transport'],
  ]) {
    await app.tap('New expense');
    await expect(app.control('textbox', 'Amount')).toBeFocused();
    await page.keyboard.type(amount);
    await app.segment(category);
    await app.tap('Save');
  }
  await expect(total(app, '$50.00')).toBeVisible();
  await expect(app.control('img', 'Spending by category: Transport 60%, Food 40%')).toBeVisible();
  await expect(app.check('Food, 40%, $20.00')).toBeVisible();
  await expect(app.check('Transport, 60%, $30.00')).toBeVisible();
});

test('a bad amount gets its message, and a known note brings its category', async ({ app }) => {
  await openMoney(app, SPENT);
  await app.tap('New expense');
  await app.tap('Save');
  await expect(app.text('Choose a category.')).toBeVisible();
  await app.fill('Note', 'day ticket');
  await expect(app.control('radio', 'Transport')).toBeChecked();
  for (const [amount, message] of [
    ['0', 'The amount must be more than 0.'],
    ['10000000.01', 'The amount can be at most 10,000,000.'],
    ['-4', 'The amount must be more than 0.'],
    ['1.234', 'Use at most two decimals.'],
    ['ten', 'Enter a number, such as 12.50.'],
  ]) {
    await app.fill('Amount', amount);
    await app.tap('Save');
    await expect(app.text(message)).toBeVisible();
  }
  await app.segment('Health');
  await app.fill('Note', 'Lunch');
  await app.fill('Amount', '15,38 €');
  await app.pick('Date', '2026-11-03');
  await app.tap('Save');
  await expect(app.button('Month: November 2026')).toBeVisible();
  await expect(app.button('Lunch, Health, $15.38')).toBeVisible();
});

test('an edit and a deletion can be undone', async ({ app }) => {
  await openMoney(app, SPENT);
  await app.tap(/^Lunch/);
  await app.fill('Amount', '20');
  await app.tap('Save');
  await expect(total(app, '$27.50')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Lunch, Food, $12.50');
  await app.tap('Delete');
  await expect(total(app, '$7.50')).toBeVisible();
  await app.tap('Undo');
  await expect(total(app, '$20.00')).toBeVisible();
});

test('a category filters the list, and the trend leads to other months', async ({ app }) => {
  await openMoney(app, SPENT);
  await app.check(/^Transport/).click();
  await expect(app.button(/^Day ticket/)).toBeVisible();
  await expect(app.button(/^Lunch/)).toBeHidden();
  await app.tap('Show all categories');
  await app.tap('Trend');
  await expect(app.control('group', 'In 2 months: $100.00')).toBeVisible();
  await app.tap('December 2026, $80.00');
  await expect(app.button(/^Feast/)).toBeVisible();
  await app.tap('Previous month');
  await expect(app.text('No expenses in November 2026')).toBeVisible();
  await app.field('Month').click();
  await app.tap('Next year');
  await app.segment('January');
  await expect(total(app, '$20.00')).toBeVisible();
});

test('categories take a limit, a name and a place, and are deleted into Other', async ({ app }) => {
  await openMoney(app, SPENT);
  await app.tap('Budget');
  await app.tap('Categories');
  await app.tap(/^Food/);
  await app.fill('Monthly limit', '10');
  await app.tap('Save');
  await app.tap(/^Other/);
  await app.fill('Name', 'Sundries');
  await app.fill('Monthly limit', '50');
  await expect(app.button('Delete')).toBeHidden();
  await app.tap('Save');
  await app.tap(/^Transport/);
  await app.tap('Delete');
  await app.tap('Delete category');
  await app.tap('Move Housing up');
  await app.tap('Back');
  await expect(app.button(/^Monthly budget/)).toBeVisible();
  await app.tap('Back');
  await expect(app.check('Food, 63%, $12.50, $2.50 over its limit')).toBeVisible();
  await expect(app.check('Sundries, 37%, $7.50, $42.50 left of $50.00')).toBeVisible();
  await expect(app.button('Day ticket, Sundries, $7.50')).toBeVisible();
  await app.tap('New expense');
  await expect(app.control('radiogroup', 'Category').getByRole('radio')).toHaveText([
    'Housing',
    'Food',
    'Health',
    'Shopping',
    'Sundries',
  ]);
});

test('the list is whole again after an expense is saved over it', async ({ app, page }) => {
  await openMoney(app, SPENT);
  const lunch = page.locator('[aria-label^="Lunch"]');
  const { width } = await lunch.boundingBox();
  await app.tap('New expense');
  await app.fill('Amount', '3');
  await expect(lunch).toBeHidden();
  await expect(lunch).toHaveJSProperty('offsetWidth', width);
  await app.segment('Health');
  await app.tap('Save');
  await expect(app.button('Health, $3.00')).toHaveJSProperty('offsetWidth', width);
  await expect(lunch).toBeInViewport();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the symbol follows the amount, and another currency is pointed out', async ({ app }) => {
    const warning = app.text('₹ is not converted: this amount will count as €.');
    await app.open();
    await app.tap('Quick Entry');
    await app.fill('Title', '₹450 rickshaw');
    await app.tap('Save');
    await expect(app.text('Enter a rate, such as 1,08.')).toBeVisible();
    await app.choose('Currency', 'Your own €');
    await app.fill('Amount', '₹450');
    await expect(warning).toBeVisible();
    await app.fill('Amount', '1.204,5 EUR');
    await expect(app.text(/not converted/)).toBeHidden();
    await app.tap('Save');
    await app.tab('Money');
    await expect(total(app, '1.204,50 €')).toBeVisible();
  });
});

test('shares line up above a longer folded amount, and a refund has no share', async ({ app }) => {
  const amounts = {
    food: 9000,
    transport: 8000,
    housing: 7000,
    health: 6000,
    shopping: 5000,
    other: -100,
  };
  const expenses = Object.entries(amounts).map(([categoryId, amountMinor]) =>
    anExpense({ categoryId, amountMinor }),
  );
  await openMoney(app, recordsWith({ expenses }));
  const shares = app.text(/^\d+%$/);
  await expect(shares).toHaveCount(4);
  const ends = await shares.evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().right),
  );
  expect(new Set(ends.map(Math.round)).size).toBe(1);
  await app.tap('3 more categories');
  await expect(shares).toHaveCount(5);
});

test('Tab goes through every expense of a month, in order', async ({ app, page }) => {
  const days = Array.from({ length: 22 }, (_, index) => 31 - index);
  const expenses = days.map((day) => anExpense({ note: `Meal ${day}`, date: `2026-12-${day}` }));
  await openMoney(app, recordsWith({ expenses }));
  await app.tap('Previous month');
  await app.check(/^Food/).focus();
  for (const day of days) {
    const row = app.button(`Meal ${day}, Food, $12.50`);
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});
