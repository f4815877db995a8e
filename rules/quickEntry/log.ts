import { toVitalDraft, type VitalDraft } from '@/rules/health/draft';
import { lastUnit } from '@/rules/health/readings';
import { UNITS_OF } from '@/rules/health/units';
import type { MoneyStyle } from '@/rules/money/amount';
import { foreignCurrencyWarning } from '@/rules/money/currency';
import { suggestCategory } from '@/rules/money/expenses';
import { currencyCode, latestRates } from '@/rules/money/foreign';
import { FIRST_CATEGORIES, OTHER_CATEGORY_ID } from '@/rules/money/schema';
import {
  rateText,
  toTransactionDraft,
  type TransactionDraft,
} from '@/rules/money/transactionDraft';
import type { Records } from '@/rules/records/records';
import type { TextRange } from '@/rules/textRanges';
import type { Day } from '@/rules/time/days';
import { type Clock, dayOf, type LocalTime, minutesBetween } from '@/rules/time/localTime';
import { isPastSpending, readExpense, readMoneyIn, usualCategory } from '@/rules/typing/expenses';
import { isAhead, readPast } from '@/rules/typing/past';
import type { ZonedInstant } from '@/rules/typing/phrase';
import { LONGEST_LINE, readLine } from '@/rules/typing/readLine';
import { readVital } from '@/rules/typing/vitals';

/** The types that record something, where the other five plan it. */
export const LOG_TYPES = ['expense', 'reading', 'note'] as const;
export type LogType = (typeof LOG_TYPES)[number];

const NOTE_OPENING =
  /^\s*(?:note(?: to self)?(?: ?:| [–—-])|note to self\b,?|make a note(?: that\b|:)|(?=idea:))\s*/i;

const JUST_NOW_MINUTES = 3 * 60;

const PRICE_OR_TIME = / ((?:0?[6-9]|1\d|2[0-3])\.(?:[0-5]0|[14]5))\s*$/;

export interface EntryContext extends MoneyStyle {
  now: LocalTime;
  /** The user's day, if it has outlasted its date. */
  today?: Day;
  dayEnd?: Clock;
  moment?: ZonedInstant;
  records: Records;
}

/** What was set by hand. */
export interface LogChoices {
  type?: LogType;
  /** The type itself was tapped, so it holds for the next line too. */
  byTap?: boolean;
  expense?: Partial<TransactionDraft>;
  reading?: Partial<VitalDraft>;
}

/** The draft of that type's own form, and the words of the line that filled it. */
export type Log = { marks: TextRange[] } & (
  | { type: 'expense'; draft: TransactionDraft }
  | { type: 'reading'; draft: VitalDraft }
  | { type: 'note'; draft: { body: string } }
);

interface LogSetting extends EntryContext {
  today: Day;
  chosen: LogChoices;
  /** An earlier day that the planner was showing. */
  otherwise?: Day;
}

function tidy(text: string): string {
  return text.length > LONGEST_LINE ? '' : text.trim().replace(/\s+/g, ' ').replace(/[.!]$/, '');
}

function marksOf(text: string, phrases: string[]): TextRange[] {
  return phrases
    .map((words) => ({ start: text.indexOf(words), end: text.indexOf(words) + words.length }))
    .filter(({ start, end }) => start >= 0 && end > start)
    .sort((a, b) => a.start - b.start)
    .filter(({ start }, index, all) => all.slice(0, index).every(({ end }) => end <= start));
}

/** With a day to come or a repeat, a line says what to do and not what was done. */
function isPlanned(words: string, now: LocalTime): boolean {
  return readLine(words, now).parts.length > 0;
}

/** "Coffee 2.50 at 2am", typed at half past, is not a plan for tomorrow. */
function namesJustNow(line: string, setting: LogSetting): boolean {
  const past = readPast(line, { ...setting, done: true });
  if (!past?.words[0] || past.day) return false;
  const minutes = minutesBetween(past.at, setting.now);
  return minutes >= 0 && minutes <= JUST_NOW_MINUTES;
}

function expenseIn(text: string, setting: LogSetting): Log | null {
  const { chosen, records, now, today } = setting;
  const line = tidy(text);
  const done = !!chosen.type || isPastSpending(line) || namesJustNow(line, setting);
  const past = readPast(line, { ...setting, done });
  const typed =
    past && (readMoneyIn(past.rest, setting) ?? readExpense(past.rest, setting, !!chosen.type));
  if (!chosen.type && (!typed || (!isPastSpending(past.rest) && isPlanned(past.rest, now))))
    return null;
  const note = typed?.note ?? (past?.words[0] ? past.rest : text);
  const usual = FIRST_CATEGORIES.find(
    ({ id, name }) => id === usualCategory(note) && records.categories.get(id)?.name === name,
  );
  const categoryId = suggestCategory(records, note) ?? usual?.id ?? OTHER_CATEGORY_ID;
  const isForeign = typed && foreignCurrencyWarning(typed.currency, setting.currencySymbol);
  const currency = isForeign ? currencyCode(typed.currency) : null;
  const given = { amountMinor: typed?.amountMinor, note, categoryId, date: past?.day ?? today };
  return {
    type: 'expense',
    marks: marksOf(text, [typed?.words ?? '', ...(past?.words ?? [])]),
    draft: {
      ...toTransactionDraft({ ...given, kind: typed?.kind }, setting),
      ...(currency && { currency, rate: rateText(latestRates(records).get(currency), setting) }),
      ...chosen.expense,
    },
  };
}

function readingIn(text: string, setting: LogSetting): Log | null {
  const { chosen, records, now, decimalMark } = setting;
  // "Sleep 8 hours tonight" is a resolution.
  const done = !!chosen.type || !/\bsleep\b/i.test(text);
  const past = readPast(tidy(text), { ...setting, done, timed: true });
  const rest = past?.rest ?? '';
  // Once the vital is chosen, its figure is enough.
  const typed =
    readVital(rest, decimalMark) ??
    (chosen.type && readVital(`${chosen.reading?.type ?? 'bp'} ${rest}`, decimalMark));
  if (!chosen.type && (!typed || isAhead(past?.at ?? now, now) || isPlanned(typed.remark, now)))
    return null;
  const { vital, remark = past?.words[0] ? rest : text } = typed ?? {};
  const type = chosen.reading?.type ?? vital?.type ?? 'bp';
  // Last night's sleep is this morning's reading.
  const at = !past || (type === 'sleep' && /last night/i.test(text)) ? now : past.at;
  const context = [vital?.context, remark].filter(Boolean).join(' ');
  const unit =
    [chosen.reading?.unit, vital?.unit].find((each) =>
      UNITS_OF[type].some((own) => own === each),
    ) ?? lastUnit(records, type);
  const figures = typed ? rest.slice(0, rest.length - remark.length).trim() : '';
  return {
    type: 'reading',
    marks: marksOf(text, [figures, ...(past?.words ?? [])]),
    draft: {
      ...toVitalDraft({ ...vital, type, unit, at, context }, decimalMark),
      ...chosen.reading,
      unit,
    },
  };
}

function noteIn(text: string, { chosen }: LogSetting): Log | null {
  const match = NOTE_OPENING.exec(text) ?? /^\s*NOTE +(?=.*[a-z])/.exec(text);
  if (!match && !chosen.type) return null;
  const [opening = ''] = match ?? [];
  return {
    type: 'note',
    marks: marksOf(text, [opening.trim()]),
    draft: { body: text.slice(opening.length) },
  };
}

/** A word on what the line may have meant, and the record does not say. */
export function logHint(
  line: string,
  log: Log,
  chosen: LogChoices,
  now: LocalTime,
): string | undefined {
  if (log.type === 'note') return undefined;
  const { parts, unused } = readLine(
    log.type === 'expense' ? log.draft.note : log.draft.context,
    now,
  );
  const words = parts[0]?.words ?? unused;
  if (words && line.includes(words)) return `“${words}” was not read as a date or time.`;
  const clock =
    log.type === 'expense' && !chosen.type && !isPastSpending(line) && PRICE_OR_TIME.exec(line);
  return clock ? `If ${clock[1]} is a time, tap Event or Appointment.` : undefined;
}

const READERS = { note: noteIn, reading: readingIn, expense: expenseIn };

/** The line as the chosen type, or else as the note, reading or expense that it plainly is. */
export function readLog(
  text: string,
  chosen: LogChoices,
  context: EntryContext,
  shownDay?: Day,
): Log | null {
  const today = context.today ?? dayOf(context.now);
  const otherwise = shownDay && shownDay < today ? shownDay : undefined;
  const setting = { ...context, today, chosen, otherwise };
  if (chosen.type) return READERS[chosen.type](text, setting);
  if (!text) return null;
  // On a day to come, a price is something to pay.
  if (shownDay && shownDay > dayOf(context.now)) return noteIn(text, setting);
  return noteIn(text, setting) ?? readingIn(text, setting) ?? expenseIn(text, setting);
}
