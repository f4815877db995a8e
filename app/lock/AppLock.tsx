import { type ReactNode, useLayoutEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { followAppState, startLock, useLock, useLocked, useLockIsOn } from '@/stores/lock';
import { LockScreen } from './LockScreen';

/** The app stays mounted under the lock, so a half-typed form or an open sheet is still there. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const locked = useLocked();
  const away = useLock((state) => state.away);
  const covered = useLockIsOn() && (locked || away);

  useLayoutEffect(() => {
    const stopLock = startLock(AppState.currentState);
    const listener = AppState.addEventListener('change', followAppState);
    return () => {
      listener.remove();
      stopLock();
    };
  }, []);

  return (
    <>
      <View
        aria-hidden={covered}
        collapsable={false}
        // A keyboard could otherwise reach controls that nobody can see.
        onFocus={covered ? ({ target }) => target.blur() : undefined}
        style={[styles.app, covered && styles.hidden]}
      >
        {children}
      </View>
      {covered && <LockScreen locked={locked} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
