import { setOccurrenceState } from '@/rules/agenda/agenda';
import type { Occurrence, OccurrenceState } from '@/rules/agenda/schema';
import { moveToToday } from '@/rules/agenda/today';
import { type AlertAnswer, answerAlert } from '@/rules/alerts/answer';
import { alertWording } from './alerts/wording';
import { commitTick } from './habits/commitTick';
import { ports } from './ports';
import { commit } from './records';

/** Ticks, skips or reopens an occurrence of anything. */
export function markOccurrence(
  occurrence: Occurrence,
  state: OccurrenceState,
  undoText?: string,
): Promise<boolean> {
  if (state === 'done') ports().system.tap();
  return commitTick(
    (records, context) => setOccurrenceState(records, occurrence, state, context),
    undoText,
  );
}

export function applyAlertAnswer(answer: AlertAnswer): Promise<boolean> {
  return commitTick((records, context) =>
    answerAlert(records, answer, context, alertWording(records)),
  );
}

export function moveOccurrenceToToday(occurrence: Occurrence): Promise<boolean> {
  return commit((records, { now }) => moveToToday(records, occurrence, now), 'Moved to today');
}
