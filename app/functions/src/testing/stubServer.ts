import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface RecordedRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubServer {
  url: string;
  requests: RecordedRequest[];
  /** Sets the response to every later request. An object `body` is sent as JSON. */
  setResponse(status: number, body: object | string): void;
  close(): void;
}

/** Starts an HTTP server on a free loopback port. Until `setResponse`, requests stay pending. */
export async function startStubServer(): Promise<StubServer> {
  const requests: RecordedRequest[] = [];
  let stubResponse: { status: number; body: string } | undefined;

  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    if (!stubResponse) return;
    response.writeHead(stubResponse.status, { 'Content-Type': 'application/json' });
    response.end(stubResponse.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setResponse(status, body) {
      stubResponse = { status, body: typeof body === 'string' ? body : JSON.stringify(body) };
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
