import fc from 'fast-check';
import { writeNote } from '@/rules/notes/changes';
import {
  indexAfterDrag,
  moveItem,
  removeItems,
  restoreItems,
  typeInItem,
} from '@/rules/notes/checklist';
import { excessOf, MAX_NOTE_LENGTH } from '@/rules/notes/limits';
import { describeNotes, noteGist, noteHeading } from '@/rules/notes/overview';
import { at, newId, recordsWith } from '../support/builders';
import { aChecklist, aNote, itemsOf, textsOf } from '../support/notesAndDocuments';

describe('typing in an item', () => {
  test.each([
    ['oat milk ', ['oat milk ']],
    ['milk\n', ['milk', '']],
    ['- 5 degrees\n', ['- 5 degrees', '']],
    ['salt\npepper', ['salt', 'pepper']],
    ['\n', ['']],
    ['  a \r\n\r\n b\r\n', ['a', 'b']],
    [
      '- a\n• b\n- [x] c\n[ ] d\n☑ e\n-5 °C\n2. May',
      ['a', 'b', '+c', 'd', '+e', '-5 °C', '2. May'],
    ],
  ])('%j gives %j, and goes on in the last', (typed, texts) => {
    const { items, lastId } = typeInItem(itemsOf('first', 'x', 'last'), 'x', typed, newId);
    expect(textsOf(items)).toEqual(['first', ...texts, 'last']);
    expect(lastId).toBe(items.at(-2).id);
  });

  test('the item after a checked one starts unchecked', () => {
    expect(textsOf(typeInItem(itemsOf('+a'), 'a', 'a\n', newId).items)).toEqual(['+a', '']);
  });
});

describe('arranging items', () => {
  const items = itemsOf(...'abcdefg');
  const index = fc.nat(items.length - 1);

  test('a moved item lands where it was sent, and the others keep their order', () => {
    fc.assert(
      fc.property(index, index, (from, to) => {
        const { id } = items[from];
        const moved = moveItem(items, id, to);
        expect(moved[to].id).toBe(id);
        expect(removeItems(moved, [id])).toEqual(removeItems(items, [id]));
      }),
    );
  });

  test('removed items return to their places, beside what was added since', () => {
    fc.assert(
      fc.property(fc.subarray([...'abcdefg']), (ids) => {
        const since = [...removeItems(items, ids), ...itemsOf('new')];
        expect(textsOf(restoreItems(since, ids, items))).toEqual([...'abcdefg', 'new']);
      }),
    );
  });

  test.each([
    [0, 1],
    [49, 1],
    [51, 2],
    [126, 3],
    [9000, 3],
    [-26, 0],
    [-9000, 0],
  ])('a drag of %d among rows of different heights reaches row %d', (distance, reached) => {
    expect(indexAfterDrag([50, 50, 100, 50], 1, distance)).toBe(reached);
  });
});

describe('writing a note', () => {
  const list = aChecklist(['milk']);
  const records = recordsWith({ notes: [list] });
  const written = (changes) => writeNote(records, { ...list, ...changes }, at()).notes.get(list.id);

  test('an edit is dated, and a pin is not', () => {
    expect(written({ title: ' Market ' })).toMatchObject({
      title: 'Market',
      updatedAt: '2027-01-08T12:50:00.000Z',
    });
    expect(written({ pinned: true })).toEqual({ ...list, pinned: true });
  });

  test('a blank item is no change', () => {
    expect(written({ items: itemsOf('milk', ' ') })).toBe(list);
  });

  test('a blank note is not written, even when pinned', () => {
    expect(written({ title: ' ', items: itemsOf(''), pinned: true })).toMatchObject({
      title: 'Shopping',
      pinned: false,
    });
  });
});

describe('limits', () => {
  test('an emoji counts once, and items count together', () => {
    const full = aNote({ title: '🦷'.repeat(120), body: '🦷'.repeat(MAX_NOTE_LENGTH) });
    expect(excessOf(full, aNote())).toEqual({ title: 0, content: 0 });
    const over = aChecklist(['x'.repeat(MAX_NOTE_LENGTH), 'abc'], { title: 'x'.repeat(121) });
    expect(excessOf(over, aNote())).toEqual({ title: 1, content: 3 });
  });

  test('a note that arrived too long may be edited but not grow', () => {
    const opened = aNote({ body: 'x'.repeat(MAX_NOTE_LENGTH + 50) });
    expect(excessOf({ ...opened, body: opened.body.slice(1) }, opened).content).toBe(0);
    expect(excessOf({ ...opened, body: `${opened.body}ab` }, opened).content).toBe(2);
  });
});

test.each([
  [aNote({ body: 'One\n\ntwo' }), 'Boiler', 'One two'],
  [aNote({ title: '', body: '\n Call Sam \nabout Friday' }), 'Call Sam', 'about Friday'],
  [aChecklist(['+milk', 'eggs', 'tea']), 'Shopping', '1 of 3 checked · eggs, tea'],
  [aChecklist(['milk', 'eggs'], { title: '' }), 'milk', '0 of 2 checked · eggs'],
  [aNote({ title: '', body: '' }), 'Untitled', ''],
])('note %# is listed by its heading and gist', (note, heading, gist) => {
  expect([noteHeading(note), noteGist(note)]).toEqual([heading, gist]);
});

test('notes and lists are counted apart', () => {
  const count = (...notes) => describeNotes(recordsWith({ notes }).notes);
  expect(count(aNote(), aNote(), aChecklist([]))).toBe('2 notes · 1 list');
  expect(count(aChecklist([]))).toBe('1 list');
});
