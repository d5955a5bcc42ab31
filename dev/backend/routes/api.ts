import { Hono, type MiddlewareHandler } from 'hono';
import { getRoute, ROUTE_NAMES } from '@/contract/routes';
import { requireSession } from '../http/authentication';
import type { BackendEnv } from '../http/context';
import { delayResponse } from '../http/delay';
import { injectFailure, PDF_ROUTE } from '../http/failures';
import { enforceIdempotency } from '../http/idempotency';
import { readBody } from '../http/input';
import { logRequest } from '../http/request-log';
import { accountRoutes } from './account';
import { caseRoutes } from './case';
import { documentRoutes } from './documents';
import { mailRoutes } from './mail';

const contractRoutes = ROUTE_NAMES.map((name) => {
  const route = getRoute(name);
  return { ...route, name, pattern: route.path.replace('{id}', ':id') };
});

function setRouteName(name: string): MiddlewareHandler<BackendEnv> {
  return (context, next) => {
    context.set('route', name);
    return next();
  };
}

export const apiRoutes = new Hono<BackendEnv>();

for (const { method, pattern, name } of contractRoutes) apiRoutes.on(method, pattern, setRouteName(name));
apiRoutes.get('/official-files/:id/pdf', setRouteName(PDF_ROUTE));

apiRoutes.use(readBody, logRequest, delayResponse, injectFailure);

for (const { method, pattern, isPublic, hasIdempotencyKey } of contractRoutes) {
  if (!isPublic) apiRoutes.on(method, pattern, requireSession);
  if (hasIdempotencyKey) apiRoutes.on(method, pattern, enforceIdempotency);
}

for (const routes of [accountRoutes, mailRoutes, caseRoutes, documentRoutes]) apiRoutes.route('/', routes);
