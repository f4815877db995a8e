const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  // Babel then rewrites imports, as it does for Jest. Expo's own way adds a getter for each export.
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
