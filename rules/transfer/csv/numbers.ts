import { type DecimalMark, readDecimal, readNumber } from '@/rules/decimals';
import { eachInSteps, type Steps } from '@/rules/steps';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';

/** A number as it is written, before its decimal mark is known. */
export interface WrittenNumber {
  negative: boolean;
  digits: string;
  /** What stands beside it, such as a currency or a unit. */
  label: string;
}

const MAX_LENGTH = 48;
const PLAIN = /^(-?)(\d+(?:[.,]\d+)*)$/;
const EXPONENT = /^[-+]?\d+(?:([.,])\d+)?e[-+]?\d+$/i;
// The dot of "Rs.50" belongs to the label, and the dash of "12.–" is no minus.
const LABELLED = /^(\D*[a-z]\.[-\s]*|[^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–—]{0,2})?(\D*)$/i;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function splitNumber(cell: string): WrittenNumber | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const plain = PLAIN.exec(cell);
  if (plain) return { negative: plain[1] === '-', digits: plain[2]!, label: '' };
  const exponent = EXPONENT.exec(cell);
  const text = exponent
    ? Number(cell.replace(',', '.'))
        .toFixed(6)
        .replace('.', exponent[1] ?? '.')
    : cell.normalize('NFKC').replace(/[\u200E\u200F\u202A-\u202E]/g, '');
  const [, before = '', digits, after = ''] = LABELLED.exec(text) ?? [];
  if (!digits) return undefined;
  return {
    negative: /[-−–—(]/.test(before) || /^ ?[-−–]|[-−–]$/.test(after),
    digits,
    label: `${before} ${after}`.replace(/[-−–—+()]/g, '').trim(),
  };
}

/** For figures that never reach a thousand, where 7.125 and 7,125 are the same. */
export function readSmallNumber({ negative, digits }: WrittenNumber): number | null {
  return readNumber(negative ? `-${digits}` : digits, digits.includes(',') ? ',' : '.');
}

export type AmountReader = (
  number?: WrittenNumber,
) => { amountMinor: number; rounded: boolean } | null;

/** Money seldom has three decimals, so 1.234 is 1234 beside 9,50, and otherwise is asked about. */
export function* settleAmounts<Item>(
  items: readonly Item[],
  cellOf: (item: Item) => string,
  interview: Interview,
): Steps<AmountReader> {
  const doubtful = new Map<DecimalMark, string>();
  const marks = new Set<DecimalMark>();
  const lastIn = (digits: string): DecimalMark => (/,\d*$/.test(digits) ? ',' : '.');
  const otherThan = (digits: string): DecimalMark => (lastIn(digits) === ',' ? '.' : ',');
  yield* eachInSteps(items, (item) => {
    const { digits = '' } = splitNumber(cellOf(item)) ?? {};
    if (AMBIGUOUS.test(digits)) doubtful.set(lastIn(digits), digits);
    else if (/([.,]).*\1\d*$/.test(digits)) marks.add(otherThan(digits));
    else if (/[.,]/.test(digits)) marks.add(lastIn(digits));
  });
  const example = [...marks, ...doubtful.keys()].map((mark) => doubtful.get(mark)).find(Boolean);
  const [used, other] = [lastIn(example ?? ''), otherThan(example ?? '')];
  const mark =
    example &&
    interview.settle(
      {
        topic: 'numbers',
        text: `How much is ${quote(example)}?`,
        options: [
          { value: other, label: `${example} is ${example.replace(used, '')}` },
          { value: used, label: `${example} is about ${Math.round(+example.replace(used, '.'))}` },
        ],
      },
      marks.has(other) && !marks.has(used) ? other : undefined,
    );
  return (number) => {
    const decimal =
      number && readDecimal(number.digits, mark === used ? used : otherThan(number.digits));
    if (!decimal) return null;
    const [cents, rest] = [decimal.fraction.padEnd(2, '0').slice(0, 2), decimal.fraction.slice(2)];
    return {
      amountMinor: Number(decimal.whole + cents) + (rest >= '5' ? 1 : 0),
      rounded: +rest > 0,
    };
  };
}
