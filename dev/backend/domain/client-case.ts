import { randomUUID } from 'node:crypto';
import type { Application } from '@/types/application.type';
import type { Appointment } from '@/types/appointment.type';
import type { ChangeReport } from '@/types/change-report.type';
import type { SubmittedDocument } from '@/types/document.type';
import type { Message, Thread } from '@/types/mail.type';
import type { OfficialFile } from '@/types/official-file.type';
import { LIST_NAMES, type ListName } from '@/types/overview.type';
import type { ClientProfile } from '@/types/profile.type';
import type { PlacementProposal } from '@/types/proposal.type';
import type { UploadRequest } from '@/types/upload-request.type';
import type { BackendState } from '../state';
import { formatInstant } from './agency-time';
import { ApiError } from './api-error';

export interface StoredFile {
  fileName: string;
  mimeType: string;
  bytes: Buffer<ArrayBuffer>;
}

export interface StoredDocument extends SubmittedDocument, StoredFile {
  submittedAt: string;
  /** False for message attachments, and for files whose change report has not arrived. */
  isListed: boolean;
}

/** Everything that the agency holds about one client. Each list is in insertion order. */
export interface ClientCase {
  profile: ClientProfile;
  threads: Thread[];
  closedThreadIds: string[];
  messages: Message[];
  appointments: Appointment[];
  proposals: PlacementProposal[];
  applications: Application[];
  uploadRequests: UploadRequest[];
  documents: StoredDocument[];
  changeReports: ChangeReport[];
  officialFiles: OfficialFile[];
  changedAt: Record<ListName, string>;
  failedSignInCount: number;
}

export function createCase(profile: ClientProfile, nowMs: number): ClientCase {
  const createdAt = formatInstant(nowMs);
  return {
    profile,
    threads: [],
    closedThreadIds: [],
    messages: [],
    appointments: [],
    proposals: [],
    applications: [],
    uploadRequests: [],
    documents: [],
    changeReports: [],
    officialFiles: [],
    changedAt: Object.fromEntries(LIST_NAMES.map((name) => [name, createdAt])) as ClientCase['changedAt'],
    failedSignInCount: 0,
  };
}

export function createId(prefix: string): string {
  return `${prefix}-${randomUUID()}`;
}

export function getClient(state: BackendState, clientId: string | undefined): ClientCase {
  const client = state.clients.find(({ profile }) => profile.clientId === clientId);
  if (!client) throw new ApiError(404, 'notFound', `No client has the clientId ${clientId}.`);
  return client;
}

export function findItem<Item extends { id: string }>(items: Item[], id?: string | null): Item | undefined {
  return items.find((item) => item.id === id);
}

export function getItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = findItem(items, id);
  if (!item) throw new ApiError(404, 'notFound', 'This item is not available.');
  return item;
}

/** Returns the new `changedAt` of the list, which increases even if the clock is frozen or set back. */
export function recordChange(state: BackendState, client: ClientCase, listName: ListName): string {
  const changedAtMs = Math.max(state.now(), Date.parse(client.changedAt[listName]) + 1);
  client.changedAt[listName] = formatInstant(changedAtMs);
  return client.changedAt[listName];
}
