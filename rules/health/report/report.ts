import { documentsOf } from '@/rules/attachments/links';
import type { DecimalMark } from '@/rules/decimals';
import { holds } from '@/rules/health/periods';
import { chartUnit } from '@/rules/health/readings';
import { chartsOfResults, type ResultChart } from '@/rules/health/results';
import type { LabSummary } from '@/rules/health/schema';
import { trendOf } from '@/rules/health/trend';
import { VITAL_TYPES } from '@/rules/health/units';
import { DISCLAIMER, labText } from '@/rules/health/wording';
import { currentMedicines } from '@/rules/medicines/overview';
import type { Records } from '@/rules/records/records';
import { mapInSteps, oneAStep, type Steps } from '@/rules/steps';
import { compareText, earlier, FIRST_DAY } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { chartOf } from './chart';
import { chosenEntries, entriesIn, historyEnd, type ReportChoice, tablesOf } from './contents';
import { type Html, markup } from './html';
import { averagesOverview, medicinesOverview, resultsOverview } from './overview';
import { historiesOf, reminderSection, remindersSummary } from './reminderSection';
import { type ReportConventions, STYLE } from './style';
import { vitalSection } from './vitalSection';

export interface Report {
  /** For the file, without an extension. */
  name: string;
  html: string;
}

function labSection(records: Records, labs: LabSummary[], mark: DecimalMark): Html {
  const articles = labs.map((lab) => {
    const { id, title, date } = lab;
    const attached = documentsOf(records, { kind: 'labSummaries', id });
    return markup`
      <h3>${title} <small>${formatDay(date, 'short')}</small></h3>
      <p class="written">${labText(lab, mark)}</p>
      ${attached.map(({ name }) => markup`<p class="quiet">Document, not included here: ${name}</p>`)}`;
  });
  return markup`<section><h2>Lab summaries</h2>${articles}</section>`;
}

function resultSection({ name, unit, period, line }: ResultChart, mark: DecimalMark): Html {
  return markup`<section class="together"><h2>${name} <small>${unit}</small></h2>${chartOf(name, period, [line], mark)}</section>`;
}

/** The report for the doctor, as HTML that loads nothing: an overview, and details from a new page. */
export function* writeReport(
  records: Records,
  choice: ReportChoice,
  conventions: ReportConventions,
  now: Moment,
): Steps<Report> {
  const asked = choice.period;
  const entries = chosenEntries(entriesIn(records, asked, now.local), choice);
  const tables = tablesOf(records, entries, choice);
  const types = VITAL_TYPES.filter((type) => entries[type].length > 0);
  const mark = conventions.decimalMark;
  const ofEach = yield* mapInSteps([...entries.medicines, ...entries.reminders], (each) =>
    historiesOf(records, each, asked.from, historyEnd(asked, now.local), mark),
  );
  const histories = ofEach.flat().sort((a, b) => compareText(a.rows[0]!.slot, b.rows[0]!.slot));

  const firstEntry = [
    ...types.map((type) => entries[type][0]?.at),
    ...histories.map(({ rows }) => rows[0]?.slot),
    entries.labs[0]?.date,
  ]
    .filter((time) => time !== undefined)
    .map(dayOf)
    .reduce(earlier, asked.to);
  const period = asked.from === FIRST_DAY ? { ...asked, from: firstEntry } : asked;
  const trends = yield* oneAStep(types, (type) =>
    trendOf(
      { type, unit: chartUnit(records, type), period, readings: entries[type] },
      conventions.weekStart,
    ),
  );

  const current = currentMedicines(records, now.today)
    .filter((medicine) => entries.medicines.includes(medicine))
    .map((medicine) => ({ medicine, histories: ofEach[entries.medicines.indexOf(medicine)]! }));
  const medicines = medicinesOverview(records, current, conventions, now.calendarDay);
  const averages = yield* averagesOverview(trends, conventions);
  const charts = entries.results.flatMap((results) =>
    chartsOfResults(results.filter(({ lab }) => holds(asked, lab.date))),
  );
  const hasOverview = current.length + trends.length + entries.results.length > 0;
  const details = [
    ...(yield* mapInSteps(trends, (trend) => vitalSection(trend, tables, conventions))),
    entries.labs.length > 0 && labSection(records, entries.labs, mark),
    ...(yield* oneAStep(charts, (chart) => resultSection(chart, mark))),
    yield* remindersSummary(histories),
    ...(yield* mapInSteps(histories, (history) =>
      reminderSection(history, tables, conventions.clock24),
    )),
  ].filter(Boolean);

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
        ${medicines}
        ${averages}
        ${resultsOverview(entries.results, conventions)}
        ${details.length > 0 && markup`<div class="${hasOverview && 'details'}">${details}</div>`}
      </body>
    </html>`;
  return { name, html: page.markup };
}
