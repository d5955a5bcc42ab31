import { MAX_CACHED_QUERY_COUNT } from '@/constants/limits';
import type { RecordStorage } from '@/ports/storage.port';
import type { Schema } from '@/types/common.type';
import { parseRecord, serializeRecord, tryWrite } from './records';

const DATA_PREFIX = 'query.';
// The timestamp has its own record, so that an unchanged response does not rewrite its data.
const TIME_PREFIX = 'queryTime.';

/** The stored copy of server responses. An unreadable record counts as absent and is fetched again. */
export interface QueryRecords {
  readData<Data>(queryId: string, schema: Schema<Data>): Data | undefined;
  readUpdatedAt(queryId: string): number;
  writeData(queryId: string, data: unknown, updatedAt: number): void;
  removeData(queryId: string): void;
}

export function createQueryRecords(
  storage: RecordStorage,
  isEvictable: (queryId: string) => boolean,
): QueryRecords {
  function readUpdatedAt(queryId: string): number {
    return Number(storage.get(TIME_PREFIX + queryId)) || 0;
  }

  function removeData(queryId: string): void {
    tryWrite(() => {
      storage.remove(DATA_PREFIX + queryId);
      storage.remove(TIME_PREFIX + queryId);
    });
  }

  function evictOldest(): void {
    const queryIds = storage
      .listKeys()
      .filter((key) => key.startsWith(DATA_PREFIX))
      .map((key) => key.slice(DATA_PREFIX.length));
    if (queryIds.length < MAX_CACHED_QUERY_COUNT) return;
    const [oldest] = queryIds
      .filter(isEvictable)
      .map((queryId) => ({ queryId, updatedAt: readUpdatedAt(queryId) }))
      .sort((first, second) => first.updatedAt - second.updatedAt);
    if (oldest) removeData(oldest.queryId);
  }

  return {
    readData: (queryId, schema) => parseRecord(storage.get(DATA_PREFIX + queryId), schema) ?? undefined,
    readUpdatedAt,
    removeData,
    writeData(queryId, data, updatedAt) {
      const text = serializeRecord(data);
      const storedText = storage.get(DATA_PREFIX + queryId);
      if (storedText === null) evictOldest();
      const isStored = text === storedText || tryWrite(() => storage.set(DATA_PREFIX + queryId, text));
      // After a restart, the outdated copy would be taken for the current one.
      if (!isStored) return removeData(queryId);
      tryWrite(() => storage.set(TIME_PREFIX + queryId, String(updatedAt)));
    },
  };
}
