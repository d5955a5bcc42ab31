import type { NotificationPrefs, PushRegistration, PushType } from '@/types/push.type';
import type { BackendState } from '../state';
import type { ClientCase } from './client-case';
import { listSessions, type ServerSession } from './sessions';

interface Push {
  sequence: number;
  type: string;
  id: string;
}

export interface PushSubscription {
  registration: PushRegistration;
  pushes: Push[];
}

const PREFERENCE_BY_TYPE: ReadonlyMap<string, keyof NotificationPrefs> = new Map<
  PushType,
  keyof NotificationPrefs
>([
  ['message', 'messages'],
  ['appointment', 'appointments'],
  ['proposal', 'proposals'],
  ['application', 'statusChanges'],
  ['uploadRequest', 'statusChanges'],
  ['officialFile', 'statusChanges'],
]);

function findSessionByPushToken(state: BackendState, token: string): ServerSession | undefined {
  return state.sessions.find((session) => session.pushSubscription?.registration.token === token);
}

export function registerPush(
  state: BackendState,
  session: ServerSession,
  registration: PushRegistration,
): void {
  const previousSession = findSessionByPushToken(state, registration.token);
  if (previousSession && previousSession !== session) previousSession.pushSubscription = undefined;
  session.pushSubscription = { registration, pushes: session.pushSubscription?.pushes ?? [] };
}

export function listSubscriptions(state: BackendState, client: ClientCase): PushSubscription[] {
  return listSessions(state, client).flatMap((session) => session.pushSubscription ?? []);
}

/** A `type` outside the contract has no preference and is always delivered. */
export function emitPush(state: BackendState, client: ClientCase, type: string, id: string): Push {
  state.pushSequence += 1;
  const push: Push = { sequence: state.pushSequence, type, id };
  const preference = PREFERENCE_BY_TYPE.get(type);
  for (const { registration, pushes } of listSubscriptions(state, client)) {
    if (!preference || registration.prefs[preference]) pushes.push(push);
  }
  return push;
}

export function listPushes(state: BackendState, token: string, afterSequence: number): Push[] {
  const pushes = findSessionByPushToken(state, token)?.pushSubscription?.pushes ?? [];
  return pushes.filter((push) => push.sequence > afterSequence);
}
