import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { assertValue, requirePrecondition, type Checker } from '../checker';
import { isDocumentListed, TEST_TEXT, uploadTestPdf } from './files';
import { checkIdempotentCreation } from './idempotency';
import { fetchAllItems } from './lists';

async function checkReplies(checker: Checker, threadId: string | undefined): Promise<void> {
  const getThreadId = (): string => requirePrecondition(threadId, 'a thread from POST /threads');
  const body = `${TEST_TEXT} ${randomUUID()}`;
  await checkIdempotentCreation(checker, 'POST /threads/{id}/messages', {
    createRequest: () => ({ id: getThreadId(), body: { body, attachmentIds: [] } }),
    selectItem: (message) => message,
    fetchMatchingItems: async () => {
      const messages = await fetchAllItems(checker, 'GET /threads/{id}/messages', { id: threadId });
      return messages.filter((message) => message.body === body);
    },
  });

  await checker.checkRule(
    'POST /threads/{id}/messages',
    'attaches a file and keeps it unlisted',
    async () => {
      const id = getThreadId();
      const document = await uploadTestPdf(checker);
      const message = await checker.callRoute('POST /threads/{id}/messages', {
        id,
        body: { body: TEST_TEXT, attachmentIds: [document.id] },
      });
      assertValue('attachments.0.id', message.attachments[0]?.id, document.id);
      assert(!(await isDocumentListed(checker, document.id)), 'GET /documents lists the attachment');
    },
  );
}

async function verifyMarkRead(checker: Checker): Promise<void> {
  const { benefits, placement } = (await checker.callRoute('GET /overview')).mailboxes;
  const { id } = requirePrecondition(benefits.items[0] ?? placement.items[0], 'an unread thread');
  const { items } = await checker.callRoute('GET /threads/{id}/messages', { id });
  await checker.callRoute('POST /threads/{id}/read', { id, body: { lastMessageId: items[0]?.id } });
  assertValue('unreadCount', (await checker.callRoute('GET /threads/{id}', { id })).unreadCount, 0);
}

export async function checkMailWrites(checker: Checker): Promise<void> {
  const mailbox = 'benefits';
  const subject = `Contract check ${randomUUID()}`;
  const thread = await checkIdempotentCreation(checker, 'POST /threads', {
    createRequest: () => ({
      body: { mailbox, topic: checker.options.topic, subject, body: TEST_TEXT, attachmentIds: [] },
    }),
    selectItem: (response) => response.thread,
    fetchMatchingItems: async () => {
      const threads = await fetchAllItems(checker, 'GET /threads', { query: { mailbox } });
      return threads.filter((candidate) => candidate.subject === subject);
    },
  });
  await checkReplies(checker, thread?.id);
  await checker.checkRule('POST /threads/{id}/read', 'clears unreadCount', () => verifyMarkRead(checker));
}
