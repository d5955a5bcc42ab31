import { useEffect } from 'react';
import { applicationsResource, getApplicationResource } from '@/queries/resources';
import type { Application } from '@/types/application.type';
import { useIsScreenVisible } from './use-lock';
import { useRemote, useRemoteItem, type FetchPolicy, type Remote } from './use-remote';
import { useClient } from './use-runtime';

export function useApplications(policy?: FetchPolicy): Remote<Application[]> {
  return useRemote(applicationsResource, policy);
}

export function useApplication(id: string): Remote<Application> {
  const item = useRemote(getApplicationResource(id));
  return useRemoteItem(id, item, useApplications('cacheOnly'), ({ applications }) => applications.items);
}

/** Ends the duty that the decision on `application` created. */
export function useMarkDecisionSeen({ id, status }: Application): void {
  const { seenDecisions } = useClient().localState;
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    if (status === 'decided') seenDecisions.set(id, true);
    else seenDecisions.remove(id);
  }, [seenDecisions, isVisible, id, status]);
}
