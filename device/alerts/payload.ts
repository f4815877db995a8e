import type { NotificationContent } from 'expo-notifications';
import type { AlertSubject } from '@/rules/alerts/alert';

/** Travels with each alert, since the systems report its time in different units. */
export type AlertPayload = { fireAt: number; occurrence?: AlertSubject };

export function payloadOf(content: NotificationContent & { dataString?: string }): AlertPayload {
  // Android's background task gets the data as text.
  return { fireAt: 0, ...(content.data ?? JSON.parse(content.dataString ?? '{}')) };
}
