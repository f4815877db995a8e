export type DecimalMark = '.' | ',';

/** A typed number as its digits, so that money never passes through a float. */
export interface Decimal {
  negative: boolean;
  whole: string;
  fraction: string;
}

// Groups of three, or India's groups of two before the last three.
const GROUPED = /^[1-9](?:\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|\d?(?:,\d{2})+,\d{3})$/;
// What Arabic, Persian and full-width keypads type. Each run of ten starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const ARABIC_DECIMAL_MARK = '\u066B';

function decimalMarkIndex(digits: string, mark: DecimalMark): number {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const groupsOnly =
    GROUPED.test(digits) && (digits[index] !== mark || digits.indexOf(mark) < index);
  return groupsOnly ? -1 : index;
}

/** Reads either separator. Only `1,234` and `1.234` are ambiguous; `mark` settles them. */
export function readDecimal(text: string, mark: DecimalMark): Decimal | null {
  const usual = /^(\d+)(?:[.,](\d\d?))?$/.exec(text);
  if (usual) return { negative: false, whole: usual[1]!, fraction: usual[2] ?? '' };
  const plain = text
    .trim()
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_MARK, mark);
  const [, sign, digits] = /^([-+−]?) ?([\d.,' ]+)$/.exec(plain) ?? [];
  if (!digits || !/\d/.test(digits)) return null;
  const index = decimalMarkIndex(digits, mark);
  const whole = index < 0 ? digits : digits.slice(0, index);
  const fraction = index < 0 ? '' : digits.slice(index + 1);
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return null;
  if (index >= 0 && whole.includes(digits[index]!)) return null;
  return {
    negative: sign === '-' || sign === '−',
    whole: whole.replace(/\D/g, '') || '0',
    fraction,
  };
}

/** Reads a measurement, such as a weight. Amounts of money use `readAmount`. */
export function readNumber(text: string, mark: DecimalMark): number | null {
  const decimal = readDecimal(text, mark);
  return decimal && Number(`${decimal.negative ? '-' : ''}${decimal.whole}.${decimal.fraction}0`);
}

export function groupThousands(whole: number, mark: DecimalMark): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '.');
}

/** Rounds a half up, as on paper. `toFixed` alone makes 7.3 of 7.35, which a float holds as a little less. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}

/** Writes a measurement with at most `decimals` decimals. */
export function formatNumber(value: number, mark: DecimalMark, decimals = 2): string {
  return String(Number(value.toFixed(decimals))).replace('.', mark);
}
