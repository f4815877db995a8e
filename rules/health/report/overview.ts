import { averagesOf } from '@/rules/health/averages';
import type { DatedResult } from '@/rules/health/results';
import type { Trend } from '@/rules/health/trend';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading, formatResult } from '@/rules/health/wording';
import type { Medicine } from '@/rules/medicines/dose';
import { describeDose, describeSchedule } from '@/rules/medicines/wording';
import type { Records } from '@/rules/records/records';
import { oneAStep, type Steps } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { type Content, type Html, markup, table } from './html';
import type { TitledHistory } from './reminderSection';
import type { ReportConventions } from './style';

function dated(figure: string, day: Day): Html {
  return markup`${figure} <small>on ${formatDay(day, 'short')}</small>`;
}

function section(title: string, headings: string[], rows: Content[][]): Content {
  return (
    rows.length > 0 &&
    markup`<section><h2>${title}</h2>${table('overview', headings, rows)}</section>`
  );
}

export function medicinesOverview(
  records: Records,
  medicines: { medicine: Medicine; histories: TitledHistory[] }[],
  conventions: ReportConventions,
  today: Day,
): Content {
  function describeShare({ asNeeded }: Medicine, histories: TitledHistory[]): string {
    let [taken, due] = [0, 0];
    for (const { rows } of histories.filter(({ kind }) => asNeeded || kind !== 'As needed')) {
      taken += rows.filter(({ mark }) => mark?.state === 'done').length;
      due += rows.length;
    }
    if (asNeeded) return countOf(taken, 'time');
    // Rounded down, so that 100% means every dose.
    return due > 0 ? `${taken} of ${due} (${Math.floor((100 * taken) / due)}%)` : 'None due';
  }
  return section(
    'Current medicines',
    ['Medicine', 'Dose', 'Schedule', 'Recorded as taken'],
    medicines.map(({ medicine, histories }) => [
      markup`<b>${medicine.title}</b>`,
      describeDose(medicine.dose, today, conventions.decimalMark),
      describeSchedule(records, medicine, { ...conventions, today }),
      describeShare(medicine, histories),
    ]),
  );
}

export function* averagesOverview(
  trends: Trend[],
  { decimalMark }: ReportConventions,
): Steps<Content> {
  const rows = yield* oneAStep(trends, (trend) =>
    averagesOf(trend).map(({ of, readings, average }, i) => {
      const { type, series } = trend;
      const latest = readings.at(-1)!;
      const name = i === 0 && markup`<b>${VITAL_NAMES[type]}</b>${type === 'bp' && ', mmHg'}`;
      const figure = markup`<b>${formatReading(average, decimalMark)}</b>`;
      if (type === 'sleep')
        return [
          name,
          markup`A day <small>(${countOf(series[0]!.count, 'day')})</small>`,
          figure,
          '',
        ];
      return [
        name,
        markup`${of ?? 'All'} <small>(${countOf(readings.length, 'reading')})</small>`,
        figure,
        dated(formatReading(latest, decimalMark), dayOf(latest.at)),
      ];
    }),
  );
  return section('Averages', ['Vital', 'Of', 'Average', 'Latest'], rows.flat());
}

export function resultsOverview(
  names: DatedResult[][],
  { decimalMark }: ReportConventions,
): Content {
  const rows = names.map((results) => {
    const [latest, before] = [results[0]!, results[1]];
    return [
      markup`<b>${latest.name}</b>`,
      formatDay(latest.lab.date, 'short'),
      markup`<b>${formatResult(latest, decimalMark)}</b>`,
      before && dated(formatResult(before, decimalMark), before.lab.date),
    ];
  });
  return section('Latest results', ['Test', 'Date', 'Result', 'The one before'], rows);
}
