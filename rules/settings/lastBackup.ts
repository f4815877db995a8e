import { type Day, earlier } from '@/rules/time/days';
import { dayOfTimestamp, type Moment } from '@/rules/time/moment';
import { formatDayDistance } from '@/rules/time/wording';
import type { DeviceState } from './schema';

export function lastBackupDay({ lastBackupAt }: DeviceState, zone: string): Day | null {
  return lastBackupAt ? dayOfTimestamp(lastBackupAt, zone) : null;
}

/** "Last backup 3 days ago". */
export function describeLastBackup(device: DeviceState, { zone, today }: Moment): string {
  const day = lastBackupDay(device, zone);
  if (!day) return 'No backup yet';
  // The phone that made a restored backup may have had its clock ahead.
  return `Last backup ${formatDayDistance(earlier(day, today), today)}`;
}
