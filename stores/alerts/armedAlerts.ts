import type { NotificationScheduler } from '@/ports/notificationScheduler';
import type { Occurrence } from '@/rules/agenda/schema';
import type { PlannedAlert } from '@/rules/alerts/plan';

type Armed = Pick<PlannedAlert, 'id' | 'fireAt'> & Partial<PlannedAlert>;

function isSame(armed: Armed | undefined, { title, body, sound, fireAt }: PlannedAlert): boolean {
  return (
    armed?.fireAt === fireAt &&
    armed.title === title &&
    armed.body === body &&
    armed.sound === sound
  );
}

/** Knows what the phone holds, so that a new plan costs only its differences. */
export class ArmedAlerts {
  private armed?: Map<string, Armed>;

  constructor(private readonly scheduler: NotificationScheduler) {}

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
    // Alerts from before this launch match no plan, so all are armed again: Android's list of
    // pending alerts outlives its alarms.
    this.armed ??= new Map((await this.scheduler.listPending()).map((alert) => [alert.id, alert]));
    const wanted = new Set(plan.map(({ id }) => id));
    for (const { id, fireAt, occurrence } of [...this.armed.values()]) {
      if (wanted.has(id)) continue;
      // One that has just fallen due may not have rung yet.
      if (fireAt > now || (occurrence && isSettled(occurrence))) await this.scheduler.cancel(id);
      this.armed.delete(id);
    }
    let accepted = true;
    for (const alert of plan) {
      const { id, title, body, fireAt, sound, occurrence } = alert;
      if (isSame(this.armed.get(id), alert)) continue;
      try {
        if ((await this.scheduler.schedule(id, title, body, fireAt, sound, occurrence)) === null)
          break;
        this.armed.set(id, alert);
      } catch {
        accepted = false;
      }
    }
    return accepted;
  }
}
