import { averagesOf } from '@/rules/health/averages';
import type { DatedResult } from '@/rules/health/results';
import type { Trend } from '@/rules/health/trend';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading, formatResult } from '@/rules/health/wording';
import type { Medicine } from '@/rules/medicines/dose';
import { shareTaken } from '@/rules/medicines/overview';
import { describeDose, describeSchedule } from '@/rules/medicines/wording';
import type { Records } from '@/rules/records/records';
import { reminderHistory } from '@/rules/reminders/history';
import type { Day, Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { historyEnd } from './contents';
import { type Content, type Html, markup, table } from './html';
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
  medicines: Medicine[],
  period: Period,
  conventions: ReportConventions,
  { local, calendarDay: today }: Moment,
): Content {
  function describeShare(medicine: Medicine): string {
    if (medicine.asNeeded) {
      const rows = reminderHistory(records, medicine, period.from, historyEnd(period, local));
      return countOf(rows.filter(({ mark }) => mark?.state === 'done').length, 'time');
    }
    const { taken, due } = shareTaken(records, medicine, period, local);
    // Rounded down, so that 100% means every dose.
    return due > 0 ? `${taken} of ${due} (${Math.floor((100 * taken) / due)}%)` : 'None due';
  }
  return section(
    'Current medicines',
    ['Medicine', 'Dose', 'Schedule', 'Recorded as taken'],
    medicines.map((medicine) => [
      markup`<b>${medicine.title}</b>`,
      describeDose(medicine.dose, today, conventions.decimalMark),
      describeSchedule(records, medicine, { ...conventions, today }),
      describeShare(medicine),
    ]),
  );
}

export function averagesOverview(trends: Trend[], { decimalMark }: ReportConventions): Content {
  const rows = trends.flatMap((trend) =>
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
  return section('Averages', ['Vital', 'Of', 'Average', 'Latest'], rows);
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
