import type { Mailbox, Thread } from '@/types/mail.type';
import type { ReadMark } from '@/types/mark.type';
import type { Top } from '@/types/overview.type';
import { compareInstants } from './time';

/** By thread id. */
export type ReadMarks = Record<string, ReadMark>;

function sumUnread(threads: Thread[]): number {
  return threads.reduce((sum, thread) => sum + thread.unreadCount, 0);
}

export function isCoveredByMark(thread: Thread, readThrough: string): boolean {
  return compareInstants(thread.lastMessageAt, readThrough) <= 0;
}

export function getUnreadCount(thread: Thread, mark: ReadMark | undefined): number {
  return mark && isCoveredByMark(thread, mark.readThrough) ? 0 : thread.unreadCount;
}

/** Applies local read marks to the overview's summary of `mailbox`, which lists only its first threads. */
export function applyReadMarks(summary: Top<Thread>, mailbox: Mailbox, marks: ReadMarks): Top<Thread> {
  const items = summary.items.filter((thread) => getUnreadCount(thread, marks[thread.id]) > 0);
  const unlistedCount = summary.count - sumUnread(summary.items);
  const unlistedReadCount = Object.entries(marks)
    .filter(([, mark]) => mark.mailbox === mailbox && mark.state !== 'counted')
    .filter(([threadId]) => !summary.items.some(({ id }) => id === threadId))
    .reduce((sum, [, mark]) => sum + mark.readCount, 0);
  return { items, count: sumUnread(items) + Math.max(0, unlistedCount - unlistedReadCount) };
}

/** A summary does not show whether it already reflects a confirmed mark for a thread that it does not list. */
export function isUnreadCountEstimated(summaries: Record<Mailbox, Top<Thread>>, marks: ReadMarks): boolean {
  return Object.values(marks).some(
    ({ state, mailbox }) =>
      state === 'confirmed' && summaries[mailbox].count > sumUnread(summaries[mailbox].items),
  );
}
