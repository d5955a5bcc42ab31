import { Hono } from 'hono';
import { changeReportRequestSchema } from '@/types/change-report.type';
import { uploadFieldsSchema } from '@/types/document.type';
import { ApiError } from '../domain/api-error';
import { getItem } from '../domain/client-case';
import { receiveChangeReport, receiveDocument, serializeDocument } from '../domain/documents';
import { createPdfLink, listOfficialFiles, resolvePdfLink } from '../domain/official-files';
import type { BackendEnv } from '../http/context';
import { parseInput } from '../http/input';
import { sendPage } from '../http/paging';
import { sendFile } from '../http/send-file';

export const documentRoutes = new Hono<BackendEnv>();

documentRoutes.get('/documents', (context) => {
  const documents = context.var.client.documents.filter(({ isListed }) => isListed).map(serializeDocument);
  return sendPage(context, documents, { getTime: ({ submittedAt }) => submittedAt });
});

documentRoutes.post('/documents', (context) => {
  const { state, client, body, file, clientRef } = context.var;
  if (!file) throw new ApiError(400, 'invalidInput', 'file: Expected a multipart part with a filename');
  return context.json(receiveDocument(state, client, parseInput(uploadFieldsSchema, body), file, clientRef));
});

documentRoutes.get('/documents/:id/content', (context) =>
  sendFile(context, getItem(context.var.client.documents, context.req.param('id'))),
);

documentRoutes.get('/change-reports', (context) => sendPage(context, context.var.client.changeReports));

documentRoutes.post('/change-reports', (context) => {
  const { state, client, body, clientRef } = context.var;
  const request = parseInput(changeReportRequestSchema, body);
  return context.json(receiveChangeReport(state, client, request, clientRef));
});

documentRoutes.get('/official-files', (context) => sendPage(context, listOfficialFiles(context.var.client)));

documentRoutes.get('/official-files/:id', (context) => {
  // The origin of the request is the only address known to be reachable from the caller.
  const { origin } = new URL(context.req.url);
  return context.json(createPdfLink(context.var.state, context.var.client, context.req.param('id'), origin));
});

documentRoutes.get('/official-files/:id/pdf', async (context) => {
  const token = context.req.query('link') ?? '';
  return sendFile(context, await resolvePdfLink(context.var.state, context.req.param('id'), token));
});
