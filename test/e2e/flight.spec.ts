import { aReminder, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

test('after a flight east, Today says once which times did not ring', async ({ app, page }) => {
  const records = recordsWith({
    device: { lastZone: 'America/New_York' },
    reminders: [
      aReminder({ at: '2027-01-08T08:00' }),
      aReminder({ title: 'Drops', at: '2027-01-08T12:00' }),
    ],
  });
  await app.open({ records });
  const notice = page.getByRole('alert').filter({ hasText: 'Your time zone changed' });
  await expect(notice).toContainText('Today 08:00 · Tablets Today 12:00 · Drops');
  await app.check('Tablets').click();
  await expect(notice).toContainText('this alert did not ring: Today 12:00 · Drops');
  await app.tap('Dismiss the time zone notice');
  await expect(notice).toBeHidden();
  await app.reload();
  await expect(app.check('Drops')).toBeVisible();
  await expect(notice).toBeHidden();
});
