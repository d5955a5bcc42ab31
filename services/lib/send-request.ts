import { create as createAxios, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { LocalFile } from '@/ports/common.port';
import { ApiError } from '@/types/api-error.type';
import { createResponseError } from './responses';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  /** Replaces the backend's address. */
  origin?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  multipart?: { fields: Record<string, string>; file: LocalFile };
  isBinaryResponse?: boolean;
  idempotencyKey?: string;
  headers?: Record<string, string>;
  /** The request is aborted after this long without progress in either direction. */
  stallTimeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
}

/** Resolves to a 2xx response and rejects with ApiError. */
export type SendRequest = (request: ApiRequest) => Promise<AxiosResponse>;

export function createRequestSender(
  { transport, clock }: Ports,
  backendUrl: string,
  lifetimeSignal?: AbortSignal,
): SendRequest {
  const axios = createAxios({
    adapter: transport.adapter,
    allowAbsoluteUrls: false,
    withCredentials: false,
    validateStatus: null,
    // Keeps responses out of the OS's plaintext HTTP cache.
    headers: { 'Cache-Control': 'no-store' },
  });

  return async (request) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const signals = [lifetimeSignal, request.signal];
    let cancelStallTimer = (): void => {};

    function restartStallTimer(): void {
      cancelStallTimer();
      if (controller.signal.aborted) return;
      cancelStallTimer = clock.setTimeout(abortRequest, request.stallTimeoutMs ?? REQUEST_TIMEOUT_MS);
    }

    signals.forEach((signal) => signal?.addEventListener('abort', abortRequest));
    if (signals.some((signal) => signal?.aborted)) abortRequest();
    restartStallTimer();

    let response: AxiosResponse;
    try {
      const { multipart } = request;
      response = await axios.request({
        method: request.method,
        baseURL: request.origin ?? backendUrl,
        url: request.path,
        params: request.query,
        data: multipart
          ? await transport.createMultipartBody(multipart.fields, multipart.file)
          : request.body,
        headers: { 'Idempotency-Key': request.idempotencyKey, ...request.headers },
        responseType: request.isBinaryResponse ? 'arraybuffer' : undefined,
        signal: controller.signal,
        onDownloadProgress: restartStallTimer,
        onUploadProgress:
          multipart &&
          (({ progress }) => {
            restartStallTimer();
            request.onUploadProgress?.(progress ?? 0);
          }),
      });
    } catch {
      // The AxiosError is dropped because it holds the token and the request body.
      throw new ApiError('unreachable');
    } finally {
      // Also stops a throttled progress event from restarting the timer.
      abortRequest();
      cancelStallTimer();
      signals.forEach((signal) => signal?.removeEventListener('abort', abortRequest));
    }
    if (response.status < 200 || response.status >= 300) throw createResponseError(response);
    return response;
  };
}
