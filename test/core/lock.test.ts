import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { HeadlessApp } from '../support/headless-app';
import { createReply } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const LOCK_DELAY_MS = 15 * MINUTE_MS;
const { startSignedIn } = setUpScenarios();

function getLockState(app: HeadlessApp) {
  return app.client.lock.store.getState();
}

describe.each([
  ['just under 15 minutes', LOCK_DELAY_MS - 1, false],
  ['15 minutes', LOCK_DELAY_MS, true],
])('%s in the background', (_name, durationMs, isLocked) => {
  test(`isLocked is ${isLocked} on return`, async () => {
    const { app } = await startSignedIn();

    await app.suspendProcess(durationMs);

    expect(getLockState(app)).toEqual({ isLocked, isForeground: true });
  });

  test(`isLocked is ${isLocked} before the first frame after a kill`, async () => {
    const { app, phone } = await startSignedIn();
    await app.advanceTime(HOUR_MS);
    phone.setAppState('background');
    app.killProcess();
    await app.suspendProcess(durationMs);

    await app.launchProcess();

    expect(getLockState(app).isLocked).toBe(isLocked);
  });
});

test('time in the foreground does not count towards the lock', async () => {
  const { app } = await startSignedIn();
  await app.advanceTime(HOUR_MS);

  await app.suspendProcess(MINUTE_MS);

  expect(getLockState(app).isLocked).toBe(false);
});

test('the app switcher ends the foreground state at once', async () => {
  const { app, phone } = await startSignedIn();

  phone.setAppState('inactive');

  expect(getLockState(app).isForeground).toBe(false);
});

test.each([3, -3])(
  'the clock jumps by %i days in the background: locked, also after it is reset',
  async (dayCount) => {
    const { app, phone } = await startSignedIn();
    phone.setAppState('background');
    phone.time.phoneOffsetMs = dayCount * DAY_MS;
    phone.setAppState('active');
    expect(getLockState(app).isLocked).toBe(true);

    phone.time.phoneOffsetMs = 0;
    await app.restartProcess();

    expect(getLockState(app).isLocked).toBe(true);
  },
);

test('the password unlocks the app and the open form survives', async () => {
  const { app, user } = await startSignedIn();
  const draft = user.typeValues({ note: 'Half a sentence' });
  await app.suspendProcess(LOCK_DELAY_MS);

  await app.signIn();

  expect(getLockState(app).isLocked).toBe(false);
  expect(user.getDraft()).toBe(draft);
});

test('the lock does not stop the outbox', async () => {
  const { app, user } = await startSignedIn();
  await app.setOnline(false);
  const entryId = await user.sendForm(createReply());
  await app.suspendProcess(LOCK_DELAY_MS);

  await app.setOnline(true);

  expect([getLockState(app).isLocked, app.getStatus(entryId)]).toEqual([true, 'sent']);
});
