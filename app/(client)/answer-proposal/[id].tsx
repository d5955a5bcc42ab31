import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/proposals/answer-form';
import { RemoteScreen } from '@/components/ui/remote-state';
import { useProposal } from '@/hooks/use-proposals';

export default function AnswerProposalScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RemoteScreen title={t('proposals.answerTitle')} remote={useProposal(id)}>
      {(proposal) => <AnswerForm proposal={proposal} />}
    </RemoteScreen>
  );
}
