import { readFileSync } from 'node:fs';
import { repeating } from '@/rules/recurrence/schema';
import { aBill, anExpense, anItem, recordsWith } from '../support/builders';
import { aChecklist, aDocument } from '../support/notesAndDocuments';
import { expect, test } from './fixtures';

const PHOTO = readFileSync('assets/images/icon.png');

/** The folders of the preview's file store that hold a picked or a kept file. */
function foldersWithFiles(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const store = await result(indexedDB.open('daykeep-files'));
    const paths = await result(store.transaction('values').objectStore('values').getAllKeys());
    return paths.flatMap((path) => /^(cache\/picked|documents\/files)/.exec(path)?.[0] ?? []);
  });
}

async function openLunch(app, rows = {}) {
  await app.open({ records: recordsWith({ expenses: [anExpense()], ...rows }) });
  await app.tab('Money');
  await app.tap(/^Lunch/);
  await app.field('Receipt').click();
}

test('a receipt is photographed, filed behind the other documents, and leads back', async ({
  app,
}) => {
  await openLunch(app, { documents: [aDocument()] });
  await app.chooseFile('Take a photo', 'IMG_1.png', PHOTO);
  await expect(app.text('New photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Lunch, Food, 1 attachment, $12.50')).toBeVisible();

  await app.more('Documents');
  await expect(app.button(/^(Lunch ·|Lease)/)).toHaveText([/^Lease/, /^Lunch · 8 Jan/]);
  await app.choose('Show', 'Receipts');
  await expect(app.button(/^Lease/)).toBeHidden();
  await app.tap(/^Lunch · 8 Jan/);
  await app.tap(/^Attached to “Lunch”/);
  await expect(app.control('textbox', 'Amount')).toHaveValue('12.50');
  await app.tap(/^Lunch · 8 Jan/);
  await app.tap('Delete');
  const question = app.control('dialog', 'Delete this document?');
  await expect(question).toContainText('It is attached to “Lunch”');
  await question.getByRole('button', { name: 'Delete' }).click();
  await app.tap('Undo');
  await app.tap('Back');
  await app.tab('Money');
  await expect(app.button(/^Lunch, Food, 1 attachment/)).toBeVisible();
});

test('photos that are detached or cancelled leave no file', async ({ app, page }) => {
  await openLunch(app);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose photos')]);
  await chooser.setFiles(
    ['a', 'b'].map((name) => ({ name, mimeType: 'image/png', buffer: PHOTO })),
  );
  await app.tap('Detach New photo 2');
  await expect.poll(() => foldersWithFiles(page)).toEqual(['cache/picked']);
  await app.tap('Cancel');
  await app.tap('Discard');
  await expect.poll(() => foldersWithFiles(page)).toEqual([]);

  await app.more('Documents');
  await app.chooseFile('Add document', 'scan.png', PHOTO);
  await app.tap('Cancel');
  await app.tap('Discard');
  await expect.poll(() => foldersWithFiles(page)).toEqual([]);
});

test('a refused camera is explained', async ({ app, page }) => {
  await openLunch(app);
  await page.locator('#deny-camera').dispatchEvent('click');
  await app.tap('Take a photo');
  await expect(app.control('dialog', 'The camera is off for Daykeep')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
});

test('a list is linked to a whole repeat, and ticked from there', async ({ app }) => {
  const swim = anItem({ type: 'event', title: 'Swim', recurrence: repeating('daily') });
  const bag = aChecklist(['Towel', 'Goggles'], { title: 'Bag' });
  await app.open({ records: recordsWith({ plannerItems: [swim], notes: [bag] }) });
  await app.tap(/^Swim/);
  await app.tap('+ Attach');
  await app.tap('Link a note or list');
  await app.tap('Bag');
  await app.tap('Save');
  await expect(app.button(/^Swim.*1 attachment/)).toBeVisible();
  await app.advanceTo('2027-01-09T10:00');
  await app.reload();
  await app.tap(/^Swim.*1 attachment/);
  await app.tap('Bag, List · 0 of 2 checked');
  await app.check('Towel').click();
  await app.tap('Back');
  await expect(app.button('Bag, List · 1 of 2 checked')).toBeVisible();
});

test('a bill takes a new file and a stored document', async ({ app }) => {
  await app.open({ records: recordsWith({ bills: [aBill()], documents: [aDocument()] }) });
  await app.tap(/^Internet/);
  await app.tap('Edit');
  await app.field('Attachments').click();
  await app.tap('Link a document');
  await app.tap('Lease.pdf');
  await app.field('Attachments').click();
  await app.chooseFile('Choose files', 'terms.txt', 'Three months of notice');
  await expect(app.text('terms.txt')).toBeVisible();
  await app.tap('Save');
  await expect(app.button(/^Lease\.pdf/)).toBeVisible();
  await app.tap(/^Internet · 8 Jan\.txt/);
  await expect(app.text('Three months of notice')).toBeVisible();
});

test('a new medicine is saved with the photo of its packet', async ({ app }) => {
  await app.open();
  await app.more('Health');
  await app.segment('Medicines');
  await app.tap('New medicine');
  await app.field('Attachments').click();
  await app.chooseFile('Take a photo', 'packet.png', PHOTO);
  await expect(app.text('New photo')).toBeVisible();
  await app.fill('Title', 'White tablets');
  await app.tap('Save');
  await app.tap('Not yet');
  await app.tap(/^White tablets.*1 attachment/);
  await expect(app.button(/^White tablets · 8 Jan, Photo/)).toBeVisible();
});
