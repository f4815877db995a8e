import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Arrive } from '@/components/common/Arrive';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { ChevronDown } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { PAGE_MAX_WIDTH, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { AboveKeyboard } from './AboveKeyboard';
import { Dock } from './Dock';
import { ToastSlot } from './Toasts';

export interface ScreenProps {
  title: string;
  /** The small line above the title. An element that gives text can change it without the screen. */
  eyebrow?: string | ReactElement;
  /** Makes the heading a button. */
  headingAction?: { label: string; onPress(): void };
  /** Sits beside the title, or under it when there is no room. */
  aside?: ReactNode;
  /** Stays visible just above the dock. */
  footer?: ReactNode;
  dock?: ReactNode;
  children?: ReactNode;
}

interface HeadingProps extends Pick<ScreenProps, 'title' | 'eyebrow'> {
  label?: string;
  onPress?(): void;
}

const Heading = memoControl(function Heading({
  title,
  eyebrow,
  label,
  onPress,
}: HeadingProps): ReactNode {
  const styles = useStyles();
  const small = eyebrow !== undefined && (
    <Text size="label" tone="muted" numberOfLines={2} style={styles.eyebrowText}>
      {eyebrow}
    </Text>
  );
  const large = (
    <Text role="heading" size="title" numberOfLines={2}>
      {title}
    </Text>
  );
  if (!onPress)
    return (
      <View style={styles.heading}>
        {small}
        {large}
      </View>
    );
  return (
    <Tappable
      label={`${label}: ${[title, eyebrow].filter(Boolean).join(' ')}`}
      onPress={() => onPress()}
      style={[styles.heading, styles.headingButton]}
    >
      {small && (
        <View style={styles.eyebrow}>
          {small}
          <Icon glyph={ChevronDown} tone="muted" size={16} />
        </View>
      )}
      {large}
    </Tappable>
  );
});

/** The frame of every screen: heading, content, and controls by the thumb. */
export function Screen({
  aside,
  footer,
  dock,
  children,
  headingAction,
  ...heading
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const padding = {
    paddingTop: Math.max(insets.top, SPACE.medium) + SPACE.medium,
    paddingBottom: bottomInset + (aboveTabBar ? SPACE.tight : SPACE.page),
    paddingLeft: insets.left + SPACE.page,
    paddingRight: insets.right + SPACE.page,
  };
  return (
    <AboveKeyboard inset={bottomInset} style={styles.page}>
      <View style={[styles.column, padding]}>
        <Arrive from="above" style={styles.content}>
          <View style={styles.header}>
            <Heading {...heading} {...headingAction} />
            {aside && <View style={styles.aside}>{aside}</View>}
          </View>
          {children}
        </Arrive>
        <ToastSlot />
        {footer}
        {dock && <Dock>{dock}</Dock>}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.small,
    paddingHorizontal: SPACE.tight,
    paddingBottom: SPACE.page,
  },
  heading: { maxWidth: '100%' },
  headingButton: { minHeight: TOUCH_TARGET },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair },
  eyebrowText: { flexShrink: 1 },
  aside: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.small,
  },
}));
