import { html } from 'hono/html';
import { PAGE_SIZE } from '@/constants/limits';
import { MAILBOXES, type Message, type Thread } from '@/types/mail.type';
import agency from '../agency.json';
import type { ClientCase } from '../backend/domain/client-case';
import { listMessages } from '../backend/domain/mail';
import {
  formatDateTime,
  formatIdentifier,
  getClientPath,
  renderBadge,
  renderCard,
  renderColumns,
  renderEmptyState,
  renderFileLink,
  renderForm,
  renderInput,
  renderSelect,
  renderTextArea,
  renderUserText,
  type Markup,
} from './elements';

const TOPIC_IDS = [...new Set(MAILBOXES.flatMap((mailbox) => agency.topics[mailbox].map(({ id }) => id)))];

function renderMessage(client: ClientCase, message: Message): Markup {
  const sender = message.direction === 'out' ? client.profile.displayName : 'Agency';
  return html`<div class="message ${message.direction}">
    <span class="secondary">${sender} · ${formatDateTime(message.sentAt)}</span>
    ${renderUserText(message.body)} ${message.attachments.map((file) => renderFileLink(client, file))}
  </div>`;
}

function renderThread(client: ClientCase, thread: Thread): Markup {
  const messages = listMessages(client, thread.id);
  const isClosed = client.closedThreadIds.includes(thread.id);
  const needsAnswer = !isClosed && messages.at(-1)?.direction === 'out';
  const facts = [
    formatIdentifier(thread.mailbox),
    formatIdentifier(thread.topic),
    formatDateTime(thread.lastMessageAt),
  ];
  const forms = [
    renderForm({
      method: 'POST',
      path: getClientPath(client, 'messages'),
      submitLabel: 'Send reply',
      fields: [renderTextArea('Reply', 'body')],
      fixedBody: { threadId: thread.id },
    }),
    renderForm({
      method: 'POST',
      path: getClientPath(client, 'threads', thread.id, 'close'),
      submitLabel: 'Close thread',
    }),
  ];
  return html`<details ${needsAnswer ? 'open' : ''}>
    <summary>
      <strong>${renderUserText(thread.subject)}</strong>
      <span class="secondary">${facts.join(' · ')}</span>
      ${needsAnswer && renderBadge('needsAnswer')} ${isClosed && renderBadge('closed')}
    </summary>
    ${messages.map((message) => renderMessage(client, message))} ${!isClosed && forms}
  </details>`;
}

export function renderMailTab(client: ClientCase): Markup {
  const threads = client.threads
    .toSorted((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt))
    .slice(0, PAGE_SIZE);
  const title = threads.length < client.threads.length ? `Newest ${PAGE_SIZE} threads` : 'Threads';
  const list =
    threads.length > 0 ? threads.map((thread) => renderThread(client, thread)) : renderEmptyState();
  const newThreadForm = renderForm({
    method: 'POST',
    path: getClientPath(client, 'messages'),
    submitLabel: 'Send message',
    fields: [
      renderSelect('Mailbox', 'mailbox', MAILBOXES),
      renderSelect('Topic', 'topic', TOPIC_IDS),
      renderInput('Subject', 'subject'),
      renderTextArea('Message', 'body'),
    ],
  });
  return renderColumns([renderCard(title, list)], [renderCard('Write to the client', newThreadForm)]);
}
