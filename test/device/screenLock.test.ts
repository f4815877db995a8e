import authentication from 'expo-local-authentication/build/ExpoLocalAuthentication';
import capture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';
import { screenLock } from '@/device/screenLock';

// Only the native halves are replaced, so the libraries' own JavaScript runs.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
  ...(jest.requireActual('react-native').Platform.OS === 'android' && {
    cancelAuthenticate: jest.fn(),
  }),
}));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => {
  const window = { secure: false, blur: 0 };
  return {
    window,
    preventScreenCapture: async () => (window.secure = true),
    allowScreenCapture: async () => (window.secure = false),
    ...(jest.requireActual('react-native').Platform.OS === 'ios' && {
      enableAppSwitcherProtection: async (blur) => (window.blur = blur),
      disableAppSwitcherProtection: async () => (window.blur = 0),
    }),
  };
});

const PLAIN = { secure: false, blur: 0 };
const HIDDEN = Platform.OS === 'ios' ? { secure: false, blur: 1 } : { secure: true, blur: 0 };

test.each([
  ['nothing', 0, false],
  ['only a passcode', 1, true],
  ['biometrics', 3, true],
])('availability on a phone with %s', async (_name, level, available) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await screenLock.isAvailable()).toBe(available);
});

test.each([{ success: true }, { success: false, error: 'user_cancel' }])(
  'the prompt offers the passcode, and reports %j',
  async (result) => {
    authentication.authenticateAsync.mockResolvedValue(result);
    expect(await screenLock.authenticate('Unlock Daykeep')).toBe(result.success);
    const [options] = authentication.authenticateAsync.mock.lastCall;
    expect(options.promptMessage).toBe('Unlock Daykeep');
    expect(options.disableDeviceFallback).toBeFalsy();
  },
);

test('a prompt that never ended does not block the next', async () => {
  // Android's module stays busy until it is cancelled; iOS starts afresh each time.
  let busy = Platform.OS === 'android';
  authentication.cancelAuthenticate?.mockImplementation(async () => (busy = false));
  authentication.authenticateAsync.mockImplementation(async () =>
    busy ? { success: false, error: 'app_cancel' } : { success: true },
  );
  expect(await screenLock.authenticate('Unlock Daykeep')).toBe(true);
});

test('it hides the window, hides a new one, and shows it again', async () => {
  await screenLock.hideInAppSwitcher(true);
  expect(capture.window).toEqual(HIDDEN);
  Object.assign(capture.window, PLAIN);
  await screenLock.hideInAppSwitcher(true);
  expect(capture.window).toEqual(HIDDEN);
  await screenLock.hideInAppSwitcher(false);
  expect(capture.window).toEqual(PLAIN);
});
