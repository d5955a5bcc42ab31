import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationDetails } from '@/components/applications/application-details';
import { DetailScreen } from '@/components/ui/remote-state';
import { useApplication } from '@/hooks/use-applications';

export default function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailScreen title={t('applications.detailTitle')} remote={useApplication(id)}>
      {(application) => <ApplicationDetails application={application} />}
    </DetailScreen>
  );
}
