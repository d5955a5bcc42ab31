import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/action-button';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useAfterTransition } from '@/hooks/use-after-transition';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { DraftFiles } from '@/hooks/use-draft-files';
import { StoredImage } from './stored-image';

interface PageSheetProps {
  draftFiles: DraftFiles;
  pageIndex: number;
  onChangeIndex(pageIndex: number | null): void;
}

/** One page, large, with everything that can be done to it. */
export function PageSheet({ draftFiles, pageIndex, onChangeIndex }: PageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pages, rotatePage, pickPages, movePage, removePage } = draftFiles;
  const page = pages[pageIndex];
  const title = t('viewer.pageOf', { current: pageIndex + 1, max: pages.length });
  const runAfterTransition = useAfterTransition();
  useAnnouncement(title);
  if (!page) return null;

  function moveTo(newIndex: number): void {
    movePage(pageIndex, newIndex);
    onChangeIndex(newIndex);
  }

  function removeAndClose(pageId: string): void {
    onChangeIndex(null);
    removePage(pageId);
  }

  // On iOS, a sheet that hides while the camera is open above it would dismiss the camera.
  function closeAndRetake(pageId: string): void {
    onChangeIndex(null);
    runAfterTransition(() => pickPages('camera', pageId));
  }

  const button = { variant: 'secondary', isCompact: true } as const;
  return (
    <Sheet isOpen title={title} onClose={() => onChangeIndex(null)}>
      <StoredImage key={page.id} fileId={page.id} label={title} width="100%" rotation={page.rotation} />
      <Row>
        <ActionButton
          {...button}
          icon="rotate-cw"
          label={t('pages.rotate')}
          onPress={() => rotatePage(page.id)}
        />
        <ActionButton
          {...button}
          icon="camera"
          label={t('pages.retake')}
          onPress={() => closeAndRetake(page.id)}
        />
        <ActionButton
          {...button}
          icon="trash-2"
          label={t('actions.remove')}
          onPress={() => removeAndClose(page.id)}
        />
        {pageIndex > 0 && (
          <ActionButton
            {...button}
            icon="arrow-up"
            label={t('pages.moveEarlier')}
            onPress={() => moveTo(pageIndex - 1)}
          />
        )}
        {pageIndex < pages.length - 1 && (
          <ActionButton
            {...button}
            icon="arrow-down"
            label={t('pages.moveLater')}
            onPress={() => moveTo(pageIndex + 1)}
          />
        )}
      </Row>
    </Sheet>
  );
}
