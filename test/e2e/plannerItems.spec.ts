import { repeating } from '@/rules/recurrence/schema';
import { aHabit, anItem, aReminder, recordsWith } from '../support/builders';
import { event } from '../support/calendarFiles';
import { importing } from '../support/calendarTransfer';
import { aTrip } from '../support/planner';
import { expect, test } from './fixtures';

const daily = repeating('daily');

test('steps are typed and ticked, and the next occurrence starts with them open', async ({
  app,
  page,
}) => {
  await app.open({
    records: recordsWith({ plannerItems: [anItem({ title: 'Pack', recurrence: daily })] }),
  });
  await app.tap(/^Pack/);
  await app.tap('+ Step');
  await expect(app.control('textbox', 'Item 1')).toBeFocused();
  await app.fill('Item 1', 'Sock\n'.repeat(201));
  await expect(app.text(/^There is room for 200 short steps/)).toBeVisible();
  await page.keyboard.insertText('Keys\nLunch\nBadge');
  await app.check('Keys').click();
  await app.tap('Save');
  await app.tap('All');
  await app.tap(/^Pack.*1 of 3 steps/);
  await app.check('Lunch').click();
  await app.tap('Save');
  await expect(app.button(/^Pack.*2 of 3 steps/)).toBeVisible();
  await app.advanceTo('2027-01-09T08:00');
  await expect(app.button('Pack, 17:30 · 0 of 3 steps')).toBeVisible();
});

test('a task repeats from when it was done, and unticking takes that back', async ({ app }) => {
  const filter = anItem({ title: 'Filter', allDay: true, start: '2027-01-11T00:00' });
  await app.open({ now: '2027-01-20T10:00', records: recordsWith({ plannerItems: [filter] }) });
  await app.tab('Planner');
  await app.segment('List');
  await app.tap(/^Filter/);
  await app.tap('+ Repeat');
  await app.segment('After it is done…');
  await app.fill('After', '3');
  await app.tap('Done');
  await app.tap('Save');
  await app.check('Filter').click();
  const next = app.button('Filter, Tue 20 Apr · 3 months after it was last done');
  await expect(next).toBeVisible();
  await app.check('Filter').first().click();
  await expect(next).toBeHidden();
});

test('an appointment alerts the day before, with its place, and takes a colour', async ({
  app,
}) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.segment('Appointment');
  await app.fill('Title', 'Clinic 10 jan 10am');
  await expect(app.field('Alert')).toHaveText('1 day and 1 hour before');
  await app.tap('Save');
  await app.tab('Planner');
  await app.segment('List');
  await app.tap(/^Clinic/);
  await app.tap('+ Place');
  await app.fill('Place', 'Mill Road');
  await app.tap('More');
  await app.tap('Colour');
  await app.segment('Green');
  await app.tap('Save');
  await app.tap('Clinic, 10:00–11:00 · Mill Road');
  await expect(app.control('radio', 'Green')).toBeChecked();
  await app.tap('Cancel');
  await app.tab('Today');
  await app.tap('Search everything');
  await app.fill('Search everything', 'mill road');
  await expect(app.button(/^Clinic/)).toBeVisible();
  await app.advanceTo('2027-01-09T10:00');
  await expect(app.alert('Clinic')).toContainText('Mill Road');
});

test('a trip pauses a habit and a repeat, and leaves the tablets on', async ({ app }) => {
  const plannerItems = [
    aTrip(),
    anItem({ title: 'Gym', start: '2027-01-21T18:00', recurrence: daily }),
  ];
  const rows = {
    plannerItems,
    habits: [aHabit()],
    reminders: [aReminder({ at: '2027-01-21T17:00' })],
  };
  await app.open({ now: '2027-01-21T08:00', records: recordsWith(rows) });
  await app
    .button(/^Lisbon/)
    .first()
    .click();
  await app.tap('+ Away');
  await app.check('Stretch').click();
  await app.check('Gym').click();
  await app.tap('Done');
  await app.tap('Save');
  await expect(app.check('Tablets')).toBeVisible();
  await expect(app.check(/Stretch|Gym/)).toHaveCount(0);
  await app.advanceTo('2027-01-25T08:00');
  await expect(app.check(/Stretch|Gym/)).toHaveCount(2);
});

test('a night stays one night when its date changes, and one day when made all-day', async ({
  app,
}) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.segment('Event');
  await app.fill('Title', 'Party');
  await app.pick('Date', '2027-01-21');
  await app.pick('Starts', '21:00');
  await app.pick('Ends', '00:00');
  await app.pick('End date', '2027-01-22');
  await app.pick('Date', '2027-01-08');
  await app.tap('Save');
  await app.tap(/^Party/);
  await app.tap('When: Fri 8 Jan 21:00 – Sat 9 Jan 00:00');
  await app.tap('All day');
  await app.tap('Save');
  await expect(app.button('Party, All day')).toBeVisible();
});

test('ending a repeat says first what each choice removes', async ({ app }) => {
  const yoga = anItem({
    type: 'event',
    title: 'Yoga',
    start: '2027-01-05T18:00',
    recurrence: daily,
  });
  const occurrenceMarks = ['2027-01-05', '2027-01-06'].map((slot) => ({
    ownerId: yoga.id,
    slot,
    state: 'done',
    at: `${slot}T19:00`,
  }));
  await app.open({ records: recordsWith({ plannerItems: [yoga], occurrenceMarks }) });
  await app.tap(/^Yoga/);
  await app.choose('Repeat', 'Never');
  await app.tap('Save');
  await expect(app.text('Keeps this one and removes the later ones')).toBeVisible();
  await expect(
    app.text('Keeps this one and removes all the others, including 2 that you ticked'),
  ).toBeVisible();
  await app.tap('This and following');
  await expect(app.text('Yoga no longer repeats')).toBeVisible();
});

test('an imported “monthly on the 31st”, moved to the 28th, falls in February', async ({ app }) => {
  const { records } = importing(
    event('DTSTART:20270131T100000', 'RRULE:FREQ=MONTHLY', 'LOCATION:Hall'),
  );
  await app.open({ records });
  await app.tab('Planner');
  await app.segment('List');
  await app.tap('Choir, 10:00 · Hall');
  await app.field('When').click();
  await app.pick('Date', '2027-01-28');
  await app.tap('Save');
  await app.tap('All');
  await app.segment('Month');
  await app.tap('Next month');
  await expect(app.control('radio', 'Sunday 28 February, 1 item')).toBeVisible();
});

test('a task can be given an end, and an event can do without one', async ({ app }) => {
  const party = anItem({
    type: 'event',
    title: 'Party',
    start: '2027-01-08T20:00',
    end: '2027-01-08T22:00',
  });
  await app.open({ records: recordsWith({ plannerItems: [anItem({ title: 'Pack' }), party] }) });
  await app.tap(/^Pack/);
  await app.field('When').click();
  await app.pick('Ends', '18:15');
  await app.tap('Save');
  await expect(app.button(/^Pack, 17:30.*18:15/)).toBeVisible();
  await app.tap(/^Party/);
  await app.field('When').click();
  await app.tap('Remove the end');
  await app.tap('Save');
  await expect(app.button(/^Party, 20:00(?!.*22:00)/)).toBeVisible();
});
