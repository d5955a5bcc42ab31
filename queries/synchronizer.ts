import { z } from 'zod/v3';
import { LIST_FRESH_MS, OVERVIEW_FRESH_MS, PREFETCHED_THREAD_COUNT } from '@/constants/limits';
import type { Marks } from '@/outbox/marks';
import type { RecordStorage } from '@/ports/storage.port';
import type { Clock } from '@/ports/system.port';
import { hasLatestMessage } from '@/rules/mail';
import { hasElapsed } from '@/rules/time';
import { isUnreadCountEstimated } from '@/rules/unread';
import { createPersistedMap } from '@/store/persisted-map';
import { ignoreError } from '@/store/task-queue';
import { MAILBOXES } from '@/types/mail.type';
import { LIST_NAMES, type ListName, type Overview } from '@/types/overview.type';
import * as resources from './resources';
import type { AnyResource, ServerCache } from './server-cache';

const LIST_RESOURCES: Record<ListName, AnyResource[]> = {
  threads: MAILBOXES.map(resources.getThreadsResource),
  appointments: [resources.appointmentsResource],
  uploadRequests: [resources.uploadRequestsResource],
  applications: [resources.applicationsResource],
  proposals: [resources.proposalsResource],
  documents: [resources.documentsResource],
  changeReports: [resources.changeReportsResource],
  officialFiles: [resources.officialFilesResource],
};

const listVersionSchema = z.object({ changedAt: z.string().nullish(), fetchedAt: z.number() });

export interface Synchronizer {
  /** Fetches the overview, then the lists that changed or are in `staleLists`. Never rejects. */
  refreshData(staleLists?: ListName[]): Promise<void>;
  /** Does nothing if a refresh is running or has just succeeded. */
  refreshIfStale(): void;
}

export interface SynchronizerDependencies {
  cache: ServerCache;
  marks: Marks;
  storage: RecordStorage;
  clock: Clock;
}

export function createSynchronizer({ cache, marks, storage, clock }: SynchronizerDependencies): Synchronizer {
  const { queryClient } = cache;
  const listVersions = createPersistedMap(storage, 'listVersion', listVersionSchema);
  // A newer run cancels the requests of an older one, which must then record nothing.
  let latestRunId = 0;
  let lastStartedAt = -Infinity;

  function isListCurrent(name: ListName, { changedAt }: Overview): boolean {
    const version = listVersions.get(name);
    if (!version) return false;
    if (changedAt?.[name]) return changedAt[name] === version.changedAt;
    return !hasElapsed(version.fetchedAt, LIST_FRESH_MS, clock.now());
  }

  async function refreshList(name: ListName, overview: Overview, runId: number): Promise<void> {
    if (name === 'officialFiles' && !overview.profile.decisionPdfConsent) {
      cache.removeData(resources.officialFilesResource.queryKey);
      listVersions.remove(name);
      return;
    }
    if (isListCurrent(name, overview) && LIST_RESOURCES[name].every(cache.hasData)) return;
    void queryClient.invalidateQueries({ queryKey: [name, 'item'] });
    await Promise.all(LIST_RESOURCES[name].map(cache.fetchFresh));
    if (name === 'threads') await prefetchMessages();
    if (runId === latestRunId)
      listVersions.set(name, { changedAt: overview.changedAt?.[name], fetchedAt: clock.now() });
  }

  async function prefetchMessages(): Promise<void> {
    const threads = MAILBOXES.flatMap((mailbox) =>
      (cache.readItems(resources.getThreadsResource(mailbox)) ?? [])
        .sort((first, second) => Math.sign(second.unreadCount) - Math.sign(first.unreadCount))
        .slice(0, PREFETCHED_THREAD_COUNT),
    );
    await Promise.all(
      threads
        .filter(
          (thread) => !hasLatestMessage(thread, cache.readItems(resources.getMessagesResource(thread.id))),
        )
        .map(({ id }) =>
          queryClient.fetchInfiniteQuery(cache.getPagedOptions(resources.getMessagesResource(id))),
        ),
    );
  }

  function needsRecount(): boolean {
    const mailboxes = cache.readData(resources.overviewResource)?.mailboxes;
    return mailboxes !== undefined && isUnreadCountEstimated(mailboxes, marks.readThreads.store.getState());
  }

  async function runRefresh(runId: number): Promise<void> {
    const countMarks = marks.prepareCounting();
    await cache.fetchFresh(resources.overviewResource);
    const overview = cache.readData(resources.overviewResource);
    if (!overview || runId !== latestRunId) return;
    countMarks();
    if (needsRecount()) return runRefresh(runId);
    const results = await Promise.allSettled(LIST_NAMES.map((name) => refreshList(name, overview, runId)));
    if (results.some(({ status }) => status === 'rejected')) throw new Error('A list failed to refresh.');
    await queryClient
      .refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' })
      .catch(ignoreError);
  }

  async function refreshData(staleLists: ListName[] = []): Promise<void> {
    staleLists.forEach(listVersions.remove);
    const runId = ++latestRunId;
    lastStartedAt = clock.now();
    try {
      await runRefresh(runId);
    } catch {
      // Screens read the error from the query that failed.
      if (runId === latestRunId) lastStartedAt = -Infinity;
    }
  }

  marks.onReadConfirmed(() => {
    if (needsRecount()) void refreshData();
  });

  return {
    refreshData,
    refreshIfStale() {
      if (hasElapsed(lastStartedAt, OVERVIEW_FRESH_MS, clock.now())) void refreshData();
    },
  };
}
