import { aHabit, anItem, aReminder, recordsWith } from '../support/builders';
import { aChecklist } from '../support/notesAndDocuments';
import { expect, test } from './fixtures';

const anyTime = (title, date) => anItem({ title, start: `2027-01-0${date}T00:00`, allDay: true });
const hike = () =>
  anItem({ type: 'event', title: 'Hike', start: '2027-01-09T08:30', end: '2027-01-09T13:00' });

test('a task moves to tomorrow in two taps, and anywhere else from the same sheet', async ({
  app,
}) => {
  await app.open({ records: recordsWith({ plannerItems: [anItem()] }) });
  await app.tap('Move Pick up parcel');
  await app.tap('Tomorrow');
  await expect(app.text('Moved Pick up parcel to tomorrow')).toBeVisible();
  await expect(app.button('Tomorrow, 1')).toBeVisible();

  await app.tap('Undo');
  await app.tap('Move Pick up parcel');
  await app.tap('No date');
  await app.reload();
  await app.tap('No date, 1');
  await app.tap('Move Pick up parcel');
  await app.tap('Pick a date…');
  await app.answerPicker('2027-01-20');
  await expect(app.text('Moved Pick up parcel to Wed 20 Jan')).toBeVisible();
});

test('tomorrow’s plans take one tap, and none in the evening', async ({ app }) => {
  await app.open({ records: recordsWith({ plannerItems: [hike()], reminders: [aReminder()] }) });
  await expect(app.check('Hike')).toBeHidden();
  await app.tap('Tomorrow, 1');
  await expect(app.check('Hike')).toBeInViewport();
  await app.reload();
  await app.advanceTo('2027-01-08T18:00');
  await expect(app.check('Hike')).toBeInViewport();
});

test('in the evening, what is left moves in one go, but no dose does', async ({ app }) => {
  const plannerItems = [anyTime('Post', 7), anyTime('Pack', 8)];
  await app.open({
    now: '2027-01-08T20:00',
    records: recordsWith({ plannerItems, reminders: [aReminder()] }),
  });
  await app.tap('Move 2 tasks to tomorrow');
  await expect(app.button('Tomorrow, 2')).toBeVisible();
  await expect(app.text('0 of 1 done')).toBeVisible();
});

test('the shopping list opens in one tap', async ({ app }) => {
  await app.open({ records: recordsWith({ notes: [aChecklist(['Milk', '+Eggs'])] }) });
  await app.more('Notes');
  await app.tap(/^Shopping/);
  await app.control('switch', 'Show on Today').click();
  await app.tap('Back');
  await expect(app.control('heading', 'Notes & Lists')).toBeVisible();
  await app.reload();
  await app.tap('Shopping, 1 left');
  await app.check('Milk').click();
  await app.tap('Back');
  await expect(app.button('Shopping, Nothing left')).toBeVisible();
});

test('on a long day a ticked row waits for the next visit, and rows are read as they are seen', async ({
  app,
  page,
}) => {
  const plannerItems = [anyTime('Late', 7), ...[...'ABCDEFGHIJ'].map((title) => anyTime(title, 8))];
  await app.open({ records: recordsWith({ plannerItems }) });
  await app.tap('Move Late');
  await app.tap('Today');
  await expect(app.text('Overdue')).toBeHidden();
  const tops = await page
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((box) => box.getBoundingClientRect().top));
  expect(tops).toHaveLength(11);
  expect(tops).toEqual([...tops].sort((a, b) => a - b));

  const place = await app.check('B').boundingBox();
  await app.check('B').click();
  await expect(app.check('B')).toBeChecked();
  expect(await app.check('B').boundingBox()).toEqual(place);
  await app.tab('More');
  await app.tab('Today');
  await expect(app.check('B')).toBeHidden();
  await app.reload();
  await app.tap('Done, 1');
  await expect(app.check('B')).toBeInViewport();
});

test('a missed dose stays ticked in place, and goes with its reminder', async ({ app }) => {
  const reminders = [aReminder({ at: '2027-01-05T08:00', times: ['08:00', '20:00'] })];
  await app.open({ now: '2027-01-08T07:00', records: recordsWith({ reminders }) });
  await app.check('Tablets').first().click();
  await expect(app.text(/^Yesterday/)).toHaveText(['Yesterday 20:00 · done']);
  await app.more('Reminders');
  await app.control('switch', 'Tablets is active').click();
  await app.tap('Back');
  await app.tab('Today');
  await expect(app.text('Nothing planned today')).toBeVisible();
});

test('a day that ends at 03:00 is still going at 00:40, except in the planner', async ({ app }) => {
  const records = recordsWith({ plannerItems: [anItem(), hike()], habits: [aHabit()] });
  await app.open({ now: '2027-01-09T00:40', records });
  await expect(app.text('Overdue')).toBeVisible();
  await app.more('Settings');
  await app.choose('My day ends at', '03:00');
  await expect(app.button('My day ends at: 03:00')).toBeVisible();
  await app.reload();
  await expect(app.control('heading', 'Friday 8')).toBeVisible();
  await expect(app.text('Overdue')).toBeHidden();
  await app.check('Stretch').click();
  await expect(app.check('Stretch')).toBeChecked();
  await app.tab('Planner');
  await expect(app.button(/^Hike/)).toBeVisible();
  await app.tab('Today');
  await app.advanceTo('2027-01-09T03:00');
  await expect(app.control('heading', 'Saturday 9')).toBeVisible();
  await expect(app.check('Stretch')).not.toBeChecked();
  await expect(app.button(/^Stretch, 1-day streak/)).toBeVisible();
});

test('a first run offers a medicine, a habit, a bill and a file', async ({ app }) => {
  await app.open();
  for (const kind of ['medicine', 'habit', 'bill']) {
    await app.tap(new RegExp(`^A ${kind}`));
    await expect(app.control('heading', new RegExp(kind, 'i'))).toBeVisible();
    await app.tap('Cancel');
  }
  await app.tap(/^What you already have/);
  await app.tap('Another app’s file');
  await expect(app.button('Import a file')).toBeVisible();
});

test('a tick on a day still to come puts the date in doubt, until it is confirmed', async ({
  app,
}) => {
  const reminder = aReminder();
  const mark = {
    ownerId: reminder.id,
    slot: '2027-01-20T17:00',
    state: 'done',
    at: '2027-01-20T17:02',
  };
  await app.open({ records: recordsWith({ reminders: [reminder], occurrenceMarks: [mark] }) });
  await app.tap('The date is right');
  await expect(app.control('dialog', 'Is today Friday 8 January 2027?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('The date is right');
  await app.tap('Yes, it is');
  await expect(app.text('Date confirmed')).toBeVisible();
  await expect(app.button('The date is right')).toBeHidden();
  await app.advanceTo('2027-01-20T17:30');
  await expect(app.button(/^Tablets, 17:00 · due/)).toBeVisible();
});
