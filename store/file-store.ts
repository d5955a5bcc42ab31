import type { Ports } from '@/ports';
import type { LocalFile } from '@/ports/common.port';
import { createSafeFileName } from '@/rules/file-names';
import type { StoredFile } from '@/types/stored-file.type';
import type { Lifetime } from './lifetime';

export class MissingFileError extends Error {
  constructor(fileId: string) {
    super(`Stored file ${fileId} is missing or cannot be decrypted.`);
  }
}

export type FileContent = Pick<StoredFile, 'fileName' | 'mimeType' | 'needsPassword'> & { bytes: Uint8Array };

/** The client's files: encrypted in durable storage, with short-lived plaintext copies. */
export interface FileStore {
  storeFile(content: FileContent): Promise<StoredFile>;
  /** Rejects with MissingFileError. */
  readFile(fileId: string): Promise<Uint8Array>;
  deleteFile(fileId: string): Promise<void>;
  /** The caller deletes the copy. `displayName` may be any text. */
  writeTemporaryCopy(displayName: string, mimeType: string, bytes: Uint8Array): Promise<LocalFile>;
}

export function createFileStore(ports: Ports, fileKey: string, lifetime: Lifetime): FileStore {
  const { crypto, durableFiles, temporaryFiles } = ports;
  return {
    storeFile: ({ bytes, ...metadata }) =>
      lifetime.runTracked(async () => {
        const id = crypto.createUuid();
        await durableFiles.write(id, await crypto.encrypt(bytes, fileKey));
        return { ...metadata, id, sizeBytes: bytes.length, digest: await crypto.computeDigest(bytes) };
      }),
    async readFile(fileId) {
      const ciphertext = await durableFiles.read(fileId);
      const bytes = ciphertext && (await crypto.decrypt(ciphertext, fileKey).catch(() => null));
      if (!bytes) throw new MissingFileError(fileId);
      return bytes;
    },
    deleteFile: (fileId) => lifetime.runTracked(() => durableFiles.delete(fileId)),
    writeTemporaryCopy: (displayName, mimeType, bytes) =>
      lifetime.runTracked(async () => {
        const fileName = createSafeFileName(displayName, mimeType);
        return { uri: await temporaryFiles.write(fileName, bytes, mimeType), fileName, mimeType };
      }),
  };
}
