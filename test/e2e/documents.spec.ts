import { readFile } from 'node:fs/promises';
import { recordsWith } from '../support/builders';
import { aDocument } from '../support/notesAndDocuments';
import { expect, test } from './fixtures';

async function handedOver({ app, page }, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
  return [download.suggestedFilename(), await readFile(await download.path())];
}

test('a real image and a real PDF come back byte for byte after a reload', async ({
  app,
  page,
  context,
}) => {
  const phone = { app, page };
  const image = await readFile('assets/images/icon.png');
  const letter = await context.newPage();
  await letter.setContent('<h1>Tenancy agreement</h1>');
  const pdf = await letter.pdf();
  await letter.close();

  await app.open();
  await app.more('Documents');
  await expect(app.text('No documents yet')).toBeVisible();
  await app.chooseFile('Add document', 'X-ray 🦷.png', image);
  await app.tap('Save');
  await expect(app.button(/^X-ray/).locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await app.chooseFile('Add document', 'scan.pdf', pdf);
  await app.tap('Save');
  await app.tap(/^scan\.pdf/);
  await app.tap('Rename');
  await app.fill('Name', ' ');
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.fill('Name', 'Lease 2026/27');
  await app.tap('Save');
  await expect(app.control('heading', 'Lease 2026/27.pdf')).toBeVisible();

  await app.reload();
  await app.more('Documents, 2 files');
  await app.tap(/^Lease/);
  expect(await handedOver(phone, 'Open')).toEqual(['Lease 2026_27.pdf', pdf]);
  await app.tap('Back');
  await expect(app.control('textbox', 'Search files')).toBeHidden();
  await app.tap(/^X-ray/);
  await expect(app.control('img', 'X-ray 🦷.png')).toHaveJSProperty('naturalWidth', 1024);
  expect(await handedOver(phone, 'Share')).toEqual(['X-ray 🦷.png', image]);
});

test('text is previewed, and a deleted document returns with its file', async ({ app, page }) => {
  await app.open();
  await app.more('Documents');
  await app.chooseFile('Add document', 'codes.txt', Buffer.from('Gate: <b>4711</b> €'));
  await app.tap('Save');
  await app.tap(/^codes/);
  await app.tap('Delete');
  await expect(app.text('No documents yet')).toBeVisible();
  await app.tap('Undo');
  await app.tap(/^codes/);
  await expect(app.text('Gate: <b>4711</b> €')).toBeVisible();
});

test('an image that cannot be drawn can still be opened', async ({ app, page }) => {
  await app.open();
  await app.more('Documents');
  await app.chooseFile('Add document', 'scan.tiff', Buffer.from('II*'));
  await app.tap('Save');
  await app.tap(/^scan/);
  await expect(app.text(/^Tap Open to see/)).toBeVisible();
});

test('a file over 25 MB is refused', async ({ app, page }) => {
  await app.open();
  await app.more('Documents');
  await app.chooseFile('Add document', 'film.mp4', Buffer.alloc(25 * 1024 * 1024 + 1));
  await expect(app.text(/^That file is over 25 MB/)).toBeInViewport();
  await expect(app.text('No documents yet')).toBeVisible();
});

test('a missing file says so and can be removed', async ({ app }) => {
  await app.open({ records: recordsWith({ documents: [aDocument()] }) });
  await app.more('Documents');
  await app.tap('Lease.pdf, File unavailable');
  await expect(app.text('File unavailable')).toBeVisible();
  await app.tap('Remove');
  await expect(app.text('No documents yet')).toBeVisible();
});

test('Documents is busy while a file comes in, and asks what to call it', async ({ app, page }) => {
  await app.open();
  await app.more('Documents');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Add document')]);
  await expect(app.text('Copying to Daykeep…')).toBeVisible();
  await chooser.setFiles({ name: 'scan01.txt', mimeType: 'text/plain', buffer: Buffer.from('A') });
  await expect(app.control('textbox', 'Name')).toHaveValue('scan01');
  await app.fill('Name', 'Warranty');
  await app.tap('Save');
  await expect(app.button(/^Warranty\.txt/)).toBeVisible();
  await expect(app.text('Copying to Daykeep…')).toBeHidden();
});

test('an expiry alerts, waits on Today and shows in the planner', async ({ app }) => {
  await app.open();
  await app.more('Documents');
  await app.tap('Add a photo');
  await app.chooseFile('Take a photo', 'a.png', await readFile('assets/images/icon.png'));
  await app.fill('Name', 'Passport');
  await app.pick('Expires', '2027-01-16');
  await app.choose('Remind me', '1 week before');
  await app.tap('Save');
  await expect(app.text('Expires 16 Jan')).toBeVisible();
  await app.tap('Back');
  await app.tab('Today');
  await expect(app.text('Documents to renew')).toBeHidden();

  await app.advanceTo('2027-01-09T09:00');
  await expect(app.alert('Passport')).toContainText('Expires Sat 16 Jan');
  await app.reload();
  await app.tap('Passport expires, Sat 16 Jan · in 7 days');
  await expect(app.control('heading', 'Passport')).toBeVisible();
  await app.advanceTo('2027-01-16T08:00');
  await app.reload();
  await app.tab('Planner');
  await expect(app.button(/^Passport expires, /)).toBeVisible();
});

test('a search from far down the grid starts at its first match', async ({ app, page }) => {
  const documents = Array.from({ length: 30 }, (_, i) =>
    aDocument({
      name: `${i % 2 ? 'Letter' : 'Scan'} ${i}.pdf`,
      addedAt: `2027-01-01T10:${10 + i}:00.000Z`,
    }),
  );
  await app.open({ records: recordsWith({ documents }) });
  await app.more('Documents');
  await app.button(/^Letter 29/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.button(/^Letter 29/)).not.toBeInViewport();
  await app.fill('Search files', 'letter');
  await expect(app.button(/^Letter 29/)).toBeInViewport();
});
