import { Hono } from 'hono';
import { threadQuerySchema } from '@/contract/routes';
import { markReadRequestSchema, newThreadRequestSchema, replyRequestSchema } from '@/types/mail.type';
import { getItem } from '../domain/client-case';
import { listMessages, markThreadRead, receiveReply, receiveThread } from '../domain/mail';
import type { BackendEnv } from '../http/context';
import { parseInput } from '../http/input';
import { sendPage } from '../http/paging';

export const mailRoutes = new Hono<BackendEnv>();

mailRoutes.get('/threads', (context) => {
  const { mailbox } = parseInput(threadQuerySchema, context.req.query());
  const threads = context.var.client.threads.filter((thread) => thread.mailbox === mailbox);
  return sendPage(context, threads, { getTime: ({ lastMessageAt }) => lastMessageAt });
});

mailRoutes.get('/threads/:id', (context) =>
  context.json(getItem(context.var.client.threads, context.req.param('id'))),
);

mailRoutes.get('/threads/:id/messages', (context) =>
  sendPage(context, listMessages(context.var.client, context.req.param('id'))),
);

mailRoutes.post('/threads/:id/read', (context) => {
  const { state, client, body } = context.var;
  const { lastMessageId } = parseInput(markReadRequestSchema, body);
  markThreadRead(state, client, context.req.param('id'), lastMessageId);
  return context.body(null, 204);
});

mailRoutes.post('/threads', (context) => {
  const { state, client, body, clientRef } = context.var;
  return context.json(receiveThread(state, client, parseInput(newThreadRequestSchema, body), clientRef));
});

mailRoutes.post('/threads/:id/messages', (context) => {
  const { state, client, body, clientRef } = context.var;
  const request = parseInput(replyRequestSchema, body);
  return context.json(receiveReply(state, client, context.req.param('id'), request, clientRef));
});
