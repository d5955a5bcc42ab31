import type {
  Attachment,
  Message,
  NewThreadRequest,
  NewThreadResponse,
  ReplyRequest,
  Thread,
} from '@/types/mail.type';
import type { BackendState } from '../state';
import { formatInstant } from './agency-time';
import { ApiError } from './api-error';
import { createId, findItem, getItem, recordChange, type ClientCase } from './client-case';
import type { AgencyMessageInput } from './control-inputs';
import { getReferencedDocuments } from './documents';
import { emitPush } from './pushes';

type ThreadHeader = Pick<Thread, 'mailbox' | 'topic' | 'subject' | 'clientRef'>;
type MessageContent = Pick<Message, 'direction' | 'body' | 'attachments' | 'clientRef'>;

function serializeAttachment({ id, fileName, mimeType, sizeBytes }: Attachment): Attachment {
  return { id, fileName, mimeType, sizeBytes };
}

export function createMessage(fields: Omit<Message, 'state' | 'attachmentIds'>): Message {
  return {
    ...fields,
    state: 'sent',
    attachments: fields.attachments.map(serializeAttachment),
    attachmentIds: fields.attachments.map(({ id }) => id),
  };
}

function addThread(state: BackendState, client: ClientCase, header: ThreadHeader): Thread {
  const { mailbox, topic, subject, clientRef } = header;
  const lastMessageAt = formatInstant(state.now());
  const thread: Thread = {
    id: createId('thread'),
    mailbox,
    topic,
    subject,
    lastMessageAt,
    unreadCount: 0,
    clientRef,
  };
  client.threads.push(thread);
  return thread;
}

function addMessage(
  state: BackendState,
  client: ClientCase,
  thread: Thread,
  content: MessageContent,
): Message {
  const sentAt = recordChange(state, client, 'threads');
  const message = createMessage({ id: createId('message'), threadId: thread.id, sentAt, ...content });
  client.messages.push(message);
  thread.lastMessageAt = sentAt;
  return message;
}

function createClientContent(client: ClientCase, request: ReplyRequest, clientRef: string): MessageContent {
  const attachments = getReferencedDocuments(client, request.attachmentIds);
  return { direction: 'out', body: request.body, attachments, clientRef };
}

/** Oldest first. */
export function listMessages(client: ClientCase, threadId: string): Message[] {
  const thread = getItem(client.threads, threadId);
  return client.messages.filter((message) => message.threadId === thread.id);
}

export function receiveThread(
  state: BackendState,
  client: ClientCase,
  request: NewThreadRequest,
  clientRef: string,
): NewThreadResponse {
  const content = createClientContent(client, request, clientRef);
  const proposal = findItem(client.proposals, request.proposalId);
  if (request.proposalId && !proposal) {
    throw new ApiError(422, 'unknownProposal', 'This proposal is no longer available.');
  }

  const thread = addThread(state, client, { ...request, clientRef });
  if (proposal) {
    proposal.answerThreadId = thread.id;
    recordChange(state, client, 'proposals');
  }
  return { thread, message: addMessage(state, client, thread, content) };
}

export function receiveReply(
  state: BackendState,
  client: ClientCase,
  threadId: string,
  request: ReplyRequest,
  clientRef: string,
): Message {
  const thread = getItem(client.threads, threadId);
  if (client.closedThreadIds.includes(threadId)) {
    throw new ApiError(422, 'threadClosed', 'This conversation is closed. Please write a new message.');
  }
  return addMessage(state, client, thread, createClientContent(client, request, clientRef));
}

export function markThreadRead(
  state: BackendState,
  client: ClientCase,
  threadId: string,
  lastMessageId: string,
): void {
  const thread = getItem(client.threads, threadId);
  const messages = listMessages(client, threadId);
  const lastReadIndex = messages.findIndex((message) => message.id === lastMessageId);
  if (lastReadIndex === -1) {
    throw new ApiError(422, 'unknownMessage', `lastMessageId ${lastMessageId} is not in thread ${threadId}.`);
  }

  const unreadCount = messages.slice(lastReadIndex + 1).filter(({ direction }) => direction === 'in').length;
  // A replayed, older read mark must not make messages unread again.
  if (unreadCount >= thread.unreadCount) return;
  thread.unreadCount = unreadCount;
  recordChange(state, client, 'threads');
}

export function sendAgencyMessage(
  state: BackendState,
  client: ClientCase,
  input: AgencyMessageInput,
): Message {
  const thread =
    'threadId' in input ? getItem(client.threads, input.threadId) : addThread(state, client, input);
  const message = addMessage(state, client, thread, { direction: 'in', body: input.body, attachments: [] });
  thread.unreadCount += 1;
  emitPush(state, client, 'message', thread.id);
  return message;
}

/** Emits no push: the wire type has no field for it, so the app learns of it only from a 422. */
export function closeThread(client: ClientCase, threadId: string): Thread {
  const thread = getItem(client.threads, threadId);
  if (!client.closedThreadIds.includes(threadId)) client.closedThreadIds.push(threadId);
  return thread;
}
