import { repeating } from '@/rules/recurrence/schema';
import { aHabit, anItem, aReminder, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

const HOUR_HEIGHT = 60;

const anEvent = (fields = {}) =>
  anItem({
    type: 'event',
    title: 'Review',
    start: '2027-01-08T15:00',
    end: '2027-01-08T16:00',
    ...fields,
  });

async function openPlanner(app, rows = {}, options = {}) {
  await app.open({ records: recordsWith(rows), ...options });
  await app.tab('Planner');
}

async function centreOf(control) {
  await control.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Presses, waits and moves, and leaves the finger down. */
async function pull(page, control, { from = 0, dx = 0, dy = 0, holdMs = 700 }) {
  const [x, y] = await centreOf(control);
  await page.mouse.move(x, y + from);
  await page.mouse.down();
  await page.clock.runFor(holdMs);
  await page.mouse.move(x + dx, y + from + dy, { steps: 8 });
}

async function drag(page, control, movement) {
  await pull(page, control, movement);
  await page.mouse.up();
}

test('acceptance check 4: Quick Entry to Planner', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.segment('Event');
  await app.fill('Title', 'Brunch');
  await app.pick('Date', '2027-01-09');
  await app.pick('Starts', '10:00');
  await app.pick('Ends', '09:00');
  await app.tap('Save');
  await expect(app.text('The end must be after the start.')).toBeVisible();
  await app.pick('Ends', '11:00');
  await app.tap('Save');

  await app.tab('Planner');
  await expect(app.text('Nothing planned')).toBeVisible();
  await app.tap('Next day');
  const block = app.button('Brunch, 10:00–11:00, Event, Saturday 9 January');
  await expect(block).toBeInViewport();
  await app.segment('Week');
  await expect(block).toBeInViewport();
  await app.segment('Month');
  await expect(app.control('radio', 'Saturday 9 January, 1 item')).toBeChecked();
  await expect(app.button('Brunch, 10:00–11:00')).toBeInViewport();
});

test('arrows, a swipe, a jump and Today move the date, which the views share', async ({
  app,
  page,
}) => {
  await openPlanner(app, { plannerItems: [anEvent()], settings: { weekStart: 0 } });
  await drag(page, app.button(/^Review/), { dx: -140, holdMs: 0 });
  await expect(app.text('Saturday 9')).toBeVisible();
  await app.segment('Week');
  await app.tap('Next week');
  await expect(app.text('10–16 Jan')).toBeVisible();
  await app.pick('Go to date', '2031-03-31');
  await app.segment('Month');
  await drag(page, app.control('radio', /^Tuesday 11 March/), { dx: 140, holdMs: 0 });
  await app.segment('Day');
  await expect(app.button('Go to date: Friday 28 February 2031')).toBeVisible();
  await app.tap('Today');
  await expect(app.button(/^Review/)).toBeInViewport();
});

test('an empty slot opens Quick Entry at its date and time', async ({ app, page }) => {
  await openPlanner(app, { plannerItems: [anEvent()] });
  await app.segment('Week');
  const [x, y] = await centreOf(app.button(/^Review/));
  await page.mouse.click(x + 48, y + 2.25 * HOUR_HEIGHT);
  await expect(app.field('Date')).toHaveText(/9 Jan/);
  await expect(app.field('(Starts|Time)')).toHaveText('17:30');
});

test('a drag moves an item by quarters of an hour, with its alert and with Undo', async ({
  app,
  page,
}) => {
  await openPlanner(app, { plannerItems: [anEvent({ alerts: [0] })] });
  await drag(page, app.button(/^Review/), { dy: 18 });
  await expect(app.button(/^Review, 15:15–16:15/)).toBeVisible();
  await app.segment('Week');
  await drag(page, app.button(/^Review/), { dx: 96, dy: HOUR_HEIGHT });
  await expect(app.button('Review, 16:15–17:15, Event, Sunday 10 January')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Review, 15:15–16:15, Event, Friday 8 January')).toBeVisible();
  await app.advanceTo('2027-01-08T15:05');
  await expect(app.alert('Review')).toBeHidden();
  await app.advanceTo('2027-01-08T15:15');
  await expect(app.alert('Review')).toBeVisible();
});

test('a block is resized by either edge, with Undo', async ({ app, page }) => {
  await openPlanner(app, { plannerItems: [anEvent()] });
  await drag(page, app.button(/^Review/), { from: 22, dy: HOUR_HEIGHT / 2 });
  await expect(app.text('Review is now 15:00–16:30')).toBeVisible();
  await drag(page, app.button(/^Review/), { from: -38, dy: -HOUR_HEIGHT });
  await expect(app.button(/^Review, 14:00–16:30/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Review, 15:00–16:30/)).toBeVisible();
});

test('a tap just under a short block adds there, and a crowd’s list adds at its time', async ({
  app,
  page,
}) => {
  const crowd = ['A', 'B', 'C'].map((title) =>
    anEvent({ title, start: '2027-01-08T17:00', end: null }),
  );
  await openPlanner(app, { plannerItems: [anEvent({ end: '2027-01-08T15:30' }), ...crowd] });
  const [x, y] = await centreOf(app.button(/^Review/));
  const { height } = await app.button(/^Review/).boundingBox();
  await page.mouse.click(x, y + height / 2 + HOUR_HEIGHT / 6);
  await expect(app.field('Starts')).toHaveText('15:30');
  await app.tap('Cancel');
  await app.segment('Week');
  await app.tap(/^3 items, 17:00/);
  await app.tap('Add');
  await expect(app.field('Starts')).toHaveText('17:00');
});

test('an item held at the top scrolls the hours', async ({ app, page }) => {
  await openPlanner(app, { plannerItems: [anEvent()] });
  await pull(page, app.button(/^Review/), {});
  await page.mouse.move(200, 100, { steps: 8 });
  await expect(app.text('00:00–01:00')).toBeVisible();
  await page.mouse.up();
  await expect(app.button(/^Review, 00:00–01:00/)).toBeInViewport();
});

test('a dragged repeat asks first, and medicine stays where it is', async ({ app, page }) => {
  const plannerItems = [anEvent({ recurrence: repeating('daily') })];
  await openPlanner(app, { plannerItems, reminders: [aReminder()] });
  await drag(page, app.button(/^Tablets/), { dy: HOUR_HEIGHT });
  await expect(app.text(/cannot be dragged/)).toBeVisible();
  await expect(app.button(/^Tablets, 17:00/)).toBeVisible();
  await drag(page, app.button(/^Review/), { dy: -HOUR_HEIGHT });
  await app.tap('This one');
  await app.segment('Week');
  await expect(app.button(/^Review, 14:00/)).toHaveCount(1);
  await expect(app.button(/^Review, 15:00/)).toHaveCount(2);
});

test('the editor refuses an early end, and keeps what was typed', async ({ app }) => {
  await openPlanner(app, { plannerItems: [anEvent()] });
  await app.tap(/^Review/);
  await app.fill('Title', 'Night shift');
  await app.field('When').click();
  await app.pick('Ends', '06:00');
  await app.tap('Save');
  await expect(app.text('The end must be after the start.')).toBeVisible();
  await app.pick('End date', '2027-01-09');
  await app.tap('More');
  await app.tap('Time zone');
  await app.fill('Search city or country', 'new york');
  await app.segment('New York');
  await expect(app.text('Where you are: Today 21:00 – Tomorrow 12:00')).toBeVisible();
  await app.field('Alert').click();
  await app.check('4 weeks before').click();
  await app.check('1 hour before').click();
  await app.tap('Done');
  await expect(app.field('Alert')).toHaveText('4 weeks and 1 hour before');
  await app.tap('Save');
  await app.segment('Week');
  await expect(app.button(/^Night shift/)).toHaveCount(2);
  await app.advanceTo('2027-01-08T20:00');
  await expect(app.alert('Night shift')).toBeVisible();
});

test('an overnight flight shows both its days, and its time where it is pinned', async ({
  app,
}) => {
  const times = { start: '2027-01-07T17:30', end: '2027-01-08T01:15', zone: 'America/New_York' };
  await app.open({
    records: recordsWith({ plannerItems: [anEvent({ title: 'Flight', ...times })] }),
  });
  await expect(app.text(/^7 Jan 23:30 – 8 Jan 07:15 · 17:30 in New York/)).toBeVisible();
});

test('a repeat is ticked, changed and deleted in part', async ({ app }) => {
  const event = anEvent({ start: '2027-01-04T15:00', end: null, recurrence: repeating('daily') });
  await openPlanner(app, { plannerItems: [event], habits: [aHabit()] });
  await app.check('Stretch').click();
  await app.segment('Month');
  await expect(app.check('Stretch')).toBeChecked();
  await app.check('Review').click();
  await app.segment('Week');
  await app.tap(/^Review.*Thursday/);
  await app.fill('Title', 'Stand-up');
  await app.tap('Save');
  await app.tap('This and following');
  await expect(app.button(/^Review/)).toHaveCount(3);
  await expect(app.button(/^Stand-up.*done$/)).toHaveAccessibleName(/Friday/);
  await app.tap(/^Stand-up.*Sunday/);
  await app.tap('Delete');
  await app.tap('This one');
  await expect(app.button(/^Stand-up/)).toHaveCount(3);
  await app.tap(/^Review.*Tuesday/);
  await app.fill('Title', 'Demo');
  await app.tap('Save');
  await app.tap('This one');
  await app.tap(/^Demo/);
  await app.tap('Delete');
  await app.tap('All');
  await expect(app.text('Demo deleted')).toBeVisible();
  await expect(app.button(/^(Review|Demo|Stand-up)/)).toHaveCount(0);
});

test('a duplicate leaves the original as it was', async ({ app }) => {
  await openPlanner(app, { plannerItems: [anEvent()] });
  await app.tap(/^Review/);
  await app.tap('Duplicate');
  await app.field('When').click();
  await app.pick('Starts', '17:00');
  await app.tap('Save copy');
  await expect(app.button(/^Review, 15:00–16:00/)).toBeVisible();
  await expect(app.button(/^Review, 17:00–18:00/)).toBeVisible();
});

test('a task with no date waits on Today, one tap from being planned', async ({ app }) => {
  await app.open({ records: recordsWith({ plannerItems: [anItem()] }) });
  await app.tap(/^Pick up parcel/);
  await app.field('When').click();
  await app.tap('No date');
  await app.tap('Save');
  await app.tap('No date, 1');
  await app.tap('Move Pick up parcel');
  await app.tap('Today');
  await expect(app.button('Pick up parcel, Any time')).toBeVisible();
});

test('thirty long titles at one time can each be reached, in large text too', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const plannerItems = Array.from({ length: 30 }, (_, i) =>
    anEvent({ title: `Talk ${i + 1} `.padEnd(120, 'on and ') }),
  );
  await openPlanner(app, { plannerItems }, { textScale: 2 });
  await app.tap(/^29 items/);
  await app.check(/^Talk 1 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.check(/^Talk 30 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
