import { archiveHabit, editHabit, unarchiveHabit } from '@/rules/habits/changes';
import { dayStates } from '@/rules/habits/dayStates';
import { toHabitDraft } from '@/rules/habits/draft';
import { habitSummary, yearHistory, yearsOf } from '@/rules/habits/overview';
import { setHabitDay } from '@/rules/habits/recordDay';
import { habitStatistics } from '@/rules/habits/statistics';
import { currentStreak } from '@/rules/habits/streak';
import { describeSummary } from '@/rules/habits/wording';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, eachDay, weekdayOf } from '@/rules/time/days';
import {
  HABIT,
  habitHistory,
  MON_WED_FRI,
  timesAMonth,
  timesAWeek,
} from '../../support/habitHistory';

/** A Friday. */
const TODAY = '2027-01-08';

const habitOf = (records) => records.habits.get(HABIT);
const statistics = (records, today = TODAY) => habitStatistics(records, habitOf(records), today);
const heatmap = (records, today = TODAY) =>
  dayStates(records, habitOf(records), addDays(today, -27), today, today);
const withSchedule = (records, schedule, today = TODAY) =>
  editHabit(records, HABIT, { ...toHabitDraft(habitOf(records)), schedule }, today);

describe('fixed days', () => {
  test('an unchecked creation day does not count', () => {
    const records = habitHistory({ createdAt: '2027-01-03', done: ['2027-01-05..2027-01-08'] });
    expect(statistics(records)).toMatchObject({ currentStreak: 4, missed: 1, completion: 80 });
    expect(heatmap(records)).toEqual([
      ...Array(22).fill('unscheduled'),
      'spared',
      'missed',
      ...Array(4).fill('done'),
    ]);
  });

  test('an open today is scheduled, and missed only once it has ended', () => {
    const records = habitHistory({ createdAt: '2027-01-04', done: ['2027-01-04..2027-01-07'] });
    expect(statistics(records)).toMatchObject({ currentStreak: 4, missed: 0, completion: 80 });
    expect(heatmap(records).at(-1)).toBe('open');
    expect(statistics(records, '2027-01-09')).toMatchObject({
      currentStreak: 0,
      bestStreak: 4,
      missed: 1,
    });
  });

  test('an early check moves the start, and unticking it moves it back', () => {
    const records = habitHistory({ createdAt: '2027-01-07', done: ['2027-01-07..2027-01-08'] });
    const early = setHabitDay(records, HABIT, '2026-12-30', 'done', TODAY);
    expect(statistics(early).missed).toBe(7);
    expect(statistics(setHabitDay(early, HABIT, '2026-12-30', 'open', TODAY))).toEqual(
      statistics(records),
    );
  });

  test('a check on an unscheduled day shows, but counts for nothing', () => {
    const records = habitHistory({ schedule: MON_WED_FRI, done: ['2027-01-04..2027-01-08'] });
    expect(statistics(records)).toMatchObject({ currentStreak: 3, completion: 100 });
    expect(heatmap(records).slice(-3)).toEqual(['done', 'extra', 'done']);
  });

  test('a skipped day is neither done nor missed', () => {
    const records = habitHistory({
      done: ['2027-01-04', TODAY],
      skipped: ['2027-01-05..2027-01-07'],
    });
    expect(statistics(records)).toMatchObject({ currentStreak: 2, missed: 0, completion: 100 });
  });

  test.each([0, 1])(
    'a tie for best day goes to the first of a week that starts on %i',
    (weekStart) => {
      const records = habitHistory({ done: ['2027-01-03..2027-01-08'], settings: { weekStart } });
      expect(statistics(records).bestWeekday).toBe(weekStart);
    },
  );

  test('a streak of years follows a correction far back', () => {
    const streak = (records) => currentStreak(records, habitOf(records), TODAY);
    const records = habitHistory({ createdAt: '2024-01-01', done: ['2024-01-01..2027-01-08'] });
    expect(streak(records)).toBe(1104);
    expect(streak(setHabitDay(records, HABIT, TODAY, 'open', TODAY))).toBe(1103);
    expect(streak(setHabitDay(records, HABIT, '2025-12-31', 'open', TODAY))).toBe(373);
    expect(streak(setHabitDay(records, HABIT, '2023-12-31', 'done', TODAY))).toBe(1105);
  });

  test('Monday is still the best day on a Monday morning', () => {
    const records = habitHistory({ createdAt: '2027-01-04', done: ['2027-01-04..2027-01-05'] });
    expect(statistics(records, '2027-01-11').bestWeekday).toBe(1);
  });

  test('there is no best day without checks', () => {
    expect(statistics(habitHistory()).bestWeekday).toBeNull();
  });

  test('a habit that starts later has no history yet', () => {
    const records = habitHistory({ createdAt: '2028-03-01' });
    expect(statistics(records)).toMatchObject({ currentStreak: 0, missed: 0, completion: 0 });
    expect(new Set(heatmap(records))).toEqual(new Set(['unscheduled']));
    expect(yearsOf(records, habitOf(records), TODAY)).toEqual([2027]);
  });
});

test.each([
  ['2027-02-09', '0 of 1 this month'],
  ['2027-03-09', '0 of 1 this month · 1 month met'],
  ['2027-04-10', '1 of 1 this month · 3 months in a row'],
  ['2037-04-10', '1 of 1 this month · 123 months in a row'],
])('on %s, a habit done once a month since February 2027 reads "%s"', (today, text) => {
  const done = eachDay('2027-02-01', today).filter((day) => day.endsWith('-10'));
  const records = habitHistory({ createdAt: '2027-02-01', schedule: timesAMonth(1), done });
  expect(describeSummary(habitSummary(records, records.habits.get(HABIT), today), '.')).toBe(text);
});

test('a month that began as daily counts its days once', () => {
  const records = habitHistory({
    createdAt: '2027-01-01',
    schedule: timesAMonth(8),
    pastSchedules: [{ schedule: repeating('daily'), endedAt: '2027-01-30T00:00' }],
    done: ['2027-01-01..2027-01-29'],
  });
  expect(habitSummary(records, records.habits.get(HABIT), '2027-01-30').streak).toBe(31);
});

describe('times a week', () => {
  const thrice = (done, skipped = []) =>
    habitHistory({ createdAt: '2026-12-17', schedule: timesAWeek(3), done, skipped });

  test('the first, partial week and the current one cannot break the streak', () => {
    const records = thrice(['2026-12-19', '2026-12-21..2026-12-24', '2027-01-01..2027-01-04']);
    expect(statistics(records)).toMatchObject({ currentStreak: 14, missed: 0, completion: 100 });
  });

  test('an ended week that falls short breaks it, and its shortfall is missed', () => {
    const records = thrice(['2026-12-21..2026-12-23', '2026-12-30', '2027-01-05']);
    expect(statistics(records)).toMatchObject({
      currentStreak: 0,
      bestStreak: 7,
      missed: 2,
      completion: 71,
    });
  });

  test('each skipped day lowers its week’s target', () => {
    const records = thrice(['2026-12-21..2026-12-23', '2026-12-30'], ['2027-01-01..2027-01-02']);
    expect(statistics(records)).toMatchObject({ currentStreak: 14, missed: 0 });
  });

  test('weeks of 3, 3 and 2 have a best streak of two weeks, before and after the third ends', () => {
    const records = thrice([
      '2026-12-21..2026-12-23',
      '2026-12-28..2026-12-30',
      '2027-01-04..2027-01-05',
    ]);
    expect(statistics(records, '2027-01-10')).toMatchObject({
      currentStreak: 14,
      bestStreak: 14,
      missed: 0,
    });
    expect(statistics(records, '2027-01-11')).toMatchObject({
      currentStreak: 0,
      bestStreak: 14,
      missed: 1,
    });
    expect(heatmap(records, '2027-01-11').slice(-3)).toEqual(['rest', 'missed', 'open']);
  });
});

describe('a new schedule', () => {
  test('leaves four perfect Monday-Wednesday-Friday weeks perfect', () => {
    const done = eachDay('2026-12-14', TODAY).filter((day) => [1, 3, 5].includes(weekdayOf(day)));
    const before = habitHistory({ createdAt: '2026-12-14', schedule: MON_WED_FRI, done });
    const after = withSchedule(before, repeating('daily'));
    expect(statistics(after)).toMatchObject({ currentStreak: 12, missed: 0, completion: 100 });
    expect(heatmap(after)).toEqual(heatmap(before));
    expect(statistics(after, '2027-01-10').missed).toBe(1);
  });

  test('leaves alone the days filled in before a habit made today', () => {
    const before = habitHistory({
      createdAt: TODAY,
      schedule: MON_WED_FRI,
      done: ['2027-01-04', '2027-01-06'],
    });
    expect(statistics(withSchedule(before, repeating('daily')))).toMatchObject({
      currentStreak: 2,
      missed: 0,
    });
  });

  test('keeps a check made today, though it leaves today out', () => {
    const before = habitHistory({ done: ['2027-01-04..2027-01-08'] });
    const after = withSchedule(before, repeating('weekly', { weekdays: [1] }));
    expect(statistics(after).currentStreak).toBe(5);
  });

  test('taken back on the same day keeps the old rhythm', () => {
    const everyThird = repeating('everyNDays', { interval: 3 });
    const before = habitHistory({ schedule: everyThird });
    const after = withSchedule(withSchedule(before, MON_WED_FRI), everyThird);
    expect(heatmap(after, '2027-01-20')).toEqual(heatmap(before, '2027-01-20'));
  });
});

describe('the archive', () => {
  test.each([1, 2])('takes none of ten times, every %i days', (interval) => {
    let records = habitHistory({ schedule: repeating('everyNDays', { interval, count: 10 }) });
    // The last rest begins after the end, and so brings nothing back.
    for (const from of ['2027-01-06', '2027-01-13', '2027-02-10'])
      records = unarchiveHabit(archiveHabit(records, HABIT, from), HABIT, addDays(from, 5));
    const states = dayStates(records, habitOf(records), '2027-01-01', '2027-06-01', TODAY);
    expect(states.filter((state) => state !== 'unscheduled')).toHaveLength(10);
  });

  test('holds a streak for as long as the habit rests', () => {
    const archived = archiveHabit(habitHistory({ done: ['2027-01-04..2027-01-08'] }), HABIT, TODAY);
    expect(statistics(archived, '2027-02-01')).toMatchObject({ currentStreak: 5, missed: 0 });
    const back = unarchiveHabit(archived, HABIT, '2027-02-01');
    const ticked = setHabitDay(back, HABIT, '2027-02-01', 'done', '2027-02-01');
    expect(statistics(ticked, '2027-02-01')).toMatchObject({ currentStreak: 6, completion: 100 });
  });
});

test('every year of a habit has its months, up to today', () => {
  const records = habitHistory({
    createdAt: '2024-02-20',
    done: ['2024-02-20..2024-02-26'],
    skipped: ['2024-02-29'],
  });
  const year = (number) => yearHistory(records, habitOf(records), number, TODAY);
  expect(yearsOf(records, habitOf(records), TODAY)).toEqual([2027, 2026, 2025, 2024]);
  expect(year(2024)[0]).toMatchObject({ month: '2024-02', done: 7, missed: 2, skipped: 1 });
  expect([year(2024).length, year(2027).length]).toEqual([11, 1]);
  expect(year(2027)[0].states.slice(6, 9)).toEqual(['missed', 'open']);
});
