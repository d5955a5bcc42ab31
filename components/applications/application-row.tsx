import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow, type RowLayout } from '@/components/ui/item-row';
import type { Status } from '@/components/ui/status-pill';
import type { Tone } from '@/constants/colors';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import type { Application, ApplicationStatus } from '@/types/application.type';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  received: 'neutral',
  inReview: 'info',
  infoRequested: 'warning',
  decided: 'success',
  withdrawn: 'neutral',
  unknown: 'neutral',
};

export function createApplicationPill(t: TFunction, status: ApplicationStatus): Status {
  return {
    label: status === 'unknown' ? t('common.unknownStatus') : t(`applications.statuses.${status}`),
    tone: STATUS_TONES[status],
  };
}

interface ApplicationRowProps {
  application: Application;
  layout: RowLayout;
}

export const ApplicationRow = memo(function ApplicationRow({
  application,
  layout,
}: ApplicationRowProps): ReactNode {
  const { t, getDate, formatDate } = useFormatter();
  return (
    <ItemRow
      layout={layout}
      tile={<GlyphTile icon="layers" tone="teal" />}
      title={application.type}
      subtitle={t('applications.submittedOn', {
        date: formatDate(getDate(application.submittedAt), 'longDate'),
      })}
      status={createApplicationPill(t, application.status)}
      onPress={() => router.navigate(ROUTES.application(application.id))}
    />
  );
});
