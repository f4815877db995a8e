const { withAndroidManifest } = require('expo/config-plugins');

// Android 12 grants the first on install; later versions deny it by default and grant the second.
const EXACT_ALARMS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/** Without these, Android may ring an alert an hour late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM')),
      ...EXACT_ALARMS.map(($) => ({ $ })),
    ];
    return mod;
  });
};
