import { saveBill } from '@/rules/bills/changes';
import { saveExpense, saveRefund } from '@/rules/money/expenses';
import { saveIncome } from '@/rules/money/income';
import { type ChangeContext, type Records, withSettings } from '@/rules/records/records';
import { addDays, addMonths, monthOf, startOfMonth } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';

/** Adds a budget, a salary, a refund, a ticket bought abroad and a free trial. */
export function withBudgetAndIncome(records: Records, now: Moment): Records {
  let count = 0;
  const context: ChangeContext = { now, newId: () => `money-${++count}` };
  const salary = {
    amountMinor: 2650_00,
    date: startOfMonth(addMonths(monthOf(now.today), -2)),
    note: 'Salary',
    repeat: { cycle: 'monthly' as const },
  };
  const refund = {
    amountMinor: 10_00,
    categoryId: 'health',
    date: addDays(now.today, -1),
    note: 'Pharmacy',
  };
  const ticket = {
    amountMinor: 7_50,
    foreign: { currency: 'CHF', amountMinor: 6_00, rate: '1.25' },
    categoryId: 'transport',
    date: now.today,
    note: 'Tram in Basel',
  };
  const trialEnd = addDays(now.today, 6);
  const trial = {
    kind: 'membership',
    name: 'Film club',
    amountMinor: 9_99,
    cycle: 'monthly',
    nextDue: trialEnd,
    remindDaysBefore: 3,
    autoPay: true,
    cancelBy: { day: trialEnd, freeTrial: true },
  } as const;
  const earning = saveIncome(records, salary, undefined, context);
  const spent = saveExpense(
    saveRefund(earning, refund, undefined, context),
    ticket,
    undefined,
    context,
  );
  return withSettings(saveBill(spent, trial, undefined, context), {
    budget: { monthlyLimitMinor: 2400_00 },
  });
}
