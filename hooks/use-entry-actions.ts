import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getEditDraftKey } from '@/rules/draft-keys';
import { getEditForm } from '@/rules/entry-forms';
import { tryWrite } from '@/store/records';
import type { OutboxEntry } from '@/types/outbox.type';
import { storedFileSchema, type StoredFile } from '@/types/stored-file.type';
import { usePrompt } from './use-prompt';
import { useClient } from './use-runtime';

interface EntryActions {
  retryEntry(entryId: string): void;
  editEntry(entry: OutboxEntry): void;
  confirmDiscard(entryId: string, mayHaveArrived: boolean, onDiscarded?: () => void): Promise<void>;
  /** Removes the file when `replacement` is null. */
  replaceFile(entryId: string, fileId: string, replacement: StoredFile | null): void;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const { outbox, drafts } = useClient();
  const showPrompt = usePrompt();

  function runCommand(command: () => void): void {
    if (!tryWrite(command))
      void showPrompt({ title: t('errors.notSavedTitle'), text: t('errors.notSavedText') });
  }

  return {
    retryEntry: (entryId) => runCommand(() => outbox.retryEntry(entryId)),
    replaceFile: (entryId, fileId, replacement) =>
      runCommand(() => outbox.replaceFile(entryId, fileId, replacement)),
    editEntry: (entry) =>
      runCommand(() => {
        if (!outbox.pauseForEditing(entry.id)) return;
        const { route, values } = getEditForm(entry);
        const files = entry.files.map((file) => storedFileSchema.parse(file));
        const isResumedEdit = entry.pauseReason === 'editing' && drafts.get(getEditDraftKey(entry.id));
        if (!isResumedEdit) drafts.update(getEditDraftKey(entry.id), () => ({ values, files }));
        router.navigate(route);
      }),
    async confirmDiscard(entryId, mayHaveArrived, onDiscarded) {
      const isConfirmed = await showPrompt({
        title: t('outbox.discardTitle'),
        text: t(mayHaveArrived ? 'outbox.discardUnconfirmed' : 'outbox.discardUnsent'),
        confirmLabel: t('actions.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      runCommand(() => {
        outbox.discardEntry(entryId);
        onDiscarded?.();
      });
    },
  };
}
