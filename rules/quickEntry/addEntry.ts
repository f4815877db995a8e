import { todayAgenda } from '@/rules/agenda/today';
import { addHabit } from '@/rules/habits/changes';
import { addItem } from '@/rules/planner/changes';
import { blankItemDraft } from '@/rules/planner/draft';
import type { ChangeContext, Records } from '@/rules/records/records';
import { nextOccurrences } from '@/rules/recurrence/expand';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder, setReminderActive } from '@/rules/reminders/changes';
import { blankReminderDraft } from '@/rules/reminders/draft';
import { addDays, daysBetween } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatNearDay } from '@/rules/time/wording';
import type { EntryDraft } from './draft';

/** Says where a saved entry went, unless it is in plain sight on Today. */
export function describeWhereAdded(
  records: Records,
  draft: EntryDraft,
  id: string,
  now: Moment,
): string | null {
  const { type, day, recurrence } = draft;
  if (draft.undated) return 'Saved under “No date” on Today';
  if (draft.asNeeded) return 'Saved in Health, under More';
  if (type === 'reminder' && !draft.alert) return 'Saved as paused in Reminders, under More';
  const { overdue, schedule, habits } = todayAgenda(records, now);
  if ([...overdue, ...schedule, ...habits].some(({ occurrence }) => occurrence.id === id))
    return null;
  const [next = day] = recurrence ? nextOccurrences(recurrence, day, addDays(now.today, 1), 1) : [];
  const date = formatNearDay(next, now.today);
  const when = Math.abs(daysBetween(now.today, next)) > 1 ? date : date.toLowerCase();
  return `Saved in ${type === 'habit' ? 'Habits' : 'Planner'} for ${when}`;
}

export function addEntry(records: Records, draft: EntryDraft, id: string, now: Moment): Records {
  const { type, title, day, times, end, recurrence, alert, step } = draft;
  const context: ChangeContext = { now, newId: () => id };
  const start = atClock(day, times[0] ?? START_OF_DAY);
  if (type === 'habit') {
    const schedule = recurrence ?? repeating('daily');
    return addHabit(
      records,
      { name: title, schedule, step, reminderTime: times[0] ?? null, createdAt: day },
      context,
    );
  }
  if (type === 'reminder') {
    const blank = blankReminderDraft(start, records.settings.defaultSound);
    const { dose, taper, asNeeded } = draft;
    const dosing = draft.isMedicine && { dose, taper, asNeeded };
    const added = addReminder(records, { ...blank, title, times, recurrence, ...dosing }, context);
    return setReminderActive(added, id, alert, now);
  }
  const item = {
    ...blankItemDraft(type, start),
    title,
    dated: !draft.undated,
    allDay: times.length === 0,
    end,
    recurrence,
    repeatAfter: draft.repeatAfter,
    alerts: alert ? draft.leads : [],
  };
  return addItem(records, item, context);
}
