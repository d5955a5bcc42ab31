import { ignoreError } from '@/store/task-queue';
import { ApiError, isRefusal } from '@/types/api-error.type';
import type { Session } from '@/types/session.type';
import { refreshSession } from '../auth.api';
import { createHttpClient } from './http-client';
import type { ApiRequest, SendRequest } from './send-request';

const UNAUTHORIZED = 401;

interface TokenRenewalOptions {
  initialSession: Session;
  sendRequest: SendRequest;
  saveSession(session: Session): Promise<void>;
  onRefreshRefused(): void;
}

export interface TokenRenewal {
  /** Adds the access token. After a 401 it renews the session and replays the request once. */
  sendAuthorized: SendRequest;
  getSession(): Session;
  replaceSession(session: Session): Promise<void>;
}

export function createTokenRenewal(options: TokenRenewalOptions): TokenRenewal {
  const { sendRequest, saveSession, onRefreshRefused } = options;
  let session = options.initialSession;
  let pendingRenewal: Promise<void> | null = null;

  async function replaceSession(newSession: Session): Promise<void> {
    // The server has already rotated the tokens, so they are used even if they cannot be saved.
    await saveSession(newSession).catch(ignoreError);
    session = newSession;
  }

  async function renewSession(): Promise<void> {
    const expiredSession = session;
    try {
      const renewed = await refreshSession(createHttpClient(sendRequest), expiredSession.refreshToken);
      if (renewed.clientId !== expiredSession.clientId) throw new ApiError('unreachable');
      if (session === expiredSession) await replaceSession(renewed);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // A password unlock may have replaced the session while the refresh was in flight.
      if (session !== expiredSession) return;
      onRefreshRefused();
      // The original request was not refused on its merits and must stay queued.
      throw new ApiError('unavailable');
    } finally {
      pendingRenewal = null;
    }
  }

  function sendWithToken(request: ApiRequest, accessToken: string): ReturnType<SendRequest> {
    return sendRequest({ ...request, headers: { Authorization: `Bearer ${accessToken}` } });
  }

  return {
    getSession: () => session,
    replaceSession,
    async sendAuthorized(request) {
      const usedSession = session;
      try {
        return await sendWithToken(request, usedSession.accessToken);
      } catch (error) {
        if (!isRefusal(error, UNAUTHORIZED)) throw error;
      }
      if (session === usedSession) pendingRenewal ??= renewSession();
      await pendingRenewal;
      try {
        return await sendWithToken(request, session.accessToken);
      } catch (error) {
        throw isRefusal(error, UNAUTHORIZED) ? new ApiError('unavailable', error.details) : error;
      }
    },
  };
}
