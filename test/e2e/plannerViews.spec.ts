import { repeating } from '@/rules/recurrence/schema';
import { aHabit, anItem, aReminder, recordsWith } from '../support/builders';
import { aTrip } from '../support/planner';
import { expect, test } from './fixtures';
import { settle } from './settle';

const aTask = (title, day = '08') => anItem({ title, allDay: true, start: `2027-01-${day}T00:00` });
const routines = { habits: [aHabit({ reminderTime: '15:00' })], reminders: [aReminder()] };

async function openView(app, view, plannerItems, options = {}) {
  await app.open({ records: recordsWith({ plannerItems, ...routines }), ...options });
  await app.tab('Planner');
  await app.segment(view);
}

test('Month names what is not routine, draws a trip as one bar, and is remembered', async ({
  app,
}) => {
  await openView(app, 'Month', [aTrip(), aTask('Tax', '14')]);
  await app.segment('Friday 1 January, nothing planned');
  await expect(app.control('radio', 'Thursday 14 January, 3 items')).toHaveText('143Tax');
  await expect(app.text('Tablets')).toBeHidden();
  expect(
    (await app.control('radiogroup', 'Days of the month').getByText('Lisbon').boundingBox()).width,
  ).toBeGreaterThan(200);
  await app.reload();
  await app.tab('Planner');
  await expect(app.control('radio', 'Month')).toBeChecked();
});

test('a month of fewer weeks fills the room that it leaves with rows', async ({ app, page }) => {
  const daily = ['A', 'B', 'C', 'D', 'E'].map((title, hour) =>
    anItem({ title, start: `2027-01-08T0${hour + 5}:00`, recurrence: repeating('daily') }),
  );
  await openView(app, 'Month', daily);
  await settle(page);
  await app.tap('Next month');
  await expect(app.check('E')).toBeInViewport();
});

test('List folds routines, moves and ticks tasks, and can show tasks only', async ({ app }) => {
  await openView(app, 'List', [
    aTrip(),
    aTask('Books', '07'),
    anItem({ title: 'Attic', start: null }),
  ]);
  await expect(app.text('Overdue')).toBeVisible();
  await expect(app.check('Tablets')).toBeHidden();
  await app.tap('Today, 2 routines');
  await expect(app.check('Tablets')).toBeVisible();
  await app.control('switch', 'Tasks only').click();
  await expect(app.check(/Lisbon|Tablets/)).toHaveCount(0);
  await app.tap('Move Books');
  await app.tap('Tomorrow');
  await expect(app.text('Overdue')).toBeHidden();
  await app.tap('No date, 1');
  await app.check('Attic').click();
  await expect(app.button('Done, 1')).toBeVisible();
});

test('Day shows six untimed tasks at once, and a habit at its time', async ({ app }) => {
  const titles = ['Post', 'Bank', 'Bins', 'Keys', 'Milk', 'Vet'];
  await openView(
    app,
    'Day',
    titles.map((title) => aTask(title)),
  );
  for (const title of titles) await expect(app.check(title)).toBeInViewport({ ratio: 1 });
  await expect(app.button('Stretch, 15:00, Habit, Friday 8 January')).toBeInViewport();
  await app.check('Stretch').click();
  await expect(app.check('Stretch')).toBeChecked();
});

test('Week opens on its plans at night, wraps titles, and tells what is out of view', async ({
  app,
  page,
}) => {
  const run = anItem({ title: 'School run', start: '2027-01-05T08:00' });
  await openView(app, 'Week', [run], { now: '2027-01-08T23:30' });
  const block = app.button(/^School run/);
  await expect(block).toBeInViewport({ ratio: 1 });
  await expect(app.button(/^Tablets.*Friday/)).toBeInViewport({ ratio: 1 });
  for (const word of ['School', 'run'])
    expect(await app.text(word).evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
  await app.tap('Tuesday 5 January, 2 items');
  await block.hover();
  await page.mouse.wheel(0, 300);
  await expect(page.getByText('1 earlier')).toBeVisible();
});

test('a full day draws one block past the edge at first, and the rest on scrolling', async ({
  app,
}) => {
  const hours = Array.from({ length: 16 }, (_, i) => `${8 + i}`.padStart(2, '0'));
  const calls = hours.map((hour) =>
    anItem({ title: `Call ${hour}`, start: `2027-01-09T${hour}:00` }),
  );
  await openView(app, 'Day', calls);
  await app.tap('Next day');
  const blocks = app.button(/^Call \d/);
  await expect(blocks.first()).toBeInViewport();
  await expect(blocks.last()).not.toBeInViewport();
  expect(await blocks.count()).toBeLessThan(hours.length);
  // As a keyboard or a screen reader does.
  await blocks.last().focus();
  await expect(blocks).toHaveCount(hours.length);
});
