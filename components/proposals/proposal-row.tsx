import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { ENTRY_GLYPHS } from '@/components/outbox/entry-status';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow, type RowLayout } from '@/components/ui/item-row';
import type { Status } from '@/components/ui/status-pill';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useProposalState } from '@/hooks/use-proposals';
import type { EntryStatus } from '@/rules/outbox-status';
import type { PlacementProposal } from '@/types/proposal.type';

export function createAnswerPill(t: TFunction, status: EntryStatus | null): Status {
  return {
    ...(status ? ENTRY_GLYPHS[status] : { tone: 'neutral' }),
    label: t(`proposals.answerStatuses.${status ?? 'none'}`),
  };
}

interface ProposalRowProps {
  proposal: PlacementProposal;
  today: string;
  layout: RowLayout;
}

export const ProposalRow = memo(function ProposalRow({
  proposal,
  today,
  layout,
}: ProposalRowProps): ReactNode {
  const { t, getDate, formatRelativeDate, joinFacts } = useFormatter();
  const { isSeen, answerStatus } = useProposalState(proposal);
  return (
    <ItemRow
      layout={layout}
      tile={<GlyphTile icon="briefcase" tone="violet" />}
      title={proposal.jobTitle}
      subtitle={joinFacts([proposal.employer, proposal.place])}
      date={formatRelativeDate(getDate(proposal.receivedAt), today)}
      dotLabel={isSeen ? undefined : t('proposals.new')}
      status={layout === 'card' ? createAnswerPill(t, answerStatus) : undefined}
      onPress={() => router.navigate(ROUTES.proposal(proposal.id))}
    />
  );
});
