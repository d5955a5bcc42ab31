import { setMaxListeners } from 'node:events';
import type { AxiosAdapter } from 'axios';
import type { HttpTransport } from '@/ports/network.port';
import { createNodeTransport } from '@/test/support/node-transport';
import { readFile } from './media';

// Each concurrent request listens to the client's abort signal, and Node warns above ten listeners.
setMaxListeners(50);

export interface ClosableTransport extends HttpTransport {
  startedRequestCount: number;
  settledRequestCount: number;
  /** While true, no response or progress event reaches the app, as after the end of its process. */
  isClosed: boolean;
}

export function createClosableTransport(): ClosableTransport {
  const { adapter, createMultipartBody } = createNodeTransport(readFile);
  const transport: ClosableTransport = {
    startedRequestCount: 0,
    settledRequestCount: 0,
    isClosed: false,
    createMultipartBody,
    async adapter(config) {
      transport.startedRequestCount += 1;
      try {
        return await (adapter as AxiosAdapter)({
          ...config,
          onDownloadProgress: (event) => transport.isClosed || config.onDownloadProgress?.(event),
          onUploadProgress: (event) => transport.isClosed || config.onUploadProgress?.(event),
        });
      } finally {
        transport.settledRequestCount += 1;
        if (transport.isClosed) await new Promise(() => {});
      }
    },
  };
  return transport;
}
