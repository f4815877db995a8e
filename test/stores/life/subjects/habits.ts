import fc from 'fast-check';
import { dayStates, recordedAs } from '@/rules/habits/dayStates';
import { blankHabitDraft, SIMPLE_SCHEDULES, toHabitDraft } from '@/rules/habits/draft';
import { kindOf } from '@/rules/habits/kinds';
import { addDays, eachDay } from '@/rules/time/days';
import { archiveHabit, deleteHabit, saveHabit, unarchiveHabit } from '@/stores/habits';
import {
  adding,
  anyRepeat,
  between,
  changing,
  deleting,
  markingActions,
  pausingActions,
  repeatText,
} from '../actions';
import { expectRows } from '../view';

export function look({ records, now, seen }) {
  const days = eachDay(seen.from, seen.to);
  const ticked = records.habits.filter(({ schedule }) => kindOf(schedule) === 'do');
  return ticked.map((habit) => {
    const { id, name, archived } = habit;
    const draft = toHabitDraft(habit);
    const rows = dayStates(records, habit, seen.from, seen.to, now.today).map((shade, i) => ({
      at: `${days[i]}T00:00`,
      state: recordedAs(shade),
      shade,
      occurrence: { source: 'habit', id, slot: days[i] },
      alertAt: shade === 'open' && `${days[i]}T${draft.reminderTime}`,
    }));
    return {
      kind: 'habit',
      name,
      id,
      draft,
      fields: { schedule: repeatText(draft.schedule), active: !archived },
      rows: rows.filter(({ shade }) => shade !== 'unscheduled'),
      pastOf: ({ at }, { today }) => at < today,
    };
  });
}

const anySchedule = fc.oneof(
  { weight: 4, arbitrary: anyRepeat('everyThird', 'everyThird', 'daily', 'someDays') },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      () => SIMPLE_SCHEDULES.timesPerWeek,
      () => SIMPLE_SCHEDULES.timesPerMonth,
    ),
  },
);

export const actions = {
  add: adding('habit', 'Stretch', {
    choices: { scheduleFrom: anySchedule },
    plan(name, { scheduleFrom }, { view: { now } }) {
      const schedule = scheduleFrom(now.today);
      return {
        says: `add the habit ${name}, ${repeatText(schedule)}`,
        run: () =>
          saveHabit({ ...blankHabitDraft('#4A2FE0'), name, schedule, reminderTime: '18:30' }),
      };
    },
  }),

  reschedule: changing('habit', {
    weight: 4,
    reschedules: true,
    choices: { scheduleFrom: anySchedule },
    plan({ id, name, draft }, { scheduleFrom }, { view: { now } }) {
      const schedule = scheduleFrom(now.today);
      return {
        says: `do ${name} ${repeatText(schedule)}`,
        run: () => saveHabit({ ...draft, schedule }, id),
      };
    },
  }),

  setEndDate: changing('habit', {
    weight: 3,
    reschedules: true,
    choices: { days: between(5, 30) },
    plan({ id, name, rows, draft }, { days }, { view: { now } }) {
      const until = addDays(now.today, days);
      const { timesPerWeek, timesPerMonth, count, until: oldEnd } = draft.schedule;
      const shared = (all) => all.filter(({ at }) => at < until && at < (oldEnd ?? until));
      if (timesPerWeek || timesPerMonth || count) return undefined;
      return {
        says: `end ${name} on ${until}`,
        run: () => saveHabit({ ...draft, schedule: { ...draft.schedule, until } }, id),
        promises: {
          'an end date keeps the rhythm': ({ after }) =>
            expectRows(shared(after.of(name).rows), shared(rows)),
        },
      };
    },
  }),

  saveUnchanged: changing('habit', {
    plan: ({ id, name, draft }) => ({
      says: `save ${name} unchanged`,
      run: () => saveHabit(draft, id),
      changesNothing: true,
    }),
  }),

  ...markingActions(
    'habit',
    ['done', 'done', 'skipped'],
    ({ at }, state, now) => state !== 'done' || at.slice(0, 10) <= now.today,
  ),
  ...pausingActions('habit', (id, active) => (active ? unarchiveHabit(id) : archiveHabit(id))),
  delete: deleting('habit', ({ id }) => deleteHabit(id)),
};
