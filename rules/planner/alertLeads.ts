import { DAY_MINUTES } from '@/constants/durations';
import type { EntryKind } from '@/rules/agenda/entry';
import { formatMinutes } from '@/rules/time/wording';
import { capitalize, countOf } from '@/rules/words';

const WEEK_MINUTES = 7 * DAY_MINUTES;
const DAY_LEADS = [1, 2, 7, 14, 28].map((days) => days * DAY_MINUTES);
const SHORT_LEAD = 10;
const TIME_TO_GET_THERE = 60;

/** The minutes of notice that the forms offer. */
export function alertLeadChoices(allDay: boolean): number[] {
  return allDay ? [0, ...DAY_LEADS] : [0, 5, 10, 15, 30, 60, 120, ...DAY_LEADS];
}

/** The notice that an item gets when its alert is switched on, `minutesAway` before it starts. */
export function usualLeads(type: EntryKind, allDay: boolean, minutesAway: number): number[] {
  if (type !== 'appointment') return [type === 'event' && !allDay ? SHORT_LEAD : 0];
  if (allDay) return [0, DAY_MINUTES];
  return [minutesAway > TIME_TO_GET_THERE ? TIME_TO_GET_THERE : SHORT_LEAD, DAY_MINUTES];
}

function describeNotice(minutes: number): string {
  if (minutes % WEEK_MINUTES === 0) return countOf(minutes / WEEK_MINUTES, 'week');
  if (minutes % DAY_MINUTES === 0) return countOf(minutes / DAY_MINUTES, 'day');
  return minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : formatMinutes(minutes);
}

/** "At the time", or "1 day and 1 hour before". */
export function describeAlertLeads(leads: number[], allDay: boolean): string {
  const notices = leads
    .filter(Boolean)
    .sort((a, b) => b - a)
    .map(describeNotice);
  const parts = notices.map((notice, i) =>
    i === notices.length - 1 ? `${notice} before` : notice,
  );
  if (leads.includes(0)) parts.push(allDay ? 'on the day' : 'at the time');
  const last = parts.pop() ?? '';
  return capitalize(parts.length > 0 ? `${parts.join(', ')} and ${last}` : last);
}
