import cors from 'cors';
import express, { type Express } from 'express';
import type { PushPayload } from '../../domain/push/pushGateway';
import { MemoryPushChannel, type InboxResponse } from './memoryPush';
import { createTokenIssuer, type TokenRequest } from './tokenIssuer';

/** Shares one token issuer and one push channel between the functions, the apps and the tests. */
export async function createStandInServer(): Promise<Express> {
  const issuer = await createTokenIssuer();
  const channel = new MemoryPushChannel();
  const app = express().use(
    cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }),
    express.json(),
  );

  app.get('/keys', (_request, response) => response.json(issuer.keySet));
  app.post('/tokens', async (request, response) =>
    response.json(await issuer.issueToken(request.body as TokenRequest)),
  );

  app.get('/pushes', (_request, response) => response.json(channel.sentPushes));
  app.post('/pushes', async (request, response) => {
    const { accountIds, payload } = request.body as { accountIds: string[]; payload: PushPayload };
    response.json(await channel.createGateway().send(accountIds, payload, []));
  });

  // A long poll. Without a cursor it answers at once with the current one.
  app.post('/inbox', async (request, response) => {
    const { accountId, cursor } = request.body as { accountId: string; cursor?: number };
    const readInbox = (): InboxResponse => ({
      cursor: channel.sentPushes.length,
      payloads: channel.sentPushes
        .slice(cursor ?? Infinity)
        .filter((push) => push.accountId === accountId)
        .map((push) => push.payload),
    });
    const gateway = channel.createGateway();
    await gateway.register(accountId);
    if (cursor === undefined || readInbox().payloads.length > 0) {
      response.json(readInbox());
      return;
    }
    const stopReceiving = gateway.onReceive(() => {
      stopReceiving();
      response.json(readInbox());
    });
    response.on('close', stopReceiving);
  });
  return app;
}
