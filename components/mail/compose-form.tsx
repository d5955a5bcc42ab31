import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FilesField } from '@/components/files/files-field';
import { FormContent } from '@/components/forms/form-content';
import { useAgencyFormatter } from '@/components/forms/message-preview';
import { ChoiceField } from '@/components/ui/choice-field';
import { Notice } from '@/components/ui/notice';
import { TextArea, TextField } from '@/components/ui/text-field';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useGoBack } from '@/hooks/use-go-back';
import { useEntry } from '@/hooks/use-outbox';
import { useAgency } from '@/hooks/use-runtime';
import { useSendForm } from '@/hooks/use-send-form';
import { MAILBOXES } from '@/types/mail.type';
import { newThreadFormSchema, parseMailbox } from '@/validation/mail.schema';
import { MAILBOX_TONES } from './thread-row';

export type ComposeParams = NonNullable<Parameters<typeof ROUTES.compose>[0]>;

export function ComposeForm({ entryId, reference, mailbox: initialMailbox }: ComposeParams): ReactNode {
  const { t, localizeText, isolateNumber } = useFormatter();
  const agencyFormatter = useAgencyFormatter();
  const { topics, templateTopics } = useAgency();
  const goBack = useGoBack();
  const [editedEntry] = useState(useEntry(entryId));
  const original = editedEntry?.payload;
  // A refused reply, as in a closed thread, can only leave as a new message.
  const editedReply = original?.kind === 'reply' && !editedEntry?.refusal ? original : undefined;
  const proposalId = original?.kind === 'newThread' ? original.proposalId : undefined;

  const { form, draft } = useSendForm({
    draftKey: reference ? `compose.${reference}` : 'compose',
    formRoute: ROUTES.compose({ entryId, reference }),
    entryId,
    schema: newThreadFormSchema,
    initialValues: reference
      ? {
          mailbox: 'benefits',
          topic: templateTopics.receiptQuestion,
          subject: agencyFormatter.t('templates.receiptQuestion', { reference }),
          body: '',
        }
      : { mailbox: parseMailbox(initialMailbox), topic: '', subject: '', body: '' },
    createPayload: (values) =>
      editedReply ? { ...editedReply, body: values.body } : { kind: 'newThread', ...values, proposalId },
    onQueued: (queuedId) => (entryId ? goBack() : router.replace(ROUTES.thread(queuedId))),
  });
  const { control, setValue } = form;
  const mailbox = parseMailbox(useWatch({ control, name: 'mailbox' }));

  return (
    <FormContent draft={draft} submitLabel={t('actions.send')}>
      {reference !== undefined && (
        <Notice tone="info" text={t('templates.receiptQuestion', { reference: isolateNumber(reference) })} />
      )}
      {!editedReply && (
        <>
          <ChoiceField
            control={control}
            name="mailbox"
            label={t('mail.mailbox')}
            onChanged={() => setValue('topic', '')}
            choices={MAILBOXES.map((value) => ({
              value,
              label: t(`mail.mailboxes.${value}`),
              hint: t(`mail.mailboxHints.${value}`),
              glyph: { icon: 'mail', tone: MAILBOX_TONES[value] },
            }))}
          />
          <ChoiceField
            control={control}
            name="topic"
            label={t('mail.topic')}
            choices={topics[mailbox].map(({ id, label }) => ({ value: id, label: localizeText(label) }))}
          />
          <TextField control={control} name="subject" label={t('mail.subject')} limit={MAX_SUBJECT_LENGTH} />
        </>
      )}
      <TextArea control={control} name="body" label={t('mail.message')} limit={MAX_BODY_LENGTH} />
      <FilesField draft={draft} label={t('mail.attachments')} />
    </FormContent>
  );
}
