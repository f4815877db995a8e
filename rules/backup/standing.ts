import { COLLECTION_NAMES } from '@/rules/records/collections';
import { changedCollections, type Records, tableOf, withSettings } from '@/rules/records/records';
import type { Settings } from '@/rules/settings/schema';
import { type Day, daysBetween, later } from '@/rules/time/days';

const NUDGE_AFTER_DAYS = 30;

export function countRows(records: Records): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + tableOf(records, name).size, 0);
}

/** Categories do not count, since a new install has them. */
export function isBlank(records: Records): boolean {
  return countRows(records) === records.categories.size;
}

/** Dismissing the line keeps it away for as long again. */
export function isBackupOverdue(settings: Settings, today: Day): boolean {
  const { unbackedSince, backupNudgeDismissedOn = '' } = settings;
  if (!unbackedSince) return false;
  return daysBetween(later(unbackedSince, backupNudgeDismissedOn), today) > NUDGE_AFTER_DAYS;
}

/** Notes that `saved` is safely in a backup. Whatever has changed since is not. */
export function markBackedUp(
  records: Records,
  saved: { records: Records; exportedAt: string },
  today: Day,
): Records {
  return withSettings(records, {
    lastBackupAt: saved.exportedAt,
    unbackedSince: changedCollections(saved.records, records).length > 0 ? today : undefined,
    backupNudgeDismissedOn: undefined,
  });
}

/**
 * Keeps what belongs to the phone: the zone in which its alerts are armed, and its lock, which a
 * file may neither lift nor impose. Titles stay out of alerts if either side hid them.
 */
export function withPhoneSettings(restored: Records, phone: Settings): Records {
  return withSettings(restored, {
    lastZone: phone.lastZone,
    appLock: phone.appLock,
    hideAlertTitles: phone.hideAlertTitles || restored.settings.hideAlertTitles,
  });
}

/** A snapshot holds no files and is no backup, so the documents and the last backup's date stay. */
export function rolledBackTo(snapshot: Records, current: Records, today: Day): Records {
  const { lastBackupAt, unbackedSince = today } = current.settings;
  const restored = {
    ...withPhoneSettings(snapshot, current.settings),
    documents: current.documents,
  };
  return withSettings(restored, { lastBackupAt, unbackedSince });
}
