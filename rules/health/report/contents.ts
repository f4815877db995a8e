import { holds, periodOf, type Span, SPAN_DAYS } from '@/rules/health/periods';
import { labsNewestFirst, readingsBetween } from '@/rules/health/readings';
import type { LabSummary, Vital } from '@/rules/health/schema';
import { VITAL_TYPES, type VitalType } from '@/rules/health/units';
import type { Records } from '@/rules/records/records';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsBetween, slotsUpTo } from '@/rules/reminders/slots';
import { compareText, type Day, daysBetween, earlier, type Period } from '@/rules/time/days';
import {
  atClock,
  dayOf,
  END_OF_DAY,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';

/** About ten pages of tables. */
const MOST_ROWS_BY_DEFAULT = 400;

export type ReportPart = VitalType | 'labs';
export type Tables = 'entries' | 'months';

export interface ReportChoice {
  name: string;
  period: Period;
  parts: Record<ReportPart, boolean>;
  reminderIds: string[];
  /** Absent until the user chooses; see `tablesOf`. */
  tables?: Tables;
}

/** What a period has to offer. */
export type Entries = Record<VitalType, Vital[]> & { labs: LabSummary[]; reminders: Reminder[] };

export function reportPeriod(span: Span, today: Day): Period {
  return { from: periodOf(span, today).from, to: today };
}

/** Reminders can be about anything, so none is included until it is chosen. */
export function firstChoice(today: Day): ReportChoice {
  return {
    name: '',
    period: reportPeriod('month', today),
    parts: { bp: true, sugar: true, weight: true, sleep: true, labs: true },
    reminderIds: [],
  };
}

/** A time that has not come yet is no part of a reminder's history. */
export function historyEnd(period: Period, now: LocalTime): LocalTime {
  return earlier(atClock(period.to, END_OF_DAY), now);
}

/** Repeating reminders first, then the newest. */
function remindersDueIn(records: Records, period: Period, now: LocalTime): Reminder[] {
  const [from, to] = [atClock(period.from, START_OF_DAY), historyEnd(period, now)];
  return records.reminders
    .all()
    .filter((reminder) =>
      reminder.recurrence || reminder.pastSchedules
        ? slotsBetween(records, reminder, from, to, 1).length > 0
        : reminder.active && reminder.at >= from && reminder.at <= to,
    )
    .sort((a, b) => Number(!a.recurrence) - Number(!b.recurrence) || compareText(b.at, a.at));
}

export function entriesIn(records: Records, period: Period, now: LocalTime): Entries {
  const readings = (type: VitalType): Vital[] => readingsBetween(records.vitals, type, period);
  return {
    bp: readings('bp'),
    sugar: readings('sugar'),
    weight: readings('weight'),
    sleep: readings('sleep'),
    labs: labsNewestFirst(records.labSummaries)
      .filter(({ date }) => holds(period, date))
      .reverse(),
    reminders: remindersDueIn(records, period, now),
  };
}

export function chosenEntries(entries: Entries, { parts, reminderIds }: ReportChoice): Entries {
  const chosen = {
    ...entries,
    reminders: entries.reminders.filter(({ id }) => reminderIds.includes(id)),
  };
  for (const part of [...VITAL_TYPES, 'labs'] as const) if (!parts[part]) chosen[part] = [];
  return chosen;
}

export function hasContent(entries: Entries, choice: ReportChoice): boolean {
  return Object.values(chosenEntries(entries, choice)).some((rows) => rows.length > 0);
}

/** Unless the user says otherwise, a report that would run to many pages is summed up by month. */
export function tablesOf(records: Records, entries: Entries, choice: ReportChoice): Tables {
  if (choice.tables) return choice.tables;
  const chosen = chosenEntries(entries, choice);
  const readings = VITAL_TYPES.reduce((sum, type) => sum + chosen[type].length, 0);
  const { from, to } = choice.period;
  const longHistory = chosen.reminders.some((reminder) => {
    const end = atClock(to, END_OF_DAY);
    const [first = end] = slotsBetween(
      records,
      reminder,
      atClock(from, START_OF_DAY),
      LAST_TIME,
      1,
    );
    const [last = first] = slotsUpTo(records, reminder, end, 1);
    return daysBetween(dayOf(first), dayOf(last)) > SPAN_DAYS.quarter;
  });
  return readings > MOST_ROWS_BY_DEFAULT || longHistory ? 'months' : 'entries';
}
