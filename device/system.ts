import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { useWindowDimensions } from 'react-native';
import type { System } from '@/ports/system';
import { writesSymbolAfter } from '@/rules/money/amount';

const SUNDAY = 1;

let lastZone: string | undefined;

/** Hermes keeps the old zone's offsets, which stand in when Intl lacks a zone, until its cache overflows. */
function flushDateCache(): void {
  // eslint-disable-next-line no-restricted-syntax -- The hours are not used.
  for (let year = 1990; year < 2030; year++) new Date(Date.UTC(year, 0, 1)).getHours();
}

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Hermes has one listener. A development build gives it to LogBox, and a release to no one. */
export function onUnhandledRejection(listener: (error: unknown) => void): void {
  if (__DEV__) return;
  (HermesInternal as Hermes).enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => listener(error),
  });
}

export const system: System = {
  readRegion() {
    const [calendar] = getCalendars();
    const [locale] = getLocales();
    const zone = calendar.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (lastZone !== undefined && zone !== lastZone) flushDateCache();
    lastZone = zone;
    return {
      zone,
      clock24: calendar.uses24hourClock ?? true,
      weekStart: calendar.firstWeekday === SUNDAY ? 0 : 1,
      decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
      currencySymbol: locale.currencySymbol ?? '$',
      symbolAfter: writesSymbolAfter(locale.languageTag),
    };
  },
  useTextScale: () => useWindowDimensions().fontScale,
  // Android stops timers in the background. Idle callbacks run on the JavaScript thread's own queue.
  whenIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  openSettings,
  newId: () => randomUUID(),
  tap() {
    // A phone without a vibration motor rejects, and the tick counts all the same.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
