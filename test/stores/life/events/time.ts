import { MINUTE_MS } from '@/constants/durations';
import { occurrenceKey } from '@/rules/agenda/schema';
import { toLocalTime } from '@/rules/time/zones';
import { markStep, oneOf, sometimesUnread } from '../actions';
import { isOpen, nameOf, when } from '../view';

const [HOUR, DAY] = [60, 24 * 60];

function waitUntil(instant, life) {
  const local = toLocalTime(instant, life.view.now.zone);
  return (
    local < life.lastDay && {
      says: `wait until ${when(local)}`,
      passesTime: true,
      async run(step) {
        step.rung = await life.openAt(instant);
      },
    }
  );
}

const waiting = (weight, ...lengths) => ({
  weight,
  choices: { minutes: oneOf(...lengths) },
  plan: (life, { minutes }) => waitUntil(life.view.now.instant + minutes * MINUTE_MS, life),
});

export const actions = {
  wait: waiting(9, DAY, DAY, 2, 6, 20, 70, 4 * HOUR + 10, 11 * HOUR + 20, 16 * HOUR),
  stayAway: waiting(1, 3 * DAY, 3 * DAY, 8 * DAY, 21 * DAY),

  answerNextAlert: {
    weight: 4,
    choices: { button: oneOf('snooze', 'snooze', 'done') },
    plan(life, { button }) {
      const { scheduler } = life.phone;
      const [alert] = scheduler.pending;
      const wait = alert?.payload.occurrence && waitUntil(alert.fireAt, life);
      if (!wait) return undefined;
      const press = ({ view }) => {
        const thing = view.of(nameOf(alert.payload.title));
        // Shared alerts and refills are about no one row.
        if (!thing) return undefined;
        const row = thing.rows.find(
          ({ occurrence }) => occurrenceKey(occurrence) === occurrenceKey(alert.payload.occurrence),
        );
        // Where Done has to ask for an amount, it only opens the app.
        if (!isOpen(row) || (button === 'done' && alert.payload.occurrence.asks)) return undefined;
        return {
          ...(button === 'done'
            ? markStep(thing, row, 'done')
            : { snoozes: row, changesNothing: true }),
          says: `press ${button} on the alert for ${thing.name} of ${when(row.at)}`,
          about: [thing.name],
          run: () => scheduler.press(button, alert),
        };
      };
      return { ...wait, next: () => sometimesUnread(press(life), life, 2) };
    },
  },

  fly: {
    choices: {
      zone: oneOf('America/New_York', 'Asia/Kolkata', 'Europe/Berlin', 'Pacific/Auckland'),
    },
    plan: (life, { zone }) =>
      zone !== life.view.now.zone && {
        says: `land in ${zone}`,
        passesTime: true,
        run() {
          life.phone.region.zone = zone;
          return life.openAt(life.view.now.instant);
        },
      },
  },
};
