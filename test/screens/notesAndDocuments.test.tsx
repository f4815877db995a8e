import { act, fireEvent, screen } from '@testing-library/react-native';
import { currentRecords } from '@/stores/records';
import { addDocument } from '../support/attachments';
import { anExpense, recordsWith } from '../support/builders';
import { aChecklist, textsOf } from '../support/notesAndDocuments';
import { press, renderApp, settle, type } from '../support/renderApp';

async function openFromSearch(name) {
  await press(/^Search/);
  type(/^Search/, name);
  await settle();
  await press(new RegExp(`^${name}`));
}

test("a phone keyboard's Enter, which types no line break, adds the next item", async () => {
  const list = aChecklist(['Milk', 'Tea']);
  await renderApp({ records: recordsWith({ notes: [list] }) });
  await openFromSearch('Shopping');
  fireEvent(screen.getByLabelText('Item 1'), 'submitEditing', { nativeEvent: { text: 'Milk' } });
  await settle();
  type('Item 2', 'Eggs');
  await press('Back');
  expect(textsOf(currentRecords().notes.get(list.id).items)).toEqual(['Milk', 'Eggs', 'Tea']);
});

test('Search groups the thousands of its counts', async () => {
  await renderApp({
    records: recordsWith({ expenses: Array.from({ length: 1001 }, () => anExpense()) }),
  });
  await press(/^Search/);
  type(/^Search/, 'Lunch');
  expect(await screen.findByText('1,001 results')).toBeOnTheScreen();
  await settle();
});

test('an image is shown from the private copy', async () => {
  const phone = await renderApp();
  phone.exchange.toPick.push({ name: 'Scan.png', mimeType: 'image/png', bytes: Uint8Array.of(1) });
  const { localUri } = await act(addDocument);
  await openFromSearch('Scan');
  expect(screen.getByLabelText('Scan.png')).toHaveProp('source', {
    uri: `file:///documents/${localUri}`,
  });
});
