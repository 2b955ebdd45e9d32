import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { HOST } from '../addresses';

export type Stop = () => Promise<void>;

export async function startHttpServer(
  listener: RequestListener | undefined,
  port: number,
): Promise<Stop> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
