import * as fc from 'fast-check';
import type { Scenario } from '../../support/scenario';
import type { FailureInput } from '../../support/test-server';

/** The server always answers an upload of this name with 413. */
export const OVERSIZED_FILE_NAME = 'oversized.pdf';

const ROUTES_BY_TARGET = {
  post: ['POST /threads', 'POST /threads/{id}/messages', 'POST /change-reports', 'POST /feedback'],
  upload: ['POST /documents'],
  refresh: ['POST /auth/refresh'],
  overview: ['GET /overview'],
  list: ['GET /threads', 'GET /documents'],
  mark: ['POST /threads/{id}/read'],
} as const;

const FAILURES = {
  dropRequest: { mode: 'dropRequest' },
  dropReply: { mode: 'dropReply' },
  gatewayTimeout: { mode: 'statusAfterCommit' },
  truncatedJson: { mode: 'truncatedJson' },
  unavailable: { mode: 'status' },
  rateLimit: { mode: 'status', status: 429, retryAfterSeconds: 10 },
  captivePortal: { mode: 'html' },
  proxy401: { mode: 'html', status: 401 },
} satisfies Record<string, Omit<FailureInput, 'route'>>;

export function chooseKey<Key extends string>(object: Record<Key, unknown>) {
  return fc.constantFrom(...(Object.keys(object) as Key[]));
}

const sendTarget = fc.constantFrom('post', 'upload');
const anyTarget = fc.oneof(sendTarget, chooseKey(ROUTES_BY_TARGET));
const writeIndex = fc.oneof(fc.nat(6), fc.nat(30));

export const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: chooseKey(FAILURES), target: anyTarget }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('badRequest'), target: sendTarget }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constantFrom('holdRequest', 'holdResponse'), target: anyTarget }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('kill'), writeIndex }) },
  {
    weight: 1,
    arbitrary: fc.record({ kind: fc.constant('diskFull'), writeIndex, count: fc.constantFrom(1, 10) }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('expireToken') }) },
);
export type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A fault stays armed until a request or write triggers it, which can be several commands later. */
export function armFault({ phone, server }: Scenario, fault: Fault) {
  switch (fault.kind) {
    case 'kill':
      return phone.storage.injectFault({ effect: 'kill', skip: fault.writeIndex });
    case 'diskFull':
      return phone.storage.injectFault({ effect: 'diskFull', skip: fault.writeIndex, count: fault.count });
    case 'expireToken':
      return server.backend.state.sessions.forEach((session) => (session.expiresAtMs = 0));
  }
  for (const route of ROUTES_BY_TARGET[fault.target]) {
    if (fault.kind === 'holdRequest') phone.network.holdNext('request', route);
    else if (fault.kind === 'holdResponse') phone.network.holdNext('response', route);
    else if (fault.kind === 'badRequest')
      server.injectFailure({ route, mode: 'status', status: 400, count: 1 });
    else server.injectFailure({ route, ...FAILURES[fault.kind], count: 1 });
  }
}

/** Disarms every fault. Transfers that are already held stay held. */
export function resetFaults({ phone, server }: Scenario) {
  phone.storage.clearFaults();
  phone.network.clearHolds();
  phone.network.isReachable = true;
  server.clearFailures();
  server.injectFailure({
    route: 'POST /documents',
    mode: 'status',
    status: 413,
    fileName: OVERSIZED_FILE_NAME,
  });
}
