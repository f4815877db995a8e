import { MINUTE_MS } from '@/constants/durations';
import type { NotificationScheduler } from '@/ports/notificationScheduler';
import type { Occurrence } from '@/rules/agenda/schema';
import { type HeldAlert, isWarning, occurrencesOf, type PlannedAlert } from '@/rules/alerts/alert';
import { whenRead } from '@/rules/records/unread';
import { logError } from '@/stores/errors/report';

/** Android can ring this late. One still pending after that only takes up a place. */
const MAY_STILL_RING_MS = 60 * MINUTE_MS;

function isSame(
  armed: HeldAlert | undefined,
  { title, body, sound, fireAt, occurrence }: PlannedAlert,
): boolean {
  return (
    armed?.fireAt === fireAt &&
    armed.title === title &&
    armed.body === body &&
    armed.sound === sound &&
    armed.occurrence?.asks === occurrence?.asks
  );
}

/** Knows what the phone holds, so that a new plan costs only its differences. */
export class ArmedAlerts {
  private armed = new Map<string, HeldAlert>();
  private isStale = true;
  private isInDoubt = false;

  constructor(private readonly scheduler: NotificationScheduler) {}

  /** Has the phone asked again: a clock set ahead and back has used up alerts that still look due. */
  refresh(): void {
    this.isStale = true;
  }

  /** Has the next plan armed whole: after a force-stop, Android lists alerts that have no alarm. */
  doubt(): void {
    this.isInDoubt = true;
  }

  async cancelAll(): Promise<void> {
    await this.scheduler.cancelAll();
    this.armed = new Map();
  }

  /** Gives false when the phone refused an alert. */
  async apply(
    plan: PlannedAlert[],
    now: number,
    isSettled: (occurrence: Occurrence) => boolean,
  ): Promise<boolean> {
    if (this.isStale) {
      this.armed = new Map((await this.scheduler.listPending()).map((alert) => [alert.id, alert]));
      this.isStale = false;
    }
    const wanted = new Set(plan.map(({ id }) => id));
    for (const alert of [...this.armed.values()]) {
      const { id, fireAt, occurrence } = alert;
      if (wanted.has(id)) continue;
      const isJustDue = fireAt <= now && now - fireAt < MAY_STILL_RING_MS;
      if (
        !isJustDue ||
        isWarning(alert) ||
        (occurrence && (await whenRead(() => occurrencesOf(occurrence).every(isSettled))))
      )
        await this.scheduler.cancel(id);
      this.armed.delete(id);
    }
    const armAll = this.isInDoubt;
    let accepted = true;
    for (const alert of plan) {
      const { id, title, body, fireAt, sound, occurrence, everyDays } = alert;
      if (!armAll && isSame(this.armed.get(id), alert)) continue;
      try {
        const held = await this.scheduler.schedule(
          id,
          title,
          body,
          fireAt,
          sound,
          occurrence,
          everyDays,
        );
        if (held === null) return accepted;
        this.armed.set(id, alert);
      } catch (error) {
        logError('setting alerts', error);
        accepted = false;
      }
    }
    if (armAll && accepted) this.isInDoubt = false;
    return accepted;
  }
}
