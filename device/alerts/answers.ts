import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { AlertAnswer } from '@/rules/alerts/answer';
import { payloadOf } from './payload';

const ANSWER_TASK = 'answer-alert';

type AnswerHandler = (answer: AlertAnswer) => Promise<void>;

async function deliver(
  { actionIdentifier, notification }: Notifications.NotificationResponse,
  handler: AnswerHandler,
): Promise<void> {
  const { identifier, content } = notification.request;
  const { occurrence, fireAt } = payloadOf(content);
  const action =
    actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
  try {
    if (occurrence) await handler({ action, alertId: identifier, occurrence, firedAt: fireAt });
    Notifications.clearLastNotificationResponse();
    // Android leaves an alert showing after one of its buttons is pressed.
    await Notifications.dismissNotificationAsync(identifier);
  } catch {
    // The press was not saved, so the alert stays where the user can press it again.
  }
}

export function listenForAnswers(handler: AnswerHandler): () => void {
  const listener = Notifications.addNotificationResponseReceivedListener((response) =>
    deliver(response, handler),
  );
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) void deliver(launchedBy, handler);
  return () => listener.remove();
}

/** Lets Android's buttons work while the app is closed. It must run as the entry file loads. */
export function answerAlertsInBackground(handler: AnswerHandler): void {
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
    if (data && 'actionIdentifier' in data) await deliver(data, handler);
  });
  void Notifications.registerTaskAsync(ANSWER_TASK);
}
