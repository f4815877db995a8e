import { periodOf, timesOf } from '@/rules/habits/kinds';
import { readAmount } from '@/rules/money/amount';
import { blankEntry, withLine } from '@/rules/quickEntry/entry';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { describeRepeatAfter } from '@/rules/recurrence/repeatAfter';
import { formatDay } from '@/rules/time/wording';
import { NOW, recordsWith } from '../../support/builders';

export const CONTEXT = { now: NOW, records: recordsWith(), currencySymbol: '$', decimalMark: '.' };

export const typed = (line, origin = {}, context = CONTEXT) =>
  withLine(blankEntry(origin, context), line, context);

const date = (day) => formatDay(day.slice(0, 10), 'short', NOW);

function describeLog({ type, draft }) {
  if (type === 'note') return [type, draft.body];
  if (type === 'expense')
    return [draft.kind, readAmount(draft.amountMinor, '.').minor, draft.note, date(draft.date)];
  const { systolic, diastolic, pulse, value, minutes, unit, context, day, clock } = draft;
  const figure =
    draft.type === 'bp'
      ? `${systolic}/${diastolic}`
      : `${+(+value + minutes / 60).toFixed(2)} ${unit}`;
  const time = NOW.endsWith(clock) ? '' : ` ${clock}`;
  return [draft.type, figure, pulse, context, `${day}T${clock}` !== NOW && date(day) + time];
}

function describeKind({ kind, target, unit, per, atMost }) {
  if (kind !== 'count') return kind === 'avoid' && kind;
  return `${atMost ? 'at most ' : ''}${target} ${unit} a ${per}`;
}

function describeFields({ type, title, day, times, end, recurrence, repeatAfter, undated, kind }) {
  const until =
    end && `-${end.startsWith(day) ? '' : `${date(end)} `}${times[0] ? end.slice(11) : ''}`;
  const often = timesOf(recurrence)
    ? `${timesOf(recurrence)} a ${periodOf(recurrence)}`
    : undefined;
  return [
    type,
    title,
    undated ? 'no date' : `${`${date(day)} ${times.join(' ')}`.trim()}${until ?? ''}`.trim(),
    recurrence && (often ?? describeRecurrence(recurrence, day, 1)),
    repeatAfter && describeRepeatAfter(repeatAfter),
    type === 'habit' && describeKind(kind),
  ];
}

/** All that the form shows, as "event | Yoga | 12 Jan 18:00-19:00 | Weekly on Tue". */
export function shown(entry) {
  return (entry.log ? describeLog(entry.log) : describeFields(entry)).filter(Boolean).join(' | ');
}

export const outcomeOf = (line) => shown(typed(line));

/** The outcome of a line from which nothing is read. */
export const asTyped = (line) => `task | ${line} | 8 Jan`;
