import * as v from 'valibot';
import { progressOf, todayAgenda } from '@/rules/agenda/today';
import { checkOn } from '@/rules/habits/checks';
import { blankHabitDraft, habitFormSchema, toHabitDraft } from '@/rules/habits/draft';
import { amountError, toKindDraft } from '@/rules/habits/kindDraft';
import { habitSummary } from '@/rules/habits/overview';
import { habitStatistics } from '@/rules/habits/statistics';
import { describeSummary } from '@/rules/habits/wording';
import { toInstant } from '@/rules/time/zones';
import { currentMoment } from '@/stores/clock';
import { addHabitStep, saveHabit, saveHabitDay, setHabitDay, skipGap } from '@/stores/habits';
import { useNotices } from '@/stores/notices';
import { changeSettings, currentRecords } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { confirmDate } from '@/stores/wrongClock';
import { aHabit, recordsWith } from '../support/builders';
import { AVOIDED, counted, HABIT, habitHistory, timesAWeek } from '../support/habitHistory';
import { launchPhone } from '../support/phone';
import { search } from '../support/searchable';

const TODAY = '2027-01-08';

const launch = (fields) =>
  launchPhone({ records: habitHistory({ createdAt: '2027-01-04', ...fields }) });
const habit = () => currentRecords().habits.all()[0];
const check = (day = TODAY) => checkOn(currentRecords(), HABIT, day);
const row = () =>
  describeSummary(habitSummary(currentRecords(), habit(), currentMoment().today), '.');
const progress = () => progressOf(todayAgenda(currentRecords(), currentMoment()).habits);
const reschedule = (schedule) => saveHabit({ ...toHabitDraft(habit()), schedule }, HABIT);

/** Gives the toast that greets the user. */
async function openOn(day) {
  jest.spyOn(Date, 'now').mockReturnValue(toInstant(`${day}T14:00`, currentMoment().zone));
  useNotices.setState({ latest: null });
  await catchUp();
  return useNotices.getState().latest?.text;
}

describe('a counted habit', () => {
  test('adds up steps exactly, and Undo takes back the last', async () => {
    const phone = await launch({ schedule: counted(0.8, { unit: 'l' }), step: 0.1 });
    await Promise.all(Array.from({ length: 8 }, () => addHabitStep(habit(), TODAY)));
    expect([row(), progress()]).toEqual(['0.8 of 0.8 l · 1-day streak', { done: 1, total: 1 }]);
    await phone.lastNotice().undo();
    expect([row(), progress()]).toEqual(['0.7 of 0.8 l', { done: 0, total: 1 }]);
  });

  test('gains a step from each alert, however often one press is delivered', async () => {
    const phone = await launch({ schedule: counted(8), reminderTime: '15:00' });
    const [first] = await phone.advanceTo('2027-01-08T15:00');
    await phone.scheduler.press('done', first);
    await phone.scheduler.press('done', first);
    await saveHabit({ ...toHabitDraft(habit()), reminderTime: '16:00' }, HABIT);
    const [second] = await phone.advanceTo('2027-01-08T16:00', 'done');
    expect(second.payload.body).toBe('1 of 8 glasses · Done adds 1 · Fri 8 Jan');
    expect(row()).toBe('2 of 8 glasses');
  });

  test('keeps its amount and note through a skip, and search finds the note', async () => {
    await launch({ schedule: counted(8) });
    await saveHabitDay(HABIT, TODAY, { amount: 3, note: 'Long flight' });
    await setHabitDay(HABIT, TODAY, 'skipped');
    await setHabitDay(HABIT, TODAY, 'open');
    expect(check()).toEqual({
      habitId: HABIT,
      date: TODAY,
      done: false,
      amount: 3,
      note: 'Long flight',
    });
    expect(search(currentRecords(), 'flight', TODAY).groups).toMatchObject([{ rows: [check()] }]);
    await saveHabitDay(HABIT, TODAY, { amount: 0, note: '' });
    expect(check()).toBeUndefined();
  });

  test('goes on with the streak, and with today’s tick, of the kind it was', async () => {
    await launch({ done: ['2027-01-05..2027-01-08'] });
    await reschedule(counted(8));
    await addHabitStep(habit(), TODAY);
    expect(row()).toBe('9 of 8 glasses · 4-day streak');
  });

  test('with a limit is kept until it is passed, and is no part of the day’s progress', async () => {
    await launch({ schedule: counted(1, { unit: 'cup', atMost: true }) });
    await addHabitStep(habit(), TODAY);
    expect([row(), progress().total]).toEqual(['1 of at most 1 cup · 4-day streak', 0]);
    await addHabitStep(habit(), TODAY);
    expect(row()).toBe('2 of at most 1 cup');
  });

  test('carries its weeks over a skipped holiday', async () => {
    const amounts = { '2026-12-22': 15, '2027-01-05': 15 };
    await launch({
      createdAt: '2026-12-21',
      schedule: counted(15, { unit: 'km', per: 'week' }),
      amounts,
    });
    await skipGap(HABIT, '2027-01-03');
    expect(row()).toBe('15 of 15 km this week · 2 weeks in a row');
  });

  test('loses an amount from a clock that was ahead once the date is confirmed, but not its note', async () => {
    await launch({ schedule: counted(8) });
    await openOn('2027-02-08');
    await saveHabitDay(HABIT, '2027-02-08', { amount: 3, note: 'Hot' });
    await openOn(TODAY);
    await confirmDate();
    expect(check('2027-02-08')).toEqual({
      habitId: HABIT,
      date: '2027-02-08',
      done: false,
      note: 'Hot',
    });
  });
});

describe('an avoided habit', () => {
  test('is kept through days away, and each milestone arrives once', async () => {
    await launch({ schedule: AVOIDED });
    expect(await openOn('2027-01-10')).toBeUndefined();
    expect(await openOn('2027-01-12')).toBe('7-day milestone: Stretch');
    expect(await openOn('2027-01-12')).toBeUndefined();
    expect([row(), progress().total]).toEqual(['8 days without a slip', 0]);
    await setHabitDay(HABIT, '2027-01-12', 'slipped');
    expect(await openOn('2027-01-20')).toBeUndefined();
    expect(row()).toBe('8 days since the last slip');
  });

  test('shares a toast with another that was begun on the same day', async () => {
    const habits = ['No smoking', 'No beer'].map((name) => aHabit({ name, schedule: AVOIDED }));
    await launchPhone({ records: recordsWith({ habits }) });
    expect(await openOn('2027-01-11')).toBe(
      '7-day milestone: No smoking\n7-day milestone: No beer',
    );
  });

  test('gives back the milestones of a clock that was ahead', async () => {
    await launch({ schedule: AVOIDED, createdAt: '2026-12-30' });
    expect(await openOn('2028-01-08')).toBe('365-day milestone: Stretch');
    expect(await openOn(TODAY)).toBeUndefined();
    expect(habit().milestones).toEqual([7]);
    expect(await openOn('2027-01-20')).toBe('21-day milestone: Stretch');
  });

  test('counts from a slip before it was added', async () => {
    await launch({ schedule: AVOIDED, createdAt: TODAY });
    await setHabitDay(HABIT, '2026-12-29', 'slipped');
    expect([row(), habit().milestones]).toEqual(['10 days since the last slip', [7]]);
  });
});

test('a habit keeps its weeks when the first day of the week changes', async () => {
  await launchPhone({ records: recordsWith({ settings: { weekStart: 0 } }) });
  await saveHabit({ ...blankHabitDraft(''), name: 'Gym', schedule: timesAWeek(2) });
  for (const day of ['2026-12-20', '2026-12-26', '2026-12-27', '2027-01-02'])
    await setHabitDay(habit().id, day, 'done');
  await changeSettings({ weekStart: 1 });
  expect(habitStatistics(currentRecords(), habit(), TODAY)).toMatchObject({
    currentStreak: 14,
    missed: 0,
  });
});

test.each([
  [counted(1.234), 0.25],
  [counted(0, { per: 'week', atMost: true }), 1],
  [AVOIDED, undefined],
  [timesAWeek(3), undefined],
])('the form gives back %j unchanged', (schedule, step) => {
  const draft = toHabitDraft(aHabit({ schedule, step }));
  expect(v.parse(habitFormSchema(','), { ...draft, kind: toKindDraft(draft, ',') })).toEqual(draft);
});

test.each([
  ['10,000', undefined],
  [' 2,5 ', undefined],
  ['lots', 'Enter a number, such as 8 or 2.5.'],
  ['0', 'Enter more than 0.'],
  ['0.0001', 'Use 3 decimals at most.'],
  ['99999999', 'Enter 10,000,000 or less.'],
])('a target of “%s” gives %s', (text, error) => {
  expect(amountError(text, '.', false)).toBe(error);
});
