import { z } from 'zod/v3';
import { acknowledgeMessage, acknowledgeSubmission } from '@/outbox/execute-task';
import { getEarliestShownStart } from '@/rules/appointments';
import { getApplication, listApplications } from '@/services/applications.api';
import { getAppointment, listAppointments } from '@/services/appointments.api';
import { listChangeReports } from '@/services/change-reports.api';
import { listDocuments } from '@/services/documents.api';
import type { HttpClient } from '@/services/lib/http-client';
import { getThread, listMessages, listThreads } from '@/services/mail.api';
import { listOfficialFiles } from '@/services/official-files.api';
import { getOverview, getProfile } from '@/services/overview.api';
import { getProposal, listProposals } from '@/services/proposals.api';
import { getUploadRequest, listUploadRequests } from '@/services/upload-requests.api';
import { applicationSchema, type Application } from '@/types/application.type';
import { appointmentSchema, type Appointment } from '@/types/appointment.type';
import { changeReportSchema, type ChangeReport } from '@/types/change-report.type';
import type { Page, Schema } from '@/types/common.type';
import { documentPageSchema, type SubmittedDocument } from '@/types/document.type';
import {
  messagePageSchema,
  threadPageSchema,
  threadSchema,
  type Mailbox,
  type Message,
  type Thread,
} from '@/types/mail.type';
import { officialFilePageSchema, type OfficialFile } from '@/types/official-file.type';
import type { Acknowledgement } from '@/types/outbox.type';
import { overviewSchema, type ListName, type Overview } from '@/types/overview.type';
import { profileSchema, type ClientProfile } from '@/types/profile.type';
import { proposalPageSchema, proposalSchema, type PlacementProposal } from '@/types/proposal.type';
import { uploadRequestSchema, type UploadRequest } from '@/types/upload-request.type';

/** The synchronizer keeps a 'list' fresh. An 'item' is fetched whenever its screen opens, and can be evicted. */
export type ResourceKey = readonly [
  subject: ListName | 'overview' | 'profile',
  scope: 'list' | 'item',
  ...ids: string[],
];

/** A server record that carries the idempotency key with which this phone created it. */
export interface Echo {
  clientRef: string | null | undefined;
  acknowledgement: Acknowledgement;
}

export interface Resource<Data> {
  queryKey: ResourceKey;
  schema: Schema<Data>;
  fetchData(http: HttpClient, now: number): Promise<Data>;
  listEchoes?(data: Data): Echo[];
}

export interface PagedResource<Item> {
  queryKey: ResourceKey;
  pageSchema: Schema<Page<Item>>;
  fetchPage(http: HttpClient, cursor?: string): Promise<Page<Item>>;
  getEcho?(item: Item): Echo;
}

function getSubmissionEcho(record: SubmittedDocument | ChangeReport): Echo {
  // A receipt needs a reference number. Without one, the replay of the request has to supply it.
  return {
    clientRef: record.referenceNo ? record.clientRef : null,
    acknowledgement: acknowledgeSubmission(record),
  };
}

export const overviewResource: Resource<Overview> = {
  queryKey: ['overview', 'list'],
  schema: overviewSchema,
  fetchData: getOverview,
};

export const profileResource: Resource<ClientProfile> = {
  queryKey: ['profile', 'item'],
  schema: profileSchema,
  fetchData: getProfile,
};

export const getThreadsResource = (mailbox: Mailbox): PagedResource<Thread> => ({
  queryKey: ['threads', 'list', mailbox],
  pageSchema: threadPageSchema,
  fetchPage: (http, cursor) => listThreads(http, mailbox, cursor),
  getEcho: ({ id, clientRef, lastMessageAt }) => ({
    clientRef,
    acknowledgement: { serverId: id, receivedAt: lastMessageAt },
  }),
});

export const getThreadResource = (id: string): Resource<Thread> => ({
  queryKey: ['threads', 'item', id],
  schema: threadSchema,
  fetchData: (http) => getThread(http, id),
});

export const getMessagesResource = (threadId: string): PagedResource<Message> => ({
  queryKey: ['threads', 'item', threadId, 'messages'],
  pageSchema: messagePageSchema,
  fetchPage: (http, cursor) => listMessages(http, threadId, cursor),
  getEcho: (message) => ({ clientRef: message.clientRef, acknowledgement: acknowledgeMessage(message) }),
});

export const appointmentsResource: Resource<Appointment[]> = {
  queryKey: ['appointments', 'list'],
  schema: z.array(appointmentSchema),
  fetchData: (http, now) => listAppointments(http, new Date(getEarliestShownStart(now))),
};

export const getAppointmentResource = (id: string): Resource<Appointment> => ({
  queryKey: ['appointments', 'item', id],
  schema: appointmentSchema,
  fetchData: (http) => getAppointment(http, id),
});

export const proposalsResource: PagedResource<PlacementProposal> = {
  queryKey: ['proposals', 'list'],
  pageSchema: proposalPageSchema,
  fetchPage: listProposals,
};

export const getProposalResource = (id: string): Resource<PlacementProposal> => ({
  queryKey: ['proposals', 'item', id],
  schema: proposalSchema,
  fetchData: (http) => getProposal(http, id),
});

export const applicationsResource: Resource<Application[]> = {
  queryKey: ['applications', 'list'],
  schema: z.array(applicationSchema),
  fetchData: listApplications,
};

export const getApplicationResource = (id: string): Resource<Application> => ({
  queryKey: ['applications', 'item', id],
  schema: applicationSchema,
  fetchData: (http) => getApplication(http, id),
});

export const uploadRequestsResource: Resource<UploadRequest[]> = {
  queryKey: ['uploadRequests', 'list'],
  schema: z.array(uploadRequestSchema),
  fetchData: listUploadRequests,
};

export const getUploadRequestResource = (id: string): Resource<UploadRequest> => ({
  queryKey: ['uploadRequests', 'item', id],
  schema: uploadRequestSchema,
  fetchData: (http) => getUploadRequest(http, id),
});

export const documentsResource: PagedResource<SubmittedDocument> = {
  queryKey: ['documents', 'list'],
  pageSchema: documentPageSchema,
  fetchPage: listDocuments,
  getEcho: getSubmissionEcho,
};

export const changeReportsResource: Resource<ChangeReport[]> = {
  queryKey: ['changeReports', 'list'],
  schema: z.array(changeReportSchema),
  fetchData: listChangeReports,
  listEchoes: (reports) => reports.map(getSubmissionEcho),
};

export const officialFilesResource: PagedResource<OfficialFile> = {
  queryKey: ['officialFiles', 'list'],
  pageSchema: officialFilePageSchema,
  fetchPage: listOfficialFiles,
};
