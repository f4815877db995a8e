import { moveDays } from '@/rules/agenda/move';
import { todayAgenda } from '@/rules/agenda/today';
import { blankItemDraft } from '@/rules/planner/draft';
import { addDays } from '@/rules/time/days';
import { moveOccurrences } from '@/stores/agenda';
import { addItem, deleteItem } from '@/stores/planner';
import { changeSettings } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { changing, oneOf, rowNear } from '../actions';
import { isOpen } from '../view';

const anyTarget = oneOf('today', 'tomorrow', 'weekend', 'nextWeek');
const SECTION_OF = { today: 'schedule', tomorrow: 'tomorrow', 'no date': 'undated' };

function sectionsWith(id, { records, now }) {
  return Object.entries(todayAgenda(records, now)).flatMap(([section, rows]) =>
    rows.filter((row) => (row.occurrence ?? row).id === id).map(() => section),
  );
}

function moveStep(name, occurrence, target, now, moves = true) {
  return {
    says: `move ${name} to ${target}`,
    about: [name],
    run: () => moveOccurrences([occurrence], moveDays(now.today)[target] ?? null),
    changesNothing: !moves,
    keepsSnoozes: !moves,
    promises: {
      'what is moved is where it was sent, and not overdue'({ after }) {
        const sections = sectionsWith(occurrence.id, after);
        if (moves) expect(sections).not.toContain('overdue');
        if (moves && SECTION_OF[target]) expect(sections).toEqual([SECTION_OF[target]]);
      },
    },
  };
}

export const actions = {
  endDayAt: {
    weight: 2,
    choices: { dayEndsAt: oneOf('03:00', '06:00', '06:00', '00:00') },
    plan: (_, { dayEndsAt }) => ({
      says: `end the day at ${dayEndsAt}`,
      passesTime: true,
      run: async () => (await changeSettings({ dayEndsAt })) && catchUp(),
      promises: {
        'the day lasts until its end'({ after: { now } }) {
          const [date, clock] = now.local.split('T');
          expect(now.today).toBe(clock < dayEndsAt ? addDays(date, -1) : date);
        },
      },
    }),
  },

  moveReminder: changing('reminder', {
    weight: 2,
    choices: { target: anyTarget },
    plan(reminder, { target }, { view: { now } }) {
      const { name, rows, record, draft } = reminder;
      const row = rowNear(reminder, now, -1);
      const moves = !draft.recurrence && !record.dose;
      const isPlain = rows.length === 1 && isOpen(row) && row.at === record.at && record.active;
      return row && (!moves || isPlain) && moveStep(name, row.occurrence, target, now, moves);
    },
  }),

  putOffErrand: changing('item', {
    choices: {
      time: oneOf('01:00', '09:00', '23:30'),
      first: anyTarget,
      second: oneOf('no date', 'today', 'tomorrow'),
    },
    plan(_, { time, first, second }, life) {
      const title = life.newName('Errand');
      const slot = addDays(life.view.now.today, -1);
      const stepsFrom =
        ([target, ...rest]) =>
        ({ view: { records, now } }) => {
          const { id } = records.plannerItems.all().find((item) => item.title === title);
          return target
            ? {
                ...moveStep(title, { source: 'item', id, slot }, target, now),
                next: stepsFrom(rest),
              }
            : {
                says: `delete ${title}`,
                about: [title],
                run: () => deleteItem({ id, slot, scope: 'all' }, 'Deleted'),
              };
        };
      return {
        says: `add ${title} for yesterday at ${time}`,
        about: [title],
        run: () => addItem({ ...blankItemDraft('task', `${slot}T${time}`), title, alerts: [10] }),
        next: stepsFrom([first, second]),
      };
    },
  }),
};
