import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field';
import { FileRow } from '@/components/ui/file-row';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { MAX_FILE_COUNT } from '@/constants/limits';
import { useDraftFiles } from '@/hooks/use-draft-files';
import { useErrorFocus } from '@/hooks/use-error-focus';
import type { DraftBinding } from '@/hooks/use-send-form';
import type { StoredFile } from '@/types/stored-file.type';
import { IntakeNotices } from './intake-notices';
import { PagesPanel } from './pages-panel';
import { SourceTiles } from './source-tiles';
import { StoredImage } from './stored-image';

const THUMBNAIL_WIDTH = 48;

function DraftFileRow({ file, onRemove }: { file: StoredFile; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, fileName, mimeType, needsPassword } = file;
  const thumbnail =
    mimeType === 'application/pdf' ? (
      <GlyphTile icon="file-text" tone="accent" size={THUMBNAIL_WIDTH} />
    ) : (
      <StoredImage fileId={id} label={t('files.preview', { fileName })} width={THUMBNAIL_WIDTH} />
    );
  return (
    <FileRow
      isCard
      file={file}
      thumbnail={thumbnail}
      action={{ icon: 'x', label: t('files.remove', { fileName }), onPress: onRemove }}
    >
      {needsPassword && <Notice tone="warning" icon="lock" text={t('files.needsPassword')} />}
    </FileRow>
  );
}

export function FilesField({ draft, label }: { draft: DraftBinding; label: string }): ReactNode {
  const { t } = useTranslation();
  const { draftKey, filesError } = draft;
  const draftFiles = useDraftFiles(draft);
  const { files, pickFiles, removeFile } = draftFiles;
  const errorRef = useRef<View>(null);
  const focusError = useErrorFocus(errorRef);
  useEffect(() => {
    if (filesError) focusError();
  }, [filesError, focusError]);

  return (
    <Column gap="sm">
      <Row isSpread>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" isSecondary>
          {t('common.countOfMax', { current: files.length, max: MAX_FILE_COUNT })}
        </AppText>
      </Row>
      <FieldError ref={errorRef} text={filesError ? t(filesError.key) : undefined} />
      <SourceTiles onPick={pickFiles} />
      <AppText variant="caption" isSecondary>
        {t('files.hint')}
      </AppText>
      {files.map((file) => (
        <DraftFileRow key={file.id} file={file} onRemove={() => removeFile(file.id)} />
      ))}
      <PagesPanel draftFiles={draftFiles} />
      <IntakeNotices draftKey={draftKey} />
    </Column>
  );
}
