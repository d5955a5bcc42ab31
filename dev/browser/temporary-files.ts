import type { TemporaryFiles } from '@/ports/storage.port';

const blobsByUri = new Map<string, Blob>();

export function registerBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`No temporary file has the URI ${uri}.`);
  return blob;
}

export function countTemporaryFiles(): number {
  return blobsByUri.size;
}

function deleteBlob(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export const temporaryFiles: TemporaryFiles = {
  getSize: async (uri) => getBlob(uri).size,
  readHeader: async (uri, byteCount) => new Uint8Array(await getBlob(uri).slice(0, byteCount).arrayBuffer()),
  read: async (uri) => new Uint8Array(await getBlob(uri).arrayBuffer()),
  write: async (safeFileName, bytes, type) =>
    registerBlob(new File([new Uint8Array(bytes)], safeFileName, { type })),
  delete: async (uri) => deleteBlob(uri),
  deleteAll: async () => [...blobsByUri.keys()].forEach(deleteBlob),
};
