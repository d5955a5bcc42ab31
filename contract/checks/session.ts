import { randomUUID } from 'node:crypto';
import type { ClientProfile } from '@/types/profile.type';
import type { Session } from '@/types/session.type';
import { assertValue, type Checker } from '../checker';
import { assertError, type HttpResponse } from '../http';
import { MAX_FAILED_SIGN_IN_COUNT } from '../routes';

function sendPassword(checker: Checker, password: string): Promise<HttpResponse> {
  return checker.sendRequest('POST /auth/sign-in', {
    body: { username: checker.options.username, password },
  });
}

export function checkSignIn(checker: Checker): Promise<Session | undefined> {
  const { username, password } = checker.options;
  return checker.checkRule('POST /auth/sign-in', 'returns a session', () =>
    checker.callRoute('POST /auth/sign-in', { body: { username, password } }),
  );
}

export function checkProfile(checker: Checker, session: Session): Promise<ClientProfile | undefined> {
  return checker.checkRule('GET /profile', "returns the profile of the session's client", async () => {
    const profile = await checker.callRoute('GET /profile');
    assertValue('clientId', profile.clientId, session.clientId);
    return profile;
  });
}

export async function checkWrongPassword(checker: Checker): Promise<void> {
  await checker.checkRule('POST /auth/sign-in', 'answers 401 to a wrong password', async () => {
    assertError(await sendPassword(checker, randomUUID()), 401);
  });
}

export async function checkAccountLock(checker: Checker): Promise<void> {
  await checker.checkRule('POST /auth/sign-in', 'answers 423 after five wrong passwords', async () => {
    for (let attempt = 0; attempt < MAX_FAILED_SIGN_IN_COUNT; attempt += 1) {
      await sendPassword(checker, randomUUID());
    }
    assertError(await sendPassword(checker, checker.options.password), 423);
  });
}

export async function checkRefreshAndSignOut(checker: Checker, session: Session): Promise<void> {
  let { refreshToken } = session;
  await checker.checkRule('POST /auth/refresh', 'returns a working session for the same client', async () => {
    const renewedSession = await checker.callRoute('POST /auth/refresh', { body: { refreshToken } });
    refreshToken = renewedSession.refreshToken;
    checker.accessToken = renewedSession.accessToken;
    assertValue('clientId', renewedSession.clientId, session.clientId);
    assertValue('the status of GET /profile', (await checker.sendRequest('GET /profile')).status, 200);
  });
  await checker.checkRule('POST /auth/sign-out', 'makes POST /auth/refresh answer 401', async () => {
    await checker.callRoute('POST /auth/sign-out', { body: { refreshToken } });
    assertError(await checker.sendRequest('POST /auth/refresh', { body: { refreshToken } }), 401);
  });
}
