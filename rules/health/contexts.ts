import { groupBy } from '@/rules/groupBy';
import { fold } from '@/rules/search/fold';
import { capitalize } from '@/rules/words';
import type { Vital } from './schema';

const MEAL = '(a |the )?(meal|food|eating|breakfast|lunch|dinner|supper|prandial)';
/** The usual contexts of blood sugar, and how their other spellings begin. */
export const SUGAR_CONTEXTS = {
  fasting: /^fast(ing|ed)\b/,
  'before meal': new RegExp(`^(before|pre) ?${MEAL}`),
  'after meal': new RegExp(`^(\\d+ ?\\w* )?(after|post) ?${MEAL}`),
  bedtime: /^(at |before )?bed ?(time)?\b/,
};
const MOST_OWN_CONTEXTS = 4;

export interface ReadingGroup {
  /** Which readings, such as "Mornings" or "Fasting". Absent for all of them. */
  of?: string;
  readings: Vital[];
}

function contextKey(context: string): string {
  const words = fold(context).trim().replace(/ +/g, ' ');
  return Object.entries(SUGAR_CONTEXTS).find(([, start]) => start.test(words))?.[0] ?? words;
}

/**
 * The usual contexts come first, also when they are empty. The user's own words are a context once
 * they recur; until then they are a remark.
 */
export function byContext(readings: Vital[]): ReadingGroup[] {
  const written = new Set(readings.map(({ context }) => context));
  const keys = new Map([...written].map((context) => [context, contextKey(context)]));
  const groups = groupBy(readings, ({ context }) => keys.get(context)!);
  const usual = Object.keys(SUGAR_CONTEXTS);
  const own = [...groups]
    .filter(([key, group]) => key && !usual.includes(key) && group.length > 1)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_OWN_CONTEXTS);
  const named = [
    ...usual.map((key) => ({ of: capitalize(key), readings: groups.get(key) ?? [] })),
    ...own.map(([, group]) => ({ of: capitalize(group[0]!.context.trim()), readings: group })),
  ];
  const placed = new Set(named.flatMap((group) => group.readings));
  if (placed.size === 0) return [{ readings }];
  return [...named, { of: 'Other', readings: readings.filter((each) => !placed.has(each)) }];
}
