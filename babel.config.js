/** These list screens or icons, each of which loads when it is first used. */
const LISTS = /(app[\\/](\w+[\\/]screens\.ts|navigation[\\/]Tabs\.tsx)|icons[\\/]glyphs\.ts)$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro also loads this configuration without a file, which a bare pattern would refuse.
      test: (file) => LISTS.test(file),
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
