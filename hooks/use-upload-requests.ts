import { getUploadRequestResource, uploadRequestsResource } from '@/queries/resources';
import { listOpenRequests } from '@/rules/case-status';
import { isRefusal } from '@/types/api-error.type';
import type { PayloadOf } from '@/types/outbox.type';
import type { UploadRequest } from '@/types/upload-request.type';
import { useApplications } from './use-applications';
import { useOverview, useRemote, useRemoteItem, type FetchPolicy, type Remote } from './use-remote';

export function useUploadRequests(policy?: FetchPolicy): Remote<UploadRequest[]> {
  return useRemote(uploadRequestsResource, policy);
}

interface Matters {
  /** Open requests, then applications, then the general matter. */
  matters: PayloadOf<'submission'>[];
  isRequestMissing: boolean;
}

/** `requestId` names a request to offer even if it is fulfilled, because the server takes further files. */
export function useMatters(requestId = ''): Matters {
  const overview = useOverview().data;
  const requestList = useUploadRequests();
  const applications = useApplications().data ?? overview?.applications.items ?? [];
  const item = useRemote(getUploadRequestResource(requestId), requestId ? 'fetch' : 'cacheOnly');
  const namedRequest = useRemoteItem(
    requestId,
    item,
    requestList,
    ({ uploadRequests }) => uploadRequests.items,
  );
  const otherRequests = listOpenRequests(requestList.data ?? overview?.uploadRequests.items ?? []).filter(
    ({ id }) => id !== requestId,
  );
  const requests = namedRequest.data ? [namedRequest.data, ...otherRequests] : otherRequests;

  const kind = 'submission';
  return {
    isRequestMissing: isRefusal(namedRequest.error),
    matters: [
      ...requests.map(
        ({ id, title }) => ({ kind, matterType: 'request', matterId: id, matterTitle: title }) as const,
      ),
      ...applications
        .filter(({ status }) => status !== 'withdrawn')
        .map(
          ({ id, type }) => ({ kind, matterType: 'application', matterId: id, matterTitle: type }) as const,
        ),
      { kind, matterType: 'general' },
    ],
  };
}
