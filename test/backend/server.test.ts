import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { startBackend } from '@/dev/backend/server';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { BUSY_CLIENT_PATH, REPLY, REPLY_PATH, setUpBackend } from './harness';

const ORIGINAL_GLOBALS = [Request, Response];
const MAIN_ARGUMENTS = ['--import', 'tsx', 'dev/backend/main.ts'];
const { anonymous, signIn } = setUpBackend();

async function getLastRequest() {
  return (await anonymous.getJson('/dev/requests')).items.at(-1);
}

describe('startBackend', () => {
  it('keeps the global Request and Response', () => {
    expect([Request, Response]).toEqual(ORIGINAL_GLOBALS);
  });

  it('sends Connection: close if closeConnections is set', async () => {
    const backend = await startBackend({ closeConnections: true });
    const response = await fetch(`${backend.url}/service-status`).finally(backend.close);
    expect(response.headers.get('Connection')).toBe('close');
  });
});

describe('main', () => {
  it('ends its first line with a loopback URL', async () => {
    const child = spawn(process.execPath, MAIN_ARGUMENTS, {
      env: { ...process.env, PORT: '0', HOST: undefined },
    });
    const [firstLine] = await once(createInterface(child.stdout), 'line');
    child.kill();
    expect(firstLine).toMatch(/ http:\/\/127\.0\.0\.1:\d+$/);
  });

  it('names an invalid setting', () => {
    const env = { ...process.env, PORT: '0', DELAY_MS: 'slow' };
    const result = spawnSync(process.execPath, MAIN_ARGUMENTS, { env, encoding: 'utf8' });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('DELAY_MS') });
  });
});

describe('request log', () => {
  it('records a request with its route, client and response size', async () => {
    const client = await signIn();
    const { bytes } = await client.sendRequest('GET', `${REPLY_PATH}?limit=5`);
    expect(await getLastRequest()).toMatchObject({
      method: 'GET',
      path: `${REPLY_PATH}?limit=5`,
      route: 'GET /threads/{id}/messages',
      headers: { authorization: `Bearer ${client.session.accessToken}` },
      clientId: TEST_LOGINS.busy.clientId,
      status: 200,
      responseBytes: bytes.length,
    });
  });

  it('records only the text fields of an upload', async () => {
    const client = await signIn();
    const fields = {
      fileName: 'Kündigung.pdf',
      matterType: 'general',
      submissionId: 'submission-1',
    } as const;
    await client.uploadFile(fields);
    expect((await getLastRequest()).body).toEqual(fields);
  });

  it('redacts the password', async () => {
    await signIn();
    expect((await getLastRequest()).body).toEqual({
      username: TEST_LOGINS.busy.username,
      password: '[redacted]',
    });
  });

  it('omits controls and preflights', async () => {
    await anonymous.sendRequest('OPTIONS', '/overview');
    await anonymous.getJson(BUSY_CLIENT_PATH);
    expect(await getLastRequest()).toBeUndefined();
  });

  it('can be cleared', async () => {
    await signIn();
    await anonymous.sendRequest('DELETE', '/dev/requests');
    expect(await getLastRequest()).toBeUndefined();
  });
});

describe('reset', () => {
  it('restores the canned case', async () => {
    const initialCase = await anonymous.getJson(BUSY_CLIENT_PATH);
    const client = await signIn();
    await client.sendRequest('POST', REPLY_PATH, REPLY);
    await anonymous.sendRequest('POST', '/dev/reset');
    expect(await anonymous.getJson(BUSY_CLIENT_PATH)).toEqual(initialCase);
  });

  it('clears the failures', async () => {
    await anonymous.sendRequest('POST', '/dev/failures', { route: '*', mode: 'status' });
    await anonymous.sendRequest('POST', '/dev/reset');
    expect((await anonymous.sendRequest('GET', '/service-status')).status).toBe(200);
  });
});

it('publishes the service status', async () => {
  const status = { minimumAppVersion: '2.0.0', notice: 'Maintenance tonight.' };
  await anonymous.sendRequest('PUT', '/dev/service-status', status);
  expect(await anonymous.getJson('/service-status')).toEqual(status);
});
