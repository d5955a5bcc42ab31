import { SECOND_MS } from '@/constants/durations';
import { MAX_RETRY_DELAY_MS } from '@/constants/limits';
import { mergeMessages, mergeThreads } from '@/rules/mail';
import { createEntryReceipt } from '@/rules/receipts';
import { createPdf } from '../support/sample-files';
import { createNewThread, createReply, createSickNote, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const REPLY_ROUTE = 'POST /threads/{id}/messages';
const { startSignedIn } = setUpScenarios();

describe('the server commits a send and the response is lost', () => {
  test.each(['dropReply', 'statusAfterCommit'] as const)(
    '%s: the retry keeps the key and returns the first reference number',
    async (mode) => {
      const { app, server, user } = await startSignedIn();
      server.injectFailure({ route: 'POST /documents', mode, count: 1 });
      const entryId = await user.sendForm(createSubmission(), [createPdf('payslip.pdf')]);
      const [document] = server.listReceivedDocuments();
      expect(app.getStatus(entryId)).toBe('waiting');

      await app.advanceTime(MAX_RETRY_DELAY_MS);

      expect(server.listIdempotencyKeys('POST /documents')).toEqual([
        document?.clientRef,
        document?.clientRef,
      ]);
      expect(server.listReceivedDocuments()).toHaveLength(1);
      expect(createEntryReceipt(app.getEntry(entryId))?.referenceNo).toBe(document?.referenceNo);
    },
  );

  test('a refresh before the retry merges the reply into one message, marked sent', async () => {
    const { app, server, user } = await startSignedIn();
    const previousCount = user.listMessages('thread-bank').length;
    server.injectFailure({ route: REPLY_ROUTE, mode: 'dropReply' });
    const entryId = await user.sendForm(createReply());

    await app.refreshData();

    expect(app.getStatus(entryId)).toBe('sent');
    expect(mergeMessages(user.listMessages('thread-bank'), app.entries, 'thread-bank')).toHaveLength(
      previousCount + 1,
    );
  });

  test('a refresh before the retry merges the new thread into one thread, marked sent', async () => {
    const { app, server, user } = await startSignedIn();
    const previousCount = user.listThreads().length;
    server.injectFailure({ route: 'POST /threads', mode: 'dropReply' });
    const entryId = await user.sendForm(createNewThread());

    await app.refreshData();

    expect(app.getStatus(entryId)).toBe('sent');
    expect(mergeThreads(user.listThreads(), app.entries, 'benefits')).toHaveLength(previousCount + 1);
  });
});

describe('triggers that coincide', () => {
  test('a double tap on Send makes one entry and one message', async () => {
    const { app, server, user } = await startSignedIn();
    const content = await user.fillForm(createReply('Once'));

    app.client.outbox.addEntry(content);
    app.client.outbox.addEntry(content);
    await app.waitUntilIdle();

    expect(app.entries).toHaveLength(1);
    expect(server.listReceivedBodies()).toEqual(['Once']);
  });

  test('a reconnect, a return to the foreground and the retry timer start one request', async () => {
    const { app, phone, server, user } = await startSignedIn();
    await app.setOnline(false);
    await user.sendForm(createReply());

    phone.network.isReachable = true;
    phone.time.fireNextTimer(Infinity);
    phone.reportConnectivity(true);
    phone.setAppState('active');
    await app.waitUntilIdle();

    expect(server.listRequests(REPLY_ROUTE)).toHaveLength(1);
  });
});

describe('the app is killed', () => {
  test('before the entry is written: the form is kept and nothing is sent', async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.storage.injectFault({ effect: 'kill', keyPrefix: 'outbox.' });
    await expect(user.sendForm(createReply('Kept'))).rejects.toThrow();

    await app.restartProcess();

    expect(user.getDraft()?.values.text).toContain('Kept');
    expect(server.listReceivedBodies()).toEqual([]);
  });

  test('between writing the entry and clearing the form: the form is empty and the message arrives once', async () => {
    const { app, phone, server, user } = await startSignedIn();
    const content = await user.fillForm(createReply('Once'));
    phone.storage.injectFault({ effect: 'kill', keyPrefix: 'draft.' });
    app.client.outbox.addEntry(content);

    await app.restartProcess();

    expect(user.getDraft()).toBeUndefined();
    expect(server.listReceivedBodies()).toEqual(['Once']);
  });

  test('in mid-upload: the restart resumes with the same key', async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('request', 'POST /documents');
    const entryId = await user.sendForm(createSubmission(), [createPdf('payslip.pdf')]);

    await app.restartProcess();
    await app.releaseHeldTransfers();

    expect(server.listUploadAttempts()).toHaveLength(2);
    expect(server.listReceivedDocuments()).toHaveLength(1);
    expect(app.getStatus(entryId)).toBe('sent');
  });

  test('between the 200 and saving it: the restart replays by key', async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('response', REPLY_ROUTE);
    const entryId = await user.sendForm(createReply('Once'));
    phone.storage.injectFault({ effect: 'kill', keyPrefix: 'outbox.' });
    await app.releaseHeldTransfers();
    expect(app.isKilled).toBe(true);

    await app.restartProcess();

    expect(server.listReceivedBodies()).toEqual(['Once']);
    expect(app.getStatus(entryId)).toBe('sent');
  });

  test("after a sick note's files are uploaded: only the report is sent, and only then is there a receipt", async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('request', 'POST /change-reports');
    const entryId = await user.sendForm(createSickNote(), [createPdf('front.pdf'), createPdf('back.pdf')]);
    expect(createEntryReceipt(app.getEntry(entryId))).toBeNull();

    await app.restartProcess();

    expect(server.listUploadAttempts()).toEqual(['front.pdf', 'back.pdf']);
    expect(server.listReceivedReports()).toMatchObject([
      { referenceNo: createEntryReceipt(app.getEntry(entryId))?.referenceNo },
    ]);
  });
});

describe('the disk is full', () => {
  test('at Submit: the form is kept with its file, and there is no entry', async () => {
    const { app, phone, user } = await startSignedIn();
    const content = await user.fillForm(createSickNote(), [createPdf('note.pdf')]);
    phone.storage.injectFault({ effect: 'diskFull', count: Infinity });

    expect(() => app.client.outbox.addEntry(content)).toThrow();
    await app.restartProcess();

    expect(app.entries).toEqual([]);
    expect(user.getDraft()?.files).toEqual(content.files);
    expect(phone.storage.durableFiles.size).toBe(1);
  });

  test('when saving an acknowledgement: the request is replayed by key', async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('response', 'POST /threads');
    const entryId = await user.sendForm(createNewThread('Once'));
    phone.storage.injectFault({ effect: 'diskFull' });
    await app.releaseHeldTransfers();
    expect(app.getStatus(entryId)).toBe('waiting');

    await app.advanceTime(MAX_RETRY_DELAY_MS);

    expect(app.getStatus(entryId)).toBe('sent');
    expect(server.listReceivedBodies()).toEqual(['Once']);
  });
});

describe('order within a thread', () => {
  test("replies to an unsent thread wait for it, then go in order under the server's id", async () => {
    const { app, server, user } = await startSignedIn();
    await app.setOnline(false);
    const localThreadId = await user.sendForm(createNewThread('First'));
    await user.sendForm(createReply('Second', localThreadId));
    await user.sendForm(createReply('Third', localThreadId));
    await user.sendForm(createReply('Another thread'));
    server.injectFailure({ route: 'POST /threads', mode: 'status', status: 400, count: 1 });

    await app.setOnline(true);
    expect(server.listReceivedBodies()).toEqual(['Another thread']);
    await user.retryEntry(localThreadId);

    const { threads, messages } = server.getCase();
    const threadMessages = messages.filter(({ threadId }) => threadId === threads.at(-1)?.id);
    expect(threadMessages.map(({ body }) => body)).toEqual(['First', 'Second', 'Third']);
  });

  test("a reply waits behind an earlier reply's upload", async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('request', 'POST /documents');
    await user.sendForm(createReply('First'), [createPdf('statement.pdf')]);
    await user.sendForm(createReply('Second'));

    await app.releaseHeldTransfers();

    expect(server.listReceivedBodies()).toEqual(['First', 'Second']);
  });

  test('a reply to a thread that was discarded unsent fails and keeps its text', async () => {
    const { app, user } = await startSignedIn();
    await app.setOnline(false);
    const localThreadId = await user.sendForm(createNewThread());
    const replyId = await user.sendForm(createReply('Kept', localThreadId));

    app.client.outbox.discardEntry(localThreadId);
    await app.setOnline(true);

    expect(app.getEntry(replyId)).toMatchObject({
      refusal: { reason: 'refused' },
      payload: { body: 'Kept' },
    });
  });
});

describe('editing', () => {
  test('an entry that was queued offline is never attempted, so it can be edited', async () => {
    const { app, server, user } = await startSignedIn();
    await app.setOnline(false);
    const entryId = await user.sendForm(createReply('Original'));
    await app.advanceTime(60 * SECOND_MS);

    expect(user.editEntry(entryId, createReply('Edited'))).toBe(true);
    await app.setOnline(true);

    expect(server.listReceivedBodies()).toEqual(['Edited']);
  });

  test('an attachment that was refused after a lost response is not stored twice', async () => {
    const { app, server, user } = await startSignedIn();
    server.injectFailure({ route: 'POST /documents', mode: 'dropReply', count: 1 });
    server.injectFailure({ route: 'POST /documents', mode: 'status', status: 400, count: 1 });
    const entryId = await user.sendForm(createReply(), [createPdf('statement.pdf')]);
    await app.advanceTime(MAX_RETRY_DELAY_MS);

    user.editEntry(entryId, createReply('Edited'));
    await app.waitUntilIdle();

    expect(server.listReceivedBodies()).toEqual(['Edited']);
    expect(server.listReceivedDocuments()).toHaveLength(1);
  });

  test('an entry whose outcome is unknown cannot be edited, even after a restart', async () => {
    const { app, server, user } = await startSignedIn();
    server.injectFailure({ route: REPLY_ROUTE, mode: 'dropReply' });
    const entryId = await user.sendForm(createReply());
    await app.setOnline(false);

    await app.restartProcess();

    expect(user.editEntry(entryId, createReply('Edited'))).toBe(false);
  });
});

test('a sent draft leaves an empty form, no stored file and one message', async () => {
  const { phone, server, user } = await startSignedIn();

  await user.sendForm(createNewThread('Once'), [createPdf('statement.pdf')]);

  expect(user.getDraft()).toBeUndefined();
  expect([...phone.storage.durableFiles, ...phone.storage.temporaryFiles]).toEqual([]);
  expect(server.listReceivedBodies()).toEqual(['Once']);
});
