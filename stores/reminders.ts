import { snooze } from '@/rules/alerts/answer';
import * as changes from '@/rules/reminders/changes';
import type { ReminderDraft } from '@/rules/reminders/draft';
import type { Reminder } from '@/rules/reminders/schema';
import { keepPastTitle } from '@/rules/reminders/titles';
import type { LocalTime } from '@/rules/time/localTime';
import { alertWording } from './alerts/wording';
import { type Attached, commitAttaching } from './attachments';
import { deleteRecord } from './deleted';
import { commit } from './records';

export function saveReminder(
  draft: ReminderDraft,
  id?: string,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching({ kind: 'reminders', id }, attached, (records, context) =>
    id
      ? changes.editReminder(records, id, draft, context)
      : changes.addReminder(records, draft, context),
  );
}

/** Saves an edit whose new title applies from now on. */
export function saveKeepingPastTitle(
  draft: ReminderDraft,
  { id, title }: Reminder,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching({ kind: 'reminders', id }, attached, (records, context) =>
    keepPastTitle(changes.editReminder(records, id, draft, context), id, title, context.now),
  );
}

export function setReminderActive(id: string, active: boolean): Promise<boolean> {
  return commit(
    (records, { now }) => changes.setReminderActive(records, id, active, now),
    ({ reminders }) => {
      const { title, dose } = reminders.get(id) ?? {};
      return active ? undefined : `${title} ${dose ? 'stopped' : 'paused'}`;
    },
  );
}

export function deleteReminder(id: string): Promise<boolean> {
  return deleteRecord('reminders', id, ({ title }) => title);
}

/** For one dose alone, since Snooze on an alert is for all that it names. */
export function snoozeReminder(
  { id, title, snoozeMinutes }: Reminder,
  slot: LocalTime,
): Promise<boolean> {
  return commit(
    (records, { now }) =>
      snooze(records, { source: 'reminder', id, slot }, now, alertWording(records)),
    `${title} rings again in ${snoozeMinutes} minutes`,
  );
}
