import { type DecimalMark, readNumber } from '@/rules/decimals';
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

function markShownBy(digits: string): DecimalMark | undefined {
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (last < 0) return undefined;
  const separator = digits[last] as DecimalMark;
  const repeated = digits.indexOf(separator) < last;
  return repeated ? (separator === '.' ? ',' : '.') : separator;
}

/** Only numbers like 1,234 need a mark. The rest of the column tells it, or else the user. */
export function* settleDecimalMark(
  column: readonly string[],
  interview: Interview,
): Steps<DecimalMark> {
  const shown = new Set<DecimalMark | undefined>();
  let example = '';
  yield* eachInSteps(column, (digits) => {
    if (AMBIGUOUS.test(digits)) example ||= digits;
    else shown.add(markShownBy(digits));
  });
  if (!example) return '.';
  shown.delete(undefined);
  const [whole, fraction] = example.split(/[.,]/);
  const [used, other] = example.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  return interview.settle<DecimalMark>(
    {
      topic: 'numbers',
      text: `How much is ${quote(example)}?`,
      options: [
        { value: other, label: `${example} is ${whole}${fraction}` },
        { value: used, label: `${example} is about ${Math.round(Number(`${whole}.${fraction}`))}` },
      ],
    },
    shown.size === 1 ? [...shown][0] : undefined,
  );
}
