import * as fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/durations';
import { closeThread, sendAgencyMessage } from '@/dev/backend/domain/mail';
import { setConsent } from '@/dev/backend/domain/official-files';
import { withdrawUploadRequest } from '@/dev/backend/domain/upload-requests';
import { defineAction, defineClientAction, selectItem } from './action';

const LOCK_MINUTES = 15;

export const setNetwork = defineAction(
  'setNetwork',
  { isReachable: fc.boolean(), isReported: fc.constantFrom(true, true, false) },
  (_model, { phone }, { isReachable, isReported }) => {
    phone.network.isReachable = isReachable;
    if (isReported) phone.reportConnectivity(isReachable);
  },
);

/** Delivers one held request or response, after others that were sent later. */
export const releaseTransfer = defineAction(
  'releaseTransfer',
  { index: fc.nat(2) },
  (_model, { phone }, { index }) => {
    const { network } = phone;
    network.releaseHeld(Math.min(index, network.heldTransfers.length - 1), 1);
  },
);

export const advanceTime = defineAction(
  'advanceTime',
  { seconds: fc.constantFrom(3, 25, 70) },
  (_model, { app }, { seconds }) => app.advanceTime(seconds * SECOND_MS),
);

export const shiftClock = defineAction(
  'shiftClock',
  { hours: fc.constantFrom(1, -1, 72, -72) },
  (_model, { phone }, { hours }) => (phone.time.phoneOffsetMs += hours * HOUR_MS),
);

export const leaveApp = defineAction(
  'leaveApp',
  { minutes: fc.constantFrom(0, 14, 15, 1500), isKilled: fc.boolean() },
  async (model, { app, phone }, { minutes, isKilled }) => {
    phone.setAppState('background');
    if (isKilled) app.killProcess();
    await app.suspendProcess(minutes * MINUTE_MS);
    if (minutes >= LOCK_MINUTES) model.mustBeLocked = true;
  },
);

export const restartApp = defineAction(
  'restartApp',
  { isKeychainLocked: fc.boolean() },
  async (_model, { app, phone }, { isKeychainLocked }) => {
    phone.storage.isKeychainLocked = isKeychainLocked;
    await app.restartProcess();
    phone.storage.isKeychainLocked = false;
    if (isKeychainLocked) await app.suspendProcess(0);
  },
);

export const receiveMail = defineAction(
  'receiveMail',
  { threadIndex: fc.nat(3), push: fc.constantFrom('received', 'tapped', 'lost') },
  (model, { phone, server }, { threadIndex, push }) => {
    const clientCase = server.getCase(model.signedInLogin);
    const threadId = selectItem(clientCase.threads, threadIndex)!.id;
    sendAgencyMessage(server.backend.state, clientCase, { threadId, body: 'We have news.' });
    if (push !== 'lost') phone.receivedPushes.emit('message', threadId);
    if (push === 'tapped') phone.tappedPushes.emit('message', threadId);
  },
);

export const readThread = defineClientAction(
  'readThread',
  { threadIndex: fc.nat(3) },
  (_model, { user }, input) => {
    const thread = selectItem(user.listThreads(), input.threadIndex);
    return thread && user.readThread(thread.id);
  },
);

export const changeCase = defineAction(
  'changeCase',
  { change: fc.constantFrom('closeThread', 'withdrawRequest', 'toggleConsent') },
  (model, { server }, { change }) => {
    const { state } = server.backend;
    const clientCase = server.getCase(model.signedInLogin);
    const [request] = clientCase.uploadRequests;
    if (change === 'closeThread') closeThread(clientCase, clientCase.threads[0]!.id);
    if (change === 'withdrawRequest' && request) withdrawUploadRequest(state, clientCase, request.id);
    if (change === 'toggleConsent') setConsent(state, clientCase, !clientCase.profile.decisionPdfConsent);
  },
);
