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

/** One phone's connection to Firestore and to the functions, with faults on demand. */
export class FaultyLink {
  private mode = 'up';
  private readonly modeChanges = new EventEmitter().setMaxListeners(0);
  private readonly listenStreams = new Set<http2.ServerHttp2Stream>();
  private readonly emulatorSession = http2.connect(getUrl(ports.firestore)).on('error', noop);
  private readonly firestoreProxy = http2
    .createServer()
    .on('stream', (stream, headers) => this.proxyCall(stream, headers));
  private readonly functionsProxy = http.createServer((request, response) =>
    this.proxyRequest(request, response),
  );

  constructor(private readonly handleFunctionsRequest: http.RequestListener) {}

  /** Resolves to the ports that the app should use. */
  async listen() {
    const servers = [this.firestoreProxy, this.functionsProxy];
    await Promise.all(servers.map((server) => once(server.listen(0, HOST), 'listening')));
    const [firestore, functions] = servers.map((server) => server.address().port);
    return { ...ports, firestore, functions };
  }

  setMode(mode: (typeof LINK_MODES)[number]) {
    this.mode = mode;
    if (mode === 'dropped' || mode === 'hung') {
      this.listenStreams.forEach((stream) => stream.close(http2.constants.NGHTTP2_CANCEL));
    }
    this.modeChanges.emit('change');
  }

  close() {
    this.setMode('dropped');
    this.emulatorSession.destroy();
    this.firestoreProxy.close();
    this.functionsProxy.close();
  }

  /** Resolves to the mode that applies to a request, once that mode does not hold it. */
  private async waitUntilReleased(isWrite: boolean) {
    while (this.mode === 'hung' || (isWrite && this.mode === 'writesHung'))
      await once(this.modeChanges, 'change');
    return this.mode;
  }

  private async proxyCall(stream: http2.ServerHttp2Stream, headers: http2.IncomingHttpHeaders) {
    const isWrite = headers[':path'].endsWith('/Commit');
    const failCall = () =>
      stream.destroyed || stream.closed || stream.respond(UNAVAILABLE, { endStream: true });
    stream.on('error', noop);
    const mode = await this.waitUntilReleased(isWrite);
    if (mode === 'dropped' || stream.destroyed) return failCall();

    const upstream = this.emulatorSession.request(headers).on('error', noop);
    let trailers = {};
    if (headers[':path'].endsWith('/Listen')) this.listenStreams.add(stream);
    stream.pipe(upstream);
    stream.on('wantTrailers', () => stream.sendTrailers(trailers));
    stream.on('close', () => {
      this.listenStreams.delete(stream);
      // A cancelled listener makes the emulator fail the next write and skip its other listeners.
      upstream.unpipe(stream).end().resume();
    });
    upstream.on('trailers', (received) => (trailers = received));
    upstream.on('response', (responseHeaders) => {
      if (stream.destroyed || stream.closed || (isWrite && mode === 'repliesLost'))
        return failCall();
      if ('grpc-status' in responseHeaders)
        return stream.respond(responseHeaders, { endStream: true });
      stream.respond(responseHeaders, { waitForTrailers: true });
      upstream.pipe(stream);
    });
  }

  private async proxyRequest(request: http.IncomingMessage, response: http.ServerResponse) {
    const mode = await this.waitUntilReleased(true);
    if (mode === 'dropped' || request.socket.destroyed) return response.destroy();
    if (mode === 'repliesLost') response.end = () => response.destroy();
    this.handleFunctionsRequest(request, response);
  }
}
