import type { Mailbox, Message, Thread } from '@/types/mail.type';
import type { OutboxEntry } from '@/types/outbox.type';
import { getEntryStatus, isSent, resolveThreadId, type EntryStatus } from './outbox-status';
import { compareInstants } from './time';

/** A message of the server, or one that only the outbox knows so far. */
export type ThreadItem = { key: string; message: Message } | { key: string; entry: OutboxEntry };

/** Returns the server's id of the entry's thread if it has one, else the local id; null for other kinds. */
export function getEntryThreadId({ id, payload }: OutboxEntry, entries: OutboxEntry[]): string | null {
  if (payload.kind !== 'newThread' && payload.kind !== 'reply') return null;
  const threadId = payload.kind === 'reply' ? payload.threadId : id;
  return resolveThreadId(threadId, entries) ?? threadId;
}

export function createLocalThread(entry: OutboxEntry): Thread | null {
  if (entry.payload.kind !== 'newThread') return null;
  const { mailbox, topic, subject } = entry.payload;
  return {
    id: entry.acknowledgement?.serverId ?? entry.id,
    lastMessageAt: entry.acknowledgement?.receivedAt ?? new Date(entry.createdAt).toISOString(),
    clientRef: entry.idempotencyKey,
    unreadCount: 0,
    mailbox,
    topic,
    subject,
  };
}

/** Adds the threads that only the outbox knows: unsent ones on top, sent ones by date. */
export function mergeThreads(serverThreads: Thread[], entries: OutboxEntry[], mailbox: Mailbox): Thread[] {
  const listLocalThreads = (candidates: OutboxEntry[]): Thread[] =>
    candidates
      .flatMap((entry) => createLocalThread(entry) ?? [])
      .filter((local) => local.mailbox === mailbox)
      .filter(
        (local) =>
          !serverThreads.some(({ id, clientRef }) => id === local.id || clientRef === local.clientRef),
      )
      .reverse();
  const sentThreads = [...listLocalThreads(entries.filter(isSent)), ...serverThreads].sort((first, second) =>
    compareInstants(second.lastMessageAt, first.lastMessageAt),
  );
  return [...listLocalThreads(entries.filter((entry) => !isSent(entry))), ...sentThreads];
}

/** Returns undefined when the thread has no unsent message. 'failed' outranks 'waiting'. */
export function getUnsentStatus(threadId: string, entries: OutboxEntry[]): EntryStatus | undefined {
  const statuses = entries
    .filter((entry) => !isSent(entry) && getEntryThreadId(entry, entries) === threadId)
    .map(getEntryStatus);
  return statuses.includes('failed') ? 'failed' : statuses[0];
}

/** Takes `messages` newest first. */
export function hasLatestMessage(thread: Thread, messages: Message[] | undefined): boolean {
  const newest = messages?.[0];
  return newest !== undefined && compareInstants(newest.sentAt, thread.lastMessageAt) >= 0;
}

function getArrivalTime(item: ThreadItem): number {
  const arrivedAt = 'message' in item ? item.message.sentAt : item.entry.acknowledgement?.receivedAt;
  return arrivedAt ? Date.parse(arrivedAt) : Number.MAX_SAFE_INTEGER;
}

/** Takes the server's messages newest first. Returns each message once, oldest first, unsent ones last. */
export function mergeMessages(messages: Message[], entries: OutboxEntry[], threadId: string): ThreadItem[] {
  const serverItems = messages
    .map((message) => ({ key: message.clientRef ?? message.id, message }))
    .reverse();
  const serverKeys = new Set(serverItems.map(({ key }) => key));
  const localItems = entries
    .filter((entry) => getEntryThreadId(entry, entries) === threadId && !serverKeys.has(entry.idempotencyKey))
    .map((entry) => ({ key: entry.idempotencyKey, entry }));
  return [...serverItems, ...localItems].sort(
    (first, second) => getArrivalTime(first) - getArrivalTime(second),
  );
}
