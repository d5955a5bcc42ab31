import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntakeNotices } from '@/components/files/intake-notices';
import { SourceTiles } from '@/components/files/source-tiles';
import { FileRow } from '@/components/ui/file-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { StatusPill } from '@/components/ui/status-pill';
import { TextLink } from '@/components/ui/text-link';
import { useFormatter } from '@/hooks/use-display';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useFileReplacement } from '@/hooks/use-file-replacement';
import { useDelayCause, useUploadProgress } from '@/hooks/use-outbox';
import { describeRefusal } from '@/rules/entry-texts';
import { canRemoveFile } from '@/rules/outbox-status';
import type { OutboxEntry, OutboxFile } from '@/types/outbox.type';
import { createEntryPill } from './entry-status';

interface EntryFileProps {
  entry: OutboxEntry;
  file: OutboxFile;
}

function RefusedFileActions({ entry, file }: EntryFileProps): ReactNode {
  const { t } = useTranslation();
  const { replaceFile } = useEntryActions();
  const { draftKey, pickReplacement } = useFileReplacement(entry.id, file.id);
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <>
      <Row gap="lg">
        <StatusPill {...createEntryPill(t, 'failed')} />
        <TextLink label={t('actions.replace')} onPress={() => setIsReplacing(!isReplacing)} />
        {canRemoveFile(entry) && (
          <TextLink label={t('actions.remove')} onPress={() => replaceFile(entry.id, file.id, null)} />
        )}
      </Row>
      {isReplacing && <SourceTiles onPick={pickReplacement} />}
      <IntakeNotices draftKey={draftKey} />
    </>
  );
}

/** A file of an unsent entry, with its own progress and its own way to recover. */
export function EntryFileRow({ entry, file }: EntryFileProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { retryEntry } = useEntryActions();
  const progress = useUploadProgress(file) ?? 0;
  const isDelayed = useDelayCause([file]) !== undefined && !file.acknowledgement && !entry.pauseReason;

  if (file.refusal) {
    return (
      <FileRow file={file} detail={describeRefusal(formatter, file.refusal)}>
        <RefusedFileActions entry={entry} file={file} />
      </FileRow>
    );
  }
  return (
    <FileRow
      file={file}
      detail={file.acknowledgement && t('outbox.uploaded')}
      action={
        isDelayed
          ? {
              icon: 'refresh-cw',
              label: t('files.retry', { fileName: file.fileName }),
              onPress: () => retryEntry(entry.id),
            }
          : undefined
      }
    >
      <ProgressBar label={file.fileName} fraction={file.acknowledgement ? 1 : progress} />
    </FileRow>
  );
}
