import * as v from 'valibot';
import { formatAmount, type MoneyStyle, readAmount } from './amount';
import type { CategoryDetails } from './categories';
import { plainWords } from './expenses';
import { type Category, categorySchema } from './schema';

/** A form's amount: typed as text, and checked into minor units. */
export function typedAmount(style: MoneyStyle, max?: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const reading = readAmount(dataset.value, style.decimalMark, style.currencySymbol, max);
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

/** An amount that may be left empty. */
export function typedLimit(style: MoneyStyle): v.GenericSchema<string, number | undefined> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || undefined),
    v.optional(typedAmount(style)),
  );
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
    monthlyLimitMinor: typedLimit(style),
  });
}
