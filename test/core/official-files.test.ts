import { PDF_LINK_LIFETIME_MS } from '@/constants/limits';
import { PDF_ROUTE } from '@/dev/backend/http/failures';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { officialFilesResource, overviewResource } from '@/queries/resources';
import { detectFileType } from '@/rules/file-checks';
import { downloadOfficialFile, UntrustedHostError } from '@/services/official-files.api';
import type { HeadlessApp } from '../support/headless-app';
import { createPdf } from '../support/sample-files';
import { setUpScenarios } from '../support/scenario';

const LINK_ROUTE = 'GET /official-files/{id}';
const { createScenario, startSignedIn } = setUpScenarios();

function downloadDecision({ client, runtime }: HeadlessApp) {
  return downloadOfficialFile(client.http, client.anonymousHttp, runtime.agency, 'official-decision');
}

test('a PDF is downloaded without the token', async () => {
  const { app, server } = await startSignedIn();

  await app.runUntilIdle(downloadDecision(app));

  expect(server.listRequests(PDF_ROUTE)[0]?.headers).not.toHaveProperty('authorization');
});

test('a link that is used after 5 minutes is requested again', async () => {
  const { app, phone, server } = await startSignedIn();
  phone.network.holdNext('request', PDF_ROUTE);
  const download = downloadDecision(app);
  await app.waitUntilIdle();

  phone.time.nowMs += PDF_LINK_LIFETIME_MS;
  await app.releaseHeldTransfers();

  expect(detectFileType((await download).bytes)).toBe('application/pdf');
  expect(server.listRequests(PDF_ROUTE).map(({ status }) => status)).toEqual([410, 200]);
});

test('an expired link is requested again only once', async () => {
  const { app, server } = await startSignedIn();
  server.injectFailure({ route: PDF_ROUTE, mode: 'status', status: 410 });

  await expect(app.runUntilIdle(downloadDecision(app))).rejects.toMatchObject({ kind: 'unavailable' });

  expect(server.listRequests(LINK_ROUTE)).toHaveLength(2);
});

test('a link to a host that is not pinned is not followed', async () => {
  const { app, phone } = await startSignedIn();
  // The same stand-in backend under a name that the agency's configuration does not list.
  phone.network.rewriteBody = (body) => body.replace('127.0.0.1', 'localhost');

  await expect(app.runUntilIdle(downloadDecision(app))).rejects.toThrow(UntrustedHostError);

  expect(phone.network.exchanges.map(({ route }) => route)).toEqual([LINK_ROUTE]);
});

test("a captive portal's page is not accepted as the PDF", async () => {
  const { app, server } = await startSignedIn();
  server.injectFailure({ route: PDF_ROUTE, mode: 'html' });

  await expect(app.runUntilIdle(downloadDecision(app))).rejects.toMatchObject({ kind: 'unreachable' });
});

describe('consent is withdrawn on the website', () => {
  test.each([LINK_ROUTE, PDF_ROUTE])('before %s arrives: the download is refused with 403', async (route) => {
    const { app, phone, server } = await startSignedIn();
    phone.network.holdNext('request', route);
    const outcome = downloadDecision(app).catch((error: unknown) => error);
    await app.waitUntilIdle();

    await server.callControl('PUT', '/consent', { consent: false });
    await app.releaseHeldTransfers();

    expect(await outcome).toMatchObject({ kind: 'refused', details: { status: 403 } });
  });

  test('the next refresh updates the profile and deletes the cached list without requesting it', async () => {
    const { app, server } = await startSignedIn();
    await server.callControl('PUT', '/consent', { consent: false });

    await app.refreshData();

    expect(app.client.cache.readData(overviewResource)?.profile.decisionPdfConsent).toBe(false);
    expect(app.client.cache.readItems(officialFilesResource)).toBeUndefined();
    expect(server.listRoutes()).toEqual(['GET /overview']);
  });
});

test('without consent, not even the list is requested', async () => {
  const { app, server } = createScenario();
  await app.restartProcess();

  await app.signIn(TEST_LOGINS.noConsent);

  expect(server.listRoutes()).toContain('GET /documents');
  expect(server.listRoutes()).not.toContain('GET /official-files');
});

test.each([
  ['Bescheid 01/2027', 'Bescheid 01-2027.pdf'],
  ['../../Bescheid', 'Bescheid.pdf'],
])('a decision titled "%s" is saved as "%s"', async (title, expectedName) => {
  const { app } = await startSignedIn();

  const copy = await app.client.files.writeTemporaryCopy(title, 'application/pdf', createPdf(title).bytes);

  expect(copy.fileName).toBe(expectedName);
});
