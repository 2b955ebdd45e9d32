import * as logger from 'firebase-functions/logger';
import type { Device, DevicePlatform } from '../../../domain/push/device';
import type { PushPayload, PushSender, SendStatus } from '../../../domain/push/pushGateway';

/** One platform's push service. */
export interface PushChannel {
  send(device: Device, payload: PushPayload): Promise<SendStatus>;
}

/**
 * Sends to every device concurrently and independently, so that no token or platform delays
 * another. `getChannel` resolves to null for a platform that is not set up.
 */
export function createPushSender(
  getChannel: (platform: DevicePlatform) => Promise<PushChannel | null>,
): PushSender {
  async function sendToDevice(device: Device, payload: PushPayload): Promise<SendStatus> {
    try {
      const channel = await getChannel(device.platform);
      return channel ? await channel.send(device, payload) : 'not_configured';
    } catch (error) {
      logger.error(`The ${device.platform} channel threw for device ${device.id}.`, error);
      return 'failed';
    }
  }

  return {
    send(accountIds, payload, devices) {
      const recipientIds = new Set(accountIds);
      return Promise.all(
        devices
          .filter((device) => recipientIds.has(device.account_id))
          .map(async (device) => ({ device, status: await sendToDevice(device, payload) })),
      );
    },
  };
}
