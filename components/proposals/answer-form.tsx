import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplatedMessageForm } from '@/components/forms/templated-message-form';
import { ROUTES } from '@/constants/routes';
import { useProposalState } from '@/hooks/use-proposals';
import { useAgency } from '@/hooks/use-runtime';
import { createProposalAnswer } from '@/rules/message-templates';
import type { PlacementProposal } from '@/types/proposal.type';
import { PROPOSAL_ANSWERS } from '@/validation/templated-message.schema';

export function AnswerForm({ proposal }: { proposal: PlacementProposal }): ReactNode {
  const { t } = useTranslation();
  const { templateTopics } = useAgency();
  const { markSeen } = useProposalState(proposal);
  return (
    <TemplatedMessageForm
      draftKey={`proposal.${proposal.id}`}
      formRoute={ROUTES.answerProposal(proposal.id)}
      destination={{ mailbox: 'placement', topic: templateTopics.proposalAnswer, proposalId: proposal.id }}
      choices={PROPOSAL_ANSWERS}
      question={{
        label: t('proposals.question'),
        getChoiceLabel: (answer) => t(`proposals.answers.${answer}`),
      }}
      createMessage={(formatter, answer, note) => createProposalAnswer(formatter, proposal, answer, note)}
      onQueued={markSeen}
    />
  );
}
