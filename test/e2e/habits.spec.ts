import { aHabit, recordsWith } from '../support/builders';
import { counted, habitHistory, MON_WED_FRI } from '../support/habitHistory';
import { expect, test } from './fixtures';

const SIX_DAYS = { createdAt: '2027-01-02', done: ['2027-01-02..2027-01-07'] };

async function expectFigures(app, ...figures) {
  for (const figure of figures) await expect(app.control('group', figure)).toBeVisible();
}

async function openDetail(app, fields) {
  await app.open({ records: habitHistory(fields) });
  await app.tab('Habits');
  await app
    .button(/^Stretch, /)
    .first()
    .click();
}

test('acceptance check 5: streak', async ({ app }) => {
  await app.open({ now: '2027-01-03T09:00' });
  await app.tab('Habits');
  await app.tap('Add a habit');
  await app.fill('Name', 'Stretch');
  await app.tap('Save');
  await expect(app.check('Stretch')).toBeVisible();
  for (const date of [5, 6, 7, 8]) {
    await app.advanceTo(`2027-01-0${date}T09:00`);
    await expect(app.text('0 of 1 done today')).toBeVisible();
    await app.check('Stretch').click();
    await expect(app.text(`${date - 4}-day streak · Daily`)).toBeVisible();
  }

  await app.tap(/^Stretch, /);
  await expectFigures(app, 'Current streak: 4 days', 'Missed days: 1', 'Completion: 80%');
  const heatmap = app.control('group', 'Last 28 days');
  await expect(heatmap.locator('canvas')).toBeVisible();
  await expect(heatmap.getByRole('button')).toHaveCount(28);
  await expect(heatmap.getByRole('button', { name: /, done$/ })).toHaveCount(4);
  await expect(heatmap.getByRole('button', { name: /, missed$/ })).toHaveCount(1);
});

test('acceptance check 6: milestone', async ({ app }) => {
  await app.open({ records: habitHistory(SIX_DAYS) });
  const toast = app.text('7-day milestone: Stretch');
  await app.tab('Habits');
  await expect(app.text('6-day streak · Daily')).toBeVisible();
  await app.check('Stretch').click();
  await expect(toast).toBeInViewport();
  await app.advanceTo('2027-01-08T13:55');
  await expect(toast).toHaveCount(0);

  await app.check('Stretch').click();
  await expect(app.text('6-day streak · Daily')).toBeVisible();
  await app.check('Stretch').click();
  await expect(app.text('7-day streak · Daily')).toBeVisible();
  await app.tap(/^Stretch, /);
  // Counted at once: an assertion that retries would outwait a second toast.
  expect(await toast.count()).toBe(0);
  await expect(app.control('img', '7 days, reached')).toBeVisible();
});

test('Done on the alert checks the habit on Today and celebrates', async ({ app }) => {
  await app.open({ records: habitHistory({ ...SIX_DAYS, reminderTime: '20:00' }) });
  await expect(app.text('6-day streak')).toBeVisible();
  await app.advanceTo('2027-01-08T20:00');
  await app.alert('Stretch').getByRole('button', { name: 'Done' }).click();
  await expect(app.text('7-day milestone: Stretch')).toBeInViewport();
  await expect(app.check('Stretch')).toBeChecked();
  await expect(app.text('7-day streak')).toBeVisible();
});

test('past days are corrected from the strip and skipped from the heatmap', async ({ app }) => {
  await app.open({ records: habitHistory({ done: ['2027-01-04', '2027-01-07'] }) });
  await app.tab('Habits');
  await app.check('Stretch, Wednesday 6 January, missed').click();
  await app.tap('Stretch, 2-day streak · Daily');
  await app.tap('Tuesday 5 January, missed');
  await app.segment('Skipped');
  await expect(app.button('Tuesday 5 January, skipped')).toBeVisible();
  await expectFigures(app, 'Current streak: 3 days', 'Missed days: 0');
});

test('a day years ago can be corrected, and shows in its year', async ({ app }) => {
  await openDetail(app, { createdAt: '2024-03-01', done: ['2024-03-01..2024-03-05'] });
  await app.tap('Previous 28 days');
  await app.tap('14 Nov 2026 – 11 Dec 2026, go to a date');
  await app.answerPicker('2024-03-10');
  await app.tap('Sunday 10 March 2024, missed');
  await app.segment('Done');
  await app.scrollAndTap('2027, choose a year');
  await app.segment('2024');
  await expect(app.control('img', 'March 2024: 6 done, 25 missed')).toBeVisible();
  await expect(app.button('Previous year')).toBeDisabled();
});

test('an edit is checked, and a new schedule leaves history as it was', async ({ app }) => {
  await openDetail(app, { schedule: MON_WED_FRI, done: ['2027-01-04', '2027-01-06'] });
  await app.tap('Edit');
  await app.fill('Name', 'x'.repeat(61));
  for (const weekday of ['Monday', 'Wednesday', 'Friday']) await app.check(weekday).click();
  await app.tap('Save');
  await expect(app.text('Keep the name to 60 characters or fewer.')).toBeVisible();
  await expect(app.text('Choose at least one day.')).toBeVisible();

  await app.fill('Name', 'Yoga');
  await app.segment('Teal');
  await app.choose('Schedule', 'Times a month');
  await expect(app.button('Schedule: Twice a month')).toBeVisible();
  await app.choose('Schedule', 'Times a week');
  await app.segment('4');
  await app.control('switch', 'Reminder').click();
  await app.pick('Time', '07:30');
  await app.tap('Save');
  await expect(app.text('4 times a week · reminder at 07:30')).toBeVisible();
  await expectFigures(app, 'Current streak: 2 days', 'Missed days: 0', 'This week: 2 of 4');
});

test('a habit is archived, unarchived and deleted', async ({ app }) => {
  await openDetail(app, SIX_DAYS);
  await app.tap('Archive');
  await expect(app.text('Every habit is archived')).toBeVisible();
  await app.advanceTo('2027-01-20T09:00');
  await app.tap('Archived habits');
  await app.tap('Unarchive Stretch');
  await expect(app.text('Nothing archived')).toBeVisible();
  await app.tap('Back');
  await app.tap('Stretch, 6-day streak · Daily');
  await app.tap('Delete');
  await app.tap('Delete habit');
  await expect(app.text('No habits yet')).toBeVisible();
});

test('a new order holds on Today and after a restart', async ({ app, page }) => {
  await app.open({ records: recordsWith({ habits: [aHabit(), aHabit({ name: 'Read' })] }) });
  await app.tab('Habits');
  await app.tap('Reorder');
  await app.tap('Move Read up');
  await expect(app.button('Move Read up')).toBeDisabled();
  await app.reload();
  await expect(page.locator('#root').getByRole('checkbox').first()).toHaveAccessibleName('Read');
});

test('weeks away are skipped at once', async ({ app }) => {
  await openDetail(app, { createdAt: '2026-12-14', done: ['2026-12-14..2026-12-17'] });
  await app
    .button(/, missed$/)
    .first()
    .click();
  await app.segment(/^Skip all 21 missed days/);
  await expectFigures(app, 'Current streak: 4 days', 'Missed days: 0');
});

test('a counted habit takes steps and a typed amount, and search finds its note', async ({
  app,
}) => {
  await app.open();
  await app.tab('Habits');
  await app.tap('Add a habit');
  await app.fill('Name', 'Water');
  await app.choose('Kind', 'Count');
  await app.tap('Save');
  await expect(app.text('Enter a number, such as 8 or 2.5.')).toBeVisible();
  await app.fill('Target', '8');
  await app.fill('Unit', 'glasses');
  await app.tap('Save');
  await app.tap('Add 1 to Water');
  await app.tab('Today');
  await app.button('Add 1 to Water').dblclick();
  await app.tap('Water, 3 of 8 glasses');
  await app.tap(/Type today’s amount/);
  await app.fill('Amount', '8,5');
  await app.fill('Note', 'Heatwave');
  await app.tap('Save');
  await expectFigures(app, 'Current streak: 1 day');
  await app.tap('Back');
  await app.tap('Search everything');
  await app.fill('Search everything', 'heatw');
  await app.tap(/^Water, Today · Heatwave/);
  await expect(app.control('textbox', 'Amount')).toHaveValue('8.5');
});

test('a new target holds from today', async ({ app }) => {
  await openDetail(app, { schedule: counted(8), amounts: { '2027-01-04..2027-01-08': 8 } });
  await app.tap('Edit');
  await app.fill('Target', '10');
  await app.tap('Save');
  await expect(app.button('Thursday 7 January, 8 of 8 glasses, done')).toBeVisible();
  await expect(app.button('Friday 8 January, 8 of 10 glasses, not done yet')).toBeVisible();
  await expect(app.control('img', /^Amounts from 3 Jan/).locator('canvas')).toBeVisible();
});

test('an avoided habit is kept without a tick until a slip', async ({ app }) => {
  await app.open();
  await app.tab('Habits');
  await app.tap('Add a habit');
  await app.fill('Name', 'No smoking');
  await app.choose('Kind', 'Avoid');
  await app.tap('Save');
  await expect(app.text('Started today')).toBeVisible();
  await app.advanceTo('2027-01-15T09:00');
  await expect(app.text('7-day milestone: No smoking')).toBeVisible();
  await expect(app.text('7 days without a slip')).toBeVisible();
  await app.tap('I slipped: No smoking');
  await expect(app.text('Slipped today')).toBeVisible();
  await app.advanceTo('2027-01-19T09:00');
  await app.tap('No smoking, 4 days since the last slip');
  await expectFigures(app, 'Current streak: 4 days', 'Missed days: 1');
});
