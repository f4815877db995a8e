import fc from 'fast-check';
import { parse } from 'papaparse';
import { searchLines } from '@/app/search/lines';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { leftToSpend } from '@/rules/money/budget';
import { monthLedger, totalOf, transactionsByDay } from '@/rules/money/ledger';
import { drawnOf, spendingByCategory, spendingTrend, trendMonths } from '@/rules/money/spending';
import { exportExpenses } from '@/rules/transfer/csv/exports';
import { anExpense, recordsWith } from '../../support/builders';
import { anIncome, aRefund } from '../../support/moneyBuilders';
import { search } from '../../support/searchable';

const TODAY = '2027-01-08';
/** Each month's rows have its word as their note, so that a search finds just them. */
const WORDS = { '2026-02': 'snowdrop', '2026-12': 'holly', '2027-01': 'witchhazel' };
const MONTHS = Object.keys(WORDS);

const anyRows = (build) =>
  fc.array(
    fc
      .record({
        month: fc.constantFrom(...MONTHS),
        day: fc.constantFrom('01', '08', '28'),
        amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
        foreign: fc.constantFrom(undefined, { currency: 'EUR', amountMinor: 690, rate: '1.087' }),
        ...(build !== anIncome && {
          categoryId: fc.constantFrom('food', 'health', 'other', 'gone'),
        }),
      })
      .map(({ month, day, ...row }) =>
        build({ ...row, date: `${month}-${day}`, note: WORDS[month] }),
      ),
  );

function exportedRows(records, mark) {
  const steps = exportExpenses(records, mark);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return parse(step.value, {
    header: true,
    skipEmptyLines: true,
    delimiter: mark === ',' ? ';' : ',',
  }).data;
}

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

test('Money, Trend, search and the export agree to the cent', () => {
  const anyLedger = fc.record({
    expenses: anyRows(anExpense),
    refunds: anyRows(aRefund),
    incomes: anyRows(anIncome),
  });
  fc.assert(
    fc.property(anyLedger, fc.constantFrom('.', ','), (rows, mark) => {
      const records = recordsWith({ ...rows, settings: { budget: { monthlyLimitMinor: 500 } } });
      const trend = spendingTrend(records, trendMonths(records, '2027-01'));
      const file = exportedRows(records, mark);
      for (const month of MONTHS) {
        const [out, back, earned] = [rows.expenses, rows.refunds, rows.incomes].map((own) =>
          sum(own.filter(({ date }) => date.startsWith(month)).map((row) => row.amountMinor)),
        );
        const exported = (type) =>
          sum(
            file
              .filter((row) => row.Type === type && row.Date.startsWith(month))
              .map((row) => Number(row.Amount.replace(mark, ''))),
          );
        const found = searchLines(search(records, WORDS[month], TODAY).groups, {});
        const searched = (kind) =>
          found.find((line) => line.type === 'title' && line.kind === kind)?.totalMinor;
        const ledger = monthLedger(records, month);
        const legend = spendingByCategory([ledger], records.categories);
        const spent = {
          legend: totalOf(legend),
          days: sum(transactionsByDay(ledger).map(({ spentMinor }) => spentMinor)),
          budget: 500 - leftToSpend(records, month, TODAY).leftMinor,
          trend: trend.find((bar) => bar.month === month)?.amountMinor ?? 0,
          search: searched('expenses') ?? 0 - (searched('refunds') ?? 0),
          file: exported('Expense') - exported('Refund'),
        };
        expect(spent).toEqual(
          Object.fromEntries(Object.keys(spent).map((place) => [place, out - back])),
        );
        expect([
          leftToSpend(records, month, TODAY).incomeMinor,
          searched('incomes') ?? 0,
          exported('Income'),
        ]).toEqual([earned, earned, earned]);
        expect(sum(drawnOf(legend).map(({ percent }) => percent))).toBe(
          drawnOf(legend).length && 100,
        );
        expect(legend.filter(({ percent }) => percent < 0)).toEqual([]);
      }
    }),
    { seed: 5 },
  );
});
