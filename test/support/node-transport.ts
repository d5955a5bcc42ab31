import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import type { AxiosAdapter, AxiosStatic } from 'axios';
import type { HttpTransport } from '@/ports/network.port';

// The jest-expo presets resolve "axios" to its browser build, which has no http adapter.
const httpAdapter = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs').getAdapter('http');
const BOUNDARY = `workline-${randomUUID()}`;

function createPartHeader(name: string, suffix = ''): string {
  return `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${suffix}\r\n\r\n`;
}

/** Sends real HTTP from Node. The multipart body is encoded here, because jest-expo replaces FormData. */
export function createNodeTransport(readFile: (uri: string) => Promise<Uint8Array>): HttpTransport {
  const adapter: AxiosAdapter = (config) => {
    const isMultipart = Buffer.isBuffer(config.data);
    if (isMultipart) config.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
    return httpAdapter({ ...config, proxy: false });
  };

  return {
    adapter,
    async createMultipartBody(fields, { uri, fileName, mimeType }) {
      const textParts = Object.entries(fields).map(
        ([name, value]) => `${createPartHeader(name)}${value}\r\n`,
      );
      const fileSuffix = `; filename="${encodeURIComponent(fileName)}"\r\nContent-Type: ${mimeType}`;
      return Buffer.concat([
        Buffer.from(textParts.join('') + createPartHeader('file', fileSuffix)),
        await readFile(uri),
        Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
      ]);
    },
  };
}
