import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { setOccurrenceState } from '@/rules/agenda/agenda';
import { markOf } from '@/rules/agenda/marks';
import type { Occurrence } from '@/rules/agenda/schema';
import { DEFAULT_SNOOZE } from '@/rules/records/fields';
import type { ChangeContext, Records } from '@/rules/records/records';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { type AlertSubject, occurrencesOf } from './alert';
import { alertTextOf, type Wording } from './plan';

const REMEMBER_ANSWERS_MS = 14 * DAY_MS;

export interface AlertAnswer {
  /** `open` is a tap on the alert itself. */
  action: 'done' | 'snooze' | 'open';
  alertId: string;
  occurrence: AlertSubject;
  firedAt: number;
}

export function snooze(
  records: Records,
  occurrence: Occurrence,
  now: Moment,
  wording: Wording,
): Records {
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

function noteFiring(records: Records, { source, id }: Occurrence, firedAt: number): Records {
  const reminder = source === 'reminder' && records.reminders.get(id);
  if (!reminder) return records;
  const lastFiredAt = new Date(firedAt).toISOString();
  return { ...records, reminders: records.reminders.put([{ ...reminder, lastFiredAt }]) };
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
  const named = occurrencesOf(occurrence);
  // A shared alert stays on show after one of its doses was skipped, which Done must not undo.
  const next = named
    .filter((each) => named.length === 1 || !markOf(records, each.id, each.slot))
    .reduce((before, each) => {
      const after =
        action === 'done'
          ? setOccurrenceState(before, each, 'done', context)
          : snooze(before, each, now, wording);
      return after === before ? before : noteFiring(after, each, firedAt);
    }, records);
  if (next === records) return records;
  return {
    ...next,
    answeredAlerts: next.answeredAlerts
      .removeWhere(({ at }) => Date.parse(at) < now.instant - REMEMBER_ANSWERS_MS)
      .add([{ id, at: timestampOf(now) }]),
  };
}
