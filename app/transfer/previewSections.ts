import { KINDS } from '@/app/agenda/kinds';
import type { Format } from '@/components/common/format';
import type { RowProps } from '@/components/ui/Row';
import { describeRhythm } from '@/rules/habits/wording';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading } from '@/rules/health/wording';
import { categoryOf } from '@/rules/money/categories';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { dayOf } from '@/rules/time/localTime';
import type { ImportPlan, Remark } from '@/rules/transfer/importPlan';
import { countOf, joinDetails } from '@/rules/words';

type Addition = Pick<RowProps, 'title' | 'detail' | 'figure'>;

/** Its lines are written only as they come into view. */
export interface PreviewSection {
  title: string;
  size: number;
  lineAt(index: number): Addition | Remark;
}

function section<Item>(
  title: string,
  items: readonly Item[] = [],
  describe: (item: Item) => Addition | Remark,
): PreviewSection {
  return { title, size: items.length, lineAt: (index) => describe(items[index]!) };
}

function describeItem(item: PlannerItem, format: Format): Addition {
  const { type, title, start, allDay, zone, recurrence } = item;
  return {
    title,
    detail: joinDetails(
      KINDS[type].name,
      start ? (allDay ? format.nearDay(dayOf(start)) : format.time(start)) : 'No date',
      zone,
      start && recurrence && describeRecurrence(recurrence, dayOf(start), format.weekStart),
      type === 'task' && item.done && 'Done',
    ),
  };
}

/** New habits, and those already here that gain days. */
function habitSection({ rows }: ImportPlan, records: Records, format: Format): PreviewSection {
  const daysDone = new Map<string, number>();
  rows.habitChecks?.forEach(({ habitId, done, amount }) =>
    daysDone.set(habitId, (daysDone.get(habitId) ?? 0) + Number(done || !!amount)),
  );
  const extended = records.habits.all().filter(({ id }) => daysDone.has(id));
  return section('Habits', [...(rows.habits ?? []), ...extended], (habit) => ({
    title: habit.name,
    detail: joinDetails(
      describeRhythm(habit, format),
      `${countOf(daysDone.get(habit.id) ?? 0, extended.includes(habit) ? 'more day' : 'day')} ${habit.schedule.goal ? 'counted' : 'done'}`,
      habit.archived && 'Archived',
    ),
  }));
}

export function previewSections(
  plan: ImportPlan,
  records: Records,
  format: Format,
): PreviewSection[] {
  const { rows } = plan;
  const categories = records.categories.add(rows.categories ?? []);
  return [
    section('Changed on the way in', plan.adjusted, (remark) => remark),
    section('Planner', rows.plannerItems, (item) => describeItem(item, format)),
    habitSection(plan, records, format),
    section('Expenses', rows.expenses, ({ note, date, categoryId, amountMinor }) => {
      const { name } = categoryOf(categories, categoryId);
      return {
        title: note || name,
        detail: joinDetails(format.day(date), note && name),
        figure: format.money(amountMinor),
      };
    }),
    section('Readings', rows.vitals, (vital) => ({
      title: VITAL_NAMES[vital.type],
      detail: joinDetails(
        format.time(vital.at),
        !!vital.pulse && `Pulse ${vital.pulse}`,
        vital.context,
      ),
      figure: formatReading(vital, format.decimalMark),
    })),
    section('Left out', plan.leftOut, (remark) => remark),
    section('New categories', rows.categories, ({ name }) => ({ title: name })),
  ].filter(({ size }) => size > 0);
}
