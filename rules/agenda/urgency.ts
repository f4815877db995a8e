import { MINUTE_MS } from '@/constants/durations';
import type { Records } from '@/rules/records/records';
import type { LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import type { AgendaEntry } from './entry';
import { occurrenceKey } from './schema';

const SOON_MINUTES = 120;

export type Urgency =
  { is: 'snoozed'; until: LocalTime } | { is: 'soon'; minutes: number } | { is: 'now' | 'due' };

/** How an open entry stands against the clock. Null for one that is not pressing. */
export function urgencyOf(
  { occurrence, kind, allDay, start, end }: AgendaEntry,
  snoozes: Records['snoozes'],
  now: Moment,
): Urgency | null {
  const snooze = snoozes.get(occurrenceKey(occurrence));
  const snoozeEnd = snooze ? Date.parse(snooze.fireAt) : 0;
  if (snoozeEnd > now.instant) return { is: 'snoozed', until: toLocalTime(snoozeEnd, now.zone) };

  const minutes = Math.ceil((toInstant(start, now.zone) - now.instant) / MINUTE_MS);
  if (allDay || minutes > SOON_MINUTES) return null;
  if (minutes > 0) return { is: 'soon', minutes };
  if (end ? now.local < end : minutes === 0) return { is: 'now' };
  return kind === 'reminder' || kind === 'task' ? { is: 'due' } : null;
}
