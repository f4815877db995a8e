import { readFileSync } from 'node:fs';
import { sampleRecords } from '@/dev/sample/records';
import { anItem, at, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';

const parcel = (device = {}) => recordsWith({ plannerItems: [anItem()], device });

async function chooseFile(page, button, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button.click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function openSetting(app, name) {
  await app.more('Settings');
  await app.tap(new RegExp(`^${name},`));
}

async function backUp(app, page) {
  const download = page.waitForEvent('download');
  await app.tap('Back up');
  return readFileSync(await (await download).path(), 'utf8');
}

function contentOf(text) {
  const { data, documents } = JSON.parse(text, (key, value) =>
    key === 'localUri' ? undefined : value,
  );
  return { data, documents };
}

test('acceptance check 10: backup and restore', async ({ app, page }) => {
  const scan = Buffer.alloc(1_000_001, '%PDF é\x00');
  await app.open({ records: sampleRecords(at()) });
  await app.more('Documents');
  await chooseFile(page, app.button(/^Add/).first(), 'Passport.pdf', scan);
  await expect(app.text('Passport.pdf')).toBeVisible();
  await app.tap('Back');
  await openSetting(app, 'Backup');
  const backup = await backUp(app, page);
  expect(JSON.parse(backup).documents[0].base64 === scan.toString('base64')).toBe(true);
  await app.tap('I saved it');

  await app.tap(/^Erase everything/);
  await app.tap('Erase');
  await app.tap('Erase everything');
  await expect(app.text('Nothing planned today')).toBeVisible();
  await app.reload();

  await openSetting(app, 'Restore');
  await chooseFile(page, app.button('Choose a file'), 'backup.json', backup);
  await expect(app.text(/^Made Fri 8 Jan 2027 at 13:5/)).toBeVisible();
  await expect(app.control('group', 'Expenses: Now 0, Backup 270')).toBeVisible();
  await app.tap('Replace all');
  await expect(app.control('heading', 'Friday 8')).toBeVisible();
  await app.reload();
  await openSetting(app, 'Backup');
  expect(contentOf(await backUp(app, page))).toEqual(contentOf(backup));
});

test('acceptance check 11: bad restore file', async ({ app, page }) => {
  await app.open({ records: parcel() });
  await openSetting(app, 'Restore');
  await chooseFile(page, app.button('Choose a file'), 'backup.json', '{"format": daily-backup}');
  await expect(page.getByRole('alert')).toContainText('This file is not valid JSON');
  await app.reload();
  await expect(app.check('Pick up parcel')).toBeVisible();
});

test('Today mentions old changes until a backup is confirmed as saved', async ({ app, page }) => {
  await app.open({ records: parcel({ unbackedSince: '2026-12-01' }) });
  await app.tap('Back up');
  await backUp(app, page);
  await app.tap('Back');
  await expect(app.text('No backup yet')).toBeVisible();
  await app.tap('Back up');
  await backUp(app, page);
  await app.tap('I saved it');
  await expect(app.check('Pick up parcel')).toBeVisible();
  await expect(app.button('Back up')).toBeHidden();
  await app.tab('More');
  await expect(app.text('Last backup today')).toBeVisible();
});

test('the line on Today stays dismissed', async ({ app }) => {
  await app.open({ records: parcel({ unbackedSince: '2026-12-01' }) });
  await app.tap('Dismiss the backup reminder');
  await expect(app.button('Back up')).toBeHidden();
  await app.reload();
  await expect(app.check('Pick up parcel')).toBeVisible();
  await expect(app.button('Back up')).toBeHidden();
});

test('records come back from a snapshot after the phone empties its storage', async ({
  app,
  page,
}) => {
  await app.open({ records: parcel() });
  await openSetting(app, 'Restore');
  await expect(app.button(/Newest$/)).toBeVisible();
  await page.evaluate(() => void indexedDB.deleteDatabase('daykeep-records'));
  await app.reload();
  await app.tap('Try again');
  await expect(app.text('Your records still did not open.')).toBeInViewport();
  await app.tap(/Newest$/);
  await app.tap('Restore records');
  await expect(app.check('Pick up parcel')).toBeVisible();
});
