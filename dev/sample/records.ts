import { SWATCHES } from '@/constants/palettes';
import { SOUND_IDS } from '@/constants/sounds';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import { storePastMilestones } from '@/rules/habits/milestones';
import type { Habit } from '@/rules/habits/schema';
import type { Vital } from '@/rules/health/schema';
import { type Expense, FIRST_CATEGORIES } from '@/rules/money/schema';
import type { Note } from '@/rules/notes/schema';
import { newItem } from '@/rules/planner/newItem';
import type { PlannerItem } from '@/rules/planner/schema';
import { firstRecords, type Records, recordsFrom } from '@/rules/records/records';
import { occurrencesBetween } from '@/rules/recurrence/expand';
import { repeating } from '@/rules/recurrence/schema';
import type { Reminder } from '@/rules/reminders/schema';
import { timetableOf, timetableSlots } from '@/rules/reminders/slots';
import type { Settings } from '@/rules/settings/schema';
import { addDays, type Day, eachDay } from '@/rules/time/days';
import { addMinutes, atClock, dayOf, makeClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { billsPaidSince } from './bills';
import { withOtherHabitKinds } from './habits';
import { createMaker, type Maker } from './maker';
import { withBudgetAndIncome } from './money';
import { withPlans } from './plans';
import { BILLS, HABITS, ITEMS, LISTS, NOTES, PURCHASES, REMINDERS } from './words';

type Conventions = Pick<Settings, 'currencySymbol' | 'weekStart'>;

const CONVENTIONS: Conventions = { currencySymbol: '$', weekStart: 1 };

function itemsOn(day: Day, make: Maker): PlannerItem[] {
  return (['event', 'appointment', 'task'] as const).map((type, i) => {
    const start = addMinutes(atClock(day, makeClock(9)), i * 240 + make.below(5) * 30);
    const end = type === 'task' ? null : addMinutes(start, 45 + make.below(4) * 15);
    const done = type === 'task' && day < addDays(make.now.today, -1);
    const alerts = type === 'appointment' ? [30] : undefined;
    return newItem(
      {
        type,
        title: make.oneOf<string>(ITEMS[type]),
        start,
        end,
        done,
        doneAt: done ? start : undefined,
        alerts,
      },
      make,
    );
  });
}

function expensesOn(date: Day, make: Maker): Expense[] {
  return [1, 2, 3].map(() => {
    const [categoryId, note, price] = make.oneOf(PURCHASES);
    return {
      id: make.newId(),
      amountMinor: price + make.below(40) * 10,
      categoryId,
      date,
      note,
      billId: null,
    };
  });
}

function vitalsOn(day: Day, index: number, { below, newId }: Maker): Vital[] {
  const blank = { systolic: null, diastolic: null, value: null, context: '' };
  const drift = Math.round(4 * Math.sin(index / 40));
  const second = [
    { type: 'weight', unit: 'kg', value: (720 + drift * 4 + below(8)) / 10 },
    { type: 'sugar', unit: 'mg/dL', value: 88 + below(20), context: 'fasting' },
    { type: 'sleep', unit: 'h', value: 6 + below(10) / 4 },
  ] as const;
  return [
    {
      ...blank,
      id: newId(),
      type: 'bp',
      unit: 'mmHg',
      systolic: 120 + drift + below(10),
      diastolic: 76 + drift + below(7),
      pulse: 60 + below(15),
      at: atClock(day, makeClock(7, 40)),
    },
    { ...blank, id: newId(), ...second[index % 3]!, at: atClock(day, makeClock(7, 45)) },
  ];
}

function noteOn(day: Day, index: number, make: Maker): Note {
  const note = { id: make.newId(), pinned: index === 0, updatedAt: `${day}T00:30:00.000Z` };
  if (index % 2 === 0) {
    const [title, body] = NOTES[(index / 2) % NOTES.length]!;
    return { ...note, kind: 'text', title, body, items: [] };
  }
  const [title, texts] = LISTS[((index - 1) / 2) % LISTS.length]!;
  const items = texts.map((text, i) => ({ id: make.newId(), text, checked: i < 2 }));
  return {
    ...note,
    kind: 'checklist',
    title,
    body: '',
    items,
    ...(index === 1 && { onToday: true }),
  };
}

function habitFrom(createdAt: Day, order: number, make: Maker): Habit {
  const name = HABITS[order % HABITS.length]!;
  const schedule =
    name === 'Run' ? repeating('weekly', { weekdays: [1, 3, 5] }) : repeating('daily');
  const color = Object.values(SWATCHES)[order % HABITS.length]!.light;
  return {
    id: make.newId(),
    name,
    color,
    schedule,
    reminderTime: order === 0 ? makeClock(7, 30) : null,
    archived: false,
    createdAt,
    order,
  };
}

export function reminderFrom(day: Day, index: number, make: Maker): Reminder {
  const [title, time] = REMINDERS[index]!;
  return {
    id: make.newId(),
    title,
    note: '',
    at: atClock(day, time),
    recurrence: index % 3 === 2 ? repeating('everyNDays', { interval: 3 }) : repeating('daily'),
    sound: SOUND_IDS[index % SOUND_IDS.length]!,
    snoozeMinutes: 10,
    active: true,
    notificationIds: [],
    lastFiredAt: null,
  };
}

function marksOf(reminder: Reminder, { now, below }: Maker): OccurrenceMark[] {
  const lately = addDays(now.today, -4);
  return timetableSlots(timetableOf(reminder), reminder.at, addMinutes(now.local, -15))
    .filter((slot) => dayOf(slot) >= lately || below(25) > 0)
    .map((slot) => ({
      ownerId: reminder.id,
      slot,
      state: dayOf(slot) >= lately || below(40) > 0 ? 'done' : 'skipped',
      at: addMinutes(slot, below(12)),
    }));
}

interface Life {
  days: number;
  habits: number;
  reminders: number;
  notes: number;
}

export function recordsOf(life: Life, now: Moment, conventions = CONVENTIONS): Records {
  const make = createMaker(now);
  const first = addDays(now.today, 1 - life.days);
  const days = eachDay(first, now.today);
  const habits = Array.from({ length: life.habits }, (_, i) => habitFrom(first, i, make));
  const reminders = Array.from({ length: life.reminders }, (_, i) => reminderFrom(first, i, make));
  const records = recordsFrom(firstRecords(conventions).settings, {
    categories: FIRST_CATEGORIES,
    habits,
    habitChecks: habits.flatMap(({ id, schedule }, i) =>
      occurrencesBetween(schedule, first, first, addDays(now.today, -(i % 2)))
        .filter((date) => date === now.today || make.below(10) > 0)
        .map((date) => ({ habitId: id, date, done: true })),
    ),
    reminders,
    occurrenceMarks: reminders.flatMap((reminder) => marksOf(reminder, make)),
    plannerItems: eachDay(first, addDays(now.today, 14)).flatMap((day) => itemsOn(day, make)),
    expenses: days.flatMap((day) => expensesOn(day, make)),
    vitals: days.flatMap((day, i) => vitalsOn(day, i, make)).filter(({ at }) => at <= now.local),
    notes: Array.from({ length: life.notes }, (_, i) =>
      noteOn(addDays(now.today, -Math.floor((i * life.days) / life.notes)), i, make),
    ),
    labSummaries: days
      .filter((_, i) => i % 120 === 30)
      .map((date, i) => ({
        id: make.newId(),
        title: 'Blood panel',
        date,
        summary: 'Taken fasting. Ferritin to be tested next time.',
        results: [
          { name: 'HbA1c', value: (54 + (i % 3)) / 10, unit: '%' },
          { name: 'LDL', value: (26 + (i % 4)) / 10, unit: 'mmol/L' },
        ],
        documentId: null,
      })),
    ...billsPaidSince(first, BILLS.length, make),
  });
  return storePastMilestones(records, now.today);
}

/** A few months of a light user, for looking around. */
export function sampleRecords(now: Moment, conventions = CONVENTIONS): Records {
  const records = recordsOf({ days: 90, habits: 4, reminders: 3, notes: 5 }, now, conventions);
  return withBudgetAndIncome(withOtherHabitKinds(withPlans(records, now), now.today), now);
}

/** A usual year has 10 habits, 15 repeating reminders, 100 notes, and each day 3 expenses, 3 items and 2 readings. */
export function usualYears(years: number, now: Moment, conventions = CONVENTIONS): Records {
  return recordsOf(
    { days: years * 365, habits: 10, reminders: 15, notes: years * 100 },
    now,
    conventions,
  );
}
