import type { SoundId } from '@/constants/sounds';
import type { AlertSubject, HeldAlert } from '@/rules/alerts/alert';
import type { AlertAnswer } from '@/rules/alerts/answer';

/** `undetermined` means that the system would still show its prompt. */
export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationScheduler {
  /** How many alerts this phone holds safely. */
  readonly capacity: number;
  /**
   * Replaces a pending alert with the same id. `actions` is what Done and Snooze
   * apply to, or null for an alert without buttons. Gives null when permission is missing, and
   * rejects when the system refuses. With `everyDays` it rings at that interval, counted from now.
   */
  schedule(
    id: string,
    title: string,
    body: string,
    fireAt: number,
    sound: SoundId,
    actions: AlertSubject | null,
    everyDays?: number,
  ): Promise<string | null>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<HeldAlert[]>;
  /** Of the alerts that have rung and are still on show, takes away those that `choose` gives. */
  dismissShown(choose: (shown: HeldAlert[]) => HeldAlert[]): Promise<void>;
  /** Android lets the user switch off the alerts of each sound separately. */
  listSwitchedOff?(): Promise<SoundId[]>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Also delivers the press that launched the app. Returns a function that stops listening. */
  onAction(handler: (answer: AlertAnswer) => Promise<void>): () => void;
}
