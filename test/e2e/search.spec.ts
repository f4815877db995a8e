import { anExpense, anItem, recordsWith } from '../support/builders';
import { oneOfEachKind } from '../support/searchable';
import { expect, test } from './fixtures';

test('a result of each kind opens its record', async ({ app }) => {
  await app.open({ records: oneOfEachKind() });
  await app.tap('Search everything');
  await app.fill('Search everything', 'ZINC');
  await expect(app.text('8 results')).toBeVisible();
  await expect(app.button(/^Hardware, .* Zinc bucket$/)).toBeVisible();

  for (const [title, field] of [
    ['Chemist', 'Title'],
    ['Zinc tablet', 'Title'],
    ['Zinc cream'],
    ['Zinc Gym'],
    ['Hardware', 'Title'],
    ['zinc_roof.pdf'],
    ['Minerals', 'Title'],
    ['Zinc screws', 'Note'],
  ]) {
    await app.tap(new RegExp(`^${title}, `));
    if (field) await expect(app.control('textbox', field)).toHaveValue(title);
    else await expect(app.control('heading', title)).toBeVisible();
    await app.tap(/^(Cancel|Back)$/);
  }
});

test('a long group shows its first rows until more are asked for', async ({ app }) => {
  const expenses = Array.from({ length: 7 }, () => anExpense());
  await app.open({
    records: recordsWith({ expenses, plannerItems: [anItem({ title: 'Pack lunch' })] }),
  });
  await app.tap('Search everything');
  await app.fill('Search everything', 'lunch');
  await expect(app.button(/^Lunch/)).toHaveCount(4);
  await app.tap('Show more in Expenses');
  await expect(app.button(/^Lunch/)).toHaveCount(7);
  await app.fill('Search everything', 'lunch dragon');
  await expect(app.text('Nothing found')).toBeVisible();
});

test('the results follow an edit, a deletion and its Undo', async ({ app }) => {
  const expenses = ['Lunch out', 'Lunch box', 'Lunch club'].map((note) => anExpense({ note }));
  await app.open({ records: recordsWith({ expenses }) });
  await app.tap('Search everything');
  await app.fill('Search everything', 'lunch');
  await app.tap(/^Lunch out/);
  await app.fill('Note', 'Dinner');
  await app.tap('Save');
  await expect(app.text('2 results')).toBeVisible();
  await app.tap(/^Lunch box/);
  await app.tap('Delete');
  await expect(app.text('1 result')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('2 results')).toBeVisible();
});
