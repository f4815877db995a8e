import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Text, typeStyle } from '@/components/common/Text';
import { type Theme, themedStyles, useTheme } from '@/components/common/theme';
import { SPACE } from '@/constants/sizes';
import { MARGIN, type PlacedBlock, type TimelineLayout } from './measures';

/** Less of a block than this does not count as seeing it. */
const GLIMPSE = 8;
const ARROW = 4;

/** The part of a timeline that is in view. */
export type Viewport = StoreApi<{ top: number; height: number }>;

interface OutOfViewProps extends Pick<TimelineLayout, 'columns'> {
  side: 'above' | 'below';
  gutter: number;
  viewport: Viewport;
  /** Where a page that has not been scrolled stands, which the viewport learns only once it is drawn. */
  opensAt?: number;
}

export function stripHeight(theme: Theme): number {
  return theme.largeText ? SPACE.small : typeStyle(theme, 'small').lineHeight + SPACE.hair;
}

/** Says for each day how much lies beyond one edge. A screen reader reaches those blocks anyway. */
export function OutOfView({ side, columns, gutter, viewport, opensAt }: OutOfViewProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const counts = useStore(
    viewport,
    useShallow(({ top, height }) => {
      const isBeyond = ({ frame }: PlacedBlock): boolean => {
        const y = frame.top + MARGIN - (opensAt ?? top);
        return side === 'above' ? y + frame.height < GLIMPSE : y > height - GLIMPSE;
      };
      return columns.map(
        ({ blocks }) => blocks.filter(isBeyond).flatMap(({ entries }) => entries).length,
      );
    }),
  );
  const word = side === 'above' ? ' earlier' : ' later';
  return (
    <View aria-hidden style={[styles.strip, { paddingLeft: gutter }]}>
      {counts.map((count, column) => (
        <View key={column} style={styles.column}>
          {count > 0 && <View style={[styles.arrow, styles[side]]} />}
          {count > 0 && !largeText && (
            <Text size="small" tone="muted">
              {count + (counts.length > 1 ? '' : word)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    height: stripHeight(theme),
  },
  column: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ARROW,
  },
  arrow: { borderLeftWidth: ARROW, borderRightWidth: ARROW, borderColor: 'transparent' },
  above: { borderBottomWidth: ARROW + 1, borderBottomColor: theme.muted },
  below: { borderTopWidth: ARROW + 1, borderTopColor: theme.muted },
}));
