import type { Theme } from '@/components/common/theme';

export const STRIPE = 3;

/** A half hour is one line of text high. */
export function minuteHeight({ textScale }: Theme): number {
  return 1 + (textScale - 1) / 2;
}

/** The room for the hours' labels; a week's are `brief`. */
export function gutterWidth({ textScale }: Theme, brief: boolean): number {
  return Math.round(brief ? 6 + 24 * textScale : 14 + 38 * textScale);
}
