import { getEntryStatus, isSent, resolveThreadId } from '@/rules/outbox-status';
import type { Acknowledgement, Delivery, OutboxEntry, OutboxFile } from '@/types/outbox.type';

/** One request: the upload of `file`, or without it the post of `entry`. */
export interface Task {
  entry: OutboxEntry;
  delivery: Delivery;
  file?: OutboxFile;
}

export interface TaskContext {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export type ExecuteTask = (task: Task, context: TaskContext) => Promise<Acknowledgement>;

function createPostTask(entry: OutboxEntry, entries: OutboxEntry[]): Task | null {
  const { payload } = entry;
  if (getEntryStatus(entry) !== 'waiting' || entry.files.some((file) => !file.acknowledgement)) return null;
  if (payload.kind !== 'reply') return { entry, delivery: entry };

  const threadId = resolveThreadId(payload.threadId, entries);
  // A failed reply needs the user, so it does not hold back the later ones.
  const hasWaitingPredecessor = entries.some(
    (other) =>
      other.sequence < entry.sequence &&
      other.payload.kind === 'reply' &&
      getEntryStatus(other) === 'waiting' &&
      resolveThreadId(other.payload.threadId, entries) === threadId,
  );
  if (threadId === null || hasWaitingPredecessor) return null;
  return { entry: { ...entry, payload: { ...payload, threadId } }, delivery: entry };
}

/** Lists the requests whose preconditions hold, oldest first. A reply's task carries the server's thread id. */
export function listReadyTasks(entries: OutboxEntry[]): Task[] {
  return entries
    .filter((entry) => !isSent(entry) && entry.pauseReason === null)
    .flatMap(
      (entry) =>
        createPostTask(entry, entries) ??
        entry.files
          .filter((file) => !file.acknowledgement && !file.refusal)
          .map((file) => ({ entry, delivery: file, file })),
    );
}
