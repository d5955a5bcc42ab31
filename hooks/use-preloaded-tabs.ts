import { startTransition, useEffect, useState } from 'react';
import { getThreadsResource } from '@/queries/resources';
import { useAppointments } from './use-appointments';
import { useRemoteList } from './use-remote';
import { usePorts } from './use-runtime';
import { useUploadRequests } from './use-upload-requests';

/** Lets the first screen appear, and leaves the JavaScript thread free between two tabs. */
const PRELOAD_DELAY_MS = 200;

/** Names the tabs to mount ahead of a tap. A tab joins once its data is on the phone, so this fetches nothing. */
export function usePreloadedTabs(): string[] {
  const { clock } = usePorts();
  const [preloadedTabs, setPreloadedTabs] = useState<string[]>([]);
  const readyTabs = [
    useRemoteList(getThreadsResource('benefits'), 'cacheOnly').data && 'mailboxes',
    useAppointments('cacheOnly').data && 'appointments',
    useUploadRequests('cacheOnly').data && 'documents',
    'more',
  ];
  const nextTab = readyTabs.find((name) => name && !preloadedTabs.includes(name));

  useEffect(() => {
    if (!nextTab) return;
    // A tap interrupts a transition.
    return clock.setTimeout(
      () => startTransition(() => setPreloadedTabs((names) => [...names, nextTab])),
      PRELOAD_DELAY_MS,
    );
  }, [clock, nextTab]);

  return preloadedTabs;
}
