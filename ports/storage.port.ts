/** `get` resolves to null for a missing key and rejects when the storage is unreadable. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Synchronous and encrypted at rest. `set` throws when the write fails. */
export interface RecordStorage {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}

export interface EncryptedDatabases {
  /** `encryptionKey` is 16 base64 characters. A `databaseId` is never opened with a second key. */
  open(databaseId: string, encryptionKey: string): Promise<RecordStorage>;
  /** Deletes every database whose id is not in `retainedIds`, whether it is open or not. */
  deleteAllExcept(retainedIds: string[]): Promise<void>;
}

/** Files in a directory that the OS never purges. `fileId` is a UUID. Callers encrypt the bytes. */
export interface DurableFiles {
  write(fileId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null for a missing file. */
  read(fileId: string): Promise<Uint8Array | null>;
  /** Does nothing for a missing file. */
  delete(fileId: string): Promise<void>;
  listIds(): Promise<string[]>;
}

/** Plaintext files that are exchanged with pickers, the image editor, the viewer and other apps. */
export interface TemporaryFiles {
  getSize(uri: string): Promise<number>;
  /** Reads at most the first `byteCount` bytes without loading the rest. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  read(uri: string): Promise<Uint8Array>;
  /** Resolves to a unique URI, also for a repeated `safeFileName`. The name holds no path separator. */
  write(safeFileName: string, bytes: Uint8Array, mimeType: string): Promise<string>;
  /** Never rejects: a file that stays is removed by the next `deleteAll`. */
  delete(uri: string): Promise<void>;
  /** Also deletes the copies that device libraries leave in the cache directory. */
  deleteAll(): Promise<void>;
}
