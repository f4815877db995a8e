import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { MINUTE_MS } from '@/constants/durations';
import type { Region } from '@/ports/system';
import { type Day, fromDayNumber } from '@/rules/time/days';
import { fromMinuteNumber, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { ports } from './ports';

interface ClockState {
  /** Moves on each minute. */
  now: Moment;
  /** Moves on only with the date, the user's day or the zone, for work that minutes do not affect. */
  day: Moment;
  region: Region;
}

const EPOCH: Moment = {
  instant: 0,
  zone: 'UTC',
  local: fromMinuteNumber(0),
  today: fromDayNumber(0),
  calendarDay: fromDayNumber(0),
  dayEnd: START_OF_DAY,
};

export const useClock = create<ClockState>(() => ({
  now: EPOCH,
  day: EPOCH,
  region: {
    zone: 'UTC',
    clock24: true,
    decimalMark: '.',
    currencySymbol: '$',
    symbolAfter: false,
    weekStart: 1,
  },
}));

export function useNow(): Moment {
  return useClock((state) => state.now);
}

export function useDayMoment(): Moment {
  return useClock((state) => state.day);
}

/** The user's day, which can outlast the date. */
export function useToday(): Day {
  return useClock((state) => state.day.today);
}

export function useCalendarDay(): Day {
  return useClock((state) => state.day.calendarDay);
}

export function currentRegion(): Region {
  return useClock.getState().region;
}

export function currentMoment(): Moment {
  const { region, now } = useClock.getState();
  return momentAt(Date.now(), region.zone, now.dayEnd);
}

const DAY_FIELDS = ['today', 'calendarDay', 'dayEnd', 'zone'] as const;

export function refreshClock(dayEnd = useClock.getState().now.dayEnd): void {
  const region = ports().system.readRegion();
  const now = momentAt(Date.now(), region.zone, dayEnd);
  useClock.setState((state) => ({
    now,
    day: DAY_FIELDS.every((field) => state.day[field] === now[field]) ? state.day : now,
    region: shallow(state.region, region) ? state.region : region,
  }));
}

export function setDayEnd(dayEnd = START_OF_DAY): void {
  if (dayEnd !== useClock.getState().now.dayEnd) refreshClock(dayEnd);
}

/** Keeps the clock moving until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    refreshClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}
