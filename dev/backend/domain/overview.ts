import { OVERVIEW_ITEM_COUNT } from '@/constants/limits';
import { OPEN_APPLICATION_STATUSES } from '@/contract/routes';
import type { Mailbox, Thread } from '@/types/mail.type';
import type { Overview, Top } from '@/types/overview.type';
import type { ClientCase } from './client-case';

/** Sorts an upload request without a dueDate last. */
const MAX_DATE = '9999-12-31';

/** Selects the items with the lowest sort keys. */
function selectTop<Item>(items: Item[], getSortKey: (item: Item) => number): Top<Item> {
  const sortedItems = [...items].sort((first, second) => getSortKey(first) - getSortKey(second));
  return { count: items.length, items: sortedItems.slice(0, OVERVIEW_ITEM_COUNT) };
}

function selectUnreadThreads(client: ClientCase, mailbox: Mailbox): Top<Thread> {
  const threads = client.threads.filter((thread) => thread.mailbox === mailbox && thread.unreadCount > 0);
  return {
    count: threads.reduce((sum, thread) => sum + thread.unreadCount, 0),
    items: selectTop(threads, ({ lastMessageAt }) => -Date.parse(lastMessageAt)).items,
  };
}

export function createOverview(client: ClientCase, nowMs: number): Overview {
  const appointments = client.appointments.filter(
    ({ state, endsAt }) => state === 'scheduled' && Date.parse(endsAt) > nowMs,
  );
  const proposals = client.proposals.filter(({ seen }) => !seen);
  const applications = client.applications.filter(({ status }) => OPEN_APPLICATION_STATUSES.includes(status));
  const uploadRequests = client.uploadRequests.filter(({ state }) => state === 'open');
  return {
    profile: client.profile,
    appointments: selectTop(appointments, ({ startsAt }) => Date.parse(startsAt)),
    mailboxes: {
      benefits: selectUnreadThreads(client, 'benefits'),
      placement: selectUnreadThreads(client, 'placement'),
    },
    proposals: selectTop(proposals, ({ receivedAt }) => -Date.parse(receivedAt)),
    applications: selectTop(applications, ({ submittedAt }) => -Date.parse(submittedAt)),
    uploadRequests: selectTop(uploadRequests, ({ dueDate }) => Date.parse(dueDate ?? MAX_DATE)),
    changedAt: client.changedAt,
  };
}
