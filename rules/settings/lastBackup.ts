import { type Day, earlier } from '@/rules/time/days';
import { dayOfTimestamp, type Moment } from '@/rules/time/moment';
import { formatDayDistance } from '@/rules/time/wording';
import type { DeviceState } from './schema';

export function lastBackupDay({ lastBackupAt }: DeviceState, now: Moment): Day | null {
  return lastBackupAt ? dayOfTimestamp(lastBackupAt, now) : null;
}

/** "Last backup 3 days ago". */
export function describeLastBackup(device: DeviceState, now: Moment): string {
  const { today } = now;
  const day = lastBackupDay(device, now);
  if (!day) return 'No backup yet';
  // The phone that made a restored backup may have had its clock ahead.
  return `Last backup ${formatDayDistance(earlier(day, today), today)}`;
}
