import { spendingTrend } from '@/rules/money/spending';
import { eachMonth } from '@/rules/time/days';
import { expectLines, isDone, isOpen } from '../view';

const billsIn = ({ things }) => things.filter(({ kind }) => kind === 'bill');
const sumOf = (rows) => rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
const duesOf = (rows) => rows.map(({ occurrence }) => occurrence.slot);

export const checks = {
  'a paid date has one payment and one expense'({ after }) {
    for (const { rows, payments, expenses } of billsIn(after)) {
      expectLines(
        payments.map(({ due }) => due),
        duesOf(rows.filter(isDone)),
      );
      expectLines(
        expenses.map(({ date, amountMinor }) => `${amountMinor} spent on ${date}`),
        payments.map(({ paidOn, amountMinor }) => `${amountMinor} spent on ${paidOn}`),
      );
    }
  },

  'an automatic bill pays each date as it comes'({ before, after, passesTime }, { past }) {
    if (!passesTime) return;
    const lastSeen = past
      .map((step) => step.before.now.today)
      .sort()
      .at(-1);
    for (const { name, rows } of billsIn(before).filter(({ fields }) => fields.autoPay)) {
      const due = duesOf(rows.filter(isOpen)).filter((day) => day <= after.now.today);
      // An earlier date that is still open was taken back by the user.
      const fresh = due.filter((day) => day > lastSeen);
      expectLines(
        duesOf(after.of(name).rows.filter(isDone)),
        [...duesOf(rows.filter(isDone)), ...fresh],
        due.filter((day) => day > before.now.today),
      );
    }
  },

  'the months add up to the expenses'({ after: { records, seen } }) {
    expect(sumOf(spendingTrend(records, eachMonth(seen.from, seen.to)))).toBe(
      sumOf(records.expenses.all()),
    );
  },
};
