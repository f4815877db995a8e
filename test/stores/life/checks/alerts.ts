import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { occurrenceKey } from '@/rules/agenda/schema';
import { occurrencesOf } from '@/rules/alerts/alert';
import { addDays } from '@/rules/time/days';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { expectLines, isOpen } from '../view';

const SNOOZE_MS = 10 * MINUTE_MS;
const LOOK_AHEAD_MS = 8 * DAY_MS;

/** One alert for each row that they name. A refill has no row. */
function byRow(alerts) {
  return alerts.flatMap(({ fireAt, payload: { occurrence: subject } }) =>
    subject && subject.source !== 'refill'
      ? occurrencesOf(subject).map((occurrence) => ({ fireAt, payload: { occurrence } }))
      : [],
  );
}

/** The snoozes pressed in these steps. One is `certain` unless a later step may have ended it. */
function snoozesIn(steps) {
  return steps.flatMap(({ snoozes: row, about: [name], before }, i) => {
    if (!row) return [];
    const mayEnd = (step) =>
      step.endsSnoozes || (step.about.includes(name) && !step.keepsSnoozes && !step.changesNothing);
    return {
      name,
      at: row.at,
      fireAt: before.now.instant + SNOOZE_MS,
      certain: !steps.slice(i + 1).some(mayEnd),
    };
  });
}

/** Whether an occurrence rang at this time by the clock, and has been left alone since. */
function hasRung(name, key, local, steps) {
  return steps
    .slice(steps.findLastIndex(({ about }) => about.includes(name)) + 1)
    .some(({ rung = [], before }) =>
      byRow(rung).some(
        ({ payload: { occurrence }, fireAt }) =>
          occurrenceKey(occurrence) === key && toLocalTime(fireAt, before.now.zone) === local,
      ),
    );
}

/** `alerts` are those of the open rows in `view` up to `limit`, or up to where the app asks to be opened. */
function expectAlerts(alerts, { things, now }, limit, steps) {
  const runsOutAt = alerts.find(({ payload }) => !payload.occurrence)?.fireAt ?? Infinity;
  const isInRange = (instant) => instant > now.instant && instant <= limit && instant < runsOutAt;
  const [firstDay, lastDay] = [addDays(now.today, -1), addDays(toLocalTime(limit, now.zone), 2)];
  const found = byRow(alerts).filter(({ fireAt }) => isInRange(fireAt));
  const foundKeys = found.map(({ payload }) => occurrenceKey(payload.occurrence));
  const snoozes = snoozesIn(steps).filter(({ fireAt }) => isInRange(fireAt));
  const reached = steps
    .map(({ before }) => before.now.local)
    .sort()
    .at(-1);
  const [labels, expected, allowed] = [new Map(), [], []];
  const line = (key, instant) =>
    `${toLocalTime(instant, now.zone)} rings for ${labels.get(key) ?? key}`;

  for (const { name, rows = [], fields } of things) {
    for (const row of fields?.active === false ? [] : rows.filter(isOpen)) {
      const { at, alertAt, alertLead = 0, mayAlertLate } = row;
      const key = occurrenceKey(row.occurrence);
      labels.set(key, `${name} of ${at}`);
      if (alertAt > firstDay && alertAt < lastDay) {
        const fireAt = toInstant(alertAt, now.zone) - alertLead * MINUTE_MS;
        const local = toLocalTime(fireAt, now.zone);
        // After a flight west, some hours come round again. What rang in them stays silent.
        if (isInRange(fireAt) && !hasRung(name, key, local, steps))
          (local <= reached ? allowed : expected).push(line(key, fireAt));
      }
      for (const snooze of snoozes.filter((each) => each.name === name)) {
        const isOnlyRow = rows.filter((other) => other.at === at).length === 1;
        if (snooze.certain && snooze.at === at && isOnlyRow && alertAt)
          expected.push(line(key, snooze.fireAt));
        else if (!snooze.certain || snooze.at === at) allowed.push(line(key, snooze.fireAt));
      }
      if (mayAlertLate && foundKeys.includes(key))
        allowed.push(line(key, found[foundKeys.lastIndexOf(key)].fireAt));
    }
  }
  expectLines(
    found.map(({ fireAt }, i) => line(foundKeys[i], fireAt)),
    expected,
    allowed,
  );
}

export const checks = {
  'everything open has its alert and its snooze, and nothing else has'({ after }, { past }) {
    expectAlerts(after.pending, after, after.now.instant + LOOK_AHEAD_MS, past);
  },

  'what amounts to nothing moves no alert'({ before, after, changesNothing, snoozes }) {
    const soon = ({ pending, now }) =>
      pending
        // Any change may be the first to notice that a stock has run low.
        .filter(({ payload }) => payload.occurrence?.source !== 'refill')
        .filter(({ payload, fireAt }) => payload.occurrence && fireAt < now.instant + 2 * DAY_MS)
        .map(
          ({ payload, fireAt }) => `${toLocalTime(fireAt, now.zone)} rings for ${payload.title}`,
        );
    if (changesNothing && !snoozes) expectLines(soon(after), soon(before));
  },

  'everything that fell due rang once'({ rung, before, after }, { past }) {
    if (rung) expectAlerts(rung, before, after.now.instant, past.slice(0, -1));
  },
};
