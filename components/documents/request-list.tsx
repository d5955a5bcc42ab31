import { router } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { DataList } from '@/components/ui/data-list';
import { TileGrid } from '@/components/ui/tile-grid';
import { ROUTES } from '@/constants/routes';
import { useNow } from '@/hooks/use-now';
import { useUploadRequests } from '@/hooks/use-upload-requests';
import { listOpenRequests } from '@/rules/case-status';
import type { UploadRequest } from '@/types/upload-request.type';
import { UploadRequestRow } from './upload-request-row';

export function RequestList(): ReactNode {
  const { t } = useTranslation();
  const { today } = useNow();
  const requests = useUploadRequests();
  const data = useMemo(() => requests.data && listOpenRequests(requests.data), [requests.data]);
  const renderRow = useCallback(
    (request: UploadRequest) => <UploadRequestRow request={request} today={today} layout="card" />,
    [today],
  );
  const footer = (
    <>
      <AppText variant="cardTitle" role="heading">
        {t('documents.sendOther')}
      </AppText>
      <TileGrid
        maxColumnCount={2}
        surface="card"
        tiles={[
          {
            icon: 'file-plus',
            tone: 'info',
            label: t('documents.otherDocument'),
            onPress: () => router.navigate(ROUTES.upload()),
          },
          {
            icon: 'edit-3',
            tone: 'accent',
            label: t('change.title'),
            onPress: () => router.navigate(ROUTES.reportChange()),
          },
        ]}
      />
    </>
  );
  return (
    <DataList
      list={{ ...requests, data }}
      renderRow={renderRow}
      footer={footer}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: t('documents.noRequestsTitle'),
        text: t('documents.noRequestsText'),
      }}
    />
  );
}
