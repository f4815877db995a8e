import fc from 'fast-check';
import * as v from 'valibot';
import { addEntry } from '@/rules/quickEntry/addEntry';
import { entrySchema } from '@/rules/quickEntry/check';
import { ENTRY_TYPES } from '@/rules/quickEntry/draft';
import { withPlainPart, withType } from '@/rules/quickEntry/entry';
import { LOG_TYPES } from '@/rules/quickEntry/log';
import { checkChange } from '@/rules/records/records';
import { at, recordsWith } from '../../support/builders';
import { EVERY_TYPE_PHRASES } from './everyTypePhrases';
import { MEDICINE_PHRASES } from './medicinePhrases';
import { MORE_PHRASES } from './morePhrases';
import { CONTEXT, shown, typed } from './outcome';
import { PHRASES } from './phrases';

const OPTIONS = { seed: 8, numRuns: 3000 };
const SHOWN_ERRORS = /^(Enter a (title|name)|Choose a time|Keep the|The end must|The repeat ends)/;

const lines = Object.keys({
  ...PHRASES,
  ...MORE_PHRASES,
  ...EVERY_TYPE_PHRASES,
  ...MEDICINE_PHRASES,
});
const number = fc.oneof(fc.constantFrom(0, 12, 24, 29, 31, 60, 999), fc.nat(40)).map(String);
const word = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...lines.flatMap((line) => line.split(' '))) },
  { weight: 2, arbitrary: number },
  { weight: 1, arbitrary: fc.string({ maxLength: 3 }) },
);
const anyLine = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(word, { maxLength: 9 }).map((words) => words.join(' ')),
  fc.tuple(fc.constantFrom(...lines), fc.constantFrom(...lines)).map((two) => two.join(' ')),
  fc
    .tuple(fc.constantFrom(...lines), fc.infiniteStream(number))
    .map(([line, numbers]) => line.replace(/\d+/g, () => numbers.next().value)),
);

test('the reader never throws, and any text can be saved or is refused beside a field', () => {
  const before = recordsWith();
  fc.assert(
    fc.property(anyLine, fc.constantFrom(undefined, ...ENTRY_TYPES, ...LOG_TYPES), (line, type) => {
      const entry = type ? withType(typed(line), type, CONTEXT) : typed(line);
      expect(shown(entry)).not.toMatch(/NaN|undefined/);
      const { success, output, issues = [] } = v.safeParse(entrySchema(CONTEXT), entry);
      for (const { message, path } of issues)
        if (entry.log) expect(entry.log.draft).toHaveProperty(path[0].key);
        else expect(message).toMatch(SHOWN_ERRORS);
      if (success && !entry.log) checkChange(before, addEntry(before, output, 'id', at()));
    }),
    OPTIONS,
  );
});

test('no letter or digit leaves the title unless it is marked', () => {
  const lettersOf = (text) => text.replace(/[^\p{L}\d]/gu, '');
  fc.assert(
    fc.property(anyLine, (text) => {
      const { line, title, parts, kind } = typed(text);
      const unmarked = parts.reduceRight(
        (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
        line,
      );
      expect(lettersOf(title)).toBe(
        lettersOf(title === kind.unit ? unmarked.trim() || title : unmarked),
      );
    }),
    OPTIONS,
  );
});

test('turning every part back into text restores the line', () => {
  fc.assert(
    fc.property(anyLine, (line) => {
      let entry = typed(line);
      for (let taps = 0; entry.parts[0] && taps < 20; taps++)
        entry = withPlainPart(entry, entry.parts[0], CONTEXT);
      expect(entry.title).toBe(entry.line);
    }),
    OPTIONS,
  );
});
