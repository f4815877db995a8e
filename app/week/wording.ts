import type { Format } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Progress } from '@/rules/agenda/today';
import { keepsItself } from '@/rules/habits/kinds';
import type { HabitDay } from '@/rules/habits/overview';
import type { Average } from '@/rules/health/averages';
import { VITAL_NAMES } from '@/rules/health/units';
import { lastDayOf } from '@/rules/planner/occurrences';
import { headingOf } from '@/rules/planner/periods';
import { type Period, yearOf } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { countOf, joinDetails } from '@/rules/words';

/** "4–10 Jan", with the year if the week ends in another one. */
export function describeWeek({ to }: Period, { weekStart, today }: Format): string {
  const { title } = headingOf('week', to, weekStart, false);
  return yearOf(to) === yearOf(today) ? title : `${title} ${yearOf(to)}`;
}

export function describeProgress({ done, total }: Progress): string {
  return `${done} of ${total}`;
}

/** What is avoided or limited is never due, so its days are kept and not done. */
export function describeHabitWeek(days: HabitDay[], progress: Progress): string {
  const unticked = days.filter(({ schedule }) => keepsItself(schedule));
  if (progress.total > 0) return `${describeProgress(progress)} done`;
  if (unticked.length === 0) return 'nothing due';
  return `${countOf(unticked.filter(({ state }) => state === 'done').length, 'day')} kept`;
}

export function nameAverage({ average: { type }, of }: Average): string {
  return type === 'sleep' ? 'Sleep a day' : joinDetails(VITAL_NAMES[type], of);
}

/** For a row under no day's heading: "Thu 14 Jan · 10:00", or "Thu 21 Jan – Sun 24 Jan". */
export function describeDate(entry: AgendaEntry, format: Format): string {
  const [first, last] = [dayOf(entry.start), lastDayOf(entry)];
  if (first !== last) return `${format.day(first)} – ${format.day(last)}`;
  return joinDetails(format.day(first), !entry.allDay && format.clock(clockOf(entry.start)));
}
