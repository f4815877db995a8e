import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LineChart, PLOT_HEIGHT } from '@/components/charts/LineChart';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { ChevronDown } from '@/components/icons/glyphs';
import { Segmented } from '@/components/ui/Segmented';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { RADIUS, SPACE } from '@/constants/sizes';
import { daysAcross } from '@/rules/health/periods';
import { readingsAt, type Trend } from '@/rules/health/trend';
import { UNITS_OF, VITAL_NAMES } from '@/rules/health/units';
import type { VitalsView } from '@/rules/health/view';
import { isSameData } from '@/rules/sameData';
import { countOf } from '@/rules/words';
import { chooseChartUnit } from '@/stores/health';
import { showVitals } from '@/stores/viewState/health';
import { ChartCaption } from './ChartCaption';
import { describeLines, describePeriod, describeReadout, formatPeriodDay } from './describeTrend';

const SPAN_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

interface TrendChartProps {
  trend: Trend & { hasEarlier: boolean };
  view: VitalsView;
}

/** The chart, between its legend and the controls of its period. */
export function TrendChart({ trend, view: { span, back } }: TrendChartProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { largeText } = useTheme();
  // A touch belongs to the period it was made in, and lapses with it.
  const [touch, setTouch] = useState<{ period: Trend['period']; x?: number }>();
  const { type, unit, period, readings, series, hasEarlier } = trend;
  const dates = describePeriod(period, format.today);
  const touched = isSameData(touch?.period, period) ? touch?.x : undefined;
  const picked = readingsAt(trend, touched);
  const count = countOf(readings.length, 'reading');
  const readout = picked && describeReadout(trend, picked, format);

  async function chooseSpan(): Promise<void> {
    const chosen = await chooseOption('Period', SPAN_OPTIONS, span);
    if (chosen) showVitals({ span: chosen, back: 0 });
  }

  return (
    <>
      <ChartCaption captions={readout ? [readout] : describeLines(trend, format)}>
        {UNITS_OF[type].length > 1 && (
          <View style={styles.units}>
            <Segmented
              label="Unit of the chart"
              options={UNITS_OF[type].map((value) => ({ value, label: value }))}
              value={unit}
              onChange={(chosen) => chooseChartUnit(type, chosen)}
            />
          </View>
        )}
      </ChartCaption>
      {series.length > 0 ? (
        <LineChart
          label={`${VITAL_NAMES[type]} chart, ${dates}, ${count}. Its figures follow.`}
          lines={series}
          axisLabels={daysAcross(period, largeText ? 2 : 3).map((day) =>
            formatPeriodDay(day, period, format.today),
          )}
          touched={readout && touched}
          onTouch={(x) => x !== touched && setTouch({ period, x })}
        />
      ) : (
        <View style={styles.blank}>
          <Text centered>No readings in this period</Text>
          <Text size="secondary" tone="muted" centered>
            Choose a longer one, or add a reading.
          </Text>
        </View>
      )}
      <View style={styles.period}>
        <PreviousButton
          label="Earlier period"
          small
          disabled={!hasEarlier}
          onPress={() => showVitals({ span, back: back + 1 })}
        />
        <View style={styles.dates}>
          <Button
            label={dates}
            spokenLabel={`Period: ${dates}`}
            icon={largeText ? undefined : ChevronDown}
            small
            onPress={chooseSpan}
          />
        </View>
        <NextButton
          label="Later period"
          small
          disabled={back === 0}
          onPress={() => showVitals({ span, back: back - 1 })}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  units: { width: theme.largeText ? '100%' : '40%' },
  period: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  dates: { flex: 1 },
  blank: {
    justifyContent: 'center',
    gap: SPACE.tight,
    minHeight: PLOT_HEIGHT + 2 * SPACE.page,
    padding: SPACE.large,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
