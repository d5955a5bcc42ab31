import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Revealed } from '@/components/ui/revealed';
import { MAX_FILE_COUNT, MAX_PAGE_COUNT } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-display';
import { useIntakeStatus } from '@/hooks/use-draft-files';
import { useLinks } from '@/hooks/use-links';

/** The progress and the problems of adding files to the draft under `draftKey`. */
export function IntakeNotices({ draftKey }: { draftKey: string }): ReactNode {
  const { t, formatSize, isolateName } = useFormatter();
  const { openSettings } = useLinks();
  const { progress, rejections = [], pickerProblem } = useIntakeStatus(draftKey);
  const progressText = progress && t('files.preparing', { current: progress.index + 1, max: progress.count });
  useAnnouncement(progressText);

  if (progress) {
    return (
      <Revealed key="progress">
        <AppText isSecondary>{progressText}</AppText>
        <ProgressBar label={t('files.title')} fraction={progress.index / progress.count} />
      </Revealed>
    );
  }
  if (rejections.length === 0 && !pickerProblem) return null;
  return (
    <Revealed>
      {pickerProblem === 'cameraDenied' && (
        <Notice
          tone="danger"
          icon="camera-off"
          text={t('files.cameraDenied')}
          actions={[{ label: t('actions.openSettings'), onPress: openSettings }]}
        />
      )}
      {pickerProblem === 'failed' && <Notice tone="danger" text={t('files.pickerFailed')} />}
      {pickerProblem === 'severalFiles' && <Notice tone="danger" text={t('files.onlyOne')} />}
      {rejections.map(({ fileName, reason, sizeBytes = 0 }, index) => (
        <Notice
          key={index}
          tone="danger"
          title={t('files.notAdded', { fileName: isolateName(fileName) })}
          text={t(`files.rejections.${reason}`, {
            size: formatSize(sizeBytes),
            maxFiles: MAX_FILE_COUNT,
            maxPages: MAX_PAGE_COUNT,
          })}
        />
      ))}
    </Revealed>
  );
}
