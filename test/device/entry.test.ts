import AsyncStorage from '@react-native-async-storage/async-storage';
import { ensureString } from 'ensure-string';
import { AppRegistry, Platform } from 'react-native';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { catchUp } from '@/stores/session';
import { aReminder, at, NOW, recordsWith } from '../support/builders';
import { notificationCentre as centre } from '../support/fakeNotifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/fakeNotifications').fakeNotifications,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../support/fakeNotifications').fakeTaskManager,
);
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: jest.requireActual('../support/builders').ZONE }],
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@/app/App', () => mockLoadApp());
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@/device/cryptography', () => ({
  cryptography: jest.requireActual('../support/memoryKeys').nodeCryptography,
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (Root) => Root }));

const mockLoadApp = jest.fn(() => ({ App: () => null }));

const ONLY_FOR_SCREENS =
  /^\/(app|components|(rules|stores)\/transfer)\/|\/node_modules\/(@react-navigation|@shopify|@exodus|papaparse|ical|chrono-node|react-native-(reanimated|gesture-handler|svg|screens))/;

const evaluated = () =>
  Object.keys(require.cache)
    .filter((path) => !path.endsWith('jestSetup.js'))
    .map((path) => path.replace(process.cwd(), '').replaceAll('\\', '/'));

test('the entry evaluates no screen, importer or decoder, even for Done, until the app is drawn', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(at(NOW).instant);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  centre.granted = true;

  jest.requireActual('@/index');
  await new RecordKeeper(AsyncStorage).save(recordsWith({ reminders: [aReminder()] }));
  if (Platform.OS === 'android') {
    await catchUp();
    await centre.ringUntil(at('2027-01-08T17:00').instant);
    await centre.press('done');
    expect((await new RecordKeeper(AsyncStorage).load()).occurrenceMarks.size).toBe(1);
  }
  expect(evaluated().filter((path) => ONLY_FOR_SCREENS.test(path))).toEqual([]);
  expect(evaluated()).toContain('/stores/session.ts');
  expect(mockLoadApp).not.toHaveBeenCalled();

  // Under Node the library builds on Node's decoder, which Expo has replaced.
  globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
  const [name, provideRoot] = register.mock.lastCall;
  expect([name, provideRoot()().type.name]).toEqual(['main', 'App']);
  expect(TextDecoder).toBe(jest.requireActual('@exodus/bytes/encoding-lite.js').TextDecoder);
  expect(ensureString(new Uint8Array([0x80, 0xa3]))).toBe('€£');
  expect(ensureString(new Uint8Array([0xfe, 0xff, 0x20, 0xac]))).toBe('€');
  expect(ensureString(new Uint8Array([0xe8]), { encoding: 'windows-1250' })).toBe('č');
});

test('a release logs a rejection that nothing handles, without its message', () => {
  const track = jest.fn();
  const addToErrorLog = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: track };
  jest.isolateModules(() => {
    jest.doMock('@/stores/errors/errorLog', () => ({ addToErrorLog, beginErrorLog: jest.fn() }));
    jest.requireActual('@/device/ports');
    const build = jest.replaceProperty(globalThis, '__DEV__', false);
    jest.requireActual('@/index');
    build.restore();
  });
  const [{ allRejections, onUnhandled }] = track.mock.lastCall;
  onUnhandled(1, new TypeError('Insulin'));
  expect(allRejections).toBe(true);
  expect(addToErrorLog.mock.lastCall[0]).toMatch(/^working in the background\nTypeError\n/);
  expect(addToErrorLog.mock.lastCall[0]).not.toContain('Insulin');
});
