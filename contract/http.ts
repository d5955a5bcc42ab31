import assert from 'node:assert/strict';
import { REQUEST_TIMEOUT_MS, TRANSFER_STALL_TIMEOUT_MS } from '@/constants/limits';
import { errorResponseSchema, type Schema } from '@/types/common.type';
import { formatIssues } from './format-issues';

export interface HttpResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
}

export async function fetchResponse(url: string, init: RequestInit = {}): Promise<HttpResponse> {
  const timeoutMs = init.body instanceof FormData ? TRANSFER_STALL_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    // Following a redirect could send the password to another host.
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      headers: response.headers,
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  } catch (error) {
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`no complete response (${cause?.message || message})`, { cause: error });
  }
}

function decodeJson(response: HttpResponse): unknown {
  try {
    return JSON.parse(response.bytes.toString());
  } catch {
    return undefined;
  }
}

function describeStatus(response: HttpResponse): string {
  if (response.status >= 300 && response.status < 400) return `${response.status} (a redirect)`;
  const message = errorResponseSchema.safeParse(decodeJson(response)).data?.message;
  return message ? `${response.status} ${JSON.stringify(message)}` : String(response.status);
}

export function parseResponse<Output>(response: HttpResponse, schema: Schema<Output>): Output {
  const json = decodeJson(response);
  assert(
    json !== undefined,
    `the body is not valid JSON (Content-Type: ${response.headers.get('Content-Type')})`,
  );
  const result = schema.safeParse(json);
  if (!result.success) throw new Error(formatIssues(result.error));
  return result.data;
}

export function assertSuccess(response: HttpResponse): void {
  assert(
    response.status >= 200 && response.status < 300,
    `expected 2xx, received ${describeStatus(response)}`,
  );
}

export function assertError(response: HttpResponse, expectedStatus: number): void {
  assert(
    response.status === expectedStatus,
    `expected ${expectedStatus}, received ${describeStatus(response)}`,
  );
  parseResponse(response, errorResponseSchema);
}

export function assertHeaders({ headers }: HttpResponse): void {
  const cacheControl = headers.get('Cache-Control');
  assert(cacheControl?.includes('no-store'), `Cache-Control is ${cacheControl ?? 'absent'}`);
  assert(!headers.has('Set-Cookie'), 'Set-Cookie is present');
}
