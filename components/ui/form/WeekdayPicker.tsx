import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { weekdaysFrom } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { FieldError } from './FieldError';
import type { FieldProps } from './useForm';

export function WeekdayPicker({ value, onChange, error }: FieldProps<number[]>): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <View>
      <View role="group" aria-label="Days of the week" style={styles.days}>
        {weekdaysFrom(useFormat().weekStart).map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              aria-checked={chosen}
              onPress={() =>
                onChange(
                  chosen ? value.filter((other) => other !== weekday) : [...value, weekday].sort(),
                )
              }
              style={[styles.day, chosen && styles.chosen]}
            >
              <Text size="secondary" tone={chosen ? 'page' : 'text'}>
                {weekdayName(weekday, largeText ? 1 : 3)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  days: { flexDirection: 'row', gap: SPACE.hair + 1 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.well,
  },
  chosen: { backgroundColor: theme.ink },
}));
