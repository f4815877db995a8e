import fc from 'fast-check';
import { toBillDraft } from '@/rules/bills/draft';
import { paymentHistory } from '@/rules/bills/payments';
import { groupBy } from '@/rules/groupBy';
import { categoryOf } from '@/rules/money/categories';
import { addDays } from '@/rules/time/days';
import { deleteBill, payBill, saveBill, setBillActive, unpayBill } from '@/stores/bills';
import { deleteCategory, deleteExpense, saveExpense } from '@/stores/money';
import {
  adding,
  between,
  changing,
  deleting,
  markingActions,
  markStep,
  oneOf,
  pausingActions,
} from '../actions';
import { isDone, isOpen } from '../view';

const NOTICE_DAYS = 1;
const CATEGORIES = ['food', 'housing'];

export function look({ records, rows }) {
  const { bills, billPayments, categories, expenses } = records;
  const categoryName = ({ categoryId }) => categoryOf(categories, categoryId).name;
  const spending = groupBy(expenses.all(), ({ note }) => note);
  const purposeOf = ({ id, date }) =>
    billPayments.all().find(({ expenseId }) => expenseId === id)?.due ?? date;
  const spent = (name) =>
    Object.fromEntries(
      [...groupBy(spending.get(name) ?? [], purposeOf)].flatMap(([purpose, together]) => [
        [
          `spent for ${purpose}`,
          together.map(({ amountMinor, date }) => `${amountMinor} on ${date}`).sort(),
        ],
        [`category for ${purpose}`, together.map(categoryName).sort()],
      ]),
    );
  return [
    ...bills.all().map((bill) => {
      const { id, name, active, amountMinor, autoPay, cycle } = bill;
      return {
        kind: 'bill',
        name,
        id,
        bill,
        payments: paymentHistory(billPayments, id),
        expenses: spending.get(name) ?? [],
        fields: {
          active,
          amountMinor,
          autoPay,
          cycle,
          category: categoryName(bill),
          ...spent(name),
        },
        rows: rows(name).map((row) => ({
          ...row,
          alertAt: `${addDays(row.occurrence.slot, -NOTICE_DAYS)}T09:00`,
          mayAlertLate: true,
        })),
        changesByItself: autoPay,
        // What is unpaid takes a new amount, and is hidden by a pause.
        pastOf: isDone,
      };
    }),
    ...[...spending]
      .filter(([name]) => !bills.all().some((bill) => bill.name === name))
      .map(([name, [expense]]) => ({
        kind: name.startsWith('Lunch') ? 'expense' : 'deleted bill',
        name,
        expense,
        fields: spent(name),
      })),
    ...categories
      .all()
      .filter(({ id }) => CATEGORIES.includes(id))
      .map(({ id, name }) => ({ kind: 'category', name, id, fields: { id } })),
  ];
}

const anyAmount = between(1, 99).map((major) => major * 100);

function editBill(bill, changes) {
  const shown = Object.keys(toBillDraft(bill, bill.nextDue, { decimalMark: '.' }));
  return saveBill(
    { ...Object.fromEntries(shown.map((field) => [field, bill[field]])), ...changes },
    bill,
  );
}

export const actions = {
  addBill: adding('bill', 'Rent', {
    weight: 2,
    choices: {
      days: between(-8, 8),
      cycle: oneOf('weekly', 'monthly'),
      autoPay: fc.boolean(),
      category: oneOf(...CATEGORIES),
    },
    plan(name, { days, cycle, autoPay, category }, { view: { now, records } }) {
      const nextDue = addDays(now.today, days);
      const categoryId = categoryOf(records.categories, category).id;
      return {
        says: `add the ${autoPay ? 'automatic ' : ''}bill ${name}, ${cycle} from ${nextDue}`,
        run: () =>
          saveBill({
            kind: 'bill',
            name,
            amountMinor: 5000,
            cycle,
            interval: 1,
            nextDue,
            remindDaysBefore: NOTICE_DAYS,
            categoryId,
            autoPay,
          }),
      };
    },
  }),

  pay: changing('bill', {
    weight: 3,
    plan(thing) {
      const row = thing.rows.find(isOpen);
      return (
        row && {
          ...markStep(thing, row, 'done'),
          says: `mark ${thing.name} paid`,
          run: () => payBill(thing.bill),
        }
      );
    },
  }),

  removePayment: changing('bill', {
    weight: 4,
    plan(thing) {
      const row = thing.rows.findLast(isDone);
      return (
        row && {
          ...markStep(thing, row, 'open'),
          says: `remove the last payment of ${thing.name}`,
          run: () => unpayBill(thing.payments[0]),
        }
      );
    },
  }),

  editBill: changing('bill', {
    weight: 2,
    choices: {
      changes: fc.oneof(
        fc.record({ amountMinor: anyAmount }),
        fc.record({ autoPay: fc.boolean() }),
        fc.record({ cycle: oneOf('weekly', 'monthly') }),
      ),
    },
    plan: ({ name, bill }, { changes }) => ({
      says: `give ${name} ${JSON.stringify(changes)}`,
      run: () => editBill(bill, changes),
    }),
  }),

  ...markingActions('bill', ['done']),
  ...pausingActions('bill', setBillActive),
  deleteBill: deleting('bill', ({ bill }) => deleteBill(bill)),

  addExpense: adding('expense', 'Lunch', {
    choices: { amountMinor: anyAmount, categoryId: oneOf(...CATEGORIES) },
    plan: (note, details, { view: { now } }) => ({
      says: `spend ${details.amountMinor} on ${note}, under ${details.categoryId}`,
      run: () => saveExpense({ ...details, note, date: now.today }),
    }),
  }),

  editExpense: changing('expense', {
    choices: { amountMinor: anyAmount },
    plan: ({ expense: { id, note, date, categoryId } }, { amountMinor }) => ({
      says: `correct ${note} to ${amountMinor}`,
      run: () => saveExpense({ note, date, categoryId, amountMinor }, id),
    }),
  }),

  deleteExpense: deleting('expense', ({ expense }) => deleteExpense(expense.id)),

  deleteCategory: changing('category', {
    plan: ({ id, name }, _, { view }) => ({
      says: `delete the category ${name}`,
      about: [
        name,
        ...view.things.filter(({ bill, expense }) => bill || expense).map((thing) => thing.name),
      ],
      run: () => deleteCategory(id),
      keepsSnoozes: true,
    }),
  }),
};
