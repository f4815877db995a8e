import { SWATCHES } from '@/constants/palettes';
import { nextHabitColor } from '@/rules/habits/changes';
import { toHabitDraft } from '@/rules/habits/draft';
import { gapAround } from '@/rules/habits/gap';
import { storePastMilestones } from '@/rules/habits/milestones';
import { habitStatistics } from '@/rules/habits/statistics';
import {
  archiveHabit,
  deleteHabit,
  saveHabit,
  setHabitDay,
  skipGap,
  unarchiveHabit,
} from '@/stores/habits';
import { useNotices } from '@/stores/notices';
import { commit, currentRecords } from '@/stores/records';
import { aHabit, recordsWith } from '@/test/support/builders';
import { HABIT, habitHistory, MON_WED_FRI, timesAWeek } from '../support/habitHistory';
import { launchPhone } from '../support/phone';

const TODAY = '2027-01-08';
const SIX_DAYS = '2027-01-02..2027-01-07';

const launch = (fields) => launchPhone({ records: habitHistory(fields) });
const habit = () => currentRecords().habits.get(HABIT);

let toasts;
let stopListening;
beforeEach(() => {
  toasts = [];
  stopListening = useNotices.subscribe(({ latest }) => latest && toasts.push(latest.text));
});
afterEach(() => stopListening());

describe('milestones', () => {
  test('one is celebrated once, across unticking and a restart', async () => {
    const phone = await launch({ done: [SIX_DAYS] });
    await setHabitDay(HABIT, TODAY, 'done');
    await setHabitDay(HABIT, TODAY, 'open');
    await phone.launch();
    await setHabitDay(HABIT, TODAY, 'done');
    expect(toasts).toEqual(['7-day milestone: Stretch']);
  });

  test('filling a gap from 6 to 22 stores 7 and 21, with one toast', async () => {
    await launch({ done: ['2026-12-18..2027-01-01', '2027-01-03..2027-01-08'] });
    await setHabitDay(HABIT, '2027-01-02', 'done');
    expect(habit().milestones).toEqual([7, 21]);
    expect(toasts).toEqual(['21-day milestone: Stretch']);
  });

  test('skipping the day between two old runs reaches one too', async () => {
    await launch({ done: ['2026-03-01..2026-03-04', '2026-03-06..2026-03-08'] });
    await setHabitDay(HABIT, '2026-03-05', 'skipped');
    expect(toasts).toEqual(['7-day milestone: Stretch']);
  });

  test('what a restored history had already reached is stored quietly', async () => {
    await launch({ done: ['2026-12-01..2027-01-07'] });
    await setHabitDay(HABIT, TODAY, 'done');
    expect(habit().milestones).toEqual([7, 21, 30]);
    expect(toasts).toEqual([]);
  });

  test('an import stores past ones without a toast', async () => {
    await launch({ done: ['2026-01-01..2026-03-31'] });
    await commit((records) => storePastMilestones(records, TODAY));
    expect(habit().milestones).toEqual([7, 21, 30, 66]);
    expect(toasts).toEqual([]);
  });

  test('a tick that could not be saved celebrates only when it is', async () => {
    const phone = await launch({ done: [SIX_DAYS] });
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full.'));
    await setHabitDay(HABIT, TODAY, 'done');
    await setHabitDay(HABIT, TODAY, 'done');
    expect(toasts).toEqual([expect.stringMatching(/^Could not save/), '7-day milestone: Stretch']);
  });
});

describe('alerts', () => {
  test('a check silences that day’s alert, and unticking brings it back', async () => {
    const phone = await launch({ reminderTime: '20:00' });
    await setHabitDay(HABIT, TODAY, 'done');
    expect((await phone.pendingAlerts())[0]).toBe('2027-01-09T20:00 Stretch');
    await setHabitDay(HABIT, TODAY, 'open');
    expect((await phone.pendingAlerts())[0]).toBe('2027-01-08T20:00 Stretch');
  });

  test('Done on the alert checks its day, even after midnight, and celebrates', async () => {
    const phone = await launch({ reminderTime: '23:50', done: [SIX_DAYS] });
    await phone.advanceTo('2027-01-09T00:06');
    await phone.scheduler.press('done');
    expect(currentRecords().habitChecks.all().at(-1)).toEqual({
      habitId: HABIT,
      date: TODAY,
      done: true,
    });
    expect(toasts).toEqual([]);
    await phone.launch();
    await phone.launch();
    expect(toasts).toEqual(['7-day milestone: Stretch']);
  });

  test('a met weekly target is silent until the next week', async () => {
    const phone = await launch({
      reminderTime: '20:00',
      schedule: timesAWeek(2),
      done: ['2027-01-04'],
    });
    await setHabitDay(HABIT, TODAY, 'done');
    expect((await phone.pendingAlerts())[0]).toBe('2027-01-11T20:00 Stretch');
  });

  test('a new time replaces a snooze', async () => {
    const phone = await launch({ reminderTime: '17:00' });
    await phone.advanceTo('2027-01-08T17:00', 'snooze');
    await saveHabit({ ...toHabitDraft(habit()), reminderTime: '17:02' }, HABIT);
    expect((await phone.pendingAlerts()).slice(0, 2)).toEqual([
      '2027-01-08T17:02 Stretch',
      '2027-01-09T17:02 Stretch',
    ]);
  });

  test('archiving cancels them, and unarchiving arms them again', async () => {
    const phone = await launch({ reminderTime: '20:00' });
    const armed = await phone.pendingAlerts();
    expect(armed.filter((alert) => alert.endsWith('Stretch'))).toHaveLength(30);
    await archiveHabit(HABIT);
    expect(await phone.pendingAlerts()).toEqual([]);
    await unarchiveHabit(HABIT);
    expect(await phone.pendingAlerts()).toEqual(armed);
  });
});

test('a day that has not come cannot be ticked', async () => {
  await launch();
  expect(await setHabitDay(HABIT, '2027-01-09', 'done')).toBe(false);
  expect(toasts).toEqual(['A habit cannot be ticked before its day.']);
});

test('deleting a habit deletes its checks, and Undo brings both back', async () => {
  const phone = await launch({ done: ['2026-12-30..2027-01-02'] });
  const sizes = () => [currentRecords().habits.size, currentRecords().habitChecks.size];
  await deleteHabit(HABIT);
  expect(sizes()).toEqual([0, 0]);
  await phone.lastNotice().undo();
  expect(sizes()).toEqual([1, 4]);
});

describe('skipping a gap', () => {
  const figures = () => habitStatistics(currentRecords(), habit(), TODAY);

  test('carries the streak over time away, leaves other missed days, and can be undone', async () => {
    const phone = await launch({
      createdAt: '2026-12-10',
      done: ['2026-12-10', '2026-12-14..2026-12-17'],
    });
    await skipGap(HABIT, '2026-12-30');
    expect(figures()).toMatchObject({ currentStreak: 4, missed: 3 });
    await phone.lastNotice().undo();
    expect(figures()).toMatchObject({ currentStreak: 0, missed: 24 });
  });

  test('celebrates the milestone of the streaks that it joins', async () => {
    await launch({
      createdAt: '2026-12-10',
      done: ['2026-12-10..2026-12-14', '2027-01-06..2027-01-08'],
    });
    await skipGap(HABIT, '2026-12-15');
    expect(toasts.at(-1)).toBe('7-day milestone: Stretch');
  });

  test('takes only scheduled days, around one that was missed', () => {
    const records = habitHistory({
      createdAt: '2026-12-28',
      schedule: MON_WED_FRI,
      done: ['2026-12-30'],
    });
    expect(gapAround(records, HABIT, '2027-01-04', TODAY)).toEqual([
      '2027-01-01',
      '2027-01-04',
      '2027-01-06',
    ]);
    expect(gapAround(records, HABIT, '2027-01-05', TODAY)).toEqual([]);
  });
});

test('a new habit takes a colour that no other habit has', () => {
  const habits = [aHabit({ color: SWATCHES.teal.light })];
  expect(nextHabitColor(recordsWith({ habits }))).toBe(SWATCHES.violet.light);
});
