import { recordsWith } from '../support/builders';
import { aChecklist, aNote } from '../support/notesAndDocuments';
import { expect, test } from './fixtures';

async function openNotes(app, ...notes) {
  await app.open({ records: recordsWith({ notes }) });
  await app.more('Notes');
}

async function reopen(app, name) {
  await expect(app.text('Saved')).toBeVisible();
  await app.reload();
  await app.more('Notes');
  await app.tap(name);
}

/** From the top of the screen, since the list reuses rows in any order. */
const downwards = (locator) =>
  locator.evaluateAll((found) =>
    found
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) =>
        element.tagName === 'TEXTAREA' ? element.value : element.ariaLabel.split(',')[0],
      ),
  );

const expectItems = (app, texts) =>
  expect.poll(() => downwards(app.control('textbox', /^Item /))).toEqual(texts);

test('a note left mid-sentence is kept, and an untouched one is not', async ({ app, page }) => {
  await openNotes(app);
  await app.tap('Add a note or list');
  await app.tap('Note');
  await app.tap('Back');
  await expect(app.text('No notes yet')).toBeVisible();

  await app.tap('New note or list');
  await app.tap('Note');
  await expect(app.control('textbox', 'Note')).toBeFocused();
  await page.keyboard.type('Plumber\nAsk about the');
  await app.tap('Back');
  await expect(app.button('Plumber, Today · Ask about the')).toBeVisible();

  await app.reload();
  await app.more('Notes & Lists, 1 note');
  await app.tap(/^Plumber/);
  await expect(app.control('textbox', 'Note')).toHaveValue('Plumber\nAsk about the');
  await app.tap('Delete');
  await expect(app.text('No notes yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Plumber/)).toBeVisible();
});

test('going to the background saves at once', async ({ app, page }) => {
  await openNotes(app, aNote());
  await app.tap(/^Boiler/);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
  await app.fill('Note', 'Half a sent');
  await expect(app.text('Saving…')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.text('Saved')).toBeVisible();
});

test('pinned notes come first, and the filter reads items too', async ({ app }) => {
  const rows = () => downwards(app.button(/ Jan/));
  await openNotes(
    app,
    aNote(),
    aChecklist(['Crème fraîche'], { updatedAt: '2027-01-02T09:00:00.000Z' }),
    ...Array.from({ length: 6 }, () =>
      aNote({ title: 'Old', updatedAt: '2026-06-02T09:00:00.000Z' }),
    ),
  );
  await expect.poll(rows).toEqual(['Boiler', 'Shopping']);
  await app.tap(/^Shopping/);
  await app.tap('Pin');
  await app.tap('Back');
  await expect.poll(rows).toEqual(['Shopping', 'Boiler']);
  await app.fill('Search notes', 'creme');
  await expect.poll(rows).toEqual(['Shopping']);
});

test('a checklist is typed, pasted, checked and cleared', async ({ app, page }) => {
  await openNotes(app);
  await app.tap('New note or list');
  await app.tap('Checklist');
  await expect(app.control('textbox', 'Item 1')).toBeFocused();
  await app.fill('Title', 'Market');
  await page.keyboard.type('\nMilk\nEgg\n');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('s\n');
  await page.keyboard.insertText('- Tea\r\n\r\n- [x] Rice');
  await expectItems(app, ['Milk', 'Eggs', 'Tea', 'Rice']);
  await app.check('Milk').click();
  await reopen(app, 'Market, Today · 2 of 4 checked · Eggs, Tea');

  await app.tap('Checked items');
  await app.tap('Uncheck all');
  await expect(app.text('0 of 4 checked')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Checked items');
  await app.tap('Clear checked');
  await expectItems(app, ['Eggs', 'Tea']);
  await app.control('textbox', 'Item 1').click();
  await app.tap('Remove Eggs');
  await reopen(app, /^Market/);
  await expectItems(app, ['Tea']);
});

test('items are reordered by dragging, or without a gesture', async ({ app, page }) => {
  await openNotes(app, aChecklist(['A', 'B', 'C', 'D']));
  await app.tap(/^Shopping/);
  await app.button('Move or remove A').hover();
  const target = await app.button('Move or remove C').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 25, { steps: 12 });
  await page.mouse.up();
  await expectItems(app, ['B', 'C', 'A', 'D']);
  await app.tap('Move or remove A');
  await app.tap('Move down');
  await app.tap('Move or remove D');
  await app.tap('Move to top');
  await app.tap('Move or remove C');
  await app.tap('Remove');
  await reopen(app, /^Shopping/);
  await expectItems(app, ['D', 'B', 'A']);
});

test('a long checklist draws only what is in view, and follows the typing', async ({
  app,
  page,
}) => {
  await openNotes(app, aChecklist(Array.from({ length: 500 }, (_, i) => `Thing ${i + 1}`)));
  await app.tap(/^Shopping/);
  await app.tap('Add item');
  await expect(app.control('textbox', 'Item 501')).toBeFocused();
  await page.keyboard.type('more\n'.repeat(20));
  await expect(app.control('textbox', 'Item 521')).toBeFocused();
  await expect(app.control('textbox', 'Item 521')).toBeInViewport();
  await expect(app.control('textbox', 'Item 520')).toHaveValue('more');
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('text past the limit is refused and stays in the editor', async ({ app }) => {
  await openNotes(app, aNote());
  await app.tap(/^Boiler/);
  await app.fill('Note', 'word '.repeat(20_001));
  await expect(app.text('A note holds 100,000 characters. Remove 5 to save it.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.text('100,005 of 100,000 characters')).toBeVisible();
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.button('Boiler, 5 Jan · Serviced in May.')).toBeVisible();
});

test('a failed save is shown and loses nothing', async ({ app, page }) => {
  await openNotes(app, aNote());
  await app.tap(/^Boiler/);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await app.fill('Note', 'Precious words');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.text('Not saved')).toBeVisible();
  await page.evaluate(() => window.freeSpace());
  await app.tap('Save again');
  await reopen(app, 'Boiler, Today · Precious words');
  await expect(app.control('textbox', 'Note')).toHaveValue('Precious words');
});
