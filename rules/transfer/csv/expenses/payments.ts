import { is } from 'valibot';
import { memoizeForGood } from '@/rules/memoize';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { currencyName } from '@/rules/money/currency';
import { currencyCode, homeAmount } from '@/rules/money/foreign';
import { type Expense, foreignSchema } from '@/rules/money/schema';
import { type Steps, within } from '@/rules/steps';
import { dayOf, START_OF_DAY } from '@/rules/time/localTime';
import { type Dated, timeIn } from '@/rules/transfer/csv/dates';
import { type AmountReader, settleAmounts, splitNumber } from '@/rules/transfer/csv/numbers';
import type { Line } from '@/rules/transfer/csv/parse';
import type { Cell, SheetReader } from '@/rules/transfer/csv/reader';
import { quote } from '@/rules/transfer/wording';
import { currencyInHeader, isCurrency } from './currencies';
import { createKindReader, type RowKind, WHY_LEFT_OUT } from './kinds';

/** A row of money, whose kind may depend on what the whole file shows. */
export interface Payment extends RowKind, Omit<Expense, 'id' | 'categoryId' | 'billId'> {
  line: Line;
  /** The amount's cell. */
  text: string;
  /** The amount in that cell, before any fee. */
  statedMinor: number;
  sign: '-' | '+' | '';
  currency: string;
}

const DEBIT_OR_CREDIT = /\b(dr|db|cr)\b\.?/i;

/** Statements fill the column that a row does not use with zero. */
function amountCell(reader: SheetReader, line: Line): Cell | undefined {
  const cells = reader.cells(line, 'debit', 'credit', 'amount');
  return cells.find(({ text }) => /[1-9]|^[^0]*$/.test(text)) ?? cells[0];
}

/** A row's fee as it is written, unless that is zero. */
export function feeOf(reader: SheetReader, line: Line): string | undefined {
  return reader.cells(line, 'fee').find(({ text }) => /[1-9]/.test(text))?.text;
}

/** `hasMinus` says whether signs tell rows apart, which even an unreadable amount can show. */
export function* readPayments(
  reader: SheetReader,
  ownSymbol: string,
  zone: string,
): Steps<{ payments: Payment[]; hasMinus: boolean; readAmount: AmountReader }> {
  const payments: Payment[] = [];
  let hasMinus = false;
  const textOf = (line: Line): string => amountCell(reader, line)?.text ?? '';
  const settling = settleAmounts(reader.sheet.lines, textOf, reader.interview);
  const readAmount = yield* within(0, 0.15, settling);
  const kindOf = createKindReader(reader);
  const headerCurrency = memoizeForGood(currencyInHeader);
  const currencyInLabel = memoizeForGood((label: string) => {
    const words = label.replace(DEBIT_OR_CREDIT, '').split(' ');
    const known = words.every((word) => /^([A-Z]{3})?$/.test(word) || isCurrency(word, ownSymbol));
    return known ? words.sort((a, b) => b.length - a.length)[0] : undefined;
  });

  function foreignOf(line: Line, homeMinor: number): Pick<Payment, 'foreign'> {
    const text = reader.cells(line, 'foreignAmount')[0]?.text;
    if (!text) return {};
    const foreign = {
      currency: currencyCode(reader.words(line, 'foreignCurrency')),
      amountMinor: readAmount(splitNumber(text))?.amountMinor,
      rate: reader.words(line, 'rate').replace(',', '.'),
    };
    if (is(foreignSchema, foreign) && homeAmount(foreign) === homeMinor) return { foreign };
    reader.adjust(
      line,
      `Comes in without ${quote(text)}, which lacks a currency or a fitting rate.`,
    );
    return {};
  }

  function read(line: Line, when: Dated): string | void {
    const cell = amountCell(reader, line);
    if (!cell) return 'No amount.';
    const { text, header, role } = cell;
    const number = splitNumber(text);
    const [amount, label] = [readAmount(number), number && currencyInLabel(number.label)];
    if (!amount || label === undefined) {
      hasMinus ||= /^\D{0,8}[-−]\D{0,4}\d/.test(text);
      return `${quote(text)} is not an amount.`;
    }
    const { amountMinor, rounded } = amount;
    if (amountMinor === 0 && !feeOf(reader, line)) return WHY_LEFT_OUT.zero;
    if (amountMinor > MAX_AMOUNT_MINOR) return `${quote(text)} is too large an amount.`;
    if (rounded) reader.adjust(line, `${quote(text)} is rounded to two decimals.`);
    const sign = number?.negative ? '-' : /^\D*\+|\+$/.test(text) ? '+' : '';
    const side = role === 'amount' ? (DEBIT_OR_CREDIT.exec(number!.label)?.[1] ?? '') : role;
    const said = kindOf(line, side, sign === '-');
    if (amountMinor === 0 && said.kind !== 'void') said.kind = 'zero';
    hasMinus ||= sign === '-' && (said.kind ?? 'expense') === 'expense';
    const named = reader.cells(line, 'currency')[0]?.text || label || headerCurrency(header);
    // Programs write a plain day as its midnight, which must not slip into the day before.
    const { day, clock = START_OF_DAY } = when;
    const date = clock === START_OF_DAY ? day : dayOf(timeIn(zone, day, clock, when.offset));
    const details = { date, amountMinor, note: reader.note(line), ...foreignOf(line, amountMinor) };
    payments.push({
      line,
      text,
      statedMinor: amountMinor,
      sign,
      currency: currencyName(named),
      ...details,
      ...said,
    });
  }

  yield* within(0.15, 1, reader.eachDated(read));
  return { payments, hasMinus, readAmount };
}
