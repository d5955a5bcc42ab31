import type { Application } from '@/types/application.type';
import type { OutboxEntry } from '@/types/outbox.type';
import type { UploadRequest } from '@/types/upload-request.type';
import { compareInstants } from './time';

const NO_DUE_DATE = '9999-12-31';

/** Soonest due first. A request in an unknown state stays visible. */
export function listOpenRequests(requests: UploadRequest[]): UploadRequest[] {
  return requests
    .filter(({ state }) => state !== 'fulfilled')
    .sort((first, second) => compareInstants(first.dueDate ?? NO_DUE_DATE, second.dueDate ?? NO_DUE_DATE));
}

export function findOpenRequest(applicationId: string, requests: UploadRequest[]): UploadRequest | undefined {
  return listOpenRequests(requests).find(
    ({ relatedApplicationId }) => relatedApplicationId === applicationId,
  );
}

/** Oldest first. */
export function sortHistory({ history }: Application): Application['history'] {
  return [...history].sort((first, second) => compareInstants(first.at, second.at));
}

export function getStatusChangedAt(application: Application): number {
  return Date.parse(sortHistory(application).at(-1)?.at ?? application.submittedAt);
}

/** Returns the latest submission for an upload request or an application. */
export function findSubmission(matterId: string, entries: OutboxEntry[]): OutboxEntry | undefined {
  return entries.findLast(({ payload }) => payload.kind === 'submission' && payload.matterId === matterId);
}

export function findProposalAnswer(proposalId: string, entries: OutboxEntry[]): OutboxEntry | undefined {
  return entries.findLast(({ payload }) => payload.kind === 'newThread' && payload.proposalId === proposalId);
}
