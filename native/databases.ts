import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { IDSTORE_ID, MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';
import type { EncryptedDatabases, RecordStorage } from '@/ports/storage.port';

// Separates records from the marker and index keys that the library stores in the same instance.
const KEY_PREFIX = 'record:';

interface OpenDatabase {
  instance: MMKVInstance;
  /** Mirrors the stored keys, which the library lists only asynchronously. */
  keys: Set<string>;
}

const openDatabases = new Map<string, OpenDatabase>();

async function openDatabase(databaseId: string, encryptionKey: string): Promise<OpenDatabase> {
  // Order matters: only withEncryption enables encryption, and it overwrites a key that was set before it.
  const instance = new MMKVLoader()
    .withInstanceID(databaseId)
    .withEncryption()
    .encryptWithCustomKey(encryptionKey)
    .disableIndexing()
    .initialize();
  const storedKeys = await instance.indexer.getKeys();
  const keys = storedKeys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
  return { instance, keys: new Set(keys) };
}

function createRecordStorage({ instance, keys }: OpenDatabase): RecordStorage {
  return {
    get: (key) => instance.getString(KEY_PREFIX + key) ?? null,

    set(key, value) {
      instance.setString(KEY_PREFIX + key, value);
      // The native binding discards MMKV's result and reports success even on a full disk.
      if (instance.getString(KEY_PREFIX + key) !== value) throw new Error('MMKV did not store the value.');
      keys.add(key);
    },

    remove(key) {
      instance.removeItem(KEY_PREFIX + key);
      keys.delete(key);
    },

    listKeys: () => [...keys],
  };
}

/** The library has no call that deletes an instance, and clearStore leaves old bytes in the file. */
function deleteFilesExcept(retainedIds: string[]): void {
  const directory =
    Platform.OS === 'ios'
      ? new Directory(Paths.document.parentDirectory, 'Library', 'mmkv')
      : new Directory(Paths.document, 'mmkv');
  if (!directory.exists) return;
  const retainedNames = [...retainedIds, IDSTORE_ID].flatMap((id) => [id, `${id}.crc`]);
  for (const file of directory.list()) {
    if (!retainedNames.includes(file.name)) file.delete();
  }
}

export const databases: EncryptedDatabases = {
  async open(databaseId, encryptionKey) {
    // MMKV stores other ids under a hashed file name, which deleteFilesExcept would not retain.
    if (!/^[\w.-]+$/.test(databaseId)) throw new Error(`databaseId "${databaseId}" must match [\\w.-]+.`);
    const database = openDatabases.get(databaseId) ?? (await openDatabase(databaseId, encryptionKey));
    openDatabases.set(databaseId, database);
    return createRecordStorage(database);
  },

  async deleteAllExcept(retainedIds) {
    for (const [databaseId, { instance, keys }] of openDatabases) {
      if (retainedIds.includes(databaseId)) continue;
      // An open instance stays memory-mapped and readable after its file is deleted.
      instance.clearStore();
      keys.clear();
      openDatabases.delete(databaseId);
    }
    deleteFilesExcept(retainedIds);
  },
};
