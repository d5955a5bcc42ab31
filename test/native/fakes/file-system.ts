import { posix } from 'node:path';
import { Platform } from 'react-native';
import { createCodedError, installExpoModule } from './native-modules';

const IS_IOS = Platform.OS === 'ios';
export const DOCUMENT_PATH = IS_IOS ? '/app/Documents' : '/app/files';
export const CACHE_PATH = IS_IOS ? '/app/Library/Caches' : '/app/cache';

const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export function toPath(uri: string): string {
  if (!IS_IOS && /[[\]|^ ]/.test(uri)) throw new Error(`java.net.URI rejects ${uri}`);
  return decodeURIComponent(uri.replace('file://', '')).replace(/\/$/, '');
}

function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function createDirectories(path: string) {
  for (let current = path; current !== '/'; current = posix.dirname(current)) directories.add(current);
}

function assertParentExists(path: string) {
  if (!directories.has(posix.dirname(path))) throw new Error(`No parent directory: ${path}`);
}

function readFile(path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return Uint8Array.from(bytes);
}

class FileSystemFile {
  path: string;

  constructor(uri: string) {
    this.path = toPath(uri);
  }
  get uri() {
    return toUri(this.path);
  }
  get exists() {
    return files.has(this.path);
  }
  get size() {
    return files.get(this.path)?.length ?? null;
  }
  validatePath() {}
  write(bytes: Uint8Array) {
    assertParentExists(this.path);
    if (fakeFileSystem.isFull) throw new Error('No space left on device');
    files.set(this.path, Uint8Array.from(bytes));
  }
  async bytes() {
    return readFile(this.path);
  }
  open() {
    const bytes = readFile(this.path);
    return { readBytes: (byteCount: number) => bytes.slice(0, byteCount), close() {} };
  }
  delete() {
    if (!files.delete(this.path)) throw createCodedError('ERR_UNABLE_TO_DELETE');
  }
  async move(destination: FileSystemFile) {
    destination.write(readFile(this.path));
    this.delete();
    this.path = destination.path;
  }
}

class FileSystemDirectory {
  path: string;

  constructor(uri: string) {
    this.path = toPath(uri);
  }
  get uri() {
    return `${toUri(this.path)}/`;
  }
  get exists() {
    return directories.has(this.path);
  }
  validatePath() {}
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw createCodedError('ERR_FILE_ALREADY_EXISTS');
    if (!intermediates) assertParentExists(this.path);
    createDirectories(this.path);
  }
  createFile(name: string) {
    const file = new FileSystemFile(toUri(`${this.path}/${name}`));
    if (file.exists) throw createCodedError('ERR_FILE_ALREADY_EXISTS');
    file.write(new Uint8Array());
    return file;
  }
  listAsRecords() {
    if (!this.exists) throw new Error(`No such directory: ${this.path}`);
    return [...directories, ...files.keys()]
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ isDirectory: directories.has(path), uri: toUri(path) }));
  }
  delete() {
    if (!directories.delete(this.path)) throw createCodedError('ERR_UNABLE_TO_DELETE');
    for (const path of [...directories, ...files.keys()]) {
      if (!path.startsWith(`${this.path}/`)) continue;
      directories.delete(path);
      files.delete(path);
    }
  }
}

export const fakeFileSystem = {
  /** Absolute path to contents. */
  files,
  isFull: false,
  /** The directory that the user picks. Null cancels the picker. */
  pickedDirectoryPath: null as string | null,

  /** Returns the URI of the new file. */
  addFile(path: string, bytes: Uint8Array): string {
    createDirectories(posix.dirname(path));
    files.set(path, bytes);
    return toUri(path);
  },

  reset() {
    files.clear();
    directories.clear();
    createDirectories(DOCUMENT_PATH);
    createDirectories(CACHE_PATH);
    fakeFileSystem.isFull = false;
    fakeFileSystem.pickedDirectoryPath = null;
  },

  install() {
    installExpoModule('FileSystem', {
      documentDirectory: `${toUri(DOCUMENT_PATH)}/`,
      cacheDirectory: `${toUri(CACHE_PATH)}/`,
      FileSystemFile,
      FileSystemDirectory,
      async pickDirectoryAsync() {
        const path = fakeFileSystem.pickedDirectoryPath;
        if (!path) throw createCodedError(IS_IOS ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
        createDirectories(path);
        return new FileSystemDirectory(toUri(path));
      },
    });
  },
};
