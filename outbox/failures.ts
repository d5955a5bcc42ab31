import { SECOND_MS } from '@/constants/durations';
import { MAX_RETRY_DELAY_MS, OUTBOX_EXPIRY_MS } from '@/constants/limits';
import { MissingFileError } from '@/store/file-store';
import { ApiError, isRefusal } from '@/types/api-error.type';
import type { Delivery, Refusal } from '@/types/outbox.type';

const REASON_BY_STATUS: Record<number, Refusal['reason']> = { 413: 'tooLarge', 415: 'wrongType' };

/** These judge the content, so no earlier attempt with the same key can have succeeded. */
const CONCLUSIVE_STATUSES = [413, 415, 422];

export type DelayCause = 'connection' | 'service' | 'storage';

/** Returns the delivery's new state if `error` is permanent, or null if the request should be retried. */
export function getPermanentFailure(error: unknown, wasUnconfirmed: boolean): Partial<Delivery> | null {
  if (error instanceof MissingFileError) {
    return { refusal: { reason: 'fileMissing' }, isUnconfirmed: wasUnconfirmed };
  }
  if (!isRefusal(error)) return null;
  const { status = 0, serverMessage } = error.details;
  return {
    refusal: { reason: REASON_BY_STATUS[status] ?? 'refused', message: serverMessage },
    isUnconfirmed: wasUnconfirmed && !CONCLUSIVE_STATUSES.includes(status),
  };
}

export function getDelayCause(error: unknown): DelayCause {
  if (!(error instanceof ApiError)) return 'storage';
  return error.kind === 'unreachable' ? 'connection' : 'service';
}

/** Returns 0 when the server named no delay. The cap keeps the value within the range of a timer. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? Math.min(error.details.retryAfterMs ?? 0, OUTBOX_EXPIRY_MS) : 0;
}

/** Exponential, with jitter so that phones do not return in step after an outage. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
