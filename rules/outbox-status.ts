import type { OutboxEntry } from '@/types/outbox.type';

export type EntryStatus = 'waiting' | 'failed' | 'sent';

export function isSent(entry: OutboxEntry): boolean {
  return entry.payload.kind === 'submission'
    ? entry.files.every((file) => file.acknowledgement !== null)
    : entry.acknowledgement !== null;
}

export function getEntryStatus(entry: OutboxEntry): EntryStatus {
  if (isSent(entry)) return 'sent';
  const isRefused = [entry, ...entry.files].some((delivery) => delivery.refusal !== null);
  return isRefused || entry.pauseReason !== null ? 'failed' : 'waiting';
}

/** The files of a message or report do not count: the server holds them back until their parent arrives. */
export function mayHaveArrived(entry: OutboxEntry): boolean {
  const deliveries = entry.payload.kind === 'submission' ? entry.files : [entry];
  return deliveries.some((delivery) => delivery.isUnconfirmed || delivery.acknowledgement !== null);
}

/** An edit gets a new idempotency key, so it would duplicate an entry that has arrived. */
export function isEditable(entry: OutboxEntry): boolean {
  return entry.payload.kind !== 'feedback' && !mayHaveArrived(entry);
}

export function canRemoveFile({ payload, files }: OutboxEntry): boolean {
  const requiresFile =
    payload.kind === 'submission' || (payload.kind === 'changeReport' && payload.type === 'sickNote');
  return !requiresFile || files.length > 1;
}

/** Returns the server's id for `threadId`, or null while the entry that creates the thread is unsent. */
export function resolveThreadId(threadId: string, entries: OutboxEntry[]): string | null {
  const creatingEntry = entries.find((entry) => entry.id === threadId);
  return creatingEntry ? (creatingEntry.acknowledgement?.serverId ?? null) : threadId;
}
