import { sessionSchema, type Session, type SignInRequest } from '@/types/session.type';
import type { HttpClient } from './lib/http-client';

export function createSession(http: HttpClient, credentials: SignInRequest): Promise<Session> {
  return http.requestJson({ method: 'POST', path: '/auth/sign-in', body: credentials }, sessionSchema);
}

export function refreshSession(http: HttpClient, refreshToken: string): Promise<Session> {
  return http.requestJson({ method: 'POST', path: '/auth/refresh', body: { refreshToken } }, sessionSchema);
}

export function revokeSession(http: HttpClient, refreshToken: string): Promise<void> {
  return http.requestNoContent({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } });
}
