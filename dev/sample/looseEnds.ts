import type { OccurrenceMark } from '@/rules/agenda/schema';
import { newItem } from '@/rules/planner/newItem';
import type { Records } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsBetween } from '@/rules/reminders/slots';
import { addDays, type Day, eachDay } from '@/rules/time/days';
import { addMinutes, atClock, END_OF_DAY, makeClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { createMaker } from './maker';
import { reminderFrom, usualYears } from './records';

/** Not that of the usual records, so that the ids differ from theirs. */
const SEED = 2_342_108;
const TABLET = { quantity: 1, unit: 'tablet' } as const;

/**
 * Usual years, with what ties today to the old ones: a stock last counted on the first day, finished
 * courses, one-off reminders, holidays, a task that was never done, and a new habit and bill.
 */
export function yearsWithLooseEnds(years: number, now: Moment): Records {
  const usual = usualYears(years, now);
  const make = createMaker(now, SEED);
  const first = addDays(now.today, 1 - years * 365);
  const every = (days: number): Day[] =>
    eachDay(first, addDays(now.today, -20)).filter((_, i) => i % days === days - 1);
  const medicine: Reminder = {
    ...reminderFrom(first, 0, make),
    title: 'White tablets',
    times: [makeClock(8), makeClock(20)],
    dose: TABLET,
    stock: {
      noticeDays: 7,
      changes: [
        { kind: 'count', day: first, quantity: 300 },
        ...every(90).map((day) => ({ kind: 'refill' as const, day, quantity: 180 })),
      ],
    },
  };
  const reminders: Reminder[] = [
    medicine,
    ...every(150).map((day) => ({
      ...reminderFrom(day, 0, make),
      title: 'Short course',
      recurrence: repeating('daily', { count: 10 }),
      dose: TABLET,
    })),
    ...every(9).map((day) => ({ ...reminderFrom(day, 1, make), recurrence: null })),
  ];
  const ticks = reminders.flatMap((reminder) =>
    slotsBetween(usual, reminder, reminder.at, addMinutes(now.local, -15)).map(
      (slot): OccurrenceMark => ({
        ownerId: reminder.id,
        slot,
        state: 'done',
        at: slot,
        quantity: reminder.dose?.quantity,
      }),
    ),
  );
  const habit = usual.habits.all()[0]!;
  const holidays = every(170).map((day) =>
    newItem(
      {
        type: 'event',
        title: 'Holiday',
        allDay: true,
        start: atClock(day, START_OF_DAY),
        end: atClock(addDays(day, 6), END_OF_DAY),
        pauses: [{ source: 'habit', id: habit.id }],
      },
      make,
    ),
  );
  const start = atClock(addDays(first, 40), makeClock(9));
  const forgotten = newItem({ type: 'task', title: 'Clear the loft', start }, make);
  const createdAt = addDays(now.today, -7);
  return {
    ...usual,
    reminders: usual.reminders.add(reminders),
    occurrenceMarks: usual.occurrenceMarks.add(ticks),
    plannerItems: usual.plannerItems.add([...holidays, forgotten]),
    bills: usual.bills.add([{ ...usual.bills.all()[0]!, id: make.newId(), name: 'Parking' }]),
    habits: usual.habits.add([
      { ...habit, id: make.newId(), name: 'Floss', createdAt, order: 10, milestones: undefined },
    ]),
  };
}
