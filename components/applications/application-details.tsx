import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UploadRequestRow } from '@/components/documents/upload-request-row';
import { ActionButton } from '@/components/ui/action-button';
import { HeadCard } from '@/components/ui/head-card';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { ROUTES } from '@/constants/routes';
import { useMarkDecisionSeen } from '@/hooks/use-applications';
import { useFormatter } from '@/hooks/use-display';
import { useNow } from '@/hooks/use-now';
import { useUploadRequests } from '@/hooks/use-upload-requests';
import { findOpenRequest } from '@/rules/case-status';
import type { Application } from '@/types/application.type';
import { createApplicationPill } from './application-row';
import { StatusTimeline } from './status-timeline';

export function ApplicationDetails({ application }: { application: Application }): ReactNode {
  const { t, getDate, formatDate } = useFormatter();
  const { today } = useNow();
  const { id, type, status, submittedAt } = application;
  const request = findOpenRequest(id, useUploadRequests().data ?? []);
  const uploadRoute = ROUTES.upload(request ? { requestId: request.id } : { applicationId: id });
  // An open request needs action whatever the status says.
  const needsAction = status === 'infoRequested' || request !== undefined;
  useMarkDecisionSeen(application);

  return (
    <>
      <HeadCard
        icon="layers"
        tone="teal"
        title={type}
        subtitle={t('applications.submittedOn', { date: formatDate(getDate(submittedAt), 'longDate') })}
        statuses={[createApplicationPill(t, status)]}
      />
      <Notice
        tone={needsAction ? 'warning' : 'info'}
        text={t(`applications.meanings.${needsAction ? 'infoRequested' : status}`)}
      />
      {request && <UploadRequestRow request={request} today={today} layout="card" />}
      {needsAction && (
        <ActionButton icon="upload" label={t('upload.title')} onPress={() => router.navigate(uploadRoute)} />
      )}
      {status === 'decided' && (
        <ActionButton
          variant="secondary"
          icon="award"
          label={t('documents.areas.decisions')}
          onPress={() => router.dismissTo(ROUTES.documents('decisions'))}
        />
      )}
      <Panel title={t('applications.history')}>
        <StatusTimeline application={application} />
      </Panel>
    </>
  );
}
