import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '@/ports/storage.port';

const DIRECTORY_NAME = 'temporary-files';
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Each file gets a directory of its own, because the share sheet shows the name on disk. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  // The library's own path joining leaves "[" and "|" unescaped, which Android's URI parser rejects.
  return new File(directory.uri + encodeURIComponent(fileName));
}

export const temporaryFiles: TemporaryFiles = {
  async getSize(uri) {
    const file = new File(uri);
    // `size` is null for a missing file, despite its type.
    if (!file.exists) throw new Error('No file exists at uri.');
    return file.size;
  },

  async readHeader(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async read(uri) {
    return new File(uri).bytes();
  },

  // iOS derives the MIME type from the extension of safeFileName.
  async write(safeFileName, bytes) {
    const file = allocateTemporaryFile(safeFileName);
    file.write(bytes);
    return file.uri;
  },

  async delete(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The file is already gone, or the next deleteAll removes it.
    }
  },

  async deleteAll() {
    for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
