import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { createState, type BackendState } from './state';

const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

export interface BackendOptions {
  /** The default, 0, selects a free port. */
  port?: number;
  host?: string;
  now?: () => number;
  /** Sends `Connection: close`, so that a client never reuses a stale socket. */
  closeConnections?: boolean;
}

export interface Backend {
  url: string;
  state: BackendState;
  close(): Promise<void>;
}

function formatBaseUrl({ address, port }: AddressInfo): string {
  const host = WILDCARD_HOSTS.includes(address) ? LOOPBACK_HOST : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const { port = 0, host = LOOPBACK_HOST, now = () => Date.now(), closeConnections = false } = options;
  const state = createState(now);
  const handleRequest = getRequestListener(createApp(state).fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => {
    if (closeConnections) response.setHeader('Connection', 'close');
    void handleRequest(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: formatBaseUrl(server.address() as AddressInfo),
    state,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
