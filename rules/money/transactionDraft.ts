import * as v from 'valibot';
import { type Cycle, type CycleDraft, toCycleDraft, typedInterval } from '@/rules/bills/cycle';
import type { Day } from '@/rules/time/days';
import { formatAmount, MAX_AMOUNT_MINOR, MAX_FOREIGN_MINOR, type MoneyStyle } from './amount';
import { amountText, typedAmount } from './drafts';
import type { Amounts } from './expenses';
import { currencyCode, homeAmount, readRate } from './foreign';
import type { IncomeDetails } from './income';
import type { TransactionKind } from './ledger';
import { foreignSchema } from './schema';

export interface AmountDraft {
  /** In `currency`. */
  amountMinor: string;
  /** Null for the user's own. */
  currency: string | null;
  rate: string;
}

/** An expense, a refund or income as its form holds it. */
export interface TransactionDraft extends AmountDraft, CycleDraft {
  kind: TransactionKind;
  categoryId: string;
  date: Day;
  note: string;
  repeats: boolean;
}

export type TransactionDetails = IncomeDetails & Pick<TransactionDraft, 'kind' | 'categoryId'>;

export function rateText(rate: string | undefined, { decimalMark }: MoneyStyle): string {
  return rate?.replace('.', decimalMark) ?? '';
}

export function toTransactionDraft(
  given: Partial<TransactionDetails> & { date: Day },
  style: MoneyStyle,
): TransactionDraft {
  const {
    kind = 'expense',
    amountMinor,
    foreign,
    categoryId = '',
    date,
    note = '',
    repeat,
  } = given;
  return {
    kind,
    amountMinor: amountText(foreign?.amountMinor ?? amountMinor, style),
    currency: foreign?.currency ?? null,
    rate: rateText(foreign?.rate, style),
    categoryId,
    date,
    note,
    repeats: repeat !== undefined,
    ...toCycleDraft(repeat, date),
  };
}

/** Checks an `AmountDraft` in another currency into both of its amounts. */
export function foreignAmountSchema(style: MoneyStyle): v.GenericSchema<AmountDraft, Amounts> {
  const [least, most] = [1, MAX_AMOUNT_MINOR].map((minor) => formatAmount(minor, style));
  return v.pipe(
    v.object({
      amountMinor: typedAmount(style, MAX_FOREIGN_MINOR),
      currency: v.pipe(
        v.nullable(v.string(), ''),
        v.transform(currencyCode),
        foreignSchema.entries.currency,
      ),
      rate: v.pipe(
        v.string(),
        v.transform((text) => readRate(text, style.decimalMark)),
        v.string(`Enter a rate, such as 1${style.decimalMark}08.`),
        foreignSchema.entries.rate,
      ),
    }),
    v.transform((foreign) => ({ amountMinor: homeAmount(foreign), foreign })),
    v.forward(
      v.check(
        ({ amountMinor }) => amountMinor >= 1 && amountMinor <= MAX_AMOUNT_MINOR,
        `At this rate, the amount must come to between ${least} and ${most}.`,
      ),
      ['amountMinor'],
    ),
  );
}

/** Only the fields that the form shows for a kind are checked. */
export function transactionDraftSchema(
  style: MoneyStyle,
  amountProblem?: (details: TransactionDetails) => string | undefined,
): v.GenericSchema<unknown, TransactionDetails> {
  const atHome = v.pipe(
    v.object({ amountMinor: typedAmount(style) }),
    v.transform(({ amountMinor }): Amounts => ({ amountMinor, foreign: undefined })),
  );
  return v.lazy((input) => {
    const { kind, currency, repeats, cycle, anchorDay, date, note } = input as TransactionDraft;
    const isRegular = kind === 'income' && repeats;
    const rest = v.pipe(
      v.object({
        categoryId: v.pipe(
          v.string(),
          v.check((id) => kind === 'income' || id !== '', 'Choose a category.'),
        ),
        interval: isRegular ? typedInterval : v.fallback(typedInterval, 1),
      }),
      v.transform(({ categoryId, interval }) => {
        const repeat: Cycle | undefined = isRegular ? { cycle, interval, anchorDay } : undefined;
        return { kind, categoryId, date, note: note.trim(), repeat };
      }),
    );
    return v.pipe(
      v.intersect([currency === null ? atHome : foreignAmountSchema(style), rest]),
      v.forward(
        v.check(
          (details) => !amountProblem?.(details),
          ({ input: details }) => amountProblem!(details)!,
        ),
        ['amountMinor'],
      ),
    );
  });
}
