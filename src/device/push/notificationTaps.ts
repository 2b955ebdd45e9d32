import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { PushPayload } from '../../../domain/push/pushGateway';
import type { Unsubscribe } from '../../services';
import { parseNotification } from './parseNotification';

/** Also reports the last tap made while nothing listened, such as the one that launched the app. */
export function listenToNotificationTaps(onTap: (payload: PushPayload) => void): Unsubscribe {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const payload = parseNotification(notification);
    if (payload) onTap(payload);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}
