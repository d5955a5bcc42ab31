import type { Next } from 'hono';
import { formatIssues } from '@/contract/format-issues';
import type { Schema } from '@/types/common.type';
import { ApiError } from '../domain/api-error';
import type { BackendContext } from './context';

export function parseInput<Output>(schema: Schema<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(400, 'invalidInput', formatIssues(result.error));
  return result.data;
}

async function readMultipartBody(context: BackendContext): Promise<void> {
  const parts = await context.req.parseBody();
  const textFields = Object.entries(parts).filter(([, value]) => typeof value === 'string');
  context.set('body', Object.fromEntries(textFields));
  if (typeof parts.file === 'object') context.set('file', Buffer.from(await parts.file.arrayBuffer()));
}

/** Reads the body before the handler, because the request log and the failure switch need it too. */
export async function readBody(context: BackendContext, next: Next): Promise<void> {
  const isMultipart = context.req.header('Content-Type')?.startsWith('multipart/form-data');
  try {
    if (isMultipart) await readMultipartBody(context);
    else if (context.req.method !== 'GET') context.set('body', await context.req.json());
  } catch {
    // An absent or malformed body stays undefined; a route that requires one answers 400.
  }
  await next();
}
