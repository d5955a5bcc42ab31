// Import this module before any adapter or device library: it replaces the native modules beneath them.
import { fakeAsyncStorage } from './async-storage';
import { fakeCrypto } from './crypto';
import { fakeFileSystem } from './file-system';
import { fakeMmkv } from './mmkv';
import { interceptExpoModules } from './native-modules';
import { fakeNotifications } from './notifications';
import { fakeSecureStore } from './secure-store';
import { fakeSystem } from './system';

const STATEFUL_FAKES = [fakeAsyncStorage, fakeFileSystem, fakeNotifications, fakeSecureStore, fakeSystem];

function installFakes() {
  interceptExpoModules();
  for (const fake of [...STATEFUL_FAKES, fakeCrypto, fakeMmkv]) fake.install();
}

function resetFakes() {
  for (const fake of STATEFUL_FAKES) fake.reset();
}

/**
 * Keeps what is stored and discards all loaded modules, React included. Load the adapters again with
 * `await import()` afterwards.
 */
export function restartProcess() {
  jest.resetModules();
  installFakes();
}

/** Like `restartProcess`, on a phone with nothing stored. */
export function resetDevice() {
  resetFakes();
  restartProcess();
}

/** Lists the files and settings whose name or contents hold `text`. The secure store is not searched. */
export function findPlaintext(text: string): string[] {
  return [...fakeFileSystem.files, ...fakeAsyncStorage.items]
    .filter(([name, contents]) => name.includes(text) || Buffer.from(contents).includes(text))
    .map(([name]) => name);
}

resetFakes();
installFakes();
