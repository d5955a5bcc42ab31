import type { Next } from 'hono';
import { findSession } from './authentication';
import type { BackendContext } from './context';

const MAX_REQUEST_COUNT = 2000;

export interface LoggedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  route?: string;
  headers: Record<string, string>;
  body?: unknown;
  clientId?: string;
  /** Null while the response is pending, and after a dropped connection. */
  status: number | null;
  responseBytes: number;
}

function redactPassword(body: unknown): unknown {
  const hasPassword = typeof body === 'object' && body !== null && 'password' in body;
  return hasPassword ? { ...body, password: '[redacted]' } : body;
}

export async function logRequest(context: BackendContext, next: Next): Promise<void> {
  const { state, route, body } = context.var;
  const { pathname, search } = new URL(context.req.url);
  const entry: LoggedRequest = {
    method: context.req.method,
    path: pathname + search,
    route,
    headers: context.req.header(),
    body: redactPassword(body),
    clientId: findSession(context)?.clientId,
    status: null,
    responseBytes: 0,
  };
  state.requests.push(entry);
  if (state.requests.length > MAX_REQUEST_COUNT) state.requests.shift();

  await next();
  const wasDropped = context.env.outgoing.headersSent;
  if (wasDropped) return;
  entry.responseBytes = (await context.res.clone().arrayBuffer()).byteLength;
  entry.status = context.res.status;
}
