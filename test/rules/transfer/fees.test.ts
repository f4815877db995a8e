import fc from 'fast-check';
import { totalOf } from '@/rules/money/ledger';
import { aBill, anExpense, recordsWith } from '../../support/builders';
import { imported, review } from '../../support/transfer';

const table = (header, ...rows) =>
  [`Date,${header}`, ...rows.map((row) => `2027-01-04,${row}`)].join('\n');

function amounts(file, options = {}) {
  const { expenses, refunds, incomes } = imported(file, options).rows;
  return [
    ...expenses.map(({ note, amountMinor }) => `${note} -${amountMinor}`),
    ...[...refunds, ...incomes].map(({ note, amountMinor }) => `${note} +${amountMinor}`),
  ];
}

test.each([
  [
    'a balance that moves by the fee too',
    table(
      'Type,Description,Amount,Fee,State,Balance',
      'CARD_PAYMENT,Soup,-10.00,0.00,COMPLETED,490.00',
      'ATM,Cash,-200.00,4.00,COMPLETED,286.00',
      'EXCHANGE,To CHF,-100.00,1.00,COMPLETED,185.00',
      'FEE,Plan,0.00,7.99,COMPLETED,177.01',
      'CARD_PAYMENT,Taxi,-20.00,0.20,REVERTED,',
    ),
    ['Soup -1000', 'Cash -20400', 'To CHF · Fee -100', 'Plan · Fee -799'],
  ],
  [
    'as many fees given back as charged',
    table(
      'Description,Amount,Fee,Balance',
      'Tea,-2.00,,100.00',
      'Shop,-10.00,0.50,89.50',
      'Shop refund,10.00,-0.50,100.00',
      'Bun,-2.00,,98.00',
    ),
    ['Tea -200', 'Shop -1050', 'Bun -200', 'Shop refund +1050'],
  ],
  [
    'a net amount that shows the only fee to be given back',
    table('Name,Gross,Fee,Net', 'Lamp,-100.00,2.90,-97.10'),
    ['Lamp -9710'],
  ],
  [
    'a balance that moves by the amount alone',
    table(
      'Amount,Description,Running Balance,Total fees',
      '-50.40,Rent,39.60,0.40',
      '-10.00,Soup,90.00,0.00',
    ),
    ['Rent -5040', 'Soup -1000'],
  ],
  [
    'gross and net, with a fee that is given back',
    table(
      'Name,Gross,Fee,Net',
      'Gift,-50.00,-1.50,-51.50',
      'Lamp,100.00,-3.20,96.80',
      'Vase,-20.00,0.60,-19.40',
    ),
    ['Gift -5150', 'Vase -1940', 'Lamp +9680'],
  ],
  [
    'amounts after fees',
    table(
      'Direction,Source fee amount,Source fee currency,Source amount (after fees),Source currency,Target name',
      'OUT,0.70,USD,30.00,USD,Hotel',
      'IN,0.50,USD,80.00,USD,Me',
      'OUT,0.30,CHF,5.00,USD,Tram',
    ),
    ['Hotel -3070', 'Tram -500', 'Me +8000'],
  ],
  ['a total', table('Note,Amount (total),Amount (fee)', 'Gift,- $10.30,$0.30'), ['Gift -1030']],
  ['nothing but fees', table('Note,Fee amount', 'School,120.00'), ['School -12000']],
  [
    'no fee to speak of',
    table('Note,Amount,Fee', 'Soup,-5,0.00', 'Tea,-2,2%'),
    ['Soup -500', 'Tea -200'],
  ],
])('a file with %s gives what the account moved by', (_, file, expected) => {
  expect(amounts(file)).toEqual(expected);
  expect(amounts(file, { records: imported(file).records })).toEqual([]);
});

describe('a fee that nothing explains', () => {
  const file = table('Note,Amount,Fee', 'Cash,-200.00,4.00');
  const [separate, included] = ['separate', 'included'].map((fees) => ({ answers: { fees } }));

  test('is asked about', () => {
    expect(review(file).question.text).toBe('Is the fee of “4.00” part of the amount “-200.00”?');
    expect([amounts(file, separate), amounts(file, included)]).toEqual([
      ['Cash -20400'],
      ['Cash -20000'],
    ]);
  });

  test('doubles neither a row that came in without it, nor a paid bill', () => {
    const paid = recordsWith({
      bills: [aBill({ id: 'rent' })],
      expenses: [anExpense({ date: '2027-01-04', amountMinor: 20_000, billId: 'rent' })],
    });
    for (const records of [imported(file, included).records, paid])
      expect(amounts(file, { ...separate, records })).toEqual([]);
  });
});

test('spending equals the fall of the balance, however fees and rows are laid out', () => {
  const cents = (min, max) => fc.integer({ min, max });
  const payments = fc.array(fc.tuple(cents(1, 99_999), cents(0, 500)), { minLength: 1 });
  fc.assert(
    fc.property(
      payments,
      fc.boolean(),
      fc.boolean(),
      fc.constantFrom(1, -1),
      (paid, onTop, newestFirst, sign) => {
        let balance = 0;
        const rows = [[100_001, 0], ...paid].map(([price, fee]) =>
          [-price - (onTop ? 0 : fee), fee * sign, (balance -= price + fee)]
            .map((minor) => (minor / 100).toFixed(2))
            .join(),
        );
        const file = table('Amount,Fee,Balance', ...(newestFirst ? rows.reverse() : rows));
        expect(totalOf(imported(file).rows.expenses)).toBe(-balance);
      },
    ),
  );
});
