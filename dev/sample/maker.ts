import type { ChangeContext } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';

export interface Maker extends ChangeContext {
  /** A seeded whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  oneOf<Value>(values: readonly Value[]): Value;
}

export function createMaker(now: Moment, seed = 20_270_108): Maker {
  const below = (limit: number): number => (seed = (seed * 48_271) % 2_147_483_647) % limit;
  const hex = (): string => (0x10000 + below(0x10000)).toString(16).slice(1);
  return {
    now,
    below,
    oneOf: (values) => values[below(values.length)]!,
    newId: () => `${hex()}${hex()}-${hex()}-${hex()}-${hex()}-${hex()}${hex()}${hex()}`,
  };
}
