import { randomUUID } from 'node:crypto';
import type {
  DurableFiles,
  EncryptedDatabases,
  KeyValueStorage,
  RecordStorage,
  TemporaryFiles,
} from '@/ports/storage.port';
import { createAsyncPort } from './async-port';

interface WriteFault {
  /** 'kill' ends the process just before the write. 'diskFull' fails it, but lets deletions pass. */
  effect: 'kill' | 'diskFull';
  keyPrefix?: string;
  /** How many matching writes pass first. */
  skip?: number;
  count?: number;
}

interface TemporaryFile {
  bytes: Uint8Array;
  /** Overrides the length of `bytes`, so that a test need not allocate a huge file. */
  sizeBytes?: number;
}

export class InjectedWriteError extends Error {}

/** Everything that a phone stores. It outlives the app's process. */
export class MemoryStorage {
  readonly secureItems = new Map<string, string>();
  readonly settings = new Map<string, string>();
  readonly databases = new Map<string, { encryptionKey: string; records: Map<string, string> }>();
  readonly durableFiles = new Map<string, Uint8Array>();
  readonly temporaryFiles = new Map<string, TemporaryFile>();
  isKeychainLocked = false;
  /** The key of every write and deletion, in order. */
  writtenKeys: string[] = [];
  readonly fullyReadUris: string[] = [];
  private faults: Required<WriteFault>[] = [];

  injectFault(fault: WriteFault) {
    this.faults.push({ keyPrefix: '', skip: 0, count: 1, ...fault });
  }

  clearFaults() {
    this.faults = [];
  }

  addTemporaryFile(name: string, file: TemporaryFile) {
    const uri = `memory:///${randomUUID()}/${name}`;
    this.temporaryFiles.set(uri, file);
    return uri;
  }

  getTemporaryFile(uri: string) {
    const file = this.temporaryFiles.get(uri);
    if (!file) throw new Error(`No temporary file exists at ${uri}.`);
    return file;
  }

  listRecords() {
    return [...this.databases.values()].flatMap(({ records }) => [...records]);
  }

  overwriteRecord(key: string, text: string) {
    const database = [...this.databases.values()].find(({ records }) => records.has(key));
    if (!database) throw new Error(`No record has the key ${key}.`);
    database.records.set(key, text);
  }

  /** Names every secure item, database and file. */
  listClientItems() {
    const stores = [this.secureItems, this.databases, this.durableFiles, this.temporaryFiles];
    return stores.flatMap((store) => [...store.keys()]);
  }

  private consumeFault(key: string, isDeletion: boolean) {
    for (const fault of this.faults) {
      const isExempt = isDeletion && fault.effect === 'diskFull';
      if (fault.count === 0 || isExempt || !key.startsWith(fault.keyPrefix)) continue;
      if (fault.skip === 0) {
        fault.count -= 1;
        return fault.effect;
      }
      fault.skip -= 1;
    }
    return null;
  }

  createPorts(appProcess: AbortController) {
    const { signal } = appProcess;

    const beginWrite = (key: string, isDeletion = false) => {
      const effect = signal.aborted ? 'kill' : this.consumeFault(key, isDeletion);
      if (effect === 'kill') appProcess.abort();
      if (effect) throw new InjectedWriteError(`The write of ${key} failed: ${effect}.`);
      this.writtenKeys.push(key);
    };

    const wrapMap = <Value>(map: Map<string, Value>) => ({
      get: (key: string) => map.get(key) ?? null,
      listKeys: () => [...map.keys()],
      set(key: string, value: Value) {
        beginWrite(key);
        map.set(key, value);
      },
      remove(key: string) {
        if (map.has(key)) beginWrite(key, true);
        map.delete(key);
      },
    });

    const openKeychain = () => {
      if (this.isKeychainLocked) throw new Error('The keychain is locked.');
      return wrapMap(this.secureItems);
    };
    const databases = wrapMap(this.databases);
    const durableFiles = wrapMap(this.durableFiles);
    const temporaryFiles = wrapMap(this.temporaryFiles);

    return {
      secureStorage: createAsyncPort<KeyValueStorage>(signal, {
        get: (key) => openKeychain().get(key),
        set: (key, value) => openKeychain().set(key, value),
        remove: (key) => openKeychain().remove(key),
      }),
      settingsStorage: createAsyncPort<KeyValueStorage>(signal, wrapMap(this.settings)),
      databases: createAsyncPort<EncryptedDatabases>(signal, {
        open(databaseId, encryptionKey): RecordStorage {
          if (!databases.get(databaseId)) databases.set(databaseId, { encryptionKey, records: new Map() });
          const database = databases.get(databaseId);
          if (database?.encryptionKey !== encryptionKey) throw new Error(`Wrong key for ${databaseId}.`);
          return wrapMap(database.records);
        },
        deleteAllExcept(retainedIds) {
          for (const id of databases.listKeys()) if (!retainedIds.includes(id)) databases.remove(id);
        },
      }),
      durableFiles: createAsyncPort<DurableFiles>(signal, {
        write: durableFiles.set,
        read: durableFiles.get,
        delete: durableFiles.remove,
        listIds: durableFiles.listKeys,
      }),
      temporaryFiles: createAsyncPort<TemporaryFiles>(signal, {
        getSize: (uri) => this.getTemporaryFile(uri).sizeBytes ?? this.getTemporaryFile(uri).bytes.length,
        readHeader: (uri, byteCount) => this.getTemporaryFile(uri).bytes.slice(0, byteCount),
        read: (uri) => {
          this.fullyReadUris.push(uri);
          return this.getTemporaryFile(uri).bytes.slice();
        },
        write: (safeFileName, bytes) => {
          beginWrite(safeFileName);
          return this.addTemporaryFile(safeFileName, { bytes });
        },
        delete: temporaryFiles.remove,
        deleteAll: () => temporaryFiles.listKeys().forEach(temporaryFiles.remove),
      }),
    };
  }
}
