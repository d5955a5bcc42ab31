import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalRow } from '@/components/proposals/proposal-row';
import { DataList } from '@/components/ui/data-list';
import { Screen } from '@/components/ui/screen';
import { useNow } from '@/hooks/use-now';
import { useProposals } from '@/hooks/use-proposals';
import type { PlacementProposal } from '@/types/proposal.type';

export default function ProposalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useNow();
  const renderRow = useCallback(
    (proposal: PlacementProposal) => <ProposalRow proposal={proposal} today={today} layout="card" />,
    [today],
  );
  return (
    <Screen title={t('proposals.title')}>
      <DataList
        list={useProposals()}
        renderRow={renderRow}
        empty={{
          icon: 'briefcase',
          tone: 'neutral',
          title: t('proposals.emptyTitle'),
          text: t('proposals.emptyText'),
        }}
      />
    </Screen>
  );
}
