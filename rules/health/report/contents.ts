import { marksSince } from '@/rules/agenda/marks';
import { holds, periodOf, type Span, SPAN_DAYS } from '@/rules/health/periods';
import { labsNewestFirst, readingsBetween } from '@/rules/health/readings';
import { type DatedResult, resultsByName } from '@/rules/health/results';
import type { LabSummary, ReportOptions, Vital } from '@/rules/health/schema';
import { VITAL_TYPES, type VitalType } from '@/rules/health/units';
import { type Medicine } from '@/rules/medicines/dose';
import { medicinesByStatus } from '@/rules/medicines/overview';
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
import { userDayOf } from '@/rules/time/moment';

/** About ten pages of tables. */
const MOST_ROWS_BY_DEFAULT = 400;

const PARTS = [...VITAL_TYPES, 'results', 'labs'] as const;
export type ReportPart = (typeof PARTS)[number];
export type Tables = NonNullable<ReportOptions['tables']>;

export type ReportChoice = Omit<ReportOptions, 'span' | 'from'> & { period: Period };

export const FIRST_OPTIONS: ReportOptions = {
  name: '',
  span: 'month',
  leftOut: [],
  reminderIds: [],
};

/** What a period has to offer. */
export type Entries = Record<VitalType, Vital[]> & {
  /** Those of each name, newest first. */
  results: DatedResult[][];
  labs: LabSummary[];
  /** The current ones, and those that were due or taken in the period. */
  medicines: Medicine[];
  reminders: Reminder[];
};

export function reportPeriod(span: Span, today: Day): Period {
  return { from: periodOf(span, today).from, to: today };
}

export function firstChoice(today: Day): ReportChoice {
  return { ...FIRST_OPTIONS, period: reportPeriod(FIRST_OPTIONS.span, today) };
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

/** Tests are months apart, so the latest are looked for in a year at least. */
function resultsUpTo({ labSummaries }: Records, period: Period): DatedResult[][] {
  const from = earlier(period.from, periodOf('year', period.to).from);
  return [...resultsByName(labSummaries).values()]
    .map((results) => results.filter(({ lab }) => lab.date <= period.to))
    .filter(([latest]) => latest && latest.lab.date >= from);
}

export function entriesIn(records: Records, period: Period, now: LocalTime): Entries {
  const readings = (type: VitalType): Vital[] => readingsBetween(records.vitals, type, period);
  const due = remindersDueIn(records, period, now);
  const today = userDayOf(now, { dayEnd: records.settings.dayEndsAt ?? START_OF_DAY });
  const { scheduled, asNeeded, stopped } = medicinesByStatus(records, today);
  const wasInUse = (medicine: Medicine): boolean =>
    due.includes(medicine) ||
    marksSince(records.occurrenceMarks, medicine.id, period.from, period.to).length > 0;
  return {
    bp: readings('bp'),
    sugar: readings('sugar'),
    weight: readings('weight'),
    sleep: readings('sleep'),
    labs: labsNewestFirst(records.labSummaries)
      .filter(({ date }) => holds(period, date))
      .reverse(),
    results: resultsUpTo(records, period),
    medicines: [...scheduled, ...asNeeded, ...stopped.filter(wasInUse)],
    reminders: due.filter(({ dose }) => !dose),
  };
}

export function chosenEntries(entries: Entries, { leftOut, reminderIds }: ReportChoice): Entries {
  const chosen = {
    ...entries,
    medicines: entries.medicines.filter(({ id }) => !leftOut.includes(id)),
    reminders: entries.reminders.filter(({ id }) => reminderIds.includes(id)),
  };
  for (const part of PARTS) if (leftOut.includes(part)) chosen[part] = [];
  return chosen;
}

export function hasContent(entries: Entries, choice: ReportChoice): boolean {
  if (choice.period.to < choice.period.from) return false;
  return Object.values(chosenEntries(entries, choice)).some((rows) => rows.length > 0);
}

/** Unless the user says otherwise, a report that would run to many pages is summed up by month. */
export function tablesOf(records: Records, entries: Entries, choice: ReportChoice): Tables {
  if (choice.tables) return choice.tables;
  const chosen = chosenEntries(entries, choice);
  const readings = VITAL_TYPES.reduce((sum, type) => sum + chosen[type].length, 0);
  const { from, to } = choice.period;
  const longHistory = [...chosen.medicines, ...chosen.reminders].some((reminder) => {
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
