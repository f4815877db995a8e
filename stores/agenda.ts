import * as agenda from '@/rules/agenda/agenda';
import { moveOccurrence } from '@/rules/agenda/move';
import type { Occurrence, OccurrenceState } from '@/rules/agenda/schema';
import * as answers from '@/rules/alerts/answer';
import { holdMilestones, newMilestones } from '@/rules/habits/milestones';
import type { Change, Records } from '@/rules/records/records';
import { type TickWarning, tickWarning } from '@/rules/reminders/tickWarning';
import { type Day, daysBetween } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { alertWording } from './alerts/wording';
import { currentMoment } from './clock';
import { useLock } from './lock';
import { notify } from './notices';
import { ports } from './ports';
import { commit, currentRecords, type UndoText } from './records';

/** Every tick passes here, from a screen or from an alert, so a milestone is celebrated once. */
export async function commitTick(change: Change, undoText?: UndoText): Promise<boolean> {
  let celebration: string | undefined;
  const saved = await commit((before, context) => {
    const after = change(before, context);
    celebration = newMilestones(before, after, context.now.today)
      .map(({ days, habit }) => `${days}-day milestone: ${habit.name}`)
      .join('\n');
    return after;
  }, undoText);
  if (saved && celebration) notify({ text: celebration, tone: 'good' });
  return saved;
}

export function describeWarning({ kind, title, time }: TickWarning): string {
  const { today } = currentMoment();
  const day = dayOf(time) === today ? '' : `on ${formatDay(dayOf(time), 'short', today)} `;
  const when = `${day}at ${alertWording(currentRecords()).clock(clockOf(time))}`;
  return {
    untick: `Unticked ${title}, done ${when}`,
    early: `Ticked early: ${title} will not ring ${when}`,
    late: `Recorded ${title}, due ${when}`,
  }[kind];
}

/** Ticks, skips or reopens an occurrence of anything. */
export function setOccurrenceState(
  occurrence: Occurrence,
  state: OccurrenceState,
  undoText?: string,
): Promise<boolean> {
  if (state === 'done') ports().system.tap();
  return commitTick(
    (records, context) => agenda.setOccurrenceState(records, occurrence, state, context),
    undoText ??
      ((before) => {
        const warning = tickWarning(before, occurrence, state, currentMoment());
        return warning && describeWarning(warning);
      }),
  );
}

export function answerAlert(answer: answers.AlertAnswer): Promise<boolean> {
  return commitTick((records, context) => {
    const next = answers.answerAlert(records, answer, context, alertWording(records));
    return useLock.getState().away ? holdMilestones(records, next, context.now.today) : next;
  });
}

function describeMove(
  { plannerItems, reminders }: Records,
  occurrences: Occurrence[],
  day: Day | null,
): string {
  const { today } = currentMoment();
  const titles = occurrences.map(
    ({ source, id }) => (source === 'item' ? plannerItems : reminders).get(id)?.title,
  );
  const what = `Moved ${titles[0]}${titles.length > 1 ? ` and ${titles.length - 1} more` : ''}`;
  if (!day) return `${what} to “No date”`;
  return `${what} to ${['today', 'tomorrow'][daysBetween(today, day)] ?? formatDay(day, 'medium', today)}`;
}

/** Moves tasks and reminders to a day, or to no date, as one step with one Undo. */
export function moveOccurrences(occurrences: Occurrence[], day: Day | null): Promise<boolean> {
  return commit(
    (records, context) =>
      occurrences.reduce((moved, each) => moveOccurrence(moved, each, day, context), records),
    (before) => describeMove(before, occurrences, day),
  );
}
