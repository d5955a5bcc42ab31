import { useStore } from 'zustand';
import { getProposalResource, proposalsResource } from '@/queries/resources';
import { findProposalAnswer } from '@/rules/case-status';
import { getEntryStatus, type EntryStatus } from '@/rules/outbox-status';
import type { Top } from '@/types/overview.type';
import type { PlacementProposal } from '@/types/proposal.type';
import {
  useRemote,
  useRemoteItem,
  useRemoteList,
  type FetchPolicy,
  type Remote,
  type RemoteList,
} from './use-remote';
import { useClient } from './use-runtime';

export function useProposals(policy?: FetchPolicy): RemoteList<PlacementProposal> {
  return useRemoteList(proposalsResource, policy);
}

export function useProposal(id: string): Remote<PlacementProposal> {
  const item = useRemote(getProposalResource(id));
  return useRemoteItem(id, item, useProposals('cacheOnly'), ({ proposals }) => proposals.items);
}

/** Applies local seen marks to the overview's summary. */
export function useUnseenProposals(summary: Top<PlacementProposal>): Top<PlacementProposal> {
  const marks = useStore(useClient().marks.seenProposals.store);
  const items = summary.items.filter(({ id }) => !marks[id]);
  return { items, count: summary.count - (summary.items.length - items.length) };
}

interface ProposalState {
  isSeen: boolean;
  answerStatus: EntryStatus | null;
  answerThreadId: string | undefined;
  markSeen(): void;
}

export function useProposalState({ id, seen, answerThreadId }: PlacementProposal): ProposalState {
  const { marks, outbox, localState } = useClient();
  const hasSeenMark = useStore(marks.seenProposals.store, (seenMarks) => Boolean(seenMarks[id]));
  const wasAnsweredHere = useStore(localState.answeredProposals.store, (answered) => Boolean(answered[id]));
  const entry = useStore(outbox.store, ({ entries }) => findProposalAnswer(id, entries));
  const serverStatus = answerThreadId || wasAnsweredHere ? 'sent' : null;
  return {
    isSeen: seen || hasSeenMark,
    answerStatus: entry ? getEntryStatus(entry) : serverStatus,
    answerThreadId: entry?.id ?? answerThreadId ?? undefined,
    markSeen: () => marks.markSeen(id),
  };
}
