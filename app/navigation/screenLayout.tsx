import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  Activity,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { useTheme } from '@/components/common/theme';
import { TakesToasts } from '@/components/ui/Toasts';
import { HOUR_MS } from '@/constants/durations';
import { useClock } from '@/stores/clock';
import {
  currentRecords,
  ShownRecords,
  useAreRecordsWhole,
  useRecordsStore,
} from '@/stores/records';
import type { Routes } from './routes';

type LayoutProps = PropsWithChildren<{ route: { name: string } }>;
type StackNavigation = NativeStackNavigationProp<Routes>;

function RecordsWhileInFront({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const inFront = useIsFocused();
  const takesToasts = useContext(TakesToasts) && inFront;
  const [shown] = useState(() => createStore(() => ({ records: currentRecords() })));

  // A layout effect, so that a screen that returns to the front is never painted out of date.
  useLayoutEffect(() => {
    const catchUp = (): void => shown.setState({ records: currentRecords() });
    if (inFront) {
      catchUp();
      return useRecordsStore.subscribe(catchUp);
    }
    // Swiping back uncovers a screen before it is in front.
    const stack = navigation.getParent<StackNavigation | undefined>() ?? navigation;
    return stack.addListener('transitionStart', catchUp);
  }, [inFront, navigation, shown]);

  return (
    <ShownRecords value={shown}>
      <TakesToasts value={takesToasts}>{children}</TakesToasts>
    </ShownRecords>
  );
}

/** Today shows while the older records are still being read. Any other screen waits for them. */
function OnceWhole({ children }: PropsWithChildren): ReactNode {
  const { ink } = useTheme();
  if (useAreRecordsWhole()) return children;
  return <ActivityIndicator aria-label="Opening" color={ink} style={StyleSheet.absoluteFill} />;
}

/** For every navigator: a screen out of sight keeps its records, so a change redraws one screen. */
export function screenLayout({ route, children }: LayoutProps): ReactElement {
  const screen = <RecordsWhileInFront>{children}</RecordsWhileInFront>;
  return ['Tabs', 'Today'].includes(route.name) ? screen : <OnceWhole>{screen}</OnceWhole>;
}

/** A preloaded tab is rendered at the lowest priority, and starts its effects when it is first opened. */
function HiddenUntilOpened({ children }: PropsWithChildren): ReactNode {
  const inFront = useIsFocused();
  // One prepared in the morning would otherwise open on the morning's hours.
  const hour = useClock(({ now }) => Math.floor(now.instant / HOUR_MS));
  const [openedIn, setOpenedIn] = useState(inFront ? hour : undefined);
  if (inFront && openedIn === undefined) setOpenedIn(hour);
  return (
    <Activity key={openedIn ?? hour} mode={openedIn === undefined ? 'hidden' : 'visible'}>
      {children}
    </Activity>
  );
}

export function tabLayout({ route, children }: LayoutProps): ReactElement {
  return screenLayout({ route, children: <HiddenUntilOpened>{children}</HiddenUntilOpened> });
}
