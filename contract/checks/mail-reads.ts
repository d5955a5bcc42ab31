import { MAILBOXES, type Attachment, type Mailbox, type Thread } from '@/types/mail.type';
import { assertValue, requirePrecondition, type Checker } from '../checker';
import { verifyContent } from './files';
import { checkItem, checkList } from './lists';
import { checkOverviewSection } from './overview';

async function checkMailbox(checker: Checker, mailbox: Mailbox): Promise<Thread[]> {
  const threads = await checkList(checker, 'GET /threads', {
    request: { query: { mailbox } },
    label: mailbox,
    getSortKey: ({ lastMessageAt }) => -Date.parse(lastMessageAt),
  });
  if (!threads) return [];

  await checker.checkRule('GET /threads', `filters by mailbox (${mailbox})`, () => {
    for (const thread of threads) assertValue('mailbox', thread.mailbox, mailbox);
  });
  await checkOverviewSection(checker, {
    name: `mailboxes.${mailbox}`,
    selectTop: (overview) => overview.mailboxes[mailbox],
    currentItems: threads.filter(({ unreadCount }) => unreadCount > 0),
    expectedCount: threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  });
  return threads;
}

export async function checkMailReads(checker: Checker): Promise<void> {
  const threads: Thread[] = [];
  for (const mailbox of MAILBOXES) threads.push(...(await checkMailbox(checker, mailbox)));
  await checkItem(checker, 'GET /threads/{id}', threads);

  await checker.checkRule('GET /threads/{id}/messages', 'marks nothing read', async () => {
    const unreadThread = threads.find((thread) => thread.unreadCount > 0);
    const { id, unreadCount } = requirePrecondition(unreadThread, 'an unread thread');
    await checker.callRoute('GET /threads/{id}/messages', { id });
    assertValue(
      'unreadCount',
      (await checker.callRoute('GET /threads/{id}', { id })).unreadCount,
      unreadCount,
    );
  });

  // The first and the last thread, so that the run time does not grow with the mailbox.
  const sampleThreads = threads.filter((_, index) => index === 0 || index === threads.length - 1);
  const attachments: Attachment[] = [];
  for (const { id } of sampleThreads) {
    const messages = await checkList(checker, 'GET /threads/{id}/messages', {
      request: { id },
      label: JSON.stringify(id),
      getSortKey: ({ sentAt }) => -Date.parse(sentAt),
    });
    attachments.push(...(messages ?? []).flatMap((message) => message.attachments));
  }
  await checker.checkRule('GET /documents/{id}/content', 'returns an attachment', () =>
    verifyContent(
      checker,
      requirePrecondition(attachments[0], 'an attachment in the newest Benefits thread'),
    ),
  );
}
