import type { AgendaEntry, AgendaSource, AlertTime } from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { MOST_SEARCHED } from '@/rules/alerts/times';
import { describeWhen } from '@/rules/alerts/wording';
import type { Records } from '@/rules/records/records';
import { type Day, eachDay, fromDayNumber, toDayNumber } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, timeInUserDay } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { checkOn } from './checks';
import { dayStates, recordedAs } from './dayStates';
import { type DayState, periodOf } from './kinds';
import { activeHabits } from './order';
import { progressOn } from './overview';
import { periodProgress } from './periods';
import { setHabitDay } from './recordDay';
import type { Habit } from './schema';
import { scheduledDays, scheduleOn, spansBetween } from './spans';
import { describeAmount, describeProgress } from './wording';

/** Whether a scheduled day still wants an alert. A target falls silent once it is met. */
function isWaiting(records: Records, habit: Habit, day: Day): boolean {
  const [schedule, check] = [scheduleOn(habit, day), checkOn(records, habit.id, day)];
  if (schedule.avoid || check?.skipped) return false;
  if (!schedule.goal && !periodOf(schedule)) return !check?.done;
  return schedule.goal?.atMost || dayStates(records, habit, day, day, day)[0] === 'open';
}

/** A limit, and a week's or month's amount until it is reached, stay open for more without being due today. */
function countedState(
  records: Records,
  habit: Habit,
  day: Day,
  state: DayState,
  today: Day,
): Pick<AgendaEntry, 'state' | 'optional'> {
  const schedule = scheduleOn(habit, day);
  const period = day >= today && periodProgress(records, habit, schedule, toDayNumber(day));
  const takesMore = schedule.goal?.atMost || (period && period.done < period.needed);
  return takesMore && state !== 'skipped'
    ? { state: 'open', optional: true }
    : { state: recordedAs(state) };
}

function alertTimesOf(
  records: Records,
  habit: Habit,
  now: Moment,
  limit: number,
  until: Day,
): AlertTime[] {
  const { id, reminderTime } = habit;
  if (!reminderTime || habit.schedule.avoid) return [];
  const times: AlertTime[] = [];
  for (const span of spansBetween(records, habit, toDayNumber(now.today), toDayNumber(until))) {
    let days = scheduledDays(span, limit - times.length);
    for (let searched = 0; days.length > 0 && searched <= MOST_SEARCHED; searched += days.length) {
      for (const slot of days.map(fromDayNumber)) {
        // An alert in the small hours is for the day that a tick then counts for.
        const fireAt = toInstant(timeInUserDay(slot, reminderTime, now), now.zone);
        if (fireAt > now.instant && isWaiting(records, habit, slot))
          times.push({ occurrence: { source: 'habit', id, slot }, fireAt });
      }
      days = scheduledDays({ ...span, first: days.at(-1)! + 1 }, limit - times.length);
    }
  }
  return times;
}

export const habitSource: AgendaSource<DayOccurrence> = {
  entriesBetween(records, from, to, now, outline) {
    const days = eachDay(from, to);
    const entries: AgendaEntry[] = [];
    for (const habit of activeHabits(records)) {
      dayStates(records, habit, from, to, now.today).forEach((state, index) => {
        if (state === 'rest' || state === 'unscheduled') return;
        const day = days[index]!;
        const { avoid, goal, timesPerMonth } = scheduleOn(habit, day);
        if (avoid) return;
        if (outline) return outline([day]);
        entries.push({
          occurrence: { source: 'habit', id: habit.id, slot: day },
          kind: 'habit',
          title: habit.name,
          day,
          start: atClock(day, START_OF_DAY),
          end: null,
          allDay: true,
          repeats: true,
          state: recordedAs(state),
          color: habit.color,
          // Or no day of the month could be complete until its target was met.
          ...(timesPerMonth && state === 'open' && { optional: true }),
          ...(goal && { counted: true, ...countedState(records, habit, day, state, now.today) }),
        });
      });
    }
    return entries;
  },

  setState(records, { id, slot }, state, { now }) {
    return setHabitDay(records, id, slot, state, now.today);
  },

  alertTimes(records, now, limit, until) {
    return activeHabits(records).map((habit) => alertTimesOf(records, habit, now, limit, until));
  },

  alertText(records, { id, slot }, wording) {
    const habit = records.habits.get(id);
    if (!habit || habit.archived || !isWaiting(records, habit, slot)) return null;
    const { name: title, step = 1 } = habit;
    const [day, mark] = [describeWhen(slot, wording), wording.decimalMark];
    const body = scheduleOn(habit, slot).goal
      ? joinDetails(
          describeProgress(progressOn(records, habit, slot, slot), mark),
          `Done adds ${describeAmount(step, mark)}`,
          day,
        )
      : `Your habit for ${day}`;
    return { title, body, when: slot };
  },
};
