import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { createFormat, FormatContext } from '@/components/common/format';
import { createTheme, ThemeContext } from '@/components/common/theme';
import { DatePickerContext } from '@/components/ui/sheets/usePickDate';
import { DEFAULT_PALETTE, type Scheme } from '@/constants/palettes';
import { SIDE_BY_SIDE_WIDTH } from '@/constants/sizes';
import { useClock, useDayMoment } from '@/stores/clock';
import { ports } from '@/stores/ports';
import { useRecords } from '@/stores/records';

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** In a browser, `useColorScheme` misses a change that comes just before a render. */
function usePhoneScheme(): Scheme {
  return useSyncExternalStore(onSchemeChange, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
}

/** Gives the kit, which reads no records, the user's look and conventions. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useRecords((records) => records.settings);
  const region = useClock((state) => state.region);
  const { today, calendarDay, dayEnd } = useDayMoment();
  const { useTextScale } = ports().system;
  const textScale = useTextScale();
  const narrow = useWindowDimensions().width < SIDE_BY_SIDE_WIDTH * textScale;
  const phoneScheme = usePhoneScheme();
  const {
    palette = DEFAULT_PALETTE,
    scheme = phoneScheme,
    clock24 = region.clock24,
    weekStart,
    currencySymbol,
  } = settings;
  const { decimalMark, symbolAfter } = region;

  const theme = useMemo(
    () => createTheme(palette, scheme, textScale, narrow),
    [palette, scheme, textScale, narrow],
  );
  const format = useMemo(
    () =>
      createFormat({
        today,
        calendarDay,
        dayEnd,
        clock24,
        weekStart,
        currencySymbol,
        decimalMark,
        symbolAfter,
      }),
    [today, calendarDay, dayEnd, clock24, weekStart, currencySymbol, decimalMark, symbolAfter],
  );
  return (
    <ThemeContext value={theme}>
      <FormatContext value={format}>
        <DatePickerContext value={ports().datePicker}>{children}</DatePickerContext>
      </FormatContext>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </ThemeContext>
  );
}
