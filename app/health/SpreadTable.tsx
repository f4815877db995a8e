import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineKey } from '@/components/charts/LineChart';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import type { Measure, Trend } from '@/rules/health/trend';
import { describeGrain, formatSpread, SPREAD_NAMES, unitName } from '@/rules/health/wording';

function Legend({ line, alone }: { line: Measure; alone: boolean }): ReactNode {
  const styles = useStyles();
  const { name, unit, marker, color } = line;
  return (
    <View style={[styles.legend, !alone && styles.nameColumn]}>
      <LineKey marker={marker} color={color} />
      <Text size="label" style={styles.name}>
        {alone || unit === 'bpm' ? `${name}, ${unitName(unit)}` : name}
      </Text>
    </View>
  );
}

/** The chart's legend, with each line's lowest, average and highest. */
export function SpreadTable({ trend }: { trend: Trend }): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const { decimalMark } = useFormat();
  const { series } = trend;
  const note = describeGrain(trend);
  // A lone line is named above its figures, which leaves room for long ones such as "10 h 15 min".
  const lone = series.length === 1 && !largeText ? series[0] : undefined;
  const cell = [styles.cell, lone && styles.fromStart];
  return (
    <View style={styles.table}>
      {lone && <Legend line={lone} alone />}
      {!largeText && (
        <View aria-hidden style={styles.row}>
          {!lone && <View style={styles.nameColumn} />}
          {SPREAD_NAMES.map((name) => (
            <Text key={name} size="small" tone="muted" style={cell}>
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
            {!lone && <Legend line={line} alone={largeText} />}
            {(largeText ? named : figures).map((text, i) => (
              <Text key={i} size="label" style={cell}>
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
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  name: { flexShrink: 1 },
  nameColumn: { width: '36%' },
  cell: largeText ? {} : { flex: 1, textAlign: 'right' },
  fromStart: { textAlign: 'left' },
}));
