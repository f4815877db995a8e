import type { SoundId } from '@/constants/sounds';
import type { Occurrence } from '@/rules/agenda/schema';
import type { AlertAnswer } from '@/rules/alerts/answer';

/** `undetermined` means that the system would still show its prompt. */
export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationScheduler {
  /** How many alerts this phone holds safely. */
  readonly capacity: number;
  /**
   * Replaces a pending alert with the same id. `actions` is the occurrence that Done and Snooze
   * apply to, or null for an alert without buttons. Gives null when permission is missing, and
   * rejects when the system refuses.
   */
  schedule(
    id: string,
    title: string,
    body: string,
    fireAt: number,
    sound: SoundId,
    actions: Occurrence | null,
  ): Promise<string | null>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<{ id: string; fireAt: number }[]>;
  /** Takes alerts that have already rung off the screen. */
  dismissShown(isSettled: (occurrence: Occurrence) => boolean): Promise<void>;
  /** Android lets the user switch off the alerts of each sound separately. */
  listSwitchedOff?(): Promise<SoundId[]>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Also delivers the press that launched the app. Returns a function that stops listening. */
  onAction(handler: (answer: AlertAnswer) => Promise<void>): () => void;
}
