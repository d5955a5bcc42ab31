import type { Ports } from '@/ports';
import { MARKER_VALUE, SECURE_KEYS, SETTINGS_KEYS } from './storage-keys';
import { ignoreError } from './task-queue';

/** Makes the next start finish the wipe if this process does not. A full disk must not prevent a wipe. */
export async function markWipePending({ settingsStorage }: Ports): Promise<void> {
  await settingsStorage.set(SETTINGS_KEYS.wipeMarker, MARKER_VALUE).catch(ignoreError);
}

/** True after an interrupted wipe, and on a fresh install, where the keychain may hold old tokens. */
export async function isWipeRequired({ settingsStorage }: Ports): Promise<boolean> {
  const [installMarker, wipeMarker] = await Promise.all([
    settingsStorage.get(SETTINGS_KEYS.installMarker),
    settingsStorage.get(SETTINGS_KEYS.wipeMarker),
  ]);
  return installMarker === null || wipeMarker !== null;
}

/** Deletes everything outside the secure storage, apart from the databases in `retainedDatabaseIds`. */
export async function deleteClientData(ports: Ports, retainedDatabaseIds: string[]): Promise<void> {
  await ports.databases.deleteAllExcept(retainedDatabaseIds);
  for (const fileId of await ports.durableFiles.listIds()) await ports.durableFiles.delete(fileId);
  await ports.temporaryFiles.deleteAll();
  await ports.notifications.clearAll();
}

export async function wipeDevice(ports: Ports): Promise<void> {
  for (const key of Object.values(SECURE_KEYS)) {
    await ports.secureStorage.remove(key);
    // iOS reports no error for a failed keychain deletion.
    if ((await ports.secureStorage.get(key)) !== null) throw new Error(`Secure item ${key} was not removed.`);
  }
  await deleteClientData(ports, []);
  await ports.settingsStorage.remove(SETTINGS_KEYS.wipeMarker);
}
