import * as fc from 'fast-check';
import type { Scenario } from '../../support/scenario';
import type { Model } from './model';

export interface Action {
  description: string;
  needsClient: boolean;
  run(model: Model, scenario: Scenario): unknown;
}

type InputArbitraries<Input> = { [Name in keyof Input]: fc.Arbitrary<Input[Name]> };
type RunAction<Input> = (model: Model, scenario: Scenario, input: Input) => unknown;

export function defineAction<Input>(name: string, inputs: InputArbitraries<Input>, run: RunAction<Input>) {
  return fc.record(inputs).map((input): Action => ({
    description: `${name}(${JSON.stringify(input)})`,
    needsClient: false,
    run: (model, scenario) => run(model, scenario, input as Input),
  }));
}

/** An action on a client's screens. The user unlocks the app first, with the phone's biometrics. */
export function defineClientAction<Input>(
  name: string,
  inputs: InputArbitraries<Input>,
  run: RunAction<Input>,
) {
  const unlockAndRun: RunAction<Input> = (model, scenario, input) => {
    const { lock } = scenario.app.client;
    model.mustBeLocked = false;
    if (lock.store.getState().isLocked) lock.unlock();
    return run(model, scenario, input);
  };
  return defineAction(name, inputs, unlockAndRun).map((action) => ({ ...action, needsClient: true }));
}

/** Wraps `index` around, so that it selects nothing only from an empty list. */
export function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}
