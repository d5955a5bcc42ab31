import type { AxiosResponse } from 'axios';
import { SECOND_MS } from '@/constants/durations';
import { ApiError } from '@/types/api-error.type';
import { errorResponseSchema } from '@/types/common.type';

const TEMPORARY_STATUSES = [408, 409, 429];
/** A gateway sends these with its own body; a captive portal never does. */
const BODY_INDEPENDENT_STATUSES = [410, 413, 415];

function readServerMessage(body: unknown): string | undefined {
  try {
    const isBinary = ArrayBuffer.isView(body) || body instanceof ArrayBuffer;
    return errorResponseSchema.parse(isBinary ? JSON.parse(new TextDecoder().decode(body)) : body).message;
  } catch {
    return undefined;
  }
}

/** An HTTP date is compared with the server's Date header, because the phone's clock may be wrong. */
function readRetryAfterMs({ headers }: AxiosResponse): number | undefined {
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * SECOND_MS
    : Date.parse(value) - Date.parse(String(headers.date));
  return delayMs > 0 ? delayMs : undefined;
}

/** Classifies a response whose status is not 2xx. */
export function createResponseError(response: AxiosResponse): ApiError {
  const { status } = response;
  const serverMessage = readServerMessage(response.data);
  if (status >= 500 || TEMPORARY_STATUSES.includes(status)) {
    return new ApiError('unavailable', { status, serverMessage, retryAfterMs: readRetryAfterMs(response) });
  }
  const isFromBackend = serverMessage !== undefined || BODY_INDEPENDENT_STATUSES.includes(status);
  return new ApiError(status >= 400 && isFromBackend ? 'refused' : 'unreachable', { status, serverMessage });
}
