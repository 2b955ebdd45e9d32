import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushReceiver } from '../../../domain/push/pushGateway';
import type { LocalServices } from '../localServices';
import { setUpAlerts } from './alertPermissions';
import { removeDeviceRow, saveDeviceRow } from './deviceRow';
import { blockChannels } from './notificationChannels';
import { parseNotification } from './parseNotification';
import { createTokenRevocation } from './tokenRevocation';

/** Receives pushes through the phone's native APNs or FCM token. */
export function createPushReceiver(services: LocalServices): PushReceiver {
  const revocation = createTokenRevocation(services.storage);
  let currentAccountId: string | null = null;
  let currentToken: string | null = null;

  async function register(accountId: string): Promise<void> {
    currentAccountId = accountId;
    const [permissions] = await Promise.all([setUpAlerts(), revocation.cancel()]);
    // The prompt and the token request can each outlast a sign-out.
    if (currentAccountId !== accountId) return;
    const token: string = (await Notifications.getDevicePushTokenAsync()).data;
    if (currentAccountId !== accountId) return;
    currentToken = token;
    await saveDeviceRow(services, accountId, token, permissions);
  }

  async function unregister(): Promise<void> {
    currentAccountId = null;
    Notifications.clearLastNotificationResponse();
    // Removing the row needs the network and a valid session. The other steps do not wait for it.
    await Promise.all([
      removeDeviceRow(services),
      revocation.start(),
      Notifications.dismissAllNotificationsAsync(),
      Platform.OS === 'android' ? blockChannels() : Promise.resolve(),
    ]);
  }

  // Also fires for every token request, so only a change of a known token registers again.
  Notifications.addPushTokenListener(({ data: token }) => {
    if (currentToken === null || token === currentToken) return;
    currentToken = token;
    if (currentAccountId !== null) register(currentAccountId).catch(console.warn);
  });

  // Runs only in the foreground, where the app plays each alert's sound itself, once.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: currentAccountId !== null && parseNotification(notification) !== undefined,
      shouldShowList: currentAccountId !== null,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    register,
    unregister,
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const payload = parseNotification(notification);
        if (payload) handler(payload);
      });
      return () => subscription.remove();
    },
  };
}
