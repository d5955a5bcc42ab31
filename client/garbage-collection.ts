import { getEditDraftKey, isEditDraftKey } from '@/rules/draft-keys';
import { isSent } from '@/rules/outbox-status';
import { ignoreError } from '@/store/task-queue';
import type { Client } from './client';

function listReferencedFileIds({ drafts, outbox }: Client): string[] {
  const draftFiles = drafts.listEntries().flatMap(([, draft]) => [...draft.files, ...draft.pages]);
  const queuedFiles = outbox.store
    .getState()
    .entries.flatMap(({ files }) => files.filter((file) => !file.acknowledgement));
  return [...draftFiles, ...queuedFiles].map(({ id }) => id);
}

/** Removes the drafts that became an entry, and the edits of entries that were sent or discarded. */
function removeObsoleteDrafts({ drafts, outbox }: Client): void {
  const { entries } = outbox.store.getState();
  const openEditKeys = entries.filter((entry) => !isSent(entry)).map(({ id }) => getEditDraftKey(id));
  for (const [draftKey, draft] of drafts.listEntries()) {
    const isSubmitted = entries.some(({ draftId }) => draftId === draft.id);
    if (isSubmitted || (isEditDraftKey(draftKey) && !openEditKeys.includes(draftKey)))
      drafts.remove(draftKey);
  }
}

/** Deletes drafts and encrypted files as soon as nothing needs them, including those that a crash left. */
export function startGarbageCollection(client: Client, storedFileIds: string[]): void {
  // The files of an unreadable entry cannot be told from leftovers.
  let candidateIds = client.outbox.store.getState().unreadableIds.length > 0 ? [] : storedFileIds;

  function deleteUnreferencedFiles(): void {
    const referencedIds = listReferencedFileIds(client);
    for (const fileId of new Set(candidateIds)) {
      if (!referencedIds.includes(fileId)) client.files.deleteFile(fileId).catch(ignoreError);
    }
    candidateIds = referencedIds;
  }

  function collectGarbage(): void {
    removeObsoleteDrafts(client);
    deleteUnreferencedFiles();
  }

  collectGarbage();
  client.lifetime.addCleanup(client.outbox.store.subscribe(collectGarbage));
  client.lifetime.addCleanup(client.drafts.store.subscribe(deleteUnreferencedFiles));
}
