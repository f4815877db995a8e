import { newMilestone } from '@/rules/habits/milestones';
import type { Change } from '@/rules/records/records';
import { notify } from '@/stores/notices';
import { commit } from '@/stores/records';

/** Every tick passes here, from a screen or from an alert, so a milestone is celebrated once. */
export async function commitTick(change: Change, undoText?: string): Promise<boolean> {
  let celebration: string | undefined;
  const saved = await commit((before, context) => {
    const after = change(before, context);
    const reached = newMilestone(before, after, context.now.today);
    celebration = reached && `${reached.days}-day milestone: ${reached.habit.name}`;
    return after;
  }, undoText);
  if (saved && celebration) notify({ text: celebration, tone: 'good' });
  return saved;
}
