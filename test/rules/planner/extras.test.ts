import { agendaBetween, setOccurrenceState, SOURCES } from '@/rules/agenda/agenda';
import { moveOccurrence } from '@/rules/agenda/move';
import { habitSummary } from '@/rules/habits/overview';
import { currentStreak } from '@/rules/habits/streak';
import { describeSummary } from '@/rules/habits/wording';
import { itemFieldsOf, withStart } from '@/rules/planner/draft';
import { missedTasks } from '@/rules/planner/missed';
import { editScopes, otherTicks } from '@/rules/planner/scope';
import { MAX_STEPS, outgrowsLimits } from '@/rules/planner/steps';
import { withWhen } from '@/rules/planner/when';
import { repeating } from '@/rules/recurrence/schema';
import { eachDay } from '@/rules/time/days';
import { aHabit, anItem, aReminder, at, contextAt, recordsWith } from '../../support/builders';
import { calendar, event } from '../../support/calendarFiles';
import { exported, importFiles, importing } from '../../support/calendarTransfer';
import {
  aTrip,
  draftOf,
  edit,
  filledIn,
  listed,
  open,
  remove,
  stepsOf,
  tick,
} from '../../support/planner';

const holding = (...plannerItems) => recordsWith({ plannerItems });

describe('steps', () => {
  const routine = anItem({
    recurrence: repeating('daily', { count: 3 }),
    steps: stepsOf('a', 'b'),
  });
  const second = (records, scope, changes) =>
    edit(records, routine.id, '2027-01-09', scope, changes);
  const entries = (records) =>
    [...agendaBetween(records, '2027-01-01', '2027-02-01', at()).values()]
      .flat()
      .sort((a, b) => a.start.localeCompare(b.start));
  const shown = (records) =>
    entries(records).map(({ item }) =>
      item.steps.map(({ text, checked }) => (checked ? `+${text}` : text)).join(' '),
    );

  test('ticking one asks nothing, and leaves the other occurrences open', () => {
    const [records, changes] = [holding(routine), { steps: stepsOf('+a', 'b') }];
    const opened = open(records, routine.id, '2027-01-09');
    expect(editScopes(opened, filledIn(opened, changes))).toEqual(['one']);
    expect(shown(second(records, 'one', changes))).toEqual(['a b', '+a b', 'a b']);
  });

  test.each([
    ['all', ['a b c', '+a b +c', 'a b c']],
    ['following', ['a b', '+a b +c', 'a b c']],
  ])('a new step reaches %s, and the ticks made with it do not', (scope, expected) => {
    expect(shown(second(holding(routine), scope, { steps: stepsOf('+a', 'b', '+c') }))).toEqual(
      expected,
    );
  });

  test('an occurrence with ticks keeps them as its repeat gains a step and moves', () => {
    const ticked = second(holding(routine), 'one', { steps: stepsOf('a', '+b') });
    const changes = { steps: stepsOf('c', 'a', 'b'), start: '2027-01-08T07:00' };
    const after = edit(ticked, routine.id, '2027-01-08', 'all', changes);
    expect(shown(after)).toEqual(['c a b', 'c a +b', 'c a b']);
    expect(entries(after).map(({ start }) => start.slice(11))).toEqual(['07:00', '07:00', '07:00']);
  });

  test('a half-done task that begins to repeat keeps its ticks to itself', () => {
    const task = anItem({ steps: stepsOf('+a', 'b', ' ') });
    const after = edit(holding(task), task.id, '2027-01-08', 'all', {
      recurrence: routine.recurrence,
    });
    expect(shown(after)).toEqual(['+a b', 'a b', 'a b']);
  });

  test('half-done days of a repeat do not pile up as overdue', () => {
    const ticked = second(holding(routine), 'one', { steps: stepsOf('+a', 'b') });
    expect(missedTasks(ticked, at('2027-01-10T08:00'))).toMatchObject([{ day: '2027-01-09' }]);
    expect(missedTasks(ticked, at('2027-01-12T08:00'))).toMatchObject([{ day: '2027-01-10' }]);
  });
});

describe('a repeat from when it was done', () => {
  const repeatAfter = { unit: 'month', interval: 3 };
  const filter = anItem({
    title: 'Filter',
    start: '2027-01-11T18:00',
    repeatAfter,
    steps: stepsOf('+Rinse'),
  });
  const mark = (records, state, time = '2027-01-20T10:00') =>
    setOccurrenceState(
      records,
      { source: 'item', id: filter.id, slot: '2027-01-11' },
      state,
      contextAt(time),
    );
  const done = mark(holding(filter), 'done');
  const [, next] = done.plannerItems.all();

  test('due on 11 January and done on the 20th, is next due on 20 April with its steps open', () => {
    expect(listed(done)).toEqual(['01-11T18:00 Filter done', '04-20T18:00 Filter']);
    expect(next).toMatchObject({ repeatAfter, steps: stepsOf('Rinse') });
  });

  test('unticking takes that back, and the next tick counts afresh', () => {
    const reopened = mark(done, 'open');
    expect(listed(reopened)).toEqual(['01-11T18:00 Filter']);
    expect(listed(mark(reopened, 'done', '2027-01-31T10:00'))[1]).toBe('04-30T18:00 Filter');
  });

  test('unticking does not throw away a next one that was worked on, or lead to two', () => {
    const noted = edit(done, next.id, '2027-04-20', 'all', { notes: 'Size 4' });
    expect(mark(mark(noted, 'open'), 'done').plannerItems.all()).toMatchObject([
      { done: true },
      { notes: 'Size 4' },
    ]);
  });

  test('a task that is already done can be told to come back', () => {
    const plain = { ...filter, repeatAfter: undefined, done: true, doneAt: '2027-01-05T09:00' };
    expect(listed(edit(holding(plain), plain.id, '2027-01-11', 'all', { repeatAfter }))[1]).toBe(
      '04-05T18:00 Filter',
    );
  });
});

test('steps cannot grow past their limits, but too many can be cut down', () => {
  const many = (length) => stepsOf(...Array.from({ length }, (_, i) => `Step ${i}`));
  expect(outgrowsLimits(many(MAX_STEPS), [])).toBe(false);
  expect(outgrowsLimits(many(MAX_STEPS + 1), many(MAX_STEPS))).toBe(true);
  expect(outgrowsLimits(stepsOf('a'.repeat(100_001)), [])).toBe(true);
  expect(outgrowsLimits(many(299), many(300))).toBe(false);
});

test('moving a task ends its snooze, and not that of a habit with the same id', () => {
  const task = anItem();
  const snoozes = ['item', 'habit'].map((source) => ({
    source,
    id: task.id,
    slot: '2027-01-08',
    fireAt: '2027-01-08T18:00:00.000Z',
  }));
  const records = recordsWith({ plannerItems: [task], habits: [aHabit({ id: task.id })], snoozes });
  const moved = moveOccurrence(records, snoozes[0], '2027-01-10', contextAt());
  expect(moved.snoozes.all()).toEqual([snoozes[1]]);
});

describe('time away', () => {
  const gym = anItem({
    title: 'Gym',
    start: '2027-01-20T07:00',
    recurrence: repeating('daily', { count: 6 }),
    alerts: [0],
  });
  const trip = aTrip({ pauses: [{ source: 'item', id: gym.id }] });
  const records = recordsWith({
    plannerItems: [gym, trip],
    reminders: [aReminder({ id: gym.id })],
  });
  const dates = (from, title = 'Gym') =>
    listed(from, { from: '2027-01-20', to: '2027-01-25' })
      .filter((line) => line.includes(title))
      .map((line) => +line.slice(3, 5));

  test('pauses a repeat with its alerts, leaves nothing overdue, and leaves reminders on', () => {
    expect(dates(records)).toEqual([20, 25]);
    expect(dates(records, 'Tablets')).toHaveLength(6);
    expect(
      SOURCES.item
        .alertTimes(records, at(), 2, '2027-02-01')
        .flat()
        .map(({ occurrence }) => occurrence.slot),
    ).toEqual(['2027-01-20', '2027-01-25']);
    expect(missedTasks(records, at('2027-01-25T06:00'))).toEqual([]);
  });

  test('follows its event when that is moved, given times or deleted', () => {
    const changed = (changes) => edit(records, trip.id, '2027-01-21', 'all', changes);
    expect(dates(changed({ start: '2027-01-23T09:00' }))).toEqual([20, 21, 22]);
    expect(dates(changed({ allDay: false }))).toEqual([20, 21, 25]);
    expect(dates(remove(records, trip.id, '2027-01-21', 'all'))).toHaveLength(6);
  });

  test.each([
    ['2027-01-26', 20],
    ['2027-04-30', 114],
  ])('keeps a habit’s streak, on %s too, and only while the event is there', (today, streak) => {
    const habit = aHabit({ reminderTime: '07:00' });
    const habitChecks = eachDay(habit.createdAt, today)
      .filter((date) => date < '2027-01-21' || date > '2027-01-24')
      .map((date) => ({ habitId: habit.id, date, done: true }));
    const away = aTrip({ pauses: [{ source: 'habit', id: habit.id }] });
    const paused = recordsWith({ habits: [habit], habitChecks, plannerItems: [away] });
    expect(currentStreak(paused, habit, today)).toBe(streak);
    expect(SOURCES.habit.alertTimes(paused, at(), 5, '2027-01-26')).toEqual([[]]);
    expect(currentStreak(remove(paused, away.id, '2027-01-21', 'all'), habit, today)).toBe(
      streak - 18,
    );
  });

  test.each([
    [5, undefined, [19, 20, 25, 26, 27]],
    [2, undefined, [19, 20]],
    [5, ['23', '27'], [19, 20, 27, 28, 29]],
  ])('uses up none of a habit’s %i times, archived over %j', (count, archived, expected) => {
    const schedule = repeating('daily', { count });
    const pastSchedules = archived?.map((date, i) => ({
      schedule: i === 0 ? schedule : null,
      endedAt: `2027-01-${date}T00:00`,
    }));
    const habit = aHabit({ createdAt: '2027-01-19', schedule, pastSchedules });
    const plannerItems = [aTrip({ pauses: [{ source: 'habit', id: habit.id }] })];
    const paused = recordsWith({ habits: [habit], plannerItems });
    const due = (from, to) =>
      SOURCES.habit.entriesBetween(paused, from, to, at()).map(({ day }) => +day.slice(8));
    expect(due('2027-01-19', '2027-01-31')).toEqual(expected);
    expect(eachDay('2027-01-19', '2027-01-31').flatMap((day) => due(day, day))).toEqual(expected);
  });

  test('is named on a habit’s card, up to the end of the last of two trips in a row', () => {
    const habit = aHabit();
    const pauses = [{ source: 'habit', id: habit.id }];
    const onward = aTrip({ pauses, start: '2027-01-25T00:00', end: '2027-01-27T23:59' });
    const paused = recordsWith({ habits: [habit], plannerItems: [aTrip({ pauses }), onward] });
    expect(
      [20, 21, 27, 28].map((date) =>
        describeSummary(habitSummary(paused, habit, `2027-01-${date}`), '.'),
      ),
    ).toEqual(['', 'Away until 27 Jan', 'Away until 27 Jan', '']);
  });

  test('hides no tick', () => {
    expect(dates(tick(records, gym.id, '2027-01-22'))).toEqual([20, 22, 25]);
  });
});

test('an evening that ends at midnight becomes one whole day', () => {
  const party = anItem({ type: 'event', start: '2027-01-08T21:00', end: '2027-01-09T00:00' });
  const draft = withWhen(draftOf(party, '2027-01-08'), { times: [] }, withStart);
  expect(draft.end).toMatch('2027-01-08');
  expect(itemFieldsOf(draft)).toMatchObject({ allDay: true, start: '2027-01-08T00:00', end: null });
});

test('a choice of scope knows how many ticks it would remove', () => {
  const item = anItem({ recurrence: repeating('daily') });
  const records = ['08', '09', '10', '12'].reduce(
    (all, date) => tick(all, item.id, `2027-01-${date}`),
    holding(item),
  );
  const opened = open(records, item.id, '2027-01-10');
  expect(['one', 'following', 'all'].map((scope) => otherTicks(records, opened, scope))).toEqual([
    0, 1, 3,
  ]);
});

describe('from a calendar file', () => {
  function movedToThe28th(...lines) {
    const { records, items } = importing(event('DTSTART:20270131T100000', ...lines));
    const moved = edit(records, items[0].id, '2027-01-31', 'all', { start: '2027-01-28T10:00' });
    return listed(moved, { to: '2027-06-30' })
      .map((line) => line.slice(0, 5))
      .join(' ');
  }

  test('“on the 31st”, moved to the 28th, falls in every month but a deleted one', () => {
    expect(movedToThe28th('RRULE:FREQ=MONTHLY', 'EXDATE:20270531T100000')).toBe(
      '01-28 02-28 03-28 04-28 06-28',
    );
    expect(movedToThe28th('RRULE:FREQ=MONTHLY;BYMONTHDAY=-1', 'EXDATE:20270430T100000')).toBe(
      '01-28 02-28 03-28 05-28 06-28',
    );
  });

  test('the place goes out and comes back', () => {
    const text = exported(holding(aTrip({ place: 'Rua Augusta 2; Lisboa, Portugal' })));
    expect(importFiles([text]).items).toMatchObject([
      { place: 'Rua Augusta 2; Lisboa, Portugal', notes: '' },
    ]);
  });

  test('an event whose place is held in its notes is still known as the same', () => {
    const file = calendar(event('DTSTART:20270131T100000', 'LOCATION:Hall', 'DESCRIPTION:Tea'));
    const old = {
      ...importFiles([file]).items[0],
      id: 'other',
      place: undefined,
      notes: 'Location: Hall\n\nTea',
    };
    expect(importFiles([file], holding(old)).items).toEqual([]);
  });
});
