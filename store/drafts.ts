import { z } from 'zod/v3';
import type { RecordStorage } from '@/ports/storage.port';
import { scannedPageSchema, storedFileSchema } from '@/types/stored-file.type';
import { createPersistedMap, type PersistedMap } from './persisted-map';

const draftSchema = z.object({
  /** The outbox accepts each draft id once, which makes a double tap or a crash during submit harmless. */
  id: z.string(),
  values: z.record(z.string()),
  files: z.array(storedFileSchema),
  pages: z.array(scannedPageSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export interface Drafts extends PersistedMap<Draft> {
  /** Creates the draft under `draftKey` if there is none. */
  update(draftKey: string, getChanges: (draft: Draft) => Partial<Draft>): Draft;
}

export function createDrafts(storage: RecordStorage, createUuid: () => string): Drafts {
  const drafts = createPersistedMap(storage, 'draft', draftSchema);
  return {
    ...drafts,
    update(draftKey, getChanges) {
      const current = drafts.get(draftKey) ?? { id: createUuid(), values: {}, files: [], pages: [] };
      const updated = { ...current, ...getChanges(current) };
      drafts.set(draftKey, updated);
      return updated;
    },
  };
}
