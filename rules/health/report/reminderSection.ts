import type { DecimalMark } from '@/rules/decimals';
import { groupBy } from '@/rules/groupBy';
import { amountAt } from '@/rules/medicines/dose';
import { wasAsNeeded } from '@/rules/medicines/overview';
import { describeAmount } from '@/rules/medicines/wording';
import type { Records } from '@/rules/records/records';
import { type HistoryRow, reminderHistory } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsBetween } from '@/rules/reminders/slots';
import { titleAt } from '@/rules/reminders/titles';
import { oneAStep, type Steps } from '@/rules/steps';
import { addDays, type Day, dayInMonth, earlier, later, monthOf } from '@/rules/time/days';
import {
  atClock,
  clockOf,
  dayOf,
  END_OF_DAY,
  FIRST_TIME,
  type LocalTime,
} from '@/rules/time/localTime';
import { formatClock, formatDay, formatMonth } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import type { Tables } from './contents';
import { type Content, type Html, longTable, markup, table } from './html';

const ANSWERS = ['Done', 'Skipped', 'Not recorded'];
const DAYS_PER_STEP = 60;

type DoseRow = HistoryRow & { dose?: string };

export interface TitledHistory {
  title: string;
  kind: 'Reminder' | 'Medicine' | 'As needed';
  /** From the earliest; never empty. */
  rows: DoseRow[];
}

/** One history for each title that the reminder has had, with what was taken as needed apart. */
export function* historiesOf(
  records: Records,
  reminder: Reminder,
  from: Day,
  to: LocalTime,
  decimalMark: DecimalMark,
): Steps<TitledHistory[]> {
  const [firstDue = to] = slotsBetween(records, reminder, FIRST_TIME, to, 1);
  const [firstMarked = monthOf(dayOf(to))] = records.occurrenceMarks.months();
  const first = later(from, earlier(dayOf(firstDue), dayInMonth(firstMarked, 1)));
  const usualKind = reminder.dose ? 'Medicine' : 'Reminder';
  const histories = new Map<string, TitledHistory>();
  for (let day = first; day <= dayOf(to); day = addDays(day, DAYS_PER_STEP)) {
    yield;
    const last = earlier(to, atClock(addDays(day, DAYS_PER_STEP - 1), END_OF_DAY));
    for (const row of reminderHistory(records, reminder, day, last).reverse()) {
      const [title, amount] = [titleAt(reminder, row.slot), amountAt(records, reminder, row.slot)];
      const kind = wasAsNeeded(records, reminder, row) ? 'As needed' : usualKind;
      const history = histories.get(kind + title) ?? { title, kind, rows: [] };
      history.rows.push({ ...row, dose: amount && describeAmount(amount, decimalMark) });
      histories.set(kind + title, history);
    }
  }
  return [...histories.values()];
}

/** Splits a history wherever the dose changed. */
function stretchesOf(rows: DoseRow[]): DoseRow[][] {
  const starts = rows.flatMap(({ dose }, i) => (i === 0 || dose !== rows[i - 1]!.dose ? i : []));
  return starts.map((start, i) => rows.slice(start, starts[i + 1]));
}

/** No answer says nothing about whether it was done, so it is never called missed. */
function answerOf({ slot, mark }: HistoryRow, clock24: boolean): string {
  if (!mark) return 'not recorded';
  if (mark.state === 'skipped') return 'skipped';
  const [ticked, due] = [dayOf(mark.at), dayOf(slot)];
  const day = ticked === due ? '' : `${formatDay(ticked, 'short', due)} `;
  return `done, ${mark.filledIn ? 'ticked' : 'recorded as'} ${day}${formatClock(clockOf(mark.at), clock24)}`;
}

function tally(history: HistoryRow[]): [done: number, skipped: number, unrecorded: number] {
  const count = (state?: string): number =>
    history.filter(({ mark }) => mark?.state === state).length;
  return [count('done'), count('skipped'), count()];
}

function* daysTable(title: string, history: DoseRow[], clock24: boolean): Steps<Html> {
  const doseChanged = stretchesOf(history).length > 1;
  yield;
  const days = [...groupBy(history, ({ slot }) => dayOf(slot))];
  const headings = ['Date', markup`${title}<br><small>time due and answer</small>`];
  return yield* longTable('days', headings, days, ([day, due]) => [
    formatDay(day, 'medium'),
    due.map(
      (row) =>
        markup`<span class="answer"><b>${formatClock(clockOf(row.slot), clock24)}</b> ${joinDetails(doseChanged && row.dose, answerOf(row, clock24))}</span> `,
    ),
  ]);
}

function* monthsTable(title: string, history: HistoryRow[]): Steps<Html> {
  const months = [...groupBy(history, ({ slot }) => monthOf(dayOf(slot)))];
  const rows = yield* oneAStep(months, ([month, due]) => [
    formatMonth(month),
    due.length,
    ...tally(due),
  ]);
  return table('months', ['Month', markup`${title}<br><small>times due</small>`, ...ANSWERS], rows);
}

function* asNeededTable(
  title: string,
  history: DoseRow[],
  tables: Tables,
  clock24: boolean,
): Steps<Html> {
  if (tables === 'months') {
    const months = [...groupBy(history, ({ slot }) => monthOf(dayOf(slot)))];
    const counts = months.map(([month, taken]) => [formatMonth(month), taken.length]);
    return table('months', ['Month', `${title}, times taken`], counts);
  }
  return yield* longTable('days', ['Date', 'Time', title], history, ({ mark, dose }) => [
    formatDay(dayOf(mark!.at), 'medium'),
    formatClock(clockOf(mark!.at), clock24),
    dose,
  ]);
}

/** One line for each dose, in the order they were taken, so that a doctor need not leaf through the tables. */
export function* remindersSummary(histories: TitledHistory[]): Steps<Content> {
  const lines: Content[][] = [];
  for (const { title, rows: history } of histories.filter(({ kind }) => kind !== 'As needed')) {
    yield;
    for (const rows of stretchesOf(history))
      lines.push([
        joinDetails(title, rows[0]!.dose),
        ...[rows[0]!, rows.at(-1)!].map(({ slot }) => formatDay(dayOf(slot), 'short')),
        rows.length,
        ...tally(rows),
      ]);
  }
  const headings = ['Name and dose', 'From', 'To', 'Times due', ...ANSWERS];
  return (
    lines.length > 1 &&
    markup`<section><h2>Medicines and reminders</h2>${table('summary', headings, lines)}</section>`
  );
}

export function* reminderSection(
  { title, kind, rows: history }: TitledHistory,
  tables: Tables,
  clock24: boolean,
): Steps<Html> {
  yield;
  const [done, skipped, unrecorded] = tally(history);
  yield;
  if (kind === 'As needed')
    return markup`
      <section>
        <h2>${title} <small>${kind}, taken ${countOf(done, 'time')}</small></h2>
        ${yield* asNeededTable(title, history, tables, clock24)}
      </section>`;
  return markup`
    <section>
      <h2>${title} <small>${kind}, due ${countOf(history.length, 'time')}: ${done} done, ${skipped} skipped, ${unrecorded} not recorded</small></h2>
      ${yield* tables === 'months' ? monthsTable(title, history) : daysTable(title, history, clock24)}
    </section>`;
}
