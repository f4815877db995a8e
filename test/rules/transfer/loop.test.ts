import { currentStreak } from '@/rules/habits/streak';
import { addDays } from '@/rules/time/days';
import { imported, zipOf } from '../../support/transfer';

const TODAY = '2027-01-08';
const NEW_HEADER =
  'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Color,Target Type,Target Value,Archived?';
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
  return { ...result, habit, streak: currentStreak(result.records, habit, TODAY) };
}

const days = ({ rows }) =>
  rows.habitChecks.map(({ date, done }) => `${date.slice(8)}${done ? '' : ' skipped'}`).sort();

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
  expect(current.leftOut[0].about).toBe('Run · 1 note');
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
  expect([result.habit.schedule.timesPerWeek, result.streak]).toEqual([2, 6]);
  expect(days(result).filter((day) => day.endsWith('skipped'))).toEqual(['22 skipped']);
});

test('every third day goes on from the last check, and early checks cost nothing', () => {
  const { habit, streak } = loopHabit('YES_NO,1,3,,,,false', [2, 1, 2, 1, 1, 2, 1]);
  expect(habit).toMatchObject({
    schedule: { kind: 'everyNDays', interval: 3, anchor: '2027-01-06' },
  });
  expect(streak).toBe(3);
});

test('a measured day is done when it met its target', () => {
  const values = [2500, 2499, 'NO', 'SKIP', 'UNKNOWN', 9000];
  expect(days(loopHabit('NUMERICAL,1,1,,AT_LEAST,2.5,false', values))).toEqual([
    '02',
    '05 skipped',
    '07',
  ]);
  expect(days(loopHabit('NUMERICAL,1,1,,AT_MOST,2.5,false', values))).toEqual([
    '02',
    '03',
    '04',
    '05 skipped',
  ]);
});

test('a measured week adds up its days', () => {
  expect(loopHabit('NUMERICAL,1,7,,AT_LEAST,10,false', [6000, -1, 4000, -1]).streak).toBe(2);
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
