import fc from 'fast-check';
import { agendaBetween, setOccurrenceState } from '@/rules/agenda/agenda';
import { archiveHabit, editHabit, unarchiveHabit } from '@/rules/habits/changes';
import { toHabitDraft } from '@/rules/habits/draft';
import { checkChange } from '@/rules/records/records';
import { followClock, isDateInDoubt } from '@/rules/records/wrongClock';
import { repeating } from '@/rules/recurrence/schema';
import { editReminder, setReminderActive } from '@/rules/reminders/changes';
import { toReminderDraft } from '@/rules/reminders/draft';
import { addMinutes } from '@/rules/time/localTime';
import { aHabit, aReminder, at, contextAt, recordsWith } from '../support/builders';

const START = '2027-03-22T07:50';
const DAY = 24 * 60;
const THIRD = repeating('everyNDays', { interval: 3 });

const habit = {
  records: () =>
    recordsWith({
      habits: [aHabit({ id: 'h', createdAt: '2027-03-20', schedule: repeating('daily') })],
    }),
  pause: (records, { now }) => archiveHabit(records, 'h', now.today),
  resume: (records, { now }) => unarchiveHabit(records, 'h', now.today),
  edit:
    (schedule) =>
    (records, { now }) =>
      editHabit(records, 'h', { ...toHabitDraft(records.habits.get('h')), schedule }, now.today),
  choices: [repeating('daily'), THIRD, { ...THIRD, count: 2 }, { ...THIRD, until: '2027-03-30' }],
};

const reminder = {
  records: () =>
    recordsWith({
      reminders: [aReminder({ id: 'r', at: '2027-03-22T08:00', recurrence: repeating('daily') })],
    }),
  pause: (records, { now }) => setReminderActive(records, 'r', false, now),
  resume: (records, { now }) => setReminderActive(records, 'r', true, now),
  edit: (time) => (records, context) =>
    editReminder(
      records,
      'r',
      { ...toReminderDraft(records.reminders.get('r')), times: [time] },
      context,
    ),
  choices: ['07:00', '08:00', '08:30', '12:00'],
};

const tick = (records, context) =>
  setOccurrenceState(
    records,
    { source: 'reminder', id: 'r', slot: '2027-03-22T08:00' },
    'done',
    context,
  );

/** A step is a change, or the minutes by which the clock moves. */
function live(subject, steps) {
  let [records, time] = [subject.records(), START];
  for (const step of [0, ...steps]) {
    const isWait = typeof step === 'number';
    if (isWait) time = addMinutes(time, step);
    const next = isWait ? followClock(records, at(time)) : step(records, contextAt(time));
    checkChange(records, next);
    records = next;
  }
  expect(isDateInDoubt(records, at(time))).toBe(false);
  return [...agendaBetween(records, '2027-03-22', '2027-04-05', at(time)).values()]
    .flat()
    .map(({ start, state }) => `${start.slice(5)} ${state}`)
    .sort();
}

const aYearAhead = (...changes) => [365 * DAY, ...changes, -365 * DAY];

test('a habit resumed with the clock ahead keeps the rhythm that it was given in the archive', () => {
  const rows = live(habit, [habit.pause, habit.edit(THIRD), DAY, ...aYearAhead(habit.resume)]);
  expect(rows.slice(0, 2)).toEqual(['03-25T00:00 open', '03-28T00:00 open']);
});

test('a number of times given in the archive with the clock ahead counts from today', () => {
  const edit = habit.edit({ ...THIRD, count: 2 });
  const rows = live(habit, [habit.pause, ...aYearAhead(edit), habit.resume]);
  expect(rows).toEqual(['03-22T00:00 open', '03-25T00:00 open']);
});

test('a habit taken from the archive, edited and put back with the clock ahead counts from today', () => {
  const { pause, edit, resume } = habit;
  const rows = live(habit, [pause, ...aYearAhead(resume, edit(THIRD), pause), resume]);
  expect(rows.slice(0, 2)).toEqual(['03-22T00:00 open', '03-25T00:00 open']);
});

test.each([
  ['early', 0, '03-22T08:30 done'],
  ['on time', 15, '03-22T08:00 done'],
])(
  'a dose taken %s is not due again when retimed in a pause with the clock ahead',
  (_, wait, taken) => {
    const { pause, edit, resume } = reminder;
    const rows = live(reminder, [wait, tick, pause, ...aYearAhead(edit('08:30')), resume]);
    expect(rows.slice(0, 2)).toEqual([taken, '03-23T08:30 open']);
  },
);

test.each([0, 5])(
  'a missed dose takes its new time when retimed %i minutes after resuming, with the clock ahead',
  (wait) => {
    const { pause, edit, resume } = reminder;
    const rows = live(reminder, [25, pause, ...aYearAhead(resume, wait, edit('12:00'))]);
    expect(rows.slice(0, 2)).toEqual(['03-22T12:00 open', '03-23T12:00 open']);
  },
);

test.each([
  ['resume edit pause', '12:00'],
  ['resume edit pause resume', '12:00'],
  ['resume edit pause resume pause', '12:00'],
  ['resume pause edit', '08:00'],
  ['edit resume pause', '08:00'],
])('“%s” within a minute, with the clock ahead, leaves a missed dose at %s', (names, time) => {
  const { pause, edit, resume } = reminder;
  const steps = names.split(' ').map((name) => (name === 'edit' ? edit('12:00') : reminder[name]));
  const rows = live(reminder, [25, pause, ...aYearAhead(...steps), resume]);
  expect(rows.slice(0, 2)).toEqual([`03-22T${time} open`, '03-23T12:00 open']);
  expect(rows).toEqual(live(reminder, [25, pause, ...steps, resume]));
});

test.each([
  ['habit', habit, []],
  ['reminder', reminder, []],
  ['ticked reminder', reminder, [tick]],
])(
  'a paused %s changed with the clock ahead ends as with the right clock',
  (_, subject, opening) => {
    const { pause, resume, edit, choices } = subject;
    const stepOf = (choice) =>
      typeof choice === 'number' ? choice : (subject[choice] ?? edit(choice));
    const anySteps = fc.array(fc.constantFrom(...choices, 25, DAY), { maxLength: 3 });
    const anyEdit = fc.constantFrom(...choices);
    const anyWrong = anyEdit.chain((choice) => fc.shuffledSubarray([choice, 'resume', 'pause']));
    fc.assert(
      fc.property(anySteps, anySteps, anyWrong, (...chosen) => {
        const [running, paused, wrong] = chosen.map((steps) => steps.map(stepOf));
        const before = [...opening, ...running, pause, ...paused];
        expect(live(subject, [...before, ...aYearAhead(...wrong), resume])).toEqual(
          live(subject, [...before, ...wrong, resume]),
        );
      }),
      { seed: 2027, numRuns: 100 },
    );
  },
);
