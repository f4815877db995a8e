import type { NotificationContent } from 'expo-notifications';
import type { Occurrence } from '@/rules/agenda/schema';

/** Travels with each alert, since the systems report its time in different units. */
export type AlertPayload = { fireAt: number; occurrence?: Occurrence };

export function payloadOf(content: NotificationContent & { dataString?: string }): AlertPayload {
  // Android's background task gets the data as text.
  return { fireAt: 0, ...(content.data ?? JSON.parse(content.dataString ?? '{}')) };
}
