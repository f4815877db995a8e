import { todayAgenda } from '@/rules/agenda/today';
import { passedOverAlerts } from '@/rules/alerts/plan';
import { countAttached } from '@/rules/attachments/links';
import { habitOverview } from '@/rules/habits/overview';
import { refillsDue } from '@/rules/medicines/overview';
import { checklistsOnToday } from '@/rules/notes/checklist';
import {
  COLLECTION_OF_SOURCE,
  type CollectionName,
  COLLECTIONS,
} from '@/rules/records/collections';
import { ONLY_PART } from '@/rules/records/layouts';
import type { Records } from '@/rules/records/records';
import { readingAt } from '@/rules/reminders/readings';
import { addDays, isMonth, monthOf } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { isWeekOffered } from '@/rules/week/summary';
import { alertWording } from './alerts/wording';
import { currentMoment } from './clock';
import { logError } from './errors/report';
import { readRecords } from './records';

// These only choose what is read first. Whatever they leave out is read when it is asked for.

/** As far back as an ordinary streak is looked for. */
const RECENT_DAYS = 42;

/** The parts that any launch needs, with or without a screen. */
export function recentParts({ today }: Moment): (name: CollectionName, part: string) => boolean {
  const since = monthOf(addDays(today, -RECENT_DAYS));
  return (name, part) =>
    COLLECTIONS[name].affectsAlerts ? part >= since || !isMonth(part) : part === ONLY_PART;
}

function entriesWithDetails(records: Records, now: Moment): unknown {
  const { overdue, schedule, bills, tomorrow, undated } = todayAgenda(records, now);
  return [
    [...overdue, ...schedule, ...bills, ...tomorrow].map(({ occurrence: { source, id, slot } }) => [
      countAttached(records, COLLECTION_OF_SOURCE[source], id),
      source === 'reminder' && readingAt(records, id, slot),
    ]),
    undated.map(({ id }) => countAttached(records, 'plannerItems', id)),
  ];
}

const SHOWN_ON_TODAY: ((records: Records, now: Moment) => unknown)[] = [
  (records, { today }) => habitOverview(records, today),
  (records, { today }) => refillsDue(records, today),
  ({ notes }) => checklistsOnToday(notes),
  (records, now) => passedOverAlerts(records, now, alertWording(records)),
  isWeekOffered,
  entriesWithDetails,
];

/** Lets Today be drawn in one go. */
export async function readForToday(): Promise<void> {
  const now = currentMoment();
  await Promise.all(
    SHOWN_ON_TODAY.map((view) => readRecords((records) => view(records, now))),
  ).catch((error) => logError('loading', error));
}
