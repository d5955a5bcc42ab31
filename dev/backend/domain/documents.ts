import { filetypemime } from 'magic-bytes.js';
import { FILE_HEADER_BYTES, MAX_FILE_BYTES } from '@/constants/limits';
import type { ChangeReport, ChangeReportRequest } from '@/types/change-report.type';
import type { SubmittedDocument, UploadFields } from '@/types/document.type';
import type { BackendState } from '../state';
import { formatInstant } from './agency-time';
import { ApiError } from './api-error';
import { createId, findItem, recordChange, type ClientCase, type StoredDocument } from './client-case';

const IMAGE_TYPES = ['image/jpeg', 'image/png'];

/** The prefix is D for a document and C for a change report. */
export function formatReferenceNo(prefix: 'D' | 'C', submittedAt: string, sequence: number): string {
  return `${prefix}-${submittedAt.slice(0, 4)}-${String(sequence).padStart(6, '0')}`;
}

function issueReferenceNo(state: BackendState, prefix: 'D' | 'C', submittedAt: string): string {
  state.referenceSequence += 1;
  return formatReferenceNo(prefix, submittedAt, state.referenceSequence);
}

export function serializeDocument({
  bytes,
  isListed,
  ...document
}: StoredDocument): SubmittedDocument & { submittedAt: string } {
  return document;
}

export function getReferencedDocuments(client: ClientCase, documentIds: string[]): StoredDocument[] {
  return documentIds.map((id) => {
    const document = findItem(client.documents, id);
    if (!document) throw new ApiError(422, 'unknownDocument', 'A file is missing. Please add it again.');
    return document;
  });
}

/** Independent of the app's own detection, so that a fault there shows as a 415. */
function detectMimeType(bytes: Buffer): string | undefined {
  const header = bytes.subarray(0, FILE_HEADER_BYTES);
  const imageType = filetypemime([...header]).find((mimeType) => IMAGE_TYPES.includes(mimeType));
  return imageType ?? (header.includes('%PDF-') ? 'application/pdf' : undefined);
}

function countSubmissionFiles(client: ClientCase, { submissionId, matterId }: UploadFields): number {
  return client.documents.filter(
    (document) => document.submissionId === submissionId && document.matterId === matterId,
  ).length;
}

function validateMatter(client: ClientCase, fields: UploadFields): void {
  const { matterType, matterId } = fields;
  if (matterType !== 'general' && !matterId) {
    throw new ApiError(400, 'invalidInput', `matterId: Required for matterType ${matterType}`);
  }
  if (matterType === 'application' && !findItem(client.applications, matterId)) {
    throw new ApiError(422, 'unknownApplication', 'This application is no longer available.');
  }
  const isSubmissionStarted = countSubmissionFiles(client, fields) > 0;
  if (matterType === 'request' && !findItem(client.uploadRequests, matterId) && !isSubmissionStarted) {
    throw new ApiError(422, 'requestWithdrawn', 'This upload request was withdrawn.');
  }
}

function fulfilUploadRequest(state: BackendState, client: ClientCase, fields: UploadFields): void {
  if (fields.matterType !== 'request' || fields.fileCount === undefined) return;
  const request = findItem(client.uploadRequests, fields.matterId);
  if (request?.state !== 'open' || countSubmissionFiles(client, fields) < fields.fileCount) return;
  request.state = 'fulfilled';
  recordChange(state, client, 'uploadRequests');
}

export function receiveDocument(
  state: BackendState,
  client: ClientCase,
  fields: UploadFields,
  bytes: Buffer<ArrayBuffer>,
  clientRef: string,
): SubmittedDocument {
  if (bytes.length > MAX_FILE_BYTES)
    throw new ApiError(413, 'fileTooLarge', 'The file is larger than 10 MB.');
  const mimeType = detectMimeType(bytes);
  if (!mimeType) throw new ApiError(415, 'unsupportedType', 'Only PDF, JPEG and PNG files are accepted.');
  validateMatter(client, fields);

  const { fileCount, ...metadata } = fields;
  const isListed = fileCount !== undefined;
  const submittedAt = isListed ? recordChange(state, client, 'documents') : formatInstant(state.now());
  const document: StoredDocument = {
    id: createId('document'),
    ...metadata,
    mimeType,
    sizeBytes: bytes.length,
    state: 'submitted',
    referenceNo: issueReferenceNo(state, 'D', submittedAt),
    submittedAt,
    clientRef,
    isListed,
    bytes,
  };
  client.documents.push(document);
  fulfilUploadRequest(state, client, fields);
  return serializeDocument(document);
}

export function receiveChangeReport(
  state: BackendState,
  client: ClientCase,
  request: ChangeReportRequest,
  clientRef: string,
): ChangeReport {
  const documents = getReferencedDocuments(client, request.documentIds);
  if (request.type === 'sickNote' && documents.length === 0) {
    throw new ApiError(422, 'fileRequired', 'A sick note needs at least one photo or file.');
  }
  if (findItem(client.changeReports, request.id)) {
    throw new ApiError(422, 'duplicateReport', 'We have already received this report.');
  }

  for (const document of documents) document.isListed = true;
  if (documents.length > 0) recordChange(state, client, 'documents');
  const submittedAt = recordChange(state, client, 'changeReports');
  const referenceNo = issueReferenceNo(state, 'C', submittedAt);
  const report: ChangeReport = { ...request, state: 'sent', referenceNo, submittedAt, clientRef };
  client.changeReports.push(report);
  return report;
}
