import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { hasHistory, nextOpenSlots } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import type { Attached } from '@/stores/attachments';
import { currentMoment } from '@/stores/clock';
import { currentRecords } from '@/stores/records';
import {
  deleteReminder,
  saveKeepingPastTitle,
  saveReminder,
  setReminderActive,
} from '@/stores/reminders';

const STOP = {
  value: 'stop',
  label: 'Stop it and keep the history',
  detail: 'It is paused, and can still go in a health report',
};
const DELETE = { value: 'delete', label: 'Delete it and its history' };

/** A new title may be a new dose, which must not be written over what was taken before. */
export async function saveAskingAboutHistory(
  draft: ReminderDraft,
  old: Reminder,
  attached?: Attached,
): Promise<boolean> {
  if (old.title === draft.title || !hasHistory(currentRecords(), old))
    return saveReminder(draft, old.id, attached);
  const reach = await chooseOption('Use the new title', [
    { value: 'fromNow', label: 'From now on', detail: `The history keeps “${old.title}”` },
    { value: 'history', label: 'In the history too', detail: 'To correct a mistake' },
  ]);
  if (!reach) return false;
  return reach === 'fromNow'
    ? saveKeepingPastTitle(draft, old, attached)
    : saveReminder(draft, old.id, attached);
}

export async function deleteAskingAboutHistory(reminder: Reminder): Promise<boolean> {
  const records = currentRecords();
  if (!hasHistory(records, reminder)) return deleteReminder(reminder.id);
  const goesOn =
    (reminder.active && reminder.asNeeded) ||
    nextOpenSlots(records, reminder, currentMoment().local, 1).length > 0;
  const choice = await chooseOption('Delete its history too?', goesOn ? [STOP, DELETE] : [DELETE]);
  if (!choice) return false;
  return choice === 'stop' ? setReminderActive(reminder.id, false) : deleteReminder(reminder.id);
}
