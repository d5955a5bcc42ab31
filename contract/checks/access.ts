import { randomUUID } from 'node:crypto';
import type { Checker } from '../checker';
import { assertError } from '../http';
import { getRoute, ROUTE_NAMES } from '../routes';

export async function checkAccess(checker: Checker): Promise<void> {
  for (const name of ROUTE_NAMES) {
    const { method, isPublic, hasPathId, errors } = getRoute(name);
    if (method !== 'GET' || isPublic) continue;

    const request = {
      id: randomUUID(),
      query: name === 'GET /threads' ? { mailbox: 'benefits' } : undefined,
    };
    await checker.checkRule(name, 'answers 401 without a token', async () => {
      assertError(await checker.sendRequest(name, { ...request, omitsToken: true }), 401);
    });
    if (!hasPathId) continue;

    await checker.checkRule(name, 'refuses an unknown id', async () => {
      const response = await checker.sendRequest(name, request);
      const lacksConsent = response.status === 403 && errors?.[403] !== undefined;
      assertError(response, lacksConsent ? 403 : 404);
    });
  }
}
