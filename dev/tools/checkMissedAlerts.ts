// CI compiles no Kotlin, so this holds the receiver to the source of the library that it extends.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import type { AlertPayload } from '@/device/alerts/payload';

const LIBRARY = 'node_modules/expo-notifications/android/src/main';
const PACKAGE = 'expo.modules.notifications';

/** Every declaration that the receiver uses, by file. */
const DECLARATIONS = {
  'service/NotificationsService.kt': [
    'open class NotificationsService : BroadcastReceiver() {',
    'open fun onSetupScheduledNotifications(context: Context, intent: Intent) =',
    'open fun onPresentNotification(context: Context, intent: Intent) =',
    'const val NOTIFICATION_KEY =',
    'protected open fun getPresentationDelegate(context: Context): PresentationDelegate',
    'protected open fun getSchedulingDelegate(context: Context): SchedulingDelegate',
    'fun receive(context: Context, notification: Notification, receiver: ResultReceiver? = null) {',
  ],
  'service/interfaces/PresentationDelegate.kt': [
    'fun getAllPresentedNotifications(): Collection<Notification>',
    'fun dismissNotifications(identifiers: Collection<String>)',
  ],
  'service/interfaces/SchedulingDelegate.kt': [
    'fun getAllScheduledNotifications(): Collection<NotificationRequest>',
  ],
  'notifications/triggers/NotificationTriggers.kt': [
    'class DateTrigger(override val channelId: String?, val timestamp: Long)',
  ],
  'notifications/model/Notification.java': [
    'public Notification(NotificationRequest request) {',
    'public Date getOriginDate() {',
    'public NotificationRequest getNotificationRequest() {',
  ],
  'notifications/model/NotificationRequest.java': [
    'public String getIdentifier() {',
    'public NotificationTrigger getTrigger() {',
    'public INotificationContent getContent() {',
  ],
  'notifications/interfaces/INotificationContent.kt': ['val body: JSONObject?'],
};

const OCCURRENCE = 'occurrence' satisfies keyof AlertPayload;
const RECORD_IDS: (keyof NonNullable<AlertPayload[typeof OCCURRENCE]>)[] = ['id', 'sharedWith'];

function checkDeclarations(): void {
  for (const [file, declarations] of Object.entries(DECLARATIONS)) {
    const source = readFileSync(join(LIBRARY, 'java', ...PACKAGE.split('.'), file), 'utf8');
    for (const declaration of declarations) {
      assert(
        source.split('\n').some((line) => line.trim().startsWith(declaration)),
        `MissedAlertsReceiver.kt needs "${declaration}" in ${file}.`,
      );
    }
  }
}

async function receiversIn(folder: string): Promise<{ $: object }[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(folder, 'AndroidManifest.xml'),
  );
  return structuredClone(manifest.application?.[0]?.receiver ?? []);
}

export async function checkMissedAlerts(android: string): Promise<void> {
  checkDeclarations();
  const main = join(android, 'app/src/main');
  const source = readFileSync(join(main, 'java/daykeep/alerts/MissedAlertsReceiver.kt'), 'utf8');
  assert.match(source, /^package daykeep\.alerts$[^]*^class MissedAlertsReceiver /m);
  assert(source.includes(`optJSONObject("${OCCURRENCE}")`));
  for (const field of RECORD_IDS) assert(source.includes(`optString("${field}")`));

  const [original, ...others] = await receiversIn(LIBRARY);
  assert.deepEqual(others, [], 'expo-notifications has another receiver.');
  assert.match(
    JSON.stringify(original),
    /NotificationsService.*NOTIFICATION_EVENT.*BOOT_COMPLETED/,
  );
  assert.deepEqual(await receiversIn(main), [
    { $: { 'android:name': `${PACKAGE}.service.NotificationsService`, 'tools:node': 'remove' } },
    {
      ...original,
      $: {
        'android:name': 'daykeep.alerts.MissedAlertsReceiver',
        'android:enabled': 'true',
        'android:exported': 'false',
      },
    },
  ]);
}
