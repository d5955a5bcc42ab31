import { getMessagesResource, getThreadResource } from '@/queries/resources';
import { getUnreadCount } from '@/rules/unread';
import { setUpScenarios } from '../support/scenario';

const NEW_THREAD = { mailbox: 'benefits', topic: 'other', subject: 'News', body: 'News' };
const { startSignedIn } = setUpScenarios();

test.each(['GET /overview', 'GET /threads'])(
  'a slow %s that lands after a read mark brings no unread count back',
  async (route) => {
    const { app, phone, user } = await startSignedIn();
    phone.network.holdNext('response', route);
    await app.runUntilIdle(app.client.synchronizer.refreshData(['threads']));

    await user.readThread('thread-bank');
    await app.releaseHeldTransfers();

    const { readThreads } = app.client.marks;
    const unreadThreads = user
      .listThreads()
      .filter((thread) => getUnreadCount(thread, readThreads.get(thread.id)));
    expect(unreadThreads).toMatchObject([{ id: 'thread-income' }]);
    expect(user.getBadgeCount()).toBe(1);
  },
);

test('mail arrives before an offline read mark is replayed: only the message that was seen is read', async () => {
  const { app, server, user } = await startSignedIn();
  await app.setOnline(false);
  await user.readThread('thread-bank');
  expect(user.getBadgeCount()).toBe(1);
  await server.callControl('POST', '/messages', { threadId: 'thread-bank', body: 'One more thing' });

  await app.setOnline(true);

  expect(server.getCase().threads.find(({ id }) => id === 'thread-bank')?.unreadCount).toBe(1);
  expect(user.getBadgeCount()).toBe(2);
});

test('a replayed read mark for a thread that the overview does not list is subtracted once', async () => {
  const { app, server, user } = await startSignedIn();
  for (let count = 0; count < 3; count += 1) await server.callControl('POST', '/messages', NEW_THREAD);
  await app.refreshData();
  await app.setOnline(false);
  await user.readThread('thread-bank');
  expect(user.getBadgeCount()).toBe(4);

  await app.setOnline(true);

  expect(user.getBadgeCount()).toBe(4);
});

test('with a cached unread count of 0, opening a new unread thread shows no badge', async () => {
  const { app, server, user } = await startSignedIn();
  const { cache, marks } = app.client;
  await user.readThread('thread-bank');
  await user.readThread('thread-income');
  await app.refreshData();
  const { threadId } = await server.callControl('POST', '/messages', NEW_THREAD);

  await app.runUntilIdle(cache.fetchFresh(getThreadResource(threadId)));
  await app.runUntilIdle(cache.fetchFresh(getMessagesResource(threadId)));
  marks.markRead(cache.readData(getThreadResource(threadId))!, user.listMessages(threadId)[0]!);

  expect(user.getBadgeCount()).toBe(0);
});

test('a proposal that was seen offline is marked on the server after a restart', async () => {
  const { app, server } = await startSignedIn();
  await app.setOnline(false);
  app.client.marks.markSeen('proposal-warehouse');

  await app.restartProcess();
  await app.setOnline(true);

  expect(server.listRequests('POST /proposals/{id}/seen')).toMatchObject([{ status: 204 }]);
});
