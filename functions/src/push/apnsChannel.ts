import type { ProviderOptions, ResponseFailure } from '@parse/node-apn';
import { delay } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { Device } from '../../../domain/push/device';
import type { PushPayload, SendStatus } from '../../../domain/push/pushGateway';
import { buildApnsNotification } from './apnsNotification';
import type { PushChannel } from './pushSender';

const REQUEST_TIMEOUT_MS = 4_000;
const RETRY_DELAY_MS = 250;

export interface ApnsSettings {
  bundleId: string;
  providerOptions: ProviderOptions;
}

function classifyFailure({ status, response }: ResponseFailure, device: Device): SendStatus {
  if (!status || !response) return 'failed';
  if (status === 410) {
    // `timestamp` is when the token became invalid. A phone that registered later keeps its row.
    return Number(response.timestamp) < device.updated_at ? 'rejected' : 'unregistered';
  }
  // BadDeviceToken (400) does not prove a dead token: it also results from the wrong environment.
  return status === 429 || status >= 500 ? 'failed' : 'rejected';
}

/** Sends over one HTTP/2 connection, and repeats a failed request once. */
export async function createApnsChannel(settings: ApnsSettings): Promise<PushChannel> {
  const { Notification, Provider } = await import('@parse/node-apn');
  // The library's own retries have no delay and do not cover timeouts.
  const options = {
    connectionRetryLimit: 0,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ...settings.providerOptions,
  };
  let currentProvider = new Provider(options);

  async function sendOnce(device: Device, payload: PushPayload): Promise<SendStatus> {
    const provider = currentProvider;
    const fields = { ...buildApnsNotification(device, payload), topic: settings.bundleId };
    // The token is written by a client and becomes a segment of the request path.
    const token = encodeURIComponent(device.push_token);
    const [failure] = (await provider.send(new Notification(fields), token)).failed;
    if (!failure) return 'accepted';

    const reason = failure.response?.reason ?? failure.error?.message;
    logger.warn(`APNs did not accept ${payload.notificationId} for ${device.id}: ${reason}`);
    // A failure without an HTTP status may be a dead connection, which the library keeps using.
    if (!failure.status && provider === currentProvider) {
      currentProvider = new Provider(options);
      void provider.shutdown();
    }
    return classifyFailure(failure, device);
  }

  return {
    async send(device, payload) {
      const status = await sendOnce(device, payload);
      if (status !== 'failed') return status;
      await delay(RETRY_DELAY_MS);
      return sendOnce(device, payload);
    },
  };
}
