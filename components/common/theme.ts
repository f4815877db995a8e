import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  DEFAULT_PALETTE,
  type PaletteColors,
  type PaletteId,
  PALETTES,
  type Scheme,
  SWATCHES,
} from '@/constants/palettes';
import { LARGE_TEXT_SCALE, MAX_TEXT_SCALE } from '@/constants/sizes';
import { memoize } from '@/rules/memoize';

export interface Theme extends PaletteColors {
  scheme: Scheme;
  /** Rows and tiles. */
  surface: string;
  /** Inputs and tracks. */
  well: string;
  /** Hairlines. */
  rule: string;
  textScale: number;
  largeText: boolean;
}

/** A six-digit hex colour at an opacity from 0 to 1. */
export function tint(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function createTheme(
  palette: PaletteId,
  scheme: Scheme,
  textScale: number,
  narrow = false,
): Theme {
  const colors = PALETTES[palette][scheme];
  return {
    ...colors,
    scheme,
    surface: tint(colors.ink, 0.06),
    well: tint(colors.ink, 0.13),
    rule: tint(colors.ink, 0.25),
    textScale: Math.min(Math.max(textScale, 1), MAX_TEXT_SCALE),
    largeText: narrow || textScale >= LARGE_TEXT_SCALE,
  };
}

/** How a colour stored on a habit or a category looks in this theme. */
export function swatchColor(theme: Theme, stored: string): string {
  const swatch = Object.values(SWATCHES).find(({ light }) => light === stored.toUpperCase());
  return swatch?.[theme.scheme] ?? (/^#[\da-f]{6}$/i.test(stored) ? stored : theme.ink);
}

export const ThemeContext = createContext(createTheme(DEFAULT_PALETTE, 'light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const styleSheets: ((theme: Theme) => unknown)[] = [];

/** Builds the styles of all the code that has loaded, so that a screen's first visit need not. */
export function prepareStyles(theme: Theme): void {
  for (const stylesOf of styleSheets) stylesOf(theme);
}

/** Makes a hook for styles that are built once a theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesOf = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  styleSheets.push(stylesOf);
  return function useStyles() {
    return stylesOf(useTheme());
  };
}
