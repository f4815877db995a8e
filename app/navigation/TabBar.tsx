import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { CalendarDays, HexagonOutline, LayoutGrid, Sun, Wallet } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { FONT_SIZE, PAGE_MAX_WIDTH, RADIUS, SPACE } from '@/constants/sizes';
import { useIdleWork } from './useIdleWork';

const TAB_ICONS = {
  Today: Sun,
  Planner: CalendarDays,
  Habits: HexagonOutline,
  Money: Wallet,
  More: LayoutGrid,
};

export type TabName = keyof typeof TAB_ICONS;

const LATER_TABS = Object.keys(TAB_ICONS).slice(1);

/** Five labels share the width of the smallest phone, so they grow only this much. */
const MAX_LABEL_SCALE = 1.25;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: TabName;
  active: boolean;
}

const Tab = memo(function Tab({ routeKey, name, active, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const tone = active ? 'text' : 'muted';
  function open(): void {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <Tappable
      role="tab"
      stays
      label={name}
      aria-selected={active}
      onPress={open}
      style={styles.tab}
    >
      <Icon glyph={TAB_ICONS[name]} size={22} tone={tone} />
      <Text tone={tone} strong={active} style={styles.label}>
        {name}
      </Text>
      <View style={[styles.underline, active && styles.activeUnderline]} />
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  useIdleWork(
    useMemo(
      () => LATER_TABS.map((name) => () => navigation.dispatch(CommonActions.preload(name))),
      [navigation],
    ),
  );
  return (
    <View
      role="tablist"
      style={[useStyles().bar, { paddingBottom: Math.max(insets.bottom, SPACE.page) }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeKey={key}
          name={name as TabName}
          active={index === state.index}
          navigation={navigation}
        />
      ))}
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
