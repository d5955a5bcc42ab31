import { Hono } from 'hono';
import { updateApplication } from '../domain/applications';
import { bookAppointment, updateAppointment } from '../domain/appointments';
import { getClient, getItem } from '../domain/client-case';
import {
  agencyMessageInputSchema,
  applicationUpdateSchema,
  appointmentInputSchema,
  appointmentUpdateSchema,
  consentInputSchema,
  officialFileInputSchema,
  proposalInputSchema,
  pushInputSchema,
  uploadRequestInputSchema,
} from '../domain/control-inputs';
import { closeThread, sendAgencyMessage } from '../domain/mail';
import { issueOfficialFile, setConsent } from '../domain/official-files';
import { sendProposal } from '../domain/proposals';
import { emitPush, listSubscriptions } from '../domain/pushes';
import { expireAccessTokens, revokeSessions } from '../domain/sessions';
import { requestUpload, withdrawUploadRequest } from '../domain/upload-requests';
import { generateCase, generationInputSchema } from '../fixtures/generate-case';
import type { BackendEnv } from '../http/context';
import { parseInput } from '../http/input';
import { sendFile } from '../http/send-file';

export const clientControls = new Hono<BackendEnv>();

clientControls.use((context, next) => {
  context.set('client', getClient(context.var.state, context.req.param('clientId')));
  return next();
});

clientControls.get('/', (context) => {
  const { state, client } = context.var;
  return context.json({
    ...client,
    documents: client.documents.map(({ bytes, ...metadata }) => metadata),
    pushRegistrations: listSubscriptions(state, client).map(({ registration }) => registration),
  });
});

clientControls.get('/documents/:id/content', (context) =>
  sendFile(context, getItem(context.var.client.documents, context.req.param('id'))),
);

clientControls.post('/messages', (context) => {
  const { state, client, body } = context.var;
  return context.json(sendAgencyMessage(state, client, parseInput(agencyMessageInputSchema, body)));
});

clientControls.post('/threads/:id/close', (context) =>
  context.json(closeThread(context.var.client, context.req.param('id'))),
);

clientControls.post('/upload-requests', (context) => {
  const { state, client, body } = context.var;
  return context.json(requestUpload(state, client, parseInput(uploadRequestInputSchema, body)));
});

clientControls.delete('/upload-requests/:id', (context) =>
  context.json(withdrawUploadRequest(context.var.state, context.var.client, context.req.param('id'))),
);

clientControls.post('/appointments', (context) => {
  const { state, client, body } = context.var;
  return context.json(bookAppointment(state, client, parseInput(appointmentInputSchema, body)));
});

clientControls.patch('/appointments/:id', (context) => {
  const { state, client, body } = context.var;
  const update = parseInput(appointmentUpdateSchema, body);
  return context.json(updateAppointment(state, client, context.req.param('id'), update));
});

clientControls.post('/proposals', (context) => {
  const { state, client, body } = context.var;
  return context.json(sendProposal(state, client, parseInput(proposalInputSchema, body ?? {})));
});

clientControls.patch('/applications/:id', (context) => {
  const { state, client, body } = context.var;
  const update = parseInput(applicationUpdateSchema, body);
  return context.json(updateApplication(state, client, context.req.param('id'), update));
});

clientControls.post('/official-files', (context) => {
  const { state, client, body } = context.var;
  return context.json(issueOfficialFile(state, client, parseInput(officialFileInputSchema, body)));
});

clientControls.put('/consent', (context) => {
  const { state, client, body } = context.var;
  return context.json(setConsent(state, client, parseInput(consentInputSchema, body).consent));
});

clientControls.post('/expire-access-tokens', (context) => {
  expireAccessTokens(context.var.state, context.var.client);
  return context.body(null, 204);
});

clientControls.post('/revoke-sessions', (context) => {
  revokeSessions(context.var.state, context.var.client);
  return context.body(null, 204);
});

clientControls.post('/unlock', (context) => {
  context.var.client.failedSignInCount = 0;
  return context.body(null, 204);
});

clientControls.post('/pushes', (context) => {
  const { state, client, body } = context.var;
  const { type, id } = parseInput(pushInputSchema, body);
  return context.json(emitPush(state, client, type, id));
});

clientControls.post('/generate', (context) => {
  const { state, client, body } = context.var;
  generateCase(state, client, parseInput(generationInputSchema, body));
  return context.body(null, 204);
});
