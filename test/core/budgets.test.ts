import { InfiniteQueryObserver } from '@tanstack/react-query';
import { MINUTE_MS } from '@/constants/durations';
import {
  MAX_CACHED_PAGE_COUNT,
  MAX_CACHED_QUERY_COUNT,
  MAX_SENT_ENTRY_COUNT,
  PAGE_SIZE,
} from '@/constants/limits';
import { getMessagesResource, getThreadsResource, overviewResource } from '@/queries/resources';
import { createReply } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const { createScenario, startSignedIn } = setUpScenarios();

describe('a returning start', () => {
  test('has the overview before any request is answered', async () => {
    const { app, server } = await startSignedIn();

    await app.launchProcess();

    expect(app.client.cache.readData(overviewResource)?.profile).toEqual(server.getCase().profile);
    expect(server.listRequests()).toEqual([]);
  });

  test('requests only the overview and the service status', async () => {
    const { app, server } = await startSignedIn();

    await app.restartProcess();

    expect(server.listRoutes().sort()).toEqual(['GET /overview', 'GET /service-status']);
  });
});

test('a return to the foreground with nothing new makes 2 requests for at most 10 kB', async () => {
  const { app, server } = await startSignedIn();

  await app.suspendProcess(5 * MINUTE_MS);

  const requests = server.listRequests();
  expect(requests).toHaveLength(2);
  expect(requests.reduce((sum, { responseBytes }) => sum + responseBytes, 0)).toBeLessThanOrEqual(10_000);
});

test('fetching ahead marks nothing read and downloads no file', async () => {
  const { app, server, user } = createScenario();
  await app.restartProcess();

  await app.signIn();

  expect(user.listMessages('thread-bank')).not.toEqual([]);
  expect(server.listRoutes().join()).not.toMatch(/\/read|\/seen|\/content|official-files\//);
});

test('marking a thread read writes only its mark and makes one request', async () => {
  const { phone, server, user } = await startSignedIn();

  await user.readThread('thread-bank');

  expect(new Set(phone.storage.writtenKeys)).toEqual(new Set(['readMark.thread-bank']));
  expect(server.listRoutes()).toEqual(['POST /threads/{id}/read']);
});

test('a keystroke writes only its draft', async () => {
  const { app, phone, user } = await startSignedIn();
  app.client.drafts.update('other', () => ({ values: { body: 'Another form' } }));
  phone.storage.writtenKeys = [];

  user.typeValues({ body: 'H' });
  await app.waitUntilIdle();

  expect(phone.storage.writtenKeys).toEqual(['draft.form']);
});

test('the outbox keeps a limited number of sent entries', async () => {
  const { app, user } = await startSignedIn();

  for (let count = 0; count < MAX_SENT_ENTRY_COUNT + 5; count += 1) await user.sendForm(createReply());

  // Pruning runs when an entry is added, so the newest one is not yet counted.
  expect(app.entries).toHaveLength(MAX_SENT_ENTRY_COUNT + 1);
});

describe('a mailbox of 5,000 threads', () => {
  async function scrollToEnd() {
    const scenario = await startSignedIn();
    const { app, server } = scenario;
    const counts = { threadCount: 5000, messageCount: 5000, documentCount: 0, appointmentCount: 0 };
    await server.callControl('POST', '/generate', { seed: 1, mailbox: 'benefits', ...counts });
    await app.refreshData();
    const { queryClient, getPagedOptions } = app.client.cache;
    const observer = new InfiniteQueryObserver(queryClient, getPagedOptions(getThreadsResource('benefits')));
    while (observer.getCurrentResult().hasNextPage) await app.runUntilIdle(observer.fetchNextPage());
    return scenario;
  }

  test('is stored only up to the page limit', async () => {
    const { app, user } = await scrollToEnd();
    expect(user.listThreads()).toHaveLength(5000);

    await app.launchProcess();

    expect(user.listThreads()).toHaveLength(MAX_CACHED_PAGE_COUNT * PAGE_SIZE);
  });

  test('is refreshed only up to the page limit', async () => {
    const { app, user } = await scrollToEnd();

    await app.runUntilIdle(app.client.synchronizer.refreshData(['threads']));

    expect(user.listThreads()).toHaveLength(MAX_CACHED_PAGE_COUNT * PAGE_SIZE);
  });

  test('keeps the stored cache bounded as threads are opened, and evicts no list', async () => {
    const { app, phone, user } = await scrollToEnd();

    for (const { id } of user.listThreads().slice(0, MAX_CACHED_QUERY_COUNT + 50)) {
      await app.runUntilIdle(app.client.cache.fetchFresh(getMessagesResource(id)));
    }

    const records = phone.storage.listRecords();
    const queryKeys = records.map(([key]) => key).filter((key) => key.startsWith('query.'));
    expect(queryKeys).toHaveLength(MAX_CACHED_QUERY_COUNT);
    expect(queryKeys).toEqual(expect.arrayContaining(['query.overview/list', 'query.threads/list/benefits']));
    expect(records.join().length).toBeLessThan(500_000);
  });
});
