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
  await expect(app.text('Saved in Planner for tomorrow')).toBeInViewport();
});
