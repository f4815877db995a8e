import { documentsOf } from '@/rules/attachments/links';
import { groupBy } from '@/rules/groupBy';
import { lastUnit } from '@/rules/health/readings';
import type { LabSummary } from '@/rules/health/schema';
import { trendOf } from '@/rules/health/trend';
import { VITAL_TYPES } from '@/rules/health/units';
import { DISCLAIMER } from '@/rules/health/wording';
import type { Records } from '@/rules/records/records';
import { reminderHistory } from '@/rules/reminders/history';
import { titleAt } from '@/rules/reminders/titles';
import { earlier, FIRST_DAY } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { chosenEntries, entriesIn, historyEnd, type ReportChoice, tablesOf } from './contents';
import { type Html, markup } from './html';
import { reminderSection, remindersSummary } from './reminderSection';
import { type ReportConventions, STYLE } from './style';
import { vitalSection } from './vitalSection';

export interface Report {
  /** For the file, without an extension. */
  name: string;
  html: string;
}

function labSection(records: Records, labs: LabSummary[]): Html {
  const articles = labs.map(({ id, title, date, summary }) => {
    const attached = documentsOf(records, { kind: 'labSummaries', id });
    return markup`
      <h3>${title} <small>${formatDay(date, 'short')}</small></h3>
      <p class="written">${summary}</p>
      ${attached.map(({ name }) => markup`<p class="quiet">Document, not included here: ${name}</p>`)}`;
  });
  return markup`<section><h2>Lab summaries</h2>${articles}</section>`;
}

/** The report for the doctor, as one page of HTML that loads nothing. */
export function writeReport(
  records: Records,
  choice: ReportChoice,
  conventions: ReportConventions,
  now: Moment,
): Report {
  const asked = choice.period;
  const entries = chosenEntries(entriesIn(records, asked, now.local), choice);
  const tables = tablesOf(records, entries, choice);
  const types = VITAL_TYPES.filter((type) => entries[type].length > 0);
  const histories = entries.reminders.flatMap((reminder) => {
    const history = reminderHistory(records, reminder, asked.from, historyEnd(asked, now.local));
    const byTitle = groupBy(history.reverse(), ({ slot }) => titleAt(reminder, slot));
    return [...byTitle].map(([title, rows]) => ({ title, rows }));
  });

  const firstEntry = [
    ...types.map((type) => entries[type][0]?.at),
    ...histories.map(({ rows }) => rows[0]?.slot),
    entries.labs[0]?.date,
  ]
    .filter((time) => time !== undefined)
    .map(dayOf)
    .reduce(earlier, asked.to);
  const period = asked.from === FIRST_DAY ? { ...asked, from: firstEntry } : asked;
  const trends = types.map((type) =>
    trendOf(
      { type, unit: lastUnit(records, type), period, readings: entries[type] },
      conventions.weekStart,
    ),
  );

  const name = `Health report ${period.from} to ${period.to}`;
  const dates = `${formatDay(period.from, 'short')} – ${formatDay(period.to, 'short')}`;
  const page = markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${name}</title>
        ${STYLE}
      </head>
      <body>
        <h1>Health report</h1>
        <p class="lead">${joinDetails(choice.name.trim(), dates)}</p>
        <p class="quiet">Self-recorded in Daykeep. Made on ${formatDay(now.calendarDay, 'short')}. ${DISCLAIMER}</p>
        ${histories.length > 1 && remindersSummary(histories)}
        ${trends.map((trend) => vitalSection(trend, tables, conventions))}
        ${entries.labs.length > 0 && labSection(records, entries.labs)}
        ${histories.map((history) => reminderSection(history, tables, conventions.clock24))}
      </body>
    </html>`;
  return { name, html: page.markup };
}
