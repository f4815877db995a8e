import type { Wording } from '@/rules/alerts/plan';
import { formatAmount } from '@/rules/money/amount';
import type { Records } from '@/rules/records/records';
import { formatClock } from '@/rules/time/wording';
import { currentRegion } from '@/stores/clock';

export function alertWording({ settings }: Records): Wording {
  const region = currentRegion();
  return {
    decimalMark: region.decimalMark,
    clock: (clock) => formatClock(clock, settings.clock24 ?? region.clock24),
    money: (minor) => formatAmount(minor, { ...region, currencySymbol: settings.currencySymbol }),
  };
}
