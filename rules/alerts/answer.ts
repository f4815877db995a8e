import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { setOccurrenceState } from '@/rules/agenda/agenda';
import type { Occurrence } from '@/rules/agenda/schema';
import { DEFAULT_SNOOZE } from '@/rules/records/fields';
import type { ChangeContext, Records } from '@/rules/records/records';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { alertTextOf, type Wording } from './plan';

const REMEMBER_ANSWERS_MS = 14 * DAY_MS;

export interface AlertAnswer {
  /** `open` is a tap on the alert itself. */
  action: 'done' | 'snooze' | 'open';
  alertId: string;
  occurrence: Occurrence;
  firedAt: number;
}

function snooze(records: Records, occurrence: Occurrence, now: Moment, wording: Wording): Records {
  const text = alertTextOf(records, occurrence, now, wording);
  if (!text) return records;
  const fireAt = new Date(
    now.instant + (text.snoozeMinutes ?? DEFAULT_SNOOZE) * MINUTE_MS,
  ).toISOString();
  const pending = records.snoozes.removeWhere(
    (old) => Date.parse(old.fireAt) < now.instant - DAY_MS,
  );
  return { ...records, snoozes: pending.put([{ ...occurrence, fireAt }]) };
}

/** Applies Done or Snooze once, however often the phone delivers the press. */
export function answerAlert(
  records: Records,
  answer: AlertAnswer,
  context: ChangeContext,
  wording: Wording,
): Records {
  const { action, alertId, occurrence, firedAt } = answer;
  const { now } = context;
  const id = `${action}|${alertId}`;
  if (action === 'open' || records.answeredAlerts.get(id)) return records;
  const next =
    action === 'done'
      ? setOccurrenceState(records, occurrence, 'done', context)
      : snooze(records, occurrence, now, wording);
  if (next === records) return records;
  const reminder = occurrence.source === 'reminder' ? next.reminders.get(occurrence.id) : undefined;
  return {
    ...next,
    reminders: reminder
      ? next.reminders.put([{ ...reminder, lastFiredAt: new Date(firedAt).toISOString() }])
      : next.reminders,
    answeredAlerts: next.answeredAlerts
      .removeWhere(({ at }) => Date.parse(at) < now.instant - REMEMBER_ANSWERS_MS)
      .add([{ id, at: timestampOf(now) }]),
  };
}
