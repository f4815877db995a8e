import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RADIUS, SPACE } from '@/constants/sizes';
import { type HabitStatistics, percentDone } from '@/rules/habits/statistics';
import { weekdayName } from '@/rules/time/wording';

export function WeekdayBars({
  weekdays,
  bestWeekday,
}: Pick<HabitStatistics, 'weekdays' | 'bestWeekday'>): ReactNode {
  const { largeText } = useTheme();
  const styles = useStyles();
  return (
    <>
      <SectionTitle title="By weekday" note="Share of days done" />
      <View style={styles.bars}>
        {weekdays.map(({ weekday, done, scheduled }) => {
          const percent = percentDone(done, scheduled);
          const words = scheduled > 0 ? `${percent}%, ${done} of ${scheduled}` : 'no days counted';
          return (
            <View
              key={weekday}
              accessible
              role="img"
              aria-label={`${weekdayName(weekday)}: ${words}`}
              style={styles.bar}
            >
              {!largeText && (
                <Text size="small" tone="muted">
                  {scheduled > 0 ? `${percent}%` : '–'}
                </Text>
              )}
              <View style={styles.track}>
                <View
                  style={[
                    styles.fill,
                    weekday === bestWeekday && styles.best,
                    { height: `${percent}%` },
                  ]}
                />
              </View>
              <Text size="small" tone="muted">
                {weekdayName(weekday, largeText ? 1 : 3)}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  bars: { flexDirection: 'row' },
  bar: { flex: 1, alignItems: 'center', gap: SPACE.tight },
  track: {
    width: '62%',
    height: 64,
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: theme.well,
  },
  fill: { backgroundColor: theme.ink },
  best: { backgroundColor: theme.good },
}));
