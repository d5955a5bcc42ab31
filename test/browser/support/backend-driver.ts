import { expect } from '@playwright/test';
import type { Backend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';

const CLIENT_PATH = `/clients/${TEST_LOGINS.busy.clientId}`;

/** Plays the agency's side for the busy client. */
export class BackendDriver {
  url: string;

  constructor(private backend: Backend) {
    this.url = backend.url;
  }

  private async sendControl(method: string, path: string, body?: object) {
    const headers = { 'Content-Type': 'application/json', Connection: 'close' };
    const response = await fetch(`${this.url}/dev${path}`, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev${path}: ${response.status} ${await response.text()}`);
    return response;
  }

  async changeCase(method: string, path: string, body: object = {}) {
    const response = await this.sendControl(method, CLIENT_PATH + path, body);
    return response.status === 204 ? undefined : response.json();
  }

  async readCase() {
    return (await this.sendControl('GET', CLIENT_PATH)).json();
  }

  /** Lists the records of `listName` that the app created. */
  async listCreated(listName: 'threads' | 'messages' | 'documents' | 'changeReports') {
    return (await this.readCase())[listName].filter((record) => record.clientRef);
  }

  async readDocument(documentId: string) {
    const response = await this.sendControl('GET', `${CLIENT_PATH}/documents/${documentId}/content`);
    return Buffer.from(await response.arrayBuffer());
  }

  addFailure(route: string, mode: string, options: object = {}) {
    return this.sendControl('POST', '/failures', { route, mode, ...options });
  }

  clearFailures() {
    return this.sendControl('DELETE', '/failures');
  }

  setServiceStatus(status: object) {
    return this.sendControl('PUT', '/service-status', status);
  }

  listRequests(routePattern: RegExp) {
    return this.backend.state.requests.filter(({ method, path }) => routePattern.test(`${method} ${path}`));
  }

  async waitForResponse(routePattern: RegExp) {
    await expect
      .poll(() => this.listRequests(routePattern).filter(({ status }) => status !== null))
      .not.toHaveLength(0);
  }
}
