import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createUploadBody } from '@/contract/checks/files';
import { startBackend, type Backend } from '@/dev/backend/server';
import { TEST_LOGINS, type TestLogin } from '@/dev/backend/test-logins';
import type { UploadFields } from '@/types/document.type';
import type { Session } from '@/types/session.type';

export const BUSY_CLIENT_PATH = `/dev/clients/${TEST_LOGINS.busy.clientId}`;
export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');
export const REPLY_PATH = '/threads/thread-bank/messages';
export const REPLY = { body: 'My new account number is on its way.', attachmentIds: [] };
export const NEW_THREAD = { ...REPLY, mailbox: 'placement', topic: 'other', subject: 'A question' };

const START_TIME_MS = Date.parse('2027-03-26T10:00:00Z');

export function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

export async function waitUntil(isReady: () => boolean) {
  while (!isReady()) await setImmediate();
}

/** Starts a backend with a frozen clock before each test of the calling file. */
export function setUpBackend() {
  let backend: Backend;
  let nowMs: number;

  beforeEach(async () => {
    nowMs = START_TIME_MS;
    backend = await startBackend({ now: () => nowMs });
  });
  afterEach(() => backend.close());

  function createClient(accessToken?: string) {
    async function sendRequest(
      method: string,
      path: string,
      body?: unknown,
      key: string | null = randomUUID(),
    ) {
      const response = await fetch(new URL(path, backend.url), {
        method,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(key && { 'Idempotency-Key': key }),
        },
        body: body instanceof FormData ? body : JSON.stringify(body),
      });
      const { status, headers, url } = response;
      const bytes = Buffer.from(await response.arrayBuffer());
      return {
        status,
        headers,
        url,
        bytes,
        get json() {
          return JSON.parse(bytes.toString());
        },
      };
    }
    return {
      sendRequest,
      getJson: async (path: string) => (await sendRequest('GET', path)).json,
      uploadFile: (fields: Partial<UploadFields> = {}, bytes = PDF_BYTES) =>
        sendRequest('POST', '/documents', createUploadBody(bytes, fields)),
    };
  }

  const anonymous = createClient();
  return {
    anonymous,
    createClient,
    getBackend: () => backend,
    advanceClock(durationMs: number) {
      nowMs += durationMs;
    },
    async signIn({ username, password }: TestLogin = TEST_LOGINS.busy) {
      const response = await anonymous.sendRequest('POST', '/auth/sign-in', { username, password });
      const session: Session = response.json;
      return { ...createClient(session.accessToken), session };
    },
    /** Calls a control of the busy client. */
    callControl: (method: string, path: string, body?: unknown) =>
      anonymous.sendRequest(method, BUSY_CLIENT_PATH + path, body),
    countReplies: () =>
      backend.state.clients.flatMap(({ messages }) => messages).filter(({ body }) => body === REPLY.body)
        .length,
  };
}
