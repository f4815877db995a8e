import type { Format } from '@/components/common/format';
import type { SectionTitleProps } from '@/components/ui/SectionTitle';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { type Occurrence, occurrenceKey } from '@/rules/agenda/schema';
import { progressOf, type TodayAgenda } from '@/rules/agenda/today';
import { SOON_DAYS } from '@/rules/bills/dueSoon';
import type { PlannerItem } from '@/rules/planner/schema';

type EntrySection = Exclude<keyof TodayAgenda, 'undated'>;

export type TodayLine = { key: string } & (
  | { type: 'title'; heading: SectionTitleProps }
  | { type: EntrySection; entry: AgendaEntry }
  | { type: 'moveAll'; occurrences: Occurrence[] }
  | { type: 'fold'; count: number; open: boolean }
  | { type: 'undated'; task: PlannerItem }
);

/** Today's sections as one flat list. */
export function todayLines(agenda: TodayAgenda, showUndated: boolean, format: Format): TodayLine[] {
  function section(type: EntrySection, heading: SectionTitleProps): TodayLine[] {
    const rows = agenda[type].map((entry) => ({
      key: occurrenceKey(entry.occurrence),
      type,
      entry,
    }));
    return rows.length > 0 ? [{ key: type, type: 'title', heading }, ...rows] : [];
  }
  const { overdue, schedule, bills, undated } = agenda;
  const stillOverdue = overdue.filter(({ state }) => state === 'open').length;
  const occurrences = overdue
    .filter(({ state, repeats }) => state === 'open' && !repeats)
    .map(({ occurrence }) => occurrence);
  const moveAll: TodayLine[] =
    occurrences.length > 1 ? [{ key: 'moveAll', type: 'moveAll', occurrences }] : [];
  const habits = progressOf(agenda.habits);
  const toPay = bills.reduce(
    (sum, { state, amountMinor = 0 }) => sum + (state === 'open' ? amountMinor : 0),
    0,
  );
  const lines = [
    ...section(
      'overdue',
      stillOverdue > 0
        ? { title: 'Overdue', note: `${stillOverdue}`, tone: 'bad' }
        : { title: 'Caught up' },
    ),
    ...moveAll,
    ...section('schedule', { title: 'Schedule', note: `${schedule.length}` }),
    ...section('habits', { title: 'Habits', note: `${habits.done} of ${habits.total}` }),
    ...section('bills', {
      title: `Bills due in ${SOON_DAYS} days`,
      note: toPay > 0 ? format.money(toPay) : 'All paid',
    }),
  ];
  if (undated.length > 0)
    lines.push({ key: 'fold', type: 'fold', count: undated.length, open: showUndated });
  return showUndated
    ? lines.concat(undated.map((task) => ({ key: task.id, type: 'undated', task })))
    : lines;
}
