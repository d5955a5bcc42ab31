import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilesField } from '@/components/files/files-field';
import { InlineChoiceField } from '@/components/ui/choice-field';
import { Revealed } from '@/components/ui/revealed';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { useSendForm } from '@/hooks/use-send-form';
import type { Formatter } from '@/rules/formatter';
import type { WordedMessage } from '@/rules/message-templates';
import type { PayloadOf } from '@/types/outbox.type';
import { createTemplatedMessageSchema } from '@/validation/templated-message.schema';
import { FormContent } from './form-content';
import { MessagePreview, useAgencyFormatter } from './message-preview';

interface TemplatedMessageFormProps<Choice extends string> {
  draftKey: string;
  formRoute: string;
  destination: Pick<PayloadOf<'newThread'>, 'mailbox' | 'topic' | 'proposalId'>;
  choices: readonly [Choice, ...Choice[]];
  initialChoice?: string;
  /** Absent when there is nothing to choose. */
  question?: { label: string; getChoiceLabel(choice: Choice): string };
  createMessage(formatter: Formatter, choice: Choice, note: string): WordedMessage;
  onQueued?(): void;
  children?: ReactNode;
}

/** A message that the app words from one choice, and shows before it is sent. */
export function TemplatedMessageForm<Choice extends string>(
  props: TemplatedMessageFormProps<Choice>,
): ReactNode {
  const {
    draftKey,
    formRoute,
    destination,
    choices,
    initialChoice = '',
    question,
    createMessage,
    onQueued,
    children,
  } = props;
  const { t } = useTranslation();
  const agencyFormatter = useAgencyFormatter();
  const { form, draft } = useSendForm({
    draftKey,
    formRoute,
    schema: createTemplatedMessageSchema(choices),
    initialValues: { choice: initialChoice, note: '' },
    // The schema has checked that `choice` is one of `choices`.
    createPayload: ({ choice, note }) => ({
      kind: 'newThread',
      ...destination,
      ...createMessage(agencyFormatter, choice as Choice, note),
    }),
    onQueued(entryId) {
      onQueued?.();
      router.replace(ROUTES.thread(entryId));
    },
  });
  const { control } = form;
  const [chosenValue, note] = useWatch({ control, name: ['choice', 'note'] });
  const choice = choices.find((value) => value === chosenValue);

  return (
    <FormContent draft={draft} submitLabel={t('actions.send')}>
      {children}
      {question && (
        <InlineChoiceField
          control={control}
          name="choice"
          label={question.label}
          choices={choices.map((value) => ({ value, label: question.getChoiceLabel(value) }))}
        />
      )}
      {choice && (
        <Revealed key={choice}>
          <MessagePreview
            mailbox={destination.mailbox}
            createMessage={(formatter) => createMessage(formatter, choice, note)}
          />
        </Revealed>
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={t(choice === 'other' ? 'templates.reason' : 'templates.note')}
        limit={MAX_NOTE_LENGTH}
      />
      {question && <FilesField draft={draft} label={t('templates.proof')} />}
    </FormContent>
  );
}
