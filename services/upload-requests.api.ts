import {
  uploadRequestPageSchema,
  uploadRequestSchema,
  type UploadRequest,
} from '@/types/upload-request.type';
import { encodePath, getAllPages, getJson, type HttpClient } from './lib/http-client';

export function listUploadRequests(http: HttpClient): Promise<UploadRequest[]> {
  return getAllPages(http, '/upload-requests', uploadRequestPageSchema);
}

export function getUploadRequest(http: HttpClient, requestId: string): Promise<UploadRequest> {
  return getJson(http, encodePath`/upload-requests/${requestId}`, uploadRequestSchema);
}
