import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const PHOTO = readFileSync('assets/images/icon.png');

/** Types without a tap, so the line must have the focus already. */
async function type(app, text, label = 'Title') {
  await expect(app.control('textbox', label)).toBeFocused();
  await app.control('textbox', label).pressSequentially(text);
}

test('each of the five types can be added with the fields alone', async ({ app }) => {
  await app.open();
  const types = ['Task', 'Event', 'Appointment', 'Habit', 'Reminder'];
  for (const type of types) {
    await app.tap('Quick Entry');
    await app.segment(type);
    await app.fill('Title', `My ${type}`);
    await app.tap('Save');
  }
  await expect(app.check('My Reminder')).toBeVisible();
  await app.reload();
  for (const type of types) await expect(app.check(`My ${type}`)).toBeVisible();
});

test('an end before the start is refused, unless it is on a later day', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.segment('Event');
  await app.pick('Date', '2027-01-09');
  await app.pick('Starts', '10:00');
  await app.pick('Ends', '09:00');
  await app.tap('Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await expect(app.text('The end must be after the start.')).toBeVisible();

  await app.fill('Title', 'Night train');
  await app.pick('End date', '2027-01-10');
  await app.tap('Save');
  await expect(app.text('Night train · Saved in Planner for tomorrow')).toBeInViewport();
});

test('an event and an expense are typed, and found by search', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.control('textbox', 'Title').pressSequentially('Yoga every tue 6-7pm');
  await expect(app.control('radio', 'Event')).toBeChecked();
  for (const field of ['Date: Tue 12 Jan', 'Starts: 18:00', 'Ends: 19:00', 'Repeat: Weekly on Tue'])
    await expect(app.button(field)).toBeVisible();
  await app.tap('Save');

  await app.tap('Quick Entry');
  await app.fill('Title', '12,50 lunch');
  await app.tap('Save');

  await app.tap('Search everything');
  await app.fill('Search everything', 'yoga');
  await expect(app.button('Yoga, Tue 12 Jan 18:00 · Weekly on Tue')).toBeVisible();
  await app.fill('Search everything', 'lnuch');
  await expect(app.text('1 close match')).toBeVisible();
  await expect(app.button('lunch, Today, $12.50')).toBeVisible();
});

test('an expense takes two taps from Today', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await type(app, '12,50 lunch');
  await expect(app.control('radio', 'Expense')).toBeChecked();
  await app.tap('Save');
  await expect(app.text('$12.50 · Saved in Money · Food')).toBeInViewport();
  await app.tab('Money');
  await expect(app.button('lunch, Food, $12.50')).toBeVisible();
});

test('a reading takes two taps from Today', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await type(app, 'bp 131/84 at 8am felt dizzy');
  await expect(app.button('Time: 08:00')).toBeVisible();
  await app.tap('Save');
  await expect(app.text(/^131 \/ 84.* Saved in Health/)).toBeInViewport();
  await app.more('Health');
  await expect(app.button(/131 \/ 84.*felt dizzy/).first()).toBeVisible();
});

test('a note takes three taps from Today, and keeps its lines', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.segment('Note');
  await type(app, 'Boiler\nserviced tomorrow 3pm', 'Note');
  await app.tap('Save');
  await expect(app.text('Saved in Notes, under More')).toBeInViewport();
  await app.more('Notes');
  await expect(app.button(/^Boiler, .*serviced tomorrow 3pm/)).toBeVisible();
});

test('a receipt is saved with its expense, and not with the next one', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await type(app, '12.50 lunch');
  await app.field('Receipt').click();
  await app.chooseFile('Take a photo', 'IMG_1.png', PHOTO);
  await expect(app.text('New photo')).toBeVisible();
  await app.tap('Save and add');
  await type(app, '3.20 bus');
  await app.tap('Save');
  await app.tab('Money');
  await expect(app.button('lunch, Food, 1 attachment, $12.50')).toBeVisible();
  await expect(app.button('bus, Transport, $3.20')).toBeVisible();
});

test('a photo goes to Documents, and leads back to Today', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.tap('Photo');
  await app.chooseFile('Take a photo', 'IMG_1.png', PHOTO);
  await app.fill('Name', 'Warranty');
  await app.tap('Save');
  await expect(app.text('Added to Documents')).toBeInViewport();
  await app.more('Documents');
  await expect(app.button(/^Warranty/)).toBeVisible();
});

test('with notifications refused, no alert is promised', async ({ app }) => {
  await app.open({ notifications: false });
  await app.tap('Quick Entry');
  await type(app, 'remind me to call home at 5pm');
  await expect(app.text(/^Notifications are off/)).toBeInViewport();
});

test('the line and Save fit in what a keyboard leaves of a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 330 });
  await app.open();
  await app.tap('Quick Entry');
  for (const line of ['12.50 lunch', 'bp 128/82', 'water 8 glasses a day', 'dentist tue 3pm']) {
    await app.fill('Title', line);
    await expect(app.control('textbox', 'Title')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  }
});

test('one tap turns a recognised part back into text', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.fill('Title', 'Plan tomorrow 5pm');
  await app.tap('Keep “tomorrow” as text');
  await app.tap('Save');
  await expect(app.check('Plan tomorrow')).toBeVisible();
});

test('“Save and add” clears the form and keeps the title ready', async ({ app, page }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.fill('Title', 'remind me to call home in 2 hours');
  await app.tap('Save and add');
  await expect(app.control('textbox', 'Title')).toBeFocused();
  await expect(app.control('textbox', 'Title')).toHaveValue('');
  await page.keyboard.type('buy 2 apples');
  await app.tap('Save and add');
  await expect(app.control('textbox', 'Title')).toHaveValue('');
  await app.fill('Title', 'insulin 12 units at bedtime');
  await app.tap('Save');
  await expect(app.text('Choose a time.')).toBeVisible();
  await app.pick('Time', '22:00');
  await expect(app.button('Time: 22:00')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('insulin at bedtime, 22:00 · 12 units')).toBeVisible();
  await expect(app.check('call home')).toBeVisible();
  await expect(app.check('buy 2 apples')).toBeVisible();
});
