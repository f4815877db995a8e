import { readFileSync } from 'node:fs';
import { aReminder, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

async function leaveAndReturn(page) {
  for (const value of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
}

test('preferences apply at once and survive a restart', async ({ app, page }) => {
  await app.open({ records: recordsWith({ reminders: [aReminder()] }) });
  await app.more('Settings');
  await app.field('Currency symbol').click();
  await app.fill('Symbol', '12');
  await app.tap('Done');
  await expect(page.getByRole('alert')).toContainText('part of the amount');
  await app.fill('Symbol', ' CHF ');
  await app.tap('Done');
  await app.choose('First day of week', 'Sunday');
  await app.choose('Clock', '12-hour');
  await app.choose('Default sound', 'Harp');
  await app.tap('Done');
  await expect(app.button('Default sound: Harp')).toBeVisible();

  await app.reload();
  await expect(app.button(/^Tablets.*5:00 pm/)).toBeVisible();
  await app.more('Settings');
  await expect(app.button('Currency symbol: CHF')).toBeVisible();
  await expect(app.button('First day of week: Sunday')).toBeVisible();
  await expect(app.button('Default sound: Harp')).toBeVisible();
  await app.choose('Clock', 'Same as the phone');
  await app.tap('Back');
  await app.tab('Today');
  await expect(app.button(/^Tablets.*17:00/)).toBeVisible();
});

test('a palette follows the phone until light or dark is chosen', async ({ app, page }) => {
  await app.open();
  await app.more('Settings');
  await app.tap(/^Appearance/);
  const heading = app.control('heading', 'Appearance');
  await app.segment('Moss');
  await expect(heading).toHaveCSS('color', 'rgb(17, 48, 13)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', 'rgb(217, 240, 204)');
  await app.segment('Light');
  await expect(heading).toHaveCSS('color', 'rgb(17, 48, 13)');
  await app.segment('Auto');
  await expect(heading).toHaveCSS('color', 'rgb(217, 240, 204)');
});

test('the last backup is dated, with a warning about its file', async ({ app }) => {
  const device = { lastBackupAt: '2027-01-05T09:00:00.000Z' };
  await app.open({ records: recordsWith({ device }) });
  await app.more('Settings, Last backup 3 days ago');
  await expect(app.button('Backup, Last backup Tue 5 Jan')).toBeVisible();
  await expect(app.text(/not encrypted.*off this phone/)).toBeVisible();
});

test('the alerts page says how far alerts reach, and rings a test', async ({ app }) => {
  await app.open({ records: recordsWith({ reminders: [aReminder()] }) });
  await app.more('Settings');
  await app.tap('Alerts, Allowed');
  await expect(app.text('Alerts are scheduled until Sun 7 Feb, 17:00')).toBeVisible();
  await app.tap('Send a test');
  await expect(app.text('A test alert will ring in 5 seconds.')).toBeVisible();
  await app.advanceTo('2027-01-08T13:55');
  await expect(app.alert('Test alert')).toBeVisible();
});

test('the alerts page promises nothing while notifications are off', async ({ app }) => {
  await app.open({ records: recordsWith({ reminders: [aReminder()] }), notifications: false });
  await app.more('Settings');
  await app.tap('Alerts, Turned off');
  await expect(app.text('No alerts will ring')).toBeVisible();
  await expect(app.button('Open Settings')).toBeVisible();
});

test('an alert can ring without its title', async ({ app }) => {
  await app.open({ records: recordsWith({ reminders: [aReminder()] }) });
  await app.more('Settings');
  await app.scrollAndTap('Hide titles in alerts', 'switch');
  await expect(app.control('switch', 'Hide titles in alerts')).toBeChecked();
  await app.advanceTo('2027-01-08T17:00');
  await expect(app.alert('Reminder')).toBeVisible();
  await expect(app.alert('Reminder')).not.toContainText('Tablets');
});

test('the app lock hides an open sheet and keeps what was typed', async ({ app, page }) => {
  await app.open();
  await app.more('Settings');
  await app.scrollAndTap('App lock', 'switch');
  await app.tap('Recognise me');
  await expect(app.control('switch', 'App lock')).toBeChecked();
  await app.field('Currency symbol').click();
  await app.fill('Symbol', 'CH');

  await leaveAndReturn(page);
  await app.tap('Refuse');
  await expect(page.locator('#phone').getByRole('button')).toHaveText(['Unlock']);
  await page.locator('input[aria-label="Symbol"]').focus();
  await page.keyboard.type('X');
  await app.tap('Unlock');
  await app.tap('Recognise me');
  await expect(app.control('textbox', 'Symbol')).toHaveValue('CH');

  await app.reload();
  await expect(app.text('Locked')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.tap('Recognise me');
  await expect(app.control('tab', 'Today')).toBeVisible();
});

test('About has the privacy promise and the typeface’s licence', async ({ app, page }) => {
  await app.open();
  await app.more('Settings');
  await app.scrollAndTap(/^About/);
  await expect(app.text(/never connects to the internet/)).toBeVisible();
  await app.tap(/^Licences/);
  await page.getByLabel('Search licences').fill('oxanium');
  await app.tap(/oxanium, MIT AND OFL/);
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE Version 1.1');
});

test('About offers the error log only once something has failed', async ({ app, page }) => {
  await app.open();
  await app.more('Settings');
  await app.scrollAndTap(/^About/);
  await expect(app.button(/^Licences/)).toBeVisible();
  await expect(app.button(/^Share the error log/)).toHaveCount(0);
  await app.tap('Back');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new TypeError('Private words');
    };
  });
  await app.choose('First day of week', 'Monday');
  await expect(page.getByText(/This is a fault in Daykeep/).first()).toBeVisible();
  await app.scrollAndTap(/^About/);
  const [log] = await Promise.all([page.waitForEvent('download'), app.tap(/^Share the error log/)]);
  const text = readFileSync(await log.path(), 'utf8');
  expect(text).toMatch(/saving\nTypeError\n {2}at /);
  expect(text).not.toContain('Private');
});
