import * as v from 'valibot';
import { SWATCHES } from '@/constants/palettes';
import {
  dayField,
  idField,
  MAX_TITLE_LENGTH,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';
import { MAX_AMOUNT_MINOR } from './amount';

const amountField = wholeNumber(1, MAX_AMOUNT_MINOR);

export const expenseSchema = v.object({
  id: idField,
  amountMinor: amountField,
  categoryId: idField,
  date: dayField,
  note: v.string(),
  billId: v.nullable(v.string()),
});

export const categorySchema = v.object({
  id: idField,
  name: requiredText('name', MAX_TITLE_LENGTH),
  color: v.string(),
  order: v.number(),
  icon: v.optional(v.string()),
  monthlyLimitMinor: v.optional(amountField),
});

export type Expense = v.InferOutput<typeof expenseSchema>;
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
