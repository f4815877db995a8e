import { DAY_MS } from '@/constants/durations';
import { checkOn, hasHappened } from '@/rules/habits/checks';
import { blankHabitDraft, toHabitDraft } from '@/rules/habits/draft';
import { kindOf } from '@/rules/habits/kinds';
import { habitDays } from '@/rules/habits/overview';
import { habitStatistics } from '@/rules/habits/statistics';
import { describeGoal } from '@/rules/habits/wording';
import { addDays } from '@/rules/time/days';
import {
  addHabitStep,
  archiveHabit,
  deleteHabit,
  saveHabit,
  saveHabitDay,
  setHabitDay,
  unarchiveHabit,
} from '@/stores/habits';
import { AVOIDED, counted } from '../../../support/habitHistory';
import { adding, between, changing, deleting, oneOf, pausingActions, rowNear } from '../actions';

export function look({ records, now, seen }) {
  const habits = records.habits.filter(({ schedule }) => kindOf(schedule) !== 'do');
  return habits.map((habit) => {
    const { id, name, archived, schedule } = habit;
    // Time alone keeps a day, so a row's state is what was recorded on it.
    const rows = habitDays(records, habit, seen.from, seen.to, now.today).map(
      ({ day, state, amount, slipped, note }) => ({
        at: `${day}T00:00`,
        state: hasHappened(checkOn(records, id, day)) ? 'done' : 'open',
        shade: state,
        amount,
        detail: [amount, slipped && 'slipped', note].filter(Boolean).join(' '),
        occurrence: { source: 'habit', id, slot: day },
      }),
    );
    return {
      kind: kindOf(schedule),
      name,
      id,
      habit,
      bestStreak: habitStatistics(records, habit, now.today).bestStreak,
      fields: { goal: schedule.goal, active: !archived },
      rows: rows.filter(({ shade, state }) => shade !== 'unscheduled' || state === 'done'),
      pastOf: ({ at }, { today }) => at < today,
    };
  });
}

const anyGoal = {
  amount: between(1, 4),
  per: oneOf('day', 'day', 'week'),
  atMost: oneOf(false, false, true),
};

const add = (name, schedule) =>
  saveHabit({ ...blankHabitDraft('#4A2FE0'), name, schedule, step: 0.5 });

/** An action on today or one of the last days. */
function onADay(kind, weight, plan) {
  return changing(kind, {
    weight,
    choices: { offset: oneOf(-1, -1, -1, -2, -3), amount: between(0, 5) },
    plan(thing, { offset, amount }, { view: { now } }) {
      const row = rowNear(thing, now, offset);
      const rowIn = (view) => view.of(thing.name).rows.find(({ at }) => at === row.at);
      return (
        row?.at.slice(0, 10) <= now.today && {
          correctsPast: true,
          ...plan(thing, row.occurrence.slot, rowIn, amount),
        }
      );
    },
  });
}

const pausing = (kind) =>
  pausingActions(kind, (id, active) => (active ? unarchiveHabit(id) : archiveHabit(id)))
    .pauseOrResume;

export const actions = {
  addCounted: adding('count', 'Water', {
    choices: anyGoal,
    plan(name, { amount, ...goal }) {
      const schedule = counted(amount, goal);
      return {
        says: `count ${name}: ${describeGoal(schedule.goal, '.')}`,
        run: () => add(name, schedule),
      };
    },
  }),

  addAvoided: adding('avoid', 'Smoking', {
    weight: 4,
    plan: (name) => ({ says: `avoid ${name}`, run: () => add(name, AVOIDED) }),
  }),

  step: onADay('count', 8, ({ name, habit }, day, rowIn) => ({
    says: `add a step to ${name} of ${day}`,
    run: () => addHabitStep(habit, day),
    promises: {
      'a tap adds one step': ({ before, after }) =>
        expect(rowIn(after).amount).toBe(rowIn(before).amount + 0.5),
    },
  })),

  typeAmount: onADay('count', 3, ({ id, name }, day, rowIn, amount) => ({
    says: `type ${amount} and a note for ${name} of ${day}`,
    run: () => saveHabitDay(id, day, { amount, note: 'Hot' }),
    promises: {
      'a typed amount is the day’s total': ({ after }) =>
        expect(rowIn(after)?.amount ?? 0).toBe(amount),
    },
  })),

  slip: onADay('avoid', 2, ({ id, name }, day, rowIn) => ({
    says: `slip in ${name} on ${day}`,
    run: () => setHabitDay(id, day, 'slipped'),
    promises: {
      'a slip is a missed day': ({ after }) => expect(rowIn(after).shade).toBe('missed'),
    },
  })),

  changeTarget: changing('count', {
    weight: 3,
    reschedules: true,
    choices: anyGoal,
    plan({ id, name, habit }, { amount, per, atMost }) {
      const schedule = counted(amount, { per, atMost });
      return {
        says: `make ${name} ${describeGoal(schedule.goal, '.')}`,
        run: () => saveHabit({ ...toHabitDraft(habit), schedule }, id),
      };
    },
  }),

  forgetTheApp: changing('avoid', {
    weight: 2,
    plan({ name, bestStreak }, _, life) {
      const { instant, today } = life.view.now;
      const missed = (view) => view.of(name).rows.filter(({ shade }) => shade === 'missed');
      return (
        addDays(today, 4) < life.lastDay && {
          says: 'leave the app alone for four days',
          passesTime: true,
          async run(step) {
            step.rung = await life.openAt(instant + 4 * DAY_MS);
          },
          promises: {
            'days away are no slips': ({ before, after }) =>
              expect(missed(after)).toEqual(missed(before)),
            'time lowers no best streak': ({ after }) =>
              expect(after.of(name).bestStreak).toBeGreaterThanOrEqual(bestStreak),
          },
        }
      );
    },
  }),

  pauseCounted: pausing('count'),
  pauseAvoided: pausing('avoid'),
  delete: deleting('count', ({ id }) => deleteHabit(id)),
};
