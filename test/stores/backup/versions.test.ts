import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLLECTIONS } from '@/rules/records/collections';
import { everything, restoreFile } from '../../support/backups';
import { createPhone, launchPhone } from '../../support/phone';

// These stand for what is on users' phones and in their files: never regenerate them.
const fixture = (name) => readFileSync(join(__dirname, '../../fixtures', name), 'utf8');

function expectVersion1Content(phone) {
  const { data, documents } = JSON.parse(fixture('backup-v1.json'));
  const { settings, ...collections } = data;
  const found = everything(phone);
  for (const stored of collections.documents)
    stored.localUri = documents.find(({ id }) => id === stored.id).base64;
  for (const [name, rows] of Object.entries(collections)) {
    expect(Object.keys(found[name])).toHaveLength(rows.length);
    for (const row of rows) expect(found[name][COLLECTIONS[name].keyOf(row)]).toMatchObject(row);
  }
  const { currencySymbol, weekStart, defaultSound, palette, scheme, clock24, lastUnits } = settings;
  expect(found.settings).toMatchObject({
    currencySymbol,
    weekStart,
    defaultSound,
    palette,
    scheme,
    clock24,
    lastUnits,
  });
}

test('a version 1 store opens', async () => {
  const { values, files } = JSON.parse(fixture('store-v1.json'));
  const phone = await createPhone();
  phone.storage.values = new Map(Object.entries(values));
  for (const [path, base64] of Object.entries(files)) await phone.files.writeBase64(path, base64);
  await phone.launch();
  expectVersion1Content(phone);
  expect(await phone.pendingAlerts()).not.toEqual([]);
});

test('a version 1 backup restores', async () => {
  const phone = await launchPhone();
  expect(await restoreFile(phone, fixture('backup-v1.json'))).toBe(true);
  expectVersion1Content(phone);
});
