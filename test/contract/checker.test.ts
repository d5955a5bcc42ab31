import { randomUUID } from 'node:crypto';
import { parseOptions } from '@/contract/options';
import type { CheckResult } from '@/contract/report';
import { ROUTE_NAMES } from '@/contract/routes';
import { runChecks } from '@/contract/run-checks';
import { startBackend, type Backend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { startFaultyProxy, type Fault } from './faulty-proxy';

let backend: Backend;

beforeEach(async () => {
  backend = await startBackend();
});
afterEach(() => backend.close());

function runChecker(flags: string[] = [], { username, password } = TEST_LOGINS.busy) {
  return runChecks(
    parseOptions(flags, {
      CONTRACT_URL: backend.url,
      CONTRACT_USERNAME: username,
      CONTRACT_PASSWORD: password,
    }),
  );
}

function getFailures(results: CheckResult[]) {
  return results
    .filter(({ outcome }) => outcome === 'fail')
    .map(({ route, rule, detail }) => `${route} ${rule}: ${detail}`);
}

describe('on the stand-in', () => {
  it.each(Object.entries(TEST_LOGINS))(
    'finds no fault with every option for the %s login',
    async (_, login) => {
      expect(getFailures(await runChecker(['--write', '--wrong-password', '--lock-account'], login))).toEqual(
        [],
      );
    },
  );

  it('passes a check of every route with --write', async () => {
    const passes = (await runChecker(['--write'])).filter(({ outcome }) => outcome === 'pass');
    expect(new Set(passes.map(({ route }) => route))).toEqual(new Set(ROUTE_NAMES));
  });

  it('finds no fault in generated lists of several pages', async () => {
    const size = { seed: 1, threadCount: 400, messageCount: 2000, documentCount: 300, appointmentCount: 200 };
    await fetch(`${backend.url}/dev/clients/${TEST_LOGINS.busy.clientId}/generate`, {
      method: 'POST',
      body: JSON.stringify(size),
    });
    expect(getFailures(await runChecker())).toEqual([]);
  });
});

describe('without options', () => {
  it('sends no wrong password and writes only its own session', async () => {
    await runChecker();
    const writes = backend.state.requests.filter(({ method }) => method !== 'GET');
    expect(writes.map(({ path, status }) => `${path} ${status}`)).toEqual([
      '/auth/sign-in 200',
      '/auth/refresh 200',
      '/auth/sign-out 204',
      '/auth/refresh 401',
    ]);
  });

  it('reports a write route as skipped', async () => {
    expect(await runChecker()).toContainEqual(
      expect.objectContaining({ route: 'POST /threads', outcome: 'skip', detail: 'needs --write' }),
    );
  });

  it('stops after one refused sign-in', async () => {
    const results = await runChecker([], { ...TEST_LOGINS.busy, password: 'mistyped' });
    expect(getFailures(results)).toEqual([expect.stringContaining('received 401')]);
    expect(backend.state.requests).toHaveLength(1);
  });
});

describe('on a faulty backend', () => {
  it.each<[string, Fault, string]>([
    [
      'an ignored Idempotency-Key',
      { editRequest: ({ headers }) => headers.set('Idempotency-Key', randomUUID()) },
      'POST /documents creates nothing for a repeated Idempotency-Key: the record count is 2, expected 1',
    ],
    [
      'an ignored cursor',
      { editRequest: ({ url }) => url.searchParams.delete('cursor') },
      'GET /proposals pages by limit and cursor: the first id of the second page is "proposal-warehouse"',
    ],
    [
      'an ignored from',
      { editRequest: ({ url }) => url.searchParams.delete('from') },
      'GET /appointments filters by from: startsAt',
    ],
    [
      'a cacheable response',
      { editResponseHeaders: (headers) => headers.set('Cache-Control', 'max-age=60') },
      'GET /overview sends Cache-Control: no-store and no cookie: Cache-Control is max-age=60',
    ],
    [
      'a renamed field',
      { jsonReplacement: [/"jobTitle"/g, '"title"'] },
      'GET /proposals matches the schema: items.0.jobTitle: Required',
    ],
    [
      'an instant without an offset',
      { jsonReplacement: [/("startsAt":"[^"]+)Z/g, '$1'] },
      'GET /appointments matches the schema: items.0.startsAt: Invalid datetime',
    ],
    [
      'a wrong unread count',
      { jsonReplacement: [/"benefits":\{"count":2/, '"benefits":{"count":7'] },
      'GET /overview mailboxes.benefits agrees with its list: count is 7, expected 2',
    ],
    [
      'a missing clientRef',
      { jsonReplacement: [/"clientRef"/g, '"key"'] },
      'POST /threads echoes Idempotency-Key as clientRef, also in the list: clientRef is undefined',
    ],
    [
      'a fileName in the wrong encoding',
      { jsonReplacement: [/ü/g, 'Ã¼'] },
      'POST /documents keeps fileName and the bytes unchanged: fileName is "PrÃ¼fung',
    ],
  ])('names %s', async (_, fault, expectedFailure) => {
    const proxy = await startFaultyProxy(backend.url, fault);
    const results = await runChecker(['--write', '--url', proxy.url]).finally(proxy.close);
    expect(getFailures(results)).toContainEqual(expect.stringContaining(expectedFailure));
  });

  it.each([
    ['status', 'expected 2xx, received 503'],
    ['redirect', 'expected 2xx, received 302 (a redirect)'],
    ['html', 'the body is not valid JSON (Content-Type: text/html'],
    ['dropReply', 'no complete response'],
  ])('names the failure mode %s for that route only', async (mode, expectedDetail) => {
    const failure = { route: 'GET /change-reports', mode, count: 1 };
    await fetch(`${backend.url}/dev/failures`, { method: 'POST', body: JSON.stringify(failure) });
    expect(getFailures(await runChecker())).toEqual([
      expect.stringContaining(`GET /change-reports matches the schema: ${expectedDetail}`),
    ]);
  });
});
