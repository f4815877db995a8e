import { Oxanium_300Light } from '@expo-google-fonts/oxanium/300Light';
import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '@/components/common/TapShield';
import { SheetHost } from '@/components/ui/sheets/SheetHost';
import { keepDailySnapshot } from '@/stores/backup/upkeep';
import { runClock, useClock } from '@/stores/clock';
import { useRecordsStore } from '@/stores/records';
import { catchUp, openSession } from '@/stores/session';
import { RecoveryScreen } from './backup/RecoveryScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { KitProvider } from './KitProvider';
import { AppLock } from './lock/AppLock';
import { Navigation } from './navigation/Navigation';
import { Notices } from './Notices';

/** The snapshot follows once the changes pause for this long, so that no tap waits for it. */
const SNAPSHOT_DELAY_MS = 15_000;

/** Keeps the stores in step with the phone while the app is on screen. Gives true once it can be drawn. */
function useSession(hasFonts: boolean): boolean {
  const [isOpen, setOpen] = useState(false);
  const isLoading = useRecordsStore((state) => state.status === 'loading');
  const ready = isOpen && !isLoading && hasFonts;
  const tellDrawn = useRef<() => void>(undefined);
  useEffect(() => {
    const session = openSession(new Promise((resolve) => (tellDrawn.current = resolve)));
    void session.opened.then(() => setOpen(true));
    const stopClock = runClock();
    const stopWatchingDay = useClock.subscribe(({ day }, previous) => {
      if (day !== previous.day) void catchUp();
    });
    let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatchingRecords = useRecordsStore.subscribe(() => {
      clearTimeout(snapshotTimer);
      snapshotTimer = setTimeout(() => keepDailySnapshot(), SNAPSHOT_DELAY_MS);
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp();
      // A first day's records would otherwise have no snapshot until the next visit.
      if (state === 'background') void keepDailySnapshot();
    });
    return () => {
      foreground.remove();
      stopWatchingRecords();
      clearTimeout(snapshotTimer);
      stopWatchingDay();
      stopClock();
      session.close();
    };
  }, []);
  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    tellDrawn.current?.();
  }, [ready]);
  return ready;
}

/** The entry point calls `beginSession` before this is drawn. */
export function App(): ReactNode {
  const status = useRecordsStore((state) => state.status);
  const [fontsLoaded, fontError] = useFonts({
    Oxanium_300Light,
    Oxanium_400Regular,
    Oxanium_500Medium,
    Oxanium_600SemiBold,
  });
  const ready = useSession(fontsLoaded || fontError !== null);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KitProvider>
          <AppLock>
            <Notices>
              <ErrorBoundary>
                <SheetHost>{status === 'ready' ? <Navigation /> : <RecoveryScreen />}</SheetHost>
              </ErrorBoundary>
            </Notices>
          </AppLock>
          <TapShield />
        </KitProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
