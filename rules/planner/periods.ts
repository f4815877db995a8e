import {
  addDays,
  addMonths,
  dateOf,
  type Day,
  dayInMonth,
  earlier,
  endOfMonth,
  later,
  makeDay,
  monthOf,
  type Period,
  startOfMonth,
  startOfWeek,
} from '@/rules/time/days';
import { formatDayAs } from '@/rules/time/wording';

export const PLANNER_VIEWS = ['day', 'week', 'month', 'list'] as const;
export type PlannerView = (typeof PLANNER_VIEWS)[number];
/** The views that turn pages. */
export type CalendarView = Exclude<PlannerView, 'list'>;

// A year inside the days that can be written, so that no page runs over their edge.
const FIRST_SHOWN = makeDay(1001, 1, 1);
const LAST_SHOWN = makeDay(9997, 12, 31);

export function nearestShownDay(day: Day): Day {
  return earlier(later(day, FIRST_SHOWN), LAST_SHOWN);
}

/** The days that a view shows around `day`. A month is filled out to whole weeks. */
export function periodOf(view: CalendarView, day: Day, weekStart: number): Period {
  if (view === 'day') return { from: day, to: day };

  const [first, last] = view === 'week' ? [day, day] : [startOfMonth(day), endOfMonth(day)];
  return { from: startOfWeek(first, weekStart), to: addDays(startOfWeek(last, weekStart), 6) };
}

export function dayAfterPaging(view: CalendarView, day: Day, pages: number): Day {
  if (view === 'month') return dayInMonth(addMonths(monthOf(day), pages), dateOf(day));
  return addDays(day, view === 'week' ? pages * 7 : pages);
}

interface Heading {
  eyebrow: string;
  title: string;
}

function weekHeading({ from, to }: Period, brief: boolean): Heading {
  const oneMonth = monthOf(from) === monthOf(to);
  if (brief) {
    const months = oneMonth ? '' : `${formatDayAs(from, 'MMM')}–`;
    return {
      eyebrow: months + formatDayAs(to, 'MMM yyyy'),
      title: `${dateOf(from)}–${dateOf(to)}`,
    };
  }
  return {
    eyebrow: [...new Set([from, to].map((day) => formatDayAs(day, 'yyyy')))].join('–'),
    title: `${formatDayAs(from, oneMonth ? 'd' : 'd MMM')}–${formatDayAs(to, 'd MMM')}`,
  };
}

/** `brief` is for narrow screens, where a long title would push the arrows about. */
export function headingOf(
  view: CalendarView,
  day: Day,
  weekStart: number,
  brief: boolean,
): Heading {
  if (view === 'week') return weekHeading(periodOf(view, day, weekStart), brief);
  const [weekday, month] = brief ? ['EEE', 'MMM'] : ['EEEE', 'MMMM'];
  const [eyebrow, title] = view === 'day' ? [`${month} yyyy`, `${weekday} d`] : ['yyyy', month];
  return { eyebrow: formatDayAs(day, eyebrow), title: formatDayAs(day, title) };
}
