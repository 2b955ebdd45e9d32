import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { setUpAlerts } from '../../src/device/push/alertPermissions';
import { createPushReceiver } from '../../src/device/push/pushReceiver';
import { startNotice } from '../../src/device/startNotice';
import { AndroidAudioUsage, AndroidImportance, phone } from './support/notificationsMock';

test('the app prompts once for each launch, for alerts, sound, badge and critical alerts', async () => {
  phone.permissionStatus = 'denied';

  await setUpAlerts();
  await setUpAlerts();

  expect(requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true, allowBadge: true, allowCriticalAlerts: true } }],
  ]);
});

test('notifications that are allowed but muted count as alerts off', async () => {
  phone.isSoundAllowed = false;
  phone.isCriticalAllowed = false;

  expect(await setUpAlerts()).toEqual({ alerts_allowed: false, critical_allowed: false });
});

if (Platform.OS === 'android') {
  test('an alarm channel plays its sound as an alarm and bypasses Do Not Disturb', async () => {
    await setUpAlerts();

    expect(phone.channels.get('alarm_lockdown_v1')).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'alarm_lockdown.wav',
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      bypassDnd: true,
    });
  });

  test('the start notice uses a channel that neither sounds nor vibrates', async () => {
    await setUpAlerts();

    await startNotice.schedule({ type: 'lockdown', is_drill: false });

    const { channelId } = scheduleNotificationAsync.mock.lastCall[0].trigger;
    expect(phone.channels.get(channelId)).toMatchObject({ sound: null, enableVibrate: false });
  });

  describe('after signing out offline', () => {
    beforeEach(async () => {
      jest.useFakeTimers();
      await setUpAlerts();
      Object.assign(phone, { isTokenValid: true, isOnline: false });
      await createPushReceiver({ storage: AsyncStorage }).unregister();
    });
    afterEach(() => jest.useRealTimers());

    test('only the blocked default channel is left', () => {
      expect([...phone.channels]).toMatchObject([
        ['signed_out_v1', { importance: AndroidImportance.NONE }],
      ]);
    });

    test('the token is revoked once the network returns', async () => {
      expect(phone.isTokenValid).toBe(true);

      phone.isOnline = true;
      await jest.advanceTimersByTimeAsync(30_000);

      expect(phone.isTokenValid).toBe(false);
    });
  });
}
