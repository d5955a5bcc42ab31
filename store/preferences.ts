import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES } from '@/i18n/languages';
import type { KeyValueStorage } from '@/ports/storage.port';
import { notificationPrefsSchema } from '@/types/push.type';
import { parseRecord, serializeRecord } from './records';
import { SETTINGS_KEYS } from './storage-keys';
import { createTaskQueue, ignoreError } from './task-queue';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  notifications: notificationPrefsSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'system',
  notifications: { appointments: true, messages: true, proposals: true, statusChanges: true },
};

export interface PreferencesStore {
  store: StoreApi<Preferences>;
  update(changes: Partial<Preferences>): void;
}

export async function loadPreferences(storage: KeyValueStorage): Promise<PreferencesStore> {
  const text = await storage.get(SETTINGS_KEYS.preferences).catch(() => null);
  const store = createStore<Preferences>(() => parseRecord(text, preferencesSchema) ?? DEFAULT_PREFERENCES);
  const enqueueTask = createTaskQueue();

  return {
    store,
    update(changes) {
      store.setState(changes);
      const updatedText = serializeRecord(store.getState());
      enqueueTask(() => storage.set(SETTINGS_KEYS.preferences, updatedText)).catch(ignoreError);
    },
  };
}
