import { anchorDayOf, type Cycle, oldestToLog, ruleOf } from '@/rules/bills/cycle';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { latestDay, reaches, Summary } from '@/rules/records/summary';
import { occurrencesBetween } from '@/rules/recurrence/expand';
import { isSameData } from '@/rules/sameData';
import {
  addDays,
  type Day,
  endOfMonth,
  LAST_DAY,
  type Month,
  startOfMonth,
} from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { withoutOtherKinds } from './expenses';
import { findTransaction } from './ledger';
import type { Income, RegularIncome } from './schema';

export type IncomeDetails = Pick<Income, 'amountMinor' | 'foreign' | 'date' | 'note'> & {
  /** Makes it a regular income from `date` on. */
  repeat?: Cycle;
};

/** The paydays up to `to` that have not been logged. */
export function comingPaydays(regular: RegularIncome, to: Day, limit?: number): Day[] {
  const { startsOn, loggedUntil } = regular;
  const from = loggedUntil ? addDays(loggedUntil, 1) : startsOn;
  return occurrencesBetween(ruleOf({ ...regular, nextDue: startsOn }), startsOn, from, to, limit);
}

export function nextPayday(regular: RegularIncome): Day {
  return comingPaydays(regular, LAST_DAY, 1)[0] ?? LAST_DAY;
}

export function incomeToCome({ regularIncomes }: Records, month: Month): number {
  return regularIncomes.all().reduce((total, regular) => {
    const days = comingPaydays(regular, endOfMonth(month));
    return total + regular.amountMinor * days.filter((day) => day >= startOfMonth(month)).length;
  }, 0);
}

/** Each is dated on its payday, however much later the app is opened. */
export function logRegularIncome(records: Records, { now, newId }: ChangeContext): Records {
  return records.regularIncomes.all().reduce((current, regular) => {
    const { id: regularIncomeId, amountMinor, foreign, note } = regular;
    const paydays = comingPaydays(regular, now.today).filter(
      (day) => day >= oldestToLog(now.today),
    );
    const paid = paydays.map((date) => ({
      id: newId(),
      amountMinor,
      foreign,
      date,
      note,
      regularIncomeId,
      payday: date,
    }));
    if (paid.length === 0) return current;
    return {
      ...current,
      incomes: current.incomes.add(paid),
      regularIncomes: current.regularIncomes.put([{ ...regular, loggedUntil: paid.at(-1)!.date }]),
    };
  }, records);
}

export const lastPayday = new Summary('incomes', (incomes) =>
  latestDay(incomes, ({ payday }) => payday),
);

/** After a clock that was ahead: the paydays that it logged are still to come. */
export function rewindIncome(records: Records, { today }: Moment): Records {
  const early = lastPayday
    .batchesWhere(records, reaches(today))
    .flat()
    .filter(({ payday = today }) => payday > today)
    .map(({ id }) => id);
  const ahead = records.regularIncomes
    .filter(({ loggedUntil = today }) => loggedUntil > today)
    .map((regular) => ({ ...regular, loggedUntil: today }));
  return {
    ...deleteRecords(records, 'incomes', early),
    regularIncomes: records.regularIncomes.put(ahead),
  };
}

/** The regular income that a form makes, whose first payday is the form's date. */
export function regularFrom(
  { date, repeat, ...details }: IncomeDetails & { repeat: Cycle },
  id: string,
): RegularIncome {
  return {
    id,
    ...details,
    ...repeat,
    anchorDay: anchorDayOf(date, repeat.anchorDay),
    startsOn: date,
  };
}

function storeRegular(records: Records, regular: RegularIncome, context: ChangeContext): Records {
  const regularIncomes = records.regularIncomes.put([regular]);
  return logRegularIncome({ ...records, regularIncomes }, context);
}

/** Without an id, adds income. */
export function saveIncome(
  records: Records,
  { repeat, ...details }: IncomeDetails,
  id: string | undefined,
  context: ChangeContext,
): Records {
  const regular = repeat && regularFrom({ ...details, repeat }, context.newId());
  const savedId = id && findTransaction(records, id)?.id;
  if (regular && !savedId) return storeRegular(records, regular, context);
  const income: Income = {
    id: savedId || context.newId(),
    regularIncomeId: null,
    ...(savedId && records.incomes.get(savedId)),
    ...details,
    ...(regular && { regularIncomeId: regular.id }),
  };
  const next = {
    ...withoutOtherKinds(records, 'income', savedId),
    incomes: records.incomes.put([income]),
  };
  if (!regular) return next;
  const startsOn = nextPayday({ ...regular, loggedUntil: details.date });
  return storeRegular(next, { ...regular, startsOn }, context);
}

/** Changes the paydays to come, of which `date` is the next. `opened` is as its form found it. */
export function changeRegularIncome(
  records: Records,
  details: IncomeDetails & { repeat: Cycle },
  opened: RegularIncome,
  context: ChangeContext,
): Records {
  const { startsOn, loggedUntil } = records.regularIncomes.get(opened.id) ?? opened;
  const edited = { ...regularFrom(details, opened.id), loggedUntil };
  const sameDays =
    details.date === nextPayday(opened) &&
    isSameData(ruleOf({ ...edited, nextDue: startsOn }), ruleOf({ ...opened, nextDue: startsOn }));
  return storeRegular(records, sameDays ? { ...edited, startsOn } : edited, context);
}
