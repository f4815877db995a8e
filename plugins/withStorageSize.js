const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage stops at 6 MB by default, which is a few years of records. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return mod;
  });
};
