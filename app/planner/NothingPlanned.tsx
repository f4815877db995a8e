import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Plus } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { Day } from '@/rules/time/days';

/** The planner's empty state. It is one row, so that the hours and dates stay there to be tapped. */
export function NothingPlanned({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Tappable
      label={`Nothing planned. Add on ${useFormat().day(day, 'long')}`}
      onPress={() => navigation.navigate('QuickEntry', { day })}
      style={styles.row}
    >
      <Text size="label" tone="muted" style={styles.text}>
        Nothing planned
      </Text>
      <Icon glyph={Plus} size={18} />
      {!largeText && <Text size="label">Add</Text>}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  text: { flex: 1 },
}));
