import type { System } from '@/ports/system';
import { writesSymbolAfter } from '@/rules/money/amount';
import { element } from '../page';
import { usePhoneSettings } from '../phoneSettings';

const SUNDAY = 7;

export const system: System = {
  readRegion() {
    const { language } = navigator;
    const { timeZone, hour12 } = new Intl.DateTimeFormat(language, {
      hour: 'numeric',
    }).resolvedOptions();
    const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
      language,
    );
    const decimalMark = (1.5).toLocaleString(language).includes(',') ? ',' : '.';
    return {
      zone: timeZone,
      clock24: !hour12,
      weekStart: locale.getWeekInfo?.().firstDay === SUNDAY ? 0 : 1,
      decimalMark,
      // Browsers do not tell the region's currency.
      currencySymbol: decimalMark === ',' ? '€' : '$',
      symbolAfter: writesSymbolAfter(language),
    };
  },
  useTextScale: () => usePhoneSettings((settings) => settings.textScale),
  whenIdle: () => new Promise((resolve) => setTimeout(resolve, 0)),
  async openSettings() {
    document.body.classList.add('show-controls');
    element('deny-permission').focus();
  },
  newId: () => crypto.randomUUID(),
  tap: () => void navigator.vibrate?.(10),
};
