import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from '@/components/applications/application-row';
import { AppointmentRow } from '@/components/appointments/appointment-row';
import { CalendarOffer } from '@/components/appointments/calendar-notices';
import { UploadRequestRow } from '@/components/documents/upload-request-row';
import { ProposalRow } from '@/components/proposals/proposal-row';
import { ROUTES } from '@/constants/routes';
import { useAppointments } from '@/hooks/use-appointments';
import { useOutdatedCalendarAppointments } from '@/hooks/use-calendar';
import { useUnseenProposals } from '@/hooks/use-proposals';
import { getNextAppointments } from '@/rules/appointments';
import type { Overview } from '@/types/overview.type';
import { MessagesCard } from './messages-card';
import { OverviewCard } from './overview-card';

interface OverviewCardsProps {
  overview: Overview;
  now: number;
  today: string;
}

function AppointmentsCard({ overview, now }: OverviewCardsProps): ReactNode {
  const { t } = useTranslation();
  const { count, items } = getNextAppointments(
    overview.appointments,
    useAppointments('cacheOnly').data ?? [],
    now,
  );
  const outdated = useOutdatedCalendarAppointments(now);
  return (
    <OverviewCard
      title={t('tabs.appointments')}
      count={count}
      listRoute={ROUTES.appointments}
      hasAccentEdge={count > 0}
    >
      {items.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} layout="inline" />
      ))}
      {outdated.map((appointment) => (
        <CalendarOffer key={appointment.id} appointment={appointment} />
      ))}
    </OverviewCard>
  );
}

function LowerCards({ overview, today }: OverviewCardsProps): ReactNode {
  const { t } = useTranslation();
  const { applications } = overview;
  const proposals = useUnseenProposals(overview.proposals);
  return (
    <>
      <OverviewCard title={t('proposals.title')} count={proposals.count} listRoute={ROUTES.proposals}>
        {proposals.items.map((proposal) => (
          <ProposalRow key={proposal.id} proposal={proposal} today={today} layout="inline" />
        ))}
      </OverviewCard>
      <OverviewCard
        title={t('applications.title')}
        count={applications.count}
        listRoute={ROUTES.applications}
      >
        {applications.items.map((application) => (
          <ApplicationRow key={application.id} application={application} layout="inline" />
        ))}
      </OverviewCard>
    </>
  );
}

export const OverviewCards = memo(function OverviewCards(props: OverviewCardsProps): ReactNode {
  const { t } = useTranslation();
  const { overview, today } = props;
  const { uploadRequests } = overview;
  // The last two cards start below a phone's screen, so the first frame does not wait for them.
  const hasAppeared = useDeferredValue(true, false);
  return (
    <>
      <AppointmentsCard {...props} />
      <MessagesCard today={today} />
      <OverviewCard
        title={t('documents.areas.requests')}
        count={uploadRequests.count}
        listRoute={ROUTES.documents('requests')}
      >
        {uploadRequests.items.map((request) => (
          <UploadRequestRow key={request.id} request={request} today={today} layout="inline" />
        ))}
      </OverviewCard>
      {hasAppeared && <LowerCards {...props} />}
    </>
  );
});
