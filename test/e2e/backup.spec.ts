import { readFileSync } from 'node:fs';
import { sampleRecords } from '@/dev/sample/records';
import { anItem, at, recordsWith } from '../support/builders';
import { nodeCryptography } from '../support/memoryKeys';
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
  const records = sampleRecords(at());
  await app.open({ records });
  await app.more('Documents');
  await chooseFile(page, app.button('Add document'), 'Passport.pdf', scan);
  await app.tap('Save');
  await expect(app.text('Passport.pdf')).toBeVisible();
  await app.tap('Back');
  await openSetting(app, 'Backup');
  const backup = await backUp(app, page);
  expect(JSON.parse(backup).documents[0].base64 === scan.toString('base64')).toBe(true);
  await app.tap('I saved it');

  await app.scrollAndTap(/^Erase everything/);
  await app.tap('Erase');
  await app.tap('Erase everything');
  await expect(app.text('Nothing planned today')).toBeVisible();
  await app.reload();

  await openSetting(app, 'Restore');
  await chooseFile(page, app.button('Choose a file'), 'backup.json', backup);
  await expect(app.text(/^Made Fri 8 Jan 2027 at 13:5/)).toBeVisible();
  await expect(
    app.control('group', `Expenses: Now 0, Backup ${records.expenses.size}`),
  ).toBeVisible();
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
  await app.tap('Repair');
  await expect(app.text(/^Damaged, and filled in as on Fri 8 Jan.*Planner items/)).toBeVisible();
  await app.tap('Repair records');
  await expect(app.check('Pick up parcel')).toBeVisible();
});

test('a tick is in the snapshot within seconds, without leaving the app', async ({ app, page }) => {
  await app.open({ records: parcel() });
  // The first jump uses up the snapshot that the launch has asked for.
  await app.advanceTo('2027-01-08T14:00');
  await app.advanceTo('2027-01-08T14:30');
  await app.check('Pick up parcel').click();
  await openSetting(app, 'Restore');
  await expect(app.button(/^Today 14:3\d, Newest$/)).toBeVisible();
  await page.evaluate(() => void indexedDB.deleteDatabase('daykeep-records'));
  await app.reload();
  await app.tap('Repair');
  await app.tap('Repair records');
  await expect(app.check('Pick up parcel')).toBeChecked();
});

test('the lock covers Recovery', async ({ app, page }) => {
  await app.open({ records: parcel({ appLock: true }) });
  await app.tap('Recognise me');
  await openSetting(app, 'Restore');
  await expect(app.button(/Newest$/)).toBeVisible();
  await page.evaluate(() => void indexedDB.deleteDatabase('daykeep-records'));
  await app.reload();
  await expect(app.button('Repair')).toBeHidden();
  await app.tap('Recognise me');
  await expect(app.button('Repair')).toBeVisible();
});

test('restoring the wrong backup can be undone', async ({ app }) => {
  await app.open({ records: parcel() });
  await openSetting(app, 'Restore');
  await app.chooseFile('Choose a file', 'wrong.json', readFileSync('test/fixtures/backup-v1.json'));
  await app.tap('Replace all');
  await expect(app.control('heading', 'Friday 8')).toBeVisible();
  await app.reload();
  await openSetting(app, 'Restore');
  await app.tap(/^Before the restore, Today .* · 1 record/);
  await app.tap('Undo the restore');
  await expect(app.check('Pick up parcel')).toBeVisible();
});

test('a protected backup opens on a new phone with the key that was kept', async ({
  app,
  page,
}) => {
  await app.open({ records: parcel() });
  await openSetting(app, 'Backup');
  await app.control('switch', 'Protect').click();
  const key = await app.text(/^(\w{4}\s+){7}\w{4}$/).innerText();
  await app.tap('I have kept it');
  await app.fill('Key', '0'.repeat(32));
  await app.tap('Protect');
  await expect(app.text(/^This differs from the key/)).toBeVisible();
  await app.tap('See it again');
  await app.tap('I have kept it');
  await expect(app.control('textbox', 'Key')).toHaveValue('0'.repeat(32));
  await app.fill('Key', key);
  await app.tap('Protect');
  await app.tap('Show the recovery key');
  await app.tap('Recognise me');
  await expect(app.text(key)).toBeVisible();
  await app.tap('Done');

  const download = page.waitForEvent('download');
  await app.tap('Save to a folder');
  const file = readFileSync(await (await download).path());
  // The preview encrypts with expo-crypto, so this holds the adapter to the documented format.
  const place = Buffer.from(`${file.subarray(20, 52)} 0 last`);
  const plain = await nodeCryptography.decrypt(key.replace(/\s/g, ''), file.subarray(87), place);
  expect(JSON.parse(Buffer.from(plain)).data.plannerItems).toMatchObject([
    { title: 'Pick up parcel' },
  ]);
  await app.tap('Done');

  await app.scrollAndTap(/^Erase everything/);
  await app.tap('Erase');
  await app.tap('Erase everything');
  await expect(app.text('Everything was erased')).toBeInViewport();
  await app.reload();
  await openSetting(app, 'Restore');
  await app.chooseFile('Choose a file', 'backup.daykeep', file);
  await app.fill('Key', '0'.repeat(32));
  await app.tap('Open');
  await expect(app.text(/^This is not the key of this backup/)).toBeVisible();
  await app.fill('Key', key.toLowerCase());
  await app.tap('Open');
  await app.tap('Replace all');
  await expect(app.check('Pick up parcel')).toBeVisible();
  await openSetting(app, 'Backup');
  await expect(app.control('switch', 'Protect')).toBeChecked();
});

test('after a transfer to another phone, Today says that the daily copy has stopped', async ({
  app,
}) => {
  const key = 'ab'.repeat(16);
  const backupKeyChecksum = (await nodeCryptography.sha256(key)).slice(0, 16);
  const dailyCopy = { folder: { address: 'on the old phone', name: 'Sync' }, copies: [] };
  await app.open({ records: parcel({ backupKeyChecksum, dailyCopy }) });
  await expect(app.text(/^The daily copy has stopped.*“Sync”/)).toBeVisible();
  await app.tap('Back up');
  await app.tap('Type it');
  await app.fill('Key', key);
  await app.tap('Use this key');
  await app.field('Daily copy').click();
  await expect(app.text(/^Last copied today/)).toBeVisible();
  await app.tap('Back');
  await expect(app.check('Pick up parcel')).toBeVisible();
  await expect(app.text(/^The daily copy has stopped/)).toBeHidden();
});
