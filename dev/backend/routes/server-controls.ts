import { Hono } from 'hono';
import { z } from 'zod/v3';
import { serviceStatusSchema } from '@/types/service-status.type';
import { listPushes } from '../domain/pushes';
import type { BackendEnv } from '../http/context';
import { delayMsSchema } from '../http/delay';
import { CAPTIVE_PORTAL_PAGE, clearFailures, failureSchema } from '../http/failures';
import { parseInput } from '../http/input';
import { resetState } from '../state';

const delayInputSchema = z.strictObject({ delayMs: delayMsSchema });
const pushQuerySchema = z.object({ token: z.string().min(1), after: z.coerce.number().int().default(0) });

export const serverControls = new Hono<BackendEnv>();

serverControls.post('/reset', (context) => {
  resetState(context.var.state);
  return context.body(null, 204);
});

serverControls.put('/delay', (context) => {
  const { state, body } = context.var;
  state.delayMs = parseInput(delayInputSchema, body).delayMs;
  return context.json({ delayMs: state.delayMs });
});

serverControls.post('/failures', (context) => {
  const failure = parseInput(failureSchema, context.var.body);
  context.var.state.failures.push(failure);
  return context.json(failure);
});

serverControls.delete('/failures', (context) => {
  clearFailures(context.var.state);
  return context.body(null, 204);
});

serverControls.all('/captive-portal', (context) => context.html(CAPTIVE_PORTAL_PAGE));

serverControls.get('/requests', (context) => context.json({ items: context.var.state.requests }));

serverControls.delete('/requests', (context) => {
  context.var.state.requests = [];
  return context.body(null, 204);
});

serverControls.put('/service-status', (context) => {
  const { state, body } = context.var;
  state.serviceStatus = parseInput(serviceStatusSchema.strict(), body);
  return context.json(state.serviceStatus);
});

serverControls.get('/feedback', (context) => context.json({ items: context.var.state.feedback }));

serverControls.get('/pushes', (context) => {
  const { token, after } = parseInput(pushQuerySchema, context.req.query());
  return context.json({ items: listPushes(context.var.state, token, after) });
});
