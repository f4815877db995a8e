const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phones = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phones.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
