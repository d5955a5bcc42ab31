import { File } from 'expo-file-system';
import type { HttpTransport } from '@/ports/network.port';

export const transport: HttpTransport = {
  // Expo's global fetch rejects { uri } parts and reports no upload progress.
  adapter: 'xhr',

  async createMultipartBody(fields, { uri, fileName, mimeType }) {
    // React Native reports a missing file as a network error.
    if (!new File(uri).exists) throw new Error('No file exists at file.uri.');
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    // React Native percent-encodes the part's file name, so the exact name belongs in `fields`.
    const filePart = { uri, name: fileName.replace(/[^\w.-]/g, '_'), type: mimeType };
    // The DOM typings lack React Native's { uri, name, type } part, which is streamed from disk.
    body.append('file', filePart as unknown as Blob);
    return body;
  },
};
