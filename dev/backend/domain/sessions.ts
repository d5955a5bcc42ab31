import { MINUTE_MS } from '@/constants/durations';
import { MAX_FAILED_SIGN_IN_COUNT } from '@/contract/routes';
import type { Session, SignInRequest } from '@/types/session.type';
import type { BackendState } from '../state';
import { TEST_LOGINS } from '../test-logins';
import { formatInstant } from './agency-time';
import { ApiError } from './api-error';
import { createId, getClient, type ClientCase } from './client-case';
import type { PushSubscription } from './pushes';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

export interface ServerSession extends Tokens {
  clientId: string;
  pushSubscription?: PushSubscription;
}

function createTokens(state: BackendState): Tokens {
  return {
    accessToken: createId('access'),
    refreshToken: createId('refresh'),
    expiresAtMs: state.now() + ACCESS_TOKEN_LIFETIME_MS,
  };
}

function serializeSession({ accessToken, refreshToken, expiresAtMs, clientId }: ServerSession): Session {
  return { accessToken, refreshToken, expiresAt: formatInstant(expiresAtMs), clientId };
}

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalidCredentials', 'The username or password is not correct.');
}

export function createSessionError(): ApiError {
  return new ApiError(401, 'invalidToken', 'Your session has ended. Please sign in again.');
}

export function isLocked(client: ClientCase): boolean {
  return client.failedSignInCount >= MAX_FAILED_SIGN_IN_COUNT;
}

export function signIn(state: BackendState, { username, password }: SignInRequest): Session {
  const login = Object.values(TEST_LOGINS).find((candidate) => candidate.username === username);
  if (!login) throw createCredentialsError();

  const client = getClient(state, login.clientId);
  const isPasswordCorrect = password === login.password;
  if (!isPasswordCorrect) client.failedSignInCount += 1;
  if (isLocked(client)) {
    throw new ApiError(
      423,
      'accountLocked',
      'Your account is locked after five failed attempts. Please call the hotline.',
    );
  }
  if (!isPasswordCorrect) throw createCredentialsError();

  client.failedSignInCount = 0;
  const session: ServerSession = { ...createTokens(state), clientId: login.clientId };
  state.sessions.push(session);
  return serializeSession(session);
}

export function refreshSession(state: BackendState, refreshToken: string): Session {
  const session = state.sessions.find((candidate) => candidate.refreshToken === refreshToken);
  if (!session) throw createSessionError();
  Object.assign(session, createTokens(state));
  return serializeSession(session);
}

export function signOut(state: BackendState, refreshToken: string): void {
  state.sessions = state.sessions.filter((session) => session.refreshToken !== refreshToken);
}

export function listSessions(state: BackendState, client: ClientCase): ServerSession[] {
  return state.sessions.filter((session) => session.clientId === client.profile.clientId);
}

export function expireAccessTokens(state: BackendState, client: ClientCase): void {
  for (const session of listSessions(state, client)) session.expiresAtMs = -Infinity;
}

export function revokeSessions(state: BackendState, client: ClientCase): void {
  for (const session of listSessions(state, client)) signOut(state, session.refreshToken);
}
