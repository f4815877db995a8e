const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const mavenPermissions = require('./mavenPermissions.json');

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function withSourceFile(config, file, xml) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src', file);
      await XML.writeXMLAsync({ path, xml });
      return mod;
    },
  ]);
}

/** Blocking it in the main manifest would also cut a debug build off from Metro. */
function withoutInternetInRelease(config) {
  return withSourceFile(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [
        { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
      ],
    },
  });
}

/**
 * From Android 12 these rules decide, and `allowBackup: false` stops only the cloud's copy. A direct
 * transfer takes the records and the files. The recovery key would not work on another phone.
 */
function withTransferButNoCloud(config) {
  const whole = (domain) => ({ $: { domain, path: '.' } });
  const withRules = withSourceFile(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': {
      'cloud-backup': { exclude: STORAGE_DOMAINS.map(whole) },
      'device-transfer': { include: ['database', 'file'].map(whole) },
    },
  });
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

/** expo-notifications brings these for a count on the icon, which Daykeep never sets. */
function withoutLauncherBadges(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(
    config,
    mavenPermissions['me.leolin:ShortcutBadger'],
  );
}

module.exports = function withPrivateAndroid(config) {
  return withPlugins(config, [
    withoutInternetInRelease,
    withTransferButNoCloud,
    withoutLauncherBadges,
  ]);
};
