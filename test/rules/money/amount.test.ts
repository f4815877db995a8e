import fc from 'fast-check';
import { formatNumber, readNumber } from '@/rules/decimals';
import {
  formatAmount,
  MAX_AMOUNT_MINOR,
  readAmount,
  writesSymbolAfter,
} from '@/rules/money/amount';

const SEEDED = { seed: 5, numRuns: 500 };
const marks = fc.constantFrom('.', ',');
const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

describe.each(['.', ','])('on a phone whose decimal mark is "%s"', (mark) => {
  test.each([
    [1538, ['15,38', '15.38', ' 15.38 ', '+15.38', '015.38', '١٥٫٣٨', '１５.３８']],
    [123456, ['1.234,56', '1,234.56', '1 234,56', '1\u202F234,56', '1’234.56']],
    [12345600, ['1,23,456']],
    [50, ['.5', ',50', '$.50']],
    [
      1250,
      ['$12.50', '12,50 €', '12,50\u00A0€', 'R$ 12,50', 'USD 12.5', '12,50 zł', '\u200F12.50 ₪'],
    ],
    [5000, ['50.', 'Rs.50', 'Fr. 50.–', '50,- Kč', '50 kr.', '₹50']],
    [MAX_AMOUNT_MINOR, ['10000000', '10,000,000.00', '10.000.000']],
  ])('reads %d from %j', (minor, texts) => {
    expect(texts.map((text) => readAmount(text, mark))).toEqual(texts.map(() => ({ minor })));
  });

  test.each([
    ['Enter an amount', ['', '  ']],
    ['more than 0', ['0', '0,00', '-5', '−5', '-$5', '$-5']],
    ['at most 10', ['10000000.01', '9'.repeat(400)]],
    ['two decimals', ['0.125', '1234,567', '$1,234.567']],
    [
      'Enter a number',
      [
        'abc',
        '$',
        '.',
        '12k',
        '50c',
        '50¢',
        '1e3',
        '0x10',
        '1,2,3',
        '12 50',
        '5+5',
        '5-',
        '12€50',
        '(5)',
      ],
    ],
  ])('says "%s" for %j', (message, texts) => {
    for (const text of texts)
      expect([text, readAmount(text, mark).error]).toEqual([
        text,
        expect.stringContaining(message),
      ]);
  });

  test('reads measurements with either mark', () => {
    expect(['72,5', '5,6', '5.6', 'x'].map((text) => readNumber(text, mark))).toEqual([
      72.5,
      5.6,
      5.6,
      null,
    ]);
  });
});

test('the phone decides what one separator before three digits means', () => {
  expect(readAmount('1,234', '.')).toEqual({ minor: 123400 });
  expect(readAmount('1.234', ',')).toEqual({ minor: 123400 });
  expect(readAmount('1,234', ',')).toEqual({ error: 'Use at most two decimals.' });
  expect(readAmount('1.234', '.')).toEqual({ error: 'Use at most two decimals.' });
});

test.each([
  [5, '$', '.', '$0.05'],
  [-123456, '€', ',', '-€1.234,56'],
  [1250, 'CHF', '.', 'CHF\u00A012.50'],
  [1250, 'лв.', ',', 'лв.\u00A012,50'],
  [MAX_AMOUNT_MINOR, '', '.', '10,000,000.00'],
])('writes %d with "%s" and "%s" as %s', (minor, currencySymbol, decimalMark, text) => {
  expect(formatAmount(minor, { currencySymbol, decimalMark })).toBe(text);
});

test.each([
  ['de-DE', '-1.234,56\u00A0€'],
  ['fr-FR', '-1.234,56\u00A0€'],
  ['nl-NL', '-€1.234,56'],
  ['en-IE', '-€1.234,56'],
  ['not a locale', '-€1.234,56'],
])('the symbol goes where %s puts it', (locale, text) => {
  const style = { currencySymbol: '€', decimalMark: ',', symbolAfter: writesSymbolAfter(locale) };
  expect(formatAmount(-123456, style)).toBe(text);
});

test('an amount written on one phone reads back exactly on any other', () => {
  const symbols = fc.constantFrom('', '$', '€', 'kr', 'Rs.', 'KSh', 'B/.', 'د.إ');
  const styles = fc.record({
    currencySymbol: symbols,
    decimalMark: marks,
    symbolAfter: fc.boolean(),
  });
  fc.assert(
    fc.property(amounts, styles, marks, (minor, style, mark) => {
      expect(readAmount(formatAmount(minor, style), mark, style.currencySymbol)).toEqual({ minor });
    }),
    SEEDED,
  );
});

test('any text gives a message, or an allowed amount with the digits that were typed', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$k"), maxLength: 12 });
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(texts, marks, (text, mark) => {
      const { minor, error } = readAmount(text, mark);
      fc.pre(!error);
      expect(minor >= 1 && minor <= MAX_AMOUNT_MINOR).toBe(true);
      expect(significant(String(minor))).toBe(significant(text));
    }),
    SEEDED,
  );
});

test('a written measurement reads back', () => {
  fc.assert(
    fc.property(fc.nat(200_000), marks, (hundredths, mark) => {
      expect(readNumber(formatNumber(hundredths / 100, mark), mark)).toBe(hundredths / 100);
    }),
    SEEDED,
  );
});
