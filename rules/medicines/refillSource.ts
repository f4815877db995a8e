import type { AgendaSource } from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { dayOf } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { allMedicines } from './dose';
import { refillAlertTime, supplyOf } from './stock';
import { describeRunningOut } from './wording';

/** Alerts once, on the first morning after a stock has run low. */
export const refillSource: AgendaSource<DayOccurrence> = {
  // A refill belongs to no day: Today lists it for as long as the stock is low.
  entriesBetween: () => [],

  // Only the user knows how much came, so Done opens the app to ask.
  setState: (records) => records,

  alertTimes(records, now) {
    return allMedicines(records).map(({ id, stock }) => {
      if (!stock?.lowSince) return [];
      const time = refillAlertTime(stock.lowSince);
      const [slot, fireAt] = [dayOf(time), toInstant(time, now.zone)];
      return [{ occurrence: { source: 'refill', id, slot }, fireAt }];
    });
  },

  alertText(records, { id, slot }, { at }) {
    const medicine = records.reminders.get(id);
    const lowSince = medicine?.stock?.lowSince;
    // Not from the day on which it rings, which would leave out the dose of the evening before.
    const supply = lowSince && supplyOf(records, medicine, userDayOf(lowSince, at));
    if (!medicine?.active || !supply) return null;
    return {
      title: `Refill ${medicine.title}`,
      body: describeRunningOut(supply, at.today),
      when: slot,
    };
  },
};
