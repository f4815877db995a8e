import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HexagonOutline from 'lucide-react-native/icons/hexagon';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { FONT_SIZE, PAGE_MAX_WIDTH, RADIUS, SPACE } from '@/constants/sizes';

const TAB_ICONS = {
  Today: Sun,
  Planner: CalendarDays,
  Habits: HexagonOutline,
  Money: Wallet,
  More: LayoutGrid,
};

export type TabName = keyof typeof TAB_ICONS;

/** Five labels share the width of the smallest phone, so they grow only this much. */
const MAX_LABEL_SCALE = 1.25;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.page) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const tone = active ? 'text' : 'muted';
        function open(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }
        return (
          <Tappable
            key={key}
            role="tab"
            label={name}
            aria-selected={active}
            onPress={open}
            style={styles.tab}
          >
            <Icon glyph={TAB_ICONS[name as TabName]} size={22} tone={tone} />
            <Text tone={tone} strong={active} style={styles.label}>
              {name}
            </Text>
            <View style={[styles.underline, active && styles.activeUnderline]} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => {
  const fontSize = FONT_SIZE.small * Math.min(theme.textScale, MAX_LABEL_SCALE);
  return {
    bar: {
      flexDirection: 'row',
      width: '100%',
      maxWidth: PAGE_MAX_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: SPACE.page,
    },
    tab: { flex: 1, alignItems: 'center', gap: SPACE.hair + 1, paddingTop: SPACE.small },
    label: { fontSize, lineHeight: fontSize + 3 },
    underline: {
      width: '65%',
      maxWidth: 64,
      height: 3,
      marginTop: SPACE.hair,
      borderRadius: RADIUS,
      backgroundColor: theme.well,
    },
    activeUnderline: { backgroundColor: theme.ink },
  };
});
