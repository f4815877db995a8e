const LISTS_SCREENS = /app[\\/](\w+[\\/]screens\.ts|navigation[\\/]Tabs\.tsx)$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro also loads this configuration without a file, which a bare pattern would refuse.
      test: (file) => LISTS_SCREENS.test(file),
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
