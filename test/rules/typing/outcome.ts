import { blankEntry, withLine } from '@/rules/quickEntry/entry';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { formatDay } from '@/rules/time/wording';
import { NOW } from '../../support/builders';

export const CONTEXT = { now: NOW, currencySymbol: '$', decimalMark: '.' };

export const typed = (line, origin = {}, context = CONTEXT) =>
  withLine(blankEntry(origin, context), line, context);

const date = (day) => formatDay(day.slice(0, 10), 'short', NOW);

function describeOffer({ kind, prefill }) {
  if (kind === 'expense') return ['expense', prefill.amountMinor, prefill.note, date(prefill.date)];
  const { type, systolic, diastolic, pulse, value, unit, context, at } = prefill;
  const figure = type === 'bp' ? `${systolic}/${diastolic}` : `${+value.toFixed(2)} ${unit ?? ''}`;
  return [type, figure.trim(), pulse, context, at && date(at)];
}

function describeFields({ type, title, day, times, end, recurrence }) {
  const until =
    end && `-${end.startsWith(day) ? '' : `${date(end)} `}${times[0] ? end.slice(11) : ''}`;
  const often = recurrence?.timesPerWeek && `${recurrence.timesPerWeek} a week`;
  return [
    type,
    title,
    `${`${date(day)} ${times.join(' ')}`.trim()}${until ?? ''}`.trim(),
    recurrence && (often ?? describeRecurrence(recurrence, day, 1)),
  ];
}

/** All that the form shows, as "event | Yoga | 12 Jan 18:00-19:00 | Weekly on Tue". */
export function shown(entry) {
  return (entry.offer ? describeOffer(entry.offer) : describeFields(entry))
    .filter(Boolean)
    .join(' | ');
}

export const outcomeOf = (line) => shown(typed(line));

/** The outcome of a line from which nothing is read. */
export const asTyped = (line) => `task | ${line} | 8 Jan`;
