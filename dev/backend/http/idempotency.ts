import type { Next } from 'hono';
import { ApiError } from '../domain/api-error';
import type { BackendContext } from './context';

export interface IdempotencyRecord {
  path: string;
  /** Undefined while the first request is running; empty for a 204. */
  responseBody?: string;
}

function replayResponse(context: BackendContext, record: IdempotencyRecord): Response {
  if (record.path !== context.req.path) {
    throw new ApiError(422, 'idempotencyKeyReused', `Idempotency-Key was already used for ${record.path}.`);
  }
  if (record.responseBody === undefined) {
    throw new ApiError(409, 'requestInProgress', 'We are still processing this. Please wait a moment.');
  }
  if (record.responseBody === '') return context.body(null, 204);
  return context.body(record.responseBody, 200, { 'Content-Type': 'application/json' });
}

export async function enforceIdempotency(context: BackendContext, next: Next): Promise<Response | void> {
  const key = context.req.header('Idempotency-Key');
  if (!key) throw new ApiError(400, 'idempotencyKeyMissing', 'The Idempotency-Key header is required.');

  const records = context.var.state.idempotencyRecords;
  // Feedback has no session.
  const scopedKey = `${context.var.session?.clientId ?? 'anonymous'} ${key}`;
  const existingRecord = records.get(scopedKey);
  if (existingRecord) return replayResponse(context, existingRecord);

  const record: IdempotencyRecord = { path: context.req.path };
  records.set(scopedKey, record);
  context.set('clientRef', key);
  // The delay counts as processing time, so a repeat within it gets 409.
  await context.var.delay;
  await next();
  if (context.res.ok) record.responseBody = await context.res.clone().text();
  else records.delete(scopedKey);
}
