import type { AgendaSource } from '@/rules/agenda/entry';
import { type OccurrenceState, slotKey } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { nextOccurrences, occurrencesBetween } from '@/rules/recurrence/expand';
import type { Day } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import { toInstant } from '@/rules/time/zones';

function stateOn(records: Records, habitId: string, day: Day): OccurrenceState {
  const check = records.habitChecks.get(slotKey(day, habitId));
  return check?.done ? 'done' : check?.skipped ? 'skipped' : 'open';
}

export const habitSource: AgendaSource = {
  entriesBetween(records, from, to) {
    return records.habits
      .all()
      .filter((habit) => !habit.archived)
      .flatMap(({ id, name, color, schedule, createdAt }) =>
        occurrencesBetween(schedule, createdAt, from, to).map((day) => ({
          occurrence: { source: 'habit', id, slot: day },
          kind: 'habit',
          title: name,
          day,
          start: atClock(day, START_OF_DAY),
          end: null,
          allDay: true,
          repeats: true,
          state: stateOn(records, id, day),
          color,
        })),
      );
  },

  setState(records, { id, slot }, state) {
    if (!records.habits.get(id) || stateOn(records, id, slot) === state) return records;
    const check = {
      habitId: id,
      date: slot,
      done: state === 'done',
      skipped: state === 'skipped' || undefined,
    };
    const habitChecks =
      state === 'open'
        ? records.habitChecks.remove([slotKey(slot, id)])
        : records.habitChecks.put([check]);
    return { ...records, habitChecks };
  },

  alertTimes(records, now, limit) {
    return records.habits.all().map(({ id, schedule, createdAt, archived, reminderTime }) =>
      archived || !reminderTime
        ? []
        : nextOccurrences(schedule, createdAt, now.today, limit + 1)
            .filter((day) => stateOn(records, id, day) === 'open')
            .map((day) => ({
              occurrence: { source: 'habit', id, slot: day },
              fireAt: toInstant(atClock(day, reminderTime), now.zone),
            })),
    );
  },

  alertText(records, { id, slot }) {
    const habit = records.habits.get(id);
    if (!habit || habit.archived || stateOn(records, id, slot) !== 'open') return null;
    return { title: habit.name, body: 'Time for your habit' };
  },
};
