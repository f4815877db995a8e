import { messageOf } from '@/rules/refusal';
import { outgoingPath } from '@/stores/files/wholeFiles';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';
import { describeSafely, diagnose, isFailure } from './diagnose';
import { addToErrorLog, readErrorLog, writeEntries } from './errorLog';

/** What was being done. A closed list, so that no user's text can reach the log this way. */
export type Activity =
  | 'loading'
  | 'saving'
  | 'undoing'
  | 'backing up'
  | 'taking a snapshot'
  | 'restoring'
  | 'erasing'
  | 'importing or exporting'
  | 'adding a document'
  | 'showing a document'
  | 'searching'
  | 'sharing'
  | 'printing'
  | 'setting alerts'
  | 'locking'
  | 'playing a sound'
  | 'drawing a screen'
  | 'working in the background'
  | 'tidying up';

const ADVICE = {
  full: 'Storage is full. Free some space and try again.',
  bug: 'This is a fault in Daykeep. You can share the error log from About.',
};

/** For a failure that needs no word to the user. */
export function logError(activity: Activity, error: unknown): undefined {
  if (isFailure(error)) addToErrorLog(`${activity}\n${describeSafely(error)}`);
}

/**
 * Logs an error and gives what to tell the user: a `Refusal`'s own message, or else `outcome` and
 * advice that fits the cause. `unknown` is the advice when the cause does not say what is wrong.
 */
export function explainError(
  activity: Activity,
  error: unknown,
  outcome: string,
  unknown = 'Try again, and restart the phone if it goes on.',
): string {
  logError(activity, error);
  const advice = { ...ADVICE, unknown }[diagnose(error)];
  return messageOf(error, `${outcome} ${advice}`);
}

/** Shows the explanation as a toast. */
export function notifyError(...failure: Parameters<typeof explainError>): undefined {
  notify({ text: explainError(...failure), tone: 'bad' });
}

export async function shareErrorLog(): Promise<void> {
  try {
    const path = outgoingPath('daykeep-errors.txt');
    await writeEntries(path, await readErrorLog());
    await ports().exchange.share(path, 'text/plain');
  } catch (error) {
    notifyError('sharing', error, 'Could not share the error log.');
  }
}
