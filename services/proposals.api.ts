import type { Page } from '@/types/common.type';
import { proposalPageSchema, proposalSchema, type PlacementProposal } from '@/types/proposal.type';
import { encodePath, getJson, getPage, type HttpClient } from './lib/http-client';

export function listProposals(http: HttpClient, cursor?: string): Promise<Page<PlacementProposal>> {
  return getPage(http, '/proposals', proposalPageSchema, { cursor });
}

export function getProposal(http: HttpClient, proposalId: string): Promise<PlacementProposal> {
  return getJson(http, encodePath`/proposals/${proposalId}`, proposalSchema);
}

export function markProposalSeen(http: HttpClient, proposalId: string): Promise<void> {
  return http.requestNoContent({ method: 'POST', path: encodePath`/proposals/${proposalId}/seen` });
}
