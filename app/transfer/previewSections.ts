import { KINDS } from '@/app/agenda/kinds';
import type { Format } from '@/components/common/format';
import type { RowProps } from '@/components/ui/Row';
import { describeRhythm } from '@/rules/habits/wording';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading } from '@/rules/health/wording';
import { categoryOf } from '@/rules/money/categories';
import type { Expense, Income, Refund } from '@/rules/money/schema';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { dayOf } from '@/rules/time/localTime';
import { guessLayout, rolesOf } from '@/rules/transfer/csv/columns';
import type { Sheet } from '@/rules/transfer/csv/sheet';
import type { ImportPlan, Remark } from '@/rules/transfer/importPlan';
import type { PlanFigures } from '@/rules/transfer/summary';
import { shorten, TOPIC_NAMES } from '@/rules/transfer/wording';
import { countOf, joinDetails } from '@/rules/words';
import type { PendingImport } from '@/stores/transfer/importing';

type Addition = Pick<RowProps, 'title' | 'detail' | 'figure'>;

/** Its lines are written only as they come into view. */
export interface PreviewSection {
  title: string;
  size: number;
  lineAt(index: number): Addition | Remark;
}

export const UNUSED_COLUMNS = 'Columns not used';
const MAX_SHOWN = 48;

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

export function describeColumn({ columns }: Sheet, index: number): Addition {
  const { header, samples } = columns[index]!;
  return {
    title: shorten(header, MAX_SHOWN) || `Column ${index + 1}`,
    detail: shorten(joinDetails(...samples.slice(0, 2)), MAX_SHOWN) || 'Empty',
  };
}

/** What became of each column that holds anything, and what was settled about the file. */
function readingSections({ source, corrections, review }: PendingImport): PreviewSection[] {
  if (source.format !== 'table') return [];
  const { sheet } = source;
  const { kind, roles } = corrections.layout ?? guessLayout(sheet);
  const filled = [...roles.keys()].filter((i) => sheet.columns[i]!.samples.length > 0);
  const [used, unused] = [filled.filter((i) => roles[i]), filled.filter((i) => !roles[i])];
  return [
    section(UNUSED_COLUMNS, unused, (i) => describeColumn(sheet, i)),
    section('Columns used', used, (i) => ({
      ...describeColumn(sheet, i),
      figure: rolesOf(kind).get(roles[i]!)?.name,
    })),
    section('How it was read', review.settled, ({ topic, options, answer }) => ({
      title: TOPIC_NAMES[topic],
      detail: options.find(({ value }) => value === answer)?.label,
    })),
  ];
}

function moneySections(
  { rows }: ImportPlan,
  largest: PlanFigures['largest'],
  records: Records,
  format: Format,
): PreviewSection[] {
  const { expenses = [], refunds = [], incomes = [] } = rows;
  const categories = records.categories.add(rows.categories ?? []);
  function describe(row: Expense | Refund | Income): Addition {
    const name = 'categoryId' in row ? categoryOf(categories, row.categoryId).name : 'Income';
    return {
      title: row.note || name,
      detail: joinDetails(format.day(row.date), row.note && name),
      figure: `${'billId' in row ? '' : '+'}${format.money(row.amountMinor)}`,
    };
  }
  // A short file shows all its rows anyway.
  const isShort = expenses.length + refunds.length + incomes.length <= 2 * largest.length;
  return [
    section('Largest amounts', isShort ? [] : largest, describe),
    section('Expenses', expenses, describe),
    section('Refunds', refunds, describe),
    section('Income', incomes, describe),
  ];
}

export function previewSections(
  plan: ImportPlan,
  largest: PlanFigures['largest'],
  pending: PendingImport,
  format: Format,
): PreviewSection[] {
  const { rows } = plan;
  const { records } = pending;
  return [
    section('Changed on the way in', plan.adjusted, (remark) => remark),
    section('Planner', rows.plannerItems, (item) => describeItem(item, format)),
    habitSection(plan, records, format),
    ...moneySections(plan, largest, records, format),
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
    ...readingSections(pending),
  ].filter(({ size }) => size > 0);
}
