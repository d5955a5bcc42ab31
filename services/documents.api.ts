import { TRANSFER_STALL_TIMEOUT_MS } from '@/constants/limits';
import type { LocalFile } from '@/ports/common.port';
import type { Page } from '@/types/common.type';
import {
  documentPageSchema,
  uploadResponseSchema,
  type SubmittedDocument,
  type UploadFields,
} from '@/types/document.type';
import { encodePath, getPage, type HttpClient } from './lib/http-client';

interface Upload {
  fields: UploadFields;
  file: LocalFile;
  idempotencyKey: string;
  onUploadProgress(fraction: number): void;
}

export function listDocuments(http: HttpClient, cursor?: string): Promise<Page<SubmittedDocument>> {
  return getPage(http, '/documents', documentPageSchema, { cursor });
}

export function uploadDocument(
  http: HttpClient,
  { fields, file, idempotencyKey, onUploadProgress }: Upload,
): Promise<SubmittedDocument> {
  const textFields = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return http.requestJson(
    {
      method: 'POST',
      path: '/documents',
      multipart: { fields: Object.fromEntries(textFields), file },
      stallTimeoutMs: TRANSFER_STALL_TIMEOUT_MS,
      idempotencyKey,
      onUploadProgress,
    },
    uploadResponseSchema,
  );
}

export function downloadDocument(http: HttpClient, documentId: string): Promise<Uint8Array> {
  return http.requestBytes({ method: 'GET', path: encodePath`/documents/${documentId}/content` });
}
