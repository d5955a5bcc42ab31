import * as fc from 'fast-check';
import { setUpScenarios } from '../../support/scenario';
import { commandArbitrary } from './commands';
import { resetFaults } from './faults';
import { checkInvariants } from './invariants';
import { Model } from './model';
import { recoverFromFaults } from './recovery';
import { monitorRequests } from './request-monitor';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_COMMAND_COUNT = 24;
/** Leaves time to shrink a counterexample. */
const TIMEOUT_MS = 600_000 + RUN_COUNT * 2000;

// A long run would exhaust the ephemeral ports without keep-alive.
const { startSignedIn } = setUpScenarios({ closeConnections: false });

test(
  'random sequences of actions and faults violate no invariant',
  async () => {
    const property = fc.asyncProperty(
      fc.commands([commandArbitrary], { maxCommands: MAX_COMMAND_COUNT, size: 'max' }),
      fc.constantFrom(0, 0.5, 0.999),
      async (commands, jitter) => {
        jest.spyOn(Math, 'random').mockReturnValue(jitter);
        const model = new Model();
        const scenario = await startSignedIn();
        const requestViolations = monitorRequests(scenario);
        resetFaults(scenario);

        await fc.asyncModelRun(() => ({ model, real: scenario }), commands);
        await recoverFromFaults(model, scenario);
        await scenario.app.releaseHeldTransfers();

        checkInvariants(model, scenario);
        expect(requestViolations).toEqual([]);
      },
    );
    await fc.assert(
      property.afterEach(() => void jest.restoreAllMocks()),
      { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
