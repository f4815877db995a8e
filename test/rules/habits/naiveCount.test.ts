import fc from 'fast-check';
import { archiveHabit, editHabit, unarchiveHabit } from '@/rules/habits/changes';
import { dayStates } from '@/rules/habits/dayStates';
import { toHabitDraft } from '@/rules/habits/draft';
import { setHabitAmount, setHabitDay } from '@/rules/habits/recordDay';
import { habitStatistics } from '@/rules/habits/statistics';
import { currentStreak } from '@/rules/habits/streak';
import { memoizeForGood } from '@/rules/memoize';
import { repeating } from '@/rules/recurrence/schema';
import {
  AVOIDED,
  counted,
  HABIT,
  habitHistory,
  timesAMonth,
  timesAWeek,
} from '../../support/habitHistory';

// Days here are counted from Monday 3 January 2022, and dates come from `Date` alone.
const dateAt = (day) => new Date(Date.UTC(2022, 0, 3 + day));
const textOf = (day) => dateAt(day).toISOString().slice(0, 10);
const monthAt = memoizeForGood(
  (day) => dateAt(day).getUTCFullYear() * 12 + dateAt(day).getUTCMonth(),
);
const monthLength = (date) =>
  new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();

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

/** A good or a bad day as each kind records it. Amounts are in tenths, so that they add up exactly. */
function recordedUnder({ goal, avoid }, { mark, luck }) {
  if (mark === 'skipped' || !(goal || avoid)) return { mark, tenths: 0 };
  if (avoid) return { mark: mark === 'done' ? 'open' : 'slipped', tenths: 0 };
  const share = Math.round((goal.amount * 10) / { day: 1, week: 5, month: 22 }[goal.per]);
  const much = (mark === 'done') !== goal.atMost;
  return { mark: 'open', tenths: much ? share + luck : Math.floor((share * luck) / 3) };
}

/** Lives through a habit's days with the real rules, and keeps a plain diary beside them. */
function live({ created, firstSchedule, early, days, weekStart }) {
  let records = habitHistory({
    createdAt: textOf(created),
    schedule: firstSchedule,
    weekStart,
    settings: { weekStart: 1 },
  });
  let rule = { schedule: firstSchedule, anchor: created };
  let archived = false;
  const [diary, everyDay] = [[], []];
  function record(day, lived, today) {
    const { mark, tenths } = recordedUnder(rule.schedule, lived);
    records = tenths
      ? setHabitAmount(records, HABIT, textOf(day), tenths / 10, textOf(today))
      : setHabitDay(records, HABIT, textOf(day), mark, textOf(today));
    everyDay.push({ day, mark, tenths, rule });
    return everyDay.at(-1);
  }
  early.forEach((lived, index) => {
    const entry = record(created - early.length + index, lived, created);
    if (['done', 'slipped'].includes(entry.mark) || entry.tenths || diary.length > 0)
      diary.push(entry);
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
    const entry = record(day, mark, day);
    if (!archived) diary.push(entry);
  });
  return { records, diary, everyDay };
}

function countNaively({ diary, everyDay }, created, today, weekStart) {
  const weekOf = (day) => Math.floor((day + 1 - weekStart) / 7);
  const weekdays = [0, 1, 2, 3, 4, 5, 6].map((i) => ({
    weekday: (1 + i) % 7,
    done: 0,
    scheduled: 0,
  }));
  let [streak, best, done, due, missed] = [0, 0, 0, 0, 0];
  let countedApartTo = 0;
  const periodsMet = new Set();
  const sum = (entries) => entries.reduce((total, { tenths }) => total + tenths, 0);
  for (const { day, mark, tenths, rule } of diary) {
    const { goal, avoid, timesPerWeek, timesPerMonth } = rule.schedule;
    const monthly = timesPerMonth || goal?.per === 'month';
    if (!monthly && !(textOf(day) > rule.schedule.until)) countedApartTo = day;
    if (!falls(rule.schedule, rule.anchor, day)) continue;
    const anyDays = monthly || timesPerWeek || goal?.per === 'week';
    const periodOf = monthly ? monthAt : weekOf;
    const times = timesPerWeek ?? timesPerMonth;
    const target = Math.round(goal?.amount * 10);
    const period = anyDays ? everyDay.filter((other) => periodOf(other.day) === periodOf(day)) : [];
    const soFar = period.filter((other) => other.day <= day);
    const passive = avoid || goal?.atMost;
    const broken =
      mark === 'slipped' ||
      (goal?.atMost && tenths > 0 && (anyDays ? sum(soFar) : tenths) > target);
    const good = passive
      ? !broken && mark !== 'skipped' && (day !== created || tenths > 0)
      : mark === 'done' || tenths >= (anyDays ? 1 : target);
    const bad = passive ? broken : !good && mark === 'open' && day !== created && day < today;
    const weekday = weekdays.find((other) => other.weekday === dateAt(day).getUTCDay());
    if (good || bad) weekday.scheduled++;
    if (good) weekday.done++;
    if (!anyDays || passive) {
      if (good || bad || (day === today && mark === 'open')) due++;
      if (good) [done, streak] = [done + 1, streak + (anyDays ? 0 : 1)];
      if (bad) [missed, streak] = [missed + 1, 0];
    }
    // A period is summed up on the last of a run of days under one rule.
    const goesOn = diary.some((next) => next.day === day + 1 && next.rule === rule);
    if (anyDays && !(goesOn && periodOf(day + 1) === periodOf(day))) {
      const run = soFar.slice(
        soFar.findLastIndex((other) => other.rule !== rule || !diary.includes(other)) + 1,
      );
      const ticks = (entries) => entries.filter((other) => other.mark === 'done').length;
      const skips = period.filter((other) => other.mark === 'skipped').length;
      const length = monthly ? monthLength(dateAt(day)) : 7;
      const whole = run.length === length && day < today;
      const [has, needs] = goal
        ? [sum(soFar), passive ? target : Math.floor((target * (length - skips)) / length)]
        : [ticks(soFar), Math.min(times, length) - skips];
      const met = passive
        ? whole &&
          has <= needs &&
          skips +
            (period.some((other) => other.day === created && other.mark === 'open' && !other.tenths)
              ? 1
              : 0) <
            length
        : has > 0 && has >= needs;
      if (!passive) {
        const short = whole && has < needs ? (goal ? 1 : needs - has) : 0;
        const kept = goal ? Number(met) : Math.min(times, ticks(run));
        [done, due, missed] = [done + kept, due + kept + short, missed + short];
        if (short) streak = 0;
      }
      const apart =
        monthly && monthAt(countedApartTo) === monthAt(day)
          ? dateAt(countedApartTo).getUTCDate()
          : 0;
      if (met && !periodsMet.has(periodOf(day))) streak = Math.max(streak + length - apart, length);
      if (met) periodsMet.add(periodOf(day));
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

const goals = (per, atMost) =>
  between(5, 90).map((tenths) => counted(tenths / 10, { per, atMost }));

const TICKED = {
  daily: ruleOf('daily', {}),
  weekly: ruleOf('weekly', {
    interval: between(1, 3),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 6 }),
  }),
  monthly: ruleOf('monthly', { interval: between(1, 3), monthDay: between(1, 31) }),
  'every N days': ruleOf('everyNDays', { interval: between(2, 9) }),
  'N times a week': between(1, 6).map(timesAWeek),
  'N times a month': between(1, 30).map(timesAMonth),
};
const COUNTED = {
  'at least, a day': goals('day', false),
  'at least, a week': goals('week', false),
  'at most, a day': goals('day', true),
  'at most, a week': goals('week', true),
  'at least, a month': goals('month', false),
  'at most, a month': goals('month', true),
};
const AVOIDING = {
  avoided: fc.constant(AVOIDED),
  'avoided on some days': TICKED.weekly.map((rule) => ({ ...rule, avoid: true })),
};
const SCHEDULES = { ...TICKED, ...COUNTED, ...AVOIDING };
const noEvent = fc.constant(null);

function lives(firstSchedule, event) {
  return fc.constantFrom(1, 5, 200).chain((diligence) => {
    const outcome = fc.oneof(
      { weight: diligence, arbitrary: fc.constant('done') },
      { weight: 3, arbitrary: fc.constantFrom('open', 'open', 'open', 'skipped') },
    );
    const mark = fc.record({ mark: outcome, luck: between(0, 2) });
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
  const { records, ...lived } = live(life);
  const habit = records.habits.get(HABIT);
  const today = life.created + life.days.length - 1;
  const expected = countNaively(lived, life.created, today, life.weekStart);
  expect(habitStatistics(records, habit, textOf(today))).toEqual(expected);
  expect(currentStreak(records, habit, textOf(today))).toBe(expected.currentStreak);
  const states = dayStates(records, habit, textOf(life.created - 80), textOf(today), textOf(today));
  expect(states.filter((state) => state === 'missed')).toHaveLength(expected.missed);
  const bests = [0, 1, 2, 7, 14].map(
    (wait) => habitStatistics(records, habit, textOf(today + wait)).bestStreak,
  );
  expect(bests).toEqual([...bests].sort((a, b) => a - b));
}

test.each(Object.keys(SCHEDULES))('statistics agree with a day-by-day count: %s', (kind) => {
  fc.assert(fc.property(lives(SCHEDULES[kind], noEvent), agreesWithNaiveCount), { numRuns: 25 });
});

test.each([
  ['schedules', TICKED],
  ['targets and kinds', { ...COUNTED, ...AVOIDING, daily: TICKED.daily }],
])('statistics agree with a day-by-day count through the archive and new %s', (_, schedules) => {
  const anySchedule = fc.oneof(...Object.values(schedules));
  const event = fc.oneof(
    { weight: 40, arbitrary: noEvent },
    { weight: 1, arbitrary: anySchedule },
    { weight: 1, arbitrary: fc.constant('archive') },
  );
  fc.assert(fc.property(lives(anySchedule, event), agreesWithNaiveCount));
});
