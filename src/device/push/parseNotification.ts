import type { Notification } from 'expo-notifications';
import { pushPayloadSchema, type PushPayload } from '../../../domain/push/pushGateway';

/** Returns undefined for a notification that the server did not send, such as the start notice. */
export function parseNotification(notification: Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse(notification.request.content.data).data;
}
