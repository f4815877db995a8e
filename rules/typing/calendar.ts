import type * as Chrono from 'chrono-node/en';
import { addMonths, type Day, isDay, makeDay, monthOf, twoDigits } from '@/rules/time/days';
import { MONTH, ORDINAL } from './vocabulary';

export const DATE_NUMBER = String.raw`(?:${ORDINAL}|\d{1,2})`;
export const YEAR = String.raw`(?:,? 20\d\d)?`;
export const DAY_THEN_MONTH = `(?:the )?${DATE_NUMBER}(?: of | ?)${MONTH}${YEAR}`;
export const MONTH_THEN_DAY = String.raw`${MONTH}\.?(?: the | ?)${DATE_NUMBER}(?! ?[ap]\.?m\b)${YEAR}`;
export const NAMED_DATE = `(?:${DAY_THEN_MONTH}|${MONTH_THEN_DAY})`;

function chrono(): typeof Chrono {
  // Required here and not imported, so that launch does not pay for building its parsers.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('chrono-node/en') as typeof Chrono;
}

/**
 * The day that some words name: the next such day, or with `nearest` the closest either way.
 * chrono sees only words known to be a date, since on a whole title it finds one in "sun cream".
 */
export function dayNamed(words: string, today: Day, nearest = false): Day | null {
  const text = words.replace(/\bthe /g, '').replace(/\bweds\b/, 'wed');
  // Noon in UTC keeps the phone's zone and its clock changes out of the sum.
  const reference = { instant: new Date(`${today}T12:00Z`), timezone: 0 };
  const [result] = chrono().casual.parse(text, reference, { forwardDate: !nearest });
  if (result?.text !== text) return null;
  const { start } = result;
  const day = makeDay(start.get('year')!, start.get('month')!, start.get('day')!);
  return isDay(day) ? day : null;
}

/** The next day, from today, that has this number in its month. */
export function nextDayNumbered(date: number, today: Day): Day | null {
  const days = [0, 1, 2].map((ahead) => `${addMonths(monthOf(today), ahead)}-${twoDigits(date)}`);
  return days.filter(isDay).find((day) => day >= today) ?? null;
}
