import { expect, test, vi } from 'vitest';
import { createPushSender } from '../../../functions/src/push/pushSender';
import { createMockedPushSender } from '../../support/pushMocks/mockedPushSender';
import { buildDevice, PAYLOADS } from '../../support/pushMocks/pushBuilders';
import { HANG, startPushMockServers } from '../../support/pushMocks/pushMockServers';
import { mocks, sendPush } from './support/channelFixture';

vi.mock('firebase-functions/logger');

function buildPhones() {
  return [buildDevice('ios'), buildDevice('android')];
}

async function getStatuses(sender) {
  const results = await sender.send(['principal'], PAYLOADS.realEvent, buildPhones());
  return Object.fromEntries(results.map(({ device, status }) => [device.platform, status]));
}

test('hung tokens neither delay nor fail the tokens after them', async () => {
  const [hungPhones, otherPhones] = [buildPhones(), buildPhones()];
  for (const phone of hungPhones) mocks.queueReplies(phone, HANG, HANG);

  const statuses = sendPush([...hungPhones, ...otherPhones], { timeoutMs: 3_000 });

  await expect
    .poll(() => otherPhones.flatMap(mocks.getRequests), { timeout: 2_900 })
    .toHaveLength(2);
  expect(await statuses).toEqual(['failed', 'failed', 'accepted', 'accepted']);
});

test('Android phones are reached while APNs is down', async () => {
  const stoppedMocks = await startPushMockServers();
  stoppedMocks.stop();
  const addresses = { ...mocks.addresses, apnsPort: stoppedMocks.addresses.apnsPort };

  expect(await getStatuses(createMockedPushSender(addresses))).toEqual({
    ios: 'failed',
    android: 'accepted',
  });
});

test('a channel that cannot be created fails only its own platform', async () => {
  const sender = createPushSender(async (platform) => {
    if (platform === 'ios') throw new Error('Failed to generate token');
    return { send: async () => 'accepted' };
  });

  expect(await getStatuses(sender)).toEqual({ ios: 'failed', android: 'accepted' });
});

test('a platform without a channel is not reported as sent', async () => {
  expect(await getStatuses(createPushSender(async () => null))).toEqual({
    ios: 'not_configured',
    android: 'not_configured',
  });
});

test('a device of an account that is not addressed gets nothing', async () => {
  const device = buildDevice('ios', { account_id: 'starter' });

  expect(await sendPush([device])).toEqual([]);
  expect(mocks.getRequests(device)).toEqual([]);
});
