import * as fc from 'fast-check';
import { ApiError } from '@/types/api-error.type';
import { InjectedWriteError } from '../../support/memory-storage';
import type { Scenario } from '../../support/scenario';
import { defineAction, type Action } from './action';
import * as environment from './environment-actions';
import { armFault, faultArbitrary, type Fault } from './faults';
import { checkInvariants } from './invariants';
import type { Model } from './model';
import * as outbox from './outbox-actions';
import { recoverFromFaults } from './recovery';
import * as session from './session-actions';

const WEIGHTED_ACTIONS: [number, fc.Arbitrary<Action>][] = [
  [18, outbox.submitForm],
  [3, outbox.retryEntry],
  [4, outbox.editEntry],
  [3, outbox.resolveRefusedFile],
  [2, outbox.discardEntry],
  [1, outbox.deleteStoredFile],
  [1, outbox.sendFeedback],
  [4, session.signIn],
  [2, session.signInAfterRefusal],
  [1, session.mistypePassword],
  [1, session.signOut],
  [1, session.revokeSessions],
  [4, environment.setNetwork],
  [4, environment.releaseTransfer],
  [4, environment.advanceTime],
  [2, environment.shiftClock],
  [3, environment.leaveApp],
  [2, environment.restartApp],
  [3, environment.receiveMail],
  [2, environment.readThread],
  [2, environment.changeCase],
  [1, defineAction('recoverFromFaults', {}, recoverFromFaults)],
];

/** The screens show these errors and keep the form. Any other error fails the test. */
function isReportedToUser(error: unknown) {
  return error instanceof InjectedWriteError || (error instanceof ApiError && error.kind === 'unreachable');
}

function createCommand([faults, action]: [Fault[], Action]): fc.AsyncCommand<Model, Scenario> {
  return {
    check: (model) => !action.needsClient || model.signedInLogin !== undefined,
    async run(model, scenario) {
      const { app } = scenario;
      for (const fault of faults) armFault(scenario, fault);
      try {
        await action.run(model, scenario);
      } catch (error) {
        if (!isReportedToUser(error)) throw error;
      }
      await app.waitUntilIdle();
      while (app.isKilled) await app.restartProcess();
      checkInvariants(model, scenario);
    },
    toString: () => `\n${[...faults.map((fault) => JSON.stringify(fault)), action.description].join(' ')}`,
  };
}

/** Arms up to two faults, runs one action, restarts the app if it was killed, and checks the invariants. */
export const commandArbitrary = fc
  .tuple(
    fc.array(faultArbitrary, { maxLength: 2 }),
    fc.oneof(...WEIGHTED_ACTIONS.map(([weight, arbitrary]) => ({ weight, arbitrary }))),
  )
  .map(createCommand);
