import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { createEntryPill } from '@/components/outbox/entry-status';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow, type RowLayout } from '@/components/ui/item-row';
import type { Status } from '@/components/ui/status-pill';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useUnsentSubmission } from '@/hooks/use-outbox';
import { getEntryStatus } from '@/rules/outbox-status';
import type { UploadRequest } from '@/types/upload-request.type';

interface UploadRequestRowProps {
  request: UploadRequest;
  today: string;
  layout: RowLayout;
}

export const UploadRequestRow = memo(function UploadRequestRow({
  request: { id: requestId, title, dueDate, state },
  today,
  layout,
}: UploadRequestRowProps): ReactNode {
  const { t, formatDate } = useFormatter();
  // While a submission is on its way the row leads to it, so that the files are not sent twice.
  const unsentEntry = useUnsentSubmission(requestId);
  const photoAction = {
    icon: 'camera',
    label: t('documents.takePhotoFor', { title }),
    onPress: () => router.navigate(ROUTES.upload({ requestId, source: 'camera' })),
  } as const;

  function getStatus(): Status | undefined {
    if (unsentEntry) return createEntryPill(t, getEntryStatus(unsentEntry));
    if (state === 'unknown') return { label: t('common.unknownStatus'), tone: 'neutral' };
    return dueDate && dueDate < today
      ? { label: t('documents.overdue'), tone: 'danger', icon: 'alert-triangle' }
      : undefined;
  }

  return (
    <ItemRow
      layout={layout}
      tile={<GlyphTile icon="upload" tone="warning" />}
      title={title}
      subtitle={
        dueDate ? t('documents.due', { date: formatDate(dueDate, 'weekdayDate') }) : t('documents.noDueDate')
      }
      status={getStatus()}
      action={unsentEntry ? undefined : photoAction}
      onPress={() =>
        router.navigate(unsentEntry ? ROUTES.receipt(unsentEntry.id) : ROUTES.upload({ requestId }))
      }
    />
  );
});
