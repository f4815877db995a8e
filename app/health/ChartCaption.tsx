import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LineKey } from '@/components/charts/LineChart';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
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
  const [minHeight, setMinHeight] = useState(TOUCH_TARGET);
  return (
    <View
      style={[styles.row, { minHeight }]}
      onLayout={({ nativeEvent }) =>
        setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))
      }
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
