import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/durations';
import { MAX_RETRY_DELAY_MS, TRANSFER_STALL_TIMEOUT_MS } from '@/constants/limits';
import { computeBackoffMs } from '@/outbox/failures';
import { overviewResource } from '@/queries/resources';
import { describeFailure } from '@/rules/entry-texts';
import { createEntryReceipt } from '@/rules/receipts';
import { formatter } from '../support/formatter';
import { createPdf } from '../support/sample-files';
import { createNewThread, createReply, createSubmission } from '../support/sample-payloads';
import { setUpScenarios, type Scenario } from '../support/scenario';

const { startSignedIn } = setUpScenarios();

function getDelayCause({ app }: Scenario, entryId: string) {
  return app.client.outbox.activity.getState()[app.getEntry(entryId).idempotencyKey]?.delayCause;
}

describe('a slow link', () => {
  async function startSlowUpload() {
    const scenario = await startSignedIn();
    scenario.phone.network.holdNext('request', 'POST /documents');
    const entryId = await scenario.user.sendForm(createSubmission(), [createPdf('large.pdf')]);
    return { ...scenario, entryId, upload: scenario.phone.network.exchanges.at(-1)! };
  }

  test('an upload that makes progress for 200 s does not time out', async () => {
    const { app, server, entryId, upload } = await startSlowUpload();

    for (const progress of [0.25, 0.5, 0.75, 1]) {
      await app.advanceTime(50 * SECOND_MS);
      upload.config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true });
    }
    await app.releaseHeldTransfers();

    expect(app.getStatus(entryId)).toBe('sent');
    expect(server.listUploadAttempts()).toHaveLength(1);
  });

  test('an upload that stalls is aborted and sent again', async () => {
    const { app, entryId, upload } = await startSlowUpload();

    await app.advanceTime(TRANSFER_STALL_TIMEOUT_MS - 1);
    expect(upload.isPending).toBe(true);
    await app.advanceTime(1 + MAX_RETRY_DELAY_MS);

    expect(app.getStatus(entryId)).toBe('sent');
  });

  test("a text message overtakes another item's upload", async () => {
    const { app, user, entryId } = await startSlowUpload();

    const messageId = await user.sendForm(createReply());

    expect([app.getStatus(entryId), app.getStatus(messageId)]).toEqual(['waiting', 'sent']);
  });
});

test.each([
  ['200 with HTML', { mode: 'html' }],
  ['a redirect', { mode: 'redirect' }],
  ['truncated JSON', { mode: 'truncatedJson' }],
  ['401 with HTML', { mode: 'html', status: 401 }],
  ['a broken connection', { mode: 'dropRequest' }],
] as const)(
  'a captive portal or proxy answers with %s: not sent, not signed out, cache kept',
  async (_name, failure) => {
    const scenario = await startSignedIn();
    const { app, server, user } = scenario;
    const getOverviewState = () => app.client.cache.queryClient.getQueryState(overviewResource.queryKey);
    const { data, dataUpdatedAt } = getOverviewState()!;
    server.injectFailure({ route: '*', ...failure });

    const entryId = await user.sendForm(createReply());
    await app.refreshData();

    expect(app.getStatus(entryId)).toBe('waiting');
    expect(getDelayCause(scenario, entryId)).toBe('connection');
    expect(getOverviewState()).toMatchObject({ data, dataUpdatedAt, error: { kind: 'unreachable' } });
  },
);

describe('the network returns without an event', () => {
  test.each([
    ['connected', true],
    ['offline', false],
  ])('while the OS keeps reporting %s: a text message leaves within 30 s', async (_name, isConnected) => {
    const { app, phone, user } = await startSignedIn();
    phone.network.isReachable = false;
    phone.reportConnectivity(isConnected);
    const entryId = await user.sendForm(createReply());
    await app.advanceTime(10 * MINUTE_MS);

    phone.network.isReachable = true;
    await app.advanceTime(30 * SECOND_MS);

    expect(app.getStatus(entryId)).toBe('sent');
  });

  test('just after a request has started to hang: a text message leaves within 30 s', async () => {
    const { app, phone, server, user } = await startSignedIn();
    phone.network.holdNext('request', 'POST /threads');
    await user.sendForm(createNewThread('In time'));

    await app.advanceTime(30 * SECOND_MS);

    expect(server.listReceivedBodies()).toEqual(['In time']);
  });
});

describe.each([503, 429])('hours of %i with Retry-After', (status) => {
  async function sendDuringOutage() {
    const scenario = await startSignedIn();
    scenario.server.injectFailure({
      route: 'POST /threads',
      mode: 'status',
      status,
      retryAfterSeconds: 5 * 3600,
    });
    return { ...scenario, entryId: await scenario.user.sendForm(createNewThread()) };
  }

  test('the delay is honoured, also on a return to the foreground', async () => {
    const { app, server } = await sendDuringOutage();

    await app.suspendProcess(HOUR_MS);
    await app.advanceTime(4 * HOUR_MS);
    expect(server.listRequests('POST /threads')).toHaveLength(1);
    await app.advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.listRequests('POST /threads')).toHaveLength(2);
  });

  test('it is shown as a service problem', async () => {
    const scenario = await sendDuringOutage();

    expect(getDelayCause(scenario, scenario.entryId)).toBe('service');
  });

  test('expiry still runs', async () => {
    const { app, entryId } = await sendDuringOutage();

    await app.advanceTime(DAY_MS + MINUTE_MS);

    expect(app.getEntry(entryId).pauseReason).toBe('expired');
  });
});

test('the retry delay has jitter and an upper limit', () => {
  const delays = Array.from({ length: 100 }, () => computeBackoffMs(2000));

  expect(new Set(delays).size).toBeGreaterThan(1);
  expect(Math.max(...delays)).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
});

describe('queued on Friday, next opened on Monday', () => {
  async function reopenAfterWeekend() {
    const scenario = await startSignedIn();
    const { app, phone, user } = scenario;
    await app.setOnline(false);
    const entry = app.getEntry(await user.sendForm(createNewThread()));
    app.killProcess();
    phone.time.nowMs += 3 * DAY_MS;
    await app.setOnline(true);
    await app.restartProcess();
    return { ...scenario, entry };
  }

  test('expiry runs before any attempt, and the entry is shown as not sent', async () => {
    const { app, server, entry } = await reopenAfterWeekend();

    expect(app.getStatus(entry.id)).toBe('failed');
    expect(describeFailure(formatter, app.getEntry(entry.id))).toContain(formatter.t('outbox.notSent'));
    expect(server.listRequests('POST /threads')).toEqual([]);
  });

  test('Retry keeps the key and starts another 24 hours', async () => {
    const { app, server, user, entry } = await reopenAfterWeekend();
    await app.setOnline(false);

    await user.retryEntry(entry.id);
    await app.suspendProcess(DAY_MS - 1);
    await app.setOnline(true);

    expect(server.getCase().messages.at(-1)?.clientRef).toBe(entry.idempotencyKey);
  });
});

describe('with a request in flight', () => {
  async function holdResponse() {
    const scenario = await startSignedIn();
    scenario.phone.network.holdNext('response', 'POST /threads');
    return { ...scenario, entryId: await scenario.user.sendForm(createNewThread()) };
  }

  test('the 24 hours end: the acknowledgement wins', async () => {
    const { app, phone, entryId } = await holdResponse();
    phone.time.phoneOffsetMs = DAY_MS;
    app.client.outbox.flushEntries();
    expect(app.getStatus(entryId)).toBe('failed');

    await app.releaseHeldTransfers();

    expect(app.getStatus(entryId)).toBe('sent');
  });

  test('the user discards the entry: the thread appears once it is acknowledged', async () => {
    const { app, user, entryId } = await holdResponse();
    app.client.outbox.discardEntry(entryId);

    await app.releaseHeldTransfers();

    expect(user.listThreads()[0]?.subject).toBe(createNewThread().subject);
  });
});

test('a server that never answers: the entry fails after 24 hours as "not confirmed", without a receipt', async () => {
  const { app, phone, user } = await startSignedIn();
  phone.network.holdNext('request', 'POST /documents');
  const entryId = await user.sendForm(createSubmission(), [createPdf('payslip.pdf')]);
  expect(app.getStatus(entryId)).toBe('waiting');

  await app.suspendProcess(DAY_MS);

  expect(app.getStatus(entryId)).toBe('failed');
  expect(describeFailure(formatter, app.getEntry(entryId))).toContain(formatter.t('outbox.notConfirmed'));
  expect(createEntryReceipt(app.getEntry(entryId))).toBeNull();
});

test.each([3, -3])(
  'the clock jumps by %i days: a waiting entry expires and keeps its content',
  async (dayCount) => {
    const { app, phone, user } = await startSignedIn();
    await app.setOnline(false);
    const entryId = await user.sendForm(createReply('Kept'), [createPdf('statement.pdf')]);

    phone.time.phoneOffsetMs = dayCount * DAY_MS;
    await app.advanceTime(MINUTE_MS);

    expect(app.getEntry(entryId)).toMatchObject({ pauseReason: 'expired', payload: { body: 'Kept' } });
    expect(phone.storage.durableFiles.size).toBe(1);
  },
);
