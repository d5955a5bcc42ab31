import { z } from 'zod/v3';
import type { RecordStorage } from '@/ports/storage.port';
import type { HttpClient } from '@/services/lib/http-client';
import { savePushRegistration } from '@/services/push.api';
import { createPersistedMap } from '@/store/persisted-map';
import { createTaskQueue, ignoreError } from '@/store/task-queue';
import type { Environment } from './environment';

const LAST_SAVED = 'lastSaved';

/** No method rejects: a failed registration is repeated at the next opportunity. */
export interface PushRegistration {
  /** Sends the token and the preferences unless the backend already has them. */
  syncRegistration(): Promise<void>;
  /** Asks for permission if the OS still allows it, and registers for the current session. */
  enableNotifications(): Promise<void>;
}

export function createPushRegistration(
  { ports, preferences, i18n }: Environment,
  http: HttpClient,
  storage: RecordStorage,
): PushRegistration {
  const registrations = createPersistedMap(storage, 'pushRegistration', z.string());
  const enqueueTask = createTaskQueue();

  async function sendRegistration(): Promise<void> {
    const device = await ports.push.register();
    if (!device) return;
    const registration = { ...device, prefs: preferences.store.getState().notifications };
    const serialized = JSON.stringify(registration);
    if (registrations.get(LAST_SAVED) === serialized) return;
    // If the response is lost, the backend may hold either version.
    registrations.remove(LAST_SAVED);
    await savePushRegistration(http, registration);
    registrations.set(LAST_SAVED, serialized);
  }

  async function requestPermission(): Promise<void> {
    await ports.notifications.setChannelName(i18n.t('reminders.channelName'));
    if ((await ports.notifications.getPermission()) === 'undetermined')
      await ports.notifications.requestPermission();
  }

  const syncRegistration = (): Promise<void> => enqueueTask(sendRegistration).catch(ignoreError);

  return {
    syncRegistration,
    async enableNotifications() {
      registrations.remove(LAST_SAVED);
      await requestPermission().catch(ignoreError);
      await syncRegistration();
    },
  };
}
