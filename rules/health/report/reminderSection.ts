import { groupBy } from '@/rules/groupBy';
import type { HistoryRow } from '@/rules/reminders/history';
import { monthOf } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { formatClock, formatDay, formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import type { Tables } from './contents';
import { type Html, markup, table } from './html';

const ANSWERS = ['Done', 'Skipped', 'Not recorded'];

interface TitledHistory {
  title: string;
  /** From the earliest; never empty. */
  rows: HistoryRow[];
}

/** No answer says nothing about whether it was done, so it is never called missed. */
function answerOf({ slot, mark }: HistoryRow, clock24: boolean): string {
  if (!mark) return 'not recorded';
  if (mark.state === 'skipped') return 'skipped';
  const [ticked, due] = [dayOf(mark.at), dayOf(slot)];
  const day = ticked === due ? '' : `${formatDay(ticked, 'short', due)} `;
  return `done, ticked ${day}${formatClock(clockOf(mark.at), clock24)}`;
}

function tally(history: HistoryRow[]): [done: number, skipped: number, unrecorded: number] {
  const count = (state?: string): number =>
    history.filter(({ mark }) => mark?.state === state).length;
  return [count('done'), count('skipped'), count()];
}

function daysTable(title: string, history: HistoryRow[], clock24: boolean): Html {
  const rows = [...groupBy(history, ({ slot }) => dayOf(slot))].map(([day, due]) => [
    formatDay(day, 'medium'),
    due.map(
      (row) =>
        markup`<span class="answer"><b>${formatClock(clockOf(row.slot), clock24)}</b> ${answerOf(row, clock24)}</span> `,
    ),
  ]);
  return table('days', ['Date', markup`${title}<br><small>time due and answer</small>`], rows);
}

function monthsTable(title: string, history: HistoryRow[]): Html {
  const rows = [...groupBy(history, ({ slot }) => monthOf(dayOf(slot)))].map(([month, due]) => [
    formatMonth(month),
    due.length,
    ...tally(due),
  ]);
  return table('months', ['Month', markup`${title}<br><small>times due</small>`, ...ANSWERS], rows);
}

/** One line for each, so that a doctor sees every medicine without leafing through their tables. */
export function remindersSummary(histories: TitledHistory[]): Html {
  const lines = histories.map(({ title, rows }) => [
    title,
    ...[rows[0]!, rows.at(-1)!].map(({ slot }) => formatDay(dayOf(slot), 'short')),
    rows.length,
    ...tally(rows),
  ]);
  const headings = ['Reminder', 'From', 'To', 'Times due', ...ANSWERS];
  return markup`<section><h2>Reminders</h2>${table('summary', headings, lines)}</section>`;
}

export function reminderSection(
  { title, rows: history }: TitledHistory,
  tables: Tables,
  clock24: boolean,
): Html {
  const [done, skipped, unrecorded] = tally(history);
  return markup`
    <section>
      <h2>${title} <small>Reminder, due ${countOf(history.length, 'time')}: ${done} done, ${skipped} skipped, ${unrecorded} not recorded</small></h2>
      ${tables === 'months' ? monthsTable(title, history) : daysTable(title, history, clock24)}
    </section>`;
}
