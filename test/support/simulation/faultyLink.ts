import { noop } from 'es-toolkit';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { getUrl, HOST } from '../../../dev/addresses';
import { ports } from '../ports';

/**
 * "dropped" fails each request at once. "hung" holds each request and delivers it when the mode
 * changes, and "writesHung" does so only to writes. "repliesLost" stores a write and fails it.
 */
export const LINK_MODES = ['up', 'dropped', 'hung', 'writesHung', 'repliesLost'] as const;

const UNAVAILABLE = { ':status': 200, 'content-type': 'application/grpc', 'grpc-status': 14 };

/** One phone's connection, with faults on demand: gRPC for listeners, HTTP for writes and callables. */
export class FaultyLink {
  private mode = 'up';
  private areListenersStalled = false;
  private readonly modeChanges = new EventEmitter().setMaxListeners(0);
  private readonly listenStreams = new Set<http2.ServerHttp2Stream>();
  private readonly grpcProxy = http2
    .createServer()
    .on('stream', (stream, headers) => this.proxyListenStream(stream, headers));
  private readonly httpProxy = http.createServer((request, response) =>
    this.proxyRequest(request, response),
  );

  constructor(private readonly handleFunctionsRequest: http.RequestListener) {}

  /** Resolves to the ports that the app should use. */
  async listen() {
    const servers = [this.grpcProxy, this.httpProxy];
    await Promise.all(servers.map((server) => once(server.listen(0, HOST), 'listening')));
    const [grpc, httpPort] = servers.map((server) => server.address().port);
    return { ...ports, grpc, firestore: httpPort, functions: httpPort };
  }

  setMode(mode: (typeof LINK_MODES)[number]) {
    this.mode = mode;
    if (mode === 'dropped' || mode === 'hung' || this.areListenersStalled) {
      this.listenStreams.forEach((stream) => stream.destroy(new Error('Injected fault.')));
    }
    this.modeChanges.emit('change');
  }

  /** From now on no listener gets an answer, whatever the mode. Single requests still follow it. */
  stallListeners() {
    this.areListenersStalled = true;
    this.setMode(this.mode);
  }

  close() {
    this.setMode('dropped');
    this.grpcProxy.close();
    this.httpProxy.close();
  }

  /** Resolves to the mode that applies to a request, once that mode does not hold it. */
  private async waitUntilReleased(isWrite: boolean) {
    while (this.mode === 'hung' || (isWrite && this.mode === 'writesHung'))
      await once(this.modeChanges, 'change');
    return this.mode;
  }

  private async proxyListenStream(
    stream: http2.ServerHttp2Stream,
    headers: http2.IncomingHttpHeaders,
  ) {
    stream.on('error', noop);
    const mode = await this.waitUntilReleased(false);
    if (stream.destroyed || stream.closed || this.areListenersStalled) return;
    if (mode === 'dropped') return stream.respond(UNAVAILABLE, { endStream: true });

    const session = http2.connect(getUrl(ports.firestore)).on('error', noop);
    const upstream = session.request(headers).on('error', noop);
    upstream.on('close', () => {
      session.close();
      stream.destroy(new Error('The emulator closed the stream.'));
    });
    this.listenStreams.add(stream);
    stream.respond({ ':status': 200, 'content-type': 'application/grpc' });
    stream.pipe(upstream).pipe(stream);
    stream.on('close', () => {
      this.listenStreams.delete(stream);
      // A cancelled listener makes the emulator fail the next write and skip its other listeners.
      upstream.unpipe(stream).end().resume();
    });
  }

  private async proxyRequest(request: http.IncomingMessage, response: http.ServerResponse) {
    const { url: path, method, headers } = request;
    const isWrite = !path.includes(':batchGet');
    const mode = await this.waitUntilReleased(isWrite);
    if (mode === 'dropped' || request.socket.destroyed) return response.destroy();
    if (mode === 'repliesLost' && isWrite) response.write = response.end = () => response.destroy();
    if (!path.startsWith('/v1/')) return this.handleFunctionsRequest(request, response);

    const upstream = http.request(
      { host: HOST, port: ports.firestore, path, method, headers },
      (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(upstream).on('error', () => response.destroy());
  }
}
