import { VITAL_NAMES } from '@/rules/health/units';
import type { Topic } from './questions';

const MAX_QUOTED = 40;

export const TOPIC_NAMES: Record<Topic, string> = {
  ...VITAL_NAMES,
  values: 'Values',
  expenses: 'Expenses',
  moneyIn: 'Money in',
  fees: 'Fees',
  logged: 'Paid bills and paydays',
  person: 'Person',
  times: 'Times',
  currency: 'Currency',
  dates: 'Dates',
  numbers: 'Numbers',
  deleted: 'Deleted here',
};

/** Never divides an emoji. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = [...text.slice(0, maxLength * 2 + 1)];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** A piece of a file, for a message about it. */
export function quote(text: string): string {
  return `“${shorten(text, MAX_QUOTED)}”`;
}
