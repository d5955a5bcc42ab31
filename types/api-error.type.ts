/**
 * - unreachable: no response, or one that is not the backend's. The outcome is unknown.
 * - unavailable: a temporary failure of the service. The outcome is unknown.
 * - refused: the backend rejected the request.
 */
export type ApiErrorKind = 'unreachable' | 'unavailable' | 'refused';

interface ApiErrorDetails {
  status?: number;
  /** Plain text for the user, as the backend sent it. */
  serverMessage?: string;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly details: ApiErrorDetails;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`Request failed: kind=${kind}, status=${details.status ?? 'none'}`);
    this.kind = kind;
    this.details = details;
  }
}

/** With no `statuses`, matches every refusal. */
export function isRefusal(error: unknown, ...statuses: number[]): error is ApiError {
  if (!(error instanceof ApiError) || error.kind !== 'refused') return false;
  return statuses.length === 0 || statuses.some((status) => status === error.details.status);
}
