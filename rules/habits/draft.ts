import * as v from 'valibot';
import { type DecimalMark, readNumber } from '@/rules/decimals';
import { clockField } from '@/rules/records/fields';
import { repeating } from '@/rules/recurrence/schema';
import { weekdayOf } from '@/rules/time/days';
import { amountError, daysFor, type KindDraft, kindDraftSchema, withKind } from './kindDraft';
import {
  dayNoteField,
  type Habit,
  habitNameField,
  type HabitSchedule,
  habitScheduleSchema,
} from './schema';
import { anchorOf } from './spans';

/** What the user chooses of a habit. */
export type HabitDraft = Pick<Habit, 'name' | 'color' | 'schedule' | 'reminderTime' | 'step'>;

/** A habit as its form holds it. */
export type HabitForm = HabitDraft & { kind: KindDraft };

export function habitFormSchema(mark: DecimalMark): v.GenericSchema<unknown, HabitDraft> {
  return v.pipe(
    v.object({
      name: habitNameField,
      color: v.string(),
      kind: kindDraftSchema(mark),
      schedule: habitScheduleSchema,
      reminderTime: v.nullable(clockField),
    }),
    v.forward(
      v.check((form) => {
        const { kind, weekdays } = daysFor(form.kind, form.schedule);
        return kind !== 'weekly' || weekdays.length > 0;
      }, 'Choose at least one day.'),
      ['schedule'],
    ),
    v.transform(({ kind, schedule, reminderTime, ...rest }) => ({
      ...rest,
      ...withKind(schedule, kind, mark),
      reminderTime: kind.kind === 'avoid' ? null : reminderTime,
    })),
  );
}

/** What the user types for one day. Without an amount, the day keeps what it has. */
export interface DayDraft {
  amount?: number;
  note: string;
}

export function dayFormSchema(mark: DecimalMark): v.GenericSchema<unknown, Required<DayDraft>> {
  return v.object({
    amount: v.pipe(
      v.string(),
      v.transform((text) => text.trim() || '0'),
      v.check(
        (text) => !amountError(text, mark, true),
        ({ input }) => amountError(input, mark, true)!,
      ),
      v.transform((text) => readNumber(text, mark)!),
    ),
    note: dayNoteField,
  });
}

/** The schedules that the form edits in place, as each is when first chosen. */
export const SIMPLE_SCHEDULES = {
  daily: repeating('daily'),
  weekdays: repeating('weekly', { weekdays: [1, 2, 3, 4, 5] }),
  timesPerWeek: { ...repeating('daily'), timesPerWeek: 3 },
  timesPerMonth: { ...repeating('daily'), timesPerMonth: 2 },
} satisfies Record<string, HabitSchedule>;

export type ScheduleStyle = keyof typeof SIMPLE_SCHEDULES | 'custom';

export function styleOf({
  kind,
  interval,
  until,
  count,
  timesPerWeek,
  timesPerMonth,
}: HabitSchedule): ScheduleStyle {
  if (timesPerWeek) return 'timesPerWeek';
  if (timesPerMonth) return 'timesPerMonth';
  if (until || count) return 'custom';
  if (kind === 'daily') return 'daily';
  return kind === 'weekly' && interval === 1 ? 'weekdays' : 'custom';
}

export function blankHabitDraft(color: string): HabitDraft {
  return { name: '', color, schedule: SIMPLE_SCHEDULES.daily, reminderTime: null };
}

export function toHabitDraft(habit: Habit): HabitDraft {
  const { name, color, schedule, reminderTime, step } = habit;
  const implied = schedule.kind === 'weekly' && schedule.weekdays.length === 0;
  return {
    name,
    color,
    schedule: implied ? { ...schedule, weekdays: [weekdayOf(anchorOf(habit))] } : schedule,
    reminderTime,
    step,
  };
}
