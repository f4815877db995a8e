import fc from 'fast-check';
import * as v from 'valibot';
import { leftOfLimit, leftToSpend } from '@/rules/money/budget';
import { saveCategory } from '@/rules/money/categories';
import { formatForeign, homeAmount, latestRates } from '@/rules/money/foreign';
import {
  changeRegularIncome,
  logRegularIncome,
  nextPayday,
  saveIncome,
} from '@/rules/money/income';
import { limitIn, setBudget } from '@/rules/money/limits';
import { toTransactionDraft, transactionDraftSchema } from '@/rules/money/transactionDraft';
import { addDays, addMonths } from '@/rules/time/days';
import { aBill, anExpense, at, contextAt, recordsWith } from '../../support/builders';
import { anIncome, aRefund } from '../../support/moneyBuilders';

const TODAY = '2027-01-08';
const on = (day) => contextAt(`${day}T12:00`);
const SALARY = {
  amountMinor: 265000,
  date: '2027-01-31',
  note: 'Salary',
  repeat: { cycle: 'monthly' },
};

describe('what is left to spend', () => {
  const rows = {
    expenses: [anExpense({ amountMinor: 141000 })],
    refunds: [aRefund()],
    bills: [aBill(), aBill({ amountMinor: 3000, nextDue: '2027-01-20' })],
  };
  const budgeted = recordsWith({
    ...rows,
    incomes: [anIncome()],
    settings: { budget: { monthlyLimitMinor: 200000 } },
  });

  test.each([
    ['2027-01', TODAY, { leftMinor: 53001, perDayMinor: 2208, billsMinor: 6999 }],
    ['2027-01', '2027-01-31', { leftMinor: 53001, perDayMinor: 53001 }],
    ['2027-01', '2027-02-01', { leftMinor: 60000, perDayMinor: undefined }],
    ['2027-02', TODAY, { leftMinor: 193001, perDayMinor: 6892 }],
    ['2027-02', '2027-02-01', { billsMinor: 13998 }],
  ])('of %s, on %s, is %j', (month, today, left) => {
    expect(leftToSpend(budgeted, month, today)).toMatchObject(left);
  });

  test('goes by income without a budget, also by a salary to come, and is absent with neither', () => {
    const left = (records) => leftToSpend(records, '2027-01', TODAY);
    expect(left(recordsWith(rows))).toBeUndefined();
    expect(
      left(recordsWith({ ...rows, incomes: [anIncome({ amountMinor: 100000 })] })),
    ).toMatchObject({ leftMinor: -46999, perDayMinor: undefined });
    const waiting = saveIncome(recordsWith(rows), SALARY, undefined, on(TODAY));
    const paid = logRegularIncome(waiting, on('2027-01-31'));
    expect([left(waiting).leftMinor, left(paid).leftMinor]).toEqual([118001, 118001]);
  });
});

test('each month keeps the budget and the limit that were last set in or before it', () => {
  const anyAmount = fc.constantFrom(undefined, 100, 200, 300);
  fc.assert(
    fc.property(fc.array(fc.array(anyAmount, { maxLength: 3 }), { maxLength: 6 }), (byMonth) => {
      let records = recordsWith();
      const expected = [undefined];
      byMonth.forEach((amounts, i) => {
        const day = `${addMonths('2027-01', i)}-15`;
        for (const monthlyLimitMinor of amounts) {
          records = setBudget(records, monthlyLimitMinor, at(`${day}T12:00`));
          records = saveCategory(records, { monthlyLimitMinor }, 'food', on(day));
        }
        expected.push([expected.at(-1), ...amounts].at(-1));
      });
      const months = expected.map((_, i) => addMonths('2026-12', i));
      expect(months.map((month) => limitIn(records.settings.budget, month))).toEqual(expected);
      expect(months.map((month) => leftOfLimit(records, 'food', month)?.leftMinor)).toEqual(
        expected,
      );
    }),
    { seed: 5 },
  );
});

describe('a regular income', () => {
  const waiting = saveIncome(recordsWith(), SALARY, undefined, on(TODAY));
  const logged = ({ incomes }) =>
    incomes.all().map(({ date, amountMinor }) => `${date} ${amountMinor}`);

  test('logs each payday once, whenever the app is opened', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(90)), (visits) => {
        const records = [...visits, 90].reduce(
          (next, days) => logRegularIncome(next, on(addDays(TODAY, days))),
          waiting,
        );
        expect(logged(records)).toEqual([
          '2027-01-31 265000',
          '2027-02-28 265000',
          '2027-03-31 265000',
        ]);
        expect([records.expenses.size, records.bills.size]).toEqual([0, 0]);
      }),
      { seed: 5 },
    );
  });

  test('a raise in a form that was open over a payday does not log that day again', () => {
    const [opened] = waiting.regularIncomes.all();
    const paid = logRegularIncome(waiting, on('2027-01-31'));
    const raised = changeRegularIncome(
      paid,
      { ...SALARY, amountMinor: 1 },
      opened,
      on('2027-02-28'),
    );
    expect(logged(raised)).toEqual(['2027-01-31 265000', '2027-02-28 1']);
  });

  test('can be made of income that is already logged', () => {
    const income = anIncome();
    const records = saveIncome(
      recordsWith({ incomes: [income] }),
      { ...SALARY, date: income.date },
      income.id,
      on(TODAY),
    );
    expect([...logged(records), ...records.regularIncomes.all().map(nextPayday)]).toEqual([
      '2027-01-07 265000',
      '2027-02-07',
    ]);
  });
});

describe('another currency', () => {
  const style = { currencySymbol: '$', decimalMark: '.' };
  const blank = toTransactionDraft({ date: TODAY, categoryId: 'food' }, style);
  const read = (amountMinor, currency, rate) =>
    v.parse(transactionDraftSchema(style), { ...blank, amountMinor, currency, rate });

  test.each([
    ['6.90', 'EUR', '1.087', 750, '€6.90'],
    ['6,90 €', '€', '1,09', 752, '€6.90'],
    ['1.00', ' chf', '1.005', 101, 'CHF\u00A01.00'],
    ['25,000,000', 'VND', '0.0000393', 98250, 'VND\u00A025,000,000.00'],
  ])('%s %s at %s counts as %i', (amount, currency, rate, home, written) => {
    const { amountMinor, foreign } = read(amount, currency, rate);
    expect([amountMinor, formatForeign(foreign, style)]).toEqual([home, written]);
  });

  test.each([
    ['5', '$', '1', 'Enter three letters'],
    ['5', 'EUR', '0', 'Enter a rate'],
    ['5', 'EUR', '-1', 'Enter a rate'],
    ['1', 'VND', '0.00004', 'must come to between $0.01 and $10,000,000.00'],
    ['9,000,000', 'EUR', '2', 'must come to between'],
  ])('%s %s at %s is refused', (amount, currency, rate, message) => {
    expect(() => read(amount, currency, rate)).toThrow(message);
  });

  test('is never more than half a cent out, and a form saves what it opened', () => {
    const anyCount = fc.integer({ min: 1000, max: 999_999 });
    fc.assert(
      fc.property(
        anyCount,
        anyCount,
        fc.constantFrom('.', ','),
        (amountMinor, thousandths, decimalMark) => {
          const foreign = { currency: 'EUR', amountMinor, rate: (thousandths / 1000).toFixed(3) };
          const expense = anExpense({ foreign, amountMinor: homeAmount(foreign) });
          expect(
            Math.abs(expense.amountMinor * 1000 - amountMinor * thousandths),
          ).toBeLessThanOrEqual(500);
          const own = { ...style, decimalMark };
          expect(
            v.parse(transactionDraftSchema(own), toTransactionDraft(expense, own)),
          ).toMatchObject({ foreign, amountMinor: expense.amountMinor });
        },
      ),
      { seed: 5 },
    );
  });

  test('the remembered rate is that of the latest payment', () => {
    const paid = (date, currency, rate) =>
      anExpense({ date, foreign: { currency, amountMinor: 1, rate } });
    const expenses = [
      paid(TODAY, 'EUR', '1.1'),
      paid(TODAY, 'EUR', '1.2'),
      paid('2027-01-02', 'EUR', '1.3'),
      paid('2025-05-05', 'GBP', '1.4'),
    ];
    expect([...latestRates(recordsWith({ expenses }))].join(' ')).toBe('EUR,1.2 GBP,1.4');
  });
});
