import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column } from '@/components/ui/stack';
import { usePrompt } from '@/hooks/use-prompt';
import type { DraftBinding } from '@/hooks/use-send-form';

interface FormContentProps {
  draft: DraftBinding;
  submitLabel: string;
  children: ReactNode;
}

/** The frame of a form for the agency. */
export function FormContent({ draft, submitLabel, children }: FormContentProps): ReactNode {
  const { t } = useTranslation();
  const showPrompt = usePrompt();

  async function confirmDiscard(): Promise<void> {
    const prompt = {
      title: t('drafts.discard'),
      text: t('drafts.discardText'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    };
    if (await showPrompt(prompt)) draft.discardDraft();
  }

  const footer = (
    <>
      {draft.hasSaveFailed && <Notice tone="danger" text={t('errors.notSavedText')} />}
      <ActionButton label={submitLabel} onPress={draft.submitForm} />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      {draft.isRestored && (
        <Notice
          tone="neutral"
          icon="save"
          text={t('drafts.restored')}
          actions={[{ label: t('drafts.discard'), onPress: confirmDiscard }]}
        />
      )}
      <Column gap="lg">{children}</Column>
    </ScrollContent>
  );
}
