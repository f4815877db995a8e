const { cp } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const {
  AndroidConfig: { Manifest },
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const SOURCE = 'MissedAlertsReceiver.kt';
const RECEIVER = 'daykeep.alerts.MissedAlertsReceiver';
const LIBRARY_RECEIVER = 'expo.modules.notifications.service.NotificationsService';
const LIBRARY_MANIFEST = join(
  dirname(require.resolve('expo-notifications/package.json')),
  'android/src/main/AndroidManifest.xml',
);

function withReceiverSource(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java/daykeep/alerts');
      await cp(join(__dirname, SOURCE), join(folder, SOURCE));
      return mod;
    },
  ]);
}

/** Left beside ours, the library's receiver could delete the missed alerts before they are read. */
function withReceiverReplaced(config) {
  return withAndroidManifest(config, async (mod) => {
    const library = await Manifest.readAndroidManifestAsync(LIBRARY_MANIFEST);
    const [original] = library.manifest.application[0].receiver;
    const application = Manifest.getMainApplicationOrThrow(
      Manifest.ensureToolsAvailable(mod.modResults),
    );
    application.receiver = [
      ...(application.receiver ?? []).filter(
        ({ $ }) => ![RECEIVER, LIBRARY_RECEIVER].includes($['android:name']),
      ),
      { $: { 'android:name': LIBRARY_RECEIVER, 'tools:node': 'remove' } },
      { ...original, $: { ...original.$, 'android:name': RECEIVER } },
    ];
    return mod;
  });
}

/** expo-notifications ships compiled, so its receiver is subclassed and cannot be patched. */
module.exports = function withMissedAlerts(config) {
  return withPlugins(config, [withReceiverSource, withReceiverReplaced]);
};
