import { parseOptions } from '@/contract/options';
import { startBackend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { runScript } from './run-script';

const { username, password } = TEST_LOGINS.busy;
const ENVIRONMENT = { CONTRACT_USERNAME: username, CONTRACT_PASSWORD: password };

it.each([
  [0, ['--password', password], ' 0 failed'],
  [1, ['--password', 'mistyped'], 'FAIL  returns a session: expected 2xx, received 401'],
  [2, ['--unknown-option'], 'Usage:'],
])('exits with %i for %j', async (exitCode, args, expectedOutput) => {
  const backend = await startBackend();
  const result = await runScript('contract/main.ts', ['--url', backend.url, '--username', username, ...args]);
  await backend.close();
  expect(result).toEqual({ exitCode, output: expect.stringContaining(expectedOutput) });
});

describe('parseOptions', () => {
  it('has no default address', () => {
    expect(() => parseOptions([], ENVIRONMENT)).toThrow('--url or CONTRACT_URL is required.');
  });

  it('refuses http on a host other than loopback', () => {
    expect(() => parseOptions(['--url', 'http://api.example.org'], ENVIRONMENT)).toThrow('must use https');
  });

  it('keeps a base path without its trailing slash', () => {
    expect(parseOptions(['--url', 'https://api.example.org/v1/'], ENVIRONMENT).url).toBe(
      'https://api.example.org/v1',
    );
  });
});
