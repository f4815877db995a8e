import { todayAgenda } from '@/rules/agenda/today';
import type { Records } from '@/rules/records/records';
import { nextOccurrences } from '@/rules/recurrence/expand';
import { addDays, daysBetween } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { formatNearDay } from '@/rules/time/wording';
import type { EntryDraft } from './draft';

/** Says where a saved entry went, unless it is in plain sight on Today. */
export function whereabouts(
  records: Records,
  draft: EntryDraft,
  id: string,
  now: Moment,
): string | null {
  const { type, day, recurrence } = draft;
  if (draft.undated) return 'Saved under “No date” on Today';
  if (type === 'reminder' && !draft.alert) return 'Saved as paused in Reminders, under More';
  const { overdue, schedule, habits } = todayAgenda(records, now);
  if ([...overdue, ...schedule, ...habits].some(({ occurrence }) => occurrence.id === id))
    return null;
  const [next = day] = recurrence ? nextOccurrences(recurrence, day, addDays(now.today, 1), 1) : [];
  const date = formatNearDay(next, now.today);
  const when = Math.abs(daysBetween(now.today, next)) > 1 ? date : date.toLowerCase();
  return `Saved in ${type === 'habit' ? 'Habits' : 'Planner'} for ${when}`;
}
