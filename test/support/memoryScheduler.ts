import { DAY_MS } from '@/constants/durations';
import type { SoundId } from '@/constants/sounds';
import type { AlertPermission, NotificationScheduler } from '@/ports/notificationScheduler';
import type { Occurrence } from '@/rules/agenda/schema';
import type { HeldAlert } from '@/rules/alerts/alert';
import type { AlertAnswer } from '@/rules/alerts/answer';

export interface MemoryAlert {
  id: string;
  fireAt: number;
  everyDays?: number;
  payload: { title: string; body: string; sound: SoundId; occurrence: Occurrence | null };
}

const held = ({ id, fireAt, payload }: MemoryAlert): HeldAlert => ({ id, fireAt, ...payload });

export class MemoryScheduler implements NotificationScheduler {
  capacity = 60;
  /** The system refuses alerts past this many. */
  systemLimit = Infinity;
  permission: AlertPermission = 'granted';
  answerToPrompt: AlertPermission = 'granted';
  pending: MemoryAlert[] = [];
  fired: MemoryAlert[] = [];
  shown: MemoryAlert[] = [];
  private handler?: (answer: AlertAnswer) => Promise<void>;
  private setClock: (time: number) => void;

  constructor(setClock: (time: number) => void = () => undefined) {
    this.setClock = setClock;
  }

  async schedule(
    id: string,
    title: string,
    body: string,
    fireAt: number,
    sound: SoundId,
    occurrence: Occurrence | null,
    everyDays?: number,
  ) {
    if (this.permission !== 'granted') return null;
    const others = this.pending.filter((alert) => alert.id !== id);
    if (others.length >= this.systemLimit) throw new Error('Too many alarms.');
    this.hold({ id, fireAt, everyDays, payload: { title, body, sound, occurrence } });
    return id;
  }

  private hold(alert: MemoryAlert) {
    const others = this.pending.filter(({ id }) => id !== alert.id);
    const fireAt = alert.everyDays ? Date.now() + alert.everyDays * DAY_MS : alert.fireAt;
    this.pending = [...others, { ...alert, fireAt }].sort((a, b) => a.fireAt - b.fireAt);
  }

  async cancel(id: string) {
    this.pending = this.pending.filter((alert) => alert.id !== id);
  }

  async cancelAll() {
    this.pending = [];
  }

  async listPending() {
    return this.pending.map(held);
  }

  async dismissShown(choose: (shown: HeldAlert[]) => HeldAlert[]) {
    const chosen = choose(this.shown.map(held)).map(({ id }) => id);
    this.shown = this.shown.filter(({ id }) => !chosen.includes(id));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.answerToPrompt;
    return this.permission;
  }

  onAction(handler: (answer: AlertAnswer) => Promise<void>) {
    this.handler = handler;
    return () => {
      this.handler = undefined;
    };
  }

  /** Fires what is due by `time`, answers each with `action` if given, and returns what fired. */
  async advanceTo(time: number, action?: AlertAnswer['action']) {
    const firstNew = this.fired.length;
    while (this.pending[0] && this.pending[0].fireAt <= time) {
      const alert = this.pending.shift()!;
      this.setClock(alert.fireAt);
      if (alert.everyDays) this.hold(alert);
      this.fired.push(alert);
      this.shown.push(alert);
      if (action) await this.press(action, alert);
    }
    this.setClock(time);
    return this.fired.slice(firstNew);
  }

  async press(action: AlertAnswer['action'], alert = this.fired.at(-1)!) {
    const { occurrence } = alert.payload;
    if (occurrence)
      await this.handler?.({ action, alertId: alert.id, occurrence, firedAt: alert.fireAt });
  }
}
