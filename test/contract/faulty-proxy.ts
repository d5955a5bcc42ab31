import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Fault {
  editRequest?: (request: { url: URL; headers: Headers }) => void;
  editResponseHeaders?: (headers: Headers) => void;
  /** A search pattern and its replacement for JSON response bodies. */
  jsonReplacement?: [RegExp, string];
}

/** Turns the stand-in at `backendUrl` into a backend with one fault. */
export async function startFaultyProxy(backendUrl: string, fault: Fault) {
  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(backendUrl + incoming.url);
    const headers = new Headers(incoming.headers as Record<string, string>);
    fault.editRequest?.({ url, headers });
    const body = incoming.method === 'GET' ? undefined : await buffer(incoming);
    const response = await fetch(url, { method: incoming.method, headers, body });

    const responseHeaders = new Headers(response.headers);
    responseHeaders.delete('Content-Length');
    fault.editResponseHeaders?.(responseHeaders);
    outgoing.writeHead(response.status, Object.fromEntries(responseHeaders));
    if (responseHeaders.get('Content-Type') === 'application/json') {
      // A pdfUrl must point at the proxy.
      const text = (await response.text()).replaceAll(backendUrl, `http://${incoming.headers.host}`);
      outgoing.end(fault.jsonReplacement ? text.replace(...fault.jsonReplacement) : text);
    } else {
      outgoing.end(Buffer.from(await response.arrayBuffer()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
