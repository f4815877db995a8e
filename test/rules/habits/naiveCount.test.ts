import fc from 'fast-check';
import { archiveHabit, editHabit, setHabitDay, unarchiveHabit } from '@/rules/habits/changes';
import { dayStates } from '@/rules/habits/dayStates';
import { toHabitDraft } from '@/rules/habits/draft';
import { habitStatistics } from '@/rules/habits/statistics';
import { currentStreak } from '@/rules/habits/streak';
import { repeating } from '@/rules/recurrence/schema';
import { HABIT, habitHistory, timesAWeek } from '../../support/habitHistory';

// Days here are counted from Monday 3 January 2022, and dates come from `Date` alone.
const dateAt = (day) => new Date(Date.UTC(2022, 0, 3 + day));
const textOf = (day) => dateAt(day).toISOString().slice(0, 10);
const monthAt = (day) => dateAt(day).getUTCFullYear() * 12 + dateAt(day).getUTCMonth();

function falls({ kind, interval, weekdays, monthDay, until }, anchor, day) {
  if (until && textOf(day) > until) return false;
  if (kind === 'daily') return true;
  if (kind === 'everyNDays') return (day - anchor) % interval === 0;
  if (kind === 'weekly') {
    const weeks = Math.floor(day / 7) - Math.floor(anchor / 7);
    return weeks % interval === 0 && weekdays.includes(dateAt(day).getUTCDay());
  }
  const date = dateAt(day).getUTCDate();
  const clamped = date < monthDay && monthAt(day + 1) !== monthAt(day);
  return (monthAt(day) - monthAt(anchor)) % interval === 0 && (date === monthDay || clamped);
}

/** Lives through a habit's days with the real rules, and keeps a plain diary beside them. */
function live({ created, firstSchedule, early, days, weekStart }) {
  let records = habitHistory({
    createdAt: textOf(created),
    schedule: firstSchedule,
    settings: { weekStart },
  });
  let rule = { schedule: firstSchedule, anchor: created };
  let archived = false;
  const diary = [];
  early.forEach((mark, index) => {
    const day = created - early.length + index;
    records = setHabitDay(records, HABIT, textOf(day), mark, textOf(created));
    if (mark === 'done' || diary.length > 0) diary.push({ day, mark, rule });
  });
  days.forEach(({ event, mark }, index) => {
    const day = created + index;
    if (event === 'archive') {
      records = (archived ? unarchiveHabit : archiveHabit)(records, HABIT, textOf(day));
      archived = !archived;
    } else if (event && JSON.stringify(event) !== JSON.stringify(rule.schedule)) {
      const draft = { ...toHabitDraft(records.habits.get(HABIT)), schedule: event };
      records = editHabit(records, HABIT, draft, textOf(day));
      rule = { schedule: event, anchor: day };
    }
    records = setHabitDay(records, HABIT, textOf(day), mark, textOf(day));
    if (!archived) diary.push({ day, mark, rule });
  });
  return { records, diary };
}

function countNaively(diary, created, today, weekStart) {
  const weekOf = (day) => Math.floor((day + 1 - weekStart) / 7);
  const weekdays = [0, 1, 2, 3, 4, 5, 6].map((i) => ({
    weekday: (weekStart + i) % 7,
    done: 0,
    scheduled: 0,
  }));
  let [streak, best, done, due, missed] = [0, 0, 0, 0, 0];
  for (const { day, mark, rule } of diary) {
    if (!falls(rule.schedule, rule.anchor, day)) continue;
    const counts = mark === 'done' || (mark === 'open' && day !== created);
    const weekday = weekdays.find((other) => other.weekday === dateAt(day).getUTCDay());
    if (counts) weekday.scheduled++;
    if (mark === 'done') weekday.done++;
    const target = rule.schedule.timesPerWeek;
    if (target) {
      const week = diary.filter(
        (other) => other.rule === rule && weekOf(other.day) === weekOf(day),
      );
      if (day !== week.at(-1).day) continue;
      const marked = (wanted) => week.filter((other) => other.mark === wanted).length;
      const short =
        week.length === 7 && day < today
          ? Math.max(0, target - marked('done') - marked('skipped'))
          : 0;
      streak = short > 0 ? 0 : streak + marked('done');
      done += Math.min(target, marked('done'));
      due += Math.min(target, marked('done')) + short;
      missed += short;
    } else if (counts) {
      due++;
      if (mark === 'done') [done, streak] = [done + 1, streak + 1];
      else if (day < today) [missed, streak] = [missed + 1, 0];
    }
    best = Math.max(best, streak);
  }
  const ratios = weekdays.map((weekday) => weekday.done / (weekday.scheduled || 1));
  const top = Math.max(...ratios);
  return {
    currentStreak: streak,
    bestStreak: best,
    completion: Math.round((100 * done) / (due || 1)),
    missed,
    bestWeekday: top > 0 ? weekdays[ratios.indexOf(top)].weekday : null,
    weekdays,
  };
}

const between = (min, max) => fc.integer({ min, max });
const until = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: between(700, 1000).map(textOf) },
);
const ruleOf = (kind, details) =>
  fc.record({ until, ...details }).map((chosen) => repeating(kind, chosen));

const SCHEDULES = {
  daily: ruleOf('daily', {}),
  weekly: ruleOf('weekly', {
    interval: between(1, 3),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 6 }),
  }),
  monthly: ruleOf('monthly', { interval: between(1, 3), monthDay: between(1, 31) }),
  'every N days': ruleOf('everyNDays', { interval: between(2, 9) }),
  'N times a week': between(1, 6).map(timesAWeek),
};
const anySchedule = fc.oneof(...Object.values(SCHEDULES));
const noEvent = fc.constant(null);

function lives(firstSchedule, event) {
  return fc.constantFrom(1, 5, 200).chain((diligence) => {
    const mark = fc.oneof(
      { weight: diligence, arbitrary: fc.constant('done') },
      { weight: 3, arbitrary: fc.constantFrom('open', 'open', 'open', 'skipped') },
    );
    return fc.record({
      firstSchedule,
      created: between(700, 800),
      weekStart: between(0, 1),
      early: fc.oneof(fc.constant([]), fc.array(mark, { maxLength: 70, size: 'max' })),
      days: fc.array(fc.record({ event, mark }), { minLength: 1, maxLength: 150, size: 'max' }),
    });
  });
}

function agreesWithNaiveCount(life) {
  const { records, diary } = live(life);
  const habit = records.habits.get(HABIT);
  const today = life.created + life.days.length - 1;
  const expected = countNaively(diary, life.created, today, life.weekStart);
  expect(habitStatistics(records, habit, textOf(today))).toEqual(expected);
  expect(currentStreak(records, habit, textOf(today))).toBe(expected.currentStreak);
  if (diary.some(({ rule }) => rule.schedule.timesPerWeek)) return;
  const states = dayStates(records, habit, textOf(life.created - 80), textOf(today), textOf(today));
  expect(states.filter((state) => state === 'missed')).toHaveLength(expected.missed);
}

test.each(Object.keys(SCHEDULES))('statistics agree with a day-by-day count: %s', (kind) => {
  fc.assert(fc.property(lives(SCHEDULES[kind], noEvent), agreesWithNaiveCount), { numRuns: 60 });
});

test('statistics agree with a day-by-day count through new schedules and the archive', () => {
  const event = fc.oneof(
    { weight: 40, arbitrary: noEvent },
    { weight: 1, arbitrary: anySchedule },
    { weight: 1, arbitrary: fc.constant('archive') },
  );
  fc.assert(fc.property(lives(anySchedule, event), agreesWithNaiveCount));
});
