import { repeating } from '@/rules/recurrence/schema';
import { aHabit, recordsWith } from '../support/builders';
import { aFullWeek, SUNDAY } from '../support/week';
import { expect, test } from './fixtures';

test('Today offers the week, whose figures lead to their records', async ({ app }) => {
  await app.open({ now: SUNDAY, records: aFullWeek() });
  await app.tap(/^Your week/);
  await expect(app.text('4–10 Jan')).toBeVisible();
  await expect(app.text('$39.99 in bills')).toBeVisible();
  for (const row of [/^Refill White tablets/, /^Film club, Free trial ends/, /^Passport expires/])
    await expect(app.button(row)).toBeVisible();

  for (const [figure, record] of [
    ['Tasks done: 2 of 4', 'Oil the gate'],
    ['Doses taken: 12 of 13', 'White tablets'],
    ['Spent: $212.00', 'Groceries'],
    ['The week before: $243.00', 'Boots'],
    ['Blood pressure: 126 / 80', '128 / 82'],
  ]) {
    await app.tap(figure);
    await expect(app.text(record)).toBeVisible();
    await app.tap('Back');
  }
  await app.tap('Read, 6 of 7 done');
  await expect(app.control('heading', 'Read')).toBeVisible();
});

test('an avoided habit is told in days kept', async ({ app }) => {
  const schedule = { ...repeating('daily'), avoid: true };
  const habits = [aHabit({ name: 'Sweets', createdAt: '2027-01-06', schedule })];
  await app.open({ now: SUNDAY, records: recordsWith({ habits }) });
  await app.tap(/^Your week/);
  await expect(app.button('Sweets, 4 days kept')).toBeVisible();
});

test('left-over tasks are ticked and moved, in this week and in an earlier one', async ({
  app,
}) => {
  await app.open({ now: SUNDAY, records: aFullWeek() });
  await app.tab('Planner');
  await app.segment('Week');
  await app.tap('Your week');
  await app.tap('Move 2 to next week');
  await expect(app.button('Next week')).toBeDisabled();
  await expect(app.button('Call the insurer, Mon 11 Jan')).toBeVisible();
  await app.tap('Undo');

  await app.check('Call the insurer').click();
  await expect(app.button('Tasks done: 3 of 4')).toBeVisible();
  await expect(app.check('Call the insurer')).toBeChecked();
  await app.tap('Move Return library books');
  await app.text('Tomorrow').click();
  await expect(app.button('Return library books, Mon 11 Jan')).toBeVisible();

  await app.tap('Previous week');
  await expect(app.button('Spent: $243.00')).toBeVisible();
  await expect(app.button(/^Doses taken/)).toBeHidden();
  await app.tap('Move 1 to today');
  await expect(app.text('Moved Take the tree down to today')).toBeVisible();
  await app.tap('Previous week');
  await expect(app.text('Nothing recorded that week')).toBeVisible();
});
