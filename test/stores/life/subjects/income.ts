import { groupBy } from '@/rules/groupBy';
import { nextPayday } from '@/rules/money/income';
import { addDays } from '@/rules/time/days';
import { deleteRefund, deleteRegularIncome, saveIncome, saveRefund } from '@/stores/money';
import { adding, between, deleting, oneOf } from '../actions';

export function look({ records: { incomes, refunds, regularIncomes } }) {
  const logged = groupBy(incomes.all(), ({ note }) => note);
  const regulars = new Map(regularIncomes.all().map((regular) => [regular.note, regular]));
  return [
    ...[...new Set([...regulars.keys(), ...logged.keys()])].map((name) => {
      const regular = regulars.get(name);
      const paydays = (logged.get(name) ?? []).map(({ date }) => date).sort();
      return {
        kind: regular ? 'salary' : 'ended salary',
        name,
        regular,
        fields: { paydays, next: regular && nextPayday(regular) },
        changesByItself: !!regular,
      };
    }),
    ...refunds.all().map(({ id, note, amountMinor, date }) => ({
      kind: 'refund',
      name: note,
      id,
      fields: { amountMinor, date },
    })),
  ];
}

export const actions = {
  addSalary: adding('salary', 'Salary', {
    weight: 2,
    choices: { days: between(-8, 8), cycle: oneOf('weekly', 'monthly') },
    plan(note, { days, cycle }, { view: { now } }) {
      const date = addDays(now.today, days);
      return {
        says: `add the income ${note}, ${cycle} from ${date}`,
        run: () => saveIncome({ amountMinor: 9000, date, note, repeat: { cycle } }),
      };
    },
  }),
  endSalary: deleting('salary', ({ regular }) => deleteRegularIncome(regular.id)),

  addRefund: adding('refund', 'Return', {
    choices: { amountMinor: between(1, 9999) },
    plan: (note, { amountMinor }, { view: { now } }) => ({
      says: `get ${amountMinor} back for ${note}`,
      run: () => saveRefund({ amountMinor, categoryId: 'health', date: now.today, note }),
    }),
  }),
  deleteRefund: deleting('refund', ({ id }) => deleteRefund(id)),
};
