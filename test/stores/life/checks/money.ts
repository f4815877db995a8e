import { spendingTrend } from '@/rules/money/spending';
import {
  addDays,
  dateOf,
  dayInMonth,
  daysBetween,
  eachDay,
  eachMonth,
  monthOf,
} from '@/rules/time/days';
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

  'a salary is logged once for each payday that has come'({ after: { things, now } }) {
    for (const { regular, fields } of things.filter(({ kind }) => kind === 'salary')) {
      const { startsOn, cycle } = regular;
      const isPayday = (day) =>
        cycle === 'weekly'
          ? daysBetween(startsOn, day) % 7 === 0
          : day === dayInMonth(monthOf(day), dateOf(startsOn));
      // Before a flight west, tomorrow may already have come.
      expectLines(fields.paydays, eachDay(startsOn, now.today).filter(isPayday), [
        addDays(now.today, 1),
      ]);
    }
  },

  'the months add up to the expenses less the refunds'({ after: { records, seen } }) {
    expect(sumOf(spendingTrend(records, eachMonth(seen.from, seen.to)))).toBe(
      sumOf(records.expenses.all()) - sumOf(records.refunds.all()),
    );
  },
};
