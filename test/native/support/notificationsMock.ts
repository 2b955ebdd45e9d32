/** Replaces expo-notifications with a model of the phone, written from the package's native sources. */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };
export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidAudioContentType = { SONIFICATION: 4 };

const emitter = new EventEmitter();

function createListenerFunction(eventName) {
  return (listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
}

function createNotification(payload) {
  return { request: { content: { data: payload } } };
}

/** The system's state, which tests read and change. */
export const phone = {
  reset() {
    emitter.removeAllListeners();
    Object.assign(phone, {
      token: randomUUID(),
      isTokenValid: false,
      isOnline: true,
      permissionStatus: 'granted',
      /** Critical alerts on iOS; Do Not Disturb access on Android. */
      isCriticalAllowed: true,
      /** The app's sounds on iOS; the sound of its channels on Android. */
      isSoundAllowed: true,
      channels: new Map(),
      lastResponse: null,
      trayPayloads: [],
    });
  },
  changeToken() {
    phone.token = randomUUID();
    emitter.emit('token', { type: Platform.OS, data: phone.token });
  },
  /** Resolves to how the app asks the system to present the notification. */
  receiveInForeground(payload) {
    emitter.emit('received', createNotification(payload));
    return phone.handler.handleNotification(createNotification(payload));
  },
  tapNotification(payload) {
    phone.lastResponse = { notification: createNotification(payload) };
    emitter.emit('response', phone.lastResponse);
  },
};

export const addPushTokenListener = createListenerFunction('token');
export const addNotificationReceivedListener = createListenerFunction('received');
export const addNotificationResponseReceivedListener = createListenerFunction('response');
export const getLastNotificationResponse = () => phone.lastResponse;
export const getPresentedNotificationsAsync = async () =>
  phone.trayPayloads.map(createNotification);
export const clearLastNotificationResponse = () => (phone.lastResponse = null);
export const setNotificationHandler = (handler) => (phone.handler = handler);

export const scheduleNotificationAsync = jest.fn(async () => {});
export const cancelScheduledNotificationAsync = jest.fn(async () => {});
export const dismissNotificationAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});

export async function getPermissionsAsync() {
  const ios = { allowsSound: phone.isSoundAllowed, allowsCriticalAlerts: phone.isCriticalAllowed };
  return { status: phone.permissionStatus, ...(Platform.OS === 'ios' && { ios }) };
}

export const requestPermissionsAsync = jest.fn(getPermissionsAsync);

export async function setNotificationChannelAsync(id, channel) {
  phone.channels.set(id, channel);
  return {
    ...channel,
    sound: channel.sound && phone.isSoundAllowed ? 'custom' : null,
    bypassDnd: Boolean(channel.bypassDnd) && phone.isCriticalAllowed,
  };
}

export async function deleteNotificationChannelAsync(id) {
  phone.channels.delete(id);
}

export const getDevicePushTokenAsync = jest.fn(async () => {
  const token = { type: Platform.OS, data: phone.token };
  phone.isTokenValid = true;
  emitter.emit('token', token);
  return token;
});

/** iOS unregisters locally. Android deletes its token on FCM's server. */
export const unregisterForNotificationsAsync = jest.fn(async () => {
  if (Platform.OS === 'android' && !phone.isOnline) throw new Error('SERVICE_NOT_AVAILABLE');
  phone.isTokenValid = false;
});
