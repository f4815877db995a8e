import { DAY_MS } from '@/constants/durations';
import type { AlertPermission, NotificationScheduler } from '@/ports/notificationScheduler';
import type { SoundPlayer } from '@/ports/soundPlayer';
import type { PlannedAlert } from '@/rules/alerts/alert';
import type { AlertAnswer } from '@/rules/alerts/answer';
import { element } from '../page';
import { usePhoneSettings } from '../phoneSettings';

const POLL_MS = 500;

async function getPermission(): Promise<AlertPermission> {
  return usePhoneSettings.getState().notifications ? 'granted' : 'denied';
}

/** Rings alerts as cards over the phone frame, for as long as the tab is open. */
export function createScheduler(sounds: SoundPlayer): NotificationScheduler {
  const pending = new Map<string, PlannedAlert>();
  const shown = new Map<HTMLElement, PlannedAlert>();
  const handlers = new Set<(answer: AlertAnswer) => Promise<void>>();

  function dismiss(card: HTMLElement): void {
    card.remove();
    shown.delete(card);
  }

  function show(alert: PlannedAlert): void {
    const { id, title, body, occurrence, fireAt } = alert;
    const card = Object.assign(document.createElement('section'), {
      role: 'alertdialog',
      ariaLabel: title,
    });
    function addButton(textContent: string, action: AlertAnswer['action']): void {
      async function onclick(): Promise<void> {
        for (const handler of occurrence ? handlers : []) {
          await handler({ action, alertId: id, occurrence: occurrence!, firedAt: fireAt });
        }
        dismiss(card);
      }
      card.append(Object.assign(document.createElement('button'), { textContent, onclick }));
    }
    addButton(`${title}\n${body}`, 'open');
    if (occurrence) {
      addButton('Done', 'done');
      addButton('Snooze', 'snooze');
    }
    element('alerts').prepend(card);
    shown.set(card, alert);
  }

  setInterval(() => {
    const due = [...pending.values()].filter(({ fireAt }) => fireAt <= Date.now());
    for (const alert of due) {
      const { id, everyDays } = alert;
      if (everyDays) pending.set(id, { ...alert, fireAt: Date.now() + everyDays * DAY_MS });
      else pending.delete(id);
    }
    const last = due.at(-1);
    if (!last || !usePhoneSettings.getState().notifications) return;
    due.forEach(show);
    // A browser throws if one sound cuts off another that is loading, or the page is yet untouched.
    if (navigator.userActivation.hasBeenActive) void sounds.play(last.sound);
  }, POLL_MS);

  return {
    capacity: 60,
    getPermission,
    requestPermission: getPermission,
    async schedule(id, title, body, fireAt, sound, occurrence, everyDays) {
      if ((await getPermission()) !== 'granted') return null;
      pending.set(id, { id, title, body, fireAt, sound, occurrence, everyDays });
      return id;
    },
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    listPending: async () => [...pending.values()],
    async dismissShown(choose) {
      const chosen = choose([...shown.values()]);
      for (const [card, alert] of shown) if (chosen.includes(alert)) dismiss(card);
    },
    onAction(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
