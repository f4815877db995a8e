import { habitStatistics } from '@/rules/habits/statistics';
import { currentStreak } from '@/rules/habits/streak';
import { addDays, eachDay } from '@/rules/time/days';
import { imported, zipOf } from '../../support/transfer';

const TODAY = '2027-01-08';
const NEW_HEADER =
  'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Color,Target Type,Target Value,Archived?,Unit';
const OLD_HEADER = 'Position,Name,Question,NumRepetitions,Interval,Color';

/** The last value is yesterday's. */
const history = (values) =>
  values
    .map((value, i) => `${addDays(TODAY, i - values.length)},${value}`)
    .reverse()
    .join('\n');

function loopHabit(row, values, options = {}) {
  const files = {
    'Habits.csv': `${NEW_HEADER}\n001,Run,${row}`,
    '001 Run/Checkmarks.csv': `Date,Value,Notes\n${history(values)}`,
  };
  const result = imported(zipOf(files), options);
  const [habit] = result.records.habits.all();
  const { missed, completion } = habitStatistics(result.records, habit, TODAY);
  return {
    ...result,
    habit,
    missed,
    completion,
    streak: currentStreak(result.records, habit, TODAY),
  };
}

const days = ({ rows }) =>
  rows.habitChecks
    .filter(({ done, skipped }) => done || skipped)
    .map(({ date, done }) => `${date.slice(8)}${done ? '' : ' skipped'}`)
    .sort();

test('the old and new layouts give the same history', () => {
  const old = imported(
    zipOf({
      'Habits.csv': `${OLD_HEADER}\n001,Read,,1,1,#FF8F00\n002,Бег,,2,3,#00897B`,
      '002/Checkmarks.csv': history([2, 2, 1, 0, -1, 3, 2]),
    }),
  );
  const current = loopHabit('YES_NO,2,3,#00897B,,,false', [
    'YES_MANUAL',
    'YES_MANUAL',
    'YES_AUTO',
    'NO,Ill',
    'UNKNOWN',
    'SKIP',
    'YES_MANUAL',
  ]);
  expect(old.rows.habits.map(({ name, createdAt }) => [name, createdAt])).toEqual([
    ['Read', TODAY],
    ['Бег', '2027-01-01'],
  ]);
  for (const result of [old, current]) {
    expect(days(result)).toEqual(['01', '02', '03 skipped', '06 skipped', '07']);
    expect(result.adjusted[0].reason).toMatch(/2 times in 3 days.*daily/);
  }
  expect(current.rows.habitChecks.at(-1)).toMatchObject({ date: '2027-01-04', note: 'Ill' });
});

test('a habit’s own file comes first, and the combined file stands in for a missing one', () => {
  const result = imported(
    zipOf({
      'Loop/Habits.csv': `${OLD_HEADER}\n001,"Read, slowly",,1,1,\n002,Run,,1,1,`,
      'Loop/Checkmarks.csv': 'Date,Read, slowly,Run,\n2027-01-07,2,2,',
      'Loop/002 Run/Checkmarks.csv': '25.12.2026;2\r\n',
      '__MACOSX/Loop/._Habits.csv': '\0\0',
    }),
  );
  expect(days(result)).toEqual(['07', '25']);
});

test('a long streak arrives with its milestones already stored', () => {
  const { habit, streak } = loopHabit('YES_NO,1,1,,,,false', Array(400).fill('YES_MANUAL'));
  expect([streak, habit.milestones]).toEqual([400, [7, 21, 30, 66, 100, 365]]);
});

test('a weekly target keeps a streak that ran through a short calendar week', () => {
  // From Monday 14 December: weeks with three, one and two checks.
  const result = loopHabit('YES_NO,2,7,,,,false', [
    ...'2211112',
    ...'2111111',
    ...'1212111',
    ...'1111',
  ]);
  expect([result.habit.schedule.timesPerWeek, result.streak]).toEqual([2, 21]);
  expect(days(result).filter((day) => day.endsWith('skipped'))).toEqual(['22 skipped']);
});

test('every third day goes on from the last check, and early checks cost nothing', () => {
  const { habit, streak } = loopHabit('YES_NO,1,3,,,,false', [2, 1, 2, 1, 1, 2, 1]);
  expect(habit).toMatchObject({
    schedule: { kind: 'everyNDays', interval: 3, anchor: '2027-01-06' },
  });
  expect(streak).toBe(3);
});

test('a week skipped after the last check of every third day misses nothing', () => {
  const values = [2, 1, 1, 2, 1, 1, 2, ...Array(7).fill('SKIP')];
  expect(loopHabit('YES_NO,1,3,,,,false', values)).toMatchObject({ streak: 3, missed: 0 });
});

test('a measured habit is counted, with its amounts and notes', () => {
  const values = [2500, '2499,"Hot, and hilly"', 'NO', 'SKIP', 'UNKNOWN', 9000];
  const { habit, records, streak, missed } = loopHabit(
    'NUMERICAL,1,1,,AT_LEAST,2.5,false,km',
    values,
  );
  expect(habit.schedule.goal).toEqual({ amount: 2.5, unit: 'km', per: 'day', atMost: false });
  expect(records.habitChecks.get(`2027-01-03|${habit.id}`)).toMatchObject({
    done: false,
    amount: 2.499,
    note: 'Hot, and hilly',
  });
  expect([streak, missed]).toEqual([1, 3]);
  expect(loopHabit('NUMERICAL,1,1,,AT_MOST,2.5,false', values).missed).toBe(1);
});

test('an unreadable limit keeps its unit and direction, and the preview says so', () => {
  const { habit, adjusted } = loopHabit('NUMERICAL,1,1,,AT_MOST,n/a,false,cups', [1000, 3000]);
  expect(habit.schedule.goal).toEqual({ amount: 3, unit: 'cups', per: 'day', atMost: true });
  expect(adjusted[0].reason).toMatch(/no target/);
});

test('15 km a week, met for five weeks with 5 km so far in this one, has its streak', () => {
  const weeks = Array(5).fill([5000, -1, 5000, -1, -1, 5000, -1]).flat();
  const result = loopHabit('NUMERICAL,1,7,,AT_LEAST,15,false,km', [...weeks, 5000, -1, -1, -1]);
  expect(result).toMatchObject({ streak: 35, missed: 0, adjusted: [] });
});

/** From 1 October to yesterday. */
const sinceOctober = (values, otherwise) =>
  eachDay('2026-10-01', '2027-01-07').map((day) => values[day.slice(5)] ?? otherwise);

test.each([30, 31])('twice in %i days is twice a month, and keeps its streak', (length) => {
  const done = ['10-01', '10-20', '10-31', '11-18', '12-01', '12-17', '01-01'];
  const values = sinceOctober(Object.fromEntries(done.map((day) => [day, 2])), 1);
  const result = loopHabit(`YES_NO,2,${length},,,,false`, values);
  expect(result).toMatchObject({ streak: 92, missed: 0, completion: 100, adjusted: [] });
  expect(result.habit.schedule.timesPerMonth).toBe(2);
  expect(days(result).filter((day) => day.endsWith('skipped'))).toEqual(['01 skipped']);
});

test('a month in which Loop’s streak broke is short here too', () => {
  const values = sinceOctober({ '10-01': 2, '12-05': 2 }, 'UNKNOWN');
  expect(loopHabit('YES_NO,1,30,,,,false', values)).toMatchObject({
    streak: 31,
    missed: 1,
    completion: 67,
  });
});

test('60 km a month counts the months met, and the unfinished one misses nothing', () => {
  const km = { '10-01': 59_000, '11-02': 60_000, '12-01': 20_000, '12-31': 40_000, '01-06': 5000 };
  expect(loopHabit('NUMERICAL,1,30,,AT_LEAST,60,false,km', sinceOctober(km, -1))).toMatchObject({
    streak: 61,
    missed: 1,
    completion: 67,
    adjusted: [],
    habit: { schedule: { goal: { amount: 60, per: 'month' } } },
  });
});

test('an archived habit stays archived', () => {
  expect(loopHabit('YES_NO,1,1,,,,true', [2]).habit.archived).toBe(true);
});

test('a later export adds only the new days', () => {
  const { records } = loopHabit('YES_NO,1,1,,,,false', [2, 2, -1]);
  const later = loopHabit('YES_NO,1,1,,,,false', [2, 2, 2], { records });
  expect([later.rows.habits, days(later), later.streak]).toEqual([[], ['07'], 3]);
});

test('values that the combined file spells out as entries are read', () => {
  const files = {
    'Habits.csv': `${OLD_HEADER}\n001,Read,,1,1,`,
    'Checkmarks.csv': 'Date,Read,\n2027-01-06,Entry(timestamp=2027-01-06, value=2),',
  };
  expect(days(imported(zipOf(files)))).toEqual(['06']);
});
