import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { ROUTES } from '@/constants/routes';
import type { FileSource } from '@/intake/intake';
import type { StoredFile } from '@/types/stored-file.type';
import { useEntryActions } from './use-entry-actions';
import { useClient } from './use-runtime';

/** The replacement for a refused file passes through a draft, so that it survives a kill behind the camera. */
export function useFileReplacement(
  entryId: string,
  fileId: string,
): { draftKey: string; pickReplacement(source: FileSource): void } {
  const { drafts, intake } = useClient();
  const { replaceFile } = useEntryActions();
  const draftKey = `replacement.${fileId}`;
  const isPreparing = useStore(intake.statuses, () => intake.isBusy(draftKey));
  const replacement = useStore(drafts.store, (state) => state[draftKey]?.files[0]);

  const applyReplacement = useEffectEvent((file: StoredFile) => {
    replaceFile(entryId, fileId, file);
    drafts.remove(draftKey);
  });
  useEffect(() => {
    if (replacement && !isPreparing) applyReplacement(replacement);
  }, [replacement, isPreparing]);

  return {
    draftKey,
    pickReplacement: (source) =>
      void intake.pickFiles(source, {
        draftKey,
        list: 'files',
        isSingleFile: true,
        formRoute: ROUTES.unsent,
      }),
  };
}
