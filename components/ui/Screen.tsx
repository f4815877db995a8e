import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Arrive } from '@/components/common/Arrive';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { PAGE_MAX_WIDTH, SPACE } from '@/constants/sizes';
import { Dock } from './Dock';

export interface ScreenProps {
  title: string;
  /** The small line above the title. */
  eyebrow?: string;
  /** Sits beside the title, or under it when there is no room. */
  aside?: ReactNode;
  /** Stays visible just above the dock. */
  footer?: ReactNode;
  dock?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen: heading, content, and controls by the thumb. */
export function Screen({ title, eyebrow, aside, footer, dock, children }: ScreenProps): ReactNode {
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
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <View style={[styles.column, padding]}>
        <Arrive from="above" style={styles.content}>
          <View style={styles.header}>
            <View style={styles.heading}>
              {eyebrow !== undefined && (
                <Text size="label" tone="muted" numberOfLines={2}>
                  {eyebrow}
                </Text>
              )}
              <Text role="heading" size="title" numberOfLines={2}>
                {title}
              </Text>
            </View>
            {aside && <View style={styles.aside}>{aside}</View>}
          </View>
          {children}
        </Arrive>
        {footer}
        {dock && <Dock>{dock}</Dock>}
      </View>
    </KeyboardAvoidingView>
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
  aside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
}));
