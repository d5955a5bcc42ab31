import { z } from 'zod/v3';
import type { Ports } from '@/ports';
import type { Schema } from '@/types/common.type';
import { sessionSchema, type Session } from '@/types/session.type';
import { parseRecord, serializeRecord } from './records';
import { MARKER_VALUE, SECURE_KEYS, SETTINGS_KEYS } from './storage-keys';

/** 12 bytes are the 16 base64 characters that MMKV uses of a key. */
const DATABASE_KEY_BYTES = 12;
const FILE_KEY_BYTES = 32;

const databaseSecretSchema = z.object({ id: z.string(), key: z.string() });
export type DatabaseSecret = z.infer<typeof databaseSecretSchema>;

/** The owner of the data on this phone and its encryption keys. It outlives a refused session. */
const accountSchema = z.object({
  clientId: z.string(),
  username: z.string(),
  cacheDatabase: databaseSecretSchema,
  stateDatabase: databaseSecretSchema,
  fileKey: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

/** Every read rejects while the secure storage is unreadable; only a missing item resolves to null. */
export interface Secrets {
  readAccount(): Promise<Account | null>;
  createAccount(clientId: string, username: string): Promise<Account>;
  saveAccount(account: Account): Promise<Account>;
  readSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  removeSession(): Promise<void>;
  readFeedbackDatabase(): Promise<DatabaseSecret | null>;
  createFeedbackDatabase(): Promise<DatabaseSecret>;
}

export function createSecrets({ secureStorage, settingsStorage, crypto }: Ports): Secrets {
  async function readSecret<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    return parseRecord(await secureStorage.get(key), schema);
  }

  async function writeSecret<Value>(key: string, value: Value): Promise<Value> {
    await secureStorage.set(key, serializeRecord(value));
    return value;
  }

  async function createDatabaseSecret(): Promise<DatabaseSecret> {
    // Without the marker, the next start would erase the key as a leftover of an earlier install.
    await settingsStorage.set(SETTINGS_KEYS.installMarker, MARKER_VALUE);
    return { id: crypto.createUuid(), key: await crypto.createKey(DATABASE_KEY_BYTES) };
  }

  return {
    readAccount: () => readSecret(SECURE_KEYS.account, accountSchema),
    saveAccount: (account) => writeSecret(SECURE_KEYS.account, account),
    createAccount: async (clientId, username) =>
      writeSecret(SECURE_KEYS.account, {
        clientId,
        username,
        cacheDatabase: await createDatabaseSecret(),
        stateDatabase: await createDatabaseSecret(),
        fileKey: await crypto.createKey(FILE_KEY_BYTES),
      }),
    async readSession() {
      const [refreshPart, accessPart] = await Promise.all([
        readSecret(SECURE_KEYS.refreshToken, sessionSchema.pick({ refreshToken: true, clientId: true })),
        readSecret(SECURE_KEYS.accessToken, sessionSchema.pick({ accessToken: true, expiresAt: true })),
      ]);
      return refreshPart && accessPart && { ...refreshPart, ...accessPart };
    },
    // Two items, because iOS can refuse values over 2 kB. The refresh token goes first: with it,
    // a stale access token only costs one more refresh.
    async saveSession({ refreshToken, clientId, accessToken, expiresAt }) {
      await writeSecret(SECURE_KEYS.refreshToken, { refreshToken, clientId });
      await writeSecret(SECURE_KEYS.accessToken, { accessToken, expiresAt });
    },
    async removeSession() {
      await secureStorage.remove(SECURE_KEYS.refreshToken);
      await secureStorage.remove(SECURE_KEYS.accessToken);
    },
    readFeedbackDatabase: () => readSecret(SECURE_KEYS.feedbackDatabase, databaseSecretSchema),
    createFeedbackDatabase: async () =>
      writeSecret(SECURE_KEYS.feedbackDatabase, await createDatabaseSecret()),
  };
}
