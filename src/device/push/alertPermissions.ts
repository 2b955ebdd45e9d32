import { once } from 'es-toolkit';
import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationChannel,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertPermissions } from '../../../domain/push/device';
import { createChannels } from './notificationChannels';

// Once for each launch: a prompt ends with a return to the foreground, which would prompt again.
const requestPermissions = once(() =>
  requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: true, allowCriticalAlerts: true },
  }).catch(console.warn),
);

function isAudible(channel: NotificationChannel | null): boolean {
  return !channel || (channel.importance >= AndroidImportance.DEFAULT && channel.sound !== null);
}

async function setUpAndroidAlerts(): Promise<AlertPermissions> {
  // Android 13 prompts only once a channel exists. Android 7 has no channels: each is null.
  const alarmChannels = await createChannels();
  await requestPermissions();
  // `granted` stays true when notifications are turned off in Settings; `status` does not.
  const { status } = await getPermissionsAsync();
  const isAllowed = status === 'granted' && alarmChannels.every(isAudible);
  return {
    alerts_allowed: isAllowed,
    critical_allowed: isAllowed && alarmChannels.every((channel) => channel?.bypassDnd),
  };
}

async function setUpIosAlerts(): Promise<AlertPermissions> {
  await requestPermissions();
  const { status, ios } = await getPermissionsAsync();
  const isCriticalAllowed = Boolean(ios?.allowsCriticalAlerts);
  return {
    alerts_allowed: status === 'granted' && (isCriticalAllowed || Boolean(ios?.allowsSound)),
    critical_allowed: isCriticalAllowed,
  };
}

/** Prepares the phone for alerts and resolves to what the person allows now. Safe to repeat. */
export function setUpAlerts(): Promise<AlertPermissions> {
  return Platform.OS === 'android' ? setUpAndroidAlerts() : setUpIosAlerts();
}
