import type { DecimalMark } from '@/rules/decimals';
import { memoizeForGood } from '@/rules/memoize';
import { currencyName } from '@/rules/money/currency';
import { type Steps, within } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { timeFrom, withoutMidnight } from '@/rules/transfer/csv/dates';
import { settleDecimalMark, splitNumber } from '@/rules/transfer/csv/numbers';
import type { Line } from '@/rules/transfer/csv/parse';
import type { Cell, SheetReader } from '@/rules/transfer/csv/reader';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';
import { currencyInHeader, isCurrency } from './currencies';
import { createKindReader, type Kind } from './kinds';

/** A row that may be an expense, depending on what the whole file shows. */
export interface Payment {
  line: Line;
  date: Day;
  /** The amount's cell. */
  text: string;
  digits: string;
  negative: boolean;
  currency: string;
  /** The row itself says that money went out. */
  outgoing: boolean;
  unknownType?: string;
}

export interface Ledger {
  payments: Payment[];
  /** An amount that could not be read has a minus, so the file may use signs. */
  hasUnreadMinus: boolean;
}

const REASONS: Partial<Record<Kind, string>> = {
  void: 'This payment did not go through.',
  transfer: 'A transfer, not an expense.',
  income: 'Income, not an expense.',
};
const DEBIT_OR_CREDIT = /\b(dr|db|cr)\b\.?/i;

export function notAnAmount(text: string): string {
  return `${quote(text)} is not an amount.`;
}

function amountCell(reader: SheetReader, line: Line): { cell?: Cell; side?: Kind } {
  // Statements fill the column that a row does not use with zero.
  const isUsed = ({ text }: Cell): boolean => /[1-9]/.test(text) || !text.includes('0');
  const debit = reader.cells(line, 'debit')[0];
  if (debit && isUsed(debit)) return { cell: debit, side: 'out' };
  const credit = reader.cells(line, 'credit')[0];
  if (credit && isUsed(credit)) return { cell: credit, side: 'income' };
  return { cell: reader.cells(line, 'amount')[0] ?? debit };
}

export function* readPayments(
  reader: SheetReader,
  interview: Interview,
  ownSymbol: string,
  zone: string,
): Steps<Ledger & { mark: DecimalMark }> {
  const payments: Payment[] = [];
  let hasUnreadMinus = false;
  const column: string[] = [];
  const kindOf = createKindReader(reader);
  const headerCurrency = memoizeForGood(currencyInHeader);
  const readLabel = memoizeForGood((label: string): { sign: string; side?: Kind } | undefined => {
    const mark = DEBIT_OR_CREDIT.exec(label)?.[1];
    const words = label.replace(DEBIT_OR_CREDIT, '').split(' ').filter(Boolean);
    if (!words.every((word) => /^[A-Z]{3}$/.test(word) || isCurrency(word, ownSymbol))) return;
    const sign = words.sort((a, b) => b.length - a.length)[0] ?? '';
    return { sign, side: mark ? (/cr/i.test(mark) ? 'income' : 'out') : undefined };
  });

  function read(line: Line, when: Day | LocalTime): void {
    const { cell, side } = amountCell(reader, line);
    if (!cell) return reader.leaveOut(line, 'No amount.');
    const { text, header } = cell;
    const number = splitNumber(text);
    const label = number && readLabel(number.label);
    if (!number || !label) {
      hasUnreadMinus ||= /^\D{0,8}[-−]\D{0,4}\d/.test(text);
      return reader.leaveOut(line, notAnAmount(text));
    }
    const { digits, negative } = number;
    column.push(digits);
    if (!/[1-9]/.test(digits)) return reader.leaveOut(line, 'The amount is 0.');
    const { kind, unknownType } = kindOf(line, side ?? label.side, negative);
    const reason = kind && REASONS[kind];
    if (reason) return reader.leaveOut(line, reason);
    const named = reader.cells(line, 'currency')[0]?.text || label.sign || headerCurrency(header);
    const [date, currency] = [dayOf(when), currencyName(named)];
    payments.push({ line, date, text, digits, negative, currency, outgoing: !!kind, unknownType });
  }

  const reading = reader.eachDated(
    interview,
    (date, order) => timeFrom(withoutMidnight(date), order, zone),
    read,
  );
  yield* within(0, 0.9, reading);
  return {
    payments,
    hasUnreadMinus,
    mark: yield* within(0.9, 1, settleDecimalMark(column, interview)),
  };
}
