import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { DAY_MS } from '@/constants/durations';
import {
  applicationsResource,
  appointmentsResource,
  getThreadsResource,
  profileResource,
} from '@/queries/resources';
import { setUpScenarios, type Scenario } from '../support/scenario';

const { startSignedIn } = setUpScenarios();

function receiveThread({ server }: Scenario, subject: string) {
  return server.callControl('POST', '/messages', {
    mailbox: 'benefits',
    topic: 'other',
    subject,
    body: 'News',
  });
}

test('a slow, older list does not replace a newer one', async () => {
  const scenario = await startSignedIn();
  const { app, phone, user } = scenario;
  await receiveThread(scenario, 'Older');
  phone.network.holdNext('response', 'GET /threads');
  await app.refreshData();
  await receiveThread(scenario, 'Newer');
  await app.refreshData();

  await app.releaseHeldTransfers();

  expect(user.listThreads()[0]?.subject).toBe('Newer');
});

test('a list that changed while the app was closed is fetched at start', async () => {
  const scenario = await startSignedIn();
  await receiveThread(scenario, 'New');

  await scenario.app.restartProcess();

  expect(scenario.user.listThreads()[0]?.subject).toBe('New');
});

test('a list whose screen closed during its refresh is fetched by the next refresh', async () => {
  const scenario = await startSignedIn();
  const { app, phone, user } = scenario;
  const { queryClient, getPagedOptions } = app.client.cache;
  const observer = new InfiniteQueryObserver(queryClient, getPagedOptions(getThreadsResource('benefits')));
  const closeScreen = observer.subscribe(() => {});
  await receiveThread(scenario, 'New');
  phone.network.holdNext('response', 'GET /threads');
  await app.refreshData();

  closeScreen();
  await app.waitUntilIdle();
  await app.refreshData();

  expect(user.listThreads()[0]?.subject).toBe('New');
});

test('a list that could not be stored is fetched again after a restart', async () => {
  const scenario = await startSignedIn();
  await receiveThread(scenario, 'New');
  scenario.phone.storage.injectFault({ effect: 'diskFull', keyPrefix: 'query.threads/list' });
  await scenario.app.refreshData();

  await scenario.app.restartProcess();

  expect(scenario.user.listThreads()[0]?.subject).toBe('New');
});

test('an item that was stored before the clock was set back is fetched when its screen opens', async () => {
  const { app, phone, server } = await startSignedIn();
  await app.runUntilIdle(app.client.cache.fetchFresh(profileResource));
  phone.storage.overwriteRecord('queryTime.profile/item', String(Date.now() + DAY_MS));
  await app.restartProcess();
  server.clearRequests();

  const { queryClient, getOptions } = app.client.cache;
  new QueryObserver(queryClient, getOptions(profileResource)).subscribe(() => {});
  await app.waitUntilIdle();

  expect(server.listRoutes()).toEqual(['GET /profile']);
});

test('a newer server sends an unknown status and kind: they become "unknown" and the lists stay intact', async () => {
  const { app, server } = await startSignedIn();
  const { applications, appointments } = server.getCase();
  const appointmentCount = app.client.cache.readData(appointmentsResource)?.length;
  Object.assign(applications[0]!, { status: 'underAppeal', priority: 'high' });
  Object.assign(appointments.at(-1)!, { kind: 'groupSession' });

  await app.runUntilIdle(app.client.synchronizer.refreshData(['applications', 'appointments']));
  await app.launchProcess();

  const statuses = app.client.cache.readData(applicationsResource)?.map(({ status }) => status);
  const kinds = app.client.cache.readData(appointmentsResource)?.map(({ kind }) => kind);
  expect([statuses?.length, statuses?.at(-1)]).toEqual([applications.length, 'unknown']);
  expect([kinds?.length, kinds?.at(-1)]).toEqual([appointmentCount, 'unknown']);
});
