import { MORNING_ALERT } from '@/rules/agenda/entry';
import type { KindDraft } from '@/rules/habits/kindDraft';
import { timesOf } from '@/rules/habits/kinds';
import type { HabitSchedule } from '@/rules/habits/schema';
import { usualLeads } from '@/rules/planner/alertLeads';
import { tidyAlerts, USUAL_LENGTH_MINUTES } from '@/rules/planner/draft';
import type { WhenChoice } from '@/rules/planner/when';
import { nextOccurrences } from '@/rules/recurrence/expand';
import { MAX_COUNT, type Recurrence, repeating } from '@/rules/recurrence/schema';
import { addDays, dateOf, type Day, daysBetween, earlier, weekdayOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  makeClock,
  minutesBetween,
  nextFullHour,
} from '@/rules/time/localTime';
import { type Moment, timeInUserDay } from '@/rules/time/moment';
import { isAtNight, lastDayOfSpan, type Meaning } from '@/rules/typing/meaning';
import { type EntryDraft, type EntryType, hasEnd } from './draft';

const DAY_PART_MINUTES = 4 * 60;
const DAWN = makeClock(6);

/** The fields set by hand, or by tapping a planner slot. */
export type Choices = Partial<Omit<EntryDraft, 'title' | 'end'>> &
  WhenChoice & {
    /** An end date once it is held as a distance from the start, which it then follows. */
    nights?: number;
    kind?: KindDraft;
  };

/** The clock, and the user's day that it is in. */
export interface Present extends Pick<Moment, 'today' | 'dayEnd'> {
  now: LocalTime;
}

function timesFor(type: EntryType, given: Clock[] | undefined, soon: LocalTime): Clock[] {
  if (type === 'reminder') return given?.length ? given : [clockOf(soon)];
  return given?.slice(0, 1) ?? (hasEnd(type) ? [clockOf(soon)] : []);
}

/** "Weekly" and "monthly" take their day from the start. */
function ruleFrom({ repeat, onlyOn, until, span, count }: Meaning, start: Day): Recurrence | null {
  if (!repeat) return null;
  return repeating(repeat.kind, {
    ...(repeat.kind === 'weekly' && { weekdays: [weekdayOf(start)] }),
    ...(repeat.kind === 'monthly' && { monthDay: dateOf(start) }),
    ...(count && { count }),
    until: until ?? (span ? lastDayOfSpan(start, span) : null),
    ...repeat,
    ...(onlyOn && { kind: 'weekly', weekdays: onlyOn }),
  });
}

/** Three doses a day "for 5 days" are 15, also when today's first time has passed. */
function withWholeCourse(meaning: Meaning, day: Day, times: Clock[], now: LocalTime): Meaning {
  const { span, repeat, onlyOn, until, count } = meaning;
  if (!span || !('days' in span) || repeat?.kind !== 'daily' || (onlyOn ?? until ?? count))
    return meaning;
  const hasBegun = times.length > 1 && day === dayOf(now) && times[0]! < clockOf(now);
  const doses = span.days * times.length;
  return hasBegun && doses <= MAX_COUNT ? { ...meaning, span: undefined, count: doses } : meaning;
}

function ruleFor(type: EntryType, rule: HabitSchedule | null): HabitSchedule | null {
  if (type === 'habit') return rule ?? repeating('daily');
  return timesOf(rule) ? null : rule;
}

function typedTimes(
  { times, roughTimes, day, repeat }: Meaning,
  now: LocalTime,
): Clock[] | undefined {
  const [rough, another] = roughTimes ?? [];
  if (times || !rough || another || !day || repeat) return times ?? roughTimes;
  // "Tonight", said at nine, is still to come.
  const late = minutesBetween(atClock(day, rough), now);
  const soon = earlier(nextFullHour(now), atClock(day, END_OF_DAY));
  return [late >= 0 && late < DAY_PART_MINUTES ? clockOf(soon) : rough];
}

/** The first day on which what was typed is still to come. */
function firstDay(meaning: Meaning, { now, today, dayEnd }: Present, otherwise: Day): Day {
  const { day = otherwise, byWeekday, byUserDay, repeat, onlyOn } = meaning;
  const lastTime = typedTimes(meaning, now)?.at(-1);
  const passed = !!lastTime && atClock(day, lastTime) <= now;
  // The small hours of a night are on the date after its evening.
  if (meaning.day && !repeat && isAtNight(meaning) && lastTime! < DAWN && (passed || day > today))
    return addDays(day, 1);
  // "Today at 1am" is on the next date, in a day that lasts so long.
  const isLastDate = byUserDay && (today < dayOf(now) || lastTime! < dayEnd);
  const from = passed ? addDays(day, isLastDate || !meaning.day ? 1 : byWeekday ? 7 : 0) : day;
  const rule = ruleFrom({ repeat, onlyOn }, day);
  if (!rule || (rule.kind === 'monthly' && rule.interval % 12 === 0)) return rule ? day : from;
  // "Every other Tuesday" begins on the next Tuesday, whichever week that is in.
  return nextOccurrences({ ...rule, interval: 1 }, from, from, 1)[0] ?? from;
}

/** With no day given, a time before the day's end is tonight's. */
function firstDayAt(type: EntryType, time: Clock, meaning: Meaning, present: Present): Day {
  const { now, today, dayEnd } = present;
  if (time >= dayEnd) return firstDay(meaning, present, dayOf(now));
  const tonight = timeInUserDay(today, time, present);
  if (type !== 'habit') return firstDay(meaning, present, dayOf(tonight));
  // A habit goes by the user's days and not by dates.
  const untimed = { ...meaning, times: undefined, roughTimes: undefined };
  return firstDay(untimed, present, addDays(today, tonight > now ? 0 : 1));
}

function endFor(day: Day, time: Clock | undefined, chosen: Choices, meaning: Meaning): LocalTime {
  const lastDay = meaning.span && !meaning.repeat ? lastDayOfSpan(day, meaning.span) : day;
  const endDay = chosen.nights === undefined ? chosen.endDay : addDays(day, chosen.nights);
  if (!time) return atClock(endDay ?? lastDay, END_OF_DAY);
  const usual = addMinutes(atClock(lastDay, time), meaning.minutes ?? USUAL_LENGTH_MINUTES);
  const clock = chosen.endClock ?? clockOf(usual);
  // An evening that ran past midnight comes back to its own day when its end is moved before it.
  const backBeforeMidnight =
    daysBetween(lastDay, dayOf(usual)) === 1 && clockOf(usual) <= time && clock > time;
  return atClock(endDay ?? (backBeforeMidnight ? lastDay : dayOf(usual)), clock);
}

/** Fills each field from a choice, or else from the typed words, or else with its usual value. */
export function fillDraft(
  title: string,
  chosen: Choices,
  meaning: Meaning,
  present: Present,
): EntryDraft {
  const { now, today } = present;
  const type = chosen.type ?? meaning.type ?? (typedTimes(meaning, now)?.[1] ? 'reminder' : 'task');
  if (type === 'task' && (chosen.undated ?? meaning.undated)) {
    return {
      type,
      title,
      day: today,
      undated: true,
      times: [],
      end: null,
      recurrence: null,
      repeatAfter: null,
      alert: false,
      leads: [],
    };
  }
  const soon =
    meaning.day && meaning.day > today ? atClock(meaning.day, MORNING_ALERT) : nextFullHour(now);
  const givenTimes =
    chosen.times ?? typedTimes(meaning, now) ?? (meaning.span && !meaning.repeat ? [] : undefined);
  const times = timesFor(type, givenTimes, soon);
  const timed = times.length > 0;
  const day =
    chosen.day ??
    (givenTimes?.length
      ? firstDayAt(type, times.at(-1)!, meaning, present)
      : firstDay(meaning, present, timed ? dayOf(soon) : today));
  const rule =
    chosen.recurrence === undefined
      ? ruleFrom(withWholeCourse(meaning, day, times, now), day)
      : chosen.recurrence;
  const { repeatAfter = rule ? null : meaning.repeatAfter } = chosen;
  return {
    type,
    title,
    day,
    undated: false,
    times,
    end: hasEnd(type) ? endFor(day, times[0], chosen, meaning) : null,
    recurrence: ruleFor(type, rule),
    repeatAfter: (type === 'task' && repeatAfter) || null,
    // A habit has no time but that of its alert.
    alert: type === 'habit' ? timed : (chosen.alert ?? (timed || type === 'appointment')),
    leads: chosen.leads
      ? tidyAlerts(chosen.leads, !timed)
      : usualLeads(type, !timed, minutesBetween(now, atClock(day, times[0] ?? END_OF_DAY))),
  };
}

/** What the alert switch chooses. */
export function alertChoice({ type }: EntryDraft, alert: boolean): Choices {
  return type === 'habit' ? { times: alert ? [MORNING_ALERT] : [] } : { alert };
}
