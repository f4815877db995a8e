import { type AgendaSource, MORNING_ALERT } from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { describeWhen } from '@/rules/alerts/wording';
import type { Records } from '@/rules/records/records';
import { addDays, compareText, type Day } from '@/rules/time/days';
import { atClock } from '@/rules/time/localTime';
import { toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { describeCycle } from './cycle';
import { SOON_DAYS } from './dueSoon';
import type { Bill } from './schema';

/** A membership with a free trial or a cancel-by date, which is neither cancelled nor kept yet. */
export type Undecided = Bill & Required<Pick<Bill, 'cancelBy'>>;

export function isUndecided(bill: Bill): bill is Undecided {
  return bill.active && bill.cancelBy !== undefined;
}

/** Today asks from a week ahead, or from the first alert, until it has an answer. */
export function membershipsToDecide({ bills }: Records, today: Day): Undecided[] {
  return bills
    .all()
    .filter(isUndecided)
    .filter(
      (bill) => bill.cancelBy.day <= addDays(today, Math.max(SOON_DAYS, bill.remindDaysBefore)),
    )
    .sort((a, b) => compareText(a.cancelBy.day, b.cancelBy.day));
}

export const cancelBySource: AgendaSource<DayOccurrence> = {
  entriesBetween: () => [],

  // Done does not say which way it went, so it opens the app to ask.
  setState: (records) => records,

  alertTimes({ bills }, { zone }) {
    return bills
      .all()
      .filter(isUndecided)
      .map(({ id, cancelBy: { day }, remindDaysBefore }) =>
        // Also on the eve, since on the day itself the money may already be gone.
        [...new Set([remindDaysBefore, 1])].map((notice) => ({
          occurrence: { source: 'cancelBy', id, slot: day },
          fireAt: toInstant(atClock(addDays(day, -notice), MORNING_ALERT), zone),
        })),
      );
  },

  alertText({ bills }, { id, slot }, wording) {
    const bill = bills.get(id);
    if (!bill || !isUndecided(bill) || bill.cancelBy.day !== slot) return null;
    const body = joinDetails(
      `${bill.cancelBy.freeTrial ? 'Free trial ends' : 'Cancel by'} ${describeWhen(slot, wording)}`,
      `then ${wording.money(bill.amountMinor)} ${describeCycle(bill)}`,
    );
    return { title: `${bill.name}: cancel or keep?`, body, when: slot };
  },
};
