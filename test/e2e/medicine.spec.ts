import { aReminder, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

function openWithMorningDoseTaken(app) {
  const reminder = aReminder({
    title: 'Metformin 500 mg',
    note: 'With food\nFrom the pharmacy',
    at: '2027-01-08T08:00',
    times: ['08:00', '20:00'],
  });
  const taken = { ownerId: reminder.id, slot: reminder.at, state: 'done', at: '2027-01-08T08:04' };
  return app.open({ records: recordsWith({ reminders: [reminder], occurrenceMarks: [taken] }) });
}

test('a course repeats daily from its second time, and shows when it ends', async ({
  app,
  page,
}) => {
  await app.open();
  await app.more('Reminders');
  await app.tap('New reminder');
  await app.fill('Title', 'Antibiotic');
  await app.tap('Add another time');
  await app.answerPicker('22:00');
  await expect(app.button('Repeat: Daily')).toBeVisible();

  await app.choose('Repeat', 'Custom…');
  await app.choose('Ends', 'After a number of times');
  await app.fill('Times', '7');
  await expect(page.getByRole('dialog').getByText('Ends: Mon 11 Jan 14:00')).toBeVisible();
  await app.fill('Times', '14');
  await app.tap('Done');
  await app.tap('Save');
  await expect(app.button(/^Antibiotic, Daily, until 14 Jan/)).toBeVisible();
});

test("tonight's dose shows its note on Today, and can be skipped beforehand", async ({ app }) => {
  await openWithMorningDoseTaken(app);
  await app.tap('Metformin 500 mg, 20:00 · With food');
  await expect(app.text('Done at 08:04')).toBeVisible();
  await app.tap('Skip 20:00');
  await expect(app.button('Clear Today 20:00')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('20:00 · skipped')).toBeVisible();
});

test('a changed dose leaves the old one in the history', async ({ app }) => {
  await openWithMorningDoseTaken(app);
  await app.tap(/^Metformin 500 mg, 20:00/);
  await app.tap('Edit');
  await app.fill('Title', 'Metformin 850 mg');
  await app.tap('Save');
  await app.tap(/^From now on/);
  await expect(app.text('Done at 08:04 · Metformin 500 mg')).toBeVisible();
  await app.reload();
  await expect(app.check('Metformin 500 mg')).toBeChecked();
  await expect(app.check('Metformin 850 mg')).not.toBeChecked();
});

test('Delete offers to stop a medicine and keep its history', async ({ app }) => {
  await openWithMorningDoseTaken(app);
  await app.more('Reminders');
  await app.tap(/^Metformin/);
  await app.tap('Delete');
  await app.tap(/^Stop it and keep the history/);
  await expect(app.control('switch', 'Metformin 500 mg is active')).not.toBeChecked();

  await app.reload();
  await app.tap('Metformin 500 mg, 08:00 · done 08:04');
  await app.tap('Edit');
  await app.tap('Delete');
  await app.tap('Delete it and its history');
  await expect(app.text('Nothing planned today')).toBeVisible();
});
