import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { createSecureContext } from 'node:tls';
import { HOST, PROJECT_ID } from '../../../dev/addresses';
import { createApnsChannel } from '../../../functions/src/push/apnsChannel';
import { createFcmChannel, FCM_AGENT_OPTIONS } from '../../../functions/src/push/fcmChannel';
import { createPushSender } from '../../../functions/src/push/pushSender';

export const apnsKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Connects to the mock, whichever host a request names. */
class LoopbackAgent extends Agent {
  constructor(private readonly addresses) {
    super({
      ...FCM_AGENT_OPTIONS,
      secureContext: createSecureContext({ ca: addresses.certificate }),
    });
  }

  createConnection(options, callback) {
    const port = this.addresses.fcmPort;
    return super.createConnection({ ...options, host: HOST, servername: '', port }, callback);
  }
}

function createMockedApnsChannel({ apnsPort, certificate }, timeoutMs) {
  const key = apnsKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return createApnsChannel({
    bundleId: 'org.example.musterbell',
    providerOptions: {
      token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
      address: HOST,
      port: apnsPort,
      ca: [certificate],
      ...(timeoutMs && { requestTimeout: timeoutMs }),
    },
  });
}

function createMockedFcmChannel(httpAgent, timeoutMs) {
  const credential = {
    getAccessToken: async () => ({ access_token: 'mock-access-token', expires_in: 3_600 }),
  };
  const app = initializeApp({ projectId: PROJECT_ID, credential, httpAgent }, randomUUID());
  return createFcmChannel(app, timeoutMs);
}

/** The production sender and adapters, with connections of their own to the mocks at `addresses`. */
export function createMockedPushSender(addresses, timeoutMs?: number) {
  const httpAgent = new LoopbackAgent(addresses);
  const getChannel = memoize((platform) =>
    platform === 'ios'
      ? createMockedApnsChannel(addresses, timeoutMs)
      : createMockedFcmChannel(httpAgent, timeoutMs),
  );
  return { ...createPushSender(getChannel), closeFcmConnections: () => httpAgent.destroy() };
}
