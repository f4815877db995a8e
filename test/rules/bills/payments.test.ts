import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { saveBill, setBillActive } from '@/rules/bills/changes';
import { toBillDraft } from '@/rules/bills/draft';
import { isOverdue } from '@/rules/bills/dueDates';
import { billsDueSoon } from '@/rules/bills/dueSoon';
import { describeArrears, runningCost, stillToPay } from '@/rules/bills/overview';
import { payAutomaticBills, payBill, unpayBill } from '@/rules/bills/payments';
import { billSource } from '@/rules/bills/source';
import { saveExpense } from '@/rules/money/expenses';
import { checkChange } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { addDays } from '@/rules/time/days';
import { aBill, at, contextAt, recordsWith } from '../../support/builders';

const TODAY = '2027-01-08';
const on = (day) => contextAt(`${day}T12:00`);
const withBill = (fields) => recordsWith({ bills: [aBill({ id: 'bill', ...fields })] });
const billIn = (records) => records.bills.get('bill');
const pay = (records, day = TODAY, details) =>
  payBill(records, 'bill', billIn(records).nextDue, on(day), details);
const expenseDates = (records) => records.expenses.all().map(({ date }) => date);
const states = (entries) => entries.map(({ day, state }) => `${day} ${state}`);
const planned = (records, from, to) => states(billSource.entriesBetween(records, from, to, at()));

function duesAfterPaying(records, times) {
  return Array.from({ length: times }, () => billIn((records = pay(records))).nextDue);
}

describe('paying', () => {
  test.each([
    [{ nextDue: '2027-01-31' }, ['2027-02-28', '2027-03-31', '2027-04-30']],
    [{ nextDue: '2028-01-31' }, ['2028-02-29']],
    [{ nextDue: '2027-01-31', interval: 3 }, ['2027-04-30', '2027-07-31']],
    [{ nextDue: '2027-12-24', cycle: 'weekly', interval: 2 }, ['2028-01-07']],
    [{ nextDue: '2028-02-29', cycle: 'yearly', interval: 2 }, ['2030-02-28', '2032-02-29']],
  ])('moves %j on to %j', (fields, dues) => {
    expect(duesAfterPaying(withBill(fields), dues.length)).toEqual(dues);
  });

  test('follows the dates that the Planner showed, which agree with date-fns', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.integer({ min: 1, max: 24 }), (offset, interval) => {
        const nextDue = addDays(TODAY, offset);
        const records = withBill({ nextDue, interval });
        const expected = [1, 2, 3, 4, 5].map((step) =>
          format(addMonths(new Date(`${nextDue}T12:00`), step * interval), 'yyyy-MM-dd'),
        );
        expect(duesAfterPaying(records, 5)).toEqual(expected);
        expect(planned(records, addDays(nextDue, 1), expected[4])).toEqual(
          expected.map((day) => `${day} open`),
        );
      }),
      { seed: 5 },
    );
  });

  test('late moves one cycle only, and dates the expense on the day of payment', () => {
    const records = pay(withBill({ nextDue: '2027-01-15', categoryId: 'housing' }), '2027-03-20');
    expect(billIn(records).nextDue).toBe('2027-02-15');
    expect(isOverdue(billIn(records), '2027-03-20')).toBe(true);
    expect(records.expenses.all()).toMatchObject([
      {
        date: '2027-03-20',
        amountMinor: 3999,
        categoryId: 'housing',
        note: 'Internet',
        billId: 'bill',
      },
    ]);
  });

  test('another amount without an expense leaves the bill’s own amount', () => {
    const records = pay(withBill(), TODAY, { amountMinor: 4200, logExpense: false });
    expect(records.billPayments.all()).toMatchObject([{ amountMinor: 4200, expenseId: null }]);
    expect([records.expenses.size, billIn(records).amountMinor]).toEqual([0, 3999]);
  });

  test('a free membership moves it on, with no expense', () => {
    const before = withBill({ amountMinor: 0 });
    const records = pay(before);
    expect(() => checkChange(before, records)).not.toThrow();
    expect([billIn(records).nextDue, records.expenses.size]).toEqual(['2027-02-11', 0]);
  });

  test('the same date twice, or a date that is not due, does nothing', () => {
    const records = pay(withBill());
    expect(payBill(records, 'bill', '2027-01-11', on(TODAY))).toBe(records);
    expect(payBill(records, 'bill', '2027-02-12', on(TODAY))).toBe(records);
  });

  test('a later date first leaves the earlier one owed', () => {
    const records = payBill(withBill(), 'bill', '2027-02-11', on(TODAY));
    expect(planned(records, TODAY, '2027-02-28')).toEqual(['2027-01-11 open', '2027-02-11 done']);
    expect(duesAfterPaying(records, 1)).toEqual(['2027-03-11']);
  });
});

describe('after a payment', () => {
  const before = withBill({ nextDue: '2027-01-31' });
  const paid = pay(before);
  const edit = (changes, opened = billIn(paid)) =>
    saveBill(paid, { nextDue: opened.nextDue, ...changes }, opened, on(TODAY));

  test('undoing it restores the date and removes the expense', () => {
    const records = unpayBill(paid, 'bill', '2027-01-31', at());
    expect([billIn(records).nextDue, records.expenses.size, records.billPayments.size]).toEqual([
      '2027-01-31',
      0,
      0,
    ]);
  });

  test('undoing it keeps a date that has since been set by hand', () => {
    const records = unpayBill(edit({ nextDue: '2027-09-01' }), 'bill', '2027-01-31', at());
    expect([billIn(records).nextDue, records.expenses.size]).toEqual(['2027-09-01', 0]);
  });

  test('a new name keeps the day of the month, and a new date replaces it', () => {
    expect(duesAfterPaying(edit({ name: 'Fibre' }), 1)).toEqual(['2027-03-31']);
    expect(duesAfterPaying(edit({ nextDue: '2027-02-27' }), 1)).toEqual(['2027-03-27']);
  });

  test('moving 28 February to 1 March and back keeps the 31st, unless the 28th is chosen', () => {
    const moved = edit({ nextDue: '2027-03-01', anchorDay: 31 });
    expect(duesAfterPaying(moved, 1)).toEqual(['2027-04-01']);
    const { anchorDay } = toBillDraft(billIn(moved), TODAY, { decimalMark: '.' });
    const back = saveBill(moved, { nextDue: '2027-02-28', anchorDay }, billIn(moved), on(TODAY));
    expect(duesAfterPaying(back, 1)).toEqual(['2027-03-31']);
    expect(duesAfterPaying(edit({ anchorDay: 28 }), 1)).toEqual(['2027-03-28']);
  });

  test('a form opened before it does not set the date back', () => {
    expect(billIn(edit({ name: 'Fibre' }, billIn(before))).nextDue).toBe('2027-02-28');
  });

  test('correcting the expense corrects the payment', () => {
    const [expense] = paid.expenses.all();
    const records = saveExpense(
      paid,
      { ...expense, amountMinor: 1, date: '2026-12-30' },
      expense.id,
      on(TODAY),
    );
    expect(records.billPayments.all()).toMatchObject([{ amountMinor: 1, paidOn: '2026-12-30' }]);
  });

  test('deleting the bill keeps the expense', () => {
    const { bills, billPayments, expenses } = deleteRecords(paid, 'bills', ['bill']);
    expect([bills.size, billPayments.size, expenses.size]).toEqual([0, 0, 1]);
  });
});

describe('a bill that pays automatically', () => {
  test('logs each due date once, whenever the app is opened', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(112)), (visits) => {
        const records = [...visits, 112].reduce(
          (current, offset) => payAutomaticBills(current, on(addDays(TODAY, offset))),
          withBill({ nextDue: '2027-01-31', autoPay: true }),
        );
        expect(expenseDates(records)).toEqual([
          '2027-01-31',
          '2027-02-28',
          '2027-03-31',
          '2027-04-30',
        ]);
        expect(billIn(records).nextDue).toBe('2027-05-31');
      }),
      { seed: 5 },
    );
  });

  test('leaves a payment that was taken back to the user, and carries on', () => {
    const paid = payAutomaticBills(withBill({ autoPay: true }), on('2027-01-11'));
    const records = payAutomaticBills(
      unpayBill(paid, 'bill', '2027-01-11', at('2027-01-11T12:00')),
      on('2027-02-11'),
    );
    expect([billIn(records).nextDue, ...expenseDates(records)]).toEqual([
      '2027-01-11',
      '2027-02-11',
    ]);
  });

  test('still pays a date that was ticked and unticked early', () => {
    const records = unpayBill(pay(withBill({ autoPay: true })), 'bill', '2027-01-11', at());
    expect(expenseDates(payAutomaticBills(records, on('2027-01-11')))).toEqual(['2027-01-11']);
  });
});

describe('a pause', () => {
  const pause = (fields) => setBillActive(withBill(fields), 'bill', false, on(TODAY));
  const resume = (records, day) => setBillActive(records, 'bill', true, on(day));

  test('takes the bill off Today and the Planner, and stops its payments', () => {
    const records = pause({ autoPay: true });
    expect([billsDueSoon(records, at()), planned(records, TODAY, '2027-12-31')]).toEqual([[], []]);
    expect(payAutomaticBills(records, on('2027-06-01'))).toBe(records);
  });

  test('owes nothing for its own dates', () => {
    const records = resume(pause({ nextDue: '2027-01-31', autoPay: true }), '2027-04-02');
    expect([billIn(records).nextDue, records.expenses.size]).toEqual(['2027-04-30', 0]);
    expect(duesAfterPaying(records, 1)).toEqual(['2027-05-31']);
  });

  test('does not forgive what was overdue before it', () => {
    const records = resume(pause({ nextDue: '2027-01-05' }), '2027-04-05');
    expect(planned(records, '2027-01-01', '2027-04-30')).toEqual([
      '2027-01-05 open',
      '2027-04-05 open',
    ]);
  });
});

test('Today shows what is overdue, due within 7 days, or was paid today', () => {
  const others = ['2026-10-01', '2027-01-15', '2027-01-16'].map((nextDue) => aBill({ nextDue }));
  const records = pay(recordsWith({ bills: [aBill({ id: 'bill' }), ...others] }));
  expect(states(billsDueSoon(records, at()))).toEqual([
    '2026-10-01 open',
    '2027-01-11 done',
    '2027-01-15 open',
  ]);
  expect(states(billsDueSoon(records, at('2027-01-09T00:00')))).toEqual([
    '2026-10-01 open',
    '2027-01-15 open',
    '2027-01-16 open',
  ]);
});

test('a bill that is behind shows its oldest unpaid date and its next one', () => {
  const records = withBill({ cycle: 'weekly', nextDue: '2026-12-18' });
  expect(states(billsDueSoon(records, at()))).toEqual(['2026-12-18 open', `${TODAY} open`]);
  expect(describeArrears(records, billIn(records), TODAY)).toBe('3 payments behind');
  const oneBehind = pay(pay(records));
  expect(describeArrears(oneBehind, billIn(oneBehind), TODAY)).toBeUndefined();
});

test('a bill paid early shows as paid on its due date, on Today as in the Planner', () => {
  const records = pay(withBill({ nextDue: TODAY }), '2027-01-05');
  expect(states(billsDueSoon(records, at()))).toEqual([`${TODAY} done`]);
  expect(planned(records, TODAY, TODAY)).toEqual([`${TODAY} done`]);
});

test('an automatic bill ticked ahead is still spent on its due date, once', () => {
  const records = pay(withBill({ nextDue: '2027-04-01', autoPay: true }), '2027-03-29');
  expect(states(billsDueSoon(records, at('2027-03-29T12:00')))).toEqual(['2027-04-01 done']);
  expect(expenseDates(payAutomaticBills(records, on('2027-04-02')))).toEqual(['2027-04-01']);
});

test('the costs count every cycle, and no paused bill', () => {
  const bills = [
    aBill({ amountMinor: 1000, cycle: 'weekly', nextDue: '2027-01-10' }),
    aBill({ amountMinor: 3000, interval: 3, nextDue: '2026-12-01' }),
    aBill({ amountMinor: 24000, cycle: 'yearly', interval: 2, nextDue: '2027-02-01' }),
    aBill({ active: false }),
  ];
  expect(runningCost(bills)).toEqual({ yearMinor: 76000, monthMinor: 6333 });
  expect(stillToPay(recordsWith({ bills }), TODAY)).toBe(7000);
});
