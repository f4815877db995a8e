import type { SoundId } from '@/constants/sounds';
import { type Occurrence, occurrenceKey } from '@/rules/agenda/schema';
import { soonestFirst } from './times';

/** Android shows 50 of an app's alerts at most, and then drops the new ones. */
const MAX_SHOWN = 20;

/** Of the first alert that asks the user to open the app. The later ones add to it. */
export const WARNING_ID = 'open-the-app';

/** What an alert is about. */
export type AlertSubject = Occurrence & {
  /** The other medicines that are due in the same slot. */
  sharedWith?: string[];
  /** Done has a question to ask, and so must open the app. */
  asks?: true;
};

export function occurrencesOf({ sharedWith = [], asks, ...first }: AlertSubject): Occurrence[] {
  return [first, ...sharedWith.map((id) => ({ ...first, id }))];
}

export interface PlannedAlert {
  /** The same for the same occurrences and time, so that two plans can be compared. */
  id: string;
  title: string;
  body: string;
  fireAt: number;
  sound: SoundId;
  /** Null for an alert without buttons. */
  occurrence: AlertSubject | null;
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
  let places = MAX_SHOWN;
  const newestFirst = [...shown].sort(soonestFirst).reverse();
  return newestFirst.filter((alert) => {
    // Android also lists its own heading of the group, and would take the whole group with it.
    if (!alert.occurrence) return isWarning(alert);
    const news = occurrencesOf(alert.occurrence).filter(
      (occurrence) => !kept.has(occurrenceKey(occurrence)) && !isSettled(occurrence),
    );
    if (places === 0 || news.length === 0) return true;
    for (const occurrence of news) kept.add(occurrenceKey(occurrence));
    places--;
    return false;
  });
}
