import { randomUUID } from 'node:crypto';
import type { ImageCodec } from '@/ports/media.port';
import { CACHE_PATH, fakeFileSystem, toPath } from '@/test/native/fakes/file-system';
import { installExpoModule } from '@/test/native/fakes/native-modules';

export interface UserFile {
  name: string;
  bytes: Uint8Array;
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

export function createPdf(name: string, text = ''): UserFile {
  return { name, bytes: Buffer.from(`%PDF-1.7\n% ${text}\n%%EOF\n`) };
}

export function createJpeg(name: string, text = ''): UserFile {
  return { name, bytes: Buffer.concat([JPEG_SIGNATURE, Buffer.from(text)]) };
}

export async function readFile(uri: string): Promise<Uint8Array> {
  const bytes = fakeFileSystem.files.get(toPath(uri));
  if (!bytes) throw new Error(`No file exists at uri ${uri}.`);
  return bytes;
}

function writeCacheFile(directoryName: string, bytes: Uint8Array): string {
  return fakeFileSystem.addFile(`${CACHE_PATH}/${directoryName}/${randomUUID()}`, bytes);
}

function createPickerResult(directoryName: string) {
  const assets = fakeMedia.selectedFiles
    .splice(0)
    .map(({ name, bytes }) => ({ name, fileName: name, uri: writeCacheFile(directoryName, bytes) }));
  return { canceled: assets.length === 0, assets };
}

/** Copies the bytes unchanged to the directory in which expo-image-manipulator saves its output. */
export const copyingImageCodec: ImageCodec = {
  decode: async (uri) => ({
    width: 600,
    height: 800,
    encode: async () => writeCacheFile('ImageManipulator', await readFile(uri)),
    release() {},
  }),
};

/** The native modules of the pickers and the share sheet. */
export const fakeMedia = {
  /** What the user selects in the next picker. */
  selectedFiles: [] as UserFile[],
  sharedUris: [] as string[],

  install() {
    fakeMedia.selectedFiles = [];
    fakeMedia.sharedUris = [];
    installExpoModule('ExpoDocumentPicker', {
      getDocumentAsync: async () => createPickerResult('DocumentPicker'),
    });
    installExpoModule('ExponentImagePicker', {
      launchImageLibraryAsync: async () => createPickerResult('ImagePicker'),
    });
    installExpoModule('ExpoSharing', { shareAsync: async (uri: string) => fakeMedia.sharedUris.push(uri) });
  },
};
