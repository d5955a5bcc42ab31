import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';
import { DOCUMENT_PATH, fakeFileSystem } from './file-system';
import { installReactNativeModule } from './native-modules';

const IS_IOS = Platform.OS === 'ios';
export const MMKV_PATH = IS_IOS ? '/app/Library/mmkv' : `${DOCUMENT_PATH}/mmkv`;
const ID_STORE_ID = IS_IOS ? 'mmkvIdStore' : 'mmkvIDStore';
const CIPHER = 'aes-128-cfb';
const KEY_BYTE_COUNT = 16;

interface Instance {
  /** Empty for an unencrypted instance. */
  encryptionKey: string;
  values: Map<string, string | boolean>;
}

const openInstances = new Map<string, Instance>();

function toCipherKey(encryptionKey: string): Buffer {
  const key = Buffer.alloc(KEY_BYTE_COUNT);
  key.write(encryptionKey);
  return key;
}

function saveInstance(id: string, { encryptionKey, values }: Instance) {
  const iv = randomBytes(KEY_BYTE_COUNT);
  const plaintext = Buffer.from(JSON.stringify([...values]));
  const bytes = encryptionKey
    ? createCipheriv(CIPHER, toCipherKey(encryptionKey), iv).update(plaintext)
    : plaintext;
  fakeFileSystem.addFile(`${MMKV_PATH}/${id}`, bytes);
  fakeFileSystem.addFile(`${MMKV_PATH}/${id}.crc`, iv);
}

function loadValues(id: string, encryptionKey: string): Instance['values'] {
  const bytes = fakeFileSystem.files.get(`${MMKV_PATH}/${id}`);
  const iv = fakeFileSystem.files.get(`${MMKV_PATH}/${id}.crc`);
  if (!bytes || !iv) return new Map();
  const plaintext = encryptionKey
    ? createDecipheriv(CIPHER, toCipherKey(encryptionKey), iv).update(bytes)
    : bytes;
  try {
    return new Map(JSON.parse(Buffer.from(plaintext).toString()));
  } catch {
    // MMKV does not report a wrong key.
    return new Map();
  }
}

function openInstance(id: string, encryptionKey: string) {
  // An open instance keeps its first key for the life of the process.
  if (openInstances.has(id)) return true;
  const instance = { encryptionKey, values: loadValues(id, encryptionKey) };
  openInstances.set(id, instance);
  if (!fakeFileSystem.files.has(`${MMKV_PATH}/${id}`)) saveInstance(id, instance);
  return true;
}

/** Like the native bindings, returns true also when the write fails. */
function updateValues(id: string, update: (values: Instance['values']) => void) {
  const instance = openInstances.get(id);
  if (!instance) return undefined;
  update(instance.values);
  // Writing to a memory-mapped file does not recreate it after its deletion.
  if (fakeFileSystem.files.has(`${MMKV_PATH}/${id}`)) saveInstance(id, instance);
  return true;
}

function setValue(key: string, value: string | boolean, id: string) {
  return updateValues(id, (values) => {
    if (fakeFileSystem.isFull) return;
    values.set(key, value);
    // The iOS binding writes its index even when indexing is disabled.
    if (IS_IOS) values.set('stringIndex', '');
  });
}

const BINDINGS = {
  setupMMKVInstance: (id: string, _mode: number, encryptionKey: string) => openInstance(id, encryptionKey),
  setStringMMKV: setValue,
  setBoolMMKV: setValue,
  getStringMMKV: (key: string, id: string) => openInstances.get(id)?.values.get(key) ?? null,
  containsKeyMMKV: (key: string, id: string) => openInstances.get(id)?.values.has(key),
  getAllKeysMMKV: (id: string) => [...(openInstances.get(id)?.values.keys() ?? [])],
  removeValueMMKV: (key: string, id: string) => updateValues(id, (values) => values.delete(key)),
  clearMMKV: (id: string) => updateValues(id, (values) => values.clear()),
  secureKeyExists: () => false,
  setSecureKey() {
    throw new Error('MMKV must not store the encryption key: sign-out would not delete that copy.');
  },
};

/** Stores its instances in the fake file system, encrypted if it is given a key. */
export const fakeMmkv = {
  openInstances,

  install() {
    openInstances.clear();
    for (const name of Object.keys(BINDINGS)) Reflect.deleteProperty(globalThis, name);
    installReactNativeModule('MMKVStorage', {
      install() {
        Object.assign(globalThis, BINDINGS);
        return openInstance(ID_STORE_ID, '');
      },
    });
  },
};
