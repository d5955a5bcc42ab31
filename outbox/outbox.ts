import type { StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '@/ports/storage.port';
import { canRemoveFile, isEditable } from '@/rules/outbox-status';
import { tryWrite } from '@/store/records';
import type { Acknowledgement, Delivery, OutboxEntry, OutboxFile, Payload } from '@/types/outbox.type';
import type { StoredFile } from '@/types/stored-file.type';
import { createDispatcher, type Activity, type DispatcherDependencies } from './dispatcher';
import { createEntryStore, type OutboxState } from './entry-store';

export interface EntryContent {
  draftId: string;
  payload: Payload;
  files: StoredFile[];
}

/** A command that changes an entry throws, and changes nothing, if its write fails. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  activity: StoreApi<Activity>;
  /** Returns the entry id. A repeated `draftId` returns the first entry's id and adds nothing. */
  addEntry(content: EntryContent): string;
  /** Stops sending so that the entry can be edited. Returns false if it may already have arrived. */
  pauseForEditing(entryId: string): boolean;
  /** Replaces the content of an entry that was paused for editing, under a new idempotency key. */
  replaceContent(entryId: string, content: EntryContent): void;
  /** Replaces a refused file, or removes it when `replacement` is null. */
  replaceFile(entryId: string, fileId: string, replacement: StoredFile | null): void;
  /** Keeps the idempotency keys and starts a new expiry period. */
  retryEntry(entryId: string): void;
  discardEntry(entryId: string): void;
  /** Records that a fetched server record echoes `idempotencyKey`. */
  recordAcknowledgement(idempotencyKey: string, acknowledgement: Acknowledgement): void;
  flushEntries(): void;
}

interface OutboxDependencies extends DispatcherDependencies {
  storage: RecordStorage;
  createUuid(): string;
}

function clearRefusal(file: OutboxFile): OutboxFile {
  return { ...file, refusal: null };
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { storage, clock, createUuid } = dependencies;
  const entries = createEntryStore(storage);
  const dispatcher = createDispatcher(entries, dependencies);

  function getEntry(entryId: string): OutboxEntry {
    const entry = entries.listEntries().find(({ id }) => id === entryId);
    if (!entry) throw new Error(`No outbox entry has the id ${entryId}.`);
    return entry;
  }

  function createDelivery(): Delivery {
    return { idempotencyKey: createUuid(), isUnconfirmed: false, acknowledgement: null, refusal: null };
  }

  function createFile(file: StoredFile): OutboxFile {
    return { ...file, ...createDelivery() };
  }

  function queueEntry(entry: Omit<OutboxEntry, 'queuedAt' | 'pauseReason'>): void {
    entries.saveEntry({ ...entry, queuedAt: clock.now(), pauseReason: null });
    dispatcher.flushTasks();
  }

  return {
    store: entries.store,
    activity: dispatcher.activity,
    flushEntries: dispatcher.flushTasks,
    addEntry({ draftId, payload, files }) {
      const existing = entries.listEntries().find((entry) => entry.draftId === draftId);
      if (existing) return existing.id;
      const id = createUuid();
      const sequence = (entries.listEntries().at(-1)?.sequence ?? 0) + 1;
      const createdAt = clock.now();
      queueEntry({
        ...createDelivery(),
        id,
        draftId,
        sequence,
        createdAt,
        payload,
        files: files.map(createFile),
      });
      entries.pruneSentEntries();
      return id;
    },
    pauseForEditing(entryId) {
      const entry = getEntry(entryId);
      if (!isEditable(entry)) return false;
      entries.saveEntry({ ...entry, pauseReason: 'editing' });
      dispatcher.abortUploads(entryId);
      return true;
    },
    replaceContent(entryId, { draftId, payload, files }) {
      const entry = getEntry(entryId);
      if (entry.draftId === draftId) return;
      if (entry.pauseReason !== 'editing') throw new Error(`Entry ${entryId} is not paused for editing.`);
      // A file keeps its key unless it was conclusively refused, so that it is not uploaded twice.
      const keptFiles = entry.files.filter((file) => !file.refusal || file.isUnconfirmed).map(clearRefusal);
      const updatedFiles = files.map(
        (file) => keptFiles.find(({ id }) => id === file.id) ?? createFile(file),
      );
      queueEntry({ ...entry, ...createDelivery(), draftId, payload, files: updatedFiles });
    },
    replaceFile(entryId, fileId, replacement) {
      const entry = getEntry(entryId);
      if (!replacement && !canRemoveFile(entry)) throw new Error(`Entry ${entryId} needs at least one file.`);
      const replacementFiles = replacement ? [createFile(replacement)] : [];
      const files = entry.files.flatMap((file) =>
        file.id === fileId && file.refusal ? replacementFiles : file,
      );
      queueEntry({ ...entry, files });
    },
    retryEntry(entryId) {
      const entry = getEntry(entryId);
      queueEntry({ ...entry, refusal: null, files: entry.files.map(clearRefusal) });
    },
    discardEntry(entryId) {
      entries.removeEntry(entryId);
      dispatcher.abortUploads(entryId);
      dispatcher.dispatchTasks();
    },
    recordAcknowledgement(idempotencyKey, acknowledgement) {
      const delivery = entries.findDelivery(idempotencyKey)?.delivery;
      if (!delivery || delivery.acknowledgement) return;
      tryWrite(() =>
        entries.updateDelivery(idempotencyKey, { acknowledgement, isUnconfirmed: false, refusal: null }),
      );
      dispatcher.dispatchTasks();
    },
  };
}
