import fc from 'fast-check';
import * as v from 'valibot';
import licences from '@/assets/licences.json';
import { dependencies } from '@/package.json';
import { formatAmount } from '@/rules/money/amount';
import { COMMON_CURRENCY_SYMBOLS, currencyDraftSchema } from '@/rules/settings/currency';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { at } from '../support/builders';

describe('the currency symbol', () => {
  const read = (symbol) => v.safeParse(currencyDraftSchema, { symbol });

  test.each([...COMMON_CURRENCY_SYMBOLS, 'CHF', 'R$', 'kr.', 'zł', 'F CFA', 'د.إ'])(
    'may be %s, with stray spaces',
    (symbol) => expect(read(` ${symbol} `)).toMatchObject({ success: true, output: { symbol } }),
  );

  test.each([
    ['  ', 'Enter a symbol'],
    ['dollars', '5 characters'],
    ['$1', 'part of the amount'],
    ['-', 'part of the amount'],
    ['.', 'part of the amount'],
  ])('may not be "%s"', (symbol, message) => {
    expect(read(symbol).issues[0].message).toContain(message);
  });

  test('never changes the digits or the sign of an amount', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 6 }), (typed) => {
        const { success, output } = read(typed);
        fc.pre(success);
        const amount = formatAmount(1250, { currencySymbol: output.symbol, decimalMark: '.' });
        expect(amount.replace(/[^\d-]/g, '')).toBe('1250');
      }),
      { seed: 7 },
    );
  });
});

test.each([
  [undefined, 'No backup yet'],
  ['2027-01-07T23:30:00.000Z', 'Last backup today'],
  ['2027-01-07T22:30:00.000Z', 'Last backup yesterday'],
  ['2027-01-05T09:00:00.000Z', 'Last backup 3 days ago'],
  ['2027-02-01T09:00:00.000Z', 'Last backup today'],
])('a backup at %s reads "%s" in Berlin', (lastBackupAt, text) => {
  expect(describeLastBackup({ lastBackupAt }, at())).toBe(text);
});

test('every dependency has its licence in About', () => {
  const listed = licences.packages.filter(({ paragraphs }) => paragraphs.length > 0);
  expect(listed.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
