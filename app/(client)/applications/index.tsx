import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from '@/components/applications/application-row';
import { DataList } from '@/components/ui/data-list';
import { Screen } from '@/components/ui/screen';
import { useApplications } from '@/hooks/use-applications';
import type { Application } from '@/types/application.type';

function renderRow(application: Application): ReactNode {
  return <ApplicationRow application={application} layout="card" />;
}

export default function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('applications.title')}>
      <DataList
        list={useApplications()}
        renderRow={renderRow}
        empty={{
          icon: 'layers',
          tone: 'neutral',
          title: t('applications.emptyTitle'),
          text: t('applications.emptyText'),
        }}
      />
    </Screen>
  );
}
