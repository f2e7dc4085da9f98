import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';

/** Starts a JSON server on loopback for the running test. If `getResponse` returns null, the request hangs. */
export async function startStubHttpServer(
  getResponse: (url: URL) => {status?: number; body: unknown} | null,
) {
  const requestUrls: URL[] = [];
  const httpServer = createServer((request, response) => {
    const url = new URL(request.url!, 'http://localhost');
    requestUrls.push(url);
    const result = getResponse(url);
    if (result) {
      response
        .writeHead(result.status ?? 200, {'content-type': 'application/json'})
        .end(JSON.stringify(result.body));
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return {url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`, requestUrls};
}
