import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { addDays } from '@/rules/time/days';
import { toInstant } from '@/rules/time/zones';
import { syncAlerts } from '@/stores/alerts/sync';
import { confirmDate } from '@/stores/wrongClock';
import { markStep, oneOf } from '../actions';
import { expectFacts, isDone, isOpen } from '../view';

export const actions = {
  changeWithWrongClock: {
    weight: 2,
    // A clock that goes back less far than an absence was long looks like one that is put right.
    choices: (anyChange) => ({
      days: oneOf(365, -365, 3, 40, -40),
      planChange: anyChange((action) => action.reschedules),
    }),
    plan(life, { days, planChange }) {
      const planned = planChange(life);
      const change =
        planned && !planned.needsRightClock ? planned : { says: 'open the app', run: () => true };
      const { instant } = life.view.now;
      let expected;
      return {
        says: `with the clock ${Math.abs(days)} days ${days > 0 ? 'ahead' : 'behind'}, ${change.says}; put the clock right`,
        about: change.about ?? [],
        remembers: change.remembers,
        correctsPast: change.correctsPast,
        restarts: true,
        endsSnoozes: true,
        async run(step) {
          expected = await life.imagine(() => change.run(step, life));
          await life.openAt(instant + days * DAY_MS - 200 * MINUTE_MS);
          const saved = await change.run(step, life);
          await syncAlerts();
          await life.openAt(instant);
          return saved;
        },
        promises: {
          'all is as if the clock had been right': ({ after }) =>
            expectFacts(after.facts, expected.facts),
        },
      };
    },
  },

  tickOnWrongDay: {
    choices: { days: oneOf(3, 40) },
    plan(life, { days }) {
      const { now, things, facts } = life.view;
      const isThatDay = (row) => isOpen(row) && row.at.startsWith(addDays(now.today, days));
      // A payment made by hand stays, since it cannot be told from one made in advance.
      const tickable = things.filter(({ kind, rows }) => rows && kind !== 'bill');
      const isFromWrongDay = (row) => isDone(row) && (row.recordedAt ?? row.at) > life.reached;
      if (tickable.some(({ rows }) => rows.some(isFromWrongDay))) return undefined;
      const thing = tickable.find(({ rows }) => rows.some(isThatDay));
      if (!thing) return undefined;
      const tick = markStep(thing, thing.rows.find(isThatDay), 'done');
      const about = [thing.name];
      return {
        ...tick,
        says: `with the clock ${days} days ahead, ${tick.says}; put the clock right`,
        about,
        restarts: true,
        endsSnoozes: true,
        async run() {
          await life.openAt(toInstant(`${addDays(now.today, days)}T12:00`, now.zone));
          const saved = await tick.run();
          await life.openAt(now.instant);
          await life.restart();
          return saved;
        },
        next: () => ({
          says: 'confirm the date',
          about,
          correctsPast: true,
          run: confirmDate,
          promises: {
            'confirming the date takes back the ticks of the wrong day': ({ after }) =>
              expectFacts(after.facts, facts),
          },
        }),
      };
    },
  },
};
