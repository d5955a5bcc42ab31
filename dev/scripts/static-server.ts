import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves a web export on a free loopback port, with index.html for every unknown path. */
export async function startStaticServer(root: string): Promise<StaticServer> {
  if (!existsSync(root)) throw new Error(`${root} does not exist. Run "npm run export:web" first.`);
  const app = new Hono()
    .use((context, next) => {
      // The export does not change while it is served.
      context.header('Cache-Control', 'max-age=86400');
      return next();
    })
    .use(serveStatic({ root }))
    .use(serveStatic({ root, path: 'index.html' }));
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
