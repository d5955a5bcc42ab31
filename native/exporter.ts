import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExporter } from '@/ports/media.port';
import { hasErrorCode } from './error-code';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** On iOS, createFile throws for a name that is in use. */
function findUnusedName(directory: Directory, source: File): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name, ext: extension } = Paths.parse(source);
  let candidate = source.name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = `${name} (${copyNumber})${extension}`;
  }
  return candidate;
}

export const exporter: FileExporter = {
  share: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  async save({ uri, mimeType }) {
    const source = new File(uri);
    const bytes = await source.bytes();
    const directory = await pickDirectory();
    if (!directory) return false;
    // The name on disk is used because, unlike fileName, it is known to hold no path separator.
    directory.createFile(findUnusedName(directory, source), mimeType).write(bytes);
    return true;
  },
};
