import { withTimeout } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import type { TokenMessage } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';
import type { AgentOptions } from 'node:https';
import { createSecureContext } from 'node:tls';
import { getAndroidChannelId } from '../../../domain/push/androidChannels';
import type { Device } from '../../../domain/push/device';
import type { PushPayload, SendStatus } from '../../../domain/push/pushGateway';
import type { PushChannel } from './pushSender';

/** Outlasts the SDK's own 7 s of retries after a 503, so that a resend cannot overlap them. */
const SEND_TIMEOUT_MS = 8_000;

/** For the app's `httpAgent`. It keeps connections open for the pushes that follow an alarm. */
export const FCM_AGENT_OPTIONS: AgentOptions = {
  keepAlive: true,
  maxSockets: 200,
  timeout: 60_000,
  // Without a shared context, Node builds one for each connection.
  secureContext: createSecureContext(),
};

/** Any other error, such as a 429, a 5xx or a timeout, is transient. */
const PERMANENT_FAILURES: Record<string, SendStatus> = {
  'messaging/registration-token-not-registered': 'unregistered',
  'messaging/invalid-registration-token': 'unregistered',
  'messaging/invalid-argument': 'rejected',
  'messaging/mismatched-credential': 'rejected',
};

function buildMessage(device: Device, payload: PushPayload): TokenMessage {
  const { title, body, sound, urgency, collapseId, ttlSeconds } = payload;
  return {
    token: device.push_token,
    notification: { title, body },
    // expo-notifications gives the app the JSON under `body` as the notification's data.
    data: { body: JSON.stringify(payload) },
    android: {
      // Doze defers a normal-priority message, which would make even a drill late.
      priority: 'high',
      ttl: ttlSeconds * 1000,
      notification: {
        channelId: getAndroidChannelId(sound),
        tag: collapseId,
        visibility: 'public',
        // Android 7 has no channels and reads these two instead.
        priority: urgency === 'critical' ? 'max' : 'high',
        ...(sound && { sound }),
      },
    },
  };
}

function classifyError(error: unknown): SendStatus {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return PERMANENT_FAILURES[code] ?? 'failed';
}

/**
 * Makes one request for each device. `sendEach` reports nothing until its slowest token answers,
 * so a timeout would resend the alarm to phones that have already sounded it.
 */
export async function createFcmChannel(
  app: App,
  timeoutMs: number = SEND_TIMEOUT_MS,
): Promise<PushChannel> {
  const messaging = (await import('firebase-admin/messaging')).getMessaging(app);
  return {
    async send(device, payload) {
      try {
        await withTimeout(() => messaging.send(buildMessage(device, payload)), timeoutMs);
        return 'accepted';
      } catch (error) {
        logger.warn(`FCM did not accept ${payload.notificationId} for ${device.id}: ${error}`);
        return classifyError(error);
      }
    },
  };
}
