import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadForm, type UploadParams } from '@/components/documents/upload-form';
import { Screen } from '@/components/ui/screen';

export default function UploadScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<UploadParams>();
  return (
    <Screen title={t('upload.title')}>
      {/* A notification can switch this screen to another request, which has its own draft. */}
      <UploadForm key={params.entryId ?? params.requestId ?? params.applicationId} {...params} />
    </Screen>
  );
}
