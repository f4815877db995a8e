import * as v from 'valibot';
import { type DecimalMark, formatNumber, readNumber } from '@/rules/decimals';

const MAX_QUANTITY = 100_000;
const FRACTION_SIGNS: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };

/** Reads "2", "0,5", "½", "1½" and "1 1/2". "11/2" could be either of two, so it is neither. */
export function readQuantity(text: string, mark: DecimalMark): number | undefined {
  const spelled = text.replace(/[¼½¾]/, (sign) => FRACTION_SIGNS[sign]!).trim();
  const [, whole = 0, above, below] = /^(?:(\d+) +)?([13])\/([24])$/.exec(spelled) ?? [];
  const quantity = below ? Number(whole) + Number(above) / Number(below) : readNumber(text, mark);
  return quantity === null ? undefined : Number(quantity.toFixed(3));
}

/** As a field holds it, in the characters of a number keypad. */
export function writeQuantity(quantity: number | undefined, mark: DecimalMark): string {
  return quantity === undefined ? '' : formatNumber(quantity, mark, 3);
}

export function quantityProblem(
  text: string,
  mark: DecimalMark,
  { orNone = false } = {},
): string | undefined {
  const quantity = readQuantity(text, mark) ?? -1;
  if (quantity > MAX_QUANTITY) return `Enter ${MAX_QUANTITY} or less.`;
  if (quantity > 0 || (orNone && quantity === 0)) return undefined;
  return `Enter a number, such as 2 or 0${mark}5.`;
}

export function typedQuantity(
  mark: DecimalMark,
  options?: { orNone: boolean },
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => !quantityProblem(text, mark, options),
      ({ input }) => quantityProblem(input, mark, options)!,
    ),
    v.transform((text) => readQuantity(text, mark)!),
  );
}
