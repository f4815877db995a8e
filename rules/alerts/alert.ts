import type { SoundId } from '@/constants/sounds';
import { type Occurrence, occurrenceKey } from '@/rules/agenda/schema';
import { soonestFirst } from './times';

/** Android shows 50 of an app's alerts at most, and then drops the new ones. */
const MAX_SHOWN = 20;

/** Of the first alert that asks the user to open the app. The later ones add to it. */
export const WARNING_ID = 'open-the-app';

export interface PlannedAlert {
  /** The same for the same occurrence and time, so that two plans can be compared. */
  id: string;
  title: string;
  body: string;
  fireAt: number;
  sound: SoundId;
  /** Null for an alert without buttons. */
  occurrence: Occurrence | null;
  /** It rings this many days after it is scheduled, and so on without end. */
  everyDays?: number;
}

/** What the phone tells of an alert that is pending or on show. */
export type HeldAlert = Pick<PlannedAlert, 'id' | 'fireAt'> & Partial<PlannedAlert>;

export function isWarning({ id }: HeldAlert): boolean {
  return id.startsWith(WARNING_ID);
}

/** Leaves on show only the newest alert of each open occurrence, and of those the newest few. */
export function alertsToDismiss(
  shown: HeldAlert[],
  isSettled: (occurrence: Occurrence) => boolean,
): HeldAlert[] {
  const kept = new Set<string>();
  const newestFirst = [...shown].sort(soonestFirst).reverse();
  return newestFirst.filter((alert) => {
    // Android also lists its own heading of the group, and would take the whole group with it.
    if (!alert.occurrence) return isWarning(alert);
    const key = occurrenceKey(alert.occurrence);
    if (kept.size === MAX_SHOWN || kept.has(key) || isSettled(alert.occurrence)) return true;
    kept.add(key);
    return false;
  });
}
