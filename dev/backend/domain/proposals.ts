import type { PlacementProposal } from '@/types/proposal.type';
import type { BackendState } from '../state';
import { createId, getItem, recordChange, type ClientCase } from './client-case';
import type { ProposalInput } from './control-inputs';
import { emitPush } from './pushes';

export function sendProposal(
  state: BackendState,
  client: ClientCase,
  input: ProposalInput,
): PlacementProposal {
  const receivedAt = recordChange(state, client, 'proposals');
  const proposal: PlacementProposal = { id: createId('proposal'), ...input, receivedAt, seen: false };
  client.proposals.push(proposal);
  emitPush(state, client, 'proposal', proposal.id);
  return proposal;
}

export function markProposalSeen(state: BackendState, client: ClientCase, id: string): void {
  const proposal = getItem(client.proposals, id);
  if (proposal.seen) return;
  proposal.seen = true;
  recordChange(state, client, 'proposals');
}
