import * as v from 'valibot';
import { dayField } from '@/rules/records/fields';
import { formatAmount, type MoneyStyle, readAmount } from './amount';
import type { CategoryDetails } from './categories';
import { type ExpenseDetails, plainWords } from './expenses';
import { type Category, categorySchema } from './schema';

/** A form's amount: typed as text, and checked into minor units. */
export function typedAmount(style: MoneyStyle): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const reading = readAmount(dataset.value, style.decimalMark, style.currencySymbol);
      if (reading.error === undefined) return reading.minor;
      addIssue({ message: reading.error });
      return NEVER;
    }),
  );
}

/** What an amount field starts with. */
export function amountText(minor: number | undefined, { decimalMark }: MoneyStyle): string {
  return minor === undefined ? '' : formatAmount(minor, { currencySymbol: '', decimalMark });
}

export function expenseDraftSchema(style: MoneyStyle): v.GenericSchema<unknown, ExpenseDetails> {
  return v.object({
    amountMinor: typedAmount(style),
    categoryId: v.pipe(v.string(), v.nonEmpty('Choose a category.')),
    date: dayField,
    note: v.pipe(v.string(), v.trim()),
  });
}

export function categoryDraftSchema(
  others: readonly Category[],
  style: MoneyStyle,
): v.GenericSchema<unknown, CategoryDetails> {
  const taken = new Set(others.map(({ name }) => plainWords(name)));
  return v.object({
    name: v.pipe(
      categorySchema.entries.name,
      v.check((name) => !taken.has(plainWords(name)), 'Another category has this name.'),
    ),
    color: v.string(),
    icon: v.string(),
    monthlyLimitMinor: v.pipe(
      v.string(),
      v.transform((text) => text.trim() || undefined),
      v.optional(typedAmount(style)),
    ),
  });
}
