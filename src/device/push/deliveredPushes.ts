import { compact } from 'es-toolkit';
import { getLastNotificationResponse, getPresentedNotificationsAsync } from 'expo-notifications';
import type { PushPayload } from '../../../domain/push/pushGateway';
import { parseNotification } from './parseNotification';

/** The pushes in the notification tray, and the one whose tap opened the app. It never rejects. */
export async function readDeliveredPushes(): Promise<PushPayload[]> {
  const notifications = await getPresentedNotificationsAsync().catch(() => []);
  const tapped = getLastNotificationResponse()?.notification;
  return compact(compact([tapped, ...notifications]).map(parseNotification));
}
