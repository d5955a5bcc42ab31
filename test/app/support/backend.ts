import { getClient } from '@/dev/backend/domain/client-case';
import { failureSchema, type Failure } from '@/dev/backend/http/failures';
import { startBackend, type Backend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';

/** One backend runs for each test file that imports this module. */
export let backend: Backend;

beforeAll(async () => {
  backend = await startBackend({ closeConnections: true });
});
afterAll(() => backend.close());

export function getBusyCase() {
  return getClient(backend.state, TEST_LOGINS.busy.clientId);
}

export function injectFailure(failure: Partial<Failure>) {
  backend.state.failures.push(failureSchema.parse(failure));
}
