import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '@/constants/routes';
import type { FileSource } from '@/intake/intake';
import { getEditDraftKey } from '@/rules/draft-keys';
import { getEditForm } from '@/rules/entry-forms';
import { tryWrite } from '@/store/records';
import type { OutboxEntry } from '@/types/outbox.type';
import { storedFileSchema } from '@/types/stored-file.type';
import { usePrompt } from './use-prompt';
import { useClient } from './use-runtime';

interface EntryActions {
  retryEntry(entryId: string): void;
  editEntry(entry: OutboxEntry): void;
  confirmDiscard(entryId: string, mayHaveArrived: boolean): Promise<void>;
  removeFile(entryId: string, fileId: string): void;
  replaceFile(entryId: string, fileId: string, source: FileSource): Promise<void>;
}

/** The draft through which a replacement for `fileId` is picked. */
export function getReplacementDraftKey(fileId: string): string {
  return `replacement.${fileId}`;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const { outbox, drafts, intake } = useClient();
  const showPrompt = usePrompt();

  function runCommand(command: () => void): void {
    if (!tryWrite(command))
      void showPrompt({ title: t('errors.notSavedTitle'), text: t('errors.notSavedText') });
  }

  return {
    retryEntry: (entryId) => runCommand(() => outbox.retryEntry(entryId)),
    removeFile: (entryId, fileId) => runCommand(() => outbox.replaceFile(entryId, fileId, null)),
    editEntry: (entry) =>
      runCommand(() => {
        if (!outbox.pauseForEditing(entry.id)) return;
        const { route, values } = getEditForm(entry);
        const files = entry.files.map((file) => storedFileSchema.parse(file));
        const isResumedEdit = entry.pauseReason === 'editing' && drafts.get(getEditDraftKey(entry.id));
        if (!isResumedEdit) drafts.update(getEditDraftKey(entry.id), () => ({ values, files }));
        router.navigate(route);
      }),
    async confirmDiscard(entryId, mayHaveArrived) {
      const isConfirmed = await showPrompt({
        title: t('outbox.discardTitle'),
        text: t(mayHaveArrived ? 'outbox.discardUnconfirmed' : 'outbox.discardUnsent'),
        confirmLabel: t('actions.discard'),
        isDestructive: true,
      });
      if (isConfirmed) runCommand(() => outbox.discardEntry(entryId));
    },
    async replaceFile(entryId, fileId, source) {
      const draftKey = getReplacementDraftKey(fileId);
      drafts.remove(draftKey);
      await intake.pickFiles(source, { draftKey, list: 'files', formRoute: ROUTES.unsent });
      const replacement = drafts.get(draftKey)?.files[0];
      if (replacement) runCommand(() => outbox.replaceFile(entryId, fileId, replacement));
      drafts.remove(draftKey);
    },
  };
}
