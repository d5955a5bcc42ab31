import { MAX_MARK_COUNT, OUTBOX_POLL_INTERVAL_MS } from '@/constants/limits';
import type { RecordStorage } from '@/ports/storage.port';
import type { Clock } from '@/ports/system.port';
import { compareInstants } from '@/rules/time';
import { isCoveredByMark } from '@/rules/unread';
import type { HttpClient } from '@/services/lib/http-client';
import { markThreadRead } from '@/services/mail.api';
import { markProposalSeen } from '@/services/proposals.api';
import type { Lifetime } from '@/store/lifetime';
import { createPersistedMap, type PersistedMap } from '@/store/persisted-map';
import { createTaskQueue } from '@/store/task-queue';
import { isRefusal } from '@/types/api-error.type';
import type { Message, Thread } from '@/types/mail.type';
import { readMarkSchema, seenMarkSchema, type ReadMark, type SeenMark } from '@/types/mark.type';

/**
 * Read and seen marks apply at once and are replayed silently. They are kept after delivery,
 * so that a stale response cannot make an item unread again.
 */
export interface Marks {
  readThreads: PersistedMap<ReadMark>;
  seenProposals: PersistedMap<SeenMark>;
  markRead(thread: Thread, lastMessage: Message): void;
  markSeen(proposalId: string): void;
  flushMarks(): Promise<void>;
  /** Calls `listener` whenever the server has confirmed a read mark. */
  onReadConfirmed(listener: () => void): void;
  /** Call before requesting the overview, and call the result when that request has succeeded. */
  prepareCounting(): () => void;
}

function ignoreRefusal(error: unknown): void {
  if (!isRefusal(error)) throw error;
}

export function createMarks(
  storage: RecordStorage,
  http: HttpClient,
  clock: Clock,
  lifetime: Lifetime,
): Marks {
  const readThreads = createPersistedMap(storage, 'readMark', readMarkSchema);
  const seenProposals = createPersistedMap(storage, 'seenMark', seenMarkSchema);
  const enqueueTask = createTaskQueue();
  let cancelRetryTimer = (): void => {};
  lifetime.addCleanup(() => cancelRetryTimer());

  function listReadMarks(state: ReadMark['state']): [string, ReadMark][] {
    return readThreads.listEntries().filter(([, mark]) => mark.state === state);
  }

  function advanceReadMark(threadId: string, mark: ReadMark, state: ReadMark['state']): void {
    // A newer mark for the same thread must stay pending.
    if (readThreads.get(threadId) === mark) readThreads.set(threadId, { ...mark, state });
  }

  async function sendPendingMarks(): Promise<void> {
    cancelRetryTimer();
    try {
      for (const [threadId, mark] of listReadMarks('pending')) {
        await markThreadRead(http, threadId, mark.lastMessageId).catch(ignoreRefusal);
        advanceReadMark(threadId, mark, 'confirmed');
      }
      for (const [proposalId] of seenProposals.listEntries().filter(([, mark]) => mark === 'pending')) {
        await markProposalSeen(http, proposalId).catch(ignoreRefusal);
        seenProposals.set(proposalId, 'confirmed');
      }
    } catch {
      if (!lifetime.signal.aborted) cancelRetryTimer = clock.setTimeout(flushMarks, OUTBOX_POLL_INTERVAL_MS);
    }
  }

  function flushMarks(): Promise<void> {
    return enqueueTask(sendPendingMarks);
  }

  function pruneReadMarks(): void {
    listReadMarks('counted')
      .sort(([, first], [, second]) => compareInstants(first.readThrough, second.readThrough))
      .slice(0, -MAX_MARK_COUNT)
      .forEach(([threadId]) => readThreads.remove(threadId));
  }

  return {
    readThreads,
    seenProposals,
    flushMarks,
    markRead(thread, { id: lastMessageId, sentAt: readThrough }) {
      if (thread.unreadCount === 0 || readThreads.get(thread.id)?.lastMessageId === lastMessageId) return;
      const readCount = isCoveredByMark(thread, readThrough) ? thread.unreadCount : 0;
      readThreads.set(thread.id, {
        lastMessageId,
        readThrough,
        readCount,
        mailbox: thread.mailbox,
        state: 'pending',
      });
      pruneReadMarks();
      void flushMarks();
    },
    markSeen(proposalId) {
      seenProposals.set(proposalId, 'pending');
      void flushMarks();
    },
    onReadConfirmed(listener) {
      readThreads.store.subscribe((_marks, previousMarks) => {
        if (listReadMarks('confirmed').some(([threadId, mark]) => mark !== previousMarks[threadId]))
          listener();
      });
    },
    prepareCounting() {
      const confirmedMarks = listReadMarks('confirmed');
      return () => confirmedMarks.forEach(([threadId, mark]) => advanceReadMark(threadId, mark, 'counted'));
    },
  };
}
