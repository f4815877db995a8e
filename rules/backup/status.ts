import { COLLECTION_NAMES } from '@/rules/records/collections';
import {
  changedCollections,
  type Records,
  tableOf,
  withDevice,
  withSettings,
} from '@/rules/records/records';
import type { DeviceState } from '@/rules/settings/schema';
import { type Day, daysBetween, FIRST_DAY, later } from '@/rules/time/days';

const NUDGE_AFTER_DAYS = 30;

export function countRows(records: Records): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + tableOf(records, name).size, 0);
}

/** Categories do not count, since a new install has them. */
export function isBlank(records: Records): boolean {
  return COLLECTION_NAMES.every((name) => name === 'categories' || records[name].isEmpty);
}

/** Dismissing the line keeps it away for as long again. */
export function isBackupOverdue(device: DeviceState, today: Day): boolean {
  const { unbackedSince, backupNudgeDismissedOn = FIRST_DAY } = device;
  if (!unbackedSince) return false;
  return daysBetween(later(unbackedSince, backupNudgeDismissedOn), today) > NUDGE_AFTER_DAYS;
}

/** Notes that `saved` is safely in a backup. Whatever has changed since is not. */
export function markBackedUp(
  records: Records,
  saved: { records: Records; exportedAt: string },
  today: Day,
): Records {
  return withDevice(records, {
    lastBackupAt: saved.exportedAt,
    unbackedSince: changedCollections(saved.records, records).length > 0 ? today : undefined,
    backupNudgeDismissedOn: undefined,
  });
}

/** Keeps what belongs to the phone. Titles stay out of alerts if either side hid them. */
export function onThisPhone(restored: Records, { settings, device, deletions }: Records): Records {
  const hideAlertTitles = settings.hideAlertTitles || restored.settings.hideAlertTitles;
  return {
    ...withSettings(restored, { hideAlertTitles }),
    device: { ...device, ...restored.device },
    deletions,
  };
}

/** A snapshot holds no files and is no backup, so the documents and the last backup's date stay. */
export function rolledBackTo(snapshot: Records, current: Records, today: Day): Records {
  const { unbackedSince = today } = current.device;
  return { ...snapshot, documents: current.documents, device: { unbackedSince } };
}

/** Of the phone's state, going back to before a restore brings back only what that restore set. */
export function withBackupDates(before: Records): Records {
  const { lastBackupAt, unbackedSince, backupNudgeDismissedOn } = before.device;
  return { ...before, device: { lastBackupAt, unbackedSince, backupNudgeDismissedOn } };
}
