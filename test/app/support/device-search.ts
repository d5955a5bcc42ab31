import { inspect } from 'node:util';
import { findPlaintext } from '@/test/native/fakes';
import { fakeFileSystem } from '@/test/native/fakes/file-system';
import { fakeMmkv, MMKV_PATH } from '@/test/native/fakes/mmkv';
import { fakeNotifications } from '@/test/native/fakes/notifications';
import { fakeSecureStore } from '@/test/native/fakes/secure-store';

const LOG_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;
const logSpies = LOG_METHODS.map((methodName) => jest.spyOn(console, methodName));

function filterContainedTexts(texts: string[], value: unknown): string[] {
  const serializedValue = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
  return texts.filter((text) => serializedValue.includes(text));
}

/** Lists the files and settings whose name or unencrypted contents hold one of `texts`. */
export function listPlaintextLocations(texts: string[]): string[] {
  return texts.flatMap(findPlaintext);
}

export function findInLogs(texts: string[]): string[] {
  const loggedArguments = logSpies.map(({ mock }) => mock.calls);
  return filterContainedTexts(texts, loggedArguments);
}

export function listNotifications(): object[] {
  const { scheduled, presented } = fakeNotifications.state;
  return [...scheduled.values(), ...presented.values()];
}

export function findInNotifications(texts: string[]): string[] {
  return filterContainedTexts(texts, listNotifications());
}

/** Searches the secure store and the decrypted values of every database that this process has opened. */
export function findInEncryptedStores(texts: string[]): string[] {
  return filterContainedTexts(texts, [fakeSecureStore.items, fakeMmkv.openInstances]);
}

/** Lists every file apart from MMKV's own index of instance ids. */
export function listDataFiles(): string[] {
  const indexPath = `${MMKV_PATH}/mmkvIdStore`.toLowerCase();
  return [...fakeFileSystem.files.keys()].filter((path) => !path.toLowerCase().startsWith(indexPath));
}
