import { DAY_MINUTES } from '@/constants/durations';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { markOf, marksSince, marksSummary, quantityOf } from '@/rules/agenda/marks';
import type { Records } from '@/rules/records/records';
import { nextOpenSlots, reminderHistory } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { finalSlot, slotsUpTo } from '@/rules/reminders/slots';
import { isSameData } from '@/rules/sameData';
import {
  addDays,
  type Day,
  earlier,
  endOfMonth,
  LAST_DAY,
  later,
  type Month,
  monthOf,
} from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  LAST_TIME,
  type LocalTime,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { amountAt, isMedicine, type Medicine } from './dose';
import { overdueUntil } from './missedDose';
import type { Stock, StockChange } from './schema';
import { timeTaken } from './taken';

const FORECAST_DAYS = 366;
const AS_NEEDED_NOTICE_DAYS = 7;

export interface Supply {
  left: number;
  /** What there was after the last refill or count. */
  full: number;
  /** No more is left than the days of notice will use. */
  isLow: boolean;
  /** These are given if it runs out within a year. */
  lastCovered?: LocalTime;
  daysLeft?: number;
  /** The course ends before the stock does. */
  coversCourse?: boolean;
  /** When it will be low if every dose is taken. It is today only once it is low. */
  refillDay?: Day;
}

/** Tenths of a millilitre do not add up exactly. */
function rounded(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

function takenSince(records: Records, id: string, day: Day): number {
  const marks = records.occurrenceMarks;
  const takenIn = (month: Month): number =>
    marksSummary.of(records, month).taken.find(([owner]) => owner === id)?.[1] ?? 0;
  const first = monthOf(day);
  return marks
    .months()
    .filter((month) => month > first)
    .reduce(
      (sum, month) => sum + takenIn(month),
      quantityOf(marksSince(marks, id, day, endOfMonth(day))),
    );
}

/** What has come off a count: all since its day, but for doses taken before it and ticked after. */
function takenFrom(records: Records, id: string, { day, unticked }: StockChange): number {
  const alreadyGone = unticked?.slots.flatMap((slot) => {
    const mark = markOf(records, id, slot);
    return mark && timeTaken({ ...mark, slot }) < unticked.at ? mark : [];
  });
  return takenSince(records, id, day) - quantityOf(alreadyGone ?? []);
}

/** Below zero when more was taken than Daykeep was told of. */
function balanceOf(records: Records, id: string, { changes }: Stock): number {
  const since = changes.slice(
    Math.max(
      0,
      changes.findLastIndex(({ kind }) => kind === 'count'),
    ),
  );
  const had = since.reduce((sum, { quantity }) => sum + quantity, 0);
  return since[0] ? rounded(had - takenFrom(records, id, since[0])) : 0;
}

type Forecast = Omit<Supply, 'left' | 'full'>;

function forecast(
  records: Records,
  medicine: Medicine,
  left: number,
  noticeDays: number,
  today: Day,
): Forecast {
  const { id, dose, asNeeded, active } = medicine;
  if (!active) return { isLow: false };
  if (asNeeded) {
    const lately = takenSince(records, id, addDays(today, 1 - AS_NEEDED_NOTICE_DAYS));
    const isLow = left <= Math.max(dose.quantity, lately);
    return { isLow, refillDay: isLow ? today : undefined };
  }
  const smallest = Math.min(
    ...[dose, ...(dose.taper?.steps ?? [])].map(({ quantity }) => quantity),
  );
  const from = atClock(today, records.settings.dayEndsAt ?? START_OF_DAY);
  const to = addMinutes(from, FORECAST_DAYS * DAY_MINUTES);
  // Today's doses may be smaller ones from before a change.
  const limit = Math.ceil(left / smallest) + (medicine.times?.length ?? 1) + 1;
  const slots = nextOpenSlots(records, medicine, from, limit, to);
  let needed = 0;
  const covered = slots.findIndex(
    (slot) => rounded((needed += amountAt(records, medicine, slot)?.quantity ?? 0)) > left,
  );
  const runsOutAt = slots[covered];
  if (!runsOutAt)
    return { isLow: false, coversCourse: (finalSlot(records, medicine) ?? LAST_TIME) <= to };
  const noticeFrom = addMinutes(runsOutAt, -noticeDays * DAY_MINUTES);
  const lowAfter = slots.findLast((slot) => slot < noticeFrom);
  return {
    isLow: !lowAfter,
    lastCovered: slots[covered - 1],
    daysLeft: Math.floor(minutesBetween(slots[0]!, runsOutAt) / DAY_MINUTES),
    refillDay: lowAfter ? later(dayOf(lowAfter), addDays(today, 1)) : today,
  };
}

/** What is left and how long it lasts. Nothing for a medicine whose stock is not followed. */
export function supplyOf(
  records: Records,
  medicine: Reminder | undefined,
  today: Day,
): Supply | undefined {
  if (!isMedicine(medicine) || !medicine.stock) return undefined;
  const { id, stock } = medicine;
  const left = Math.max(0, balanceOf(records, id, stock));
  const full = left + takenSince(records, id, stock.changes.at(-1)?.day ?? today);
  return { left, full, ...forecast(records, medicine, left, stock.noticeDays, today) };
}

function withStock(records: Records, reminder: Reminder, stock: Stock): Records {
  return { ...records, reminders: records.reminders.put([{ ...reminder, stock }]) };
}

/** The first morning after a stock has run low. */
export function refillAlertTime(lowSince: LocalTime): LocalTime {
  return atClock(
    addDays(dayOf(lowSince), clockOf(lowSince) < MORNING_ALERT ? 0 : 1),
    MORNING_ALERT,
  );
}

/**
 * Follows whatever can change how long a stock lasts. Once it has alerted, only a change that
 * `renews` the stock or the dose lets it alert again, and an untick or a pause does not.
 */
export function noteLowStock(
  records: Records,
  id: string,
  now: Moment,
  { renews = false } = {},
): Records {
  const medicine = records.reminders.get(id);
  if (!medicine?.stock) return records;
  const { lowSince } = medicine.stock;
  if (lowSince && refillAlertTime(lowSince) <= now.local && !renews) return records;
  const isLow = !!supplyOf(records, medicine, now.today)?.isLow;
  if (isLow === !!lowSince) return records;
  return withStock(records, medicine, {
    ...medicine.stock,
    lowSince: isLow ? now.local : undefined,
  });
}

/** A missed dose may yet be taken from what was counted, but only until one of today's is due. */
function countDay(records: Records, medicine: Reminder, { today, local }: Moment): Day {
  const { id } = medicine;
  if (reminderHistory(records, medicine, today, local).some(({ slot }) => slot <= local))
    return today;
  const [last] = slotsUpTo(records, medicine, local, 1);
  const isMissed =
    last && local < (overdueUntil(records, id, last) ?? local) && !markOf(records, id, last);
  return isMissed ? dayOf(last) : addDays(today, -1);
}

function newCount(records: Records, medicine: Reminder, counted: number, now: Moment): StockChange {
  const day = countDay(records, medicine, now);
  const slots = reminderHistory(records, medicine, day, now.local).flatMap(({ slot, mark }) =>
    mark?.state === 'done' ? [] : slot,
  );
  return {
    kind: 'count',
    day,
    quantity: rounded(counted + takenSince(records, medicine.id, day)),
    ...(slots.length > 0 && { unticked: { at: now.local, slots } }),
  };
}

/** Adds a refill, or says how much is really there. */
export function changeStock(
  records: Records,
  id: string,
  { kind, quantity }: Pick<StockChange, 'kind' | 'quantity'>,
  now: Moment,
): Records {
  const medicine = records.reminders.get(id);
  if (!medicine?.stock) return records;
  const { stock } = medicine;
  const change: StockChange =
    kind === 'refill' && balanceOf(records, id, stock) >= 0
      ? { kind, day: now.today, quantity }
      : newCount(records, medicine, quantity, now);
  const changes = [...stock.changes, change];
  return noteLowStock(withStock(records, medicine, { ...stock, changes }), id, now, {
    renews: true,
  });
}

/** For a clock that was ahead: brings back the doses and stock that were dated after `now`. */
export function rewindMedicines(records: Records, now: Moment): Records {
  const yesterday = addDays(now.today, -1);
  const rewound = records.reminders
    .batchesBetween(yesterday, LAST_DAY)
    .flat()
    .flatMap((reminder) => {
      const { id, stock } = reminder;
      const pastDoses = reminder.pastDoses?.map((past) =>
        dayOf(past.lastSlot) > now.calendarDay ? { ...past, lastSlot: now.local } : past,
      );
      const bringBack = (change: StockChange): StockChange => {
        const { kind, day, quantity, unticked } = change;
        if (day <= now.today)
          return unticked && unticked.at > now.local ? { kind, day, quantity } : change;
        const first = countDay(records, reminder, now);
        const between =
          kind === 'count' ? takenSince(records, id, first) - takenSince(records, id, day) : 0;
        return { kind, day: first, quantity: rounded(quantity + between) };
      };
      const lowSince = stock?.lowSince && earlier(stock.lowSince, now.local);
      const next = {
        ...reminder,
        pastDoses,
        stock: stock && { ...stock, changes: stock.changes.map(bringBack), lowSince },
      };
      return isSameData(next, reminder) ? [] : next;
    });
  return { ...records, reminders: records.reminders.put(rewound) };
}
