import type { MoneyStyle } from '@/rules/money/amount';
import { foreignCurrencyWarning } from '@/rules/money/currency';
import type { Expense } from '@/rules/money/schema';
import { addDays, type Day, weekdayOf } from '@/rules/time/days';
import { atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { dayNamed, NAMED_DATE } from './calendar';
import { isPastSpending, readExpense } from './expenses';
import { LONGEST_LINE, readLine } from './readLine';
import { simplify } from './title';
import { readVital, type TypedVital } from './vitals';
import { DAY_PART, FULL_WEEKDAY, WEEKDAY, weekdaysIn } from './vocabulary';

/** A line that belongs in another form, and what to fill that form with. */
export type Offer =
  | { kind: 'expense'; prefill: Pick<Expense, 'amountMinor' | 'note' | 'date'>; warning?: string }
  | { kind: 'reading'; prefill: TypedVital };

const LATELY = `today|this ${DAY_PART}|yesterday(?: ${DAY_PART})?|last night|last ${WEEKDAY}`;
const PLAINLY_PAST = new RegExp(`(?:^|,? )(${LATELY})(?=$|[ ,:])[,:]?`, 'i');
const PAST_IF_SPENT = new RegExp(` (on ${WEEKDAY}|${FULL_WEEKDAY}|(?:on )?${NAMED_DATE})$`, 'i');

function pastDay(words: string, today: Day): Day | null {
  if (/^(?:today|this)/.test(words)) return today;
  if (/^yesterday|night$/.test(words)) return addDays(today, -1);
  const [weekday] = weekdaysIn(words);
  if (weekday === undefined) return dayNamed(words.replace(/^on /, ''), today, true);
  const back = (weekdayOf(today) - weekday + 7) % 7;
  return addDays(today, back === 0 && words.startsWith('last') ? -7 : -back);
}

export function readOffer(
  text: string,
  now: LocalTime,
  style: MoneyStyle,
  today = dayOf(now),
): Offer | null {
  if (text.length > LONGEST_LINE || !/\d|slept/i.test(text)) return null;
  const whole = text.trim().replace(/\s+/g, ' ').replace(/[.!]$/, '');
  const when =
    PLAINLY_PAST.exec(whole) ?? (isPastSpending(whole) ? PAST_IF_SPENT.exec(whole) : null);
  const date = when ? pastDay(simplify(when[1]!), today) : today;
  if (!date) return null;
  const line = when ? whole.replace(when[0], '').trim() : whole;

  const vital = readVital(simplify(line), style.decimalMark);
  if (vital) {
    // Last night's sleep is this morning's reading.
    const current = date === today || (vital.type === 'sleep' && /last night/i.test(whole));
    return {
      kind: 'reading',
      prefill: current ? vital : { ...vital, at: atClock(date, clockOf(now)) },
    };
  }
  const expense = readExpense(line, style);
  // With a day to come or a repeat, it is something to pay and not something paid.
  if (!expense || (!isPastSpending(line) && readLine(line, now).parts.length > 0)) return null;
  const { currency, ...prefill } = expense;
  const warning = foreignCurrencyWarning(currency, style.currencySymbol);
  return { kind: 'expense', prefill: { ...prefill, date }, warning };
}
