import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenLock } from '@/ports/screenLock';

const FULL_BLUR = 1;

function blurWhenInactive(hidden: boolean): Promise<void> {
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}

async function secureWindow(hidden: boolean): Promise<void> {
  // The library ignores a repeated request, even when Android has since made a new window.
  await allowScreenCaptureAsync();
  if (hidden) await preventScreenCaptureAsync();
}

export const screenLock: ScreenLock = {
  // `isEnrolledAsync` would overlook a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    // After a prompt that never appeared, Android's module would refuse every other.
    if (Platform.OS === 'android') await cancelAuthenticate();
    return (await authenticateAsync({ promptMessage, requireConfirmation: false })).success;
  },
  hideInAppSwitcher: Platform.OS === 'ios' ? blurWhenInactive : secureWindow,
};
