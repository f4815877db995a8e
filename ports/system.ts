import type { DecimalMark } from '@/rules/decimals';

export interface Region {
  zone: string;
  clock24: boolean;
  decimalMark: DecimalMark;
  currencySymbol: string;
  symbolAfter: boolean;
  weekStart: 0 | 1;
}

export interface System {
  /** Read afresh on each return to the foreground. */
  readRegion(): Region;
  /** The user's text size, where 1 is the usual. */
  useTextScale(): number;
  /** Resolves once waiting touches and drawing have had their turn, also in the background. */
  whenIdle(): Promise<void>;
  openSettings(): Promise<void>;
  newId(): string;
  /** The haptic for a check-off. */
  tap(): void;
}
