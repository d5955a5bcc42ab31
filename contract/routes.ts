import { z } from 'zod/v3';
import { MAX_FILE_BYTES, PAGE_SIZE } from '@/constants/limits';
import { applicationPageSchema, applicationSchema, type ApplicationStatus } from '@/types/application.type';
import { appointmentPageSchema, appointmentSchema } from '@/types/appointment.type';
import {
  changeReportPageSchema,
  changeReportRequestSchema,
  changeReportResponseSchema,
} from '@/types/change-report.type';
import { instantSchema } from '@/types/common.type';
import { documentPageSchema, uploadFieldsSchema, uploadResponseSchema } from '@/types/document.type';
import { feedbackSchema } from '@/types/feedback.type';
import {
  mailboxSchema,
  markReadRequestSchema,
  messagePageSchema,
  messageSchema,
  newThreadRequestSchema,
  newThreadResponseSchema,
  replyRequestSchema,
  threadPageSchema,
  threadSchema,
} from '@/types/mail.type';
import { officialFileLinkSchema, officialFilePageSchema } from '@/types/official-file.type';
import { overviewSchema } from '@/types/overview.type';
import { profileSchema } from '@/types/profile.type';
import { proposalPageSchema, proposalSchema } from '@/types/proposal.type';
import { pushRegistrationSchema } from '@/types/push.type';
import { serviceStatusSchema } from '@/types/service-status.type';
import { refreshTokenRequestSchema, sessionSchema, signInRequestSchema } from '@/types/session.type';
import { uploadRequestPageSchema, uploadRequestSchema } from '@/types/upload-request.type';

export const MAX_FAILED_SIGN_IN_COUNT = 5;
/** The statuses of the applications on the overview. */
export const OPEN_APPLICATION_STATUSES: ApplicationStatus[] = ['received', 'inReview', 'infoRequested'];

export const pageQuerySchema = z.object({
  cursor: z.string().describe('The nextCursor of the previous page.').optional(),
  limit: z.coerce.number().int().min(1).default(PAGE_SIZE).describe('The maximum number of items.'),
});
export const threadQuerySchema = pageQuerySchema.extend({ mailbox: mailboxSchema });
export const appointmentQuerySchema = pageQuerySchema.extend({
  from: instantSchema.describe('The earliest startsAt to include.').optional(),
});

interface Route {
  operationId: string;
  summary: string;
  /** The call carries no bearer token. */
  isPublic?: boolean;
  hasIdempotencyKey?: boolean;
  query?: z.AnyZodObject;
  body?: z.ZodTypeAny;
  /** The text fields of a multipart body whose bytes are in the part named `file`. */
  multipartFields?: z.AnyZodObject;
  /** A route with neither `response` nor `returnsFile` answers 204. */
  response?: z.ZodTypeAny;
  returnsFile?: boolean;
  /** Statuses beyond those implied by the token, the idempotency key and an id in the path. */
  errors?: Record<number, string>;
}

const CONSENT_ERRORS = { 403: 'decisionPdfConsent is false.' };

const ROUTES = {
  'POST /auth/sign-in': {
    operationId: 'signIn',
    summary: 'Start a session with the credentials of the website',
    isPublic: true,
    body: signInRequestSchema,
    response: sessionSchema,
    errors: { 401: 'The username or password is wrong.', 423: 'The account is locked after five failures.' },
  },
  'POST /auth/refresh': {
    operationId: 'refreshSession',
    summary: 'Renew the access token; both tokens may rotate',
    isPublic: true,
    body: refreshTokenRequestSchema,
    response: sessionSchema,
    errors: { 401: 'The refresh token is not valid.' },
  },
  'POST /auth/sign-out': {
    operationId: 'signOut',
    summary: 'Revoke the session and its push registration',
    isPublic: true,
    body: refreshTokenRequestSchema,
  },
  'GET /profile': { operationId: 'getProfile', summary: 'Get the profile', response: profileSchema },
  'GET /overview': {
    operationId: 'getOverview',
    summary: 'Get the count and the first three current items of each list',
    response: overviewSchema,
  },
  'GET /threads': {
    operationId: 'listThreads',
    summary: 'List the threads of a mailbox, latest message first',
    query: threadQuerySchema,
    response: threadPageSchema,
  },
  'GET /threads/{id}': { operationId: 'getThread', summary: 'Get a thread', response: threadSchema },
  'GET /threads/{id}/messages': {
    operationId: 'listMessages',
    summary: 'List the messages of a thread, newest first, without marking them read',
    query: pageQuerySchema,
    response: messagePageSchema,
  },
  'POST /threads/{id}/read': {
    operationId: 'markThreadRead',
    summary: 'Mark a thread read up to lastMessageId',
    body: markReadRequestSchema,
    errors: { 422: 'lastMessageId is not in the thread.' },
  },
  'POST /threads': {
    operationId: 'createThread',
    summary: 'Start a thread with its first message',
    hasIdempotencyKey: true,
    body: newThreadRequestSchema,
    response: newThreadResponseSchema,
    errors: { 422: 'An attachment id or proposalId is unknown.' },
  },
  'POST /threads/{id}/messages': {
    operationId: 'createMessage',
    summary: 'Reply in a thread',
    hasIdempotencyKey: true,
    body: replyRequestSchema,
    response: messageSchema,
    errors: { 422: 'The thread is closed, or an attachment id is unknown.' },
  },
  'GET /appointments': {
    operationId: 'listAppointments',
    summary: 'List appointments, earliest first',
    query: appointmentQuerySchema,
    response: appointmentPageSchema,
  },
  'GET /appointments/{id}': {
    operationId: 'getAppointment',
    summary: 'Get an appointment',
    response: appointmentSchema,
  },
  'GET /proposals': {
    operationId: 'listProposals',
    summary: 'List placement proposals, newest first',
    query: pageQuerySchema,
    response: proposalPageSchema,
  },
  'GET /proposals/{id}': { operationId: 'getProposal', summary: 'Get a proposal', response: proposalSchema },
  'POST /proposals/{id}/seen': { operationId: 'markProposalSeen', summary: 'Mark a proposal seen' },
  'GET /applications': {
    operationId: 'listApplications',
    summary: 'List applications, newest first',
    query: pageQuerySchema,
    response: applicationPageSchema,
  },
  'GET /applications/{id}': {
    operationId: 'getApplication',
    summary: 'Get an application',
    response: applicationSchema,
  },
  'GET /upload-requests': {
    operationId: 'listUploadRequests',
    summary: 'List open and fulfilled upload requests, newest first',
    query: pageQuerySchema,
    response: uploadRequestPageSchema,
  },
  'GET /upload-requests/{id}': {
    operationId: 'getUploadRequest',
    summary: 'Get an upload request',
    response: uploadRequestSchema,
  },
  'GET /documents': {
    operationId: 'listDocuments',
    summary: 'List submitted documents, newest first, without message attachments',
    query: pageQuerySchema,
    response: documentPageSchema,
  },
  'POST /documents': {
    operationId: 'uploadDocument',
    summary: 'Upload one file',
    hasIdempotencyKey: true,
    multipartFields: uploadFieldsSchema,
    response: uploadResponseSchema,
    errors: {
      413: `The file is larger than ${MAX_FILE_BYTES} bytes.`,
      415: 'The bytes are not PDF, JPEG or PNG.',
      422: 'The matter is unknown or withdrawn.',
    },
  },
  'GET /documents/{id}/content': {
    operationId: 'getDocumentContent',
    summary: 'Download an attachment or a submitted file',
    returnsFile: true,
  },
  'GET /change-reports': {
    operationId: 'listChangeReports',
    summary: 'List change reports, newest first',
    query: pageQuerySchema,
    response: changeReportPageSchema,
  },
  'POST /change-reports': {
    operationId: 'createChangeReport',
    summary: 'Report a change and release its files',
    hasIdempotencyKey: true,
    body: changeReportRequestSchema,
    response: changeReportResponseSchema,
    errors: { 422: 'A document id is unknown, a sick note has no file, or the id is in use.' },
  },
  'GET /official-files': {
    operationId: 'listOfficialFiles',
    summary: 'List decisions and certificates, newest first',
    query: pageQuerySchema,
    response: officialFilePageSchema,
    errors: CONSENT_ERRORS,
  },
  'GET /official-files/{id}': {
    operationId: 'getOfficialFile',
    summary: 'Get a pdfUrl that needs no token and answers 410 after five minutes',
    response: officialFileLinkSchema,
    errors: CONSENT_ERRORS,
  },
  'PUT /push-registration': {
    operationId: 'registerPush',
    summary: 'Store the push token and preferences until the session ends',
    body: pushRegistrationSchema,
  },
  'POST /feedback': {
    operationId: 'sendFeedback',
    summary: 'Send anonymous feedback about the app',
    isPublic: true,
    hasIdempotencyKey: true,
    body: feedbackSchema,
  },
  'GET /service-status': {
    operationId: 'getServiceStatus',
    summary: 'Get the minimum app version and a service notice; this route is optional',
    isPublic: true,
    response: serviceStatusSchema,
  },
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

/** The parsed JSON of a route with a response schema; otherwise the raw bytes. */
export type RouteResponse<Name extends RouteName> = ResponseOf<(typeof ROUTES)[Name]>;
type ResponseOf<Definition> = Definition extends { response: z.ZodTypeAny }
  ? z.infer<Definition['response']>
  : Buffer;

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export interface ResolvedRoute extends Route {
  method: string;
  path: string;
  hasPathId: boolean;
}

export function getRoute(name: RouteName): ResolvedRoute {
  const [method, path] = name.split(' ') as [string, string];
  return { ...ROUTES[name], method, path, hasPathId: path.includes('{id}') };
}
