import type { UploadRequest } from '@/types/upload-request.type';
import type { BackendState } from '../state';
import { createId, getItem, recordChange, type ClientCase } from './client-case';
import { emitPush } from './pushes';

function publishUploadRequest(
  state: BackendState,
  client: ClientCase,
  request: UploadRequest,
): UploadRequest {
  recordChange(state, client, 'uploadRequests');
  emitPush(state, client, 'uploadRequest', request.id);
  return request;
}

export function requestUpload(
  state: BackendState,
  client: ClientCase,
  input: Omit<UploadRequest, 'id' | 'state'>,
): UploadRequest {
  const request: UploadRequest = { id: createId('request'), ...input, state: 'open' };
  client.uploadRequests.push(request);
  return publishUploadRequest(state, client, request);
}

export function withdrawUploadRequest(state: BackendState, client: ClientCase, id: string): UploadRequest {
  const request = getItem(client.uploadRequests, id);
  client.uploadRequests = client.uploadRequests.filter((candidate) => candidate !== request);
  return publishUploadRequest(state, client, request);
}
