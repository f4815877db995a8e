import { expect, test } from './fixtures';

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

test('an event, an expense and a reading are typed, and the first two found by search', async ({
  app,
}) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.control('textbox', 'Title').pressSequentially('Yoga every tue 6-7pm');
  await expect(app.control('radio', 'Event')).toBeChecked();
  for (const field of ['Date: Tue 12 Jan', 'Starts: 18:00', 'Ends: 19:00', 'Repeat: Weekly on Tue'])
    await expect(app.button(field)).toBeVisible();
  await app.tap('Save');

  await app.tap('Quick Entry');
  await app.fill('Title', '12,50 lunch');
  await app.tap('Log expense');
  await expect(app.control('textbox', 'Amount')).toHaveValue('12.50');
  await app.segment('Food');
  await app.tap('Save');

  await app.tap('Quick Entry');
  await app.fill('Title', 'bp 128/82');
  await app.tap('Log reading');
  await app.tap('Save');

  await app.tap('Search everything');
  await app.fill('Search everything', 'yoga');
  await expect(app.button('Yoga, Tue 12 Jan 18:00 · Weekly on Tue')).toBeVisible();
  await app.fill('Search everything', 'lnuch');
  await expect(app.text('1 close match')).toBeVisible();
  await expect(app.button('lunch, Today, $12.50')).toBeVisible();
  await app.tap('Back');
  await app.more('Health');
  await expect(app.button(/128 \/ 82/).first()).toBeVisible();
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
  await app.tap('Cancel');
  await expect(app.check('call home')).toBeVisible();
  await expect(app.check('buy 2 apples')).toBeVisible();
});
