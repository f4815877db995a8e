import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LineChart, PLOT_HEIGHT } from '@/components/charts/LineChart';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { daysAcross } from '@/rules/health/periods';
import type { Trend } from '@/rules/health/trend';
import { VITAL_NAMES } from '@/rules/health/units';
import type { VitalsView } from '@/rules/health/view';
import { isSameData } from '@/rules/sameData';
import { countOf } from '@/rules/words';
import { showVitals } from '@/stores/viewState/health';
import { describePeriod, describeReadout, formatPeriodDay } from './describeTrend';

interface TrendChartProps {
  trend: Trend & { hasEarlier: boolean };
  view: VitalsView;
}

/** The chart, under a line that names its period or reads out the touched point. */
export function TrendChart({ trend, view: { span, back } }: TrendChartProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { largeText } = useTheme();
  // A touch belongs to the period it was made in, and lapses with it.
  const [touch, setTouch] = useState<{ period: Trend['period']; x?: number }>();
  const { type, period, readings, series, stops, hasEarlier } = trend;
  const dates = describePeriod(period, format.today);
  const touched = isSameData(touch?.period, period) ? touch?.x : undefined;
  const picked = stops.flatMap((stop) => (stop.x === touched ? stop.readings : []));
  const count = countOf(readings.length, 'reading');
  const readout = picked.length > 0 ? describeReadout(trend, picked, format) : undefined;

  return (
    <>
      <View style={styles.heading}>
        {span !== 'all' && (
          <PreviousButton
            label="Earlier period"
            small
            disabled={!hasEarlier}
            onPress={() => showVitals({ span, back: back + 1 })}
          />
        )}
        <View style={styles.caption}>
          <Text size={readout ? 'body' : 'label'} strong={!!readout} centered>
            {readout?.headline ?? dates}
          </Text>
          {readout && (
            <Text size="small" tone="muted" centered numberOfLines={largeText ? 3 : 1}>
              {readout.detail}
            </Text>
          )}
        </View>
        {span !== 'all' && (
          <NextButton
            label="Later period"
            small
            disabled={back === 0}
            onPress={() => showVitals({ span, back: back - 1 })}
          />
        )}
      </View>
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
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    minHeight: TOUCH_TARGET,
  },
  caption: { flex: 1 },
  blank: {
    justifyContent: 'center',
    gap: SPACE.tight,
    minHeight: PLOT_HEIGHT + 2 * SPACE.page,
    padding: SPACE.large,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
