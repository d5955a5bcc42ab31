import { overviewResource } from '@/queries/resources';
import { getEntryStatus, isSent, mayHaveArrived } from '@/rules/outbox-status';
import { createEntryReceipt } from '@/rules/receipts';
import type { Scenario } from '../../support/scenario';
import { checkInvariant, findServerRecords, getText, LOGINS, type Item, type Model } from './model';

/** The patterns exclude a captive portal's page and truncated JSON. */
const RESPONSE_KINDS = {
  refusedRefresh: { route: 'POST /auth/refresh', status: 401, bodyPattern: /"invalidToken"/ },
  validOverview: { route: 'GET /overview', status: 200, bodyPattern: /"changedAt":\{.*\}\}$/ },
};

function isSameJson(first: unknown, second: unknown) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function findEntry({ app }: Scenario, { entryId }: Item) {
  return app.session.client ? app.entries.find(({ id }) => id === entryId) : undefined;
}

function checkAtMostOnce(model: Model, scenario: Scenario) {
  for (const item of model.items) {
    const { payload, textMarker } = item;
    const { posts, copiesByFile, documents } = findServerRecords(scenario, item);
    const hasDuplicate = [posts, ...copiesByFile].some((records) => records.length > 1);
    checkInvariant(!hasDuplicate, `At most once: the server holds ${textMarker} or one of its files twice.`);
    for (const { text, documentIds } of posts) {
      const hasAllFiles = isSameJson(
        documentIds,
        copiesByFile.map(([document]) => document?.id),
      );
      checkInvariant(
        text === getText(payload) && hasAllFiles,
        `At most once: ${textMarker} arrived with other content.`,
      );
    }
    if (payload.kind === 'submission') {
      const hasSubmittedMatter = documents.every(({ matterId }) => matterId === payload.matterId);
      checkInvariant(hasSubmittedMatter, `At most once: ${textMarker} arrived under another matter.`);
    }
  }
  const feedbackTexts = scenario.server.backend.state.feedback.map(({ text }) => text);
  checkInvariant(
    new Set(feedbackTexts).size === feedbackTexts.length,
    'At most once: feedback arrived twice.',
  );
}

function checkReplyOrder(model: Model, scenario: Scenario) {
  // Which replies have failed is known only while the outbox is open.
  if (!scenario.app.session.client) return;
  const blockedThreadIds = new Set<string>();
  const lastIndexByThread = new Map<string, number>();
  for (const item of model.items) {
    if (item.payload.kind !== 'reply') continue;
    const { threadId } = item.payload;
    const { messages } = scenario.server.getCase(item.owner);
    const index = messages.findIndex(({ body }) => body.startsWith(item.textMarker));
    const entry = findEntry(scenario, item);
    if (item.isAbandoned || (entry && getEntryStatus(entry) === 'failed')) item.mayBeOvertaken = true;
    if (item.mayBeOvertaken) continue;

    if (index === -1) {
      blockedThreadIds.add(threadId);
      continue;
    }
    const isInOrder = !blockedThreadIds.has(threadId) && index > (lastIndexByThread.get(threadId) ?? -1);
    checkInvariant(isInOrder, `At most once: ${item.textMarker} overtook an earlier reply.`);
    lastIndexByThread.set(threadId, index);
  }
}

function checkNoSilentLoss(model: Model, scenario: Scenario) {
  // Every sequence ends signed in, so a queue that waits for a sign-in is checked then.
  if (!scenario.app.session.client) return;
  for (const item of model.items) {
    if (item.isAbandoned || findServerRecords(scenario, item).isComplete) continue;
    const entry = findEntry(scenario, item);
    checkInvariant(entry, `No silent loss: ${item.textMarker} is neither on the server nor in the outbox.`);
    const keptFiles = entry.files.filter(
      ({ id, acknowledgement }) =>
        acknowledgement || scenario.phone.storage.durableFiles.has(id) || model.deletedFileIds.has(id),
    );
    checkInvariant(
      getText(entry.payload) === getText(item.payload) && keptFiles.length === item.fileMarkers.length,
      `No silent loss: ${item.textMarker} lost part of its content.`,
    );
  }
}

function checkHonestState(model: Model, scenario: Scenario) {
  for (const item of model.items) {
    const entry = findEntry(scenario, item);
    if (!entry) continue;
    const { posts, documents, isComplete, isVisibleToStaff } = findServerRecords(scenario, item);
    const subject = `Honest state: ${item.textMarker}`;
    checkInvariant(isComplete || !isSent(entry), `${subject} is shown as sent but has not arrived.`);
    checkInvariant(
      !isVisibleToStaff || mayHaveArrived(entry),
      `${subject} is shown as not sent but has arrived.`,
    );
    checkInvariant(isSent(entry) || !item.wasShownAsSent, `${subject} is no longer shown as sent.`);
    item.wasShownAsSent = isSent(entry);

    const receipt = createEntryReceipt(entry);
    if (!receipt) continue;
    const shownRecords = posts.length > 0 ? [receipt, ...receipt.files] : receipt.files;
    const [shownNumbers, issuedNumbers] = [shownRecords, [...posts, ...documents]].map((records) =>
      records.map(({ referenceNo }) => referenceNo),
    );
    checkInvariant(isSameJson(shownNumbers, issuedNumbers), `${subject} has a wrong reference number.`);
  }
}

function checkIsolation(model: Model, { app, phone, server }: Scenario) {
  const { storage } = phone;
  const logins = Object.values(LOGINS);
  for (const login of logins) {
    const { messages, changeReports, documents } = server.getCase(login);
    const fileTexts = documents.flatMap(({ clientRef, bytes }) => (clientRef ? bytes.toString() : []));
    const caseText = JSON.stringify([messages, changeReports, fileTexts]);
    const hasForeignData = logins.some((other) => other !== login && caseText.includes(other.clientId));
    checkInvariant(!hasForeignData, `Isolation: another client's item was sent under ${login.clientId}.`);
  }

  const storedTexts = [...storage.secureItems, ...storage.settings, ...storage.listRecords()].flat();
  const shownText = app.session.client ? JSON.stringify([app.client.account, app.entries]) : '';
  const owners = logins.filter(({ clientId }) =>
    [shownText, ...storedTexts].some((text) => text.includes(clientId)),
  );
  checkInvariant(
    owners.length <= 1 && owners.every((owner) => model.possibleOwners.includes(owner)),
    `Isolation: the phone holds data of ${owners.map(({ clientId }) => clientId).join(' and ')}.`,
  );

  if (model.possibleOwners.length > 0) return;
  // Feedback that a visitor sends creates one key and one database.
  const allowedItemCount = model.hasFeedbackQueue ? 2 : 0;
  const isWiped = storage.listClientItems().length <= allowedItemCount && phone.notifications.size === 0;
  checkInvariant(isWiped, 'Isolation: data remains after sign-out.');
}

/** Returns whether the app has received another matching response since the last check. */
function hasNewResponse(model: Model, { phone }: Scenario, kind: keyof Model['responseCounts']) {
  const { route, status, bodyPattern } = RESPONSE_KINDS[kind];
  const previousCount = model.responseCounts[kind];
  model.responseCounts[kind] = phone.network.exchanges.filter(
    (exchange) =>
      exchange.route === route &&
      exchange.response?.status === status &&
      bodyPattern.test(exchange.response.data),
  ).length;
  return model.responseCounts[kind] > previousCount;
}

function checkSession(model: Model, scenario: Scenario) {
  const { client } = scenario.app.session;
  const mayHaveEnded = hasNewResponse(model, scenario, 'refusedRefresh') || model.hasUserEndedSession;
  checkInvariant(client || !model.signedInLogin || mayHaveEnded, 'Session: it ended without a refusal.');
  model.hasUserEndedSession = false;
  model.signedInLogin = Object.values(LOGINS).find(({ clientId }) => clientId === client?.account.clientId);
}

function checkGates(model: Model, { app, phone }: Scenario) {
  const { client, phase } = app.session;
  checkInvariant(
    (phase === 'signedIn') === (client !== null),
    `Gates: the client does not match phase ${phase}.`,
  );
  const isUnlocked = client !== null && !client.lock.store.getState().isLocked;
  checkInvariant(!(model.mustBeLocked && isUnlocked), 'Gates: the app is not locked.');
  const hasContent = JSON.stringify([...phone.notifications.values()]).includes('<client-');
  checkInvariant(!hasContent, 'Gates: a notification holds content.');
}

function checkCache(model: Model, scenario: Scenario) {
  const { app, user } = scenario;
  if (!app.session.client) return;
  const { cache } = app.client;
  const versions = [
    ...Object.entries(cache.readData(overviewResource)?.changedAt ?? {}),
    ...user.listThreads().map(({ id, lastMessageAt }) => [id, lastMessageAt] as const),
  ];
  for (const [name, instant] of versions) {
    const version = Date.parse(instant ?? '');
    checkInvariant(version >= (model.shownVersions.get(name) ?? 0), `Cache: ${name} reverted to older data.`);
    model.shownVersions.set(name, version);
  }

  const updatedAt = cache.queryClient.getQueryState(overviewResource.queryKey)?.dataUpdatedAt ?? 0;
  const shownUpdatedAt = model.shownVersions.get('lastUpdated') ?? updatedAt;
  checkInvariant(
    hasNewResponse(model, scenario, 'validOverview') || updatedAt <= shownUpdatedAt,
    'Cache: "last updated" advanced without a valid response.',
  );
  model.shownVersions.set('lastUpdated', Math.max(updatedAt, shownUpdatedAt));
  checkInvariant((user.getBadgeCount() ?? 0) >= 0, 'Cache: the unread count is negative.');
}

/** Checks what must hold whenever the app is idle. Progress is checked by `recoverFromFaults`. */
export function checkInvariants(model: Model, scenario: Scenario) {
  checkIsolation(model, scenario);
  checkAtMostOnce(model, scenario);
  checkReplyOrder(model, scenario);
  checkNoSilentLoss(model, scenario);
  checkHonestState(model, scenario);
  checkSession(model, scenario);
  checkGates(model, scenario);
  checkCache(model, scenario);
}
