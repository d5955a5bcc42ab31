import { z } from 'zod/v3';
import type { RecordStorage } from '@/ports/storage.port';
import type { Schema } from '@/types/common.type';
import type { Lifetime } from './lifetime';

/** Raising it needs a migration in `parseRecord` and a new sample in test/fixtures/. */
const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is missing, corrupt or of an unknown version. */
export function parseRecord<Value>(text: string | null, schema: Schema<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

export interface RecordCollection<Value> {
  read(id: string): Value | null;
  /** Throws when the storage rejects the write. */
  write(id: string, value: Value): void;
  remove(id: string): void;
  listIds(): string[];
}

export function createRecordCollection<Value>(
  storage: RecordStorage,
  name: string,
  schema: Schema<Value>,
): RecordCollection<Value> {
  const prefix = `${name}.`;
  return {
    read: (id) => parseRecord(storage.get(prefix + id), schema),
    write: (id, value) => storage.set(prefix + id, serializeRecord(value)),
    remove: (id) => storage.remove(prefix + id),
    listIds: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Returns false instead of throwing. For state that stays usable in memory when the disk is full. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

/** After `lifetime` ends, the returned storage is empty and rejects writes. */
export function bindToLifetime(storage: RecordStorage, lifetime: Lifetime): RecordStorage {
  return {
    get: (key) => (lifetime.signal.aborted ? null : storage.get(key)),
    listKeys: () => (lifetime.signal.aborted ? [] : storage.listKeys()),
    set(key, value) {
      lifetime.assertActive();
      storage.set(key, value);
    },
    remove(key) {
      lifetime.assertActive();
      storage.remove(key);
    },
  };
}
