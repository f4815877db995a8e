import { totalOf } from '@/rules/money/ledger';
import { aBill, anExpense, recordsWith } from '../../support/builders';
import { imported, review } from '../../support/transfer';

const [INCOME, REFUND] = ['comes in as income', 'comes in as a refund'];
const TRANSFER = expect.stringMatching(/transfer/);

const listed = ({ rows, records }) =>
  rows.expenses.map(({ date, amountMinor, categoryId, note }) =>
    `${date} ${amountMinor} ${records.categories.get(categoryId).name} ${note}`.trim(),
  );
const withDates = (...dates) => `Date;Amount\n${dates.map((date) => `${date};-1`).join('\n')}`;
const withAmounts = (...amounts) =>
  `Date;Amount\n${amounts.map((amount) => `2027-01-04;${amount}`).join('\n')}`;
const datesOf = (file, options = {}) =>
  imported(file, options).rows.expenses.map(({ date }) => date);
const amountsOf = (file, options = {}) =>
  imported(file, options).rows.expenses.map(({ amountMinor }) => amountMinor);

const totals = (file, options = {}) => {
  const { expenses, refunds, incomes } = imported(file, options).rows;
  return { spent: totalOf(expenses), refunded: totalOf(refunds), income: totalOf(incomes) };
};

describe('layouts', () => {
  test.each([
    [
      'signed amounts',
      'Date,Amount,Category,Title\n2027-01-04 23:05:10.661,-12.5,Food,Soup\n2027-01-05,250,Work,Monthly income',
      [INCOME],
    ],
    [
      'an income flag',
      'amount,title,date,income,type,category name,subcategory name\n-12.5,Soup,2027-01-04,false,null,Food,Hot\n9,,2027-01-04,true,null,,',
      [INCOME],
    ],
    [
      'debit and credit columns',
      'Posting Date,Description,Category,Debit Amount,Credit Amount,Balance\n2027-01-04,Soup,Food,12.50,,87.50\n2027-01-05,Pay,,,900,987.50',
      [INCOME],
    ],
    [
      'zeros in the unused column',
      'Date,Payee,Category Group,Category,Outflow,Inflow\n2027-01-04,Soup,Daily,Food,$12.50,$0.00\n2027-01-05,Pay,,,$0.00,$9.00\n2027-01-06,Transfer : Savings,,,$5.00,$0.00',
      [INCOME, TRANSFER],
    ],
    [
      'a type beside positive amounts',
      'Period,Category,Note,Income/Expense,Amount\n2027-01-04,Food,Soup,Exp.,12.50000000\n2027-01-04,Gift,,Income,9\n2027-01-04,Cash,,Transfer-Out,9',
      [INCOME, TRANSFER],
    ],
    [
      'a transfer flag',
      'category;amount;type;payment_type;note;date;transfer\nFood;12,50;Ausgaben;Transfer;Soup;2027-01-04;false\n;9;Ausgaben;Cash;;2027-01-04;true',
      [TRANSFER],
    ],
    ['no header', '20270104;4711;Soup;-12,50\n20270105;4712;Salary;900,00', [INCOME], 'Other'],
    [
      'a card’s kinds in an unnamed column',
      '2027-01-04,$12.50,Soup,purchase\n2027-01-05,$-9.00,Hat,return',
      [REFUND],
      'Other',
    ],
    [
      'a payee under an unknown header',
      'Date,Amount,Account,Saaja\n2027-01-04,-12.5,Joint current account,Soup',
      [],
      'Other',
    ],
    [
      'compound headers, and a day of purchase',
      'Buchungsdatum;Einkaufsdatum;Buchungstext;Belastungsbetrag;Gutschriftsbetrag;Kategorie;Notiz\n2027-01-06;2027-01-04;Soup;12,50;;Food;/\n2027-01-06;2027-01-05;Pay;;900;;/',
      [INCOME],
    ],
    [
      'a status',
      'Started Date,Description,Category,Amount,State\n2027-01-04,Soup,Food,-12.5,COMPLETED\n2027-01-04,Cab,,-9,DECLINED',
      ['This payment did not go through.'],
    ],
    [
      'a title, empty rows, CRLF and a total',
      '\uFEFFSpending, January\r\nExported;2027-01-08\r\n\r\nDate;Amount;Category;Note\r\n;;;\r\n4 Jan 2027;-12,50;food;Soup\r\n;-12,50;;Total\r\n',
      ['No date.'],
    ],
    [
      'spaces before quotes',
      'Date, Note, Amount, Category\n"Jan 4, 2027", "Soup", "-12,50", Food',
      [],
    ],
    [
      'an unquoted decimal comma',
      'Date,Amount,Category,Note\n2027-01-04,-12.50,Food,Soup\n2027-01-05,-3,20,Food,Tea',
      ['It has more cells than there are columns.'],
    ],
  ])('%s', (...[, file, otherRows, category = 'Food']) => {
    const result = imported(file);
    expect(listed(result)).toEqual([`2027-01-04 1250 ${category} Soup`]);
    const { incomes, refunds } = result.rows;
    expect([...incomes.map(() => INCOME), ...refunds.map(() => REFUND), ...result.reasons]).toEqual(
      otherRows,
    );
    expect(result.rows.categories).toEqual([]);
  });

  test.each([
    ['may be a balance', '01/15/2027,-5.25,Tea,-94.75\n01/16/2027,-3,Bus,-97.75'],
    ['may be a reading', '01/15/2027,71.25,Morning'],
    ['is only called a value', 'Date,Value,Notes\n2027-01-04,2000,'],
    ['counts sit-ups', 'HabitName,HabitCategory,CalendarDate,Value\nSit-ups,Fitness,2027-01-04,25'],
    ['is a habit’s amount', 'Date,Habit,State,Amount,Unit,Note\n2027-01-04,Run,Done,5,km,'],
  ])('a figure that %s waits for its column to be chosen', (_, file) => {
    expect(review(file).next).toBe('columns');
  });

  test('a row that is left out has its number in the spreadsheet', () => {
    expect(imported('Title\n\nDate,Amount,Note\n2027-01-04,12k,Bike').leftOut).toEqual([
      { about: 'Row 4 · Bike', reason: '“12k” is not an amount.' },
    ]);
  });
});

describe('dates', () => {
  test.each([
    '2027/4/25',
    '25.04.27',
    '4/25/2027 6:10 PM',
    '25-Apr-27',
    'Sunday, April 25th, 2027',
    'dim. 25 avr. 2027',
    '2027年4月25日',
    '20270425',
    '46502',
    '1808647200',
    '2027-04-24T23:30:00Z',
  ])('%s', (date) => {
    expect(datesOf(withDates(date))).toEqual(['2027-04-25']);
  });

  test('the whole column settles the order', () => {
    expect(datesOf(withDates('03/04/2027', '25/04/2027'))).toEqual(['2027-04-03', '2027-04-25']);
    expect(datesOf(withDates('03/04/2027', '04/25/2027'))).toEqual(['2027-03-04', '2027-04-25']);
  });

  test.each([[['03/04/2027']], [['25/04/2027', '04/25/2027']], [['27/01/14', '27/01/15']]])(
    '%j is asked about',
    (dates) => {
      expect(review(withDates(...dates)).question.options.length).toBeGreaterThan(1);
    },
  );

  test('midnight UTC stays on its day west of Greenwich', () => {
    expect(datesOf(withDates('2027-03-01T00:00:00.000Z'), { zone: 'America/Chicago' })).toEqual([
      '2027-03-01',
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ' -110.7 €',
    '(110.70)',
    '110,70-',
    '−$110.70',
    'EUR -110,7',
    '110.70 DR',
    'Rs.110.70',
    '-1.107E+02',
    '110.699999',
  ])('%s is an expense of 110.70', (amount) => {
    expect(amountsOf(withAmounts(amount))).toEqual([110_70]);
  });

  test('the whole column settles the decimal mark, and otherwise the user does', () => {
    expect(amountsOf(withAmounts('-1.234', '-9,50'))).toEqual([1234_00, 9_50]);
    expect(review(withAmounts('1.234', '5')).question.topic).toBe('numbers');
    expect(amountsOf(withAmounts('1.234'), { answers: { numbers: ',' } })).toEqual([1234_00]);
  });

  test('three decimals beside two are asked about', () => {
    const file = withAmounts('-1.000', '-50.32');
    expect(review(file).question.text).toBe('How much is “1.000”?');
    expect(totals(file, { answers: { numbers: ',' } }).spent).toBe(1050_32);
    expect(totals(file, { answers: { numbers: '.' } }).spent).toBe(51_32);
    const mixed = withAmounts('2,000', '1.000', '50.32');
    expect(totals(mixed, { answers: { numbers: ',' } }).spent).toBe(3050_32);
  });

  test('a converted amount is read with its own currency', () => {
    const file =
      'date;amount;currency;converted amount;currency\n2027-01-04;-30;PLN;-30;PLN\n2027-01-05;-10;EUR;-43;PLN';
    expect(totals(file).spent).toBe(73_00);
  });

  test('mostly positive amounts are asked about', () => {
    const card = withAmounts('5', '6', '-300');
    expect(review(card).question.topic).toBe('expenses');
    expect(amountsOf(card, { answers: { expenses: 'plus', moneyIn: 'transfer' } })).toEqual([
      5_00, 6_00,
    ]);
  });

  test('a salary is not taken for spending because the only negative amount is unreadable', () => {
    const file = 'Date,Amount\n2027-01-04,-5x0\n2027-01-05,900';
    expect(review(file).question.topic).toBe('expenses');
    expect(amountsOf(file, { answers: { expenses: 'minus' } })).toEqual([]);
    expect(amountsOf(file, { answers: { expenses: 'plus' } })).toEqual([900_00]);
  });

  test('types in unknown words are asked about', () => {
    const file = 'Date,Type,Amount\n2027-01-04,Meno,5\n2027-01-04,Tulo,900';
    expect(review(file).question.topic).toBe('expenses');
    expect(totals(file, { answers: { expenses: 'Meno', moneyIn: 'income' } })).toEqual({
      spent: 5_00,
      refunded: 0,
      income: 900_00,
    });
  });

  test('rows marked as neither spending nor income are asked about', () => {
    const file = 'Date,Type,Amount\n2027-01-04,Expense,5\n2027-01-04,Neutral,900';
    expect(review(file).question.options[1].detail).toContain('Neutral');
    expect(amountsOf(file, { answers: { expenses: 'stated' } })).toEqual([5_00]);
    expect(amountsOf(file, { answers: { expenses: 'all' } })).toEqual([5_00, 900_00]);
  });

  test('paying by credit is not income', () => {
    expect(amountsOf('Date,Amount,Card\n2027-01-04,5,Credit\n2027-01-04,6,Debit')).toEqual([
      5_00, 6_00,
    ]);
  });

  test('the currency column is told by its cells', () => {
    const file = (header) =>
      `Date,Amount,Valuta,${header}\n2027-01-04,-5,05/01/2027,USD\n2027-01-04,-6,05/01/2027,HUF`;
    expect(amountsOf(file('Pénznem'), { answers: { currency: 'USD' } })).toEqual([5_00]);
    expect(imported(file('Original currency'))).toMatchObject({ adjusted: [], reasons: [] });
  });

  test('amounts that an expense cannot have are reported', () => {
    expect(imported(withAmounts('0', '0.001', '10000000.01', '50¢')).reasons).toHaveLength(4);
  });

  test('currencies are never mixed silently', () => {
    const file = withAmounts('$5', '6 USD', '7', '8 €');
    expect(review(file).question.options.map(({ label }) => label)).toEqual([
      'Only USD',
      'Only €',
      'All of them',
    ]);
    expect(imported(file, { answers: { currency: 'USD' } })).toMatchObject({
      adjusted: [],
      reasons: ['You did not choose “€”.'],
    });
    expect(imported('Date,Amount (GBP)\n2027-01-04,5').adjusted[0].about).toBe('Amounts in GBP');
  });
});

describe('money that came in', () => {
  test.each(['+ £500.00,CR', '+ £500.00,', '£500.00,CR', '£500.00 CR,'])(
    '%s is not spending, and may be a card’s repayment',
    (cells) => {
      const file = `Date,Description,Amount,\n2027-01-04,Books,£18.89,\n2027-01-05,Tea,£8.20,\n2027-01-06,Received,${cells}`;
      expect(review(file).question.topic).toBe('moneyIn');
      const answering = (moneyIn) => totals(file, { answers: { moneyIn } });
      expect(answering('transfer')).toEqual({ spent: 27_09, refunded: 0, income: 0 });
      expect(answering('income')).toEqual({ spent: 27_09, refunded: 0, income: 500_00 });
    },
  );

  test('a card’s signs are asked about, with what each answer would give', () => {
    const card = withAmounts('412.30', '15.49', '-1250.00', '-15.49');
    expect(review(card).question.options.map(({ spentMinor }) => spentMinor)).toEqual([
      1265_49, 427_79, 1693_28,
    ]);
    expect(review(card, { answers: { expenses: 'plus' } }).question.text).toContain('-1250.00');
    expect(totals(card, { answers: { expenses: 'plus', moneyIn: 'transfer' } })).toEqual({
      spent: 427_79,
      refunded: 15_49,
      income: 0,
    });
  });

  test('it is a refund if it says so or comes from a payee, and a repayment is left out', () => {
    const rows = [
      'Shoes,80,',
      'SHOES.,,30',
      'Refund of fare,,4',
      'PAYMENT - THANK YOU,,500',
      'Acme,,900',
    ];
    const file = `Date,Payee,Debit,Credit\n${rows.map((row) => `2027-01-04,${row}`).join('\n')}`;
    expect(totals(file)).toEqual({ spent: 80_00, refunded: 34_00, income: 900_00 });
    const { records, reasons } = imported(file);
    expect(reasons).toEqual([TRANSFER]);
    expect(imported(file, { records }).alreadyHere).toBe(4);
  });

  test('without signs, a row that sounds like income is asked about', () => {
    const file = 'Date,Amount,Note\n2027-01-04,900,January salary';
    expect(review(file).question.topic).toBe('expenses');
    expect(totals(`${file}\n2027-01-05,5,Tea`, { answers: { expenses: 'plain' } })).toEqual({
      spent: 5_00,
      refunded: 0,
      income: 900_00,
    });
  });

  test('the odd sign turns an expense into a refund, and income that was taken back is not income', () => {
    const rows = ['Expense,5', 'Expense,6', 'Expense,-2', 'Income,900', 'Income,-100'];
    const file = `Date,Type,Amount\n${rows.map((row) => `2027-01-04,${row}`).join('\n')}`;
    expect(totals(file)).toEqual({ spent: 11_00, refunded: 2_00, income: 900_00 });
    expect(imported(file).leftOut).toHaveLength(1);
  });
});

describe('importing again', () => {
  test('a bill’s logged payment is pointed out, and stands for one row', () => {
    const bill = aBill();
    const rent = anExpense({
      date: '2027-01-04',
      amountMinor: 950_00,
      note: 'Rent',
      billId: bill.id,
    });
    const records = recordsWith({ bills: [bill], expenses: [rent] });
    const file = 'Date,Amount,Payee\n2027-01-04,-950,Lettings Ltd\n2027-01-04,-950,Sofa';
    expect(imported(file, { records })).toMatchObject({
      rows: { expenses: [{ note: 'Sofa' }] },
      reasons: [expect.stringContaining('“Rent” is already logged')],
    });
    expect(totals(file, { records, answers: { logged: 'other' } }).spent).toBe(1900_00);
  });

  const coffees = (count) =>
    `Date,Amount,Category,Note${'\n2027-01-04,3.50,Cafés,Coffee'.repeat(count)}`;

  test('two identical coffees stay two, and only a third is new', () => {
    const { records } = imported(coffees(2));
    expect(records.expenses.size).toBe(2);
    expect(imported(coffees(2), { records })).toMatchObject({
      alreadyHere: 2,
      rows: { expenses: [], categories: [] },
    });
    expect(imported(coffees(3), { records }).records.expenses.size).toBe(3);
  });

  test('an expense is recognised after it has been edited', () => {
    const [{ id }] = imported(coffees(1)).rows.expenses;
    const records = recordsWith({ expenses: [anExpense({ id, note: 'On the train' })] });
    expect(imported(coffees(1), { records }).alreadyHere).toBe(1);
  });
});

test('the preview has the totals and the three largest amounts', () => {
  expect(review(withAmounts(-4, -9, 20, -1, -7, -8)).figures).toMatchObject({
    days: ['2027-01-04', '2027-01-04'],
    moneyOut: 2900,
    moneyIn: 2000,
    largest: [2000, 900, 800].map((amountMinor) => ({ amountMinor })),
  });
});
