import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { PaletteColors } from '@/constants/palettes';
import { FONT_SIZE } from '@/constants/sizes';
import { type Theme, themedStyles } from './theme';

export const FONTS = {
  light: 'Oxanium_300Light',
  regular: 'Oxanium_400Regular',
  medium: 'Oxanium_500Medium',
  strong: 'Oxanium_600SemiBold',
} as const;

export type TextSize = keyof typeof FONT_SIZE;
export type Tone = keyof PaletteColors;

export function typeStyle(
  { textScale }: Theme,
  size: TextSize,
): TextStyle & { fontSize: number; lineHeight: number } {
  const isHeading = size === 'title' || size === 'figure';
  // As in the systems' own type scales, headings grow less than body text.
  const fontSize = Math.round(
    FONT_SIZE[size] * (isHeading ? 1 + (textScale - 1) * 0.4 : textScale),
  );
  return {
    fontFamily: isHeading ? FONTS.medium : FONTS.regular,
    fontSize,
    lineHeight: Math.round(fontSize * 1.28),
  };
}

interface TextProps extends NativeTextProps {
  size?: TextSize;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
  struck?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  strong,
  centered,
  struck,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      // The theme has applied the user's text size already.
      allowFontScaling={false}
      style={[
        styles[size],
        styles[tone],
        strong && styles.strong,
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  title: typeStyle(theme, 'title'),
  figure: typeStyle(theme, 'figure'),
  large: typeStyle(theme, 'large'),
  body: typeStyle(theme, 'body'),
  label: typeStyle(theme, 'label'),
  secondary: typeStyle(theme, 'secondary'),
  small: typeStyle(theme, 'small'),
  page: { color: theme.page },
  ink: { color: theme.ink },
  text: { color: theme.text },
  muted: { color: theme.muted },
  good: { color: theme.good },
  bad: { color: theme.bad },
  warning: { color: theme.warning },
  strong: { fontFamily: FONTS.strong },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
}));
