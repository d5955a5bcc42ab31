import { Directory, File, Paths } from 'expo-file-system';
import type { DurableFiles } from '@/ports/storage.port';

// A subdirectory, because on Android Paths.document also holds MMKV's files.
const directory = new Directory(Paths.document, 'encrypted-files');

export const durableFiles: DurableFiles = {
  async write(fileId, bytes) {
    directory.create({ idempotent: true });
    new File(directory, fileId).write(bytes);
  },

  async read(fileId) {
    const file = new File(directory, fileId);
    return file.exists ? file.bytes() : null;
  },

  async delete(fileId) {
    const file = new File(directory, fileId);
    if (file.exists) file.delete();
  },

  async listIds() {
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
