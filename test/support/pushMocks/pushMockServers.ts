import { delay } from 'es-toolkit';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { createServer } from 'node:https';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { HOST } from '../../../dev/addresses';

/** A reply that never comes. */
export const HANG = Symbol('hang');

export function createApnsError(status: number, reason: string, timestamp?: number) {
  return { status, body: { reason, timestamp } };
}

export function createFcmError(status: number, errorCode: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

/** Starts a mock APNs (HTTP/2) and a mock FCM (HTTP/1.1), both with TLS, on free loopback ports. */
export async function startPushMockServers(latencyMs = 0) {
  const { private: key, cert } = await generate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }],
  });
  const requests = [];
  const queuedReplies = new Map();
  const sockets = new Set();

  function createHandler(getToken, successBody) {
    return async (request, response) => {
      const { url, headers } = request;
      const connectionId = request.socket.remotePort;
      const body = await json(request);
      const token = getToken(url, body);
      requests.push({ token, url, headers, body, connectionId });
      const reply = queuedReplies.get(token)?.shift() ?? { status: 200, body: successBody };
      if (reply === HANG) return;
      await delay(latencyMs);
      response.writeHead(reply.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(reply.body));
    };
  }

  const apns = createSecureServer(
    { key, cert, settings: { maxConcurrentStreams: 1_000 } },
    createHandler((url) => url.replace('/3/device/', ''), undefined),
  );
  const fcm = createServer(
    { key, cert, keepAliveTimeout: 0 },
    createHandler((_url, body) => body.message.token, { name: 'projects/demo/messages/1' }),
  );
  for (const server of [apns, fcm]) {
    server.on('connection', (socket) => {
      sockets.add(socket.on('close', () => sockets.delete(socket)));
    });
    await once(server.listen(0, HOST), 'listening');
  }

  return {
    addresses: { apnsPort: apns.address().port, fcmPort: fcm.address().port, certificate: cert },
    getRequests: (device) => requests.filter(({ token }) => token === device.push_token),
    /** Sets the next replies for `device`. Later requests succeed. */
    queueReplies: (device, ...replies) => queuedReplies.set(device.push_token, replies),
    stop() {
      for (const server of [apns, fcm]) server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
