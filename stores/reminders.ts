import {
  addReminder,
  deleteReminder,
  editReminder,
  setReminderActive,
} from '@/rules/reminders/changes';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { commit } from './records';

export function saveReminder(draft: ReminderDraft, id?: string): Promise<boolean> {
  return commit((records, context) =>
    id ? editReminder(records, id, draft, context) : addReminder(records, draft, context),
  );
}

export function switchReminder(id: string, active: boolean): Promise<boolean> {
  return commit((records, { now }) => setReminderActive(records, id, active, now));
}

export function removeReminder(id: string): Promise<boolean> {
  return commit((records) => deleteReminder(records, id), 'Reminder deleted');
}
