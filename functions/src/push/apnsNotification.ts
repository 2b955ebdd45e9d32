import type { ApsNotificationInterruptionLevel, Notification } from '@parse/node-apn';
import type { Device } from '../../../domain/push/device';
import type { PushPayload } from '../../../domain/push/pushGateway';
import { computeSha256 } from '../core/hash';

const IMMEDIATE_PRIORITY = 10;

function getInterruptionLevel(
  { urgency, kind }: PushPayload,
  device: Device,
): ApsNotificationInterruptionLevel {
  if (urgency === 'critical') return device.critical_allowed ? 'critical' : 'time-sensitive';
  // In a Lockdown, a call for help must pass a Focus, and messages must not keep waking the screen.
  if (urgency === 'silent' && kind === 'need_help') return 'time-sensitive';
  if (urgency === 'silent' && kind === 'message') return 'passive';
  return 'active';
}

/** iOS neither sounds nor vibrates for a notification without a `sound`. */
function getSound({ sound }: PushPayload, isCritical: boolean): Notification['sound'] | undefined {
  if (sound === null) return undefined;
  const name = `${sound}.wav`;
  return isCritical ? { critical: 1, name, volume: 1 } : name;
}

export function buildApnsNotification(device: Device, payload: PushPayload): Partial<Notification> {
  const { title, body, eventId, collapseId, ttlSeconds } = payload;
  const interruptionLevel = getInterruptionLevel(payload, device);
  return {
    pushType: 'alert',
    priority: IMMEDIATE_PRIORITY,
    // APNs rejects a collapse id over 64 bytes, which is the length of this digest.
    collapseId: computeSha256(collapseId),
    expiry: ttlSeconds === 0 ? 0 : Math.floor(Date.now() / 1000) + ttlSeconds,
    aps: {
      alert: { title, body },
      sound: getSound(payload, interruptionLevel === 'critical'),
      'interruption-level': interruptionLevel,
      'thread-id': eventId ?? undefined,
    },
    // expo-notifications gives the app the object under `body` as the notification's data.
    payload: { body: payload },
  };
}
