import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FilesField } from '@/components/files/files-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Footer } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/layout';
import { MAX_BODY_LENGTH } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { usePalette } from '@/hooks/use-display';
import { useDraftFiles, useIntakeStatus } from '@/hooks/use-draft-files';
import { useSendForm } from '@/hooks/use-send-form';
import type { Thread } from '@/types/mail.type';
import { replyFormSchema } from '@/validation/mail.schema';

export const ReplyBox = memo(function ReplyBox({
  thread,
  stableId,
}: {
  thread: Thread;
  stableId: string;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id: threadId, mailbox, topic, subject } = thread;
  const [isAttaching, setIsAttaching] = useState(false);
  const { form, draft } = useSendForm({
    draftKey: `reply.${stableId}`,
    formRoute: ROUTES.thread(stableId),
    schema: replyFormSchema,
    initialValues: { body: '' },
    isReusable: true,
    createPayload: ({ body }) => ({ kind: 'reply', threadId, mailbox, topic, subject, body }),
    onQueued: () => setIsAttaching(false),
  });
  const { files, pages } = useDraftFiles(draft);
  const isPreparing = useIntakeStatus(draft.draftKey).progress !== undefined;
  // Files that would be sent are never hidden.
  const showsFiles = isAttaching || isPreparing || files.length > 0 || pages.length > 0;

  function toggleFiles(): void {
    Keyboard.dismiss();
    setIsAttaching(!isAttaching);
  }

  function sendReply(): void {
    // The second tap of a double tap finds an empty form, which is no error.
    if (form.getValues('body') === '' && !showsFiles) form.setFocus('body');
    else draft.submitForm();
  }

  return (
    <>
      {showsFiles && (
        <View style={[styles.files, { borderColor: palette.line }]}>
          <ScrollContent>
            <FilesField draft={draft} label={t('mail.attachments')} />
          </ScrollContent>
        </View>
      )}
      <Footer>
        {draft.hasSaveFailed && <Notice tone="danger" text={t('errors.notSavedText')} />}
        <View style={styles.row}>
          <IconButton
            icon="paperclip"
            label={t('mail.attachFiles')}
            isExpanded={showsFiles}
            onPress={toggleFiles}
          />
          <View style={styles.field}>
            <TextField
              multiline
              isLabelHidden
              isCounterQuiet
              control={form.control}
              name="body"
              label={t('mail.reply')}
              placeholder={t('mail.reply')}
              limit={MAX_BODY_LENGTH}
              style={styles.input}
            />
          </View>
          <IconButton variant="primary" icon="send" label={t('actions.send')} onPress={sendReply} />
        </View>
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({
  files: { flexShrink: 1, maxHeight: '50%', borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginStart: -SPACE.sm },
  field: { flex: 1 },
  input: { maxHeight: 130 },
});
