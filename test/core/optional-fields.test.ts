import { LIST_FRESH_MS } from '@/constants/limits';
import { documentsResource, overviewResource, proposalsResource } from '@/queries/resources';
import { listReceipts } from '@/rules/receipts';
import { createPdf } from '../support/sample-files';
import { createNewThread, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const OPTIONAL_FIELDS = ['changedAt', 'submissionId', 'answerThreadId', 'joinUrl'];
const { createScenario, startSignedIn } = setUpScenarios();

describe.each([
  ['absent', undefined],
  ['null', null],
])('a backend without /service-status whose optional fields are %s', (_name, replacement) => {
  function startWithMinimalBackend() {
    const scenario = createScenario();
    scenario.server.injectFailure({ route: 'GET /service-status', mode: 'status', status: 404 });
    scenario.phone.network.rewriteBody = (body) =>
      body &&
      JSON.stringify(JSON.parse(body), (name, value) =>
        OPTIONAL_FIELDS.includes(name) ? replacement : value,
      );
    return startSignedIn(scenario);
  }

  test('fills the overview and the lists', async () => {
    const { app, user } = await startWithMinimalBackend();

    expect(app.client.cache.readData(overviewResource)?.changedAt).toBe(replacement);
    expect([user.getBadgeCount(), user.listThreads().length]).toEqual([2, 4]);
  });

  test('has its lists fetched again once they are no longer fresh', async () => {
    const { app, server, user } = await startWithMinimalBackend();
    await app.refreshData();
    expect(server.listRoutes()).toEqual(['GET /overview']);
    await server.callControl('POST', '/messages', { threadId: 'thread-bank', body: 'News' });

    await app.suspendProcess(LIST_FRESH_MS);

    expect(user.listMessages('thread-bank')[0]?.body).toBe('News');
  });

  test('yields one receipt for a submission of two files', async () => {
    const { app, user } = await startWithMinimalBackend();

    await user.sendForm(createSubmission(), [createPdf('front.pdf'), createPdf('back.pdf')]);

    const documents = app.client.cache.readItems(documentsResource)!.filter(({ clientRef }) => clientRef);
    const receipts = listReceipts({
      documents,
      hasMoreDocuments: false,
      changeReports: [],
      entries: app.entries,
    });
    expect(documents).toHaveLength(2);
    expect(receipts.map(({ files }) => files.length)).toEqual([2]);
  });

  test('lets the phone remember that a proposal was answered', async () => {
    const { app, user } = await startWithMinimalBackend();
    const proposalId = 'proposal-warehouse';

    await user.sendForm({ ...createNewThread(), mailbox: 'placement', proposalId });
    await app.restartProcess();

    const proposal = app.client.cache.readItems(proposalsResource)?.find(({ id }) => id === proposalId);
    expect(proposal?.answerThreadId).toBe(replacement);
    expect(app.client.localState.answeredProposals.get(proposalId)).toBe(true);
  });

  test('receives a message although the OS wrongly reports offline', async () => {
    const { app, phone, user } = await startWithMinimalBackend();
    phone.reportConnectivity(false);

    expect(app.getStatus(await user.sendForm(createNewThread()))).toBe('sent');
  });
});
