import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { DAY_MS } from '@/constants/durations';
import { SOUND_IDS, SOUND_NAMES, type SoundId } from '@/constants/sounds';
import type { AlertPermission, NotificationScheduler } from '@/ports/notificationScheduler';
import type { HeldAlert } from '@/rules/alerts/alert';
import { listenForAnswers } from './answers';
import { type AlertPayload, payloadOf } from './payload';

const CATEGORY = 'reminder';
/** Its Done opens the app on Android too. */
const ASKING_CATEGORY = 'question';
/** Both systems drop an alert whose time passes while it is being scheduled. */
const MIN_LEAD_MS = 2000;

/** A channel's sound can never change, so a changed sound file needs a new version here. */
function channelOf(sound: SoundId): string {
  return `${sound}_v1`;
}

async function prepare(): Promise<void> {
  // iOS runs no JavaScript for a button unless the button opens the app.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  const done = { identifier: 'done', buttonTitle: 'Done', options };
  const snooze = { identifier: 'snooze', buttonTitle: 'Snooze', options };
  await Notifications.setNotificationCategoryAsync(CATEGORY, [done, snooze]);
  await Notifications.setNotificationCategoryAsync(ASKING_CATEGORY, [
    { ...done, options: { opensAppToForeground: true } },
    snooze,
  ]);
  if (Platform.OS !== 'android') return;
  for (const sound of SOUND_IDS) {
    await Notifications.setNotificationChannelAsync(channelOf(sound), {
      name: `Alerts with the ${SOUND_NAMES[sound]} sound`,
      importance: Notifications.AndroidImportance.HIGH,
      sound: `${sound}.wav`,
      enableVibrate: true,
    });
  }
}

async function listSwitchedOff(): Promise<SoundId[]> {
  const channels = await Notifications.getNotificationChannelsAsync();
  const off = channels.filter(
    ({ importance }) => importance === Notifications.AndroidImportance.NONE,
  );
  return SOUND_IDS.filter((sound) => off.some(({ id }) => id === channelOf(sound)));
}

function triggerOf(
  fireAt: number,
  everyDays: number | undefined,
): Notifications.DateTriggerInput | Notifications.TimeIntervalTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  return everyDays
    ? { type: TIME_INTERVAL, seconds: (everyDays * DAY_MS) / 1000, repeats: true }
    : { type: DATE, date: Math.max(fireAt, Date.now() + MIN_LEAD_MS) };
}

function heldAlert({ identifier, content }: Notifications.NotificationRequest): HeldAlert {
  const [title, body] = [content.title ?? '', content.body ?? ''];
  return { ...payloadOf(content), id: identifier, title, body };
}

export function createScheduler(): NotificationScheduler {
  let prepared: Promise<void> | undefined;
  let permission: AlertPermission | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function ensurePrepared(): Promise<void> {
    return (prepared ??= prepare().catch((error: unknown) => {
      prepared = undefined;
      throw error;
    }));
  }

  // Android reports "denied" before it has ever asked, so the status itself says nothing.
  function remember({
    granted,
    canAskAgain,
  }: Notifications.NotificationPermissionsStatus): AlertPermission {
    return (permission = granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied');
  }

  async function getPermission(): Promise<AlertPermission> {
    return remember(await Notifications.getPermissionsAsync());
  }

  return {
    capacity: Platform.OS === 'ios' ? 60 : 200,
    getPermission,
    listSwitchedOff: Platform.OS === 'android' ? listSwitchedOff : undefined,
    onAction: listenForAnswers,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensurePrepared();
      return remember(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async schedule(id, title, body, fireAt, sound, actions, everyDays) {
      if ((permission ?? (await getPermission())) !== 'granted') return null;
      await ensurePrepared();
      // The systems do not tell a pending alert's sound by name.
      const data: AlertPayload & Pick<HeldAlert, 'sound'> = {
        fireAt,
        sound,
        ...(actions && { occurrence: actions }),
      };
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          sound: `${sound}.wav`,
          interruptionLevel: 'timeSensitive',
          ...(actions && { categoryIdentifier: actions.asks ? ASKING_CATEGORY : CATEGORY }),
        },
        trigger: { ...triggerOf(fireAt, everyDays), channelId: channelOf(sound) },
      });
    },

    async listPending() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(heldAlert);
    },

    async dismissShown(choose) {
      const shown = await Notifications.getPresentedNotificationsAsync();
      for (const { id } of choose(shown.map(({ request }) => heldAlert(request))))
        await Notifications.dismissNotificationAsync(id);
    },
  };
}
