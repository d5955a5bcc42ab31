import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Next } from 'hono';
import { z } from 'zod/v3';
import { ROUTE_NAMES } from '@/contract/routes';
import { countSchema } from '@/types/common.type';
import { uploadFieldsSchema } from '@/types/document.type';
import type { BackendState } from '../state';
import type { BackendContext } from './context';

/** The target of a pdfUrl. The contract leaves its path to the backend. */
export const PDF_ROUTE = 'GET /official-files/{id}/pdf';

export const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><html lang="en"><title>Guest Wi-Fi</title><h1>Accept the terms to go online</h1></html>';

const BODYLESS_STATUSES = [204, 205, 304];

export const failureSchema = z
  .object({
    route: z.enum(['*', ...ROUTE_NAMES, PDF_ROUTE]),
    mode: z.enum([
      'status',
      'noAnswer',
      'dropRequest',
      'dropReply',
      'statusAfterCommit',
      'holdReply',
      'html',
      'redirect',
      'truncatedJson',
    ]),
    status: z
      .number()
      .int()
      .min(200)
      .max(599)
      .refine((status) => !BODYLESS_STATUSES.includes(status), 'Expected a status that allows a body')
      .optional(),
    message: z.string().default('The service is not available at the moment.'),
    retryAfterSeconds: countSchema.optional(),
    count: countSchema.min(1).optional(),
    skip: countSchema.default(0),
    fileName: z.string().min(1).optional(),
  })
  .strict();
export type Failure = z.infer<typeof failureSchema>;

const COMMITTING_MODES: Failure['mode'][] = ['dropReply', 'statusAfterCommit', 'holdReply', 'truncatedJson'];
const SUSPENDING_MODES: Failure['mode'][] = ['noAnswer', 'holdReply'];

export function clearFailures(state: BackendState): void {
  state.failures = [];
  for (const resumeRequest of state.resumeCallbacks.splice(0)) resumeRequest();
}

function waitUntilCleared(state: BackendState): Promise<void> {
  return new Promise((resolve) => state.resumeCallbacks.push(resolve));
}

function matchesRequest(failure: Failure, context: BackendContext): boolean {
  if (failure.route !== '*' && failure.route !== context.var.route) return false;
  if (failure.fileName === undefined) return true;
  return failure.fileName === uploadFieldsSchema.safeParse(context.var.body).data?.fileName;
}

/** Returns the oldest failure that applies, and decrements `skip` or `count`. */
function consumeFailure(context: BackendContext): Failure | undefined {
  const { state } = context.var;
  for (const failure of state.failures) {
    if (!matchesRequest(failure, context)) continue;
    if (failure.skip > 0) {
      failure.skip -= 1;
      continue;
    }
    if (failure.count !== undefined) failure.count -= 1;
    state.failures = state.failures.filter(({ count }) => count !== 0);
    return failure;
  }
  return undefined;
}

/** Sends headers first: Chromium silently repeats a request whose reused socket closes before any byte. */
function dropConnection(context: BackendContext): Response {
  const { outgoing } = context.env;
  outgoing.writeHead(200, { ...Object.fromEntries(context.res.headers), 'content-length': 1 });
  outgoing.flushHeaders();
  outgoing.socket?.end();
  return RESPONSE_ALREADY_SENT;
}

function createErrorResponse(failure: Failure, defaultStatus: number): Response {
  const response = Response.json({ message: failure.message }, { status: failure.status ?? defaultStatus });
  if (failure.retryAfterSeconds !== undefined) {
    response.headers.set('Retry-After', String(failure.retryAfterSeconds));
  }
  return response;
}

async function truncateResponse(response: Response): Promise<Response> {
  const text = (await response.text()) || '{}';
  return new Response(text.slice(0, text.length / 2), { headers: { 'Content-Type': 'application/json' } });
}

async function createFailureResponse(context: BackendContext, failure: Failure): Promise<Response> {
  switch (failure.mode) {
    case 'status':
      return createErrorResponse(failure, 503);
    case 'statusAfterCommit':
      return createErrorResponse(failure, 504);
    case 'noAnswer':
    case 'dropRequest':
    case 'dropReply':
      return dropConnection(context);
    case 'holdReply':
      return context.res;
    case 'html':
      return new Response(CAPTIVE_PORTAL_PAGE, {
        status: failure.status ?? 200,
        headers: { 'Content-Type': 'text/html; charset=UTF-8' },
      });
    case 'redirect':
      return context.redirect('/dev/captive-portal');
    case 'truncatedJson':
      return truncateResponse(context.res);
  }
}

export async function injectFailure(context: BackendContext, next: Next): Promise<void> {
  const failure = consumeFailure(context);
  if (!failure) return next();

  // Subscribes before the handler runs, because the failures can be cleared in the meantime.
  const suspension = SUSPENDING_MODES.includes(failure.mode) ? waitUntilCleared(context.var.state) : null;
  if (COMMITTING_MODES.includes(failure.mode)) await next();
  await Promise.all([suspension, context.var.delay]);
  context.res = await createFailureResponse(context, failure);
}
