import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getMessagesResource, getThreadResource, getThreadsResource } from '@/queries/resources';
import {
  createLocalThread,
  getEntryThreadId,
  mergeMessages,
  mergeThreads,
  type ThreadItem,
} from '@/rules/mail';
import { resolveThreadId } from '@/rules/outbox-status';
import { applyReadMarks, getUnreadCount } from '@/rules/unread';
import type { Mailbox, Thread } from '@/types/mail.type';
import type { Top } from '@/types/overview.type';
import { useIsScreenVisible } from './use-lock';
import { useEntries } from './use-outbox';
import {
  findCopy,
  pickNewest,
  useOverview,
  useRemote,
  useRemoteList,
  type Remote,
  type RemoteList,
} from './use-remote';
import { useClient } from './use-runtime';

export function useUnreadMail(): Record<Mailbox, Top<Thread>> | undefined {
  const mailboxes = useOverview().data?.mailboxes;
  const marks = useStore(useClient().marks.readThreads.store);
  return (
    mailboxes && {
      benefits: applyReadMarks(mailboxes.benefits, 'benefits', marks),
      placement: applyReadMarks(mailboxes.placement, 'placement', marks),
    }
  );
}

/** Subscribes to one thread's mark, so that reading a thread renders no other row. */
export function useIsUnread(thread: Thread): boolean {
  return useStore(
    useClient().marks.readThreads.store,
    (marks) => getUnreadCount(thread, marks[thread.id]) > 0,
  );
}

export function useThreads(mailbox: Mailbox): RemoteList<Thread> {
  const threads = useRemoteList(getThreadsResource(mailbox));
  const entries = useEntries(({ payload }) => payload.kind === 'newThread');
  const data = useMemo(() => {
    const merged = mergeThreads(threads.data ?? [], entries, mailbox);
    return threads.data || merged.length > 0 ? merged : undefined;
  }, [threads.data, entries, mailbox]);
  return { ...threads, data };
}

interface Conversation {
  thread: Remote<Thread>;
  items: RemoteList<ThreadItem>;
  /** Stays the same when a new thread receives its server id. */
  stableId: string;
}

/** `routeId` is a server id or the id of a newThread entry. Marks what is on screen as read. */
export function useConversation(routeId: string): Conversation {
  const { marks } = useClient();
  const entries = useEntries();
  const serverId = resolveThreadId(routeId, entries);
  const id = serverId ?? routeId;
  const policy = serverId ? 'fetch' : 'cacheOnly';
  const origin = entries.find(
    (entry) => entry.payload.kind === 'newThread' && getEntryThreadId(entry, entries) === id,
  );

  const thread = pickNewest(useRemote(getThreadResource(id), policy), [
    findCopy(id, useRemoteList(getThreadsResource('benefits'), 'cacheOnly'), (threads) => threads),
    findCopy(id, useRemoteList(getThreadsResource('placement'), 'cacheOnly'), (threads) => threads),
    findCopy(id, useOverview(), ({ mailboxes }) => [
      ...mailboxes.benefits.items,
      ...mailboxes.placement.items,
    ]),
    { data: (origin && createLocalThread(origin)) ?? undefined, updatedAt: 0 },
  ]);
  const messages = useRemoteList(getMessagesResource(id), policy);
  const items = useMemo(() => {
    const merged = mergeMessages(messages.data ?? [], entries, id);
    return messages.data || merged.length > 0 ? merged : undefined;
  }, [messages.data, entries, id]);

  const isVisible = useIsScreenVisible();
  // The screens beneath update their counts only after this one has appeared.
  const hasAppeared = useDeferredValue(true, false);
  const newestMessage = messages.data?.[0];
  useEffect(() => {
    if (isVisible && hasAppeared && thread.data && newestMessage) marks.markRead(thread.data, newestMessage);
  }, [marks, isVisible, hasAppeared, thread.data, newestMessage]);

  return { thread, items: { ...messages, data: items }, stableId: origin?.id ?? id };
}
