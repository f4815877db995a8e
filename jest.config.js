const UNBUILT_PACKAGES =
  '(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|lucide-react-native|ensure-string|@exodus/bytes)';

/** Node runs the rest as it is, which is much quicker. */
const ONLY_TYPES_AND_IMPORTS = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

const shared = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT_PACKAGES})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest cannot follow this package's wildcard exports.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
};

const LOGIC_TESTS = '<rootDir>/test/{rules,stores}/**/*.test.ts';
/** These spoil every step or bit in turn. */
const FAULT_SWEEPS = '**/test/stores/backup/{faults,migrationFaults,bitFlips}.test.ts';

const logic = {
  ...shared,
  // Looking up a global in Jest's sandbox is slow.
  sandboxInjectedGlobals:
    'Array JSON Map Math Number Object Promise Set String Uint8Array WeakMap Infinity'.split(' '),
  transform: { '\\.m?[jt]s$': ['babel-jest', ONLY_TYPES_AND_IMPORTS] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
};

function phone(system, folders, displayName = system) {
  return {
    ...shared,
    displayName,
    preset: `jest-expo/${system}`,
    testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts?(x)`),
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts', '<rootDir>/test/support/setUpPhone.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  testTimeout: 300_000,
  projects: [
    { ...logic, displayName: 'logic', testMatch: [LOGIC_TESTS, `!${FAULT_SWEEPS}`] },
    { ...logic, displayName: 'faults', testMatch: [FAULT_SWEEPS] },
    phone('ios', ['screens', 'device']),
    phone('android', ['device']),
    phone('android', ['screens'], 'android-screens'),
  ],
};
