import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_SENT_ENTRY_COUNT } from '@/constants/limits';
import type { RecordStorage } from '@/ports/storage.port';
import { isSent } from '@/rules/outbox-status';
import { createRecordCollection, tryWrite } from '@/store/records';
import { outboxEntrySchema, type Delivery, type OutboxEntry } from '@/types/outbox.type';

export interface OutboxState {
  /** Ordered by `sequence`. Sent entries stay for a while, as local receipts. */
  entries: OutboxEntry[];
  /** Records that do not parse. They are shown until the user discards them. */
  unreadableIds: string[];
}

/** Every change is written before it becomes visible, and throws without effect if the write fails. */
export interface EntryStore {
  store: StoreApi<OutboxState>;
  listEntries(): OutboxEntry[];
  findDelivery(idempotencyKey: string): { entry: OutboxEntry; delivery: Delivery } | undefined;
  saveEntry(entry: OutboxEntry): void;
  updateDelivery(idempotencyKey: string, changes: Partial<Delivery>): void;
  removeEntry(entryId: string): void;
  pruneSentEntries(): void;
}

function sortBySequence(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.sort((first, second) => first.sequence - second.sequence);
}

export function createEntryStore(storage: RecordStorage): EntryStore {
  const records = createRecordCollection(storage, 'outbox', outboxEntrySchema);
  const loaded = records.listIds().map((id) => ({ id, entry: records.read(id) }));
  const store = createStore<OutboxState>(() => ({
    entries: sortBySequence(loaded.flatMap(({ entry }) => entry ?? [])),
    unreadableIds: loaded.filter(({ entry }) => entry === null).map(({ id }) => id),
  }));

  const listEntries = (): OutboxEntry[] => store.getState().entries;

  const findDelivery: EntryStore['findDelivery'] = (idempotencyKey) =>
    listEntries()
      .flatMap((entry) => [entry, ...entry.files].map((delivery) => ({ entry, delivery })))
      .find(({ delivery }) => delivery.idempotencyKey === idempotencyKey);

  function saveEntry(entry: OutboxEntry): void {
    records.write(entry.id, entry);
    const otherEntries = listEntries().filter(({ id }) => id !== entry.id);
    store.setState({ entries: sortBySequence([...otherEntries, entry]) });
  }

  function removeEntry(entryId: string): void {
    records.remove(entryId);
    store.setState(({ entries, unreadableIds }) => ({
      entries: entries.filter(({ id }) => id !== entryId),
      unreadableIds: unreadableIds.filter((id) => id !== entryId),
    }));
  }

  return {
    store,
    listEntries,
    findDelivery,
    saveEntry,
    removeEntry,
    updateDelivery(idempotencyKey, changes) {
      const match = findDelivery(idempotencyKey);
      // An acknowledgement is final.
      if (!match || match.delivery.acknowledgement) return;
      const { entry, delivery } = match;
      const files = entry.files.map((file) => (file === delivery ? { ...file, ...changes } : file));
      saveEntry(delivery === entry ? { ...entry, ...changes } : { ...entry, files });
    },
    pruneSentEntries() {
      for (const { id } of listEntries().filter(isSent).slice(0, -MAX_SENT_ENTRY_COUNT)) {
        const hasReplies = listEntries().some(
          ({ payload }) => payload.kind === 'reply' && payload.threadId === id,
        );
        if (!hasReplies) tryWrite(() => removeEntry(id));
      }
    },
  };
}
