import { repeating } from '@/rules/recurrence/schema';
import { anItem, aReminder, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

test('acceptance check 2: recurring reminder', async ({ app, page }) => {
  await page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      window.played.push(this.src);
      return play.call(this).catch(() => undefined);
    };
  });
  const harpPlays = () =>
    page.evaluate(() => window.played.filter((src) => src.includes('harp')).length);
  await app.open();
  await app.more('Reminders');
  await app.tap('Add a reminder');
  await app.fill('Title', 'Tablets');
  await app.pick('Time', '13:51');
  await app.choose('Repeat', 'Daily');
  await app.choose('Sound', 'Harp');
  await expect.poll(harpPlays).toBe(1);
  await app.tap('Done');
  await app.choose('Snooze', '5 minutes');
  await app.tap('Save');
  await expect(app.text('Daily · 13:51 · next at 13:51')).toBeVisible();

  await app.advanceTo('2027-01-08T13:51');
  await expect.poll(harpPlays).toBe(2);
  await app.alert('Tablets').getByRole('button', { name: 'Snooze' }).click();
  await expect(app.alert('Tablets')).toBeHidden();
  await app.advanceTo('2027-01-08T13:55');
  await expect(app.alert('Tablets')).toBeHidden();
  await app.advanceTo('2027-01-08T13:57');
  await app.alert('Tablets').getByRole('button', { name: 'Done' }).click();
  await expect(app.alert('Tablets')).toBeHidden();

  await app.reload();
  await expect(app.check('Tablets')).toBeChecked();
  await expect(app.text('13:51 · done 13:57')).toBeVisible();
});

test('acceptance check 3: permission denied', async ({ app, page }) => {
  await app.open({ notifications: false });
  await app.more('Reminders');
  await app.tap('New reminder');
  await expect(app.button('Open Settings')).toBeVisible();
  await app.fill('Title', 'Call home');
  await app.tap('Save');
  await app.tap('Back');
  await app.tab('Today');
  await expect(app.check('Call home')).toBeVisible();

  await app.tap('Open Settings');
  await page.getByLabel('Deny notification permission').uncheck();
  await app.tap('Back to Daykeep');
  await expect(app.button('Open Settings')).toBeHidden();
  await app.advanceTo('2027-01-08T14:00');
  await expect(app.alert('Call home')).toBeVisible();
});

test('a tap on an alert opens the history, which says what was taken', async ({ app }) => {
  const reminder = aReminder({ at: '2027-01-06T17:00' });
  const occurrenceMarks = [
    { ownerId: reminder.id, slot: '2027-01-06T17:00', state: 'done', at: '2027-01-06T17:04' },
  ];
  await app.open({ records: recordsWith({ reminders: [reminder], occurrenceMarks }) });
  await app.tap('Skip Tablets');
  await app.advanceTo('2027-01-08T17:00');
  await app.alert('Tablets').getByRole('button', { name: 'Tablets' }).click();
  await expect(app.text('Done at 17:04')).toBeVisible();
  await expect(app.button('Clear Yesterday 17:00')).toBeVisible();
  await expect(app.text('Not recorded')).toBeVisible();
  await app.check('Today 17:00').click();
  await expect(app.text('Done at 17:00')).toBeVisible();
});

test('a custom repeat shows its words and next dates', async ({ app }) => {
  await app.open();
  await app.more('Reminders');
  await app.tap('New reminder');
  await app.fill('Title', 'Book club');
  await app.pick('Date', '2027-01-12');
  await app.choose('Repeat', 'Custom…');
  await app.segment('Months');
  await app.choose('Falls', 'On the second Tuesday');
  await app.choose('Ends', 'After a number of times');
  await app.fill('Times', '0');
  await expect(app.text('Enter a whole number from 1 to 9999.')).toBeVisible();
  await app.fill('Times', '6');
  await expect(app.text('Next: Tue 12 Jan 14:00, Tue 9 Feb 14:00, Tue 9 Mar 14:00')).toBeVisible();
  await expect(app.text('Ends: Tue 8 Jun 14:00')).toBeVisible();
  await app.tap('Done');
  await expect(app.button('Repeat: Monthly on the second Tuesday, 6 times')).toBeVisible();
});

test('a reminder can be paused, and its deletion undone', async ({ app }) => {
  await app.open({ records: recordsWith({ reminders: [aReminder()] }) });
  await app.more('Reminders');
  await app.control('switch', 'Tablets is active').click();
  await expect(app.text('Paused')).toBeVisible();
  await app.tap(/^Tablets/);
  await app.tap('Delete');
  await expect(app.text('No reminders yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.control('switch', 'Tablets is active')).not.toBeChecked();
});

test('an overdue task moves to today, and Today moves on at midnight', async ({ app }) => {
  await app.open({
    records: recordsWith({ plannerItems: [anItem({ start: '2027-01-07T17:30' })] }),
  });
  await expect(app.text('Yesterday 17:30')).toBeVisible();
  await app.tap('Move Pick up parcel');
  await app.tap('Today');
  await expect(app.text('Overdue')).toBeHidden();
  await app.check('Pick up parcel').click();
  await expect(app.text('1 of 1 done')).toBeVisible();
  await app.advanceTo('2027-01-09T00:01');
  await expect(app.text('Saturday 9')).toBeVisible();
  await expect(app.text('Nothing planned today')).toBeVisible();
});

test('after weeks away, one tap moves every one-off and leaves the repeats', async ({ app }) => {
  await app.open({
    records: recordsWith({
      plannerItems: [anItem({ start: '2026-12-20T17:30' })],
      reminders: [
        aReminder({ title: 'Call home', at: '2026-12-27T18:00', recurrence: null }),
        aReminder({ at: '2026-12-01T17:00' }),
      ],
    }),
  });
  await app.tap('Move 1 reminder and 1 task to today');
  await expect(app.button('Pick up parcel, 17:30')).toBeVisible();
  await expect(app.button('Call home, 18:00')).toBeVisible();
  await expect(app.button('Tablets, Yesterday 17:00')).toBeVisible();

  await app.advanceTo('2027-01-08T17:00');
  await expect(app.text('Overdue')).toBeHidden();
  await expect(app.check('Tablets')).toHaveCount(1);
});

test('the wait on Today allows for the hour that the clocks skip', async ({ app }) => {
  const records = recordsWith({ reminders: [aReminder({ at: '2027-03-28T03:15' })] });
  await app.open({ now: '2027-03-28T01:30', records });
  await expect(app.text('03:15 · in 45 min')).toBeVisible();
});

test('a repeat that is spelled another way is offered once, and chosen', async ({ app }) => {
  const recurrence = repeating('weekly', { weekdays: [0, 1, 2, 3, 4, 5, 6] });
  await app.open({ records: recordsWith({ plannerItems: [anItem({ recurrence })] }) });
  await app.tap(/^Pick up parcel/);
  await app.tap('Repeat: Daily');
  await expect(app.control('radio', 'Daily')).toBeChecked();
  await app.segment('Never');
  await expect(app.button('Repeat: Never')).toBeVisible();
});
