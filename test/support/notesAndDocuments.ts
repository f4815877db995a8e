import { newId } from './builders';

export const aNote = (fields = {}) => ({
  id: newId(),
  kind: 'text',
  title: 'Boiler',
  body: 'Serviced in May.',
  items: [],
  pinned: false,
  updatedAt: '2027-01-05T09:00:00.000Z',
  ...fields,
});

/** Each item's id is its text. A text that starts with "+" is checked. */
export const itemsOf = (...texts) =>
  texts.map((marked) => {
    const text = marked.replace(/^\+/, '');
    return { id: text, text, checked: text !== marked };
  });

/** The reverse of `itemsOf`. */
export const textsOf = (items) => items.map(({ text, checked }) => (checked ? `+${text}` : text));

export const aChecklist = (texts, fields = {}) =>
  aNote({ kind: 'checklist', title: 'Shopping', body: '', items: itemsOf(...texts), ...fields });

export const aDocument = (fields = {}) => ({
  id: newId(),
  name: 'Lease.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  localUri: `files/${newId()}`,
  addedAt: '2027-01-05T09:00:00.000Z',
  ...fields,
});
