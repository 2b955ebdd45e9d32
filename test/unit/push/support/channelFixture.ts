import { afterAll } from 'vitest';
import { createMockedPushSender } from '../../../support/pushMocks/mockedPushSender';
import { PAYLOADS } from '../../../support/pushMocks/pushBuilders';
import { startPushMockServers } from '../../../support/pushMocks/pushMockServers';

export const mocks = await startPushMockServers();
afterAll(() => mocks.stop());

/** Sends over new connections, and resolves to the status of each of `devices`. */
export async function sendPush(devices, { payload = PAYLOADS.realEvent, timeoutMs } = {}) {
  const sender = createMockedPushSender(mocks.addresses, timeoutMs);
  return (await sender.send(['principal'], payload, devices)).map((result) => result.status);
}

/** Resolves to the request that the mock receives for `payload`. */
export async function captureRequest(device, payload) {
  await sendPush([device], { payload });
  return mocks.getRequests(device)[0];
}
