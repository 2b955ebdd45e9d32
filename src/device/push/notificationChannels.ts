import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  deleteNotificationChannelAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
} from 'expo-notifications';
import { ACTION_LABELS, ACTION_TYPES, type ActionType } from '../../../domain/actions/actionType';
import { getAndroidChannelId, SIGNED_OUT_CHANNEL_ID } from '../../../domain/push/androidChannels';
import { SOUND_NAMES } from '../../../domain/push/pushGateway';

function createAlarmChannel(type: ActionType): Promise<NotificationChannel | null> {
  return setNotificationChannelAsync(getAndroidChannelId(`alarm_${type}`), {
    name: `${ACTION_LABELS[type]} alarm`,
    importance: AndroidImportance.HIGH,
    sound: `alarm_${type}.wav`,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    // Ignored until the person grants Do Not Disturb access; the next call then applies it.
    bypassDnd: true,
  });
}

/** Creates the Android channels, and resolves to the alarm channels as the system has them. */
export async function createChannels(): Promise<(NotificationChannel | null)[]> {
  await Promise.all([
    deleteNotificationChannelAsync(SIGNED_OUT_CHANNEL_ID),
    setNotificationChannelAsync(getAndroidChannelId('chime'), {
      name: 'Drills and updates',
      importance: AndroidImportance.HIGH,
      sound: 'chime.wav',
      enableVibrate: true,
    }),
    setNotificationChannelAsync(getAndroidChannelId(null), {
      name: 'Silent updates',
      description: 'Keep these silent: they arrive while you may be hiding.',
      importance: AndroidImportance.HIGH,
      sound: null,
      enableVibrate: false,
      enableLights: false,
      bypassDnd: true,
    }),
  ]);
  return Promise.all(ACTION_TYPES.map(createAlarmChannel));
}

/** Makes Android discard every push, with no network: each falls back to a blocked channel. */
export async function blockChannels(): Promise<void> {
  await setNotificationChannelAsync(SIGNED_OUT_CHANNEL_ID, {
    name: 'After sign-out',
    importance: AndroidImportance.NONE,
  });
  const channelIds = [...SOUND_NAMES, null].map(getAndroidChannelId);
  await Promise.all(channelIds.map(deleteNotificationChannelAsync));
}
