import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextArea } from '@/components/ui/text-field';
import { MAX_FEEDBACK_LENGTH } from '@/constants/limits';
import { useRuntime } from '@/hooks/use-runtime';
import { feedbackFormSchema } from '@/validation/feedback.schema';
import { FailedFeedback } from './feedback-result';
import { RatingField } from './rating-field';

export function FeedbackForm({ onQueued }: { onQueued(entryId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { feedback, ports } = useRuntime();
  const [draftId] = useState(() => ports.crypto.createUuid());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: standardSchemaResolver(feedbackFormSchema),
    defaultValues: feedback.store.getState().draft,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => feedback.store.setState({ draft: { ...values } }),
      }),
    [subscribe, feedback],
  );
  const submitForm = handleSubmit((values) =>
    feedback.submitFeedback(draftId, values).then(onQueued, () => setHasSaveFailed(true)),
  );

  return (
    <Screen title={t('feedback.title')}>
      <ScrollContent footer={<ActionButton label={t('actions.send')} onPress={submitForm} />}>
        <FailedFeedback />
        <Notice tone="info" icon="shield" text={t('feedback.anonymity')} />
        <RatingField control={control} />
        <TextArea
          control={control}
          name="text"
          label={t('feedback.text')}
          hint={t('feedback.hint')}
          limit={MAX_FEEDBACK_LENGTH}
        />
        {hasSaveFailed && <Notice tone="danger" text={t('errors.notSavedText')} />}
      </ScrollContent>
    </Screen>
  );
}
