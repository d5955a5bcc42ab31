import type { DurableFiles, EncryptedDatabases, KeyValueStorage } from '@/ports/storage.port';

// Nothing here is encrypted: a browser has no keychain.
const SECURE_PREFIX = 'secure/';
const DATABASE_PREFIX = 'database/';

function listStorageKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

export const secureStorage: KeyValueStorage = {
  get: async (key) => localStorage.getItem(SECURE_PREFIX + key),
  set: async (key, value) => localStorage.setItem(SECURE_PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(SECURE_PREFIX + key),
};

export const databases: EncryptedDatabases = {
  async open(databaseId) {
    const prefix = `${DATABASE_PREFIX}${databaseId}/`;
    return {
      get: (key) => localStorage.getItem(prefix + key),
      set: (key, value) => localStorage.setItem(prefix + key, value),
      remove: (key) => localStorage.removeItem(prefix + key),
      listKeys: () => listStorageKeys(prefix).map((key) => key.slice(prefix.length)),
    };
  },
  async deleteAllExcept(retainedIds) {
    listStorageKeys(DATABASE_PREFIX)
      .filter((key) => !retainedIds.some((id) => key.startsWith(DATABASE_PREFIX + id)))
      .forEach((key) => localStorage.removeItem(key));
  },
};

export const durableFiles: DurableFiles = {
  async write(fileId, bytes) {
    const directory = await navigator.storage.getDirectory();
    const stream = await (await directory.getFileHandle(fileId, { create: true })).createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  },
  async read(fileId) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(fileId).catch(() => null);
    return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer());
  },
  async delete(fileId) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(fileId).catch(() => undefined);
  },
  listIds: async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()),
};
