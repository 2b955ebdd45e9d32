import { jwtVerify } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { apnsKeyPair } from '../../support/pushMocks/mockedPushSender';
import { buildDevice, PAYLOADS } from '../../support/pushMocks/pushBuilders';
import { createApnsError, HANG } from '../../support/pushMocks/pushMockServers';
import { captureRequest, mocks, sendPush } from './support/channelFixture';

vi.mock('firebase-functions/logger');

describe('what APNs receives', () => {
  test('a real event is a critical alert with its alarm at full volume', async () => {
    const { body } = await captureRequest(buildDevice('ios'), PAYLOADS.realEvent);

    expect(body).toEqual({
      aps: {
        alert: {
          title: 'Lockdown at Cedar Ridge',
          body: 'This is not a drill. Open for the procedure.',
        },
        sound: { critical: 1, name: 'alarm_lockdown.wav', volume: 1 },
        'interruption-level': 'critical',
        'thread-id': 'event',
      },
      body: PAYLOADS.realEvent,
    });
  });

  test('a real event is sent at once and kept for 15 minutes', async () => {
    const { headers } = await captureRequest(buildDevice('ios'), PAYLOADS.realEvent);

    expect(headers).toMatchObject({ 'apns-push-type': 'alert', 'apns-priority': '10' });
    expect((headers['apns-expiration'] - Date.now() / 1000) / 60).toBeCloseTo(15, 0);
  });

  test('a request names the app and is signed with the team key', async () => {
    const { headers } = await captureRequest(buildDevice('ios'), PAYLOADS.realEvent);

    expect(headers['apns-topic']).toBe('org.example.musterbell');
    expect(
      await jwtVerify(headers.authorization.replace('bearer ', ''), apnsKeyPair.publicKey),
    ).toMatchObject({ protectedHeader: { kid: 'KEY1234567' }, payload: { iss: 'TEAM123456' } });
  });

  test('a real event is time-sensitive on a phone with critical alerts off', async () => {
    const device = buildDevice('ios', { critical_allowed: false });

    expect((await captureRequest(device, PAYLOADS.realEvent)).body.aps).toMatchObject({
      sound: 'alarm_lockdown.wav',
      'interruption-level': 'time-sensitive',
    });
  });

  test('a drill is an ordinary alert that says DRILL and chimes', async () => {
    const { headers, body } = await captureRequest(buildDevice('ios'), PAYLOADS.drill);

    expect(headers['apns-priority']).toBe('10');
    expect(body.aps).toMatchObject({
      alert: { title: expect.stringContaining('DRILL') },
      sound: 'chime.wav',
      'interruption-level': 'active',
    });
  });

  test('a message is not stored for an offline phone', async () => {
    const { headers, body } = await captureRequest(buildDevice('ios'), PAYLOADS.message);

    expect(headers['apns-expiration']).toBe('0');
    expect(body.aps).toMatchObject({ alert: { title: 'Hold: new messages' }, sound: 'chime.wav' });
  });

  test.each([
    ['a call for help', 'time-sensitive', PAYLOADS.lockdownHelpCall],
    ['a message', 'passive', PAYLOADS.lockdownMessage],
  ])('%s in a Lockdown has no sound and is %s', async (_name, expectedLevel, payload) => {
    const { aps } = (await captureRequest(buildDevice('ios'), payload)).body;

    expect(aps).not.toHaveProperty('sound');
    expect(aps['interruption-level']).toBe(expectedLevel);
  });

  test('a long collapse id fits the limit of 64 bytes', async () => {
    const payload = { ...PAYLOADS.realEvent, collapseId: 'start_'.padEnd(140, 'x') };

    const { headers } = await captureRequest(buildDevice('ios'), payload);

    expect(headers['apns-collapse-id']).toHaveLength(64);
  });
});

describe('APNs failures', () => {
  const REGISTERED_AT = 2_000;
  const TOO_MANY_REQUESTS = createApnsError(429, 'TooManyRequests');
  const UNAVAILABLE = createApnsError(503, 'ServiceUnavailable');

  test.each([
    ['410', 'unregistered', 1, [createApnsError(410, 'Unregistered', REGISTERED_AT + 1)]],
    ['410 from before the registration', 'rejected', 1, [createApnsError(410, 'Unregistered', 1)]],
    ['BadDeviceToken', 'rejected', 1, [createApnsError(400, 'BadDeviceToken')]],
    ['one 429', 'accepted', 2, [TOO_MANY_REQUESTS]],
    ['one 503', 'accepted', 2, [UNAVAILABLE]],
    ['an expired provider token', 'accepted', 2, [createApnsError(403, 'ExpiredProviderToken')]],
    ['a lasting 429', 'failed', 2, Array(9).fill(TOO_MANY_REQUESTS)],
    ['a lasting 503', 'failed', 2, Array(9).fill(UNAVAILABLE)],
  ])('%s ends as %s after %i request(s)', async (_name, expectedStatus, requestCount, replies) => {
    const device = buildDevice('ios', { updated_at: REGISTERED_AT });
    mocks.queueReplies(device, ...replies);

    expect(await sendPush([device])).toEqual([expectedStatus]);
    expect(mocks.getRequests(device)).toHaveLength(requestCount);
  });

  test('a hung request is repeated on a new connection', async () => {
    const device = buildDevice('ios');
    mocks.queueReplies(device, HANG);

    expect(await sendPush([device])).toEqual(['accepted']);
    const [first, second] = mocks.getRequests(device);
    expect(second.connectionId).not.toBe(first.connectionId);
  });
});
