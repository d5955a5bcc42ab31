import { MINUTE_MS } from '@/constants/durations';
import { documentsResource, uploadRequestsResource } from '@/queries/resources';
import { describeFailure } from '@/rules/entry-texts';
import { listReceipts } from '@/rules/receipts';
import { formatter } from '../support/formatter';
import { createPdf } from '../support/sample-files';
import { createReply, createSickNote, createSubmission } from '../support/sample-payloads';
import { setUpScenarios, type Scenario } from '../support/scenario';

const { startSignedIn } = setUpScenarios();

function createPdfs(count: number) {
  return Array.from({ length: count }, (_, index) => createPdf(`${index + 1}.pdf`));
}

function failUpload({ server }: Scenario, fileName: string, status: number) {
  server.injectFailure({ route: 'POST /documents', mode: 'status', status, fileName, count: 1 });
}

describe('of five files, the second gets 503 and the fourth is refused', () => {
  async function sendFiveFiles(refusalStatus = 413) {
    const scenario = await startSignedIn();
    failUpload(scenario, '2.pdf', 503);
    failUpload(scenario, '4.pdf', refusalStatus);
    const entryId = await scenario.user.sendForm(createSickNote(), createPdfs(5));
    await scenario.app.advanceTime(MINUTE_MS);
    return { ...scenario, entryId, refusedFile: scenario.app.getEntry(entryId).files[3]! };
  }

  test('only the second is retried', async () => {
    const { server } = await sendFiveFiles();

    expect(server.listUploadAttempts()).toEqual(['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf', '2.pdf']);
  });

  test.each([
    [413, 'tooLarge'],
    [415, 'wrongType'],
  ])('%i fails the fourth as %s, and the report is not sent without it', async (status, reason) => {
    const { app, server, entryId, refusedFile } = await sendFiveFiles(status);

    expect(refusedFile.refusal?.reason).toBe(reason);
    expect(app.getStatus(entryId)).toBe('failed');
    expect(server.listReceivedReports()).toEqual([]);
  });

  test('replacing the fourth sends the report with five files', async () => {
    const { server, user, entryId, refusedFile } = await sendFiveFiles();
    server.clearRequests();

    await user.replaceFile(entryId, refusedFile.id, createPdf('smaller.pdf'));

    expect(server.listUploadAttempts()).toEqual(['smaller.pdf']);
    expect(server.listReceivedReports()[0]?.documentIds).toHaveLength(5);
  });

  test('removing the fourth sends the report with four files', async () => {
    const { app, server, entryId, refusedFile } = await sendFiveFiles();

    app.client.outbox.replaceFile(entryId, refusedFile.id, null);
    await app.waitUntilIdle();

    expect(server.listReceivedReports()[0]?.documentIds).toHaveLength(4);
  });
});

test('of three files the second gets 500: there is no receipt until it alone has been sent again', async () => {
  const scenario = await startSignedIn();
  const { app, server, user } = scenario;
  failUpload(scenario, '2.pdf', 500);
  const entryId = await user.sendForm(createSubmission(), createPdfs(3));
  const findReceipt = () =>
    listReceipts({
      documents: app.client.cache.readItems(documentsResource) ?? [],
      hasMoreDocuments: false,
      changeReports: [],
      entries: app.entries,
    }).find(({ id }) => id === entryId);

  await app.refreshData();
  expect(findReceipt()).toBeUndefined();
  await app.advanceTime(MINUTE_MS);

  expect(findReceipt()?.files).toHaveLength(3);
  expect(server.listUploadAttempts()).toEqual(['1.pdf', '2.pdf', '3.pdf', '2.pdf']);
});

test("removing a submission's last outstanding file completes it and leaves the upload request open", async () => {
  const scenario = await startSignedIn();
  const { app, user } = scenario;
  failUpload(scenario, '2.pdf', 413);
  const entryId = await user.sendForm(createSubmission('request-payslip'), createPdfs(2));

  app.client.outbox.replaceFile(entryId, app.getEntry(entryId).files[1]!.id, null);
  await app.refreshData();

  expect(app.getStatus(entryId)).toBe('sent');
  expect(app.client.cache.readData(uploadRequestsResource)).toContainEqual(
    expect.objectContaining({ id: 'request-payslip', state: 'open' }),
  );
});

test("a message's attachment gets 400: it fails with the reason, keeps its text and blocks no later reply", async () => {
  const { app, server, user } = await startSignedIn();
  server.injectFailure({ route: 'POST /documents', mode: 'status', status: 400, message: 'Damaged file.' });

  const entryId = await user.sendForm(createReply('Kept'), createPdfs(1));
  await user.sendForm(createReply('Later'));

  expect(describeFailure(formatter, app.getEntry(entryId))).toContain('1.pdf: Damaged file.');
  expect(app.getEntry(entryId).payload).toEqual(createReply('Kept'));
  expect(server.listReceivedBodies()).toEqual(['Later']);
});

describe('while an item waits', () => {
  test('its thread is closed: it fails with the reason and keeps its text', async () => {
    const { app, server, user } = await startSignedIn();
    await app.setOnline(false);
    const entryId = await user.sendForm(createReply('Kept'));
    await server.callControl('POST', '/threads/thread-bank/close');

    await app.setOnline(true);

    expect(app.getEntry(entryId)).toMatchObject({
      payload: { body: 'Kept' },
      refusal: { message: expect.stringContaining('closed') },
    });
  });

  test('its upload request is withdrawn: it fails with the reason and can be sent under another matter', async () => {
    const scenario = await startSignedIn();
    const { app, server, user } = scenario;
    failUpload(scenario, '1.pdf', 503);
    const entryId = await user.sendForm(createSubmission('request-payslip'), createPdfs(1));
    await server.callControl('DELETE', '/upload-requests/request-payslip');

    await app.advanceTime(MINUTE_MS);
    expect(describeFailure(formatter, app.getEntry(entryId))).toContain('withdrawn');
    user.editEntry(entryId, createSubmission());
    await app.waitUntilIdle();

    expect(server.listReceivedDocuments()).toMatchObject([{ fileName: '1.pdf', matterType: 'general' }]);
  });

  test("the picker's copy is purged and the app restarts: the file uploads once", async () => {
    const { app, phone, server, user } = await startSignedIn();
    const file = createPdf('payslip.pdf');
    await app.setOnline(false);
    await user.sendForm(createSubmission(), [file]);

    phone.storage.temporaryFiles.clear();
    await app.restartProcess();
    await app.setOnline(true);

    expect(server.listUploadAttempts()).toEqual(['payslip.pdf']);
    expect(server.listReceivedDocuments()[0]?.bytes).toEqual(Buffer.from(file.bytes));
  });

  test('its stored file disappears: the app asks for that file again and sends no report', async () => {
    const { app, phone, server, user } = await startSignedIn();
    await app.setOnline(false);
    const entryId = await user.sendForm(createSickNote(), createPdfs(2));

    phone.storage.durableFiles.delete(app.getEntry(entryId).files[0]!.id);
    await app.setOnline(true);

    expect(app.getEntry(entryId).files.map(({ refusal }) => refusal)).toEqual([
      { reason: 'fileMissing' },
      null,
    ]);
    expect(server.listReceivedReports()).toEqual([]);
  });
});
