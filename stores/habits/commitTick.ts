import type { Change } from '@/rules/records/records';
import { commit } from '@/stores/records';

/** Every tick passes here, from a screen or from an alert. */
export function commitTick(change: Change, undoText?: string): Promise<boolean> {
  return commit(change, undoText);
}
