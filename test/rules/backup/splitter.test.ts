import fc from 'fast-check';
import { takeGroups } from '@/rules/backup/base64';
import { BackupSplitter } from '@/rules/backup/splitter';

function split(text, sliceLength) {
  const bytes = new Uint8Array(Buffer.from(text));
  const splitter = new BackupSplitter();
  const values = [];
  for (let at = 0; at < bytes.length; at += sliceLength) {
    for (const run of splitter.push(bytes.slice(at, at + sliceLength)))
      values[run.file] = (values[run.file] ?? '') + Buffer.from(run.bytes);
  }
  return { rest: splitter.finish(), values };
}

const awkwardText = fc
  .array(
    fc.constantFrom(
      '"base64":"',
      'base64',
      '"',
      '\\',
      ':',
      ',',
      '{',
      ']',
      'b',
      '€',
      '🙂',
      '\ufeff',
    ),
  )
  .map((parts) => parts.join(''));

const backups = fc.record({
  notes: fc.array(awkwardText),
  'not "base64': awkwardText,
  documents: fc.array(fc.record({ base64: fc.base64String(), name: awkwardText })),
});

test('finds each base64 value, wherever the slices are cut and whatever the user typed', () => {
  const layouts = fc.record({
    indent: fc.constantFrom('', '\t', '\r\n '),
    mark: fc.constantFrom('', '\ufeff'),
  });
  fc.assert(
    fc.property(
      backups,
      layouts,
      fc.integer({ min: 1, max: 90 }),
      (backup, { indent, mark }, length) => {
        const { rest, values } = split(mark + JSON.stringify(backup, null, indent), length);
        expect(values).toEqual(backup.documents.map(({ base64 }) => base64));
        const documents = backup.documents.map((entry, i) => ({ ...entry, base64: String(i) }));
        expect(rest).toEqual({ ...backup, documents });
      },
    ),
  );
});

test('allows white space around the colon', () => {
  expect(split('{"base64" \n: \t"QQ=="}', 3).values).toEqual(['QQ==']);
});

test('calls a file cut short wherever it was cut', () => {
  fc.assert(
    fc.property(backups, fc.nat(), (backup, cut) => {
      const bytes = Buffer.from(JSON.stringify(backup));
      expect(() => split(bytes.subarray(0, 1 + (cut % (bytes.length - 1))), 50)).toThrow(
        'cut short',
      );
    }),
  );
});

test('takes the same base64 from any JSON spelling, cut anywhere', () => {
  const spellings = fc.constantFrom(
    (text) => text,
    (text) => text.replaceAll('/', '\\/'),
    (text) => text.replaceAll('+', '\\u002B').replaceAll('=', '\\u003d'),
    (text) => text.replace(/.{1,19}/g, '$&\\r\\n'),
    (text) => text.replaceAll('=', ''),
  );
  const lengths = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(
      fc.base64String({ size: 'medium' }),
      spellings,
      lengths,
      (base64, spell, length) => {
        const raw = spell(base64);
        let [whole, rest] = ['', ''];
        for (let at = 0; at < raw.length; at += length) {
          const taken = takeGroups(rest + raw.slice(at, at + length), at + length >= raw.length);
          expect(taken.groups.length % 4).toBe(0);
          [whole, rest] = [whole + taken.groups, taken.rest];
        }
        expect(whole).toBe(base64);
      },
    ),
  );
});
