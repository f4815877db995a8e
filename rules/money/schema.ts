import * as v from 'valibot';
import { SWATCHES } from '@/constants/palettes';
import { cycleSchema } from '@/rules/bills/cycle';
import {
  dayField,
  idField,
  MAX_TITLE_LENGTH,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';
import { MAX_AMOUNT_MINOR, MAX_FOREIGN_MINOR } from './amount';

const amountField = wholeNumber(1, MAX_AMOUNT_MINOR);

/** What was paid in another currency. Totals use the home amount beside it. */
export const foreignSchema = v.object({
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Enter three letters, such as EUR.')),
  amountMinor: wholeNumber(1, MAX_FOREIGN_MINOR),
  /** What one unit of it cost at home. It is text, so that it never passes through a float. */
  rate: v.pipe(v.string(), v.regex(/^\d{1,9}(\.\d{1,10})?$/, 'This rate has too many digits.')),
});

const paymentFields = {
  id: idField,
  amountMinor: amountField,
  note: v.string(),
  foreign: v.optional(foreignSchema),
};

export const expenseSchema = v.object({
  ...paymentFields,
  categoryId: idField,
  date: dayField,
  billId: v.nullable(v.string()),
});

export const refundSchema = v.object({
  ...paymentFields,
  categoryId: idField,
  date: dayField,
  /** The expense that it was started from. */
  expenseId: v.nullable(v.string()),
});

export const incomeSchema = v.object({
  ...paymentFields,
  date: dayField,
  regularIncomeId: v.nullable(v.string()),
  /** The app logged it when this day came, and so takes it back if the clock was wrong. */
  payday: v.optional(dayField),
});

/** A salary or the like, which logs itself as income on each payday. */
export const regularIncomeSchema = v.object({
  ...paymentFields,
  ...cycleSchema.entries,
  startsOn: dayField,
  /** No payday up to this day is logged again. */
  loggedUntil: v.optional(dayField),
});

/** A category's limit, or the budget. In `pastLimits`, no schedule means months without one. */
export const limitSchema = v.object({
  monthlyLimitMinor: v.optional(amountField),
  pastLimits: pastSchedulesField(v.object({ monthlyLimitMinor: amountField })),
});

export const categorySchema = v.object({
  id: idField,
  name: requiredText('name', MAX_TITLE_LENGTH),
  color: v.string(),
  order: v.number(),
  icon: v.optional(v.string()),
  ...limitSchema.entries,
});

export type Foreign = v.InferOutput<typeof foreignSchema>;
export type Expense = v.InferOutput<typeof expenseSchema>;
export type Refund = v.InferOutput<typeof refundSchema>;
export type Income = v.InferOutput<typeof incomeSchema>;
export type RegularIncome = v.InferOutput<typeof regularIncomeSchema>;
export type Limit = v.InferOutput<typeof limitSchema>;
export type Category = v.InferOutput<typeof categorySchema>;

export const OTHER_CATEGORY_ID = 'other';

/** As a new install has it. */
export const OTHER_CATEGORY: Category = {
  id: OTHER_CATEGORY_ID,
  name: 'Other',
  color: SWATCHES.grey.light,
  order: 5,
};

export const FIRST_CATEGORIES: Category[] = [
  { id: 'food', name: 'Food', color: SWATCHES.teal.light, order: 0 },
  { id: 'transport', name: 'Transport', color: SWATCHES.pink.light, order: 1 },
  { id: 'housing', name: 'Housing', color: SWATCHES.violet.light, order: 2 },
  { id: 'health', name: 'Health', color: SWATCHES.orange.light, order: 3 },
  { id: 'shopping', name: 'Shopping', color: SWATCHES.green.light, order: 4 },
  OTHER_CATEGORY,
];
