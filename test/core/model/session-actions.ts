import * as fc from 'fast-check';
import { SETTINGS_KEYS } from '@/store/storage-keys';
import { ApiError } from '@/types/api-error.type';
import type { Scenario } from '../../support/scenario';
import { defineAction, defineClientAction } from './action';
import { chooseKey } from './faults';
import { checkInvariant, LOGINS, type Model } from './model';

const signInInputs = { login: chooseKey(LOGINS), isWipeConfirmed: fc.constantFrom(true, true, false) };

async function submitCredentials(
  model: Model,
  { app }: Scenario,
  { login: loginName, isWipeConfirmed }: { login: keyof typeof LOGINS; isWipeConfirmed: boolean },
) {
  // The lock screen accepts only the stored username.
  const login = app.session.client ? model.signedInLogin! : LOGINS[loginName];
  const previousOwners = model.possibleOwners;
  let isDeclined = false;
  model.possibleOwners = [...previousOwners, login];
  model.mustBeLocked = false;
  await app.signIn(login, async () => {
    if (isWipeConfirmed) model.recordWipeConfirmation();
    isDeclined = !isWipeConfirmed;
    return isWipeConfirmed;
  });
  if (isDeclined) model.possibleOwners = previousOwners;
  else if (!app.isKilled) model.possibleOwners = [login];
}

export const signIn = defineAction('signIn', signInInputs, submitCredentials);

export const mistypePassword = defineAction('mistypePassword', {}, async (_model, { app, server }) => {
  const error = await app.signIn({ ...LOGINS.B, password: 'wrong' }).catch((reason: unknown) => reason);
  checkInvariant(error instanceof ApiError, 'Session: a wrong password was accepted.');
  server.getCase(LOGINS.B).failedSignInCount = 0;
});

export const signOut = defineClientAction('signOut', {}, async (model, { app, phone }) => {
  model.recordWipeConfirmation();
  await app.signOut();
  // A process that is killed before it has stored the marker has not signed out.
  if (app.isKilled && !phone.storage.settings.has(SETTINGS_KEYS.wipeMarker)) return;
  model.possibleOwners = [];
  model.hasFeedbackQueue = false;
});

export const revokeSessions = defineAction('revokeSessions', {}, (_model, { server }) => {
  server.backend.state.sessions = [];
});

/** Reaches an account switch, or the return of the same client, in one step. */
export const signInAfterRefusal = defineAction(
  'signInAfterRefusal',
  signInInputs,
  async (model, scenario, input) => {
    scenario.server.backend.state.sessions = [];
    await scenario.app.suspendProcess(0);
    await submitCredentials(model, scenario, input);
  },
);
