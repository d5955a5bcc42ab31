import { Hono } from 'hono';
import { feedbackSchema } from '@/types/feedback.type';
import { pushRegistrationSchema } from '@/types/push.type';
import { refreshTokenRequestSchema, signInRequestSchema } from '@/types/session.type';
import { registerPush } from '../domain/pushes';
import { refreshSession, signIn, signOut } from '../domain/sessions';
import type { BackendEnv } from '../http/context';
import { parseInput } from '../http/input';

export const accountRoutes = new Hono<BackendEnv>();

accountRoutes.post('/auth/sign-in', (context) => {
  const { state, body } = context.var;
  return context.json(signIn(state, parseInput(signInRequestSchema, body)));
});

accountRoutes.post('/auth/refresh', (context) => {
  const { state, body } = context.var;
  return context.json(refreshSession(state, parseInput(refreshTokenRequestSchema, body).refreshToken));
});

accountRoutes.post('/auth/sign-out', (context) => {
  const { state, body } = context.var;
  signOut(state, parseInput(refreshTokenRequestSchema, body).refreshToken);
  return context.body(null, 204);
});

accountRoutes.get('/profile', (context) => context.json(context.var.client.profile));

accountRoutes.put('/push-registration', (context) => {
  const { state, session, body } = context.var;
  registerPush(state, session, parseInput(pushRegistrationSchema, body));
  return context.body(null, 204);
});

accountRoutes.post('/feedback', (context) => {
  const { state, body } = context.var;
  state.feedback.push(parseInput(feedbackSchema, body));
  return context.body(null, 204);
});

accountRoutes.get('/service-status', (context) => context.json(context.var.state.serviceStatus));
