import type { AlertText, AlertWording } from '@/rules/agenda/entry';
import type { Occurrence } from '@/rules/agenda/schema';
import type { Day } from '@/rules/time/days';
import { clockOf, dayOf, hasClock, type LocalTime } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';

const PRIVATE_TITLES: Record<Occurrence['source'], string> = {
  reminder: 'Reminder',
  item: 'Something is planned',
  habit: 'Habit reminder',
  bill: 'A bill is due',
  expiry: 'A document expires',
  cancelBy: 'A membership needs an answer',
  refill: 'Reminder',
};

/** "Fri 8 Jan at 20:00". Never "today": an alert may be read days after it rang. */
export function describeWhen(when: Day | LocalTime, { at, clock }: AlertWording): string {
  const day = formatDay(dayOf(when), 'medium', at.today);
  return hasClock(when) ? `${day} at ${clock(clockOf(when))}` : day;
}

/** The names go in the body, which a phone shows whole. */
export function sharedText(
  doses: AlertText[],
  { slot }: Occurrence,
  wording: AlertWording,
): AlertText {
  return {
    when: slot,
    title: `${doses.length} medicines, ${describeWhen(slot, wording)}`,
    body: joinDetails(...doses.map(({ title, dose }) => (dose ? `${title}: ${dose}` : title))),
  };
}

/** Says only what kind of thing is due, and when. */
export function privateText(
  text: AlertText,
  { source }: Occurrence,
  wording: AlertWording,
  count: number,
): AlertText {
  const body = joinDetails(describeWhen(text.when, wording), 'Open Daykeep to see it');
  return { ...text, title: count > 1 ? `${count} reminders` : PRIVATE_TITLES[source], body };
}
