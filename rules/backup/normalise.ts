import * as v from 'valibot';
import { MINUTE_MS } from '@/constants/durations';
import type { CollectionName, CollectionWith } from '@/rules/records/collections';
import { isLoose, type Loose } from '@/rules/records/parse';
import { recurrenceSchema, repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';
import { addMinutes, atClock, clockOf, END_OF_DAY, START_OF_DAY } from '@/rules/time/localTime';
import { type IsoTime, readIsoTime } from './isoTimes';

/** Gives a value as Daykeep spells it. What it cannot read is left for validation to name. */
type Respell = (value: unknown, zone: string) => unknown;

/** `own` matches Daykeep's spelling, which spares reading the many times that already have it. */
function respellTime(own: RegExp, write: (time: IsoTime) => string): Respell {
  return (value, zone) => {
    const time = typeof value === 'string' && !own.test(value) && readIsoTime(value, zone);
    return time ? write(time) : value;
  };
}

const day = respellTime(/^....-..-..$/, (time) => time.day);
const localTime = respellTime(/^....-..-..T..:..$/, (time) => time.local);
const timestamp = respellTime(/^....-..-..T..:..:..\....Z$/, (time) =>
  new Date(time.instant).toISOString(),
);

const DAILY = repeating('daily');

function recurrence(rule: unknown, zone: string): unknown {
  if (!isLoose(rule)) return rule;
  const field = (name: 'interval' | 'weekdays' | 'monthDay', used: boolean): unknown =>
    used || v.is(recurrenceSchema.entries[name], rule[name]) ? rule[name] : DAILY[name];
  const { kind, interval, until } = rule;
  return {
    ...rule,
    interval: field('interval', kind === 'everyNDays' || (kind !== 'daily' && Boolean(interval))),
    weekdays: field('weekdays', kind === 'weekly'),
    monthDay: field('monthDay', kind === 'monthly'),
    until: day(until ?? null, zone),
  };
}

function schedule(rule: unknown, zone: string): unknown {
  return recurrence(rule ?? DAILY, zone);
}

type Respellings<Name extends CollectionName> = Record<Name, Record<string, Respell>>;

/** Only the required collections can come from another program. */
const RESPELLINGS: Respellings<CollectionWith<{ inBackups: 'required' }>> &
  Partial<Respellings<CollectionName>> = {
  plannerItems: { recurrence, createdAt: timestamp, updatedAt: timestamp },
  reminders: { at: localTime, recurrence, lastFiredAt: timestamp },
  habits: { schedule, createdAt: day },
  habitChecks: { date: day },
  expenses: { date: day },
  categories: {},
  bills: { nextDue: day },
  vitals: { at: localTime },
  labSummaries: { date: day },
  notes: { updatedAt: timestamp },
  documents: { addedAt: timestamp },
};

function allDaySpan(item: Loose, zone: string): Loose {
  const [first, last] = [readIsoTime(item.start, zone), readIsoTime(item.end, zone)];
  if (!first) return {};
  const start = atClock(first.day, START_OF_DAY);
  if (!last) return { start };
  // An end at midnight leaves out the day that begins then. A bare date names the last day.
  const atMidnight = /[T ]00:?00/i.test(String(item.end)) || clockOf(last.local) === START_OF_DAY;
  const hasClock = /[T ]/i.test(String(item.end));
  const lastDay = hasClock && atMidnight && last.day > first.day ? addDays(last.day, -1) : last.day;
  const end = atClock(lastDay, END_OF_DAY);
  return { start, end: lastDay === first.day && end !== item.end ? null : end };
}

function timedSpan(item: Loose, zone: string): Loose {
  const span = { start: localTime(item.start, zone), end: localTime(item.end, zone) };
  if (!span.start || !span.end || span.end > span.start) return span;
  // Dropping the seconds, or the clocks going back, can put a true end at or before its start.
  const [start, end] = [readIsoTime(item.start, zone), readIsoTime(item.end, zone)];
  if (!start || !end) return span;
  const minutes = Math.ceil((end.instant - start.instant) / MINUTE_MS);
  return { ...span, end: addMinutes(start.local, minutes) };
}

/** Respells what the backup format leaves open. Daykeep's own rows come back as they were. */
export function normaliseRow(name: CollectionName, row: unknown, zone: string): unknown {
  if (!isLoose(row)) return row;
  let result = row;
  const fields = RESPELLINGS[name];
  for (const field in fields) {
    const value = fields[field]!(row[field], zone);
    if (value !== row[field]) result = { ...result, [field]: value };
  }
  if (name !== 'plannerItems') return result;
  return { ...result, ...(row.allDay ? allDaySpan(row, zone) : timedSpan(row, zone)) };
}
