import type { AgendaEntry, AgendaSource, AlertTime } from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { describeWhen } from '@/rules/alerts/wording';
import type { Records } from '@/rules/records/records';
import { type Day, eachDay, fromDayNumber, toDayNumber } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { setHabitDay } from './changes';
import { checkStateOn } from './checks';
import { dayStates, isMet, recordedAs, weekProgress } from './dayStates';
import { activeHabits } from './order';
import type { Habit } from './schema';
import { scheduledDays, spansBetween } from './spans';

/** Whether a scheduled day still wants doing. A weekly target falls silent once it is met. */
function isWaiting(records: Records, { id, schedule }: Habit, day: Day): boolean {
  const target = schedule.timesPerWeek;
  return (
    checkStateOn(records, id, day) === 'open' &&
    !(target && isMet(weekProgress(records, id, target, toDayNumber(day))))
  );
}

function alertTimesOf(
  records: Records,
  habit: Habit,
  now: Moment,
  limit: number,
  until: Day,
): AlertTime[] {
  const { id, reminderTime } = habit;
  if (!reminderTime) return [];
  const times: AlertTime[] = [];
  for (const span of spansBetween(records, habit, toDayNumber(now.today), toDayNumber(until))) {
    let days = scheduledDays(span, limit - times.length);
    while (days.length > 0) {
      for (const slot of days.map(fromDayNumber)) {
        const fireAt = toInstant(atClock(slot, reminderTime), now.zone);
        if (fireAt > now.instant && isWaiting(records, habit, slot))
          times.push({ occurrence: { source: 'habit', id, slot }, fireAt });
      }
      days = scheduledDays({ ...span, first: days.at(-1)! + 1 }, limit - times.length);
    }
  }
  return times;
}

export const habitSource: AgendaSource<DayOccurrence> = {
  entriesBetween(records, from, to, now) {
    const days = eachDay(from, to);
    const entries: AgendaEntry[] = [];
    for (const habit of activeHabits(records)) {
      dayStates(records, habit, from, to, now.today).forEach((state, index) => {
        if (state === 'rest' || state === 'unscheduled') return;
        const day = days[index]!;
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
    return { title: habit.name, body: `Your habit for ${describeWhen(slot, wording)}`, when: slot };
  },
};
