import fc from 'fast-check';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, daysBetween, weekdayOf } from '@/rules/time/days';
import { setOccurrenceState } from '@/stores/agenda';
import { expectFacts, expectRows, isOpen, WEEKDAYS, when } from './view';

/** Few, so that edits pile up on the same record. */
const MOST_OF_A_KIND = 2;

export const between = (min, max) => fc.integer({ min, max });
export const oneOf = fc.constantFrom;

/** Counts rows from the next one: -1 is the last that was due. */
export const anyOffset = oneOf(0, 0, 0, -1, -1, -1, 1, 1, 2, 3, -2, -3);

export function rowNear({ rows }, { local }, offset) {
  const next = rows.filter(({ at }) => at <= local).length;
  return rows[Math.max(0, Math.min(rows.length - 1, next + offset))];
}

/** A function from the first day to a rule. */
export const anyRepeat = (...patterns) =>
  fc
    .tuple(oneOf(...patterns), oneOf('never', 'count', 'count', 'until'), between(2, 12))
    .map(([pattern, ends, length]) => (day) => ({
      ...{
        daily: repeating('daily'),
        weekly: repeating('weekly', { weekdays: [weekdayOf(day)] }),
        someDays: repeating('weekly', { weekdays: [1, 3, 5] }),
        everyThird: repeating('everyNDays', { interval: 3 }),
      }[pattern],
      ...{ count: { count: length }, until: { until: addDays(day, 3 * length) } }[ends],
    }));

/** Worked out apart from the app's own rules. It takes no account of a count. */
export function fallsOn(rule, start, day) {
  if (!rule) return day === start;
  if (day < start || day > (rule.until ?? day)) return false;
  if (rule.kind === 'weekly') return rule.weekdays.includes(weekdayOf(day));
  return daysBetween(start, day) % rule.interval === 0;
}

export function repeatText(rule) {
  if (!rule) return 'once';
  const { kind, weekdays, interval, count, until, timesPerWeek, timesPerMonth } = rule;
  if (timesPerWeek) return `${timesPerWeek} times a week`;
  if (timesPerMonth) return `${timesPerMonth} times a month`;
  const days = {
    daily: 'day',
    everyNDays: `${interval} days`,
    weekly: weekdays.map((day) => WEEKDAYS[day]),
  }[kind];
  return `every ${days}${count ? `, ${count} times` : ''}${until ? ` until ${until}` : ''}`;
}

/** An action that adds a thing, whose name begins with `word`. */
export function adding(kind, word, { plan, ...action }) {
  return {
    ...action,
    plan(life, chosen) {
      if (life.all(kind).length >= MOST_OF_A_KIND) return undefined;
      const name = life.newName(word);
      return { about: [name], ...plan(name, chosen, life) };
    },
  };
}

/** An action on one of the things of a kind, usually the first. */
export function changing(kind, { choices, plan, ...action }) {
  return {
    ...action,
    choices: { which: oneOf(0, 0, 0, -1), ...choices },
    plan(life, chosen) {
      const thing = life.all(kind).at(chosen.which);
      const step = thing && plan(thing, chosen, life);
      return step && { about: [thing.name], ...step };
    },
  };
}

export function markStep({ name, rows }, row, state) {
  return {
    says: `${{ done: 'tick', skipped: 'skip', open: 'untick' }[state]} ${name} of ${when(row.at)}`,
    run: () => setOccurrenceState(row.occurrence, state),
    correctsPast: true,
    keepsSnoozes: true,
    promises: {
      'a tick changes its own row alone': ({ after }) =>
        expectRows(
          after.of(name).rows.filter((each) => !isOpen(each)),
          rows
            .map((each) => (each === row ? { ...row, state } : each))
            .filter((each) => !isOpen(each)),
        ),
    },
  };
}

/** Ticking, skipping and unticking, for a kind that is on the agenda. */
export function markingActions(kind, states, canMark = () => true) {
  return {
    mark: changing(kind, {
      weight: 8,
      choices: { offset: anyOffset, state: oneOf(...states) },
      plan(thing, { offset, state }, { view: { now } }) {
        const row = rowNear(thing, now, offset);
        return (
          row && canMark(row, state, now) && markStep(thing, row, isOpen(row) ? state : 'open')
        );
      },
    }),
    tickByMistake: changing(kind, {
      weight: 2,
      choices: { offset: oneOf(-1, -1, 0) },
      plan(thing, { offset }, { view: { now } }) {
        const row = rowNear(thing, now, offset);
        if (!row || !isOpen(row) || !canMark(row, 'done', now)) return undefined;
        return {
          says: `tick ${thing.name} of ${when(row.at)}, and untick it`,
          run: async () =>
            (await setOccurrenceState(row.occurrence, 'done')) &&
            setOccurrenceState(row.occurrence, 'open'),
          changesNothing: true,
        };
      },
    }),
  };
}

/** Pausing and resuming, for a kind whose things have an `id` and the field `active`. */
export function pausingActions(kind, setActive) {
  return {
    pauseOrResume: changing(kind, {
      weight: 5,
      reschedules: true,
      // Most of a life should be spent with things running.
      choices: { pauses: oneOf(true, false) },
      plan: ({ id, name, fields: { active } }, { pauses }) =>
        (pauses || !active) && {
          says: `${active ? 'pause' : 'resume'} ${name}`,
          run: () => setActive(id, !active),
          keepsSnoozes: true,
        },
    }),
    offAndOn: changing(kind, {
      weight: 3,
      plan: ({ id, name, fields: { active } }) =>
        active && {
          says: `switch ${name} off and on`,
          run: async () => (await setActive(id, false)) && setActive(id, true),
          changesNothing: true,
        },
    }),
  };
}

export function deleting(kind, remove) {
  return changing(kind, {
    deletes: true,
    choices: { which: oneOf(1, 1, 0) },
    plan: (thing) => ({
      says: `delete ${thing.name}`,
      run: () => remove(thing),
      correctsPast: true,
      promises: {
        'what is deleted is gone': ({ after }) => expect(after.of(thing.name)?.kind).not.toBe(kind),
      },
    }),
  });
}

/** Now and then, has a step taken by an app that was just killed and has read next to nothing. */
export function sometimesUnread(planned, life, oneIn = 6) {
  if (!planned || life.past.length % oneIn > 0) return planned;
  let expected;
  return {
    ...planned,
    says: `${planned.says}, before the records are read`,
    restarts: true,
    async run(step) {
      expected = await life.imagine(() => planned.run(step, life));
      return life.withRecordsUnread(() => planned.run(step, life));
    },
    promises: {
      ...planned.promises,
      'all is as if they had been read': ({ after }) => expectFacts(after.facts, expected.facts),
    },
  };
}
