import { setTimeout } from 'node:timers/promises';
import type { Next } from 'hono';
import { MINUTE_MS } from '@/constants/durations';
import { countSchema } from '@/types/common.type';
import type { BackendContext } from './context';

export const delayMsSchema = countSchema.max(10 * MINUTE_MS);

export async function delayResponse(context: BackendContext, next: Next): Promise<void> {
  const { delayMs } = context.var.state;
  // An unreferenced timer does not keep the process alive after close().
  const delay = delayMs > 0 ? setTimeout(delayMs, undefined, { ref: false }) : Promise.resolve();
  context.set('delay', delay);
  await next();
  await delay;
}
