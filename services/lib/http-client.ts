import { PAGE_SIZE, TRANSFER_STALL_TIMEOUT_MS } from '@/constants/limits';
import { ApiError } from '@/types/api-error.type';
import type { Page, Schema } from '@/types/common.type';
import type { ApiRequest, SendRequest } from './send-request';

const NO_CONTENT = 204;

/** A 2xx response of the wrong shape, such as a captive portal's page, rejects as 'unreachable'. */
export interface HttpClient {
  requestJson<Data>(request: ApiRequest, schema: Schema<Data>): Promise<Data>;
  requestNoContent(request: ApiRequest): Promise<void>;
  requestBytes(request: ApiRequest): Promise<Uint8Array>;
  /** Returns a client whose requests are also aborted by `signal`. */
  bindSignal(signal: AbortSignal): HttpClient;
}

export function createHttpClient(sendRequest: SendRequest): HttpClient {
  return {
    async requestJson(request, schema) {
      const { data, status } = await sendRequest(request);
      const result = schema.safeParse(data);
      if (!result.success) throw new ApiError('unreachable', { status });
      return result.data;
    },
    async requestNoContent(request) {
      const { status } = await sendRequest(request);
      if (status !== NO_CONTENT) throw new ApiError('unreachable', { status });
    },
    async requestBytes(request) {
      const { data, status, headers } = await sendRequest({
        ...request,
        isBinaryResponse: true,
        stallTimeoutMs: TRANSFER_STALL_TIMEOUT_MS,
      });
      if (String(headers['content-type']).startsWith('text/html'))
        throw new ApiError('unreachable', { status });
      return new Uint8Array(data);
    },
    bindSignal: (signal) => createHttpClient((request) => sendRequest({ ...request, signal })),
  };
}

export function getJson<Data>(http: HttpClient, path: string, schema: Schema<Data>): Promise<Data> {
  return http.requestJson({ method: 'GET', path }, schema);
}

export function getPage<Item>(
  http: HttpClient,
  path: string,
  schema: Schema<Page<Item>>,
  query: ApiRequest['query'],
): Promise<Page<Item>> {
  return http.requestJson({ method: 'GET', path, query: { ...query, limit: PAGE_SIZE } }, schema);
}

/** For short lists from which duties and reminders are derived, where a missing page would hide one. */
export async function getAllPages<Item>(
  http: HttpClient,
  path: string,
  schema: Schema<Page<Item>>,
  query?: ApiRequest['query'],
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await getPage(http, path, schema, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** A template tag that percent-encodes each interpolated id. */
export function encodePath(segments: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(segments, ...ids.map(encodeURIComponent));
}
