import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalDetails } from '@/components/proposals/proposal-details';
import { DetailScreen } from '@/components/ui/remote-state';
import { useProposal } from '@/hooks/use-proposals';

export default function ProposalScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailScreen title={t('proposals.detailTitle')} remote={useProposal(id)}>
      {(proposal) => <ProposalDetails proposal={proposal} />}
    </DetailScreen>
  );
}
