import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineKey } from '@/components/charts/LineChart';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import type { Trend } from '@/rules/health/trend';
import { describeGrain, formatSpread, SPREAD_NAMES, unitName } from '@/rules/health/wording';

/** The chart's legend, with each line's lowest, average and highest. */
export function SpreadTable({ trend: { series, grain } }: { trend: Trend }): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const { decimalMark } = useFormat();
  const note = describeGrain(grain);
  return (
    <View style={styles.table}>
      {!largeText && (
        <View aria-hidden style={styles.row}>
          <View style={styles.name} />
          {SPREAD_NAMES.map((name) => (
            <Text key={name} size="small" tone="muted" style={styles.cell}>
              {name}
            </Text>
          ))}
        </View>
      )}
      {series.map((line) => {
        const figures = formatSpread(line, decimalMark);
        const named = figures.map((figure, i) => `${SPREAD_NAMES[i]} ${figure}`);
        return (
          <View
            key={line.figure}
            accessible
            role="group"
            aria-label={`${line.name} in ${unitName(line.unit)}: ${named.join(', ').toLowerCase()}`}
            style={styles.row}
          >
            <View style={styles.name}>
              <LineKey marker={line.marker} color={line.color} />
              <Text size="label" strong={largeText}>
                {line.unit === 'bpm' ? 'Pulse, bpm' : line.name}
              </Text>
            </View>
            {(largeText ? named : figures).map((text, i) => (
              <Text key={i} size="label" style={styles.cell}>
                {text}
              </Text>
            ))}
          </View>
        );
      })}
      {note !== undefined && (
        <Text size="small" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ surface, largeText }) => ({
  table: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS,
    backgroundColor: surface,
  },
  row: { flexDirection: largeText ? 'column' : 'row' },
  name: {
    width: largeText ? undefined : '34%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  cell: largeText ? {} : { flex: 1, textAlign: 'right' },
}));
