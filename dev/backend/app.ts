import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { DAY_MS, SECOND_MS } from '@/constants/durations';
import { deskRoutes } from '../desk/routes';
import { ApiError } from './domain/api-error';
import type { BackendContext, BackendEnv } from './http/context';
import { readBody } from './http/input';
import { apiRoutes } from './routes/api';
import { clientControls } from './routes/client-controls';
import { serverControls } from './routes/server-controls';
import type { BackendState } from './state';

function handleUnknownRoute(context: BackendContext): Response {
  const message = `No route matches ${context.req.method} ${context.req.path}.`;
  return context.json({ message, code: 'unknownRoute' }, 404);
}

function handleError(error: Error, context: BackendContext): Response {
  if (error instanceof ApiError)
    return context.json({ message: error.message, code: error.code }, error.status);
  console.error(error);
  return context.json({ message: 'Something went wrong on our side.', code: 'internalError' }, 500);
}

export function createApp(state: BackendState): Hono<BackendEnv> {
  const app = new Hono<BackendEnv>();
  app.use(cors({ maxAge: DAY_MS / SECOND_MS, exposeHeaders: ['Retry-After', 'Content-Disposition'] }));
  app.use((context, next) => {
    context.set('state', state);
    context.header('Cache-Control', 'no-store');
    context.header('X-Content-Type-Options', 'nosniff');
    return next();
  });

  // These routes precede the middleware of apiRoutes, so they are never logged, delayed or failed.
  app.get('/', (context) => context.redirect('/dev/desk'));
  app.use('/dev/*', readBody);
  app.route('/dev/clients/:clientId', clientControls);
  app.route('/dev/desk', deskRoutes);
  app.route('/dev', serverControls);
  app.all('/dev/*', handleUnknownRoute);

  app.route('/', apiRoutes);
  app.notFound(handleUnknownRoute);
  app.onError(handleError);
  return app;
}
