import { Hono } from 'hono';
import { appointmentQuerySchema } from '@/contract/routes';
import { getItem } from '../domain/client-case';
import { createOverview } from '../domain/overview';
import { markProposalSeen } from '../domain/proposals';
import type { BackendEnv } from '../http/context';
import { parseInput } from '../http/input';
import { sendPage } from '../http/paging';

export const caseRoutes = new Hono<BackendEnv>();

caseRoutes.get('/overview', (context) =>
  context.json(createOverview(context.var.client, context.var.state.now())),
);

caseRoutes.get('/appointments', (context) => {
  const { from } = parseInput(appointmentQuerySchema, context.req.query());
  const appointments = context.var.client.appointments.filter(
    ({ startsAt }) => !from || Date.parse(startsAt) >= Date.parse(from),
  );
  return sendPage(context, appointments, { getTime: ({ startsAt }) => startsAt, isAscending: true });
});

caseRoutes.get('/appointments/:id', (context) =>
  context.json(getItem(context.var.client.appointments, context.req.param('id'))),
);

caseRoutes.get('/proposals', (context) => sendPage(context, context.var.client.proposals));

caseRoutes.get('/proposals/:id', (context) =>
  context.json(getItem(context.var.client.proposals, context.req.param('id'))),
);

caseRoutes.post('/proposals/:id/seen', (context) => {
  markProposalSeen(context.var.state, context.var.client, context.req.param('id'));
  return context.body(null, 204);
});

caseRoutes.get('/applications', (context) => sendPage(context, context.var.client.applications));

caseRoutes.get('/applications/:id', (context) =>
  context.json(getItem(context.var.client.applications, context.req.param('id'))),
);

caseRoutes.get('/upload-requests', (context) => sendPage(context, context.var.client.uploadRequests));

caseRoutes.get('/upload-requests/:id', (context) =>
  context.json(getItem(context.var.client.uploadRequests, context.req.param('id'))),
);
