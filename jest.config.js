const UNBUILT_PACKAGES =
  '(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|lucide-react-native|ensure-string|@exodus/bytes)';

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

function phone(system, folders) {
  return {
    ...shared,
    displayName: system,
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
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{rules,stores}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
    },
    phone('ios', ['screens', 'device']),
    phone('android', ['screens', 'device']),
  ],
};
