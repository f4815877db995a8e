import fc from 'fast-check';
import { takeGroups } from '@/rules/backup/base64';
import { BackupSplitter } from '@/rules/backup/splitter';
import { finish } from '@/rules/steps';

function split(text, sliceLength) {
  const bytes = new Uint8Array(Buffer.from(text));
  const splitter = new BackupSplitter();
  const values = [];
  for (let at = 0; at < bytes.length; at += sliceLength) {
    for (const run of finish(splitter.push(bytes.slice(at, at + sliceLength))))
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
      '},{',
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

describe('the records are parsed piece by piece', () => {
  const row = fc.record({ note: awkwardText, parts: fc.array(fc.record({ at: fc.nat() })) });
  const rows = fc.array(fc.oneof({ weight: 5, arbitrary: row }, fc.jsonValue({ maxDepth: 2 })));
  const texts = fc
    .tuple(fc.record({ a: rows, data: fc.record({ b: rows, c: row }) }), fc.constantFrom('', ' '))
    .map(([file, indent]) => JSON.stringify(file, null, indent));
  const lengths = fc.integer({ min: 1, max: 400 });

  test('to the same as in one piece', () => {
    fc.assert(
      fc.property(texts, lengths, (text, length) => {
        expect(split(text, length).rest).toEqual(JSON.parse(text));
      }),
    );
  });

  test('and a changed mark is refused exactly when it breaks the JSON', () => {
    const marks = fc.constantFrom('', ...'{}[],"\\', ',,', '],[', '},{');
    const orRefused = (read) => {
      try {
        return read();
      } catch {
        return 'refused';
      }
    };
    fc.assert(
      fc.property(texts, lengths, fc.nat(), marks, (text, length, place, mark) => {
        const places = [...text.matchAll(/[{}[\],"]/g)];
        const { index } = places[place % places.length];
        const changed = text.slice(0, index) + mark + text.slice(index + (length % 2));
        fc.pre(!/[^\\]"base64"\s*:/.test(changed));
        expect(orRefused(() => split(changed, length).rest)).toEqual(
          orRefused(() => JSON.parse(changed)),
        );
      }),
      { numRuns: 500 },
    );
  });

  test.each(['{"a":[{},]}', '{"a":[,{}]}', '{"a":[{},,{}]}', '{"a":[{}}}'])(
    '%s is refused',
    (text) => {
      for (let length = 1; length <= text.length; length++)
        expect(() => split(text, length)).toThrow('not valid JSON');
    },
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
