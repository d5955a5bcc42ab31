import { createStore, type StoreApi } from 'zustand/vanilla';
import { OUTBOX_EXPIRY_MS, OUTBOX_POLL_INTERVAL_MS } from '@/constants/limits';
import type { Clock } from '@/ports/system.port';
import { isSent } from '@/rules/outbox-status';
import { hasElapsed } from '@/rules/time';
import type { Lifetime } from '@/store/lifetime';
import { tryWrite } from '@/store/records';
import { ApiError } from '@/types/api-error.type';
import type { OutboxEntry, Payload } from '@/types/outbox.type';
import type { EntryStore } from './entry-store';
import {
  computeBackoffMs,
  getDelayCause,
  getPermanentFailure,
  getRetryAfterMs,
  type DelayCause,
} from './failures';
import { listReadyTasks, type ExecuteTask, type Task } from './tasks';

export interface DispatcherDependencies {
  clock: Clock;
  lifetime: Lifetime;
  checkOnline(): Promise<boolean>;
  executeTask: ExecuteTask;
  /** Fires when the last request of an entry succeeds, even if the entry was discarded meanwhile. */
  onDelivered?(payload: Payload): void;
}

/** Transient state for display, by idempotency key. */
export type Activity = Record<string, { progress?: number; delayCause?: DelayCause } | undefined>;

export interface Dispatcher {
  activity: StoreApi<Activity>;
  /** Starts every request that is ready and not backing off. */
  dispatchTasks(): void;
  /** Like `dispatchTasks`, but first ends every backoff that the server did not demand. */
  flushTasks(): void;
  abortUploads(entryId: string): void;
}

interface Backoff {
  startedAt: number;
  /** How long a flush leaves the backoff in force. */
  minimumMs: number;
  cancelTimer(): void;
}

export function createDispatcher(entries: EntryStore, dependencies: DispatcherDependencies): Dispatcher {
  const { clock, lifetime, checkOnline, executeTask, onDelivered } = dependencies;
  const activity = createStore<Activity>(() => ({}));
  const running = new Map<string, { task: Task; controller: AbortController }>();
  const backoffs = new Map<string, Backoff>();
  const failureCounts = new Map<string, number>();
  let cancelPollTimer = (): void => {};

  const isExpired = (entry: OutboxEntry): boolean =>
    hasElapsed(entry.queuedAt, OUTBOX_EXPIRY_MS, clock.now());
  const listTasks = (): Task[] =>
    listReadyTasks(entries.listEntries()).filter(({ entry }) => !isExpired(entry));

  function dispatchTasks(): void {
    cancelPollTimer();
    if (lifetime.signal.aborted) return;
    const activeEntries = entries.listEntries().filter((entry) => !isSent(entry) && !entry.pauseReason);
    for (const entry of activeEntries.filter(isExpired)) {
      tryWrite(() => entries.saveEntry({ ...entry, pauseReason: 'expired' }));
    }
    for (const task of listTasks()) {
      const key = task.delivery.idempotencyKey;
      // Uploads run one at a time, to bound memory. Posts never wait for them.
      const isUploadBlocked = task.file && [...running.values()].some((other) => other.task.file);
      if (!running.has(key) && !backoffs.has(key) && !isUploadBlocked) void runTask(task);
    }
    // Expiry must also run while a request hangs or a long Retry-After is in force.
    if (activeEntries.length > 0) cancelPollTimer = clock.setTimeout(flushTasks, OUTBOX_POLL_INTERVAL_MS);
  }

  async function runTask(task: Task): Promise<void> {
    const key = task.delivery.idempotencyKey;
    const controller = new AbortController();
    running.set(key, { task, controller });
    try {
      await attemptTask(key, controller.signal);
      activity.setState({ [key]: undefined });
    } catch (error) {
      const failure = getPermanentFailure(error, task.delivery.isUnconfirmed);
      const isRecorded = failure !== null && tryWrite(() => entries.updateDelivery(key, failure));
      activity.setState({ [key]: isRecorded ? undefined : { delayCause: getDelayCause(error) } });
      if (!isRecorded && !lifetime.signal.aborted) startBackoff(key, getRetryAfterMs(error));
    }
    running.delete(key);
    dispatchTasks();
  }

  async function attemptTask(key: string, signal: AbortSignal): Promise<void> {
    // Not trying while offline keeps the entry certainly unsent, and therefore editable.
    if (!(await checkOnline())) throw new ApiError('unreachable');
    // The entry may have been edited, discarded or expired during the check.
    const task = listTasks().find(({ delivery }) => delivery.idempotencyKey === key);
    if (!task || lifetime.signal.aborted) return;

    if (!task.delivery.isUnconfirmed) entries.updateDelivery(key, { isUnconfirmed: true });
    const onProgress = (progress: number): void => activity.setState({ [key]: { progress } });
    const acknowledgement = await executeTask(task, { signal, onProgress });
    entries.updateDelivery(key, { acknowledgement, isUnconfirmed: false });

    const entry = entries.findDelivery(key)?.entry;
    if (!entry || isSent(entry)) onDelivered?.(task.entry.payload);
  }

  function startBackoff(key: string, retryAfterMs: number): void {
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    const endBackoff = (): void => {
      backoffs.delete(key);
      dispatchTasks();
    };
    const delayMs = retryAfterMs + computeBackoffMs(failureCount);
    const cancelTimer = clock.setTimeout(endBackoff, delayMs);
    backoffs.set(key, { startedAt: clock.now(), minimumMs: retryAfterMs > 0 ? delayMs : 0, cancelTimer });
  }

  function flushTasks(): void {
    for (const [key, backoff] of backoffs) {
      if (!hasElapsed(backoff.startedAt, backoff.minimumMs, clock.now())) continue;
      backoff.cancelTimer();
      backoffs.delete(key);
    }
    dispatchTasks();
  }

  lifetime.addCleanup(() => {
    cancelPollTimer();
    backoffs.forEach((backoff) => backoff.cancelTimer());
  });

  return {
    activity,
    dispatchTasks,
    flushTasks,
    abortUploads(entryId) {
      for (const { task, controller } of running.values()) {
        if (task.file && task.entry.id === entryId) controller.abort();
      }
    },
  };
}
