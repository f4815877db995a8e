import { DAY_MINUTES } from '@/constants/durations';
import { formatMinutes } from '@/rules/time/wording';
import { countOf } from '@/rules/words';

const WEEK_MINUTES = 7 * DAY_MINUTES;
const DAY_LEADS = [DAY_MINUTES, 2 * DAY_MINUTES, WEEK_MINUTES];

/** The minutes of notice that the forms offer. */
export function alertLeadChoices(allDay: boolean): number[] {
  return allDay ? [0, ...DAY_LEADS] : [0, 5, 10, 15, 30, 60, 120, ...DAY_LEADS];
}

export function describeAlertLead(minutes: number, allDay: boolean): string {
  if (minutes === 0) return allDay ? 'On the day' : 'At the time';
  if (minutes % WEEK_MINUTES === 0) return `${countOf(minutes / WEEK_MINUTES, 'week')} before`;
  if (minutes % DAY_MINUTES === 0) return `${countOf(minutes / DAY_MINUTES, 'day')} before`;
  return `${minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : formatMinutes(minutes)} before`;
}
