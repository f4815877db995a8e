import { Platform } from 'react-native';

const android = Platform.OS === 'android';

function freshState() {
  return {
    saved: new Map(),
    armed: new Set(),
    shown: [],
    heard: [],
    channels: new Map(),
    categories: new Map(),
    granted: false,
    canAskAgain: true,
    userAllows: true,
    ...freshProcess(),
  };
}

function freshProcess() {
  return { listeners: new Set(), handler: null, tasks: new Map(), lastResponse: null };
}

/** The phone's side of expo-notifications, with the habits that each system has. */
export const notificationCentre = {
  ...freshState(),
  reset: () => Object.assign(centre, freshState()),
  killApp: () => Object.assign(centre, freshProcess()),
  /** Android's force-stop clears the alarms but not the saved requests. */
  forceStop() {
    centre.killApp();
    if (android) centre.armed.clear();
  },
  async ringUntil(time, { foreground = false } = {}) {
    for (let request = nextDue(time); request; request = nextDue(time)) {
      const { identifier, trigger } = request;
      centre.saved.delete(identifier);
      if (trigger.repeats) centre.saved.set(identifier, withDate(request, trigger.date));
      centre.shown = centre.shown.filter((shown) => shown.request.identifier !== identifier);
      if (android && centre.shown.length >= 50) continue;
      const shows = foreground
        ? await centre.handler?.handleNotification()
        : { shouldShowBanner: true, shouldPlaySound: true };
      if (shows?.shouldShowBanner)
        centre.shown.push({ request, date: request.trigger.date / (android ? 1 : 1000) });
      if (shows?.shouldPlaySound)
        centre.heard.push(
          android ? centre.channels.get(request.trigger.channelId)?.sound : request.content.sound,
        );
    }
    jest.spyOn(Date, 'now').mockReturnValue(time);
  },
  /** One press reaches the task, the listeners and the last response. */
  async press(actionIdentifier) {
    const notification = centre.shown.at(-1);
    const { data, ...content } = notification.request.content;
    const button = centre.categories
      .get(content.categoryIdentifier)
      ?.find(({ identifier }) => identifier === actionIdentifier);
    if (!button && actionIdentifier !== fakeNotifications.DEFAULT_ACTION_IDENTIFIER)
      throw new Error('The alert has no such button.');
    if (!android || !button) centre.shown.pop();
    if (!android && button && !button.options?.opensAppToForeground) return;
    const response = { actionIdentifier, notification };
    const asText = {
      actionIdentifier,
      notification: {
        ...notification,
        request: {
          ...notification.request,
          content: { ...content, dataString: JSON.stringify(data) },
        },
      },
    };
    centre.lastResponse = response;
    await Promise.all([
      android && button && centre.tasks.get(centre.registeredTask)?.({ data: asText }),
      ...[...centre.listeners].map((listener) => listener(response)),
    ]);
  },
};

const centre = notificationCentre;

const nextDue = (time) =>
  [...centre.saved.values()]
    .filter(({ identifier, trigger }) => centre.armed.has(identifier) && trigger.date <= time)
    .sort((a, b) => a.trigger.date - b.trigger.date)[0];

/** Notes when an interval that starts at `from` next ends. */
function withDate(request, from) {
  const { trigger } = request;
  if (trigger.type === 'date') return request;
  if (trigger.type !== 'timeInterval')
    throw new Error('A trigger without a type would fire at once.');
  return { ...request, trigger: { ...trigger, date: from + trigger.seconds * 1000 } };
}

const permission = () => ({
  granted: centre.granted,
  canAskAgain: centre.canAskAgain,
  status: centre.granted ? 'granted' : android || !centre.canAskAgain ? 'denied' : 'undetermined',
});

export const fakeNotifications = {
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: (handler) => (centre.handler = handler),
  async setNotificationCategoryAsync(id, buttons) {
    if (/[:-]/.test(id)) throw new Error('A category id cannot hold ":" or "-".');
    centre.categories.set(id, buttons);
  },
  async setNotificationChannelAsync(id, channel) {
    if (!centre.channels.has(id)) centre.channels.set(id, channel);
  },
  getNotificationChannelsAsync: async () =>
    [...centre.channels].map(([id, channel]) => ({ id, ...channel })),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (centre.canAskAgain && (!android || centre.channels.size > 0)) {
      centre.granted = centre.userAllows;
      centre.canAskAgain = centre.granted || android;
    }
    return permission();
  },
  async scheduleNotificationAsync(given) {
    const request = withDate(given, Date.now());
    const { identifier, trigger } = request;
    centre.saved.delete(identifier);
    if (trigger.date < Date.now() + 1000) {
      if (android) return identifier;
      throw new Error('The time interval must be greater than 0.');
    }
    if (android && centre.saved.size >= 500)
      throw new Error('Maximum limit of concurrent alarms reached.');
    if (!android && centre.saved.size >= 64) return identifier;
    centre.saved.set(identifier, request);
    centre.armed.add(identifier);
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void centre.saved.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.saved.clear(),
  getAllScheduledNotificationsAsync: async () => [...centre.saved.values()],
  getPresentedNotificationsAsync: async () => [...centre.shown],
  dismissNotificationAsync: async (id) =>
    void (centre.shown = centre.shown.filter(({ request }) => request.identifier !== id)),
  addNotificationResponseReceivedListener(listener) {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  async registerTaskAsync(name) {
    if (!android) throw new Error('Background remote notifications are not configured.');
    centre.registeredTask = name;
  },
};

export const fakeTaskManager = { defineTask: (name, task) => centre.tasks.set(name, task) };
