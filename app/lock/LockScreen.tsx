import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { Lock, LockOpen } from '@/components/icons/glyphs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { unlock } from '@/stores/lock';

/** Back would otherwise close the screens and sheets under the lock. */
function leaveApp(): void {
  BackHandler.exitApp();
}

/** Unless `locked`, it only stands in for the app in the app switcher. */
export function LockScreen({ locked }: { locked: boolean }): ReactNode {
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  useHardwareBack(locked ? leaveApp : undefined);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        eyebrow="Everything stays on this phone"
        title="Daykeep"
        dock={
          locked && <Button label="Unlock" icon={LockOpen} variant="solid" grow onPress={unlock} />
        }
      >
        <EmptyState
          icon={Lock}
          title={locked ? 'Locked' : 'Hidden'}
          text={
            locked
              ? 'Unlock with your face, your fingerprint or this phone’s passcode.'
              : 'Your records are out of sight until you come back.'
          }
        />
      </Screen>
    </View>
  );
}
