import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepDailySnapshot } from '@/stores/backup/upkeep';
import { runClock, useClock } from '@/stores/clock';
import { catchUp, openSession } from '@/stores/session';

/** Keeps the stores in step with the phone for as long as the app is on screen. */
export function useSession(): void {
  useEffect(() => {
    const session = openSession();
    const stopClock = runClock();
    const stopWatchingDay = useClock.subscribe(({ day }, previous) => {
      if (day !== previous.day) void catchUp();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp();
      // A first day's records would otherwise have no snapshot until the next visit.
      if (state === 'background') void keepDailySnapshot();
    });
    return () => {
      foreground.remove();
      stopWatchingDay();
      stopClock();
      session.close();
    };
  }, []);
}
