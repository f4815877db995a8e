import type { ReactNode } from 'react';
import { Text, typeStyle } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import type { AgendaEntry } from '@/rules/agenda/entry';

/** The least widths at the usual text size. */
const WIDTH_FOR_A_WORD = 28;
const WIDTH_FOR_WRAPPING = 60;

interface BlockTitleProps {
  entry: AgendaEntry;
  size: 'label' | 'small';
  width: number;
  height: number;
}

/** Fits a title into a block without breaking its words: wrapped, a word a line, or on its side. */
export function BlockTitle({
  entry: { title, state },
  size,
  width,
  height,
}: BlockTitleProps): ReactNode {
  const theme = useTheme();
  const { lineHeight } = typeStyle(theme, size);
  const lines = Math.max(1, Math.floor(height / lineHeight));
  const look = {
    size,
    tone: state === 'open' ? 'text' : 'muted',
    struck: state === 'done',
  } as const;

  if (width >= WIDTH_FOR_WRAPPING * theme.textScale)
    return (
      <Text {...look} numberOfLines={lines}>
        {title}
      </Text>
    );
  if (width >= WIDTH_FOR_A_WORD * theme.textScale || lines === 1) {
    const words = title.split(/\s+/);
    return words.slice(0, lines).map((word, line) => (
      <Text key={line} {...look} numberOfLines={1}>
        {line === lines - 1 ? words.slice(line).join(' ') : word}
      </Text>
    ));
  }
  const onItsSide = {
    width: height,
    maxWidth: height,
    left: (width - height) / 2,
    top: (height - lineHeight) / 2,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <Text {...look} numberOfLines={1} style={onItsSide}>
      {title}
    </Text>
  );
}
