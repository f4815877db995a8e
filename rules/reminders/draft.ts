import * as v from 'valibot';
import { DAY_MINUTES } from '@/constants/durations';
import type { SoundId } from '@/constants/sounds';
import type { Amount, Stock, TaperStep } from '@/rules/medicines/schema';
import {
  clockField,
  dayField,
  DEFAULT_SNOOZE,
  snoozeField,
  soundField,
  titleField,
} from '@/rules/records/fields';
import { everFalls, NEVER_FALLS } from '@/rules/recurrence/draft';
import { cyclingRecurrenceSchema } from '@/rules/recurrence/schema';
import {
  type Clock,
  clockOf,
  clockToMinutes,
  dayOf,
  type LocalTime,
  makeClock,
  minutesToClock,
} from '@/rules/time/localTime';
import type { Reminder } from './schema';
import { timesOf } from './slots';

export const FIRST_DOSE = makeClock(8);
const MAX_TIMES_A_DAY = 24;
const SUGGESTED_GAP_MINUTES = 4 * 60;

export const reminderDraftSchema = v.pipe(
  v.object({
    title: titleField,
    note: v.pipe(v.string(), v.trim()),
    day: dayField,
    times: v.pipe(
      v.array(clockField),
      v.transform((times) => [...new Set(times)].sort()),
      v.nonEmpty('Choose a time.'),
      v.maxLength(MAX_TIMES_A_DAY, `Choose at most ${MAX_TIMES_A_DAY} times a day.`),
    ),
    recurrence: v.nullable(cyclingRecurrenceSchema),
    sound: soundField,
    snoozeMinutes: snoozeField,
    repeatUntilDone: v.boolean(),
  }),
  v.forward(
    v.check(({ recurrence, day }) => everFalls(recurrence, day), NEVER_FALLS),
    ['recurrence'],
  ),
);

/** A reminder as its forms give it. */
export interface ReminderDraft
  extends v.InferOutput<typeof reminderDraftSchema>, Pick<Reminder, 'asNeeded' | 'reading'> {
  dose?: Amount;
  /** These begin on `day`, and decide when the repeat ends. */
  taper?: TaperStep[];
  /** When a taper's days end, unless at midnight. */
  dayEnd?: Clock;
  /** Given when the stock is followed. */
  noticeDays?: Stock['noticeDays'];
  /** How much is there, if it has just been counted. */
  count?: number;
}

export function blankReminderDraft(at: LocalTime, sound: SoundId): ReminderDraft {
  return {
    title: '',
    note: '',
    day: dayOf(at),
    times: [clockOf(at)],
    recurrence: null,
    sound,
    snoozeMinutes: DEFAULT_SNOOZE,
    repeatUntilDone: false,
  };
}

export function toReminderDraft(reminder: Reminder): ReminderDraft {
  const { title, note, at, recurrence, sound, snoozeMinutes, repeatUntilDone = false } = reminder;
  const { asNeeded, reading, dose, stock } = reminder;
  return {
    title,
    note,
    day: dose?.taper?.from ?? dayOf(at),
    times: timesOf(reminder),
    recurrence,
    sound,
    snoozeMinutes,
    repeatUntilDone,
    asNeeded,
    reading,
    dose: dose && { quantity: dose.quantity, unit: dose.unit },
    taper: dose?.taper?.steps,
    dayEnd: dose?.taper?.dayEnd,
    noticeDays: stock?.noticeDays,
  };
}

/** Where the picker opens for one more time of day. */
export function suggestTimeAfter(last: Clock): Clock {
  return minutesToClock((clockToMinutes(last) + SUGGESTED_GAP_MINUTES) % DAY_MINUTES);
}
