import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { canBeSameCurrency, currencyName } from '@/rules/money/currency';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import { type AmountReader, splitNumber } from '@/rules/transfer/csv/numbers';
import type { Line } from '@/rules/transfer/csv/parse';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { headerWords } from '@/rules/transfer/csv/roles';
import { quote } from '@/rules/transfer/wording';
import { joinDetails } from '@/rules/words';
import { WHY_LEFT_OUT } from './kinds';
import { feeOf, type Payment } from './payments';

type Answer = 'separate' | 'included';

interface Charge {
  payment: Payment;
  text: string;
  /** With the sign that the file gives it. */
  feeMinor: number;
}

const BALANCE = /balance|saldo|solde|guthaben|kontostand/;
const NET = /^(net|netto|neto|total)( amount)?$/;
const WITH_FEES = /\b(incl|including|total|net)\b/;
/** What reached the other side, which for money in is the user's own account. */
const AFTER_FEES = /after fees/;
const WITHOUT_FEES = /(after|before|excl|excluding) fees?|\b(gross|brutto)\b/;

const isIncoming = ({ kind }: Payment): boolean => kind === 'income' || kind === 'refund';

/** Makes each amount what left or reached the account, where the file lists its fee beside it. */
export function* settleFees(
  payments: Payment[],
  reader: SheetReader,
  readAmount: AmountReader,
): Steps<void> {
  if (!reader.columns.has('fee')) return;
  const { columns, lines } = reader.sheet;
  const headers = columns.map(({ header }) => headerWords(header));
  const [amounts = -1] = reader.columns.get('amount') ?? reader.columns.get('debit') ?? [];
  const [balances, nets, currencies] = [BALANCE, NET, /fee currency/].map((pattern) =>
    headers.findIndex((header, i) => i !== amounts && pattern.test(header)),
  ) as [number, number, number];
  const amountHeader = headers[amounts] ?? '';

  function signed(text = ''): number {
    const number = splitNumber(text);
    return (readAmount(number)?.amountMinor ?? NaN) * (number?.negative ? -1 : 1);
  }

  const charges = new Map<Line, Charge>();
  function readCharge(payment: Payment): void {
    const { line, kind, amountMinor, currency } = payment;
    const text = feeOf(reader, line);
    if (!text || kind === 'void' || (isIncoming(payment) && AFTER_FEES.test(amountHeader))) return;
    const feeMinor = signed(text);
    const label = line.cells[currencies] || splitNumber(text)?.label;
    if (label === '%' || !(Math.abs(feeMinor) + amountMinor <= MAX_AMOUNT_MINOR))
      reader.adjust(line, `Comes in without its fee: ${quote(text)} is not an amount.`);
    else if (label && currency && !canBeSameCurrency(currencyName(label), currency))
      reader.adjust(line, `Comes in without its fee, which was paid in ${quote(label)}.`);
    else if (feeMinor) charges.set(line, { payment, text, feeMinor });
  }
  yield* within(0, 0.5, eachInSteps(payments, readCharge));
  const [example] = charges.values();
  if (!example) return;

  // A net amount, or the step from a neighbouring row's balance, shows what the account moved by.
  let [separateLead, signLead] = [0, 0];
  function weigh(index: number): void {
    const line = lines[index]!;
    const { payment, feeMinor = 0 } = charges.get(line) ?? {};
    if (!payment) return;
    const balance = signed(line.cells[balances]);
    const gaps = [lines[index - 1], lines[index + 1]]
      .map((other) => balance - signed(other?.cells[balances]))
      .concat(signed(line.cells[nets]))
      .map((moved) => Math.abs(moved) - payment.amountMinor);
    const fee = Math.abs(feeMinor);
    // Beside an expense without a sign, a smaller net is what the payee got.
    const mayBeLess = isIncoming(payment) || payment.kind === 'transfer' || !!payment.sign;
    const [isMore, isLess] = [gaps.includes(fee), gaps.includes(-fee) && mayBeLess];
    if (isMore || isLess) separateLead++;
    else if (gaps.includes(0)) separateLead--;
    const isGivenBack =
      isMore !== isLess &&
      (isMore ? isIncoming(payment) : (payment.kind ?? 'expense') === 'expense');
    signLead += Math.sign(isGivenBack ? -feeMinor : feeMinor);
  }
  yield* within(0.5, 0.9, eachInSteps([...lines.keys()], weigh));

  const lead = separateLead || +WITHOUT_FEES.test(amountHeader) || -WITH_FEES.test(amountHeader);
  const [amount, fee] = [quote(example.payment.text), quote(example.text)];
  const answer = reader.interview.settle<Answer>(
    {
      topic: 'fees',
      text: `Is the fee of ${fee} part of the amount ${amount}?`,
      options: [
        { value: 'separate', label: 'Fees were charged on top' },
        { value: 'included', label: 'Fees are part of the amounts' },
      ],
    },
    lead ? (lead > 0 ? 'separate' : 'included') : undefined,
  );
  if (answer === 'included') return;
  // A fee with the other sign than most was given back.
  const charging = eachInSteps([...charges.values()], (charge) =>
    reader.adjust(charge.payment.line, applyFee(charge, signLead > 0 ? 1 : -1)),
  );
  yield* within(0.9, 1, charging);
}

/** Gives the preview's remark. */
function applyFee({ payment, text, feeMinor }: Charge, usualSign: number): string {
  const { kind, amountMinor } = payment;
  const isFeeAlone = !!kind && kind in WHY_LEFT_OUT;
  const before = isFeeAlone ? 0 : isIncoming(payment) ? -amountMinor : amountMinor;
  const spent = before + feeMinor * usualSign;
  payment.amountMinor = Math.abs(spent);
  // Its rate would no longer give the amount.
  payment.foreign = undefined;
  if (spent >= 0) payment.kind = spent > 0 ? 'expense' : 'zero';
  else if (!isIncoming(payment)) payment.kind = 'refund';
  if (isFeeAlone) {
    payment.note = joinDetails(payment.note, 'Fee');
    return `Only its fee of ${quote(text)} comes in.`;
  }
  return `Its fee of ${quote(text)} is ${payment.amountMinor > amountMinor ? 'added' : 'taken off'}.`;
}
