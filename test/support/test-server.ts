import type { z } from 'zod/v3';
import { getClient } from '@/dev/backend/domain/client-case';
import { clearFailures, failureSchema } from '@/dev/backend/http/failures';
import type { Backend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';

export type FailureInput = z.input<typeof failureSchema>;

/** The agency's side of a test. Methods concern the busy client unless they take a login. */
export class TestServer {
  constructor(readonly backend: Backend) {}

  getCase(login = TEST_LOGINS.busy) {
    return getClient(this.backend.state, login.clientId);
  }

  injectFailure(failure: FailureInput) {
    this.backend.state.failures.push(failureSchema.parse(failure));
  }

  clearFailures() {
    clearFailures(this.backend.state);
  }

  async callControl(method: string, path: string, body?: unknown) {
    const url = `${this.backend.url}/dev/clients/${TEST_LOGINS.busy.clientId}${path}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} failed: ${text}`);
    return text && JSON.parse(text);
  }

  listRequests(route?: string) {
    return this.backend.state.requests.filter((request) => route === undefined || request.route === route);
  }

  listRoutes() {
    return this.listRequests().map(({ route }) => route);
  }

  listIdempotencyKeys(route: string) {
    return this.listRequests(route).map(({ headers }) => headers['idempotency-key']);
  }

  /** The file name of every upload attempt, in order. */
  listUploadAttempts() {
    return this.listRequests('POST /documents').map(({ body }) => (body as { fileName: string }).fileName);
  }

  clearRequests() {
    this.backend.state.requests = [];
  }

  // Only records that the app created have a `clientRef`.
  listReceivedBodies(login = TEST_LOGINS.busy) {
    return this.getCase(login).messages.flatMap(({ clientRef, body }) => (clientRef ? body : []));
  }

  listReceivedDocuments() {
    return this.getCase().documents.filter(({ clientRef }) => clientRef);
  }

  listReceivedReports() {
    return this.getCase().changeReports.filter(({ clientRef }) => clientRef);
  }
}
