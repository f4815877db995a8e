import type * as v from 'valibot';
import {
  type AnsweredAlert,
  answeredAlertSchema,
  isItemMark,
  isReminderMark,
  type Occurrence,
  occurrenceKey,
  type OccurrenceMark,
  occurrenceMarkSchema,
  slotKey,
  type Snooze,
  snoozeSchema,
} from '@/rules/agenda/schema';
import {
  type Attachment,
  attachmentKey,
  attachmentSchema,
  OWNER_KINDS,
  TARGET_KINDS,
} from '@/rules/attachments/schema';
import { type Bill, type BillPayment, billPaymentSchema, billSchema } from '@/rules/bills/schema';
import {
  type DeletedImport,
  deletedImportSchema,
  type Deletion,
  deletionSchema,
} from '@/rules/deleted/schema';
import { documentSchema, type StoredDocument } from '@/rules/documents/schema';
import { type Habit, type HabitCheck, habitCheckSchema, habitSchema } from '@/rules/habits/schema';
import { type LabSummary, labSummarySchema, type Vital, vitalSchema } from '@/rules/health/schema';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading, labText } from '@/rules/health/wording';
import { bareAmount } from '@/rules/money/amount';
import {
  type Category,
  categorySchema,
  type Expense,
  expenseSchema,
  type Income,
  incomeSchema,
  OTHER_CATEGORY_ID,
  type Refund,
  refundSchema,
  type RegularIncome,
  regularIncomeSchema,
} from '@/rules/money/schema';
import { noteText } from '@/rules/notes/overview';
import { type Note, noteSchema } from '@/rules/notes/schema';
import { type PlannerItem, plannerItemSchema } from '@/rules/planner/schema';
import { itemDetails } from '@/rules/planner/steps';
import { type Reminder, reminderSchema } from '@/rules/reminders/schema';
import { dayOf } from '@/rules/time/localTime';
import {
  byDays,
  byMonth,
  byMonthInKey,
  byOwner,
  inOnePart,
  scattered,
  type TableLayout,
} from './layouts';
import type { Table } from './table';

interface Rows {
  plannerItems: PlannerItem;
  reminders: Reminder;
  habits: Habit;
  habitChecks: HabitCheck;
  bills: Bill;
  notes: Note;
  documents: StoredDocument;
  attachments: Attachment;
  vitals: Vital;
  labSummaries: LabSummary;
  expenses: Expense;
  refunds: Refund;
  incomes: Income;
  regularIncomes: RegularIncome;
  categories: Category;
  billPayments: BillPayment;
  occurrenceMarks: OccurrenceMark;
  snoozes: Snooze;
  answeredAlerts: AnsweredAlert;
  deletedImports: DeletedImport;
  deletions: Deletion;
}

export type CollectionName = keyof Rows;
export type RowOf<Name extends CollectionName> = Rows[Name];

/** A field that holds another record's id. */
export interface Reference<Row> {
  field: keyof Row & string;
  to: CollectionName;
  /** For a field that names one of several collections: whether this row means `to`. */
  when?(row: Row): boolean;
  /** When that record is deleted, the row goes with it, or the field gets another value. */
  onDelete: 'cascade' | { set: string | null };
}

export interface Collection<Row> {
  /** What the user calls these records. */
  label: string;
  schema: v.GenericSchema<unknown, Row>;
  layout: TableLayout<Row>;
  /** A file from another program need not hold an optional collection. */
  inBackups: 'required' | 'optional' | 'never';
  affectsAlerts: boolean;
  /** The words that find a row, and the date by which results are ordered. */
  search: { texts(row: Row, categories: Table<Category>): string[]; date(row: Row): string } | null;
  references: Reference<Row>[];
  /**
   * For a record with a schedule. Its family is the rows that give the same value and whatever is
   * deleted with them; they make sense only together, so Undo never mixes their versions.
   */
  familyOf?(row: Row): string;
}

export const COLLECTION_OF_SOURCE = {
  item: 'plannerItems',
  reminder: 'reminders',
  habit: 'habits',
  bill: 'bills',
  expiry: 'documents',
  cancelBy: 'bills',
  refill: 'reminders',
} as const satisfies Record<Occurrence['source'], CollectionName>;

function idOf(row: { id: string }): string {
  return row.id;
}

function amountWords({ amountMinor, foreign }: Pick<Expense, 'amountMinor' | 'foreign'>): string {
  const home = bareAmount(amountMinor, '.');
  return foreign ? `${home} ${bareAmount(foreign.amountMinor, '.')} ${foreign.currency}` : home;
}

function readingTexts(vital: Vital): string[] {
  const { type, pulse = '', context } = vital;
  const figure = formatReading(vital, '.').replace(' / ', '/');
  return [VITAL_NAMES[type], type, figure, `${pulse}`, context];
}

function spendingTexts(row: Expense | Refund, categories: Table<Category>): string[] {
  const category = categories.get(row.categoryId) ?? categories.get(OTHER_CATEGORY_ID);
  return [row.note, category?.name ?? '', amountWords(row)];
}

function linkEnd(end: 'owner' | 'target', to: CollectionName): Reference<Attachment> {
  return { field: `${end}Id`, to, when: (link) => link[`${end}Kind`] === to, onDelete: 'cascade' };
}

/** In the order in which search shows its results. */
const DECLARED = {
  plannerItems: {
    label: 'Planner items',
    schema: plannerItemSchema,
    layout: byDays<PlannerItem>(({ start, end, recurrence, pauses }) => {
      if (!start) return 'undated';
      if (recurrence) return 'ongoing';
      // Time away bears on streaks and counts for good.
      return pauses ? 'away' : { from: dayOf(start), to: dayOf(end ?? start) };
    }),
    inBackups: 'required',
    affectsAlerts: true,
    search: {
      texts: (item) => [item.title, itemDetails(item)],
      date: ({ start, createdAt }) => start ?? createdAt,
    },
    references: [{ field: 'reminderId', to: 'reminders', onDelete: { set: null } }],
    familyOf: ({ id, seriesId }) => seriesId ?? id,
  },
  reminders: {
    label: 'Reminders',
    schema: reminderSchema,
    layout: byDays<Reminder>(({ at, recurrence, pastSchedules, dose }) =>
      recurrence || pastSchedules || dose ? 'ongoing' : { from: dayOf(at), to: dayOf(at) },
    ),
    inBackups: 'required',
    affectsAlerts: true,
    search: {
      texts: (reminder) =>
        [reminder, ...(reminder.pastTitles ?? [])].map(({ title }) => title).concat(reminder.note),
      date: ({ at }) => at,
    },
    references: [],
    familyOf: idOf,
  },
  habits: {
    label: 'Habits',
    schema: habitSchema,
    layout: inOnePart(idOf),
    inBackups: 'required',
    affectsAlerts: true,
    search: { texts: ({ name }) => [name], date: ({ createdAt }) => createdAt },
    references: [],
    familyOf: idOf,
  },
  habitChecks: {
    label: 'Habit checks',
    schema: habitCheckSchema,
    layout: byMonthInKey<HabitCheck>(({ date, habitId }) => slotKey(date, habitId)),
    inBackups: 'required',
    affectsAlerts: true,
    search: { texts: ({ note }) => (note ? [note] : []), date: ({ date }) => date },
    references: [{ field: 'habitId', to: 'habits', onDelete: 'cascade' }],
  },
  bills: {
    label: 'Bills',
    schema: billSchema,
    layout: inOnePart(idOf),
    inBackups: 'required',
    affectsAlerts: true,
    search: {
      texts: ({ name, amountMinor }) => [name, bareAmount(amountMinor, '.')],
      date: ({ nextDue }) => nextDue,
    },
    references: [{ field: 'categoryId', to: 'categories', onDelete: { set: OTHER_CATEGORY_ID } }],
    familyOf: idOf,
  },
  notes: {
    label: 'Notes',
    schema: noteSchema,
    layout: scattered(),
    inBackups: 'required',
    affectsAlerts: false,
    search: { texts: (note) => [noteText(note)], date: ({ updatedAt }) => updatedAt },
    references: [],
  },
  documents: {
    label: 'Documents',
    schema: documentSchema,
    layout: scattered(),
    inBackups: 'required',
    affectsAlerts: true,
    search: { texts: ({ name }) => [name], date: ({ addedAt }) => addedAt },
    references: [],
  },
  attachments: {
    label: 'Attachments',
    schema: attachmentSchema,
    layout: byOwner(attachmentKey),
    inBackups: 'optional',
    affectsAlerts: false,
    search: null,
    references: [
      ...OWNER_KINDS.map((to) => linkEnd('owner', to)),
      ...TARGET_KINDS.map((to) => linkEnd('target', to)),
    ],
  },
  vitals: {
    label: 'Vitals',
    schema: vitalSchema,
    layout: byMonth<Vital>(({ at }) => dayOf(at)),
    inBackups: 'required',
    affectsAlerts: false,
    search: { texts: readingTexts, date: ({ at }) => at },
    references: [],
  },
  labSummaries: {
    label: 'Lab summaries',
    schema: labSummarySchema,
    layout: scattered(),
    inBackups: 'required',
    affectsAlerts: false,
    search: { texts: (lab) => [lab.title, labText(lab)], date: ({ date }) => date },
    references: [{ field: 'documentId', to: 'documents', onDelete: { set: null } }],
  },
  expenses: {
    label: 'Expenses',
    schema: expenseSchema,
    layout: byMonth<Expense>(({ date }) => date),
    inBackups: 'required',
    affectsAlerts: false,
    search: { texts: spendingTexts, date: ({ date }) => date },
    references: [
      { field: 'categoryId', to: 'categories', onDelete: { set: OTHER_CATEGORY_ID } },
      // The money was spent, whatever becomes of the bill.
      { field: 'billId', to: 'bills', onDelete: { set: null } },
    ],
  },
  refunds: {
    label: 'Refunds',
    schema: refundSchema,
    layout: byMonth<Refund>(({ date }) => date),
    inBackups: 'optional',
    affectsAlerts: false,
    search: {
      texts: (refund, categories) => [...spendingTexts(refund, categories), 'refund'],
      date: ({ date }) => date,
    },
    references: [
      { field: 'categoryId', to: 'categories', onDelete: { set: OTHER_CATEGORY_ID } },
      { field: 'expenseId', to: 'expenses', onDelete: { set: null } },
    ],
  },
  incomes: {
    label: 'Income',
    schema: incomeSchema,
    layout: byMonth<Income>(({ date }) => date),
    inBackups: 'optional',
    affectsAlerts: false,
    search: {
      texts: (income) => [income.note, 'income', amountWords(income)],
      date: ({ date }) => date,
    },
    references: [{ field: 'regularIncomeId', to: 'regularIncomes', onDelete: { set: null } }],
  },
  regularIncomes: {
    label: 'Regular income',
    schema: regularIncomeSchema,
    layout: inOnePart(idOf),
    inBackups: 'optional',
    affectsAlerts: false,
    search: null,
    references: [],
  },
  categories: {
    label: 'Categories',
    schema: categorySchema,
    layout: inOnePart(idOf),
    inBackups: 'required',
    affectsAlerts: false,
    search: null,
    references: [],
  },
  billPayments: {
    label: 'Bill payments',
    schema: billPaymentSchema,
    layout: byMonth<BillPayment>(({ due }) => due),
    inBackups: 'optional',
    affectsAlerts: true,
    search: null,
    references: [
      { field: 'billId', to: 'bills', onDelete: 'cascade' },
      { field: 'expenseId', to: 'expenses', onDelete: { set: null } },
    ],
    // A date is paid once, so Undo must not put a payment back beside a newer one.
    familyOf: ({ due, billId }) => slotKey(due, billId),
  },
  occurrenceMarks: {
    label: 'Ticks and skips',
    schema: occurrenceMarkSchema,
    layout: byMonthInKey<OccurrenceMark>(({ slot, ownerId }) => slotKey(slot, ownerId)),
    inBackups: 'optional',
    affectsAlerts: true,
    search: null,
    references: [
      { field: 'ownerId', to: 'reminders', when: isReminderMark, onDelete: 'cascade' },
      {
        field: 'ownerId',
        to: 'plannerItems',
        when: isItemMark,
        onDelete: 'cascade',
      },
      { field: 'vitalId', to: 'vitals', when: ({ byHand }) => !!byHand, onDelete: { set: null } },
      { field: 'vitalId', to: 'vitals', when: ({ byHand }) => !byHand, onDelete: 'cascade' },
    ],
  },
  snoozes: {
    label: 'Snoozes',
    schema: snoozeSchema,
    layout: inOnePart<Snooze>(occurrenceKey),
    inBackups: 'optional',
    affectsAlerts: true,
    search: null,
    references: Object.entries(COLLECTION_OF_SOURCE).map(([source, to]): Reference<Snooze> => ({
      field: 'id',
      to,
      when: (snooze) => snooze.source === source,
      onDelete: 'cascade',
    })),
  },
  answeredAlerts: {
    label: 'Answered alerts',
    schema: answeredAlertSchema,
    layout: inOnePart(idOf),
    inBackups: 'optional',
    affectsAlerts: false,
    search: null,
    references: [],
  },
  deletedImports: {
    label: 'Deleted imports',
    schema: deletedImportSchema,
    layout: inOnePart(idOf),
    inBackups: 'optional',
    affectsAlerts: false,
    search: null,
    references: [],
  },
  deletions: {
    label: 'Recently deleted',
    schema: deletionSchema,
    layout: scattered(),
    inBackups: 'never',
    affectsAlerts: false,
    search: null,
    references: [],
  },
} satisfies { [Name in CollectionName]: Collection<Rows[Name]> };

export const COLLECTIONS: { [Name in CollectionName]: Collection<Rows[Name]> } = DECLARED;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export const BACKED_UP_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => COLLECTIONS[name].inBackups !== 'never',
);

/** The names of the collections that are declared with these values. */
export type CollectionWith<Values> = {
  [Name in CollectionName]: (typeof DECLARED)[Name] extends Values ? Name : never;
}[CollectionName];

/** A row, for code that treats all collections alike. */
export type AnyRow = Record<string, unknown>;

export function collectionOf(name: CollectionName): Collection<AnyRow> {
  return COLLECTIONS[name] as unknown as Collection<AnyRow>;
}
