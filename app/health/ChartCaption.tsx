import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineKey } from '@/components/charts/LineChart';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { Marker } from '@/rules/charts/linePlot';

export interface Caption {
  headline: string;
  detail: string;
  /** The line that it is the legend of. */
  line?: { marker: Marker; color: string };
}

/** Stands above a chart with its legend, or with what the touched point holds. */
export function ChartCaption({
  captions,
  children,
}: {
  captions: Caption[];
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  // It never shrinks, or a touch would pull the chart from under the finger.
  const [{ height }, onLayout] = useSize();
  return (
    <View
      style={[styles.row, { minHeight: Math.max(TOUCH_TARGET, Math.floor(height)) }]}
      onLayout={onLayout}
    >
      {captions.map(({ headline, detail, line }) => (
        <View
          key={detail}
          accessible
          role="group"
          aria-label={`${detail}: ${headline}`}
          style={[styles.caption, captions.length === 1 && styles.lone]}
        >
          <Text size="label">{headline}</Text>
          <View style={styles.legend}>
            {line && <LineKey marker={line.marker} color={line.color} />}
            <Text size="small" tone="muted" numberOfLines={3} style={styles.detail}>
              {detail}
            </Text>
          </View>
        </View>
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.large,
    rowGap: SPACE.tight,
  },
  caption: { flexGrow: 1, maxWidth: '100%', paddingLeft: SPACE.tight },
  lone: largeText ? { width: '100%' } : { flexBasis: 0 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  detail: { flexShrink: 1 },
}));
