import type { Next } from 'hono';
import { getClient } from '../domain/client-case';
import { createSessionError, type ServerSession } from '../domain/sessions';
import type { BackendContext } from './context';

export function findSession(context: BackendContext): ServerSession | undefined {
  const { state } = context.var;
  const authorization = context.req.header('Authorization');
  return state.sessions.find(
    (session) => authorization === `Bearer ${session.accessToken}` && state.now() < session.expiresAtMs,
  );
}

export async function requireSession(context: BackendContext, next: Next): Promise<void> {
  const session = findSession(context);
  if (!session) throw createSessionError();
  context.set('session', session);
  context.set('client', getClient(context.var.state, session.clientId));
  await next();
}
