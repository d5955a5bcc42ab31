import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { FactRow } from '@/components/ui/fact-row';
import { HeadCard } from '@/components/ui/head-card';
import { LinkedText } from '@/components/ui/linked-text';
import { Divider, Panel } from '@/components/ui/panel';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useProposalState } from '@/hooks/use-proposals';
import type { PlacementProposal } from '@/types/proposal.type';
import { createAnswerPill } from './proposal-row';

export function ProposalDetails({ proposal }: { proposal: PlacementProposal }): ReactNode {
  const { t, getDate, formatDate } = useFormatter();
  const { isSeen, answerStatus, answerThreadId, markSeen } = useProposalState(proposal);
  return (
    <>
      <HeadCard
        icon="briefcase"
        tone="violet"
        title={proposal.jobTitle}
        subtitle={proposal.employer}
        statuses={[
          isSeen
            ? { label: t('proposals.seen'), tone: 'neutral', icon: 'eye' }
            : { label: t('proposals.new'), tone: 'accent' },
          createAnswerPill(t, answerStatus),
        ]}
      />
      <Panel>
        <FactRow icon="map-pin" label={t('proposals.place')} value={proposal.place} />
        <Divider />
        <FactRow
          icon="calendar"
          label={t('proposals.received')}
          value={formatDate(getDate(proposal.receivedAt), 'longDate')}
        />
      </Panel>
      <Panel title={t('proposals.about')}>
        <LinkedText text={proposal.text} />
      </Panel>
      {!answerStatus && (
        <ActionButton
          icon="send"
          label={t('proposals.answer')}
          onPress={() => router.navigate(ROUTES.answerProposal(proposal.id))}
        />
      )}
      {answerThreadId !== undefined && (
        <ActionButton
          variant="secondary"
          icon="mail"
          label={t('proposals.showAnswer')}
          onPress={() => router.navigate(ROUTES.thread(answerThreadId))}
        />
      )}
      {!isSeen && (
        <ActionButton variant="secondary" icon="eye" label={t('proposals.markSeen')} onPress={markSeen} />
      )}
    </>
  );
}
