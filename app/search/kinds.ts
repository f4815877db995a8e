import { KINDS } from '@/app/agenda/kinds';
import type { Format } from '@/components/common/format';
import {
  Banknote,
  FileText,
  FlaskConical,
  HeartPulse,
  ListChecks,
  NotebookPen,
  Undo2,
  Wallet,
} from '@/components/icons/glyphs';
import type { Glyph } from '@/components/icons/Icon';
import { describeRhythm } from '@/rules/habits/wording';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading, labText } from '@/rules/health/wording';
import { describeSchedule } from '@/rules/medicines/wording';
import { categoryOf } from '@/rules/money/categories';
import type { Expense, Refund } from '@/rules/money/schema';
import { noteHeading, noteText } from '@/rules/notes/overview';
import { isDated, itemEntry } from '@/rules/planner/occurrences';
import type { PlannerItem } from '@/rules/planner/schema';
import { slotToEdit } from '@/rules/planner/scope';
import { itemDetails } from '@/rules/planner/steps';
import type { RowOf } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { describeRecurrence } from '@/rules/recurrence/describe';
import type { SearchKind } from '@/rules/search/search';
import { dayOf } from '@/rules/time/localTime';
import { dayOfTimestamp, type Moment } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';

interface Viewpoint {
  format: Format;
  records: Records;
  now: Moment;
}

interface Description {
  icon: Glyph;
  title: string;
  when: string;
  /** The record's other text, from which a matching passage is shown. */
  body?: string;
  figure?: string;
  badge?: string | false;
}

interface ResultKind<Row> {
  name: string;
  route:
    | 'ItemEditor'
    | 'ReminderEditor'
    | 'HabitDetail'
    | 'HabitDay'
    | 'BillDetail'
    | 'NoteEditor'
    | 'DocumentView'
    | 'VitalForm'
    | 'LabForm'
    | 'ExpenseForm';
  describe(row: Row, viewpoint: Viewpoint): Description;
}

function whenOfItem(item: PlannerItem, { format, records, now }: Viewpoint): string {
  if (!isDated(item)) return 'No date';
  const { day, start } = itemEntry(
    records,
    item,
    slotToEdit(item, undefined, format.today),
    now.zone,
  );
  return joinDetails(
    item.allDay ? format.nearDay(day) : format.time(start),
    item.recurrence && describeRecurrence(item.recurrence, dayOf(item.start), format.weekStart),
  );
}

function whenOfTimestamp(timestamp: string, { format, now }: Viewpoint): string {
  return format.nearDay(dayOfTimestamp(timestamp, now));
}

function describeSpending(row: Expense | Refund, { format, records }: Viewpoint): Description {
  const category = categoryOf(records.categories, row.categoryId).name;
  return {
    icon: Wallet,
    title: row.note || category,
    when: format.nearDay(row.date),
    body: category,
    figure: format.money(row.amountMinor),
  };
}

export const RESULT_KINDS: { [Kind in SearchKind]: ResultKind<RowOf<Kind>> } = {
  plannerItems: {
    name: 'Planner',
    route: 'ItemEditor',
    describe: (item, viewpoint) => ({
      icon: KINDS[item.type].icon,
      title: item.title,
      when: whenOfItem(item, viewpoint),
      body: itemDetails(item),
      badge: item.done && 'Done',
    }),
  },
  reminders: {
    name: 'Reminders',
    route: 'ReminderEditor',
    describe: (reminder, { format, records }) => ({
      icon: KINDS.reminder.icon,
      title: reminder.title,
      when: describeSchedule(records, reminder, format),
      body: [
        reminder.note,
        ...(reminder.pastTitles ?? []).map(({ title }) => `Formerly ${title}`),
      ].join('\n'),
      badge: !reminder.active && 'Paused',
    }),
  },
  habits: {
    name: 'Habits',
    route: 'HabitDetail',
    describe: (habit, { format }) => ({
      icon: KINDS.habit.icon,
      title: habit.name,
      when: describeRhythm(habit, format),
      badge: habit.archived && 'Archived',
    }),
  },
  habitChecks: {
    name: 'Habit notes',
    route: 'HabitDay',
    describe: ({ habitId, date, note }, { format, records }) => ({
      icon: KINDS.habit.icon,
      title: records.habits.get(habitId)?.name ?? KINDS.habit.name,
      when: format.nearDay(date),
      body: note,
    }),
  },
  bills: {
    name: 'Bills & Memberships',
    route: 'BillDetail',
    describe: (bill, { format }) => ({
      icon: KINDS.bill.icon,
      title: bill.name,
      when: bill.active ? `Due ${format.day(bill.nextDue)}` : 'Paused',
      figure: format.money(bill.amountMinor),
    }),
  },
  notes: {
    name: 'Notes & Lists',
    route: 'NoteEditor',
    describe: (note, viewpoint) => ({
      icon: note.kind === 'checklist' ? ListChecks : NotebookPen,
      title: noteHeading(note),
      when: whenOfTimestamp(note.updatedAt, viewpoint),
      body: noteText(note),
    }),
  },
  documents: {
    name: 'Documents',
    route: 'DocumentView',
    describe: ({ name, addedAt }, viewpoint) => ({
      icon: FileText,
      title: name,
      when: whenOfTimestamp(addedAt, viewpoint),
    }),
  },
  vitals: {
    name: 'Readings',
    route: 'VitalForm',
    describe: (vital, { format }) => ({
      icon: HeartPulse,
      title: VITAL_NAMES[vital.type],
      when: format.time(vital.at),
      body: joinDetails(vital.context, vital.pulse !== undefined && `pulse ${vital.pulse}`),
      figure: formatReading(vital, format.decimalMark),
    }),
  },
  labSummaries: {
    name: 'Lab summaries',
    route: 'LabForm',
    describe: (lab, { format }) => ({
      icon: FlaskConical,
      title: lab.title,
      when: format.nearDay(lab.date),
      body: labText(lab, format.decimalMark),
    }),
  },
  expenses: {
    name: 'Expenses',
    route: 'ExpenseForm',
    describe: describeSpending,
  },
  refunds: {
    name: 'Refunds',
    route: 'ExpenseForm',
    describe(refund, viewpoint) {
      const description = describeSpending(refund, viewpoint);
      return { ...description, icon: Undo2, figure: `+${description.figure}` };
    },
  },
  incomes: {
    name: 'Income',
    route: 'ExpenseForm',
    describe: ({ note, date, amountMinor }, { format }) => ({
      icon: Banknote,
      title: note || 'Income',
      when: format.nearDay(date),
      figure: `+${format.money(amountMinor)}`,
    }),
  },
};
