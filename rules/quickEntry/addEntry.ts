import { addHabit } from '@/rules/habits/changes';
import { addItem } from '@/rules/planner/changes';
import { blankItemDraft } from '@/rules/planner/draft';
import type { ChangeContext, Records } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder, setReminderActive } from '@/rules/reminders/changes';
import { blankReminderDraft } from '@/rules/reminders/draft';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { EntryDraft } from './draft';

export function addEntry(records: Records, draft: EntryDraft, id: string, now: Moment): Records {
  const { type, title, day, times, end, recurrence, alert } = draft;
  const context: ChangeContext = { now, newId: () => id };
  const start = atClock(day, times[0] ?? START_OF_DAY);
  if (type === 'habit') {
    const schedule = recurrence ?? repeating('daily');
    return addHabit(
      records,
      { name: title, schedule, reminderTime: times[0] ?? null, createdAt: day },
      context,
    );
  }
  if (type === 'reminder') {
    const blank = blankReminderDraft(start, records.settings.defaultSound);
    const added = addReminder(records, { ...blank, title, times, recurrence }, context);
    return setReminderActive(added, id, alert, now);
  }
  const item = {
    ...blankItemDraft(type, start),
    title,
    dated: !draft.undated,
    allDay: times.length === 0,
    end,
    recurrence,
    alerts: alert ? [draft.lead] : [],
  };
  return addItem(records, item, context);
}
