import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { type Day, weekdayOf } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';

/** Heads seven columns. A screen reader hears the weekday from each day instead. */
export const WeekdayLetters = memo(function WeekdayLetters({ days }: { days: Day[] }): ReactNode {
  const { today } = useFormat();
  return (
    <View aria-hidden style={styles.letters}>
      {days.map((day) => (
        <Text
          key={day}
          size="secondary"
          tone={day === today ? 'text' : 'muted'}
          strong={day === today}
          centered
          style={styles.letter}
        >
          {weekdayName(weekdayOf(day), 1)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ letters: { flexDirection: 'row' }, letter: { flex: 1 } });
