import type { SoundId } from '@/constants/sounds';
import type { DecimalMark } from '@/rules/decimals';
import type { PlannerItem } from '@/rules/planner/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import { type Clock, type LocalTime, makeClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { Occurrence, OccurrenceState } from './schema';

export type EntryKind = PlannerItem['type'] | 'reminder' | 'habit' | 'bill' | 'expiry';

/** One occurrence as it shows on one day. An item of several days has an entry on each. */
export interface AgendaEntry {
  occurrence: Occurrence;
  kind: EntryKind;
  title: string;
  day: Day;
  /** The whole occurrence in the phone's zone; it may begin before `day` and end after it. */
  start: LocalTime;
  end: LocalTime | null;
  allDay: boolean;
  repeats: boolean;
  state: OccurrenceState;
  /** When it was ticked or skipped, where that is known. */
  recordedAt?: LocalTime;
  /** When it starts in the zone that it is pinned to, if the phone's clock reads otherwise. */
  pinned?: { zone: string; start: LocalTime };
  /** For a missed dose: when the same one comes round today. */
  dueAgainAt?: LocalTime;
  /** For a missed dose of a medicine: when it leaves Today, even if it never comes round again. */
  overdueUntil?: LocalTime;
  /** For a missed dose: the same one has come round since, and this one only holds its place. */
  overtaken?: boolean;
  /** It adds up an amount, so each `done` is one more step. */
  counted?: boolean;
  /** It asks for nothing on this day, and so has no part in the day's progress. */
  optional?: boolean;
  color?: string;
  /** The row behind a task, an event or an appointment. */
  item?: PlannerItem;
  amountMinor?: number;
}

/** The day that a tick counts for. In the planner, a habit's small hours show on the date after. */
export function tickDayOf({ occurrence, day }: AgendaEntry): Day {
  return occurrence.source === 'habit' ? occurrence.slot : day;
}

/** A moment at which an occurrence wants an alert. */
export interface AlertTime {
  occurrence: Occurrence;
  fireAt: number;
}

export interface AlertText {
  title: string;
  body: string;
  /** When the thing is due, on this phone's clock. */
  when: Day | LocalTime;
  /** How much of a medicine, for an alert that names several. */
  dose?: string;
  /** The default sound and snooze length apply unless these are given. */
  sound?: SoundId;
  snoozeMinutes?: number;
}

export interface AlertWording {
  /** When the alert rings, so that "today" and "tomorrow" are right then. */
  at: Moment;
  decimalMark: DecimalMark;
  clock(clock: Clock): string;
  money(minor: number): string;
}

/**
 * Takes the days of a repeat in place of its entries, one day for each, for a view that draws few of
 * them. It is given no item for a routine, which is only counted.
 */
export type Outline = (days: Day[], item?: PlannerItem & { start: LocalTime }) => void;

/** What each kind of record contributes to the agenda and to the alerts. */
export interface AgendaSource<Own extends Occurrence = Occurrence> {
  /** Without those that it chose to give to `outline`. */
  entriesBetween(
    records: Records,
    from: Day,
    to: Day,
    now: Moment,
    outline?: Outline,
  ): AgendaEntry[];
  /** Leaves the records as they are when the record is gone or already in that state, unless it is `counted`. */
  setState(
    records: Records,
    occurrence: Own,
    state: OccurrenceState,
    context: ChangeContext,
  ): Records;
  /**
   * For each record, the alert times of at least its next `limit` open occurrences. Past ones are
   * ignored, and those after the day `until` may be left out.
   */
  alertTimes(records: Records, now: Moment, limit: number, until: Day): AlertTime[][];
  /** Null when the occurrence is done, paused or gone, and so must stay silent. */
  alertText(records: Records, occurrence: Own, wording: AlertWording): AlertText | null;
}

/** When all-day items and bills alert. */
export const MORNING_ALERT = makeClock(9);
