import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '@/ports/storage.port';
import type { Schema } from '@/types/common.type';
import { createRecordCollection, tryWrite } from './records';

/** An observable map with one stored record per id. The value in memory changes even if the write fails. */
export interface PersistedMap<Value> {
  store: StoreApi<Record<string, Value>>;
  get(id: string): Value | undefined;
  set(id: string, value: Value): void;
  remove(id: string): void;
  listEntries(): [string, Value][];
}

export function createPersistedMap<Value>(
  storage: RecordStorage,
  name: string,
  schema: Schema<Value>,
): PersistedMap<Value> {
  const records = createRecordCollection(storage, name, schema);
  const storedValues: Record<string, Value> = {};
  for (const id of records.listIds()) {
    const value = records.read(id);
    if (value !== null) storedValues[id] = value;
  }
  const store = createStore<Record<string, Value>>(() => storedValues);

  return {
    store,
    get: (id) => store.getState()[id],
    listEntries: () => Object.entries(store.getState()),
    set(id, value) {
      tryWrite(() => records.write(id, value));
      store.setState({ [id]: value });
    },
    remove(id) {
      const { [id]: removedValue, ...remainingValues } = store.getState();
      if (removedValue === undefined) return;
      tryWrite(() => records.remove(id));
      store.setState(remainingValues, true);
    },
  };
}
