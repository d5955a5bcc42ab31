import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import type { HeadlessApp } from '../support/headless-app';
import { setUpScenarios } from '../support/scenario';

const TEXT = 'The text is too small.';
const { createScenario, startSignedIn } = setUpScenarios();

function sendFeedback(app: HeadlessApp, draftId = 'first-draft') {
  return app.runUntilIdle(app.runtime.feedback.submitFeedback(draftId, { rating: '4', text: TEXT }));
}

async function queueFeedbackOffline() {
  const scenario = await startSignedIn();
  await scenario.app.setOnline(false);
  await sendFeedback(scenario.app);
  return scenario;
}

test('feedback from a signed-in client holds no token, cookie or identifier', async () => {
  const { app, server } = await startSignedIn();

  await sendFeedback(app);

  const [request] = server.listRequests('POST /feedback');
  expect(request?.body).toEqual({ rating: 4, text: TEXT, appVersion: '1.0.0', sentAt: expect.any(String) });
  expect(JSON.stringify(request?.headers)).not.toMatch(/authorization|cookie|lindqvist|push-token/);
});

test('feedback with an expired token causes no refresh', async () => {
  const { app, server } = await startSignedIn();
  await server.callControl('POST', '/expire-access-tokens');

  await sendFeedback(app);

  expect(server.listRequests()).toMatchObject([{ route: 'POST /feedback', status: 204 }]);
});

test("a visitor's feedback arrives once when its response is lost", async () => {
  const { app, server } = createScenario();
  await app.restartProcess();
  server.injectFailure({ route: 'POST /feedback', mode: 'dropReply', count: 1 });

  await sendFeedback(app);
  await app.advanceTime(MINUTE_MS);

  expect(server.listRequests('POST /feedback')).toHaveLength(2);
  expect(server.backend.state.feedback).toHaveLength(1);
});

test('a feedback database that cannot be opened does not keep the client from the app', async () => {
  const { app, phone } = await queueFeedbackOffline();
  const { id } = (await app.runtime.secrets.readFeedbackDatabase())!;
  phone.storage.databases.set(id, { encryptionKey: 'another key', records: new Map() });

  await app.restartProcess();

  expect(app.session.phase).toBe('signedIn');
});

describe('feedback that is sent offline', () => {
  test("waits outside the account's queue, across a restart", async () => {
    const { app, server } = await queueFeedbackOffline();
    expect(app.entries).toEqual([]);

    await app.restartProcess();
    await app.setOnline(true);

    expect(server.backend.state.feedback).toMatchObject([{ text: TEXT }]);
  });

  test('keeps its text when it fails', async () => {
    const { app } = await queueFeedbackOffline();

    await app.suspendProcess(DAY_MS);

    expect(app.runtime.feedback.store.getState().entries).toMatchObject([
      { pauseReason: 'expired', payload: { feedback: { text: TEXT } } },
    ]);
  });

  test('is wiped by sign-out, after which new feedback can be sent', async () => {
    const { app, phone, server } = await queueFeedbackOffline();

    await app.signOut();
    expect(phone.storage.listClientItems()).toEqual([]);
    await app.setOnline(true);
    await sendFeedback(app, 'second-draft');

    expect(server.backend.state.feedback).toHaveLength(1);
  });
});
