import type { Page } from '@/types/common.type';
import {
  messagePageSchema,
  messageSchema,
  newThreadResponseSchema,
  threadPageSchema,
  threadSchema,
  type Mailbox,
  type Message,
  type NewThreadRequest,
  type NewThreadResponse,
  type ReplyRequest,
  type Thread,
} from '@/types/mail.type';
import { encodePath, getJson, getPage, type HttpClient } from './lib/http-client';

export function listThreads(http: HttpClient, mailbox: Mailbox, cursor?: string): Promise<Page<Thread>> {
  return getPage(http, '/threads', threadPageSchema, { mailbox, cursor });
}

export function getThread(http: HttpClient, threadId: string): Promise<Thread> {
  return getJson(http, encodePath`/threads/${threadId}`, threadSchema);
}

export function listMessages(http: HttpClient, threadId: string, cursor?: string): Promise<Page<Message>> {
  return getPage(http, encodePath`/threads/${threadId}/messages`, messagePageSchema, { cursor });
}

export function markThreadRead(http: HttpClient, threadId: string, lastMessageId: string): Promise<void> {
  const path = encodePath`/threads/${threadId}/read`;
  return http.requestNoContent({ method: 'POST', path, body: { lastMessageId } });
}

export function createThread(
  http: HttpClient,
  body: NewThreadRequest,
  idempotencyKey: string,
): Promise<NewThreadResponse> {
  return http.requestJson(
    { method: 'POST', path: '/threads', body, idempotencyKey },
    newThreadResponseSchema,
  );
}

export function createReply(
  http: HttpClient,
  threadId: string,
  body: ReplyRequest,
  idempotencyKey: string,
): Promise<Message> {
  const path = encodePath`/threads/${threadId}/messages`;
  return http.requestJson({ method: 'POST', path, body, idempotencyKey }, messageSchema);
}
