import { SECOND_MS } from '@/constants/durations';
import { TRANSFER_STALL_TIMEOUT_MS } from '@/constants/limits';
import { getEntryStatus, isSent } from '@/rules/outbox-status';
import { getUnreadCount } from '@/rules/unread';
import type { OutboxEntry } from '@/types/outbox.type';
import type { Scenario } from '../../support/scenario';
import { resetFaults } from './faults';
import { checkInvariants } from './invariants';
import { checkInvariant, LOGINS, type Model } from './model';

const TEXT_DEADLINE_MS = 30 * SECOND_MS;

function getThreadId({ id, payload }: OutboxEntry) {
  return payload.kind === 'reply' ? payload.threadId : id;
}

/** Omits the replies to a new thread that has failed, because they wait for the user. */
function listWaitingEntries(entries: OutboxEntry[]) {
  const failedIds = entries.filter((entry) => getEntryStatus(entry) === 'failed').map(({ id }) => id);
  return entries.filter(
    (entry) => getEntryStatus(entry) === 'waiting' && !failedIds.includes(getThreadId(entry)),
  );
}

function checkTextsAreSent(entries: OutboxEntry[]) {
  const uploadingThreadIds = entries
    .filter((entry) => !isSent(entry) && entry.files.length > 0)
    .map(getThreadId);
  checkInvariant(
    listWaitingEntries(entries).every((entry) => uploadingThreadIds.includes(getThreadId(entry))),
    'Progress: a text message is still waiting after 30 s.',
  );
}

function checkUnreadCounts(model: Model, { app, server, user }: Scenario) {
  const sumCounts = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);
  const serverThreads = server
    .getCase(model.signedInLogin)
    .threads.filter(({ mailbox }) => mailbox === 'benefits');
  const serverCount = sumCounts(serverThreads.map(({ unreadCount }) => unreadCount));
  const listCount = sumCounts(
    user.listThreads().map((thread) => getUnreadCount(thread, app.client.marks.readThreads.get(thread.id))),
  );
  checkInvariant(
    user.getBadgeCount() === serverCount && listCount === serverCount,
    `Cache: the unread counts differ: badge=${user.getBadgeCount()}, list=${listCount}, server=${serverCount}.`,
  );
}

async function signInAsOwner(model: Model, { app }: Scenario) {
  const owner = model.items.findLast(({ isAbandoned }) => !isAbandoned)?.owner ?? LOGINS.A;
  await app.signIn(owner, async () => {
    model.shownVersions.clear();
    return true;
  });
  model.possibleOwners = [owner];
  model.mustBeLocked = false;
}

/** Ends every fault without telling the app, and checks that the queue drains and the cache catches up. */
export async function recoverFromFaults(model: Model, scenario: Scenario): Promise<void> {
  const { app } = scenario;
  resetFaults(scenario);
  const isNewSession = !app.session.client;
  if (isNewSession) await signInAsOwner(model, scenario);

  await app.advanceTime(TEXT_DEADLINE_MS);
  if (app.session.client) checkTextsAreSent(app.entries);
  await app.advanceTime(TRANSFER_STALL_TIMEOUT_MS);
  if (app.session.client) {
    checkInvariant(listWaitingEntries(app.entries).length === 0, 'Progress: the queue has not drained.');
    await app.refreshData();
  }
  checkInvariants(model, scenario);
  if (app.session.client) return checkUnreadCounts(model, scenario);

  // An earlier fault had invalidated the refresh token.
  checkInvariant(!isNewSession, 'Session: a new session ended without a fault.');
  return recoverFromFaults(model, scenario);
}
