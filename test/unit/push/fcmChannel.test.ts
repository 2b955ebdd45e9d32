import { describe, expect, test, vi } from 'vitest';
import { buildDevice, PAYLOADS } from '../../support/pushMocks/pushBuilders';
import { createFcmError, HANG } from '../../support/pushMocks/pushMockServers';
import { captureRequest, mocks, sendPush } from './support/channelFixture';

vi.mock('firebase-functions/logger');

async function captureMessage(payload) {
  return (await captureRequest(buildDevice('android'), payload)).body.message;
}

describe('what FCM receives', () => {
  test('a real event is a high-priority notification on its alarm channel', async () => {
    const device = buildDevice('android');

    const { url, body } = await captureRequest(device, PAYLOADS.realEvent);

    expect(url).toBe('/v1/projects/demo-musterbell/messages:send');
    expect(body.message).toEqual({
      token: device.push_token,
      notification: {
        title: 'Lockdown at Cedar Ridge',
        body: 'This is not a drill. Open for the procedure.',
      },
      data: { body: JSON.stringify(PAYLOADS.realEvent) },
      android: {
        priority: 'high',
        ttl: '900s',
        notification: {
          channel_id: 'alarm_lockdown_v1',
          sound: 'alarm_lockdown',
          tag: 'start_event',
          visibility: 'PUBLIC',
          notification_priority: 'PRIORITY_MAX',
        },
      },
    });
  });

  test('a drill says DRILL, chimes and is not deferred', async () => {
    expect(await captureMessage(PAYLOADS.drill)).toMatchObject({
      notification: { title: expect.stringContaining('DRILL') },
      android: { priority: 'high', notification: { channel_id: 'chime_v1', sound: 'chime' } },
    });
  });

  test('a message is not stored for an offline phone', async () => {
    expect(await captureMessage(PAYLOADS.message)).toMatchObject({
      notification: { title: 'Hold: new messages' },
      android: { ttl: '0s', notification: { channel_id: 'chime_v1' } },
    });
  });

  test('a Lockdown follow-up goes to the silent channel and names no sound', async () => {
    const { notification } = (await captureMessage(PAYLOADS.lockdownHelpCall)).android;

    expect(notification.channel_id).toBe('silent_v1');
    expect(notification).not.toHaveProperty('sound');
  });
});

describe.concurrent('FCM failures', () => {
  const UNAVAILABLE = createFcmError(503, 'UNAVAILABLE');

  test.each([
    ['not-registered', 'unregistered', 1, [createFcmError(404, 'UNREGISTERED')]],
    ['an invalid argument', 'rejected', 1, [createFcmError(400, 'INVALID_ARGUMENT')]],
    ['a token of another project', 'rejected', 1, [createFcmError(403, 'SENDER_ID_MISMATCH')]],
    ['429', 'failed', 1, [createFcmError(429, 'QUOTA_EXCEEDED')]],
    ['one 503', 'accepted', 2, [UNAVAILABLE]],
    ['a lasting 503', 'failed', 5, Array(9).fill(UNAVAILABLE)],
  ])('%s ends as %s after %i request(s)', async (_name, expectedStatus, requestCount, replies) => {
    const device = buildDevice('android');
    mocks.queueReplies(device, ...replies);

    expect(await sendPush([device], { timeoutMs: 60_000 })).toEqual([expectedStatus]);
    expect(mocks.getRequests(device)).toHaveLength(requestCount);
  });

  test('a hung request fails at the timeout', async () => {
    const device = buildDevice('android');
    mocks.queueReplies(device, HANG);

    expect(await sendPush([device], { timeoutMs: 500 })).toEqual(['failed']);
  });
});
