import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { FilePickers, PickedFile } from '@/ports/media.port';
import { hasErrorCode } from './error-code';
import { allocateTemporaryFile } from './temporary-files';

// Quality 1 skips the picker's own compression, so that a photo is re-encoded only once.
const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
}

/** Android reports the random name of its cache file as a camera photo's name. */
function toUnnamedFiles(result: ImagePickerResult): PickedFile[] {
  return toPickedFiles(result).map(({ uri }) => ({ uri, fileName: null }));
}

async function moveToTemporaryFile({ uri, name }: DocumentPickerAsset): Promise<PickedFile> {
  const destination = allocateTemporaryFile('document');
  await new File(uri).move(destination);
  return { uri: destination.uri, fileName: name };
}

export const pickers: FilePickers = {
  async takePhoto() {
    // On iOS, launchCameraAsync rejects without prompting.
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';
    try {
      return toUnnamedFiles(await launchCameraAsync(IMAGE_OPTIONS));
    } catch (error) {
      // Android 7 to 9 also prompt for storage access at this point.
      if (hasErrorCode(error, ['ERR_USER_REJECTED_PERMISSIONS'])) return 'denied';
      throw error;
    }
  },

  async pickPhotos() {
    const options = { ...IMAGE_OPTIONS, allowsMultipleSelection: true, orderedSelection: true };
    return toPickedFiles(await launchImageLibraryAsync(options));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: DOCUMENT_TYPES,
      multiple: true,
      // iOS already returns a copy, outside the cache directory. Copying it again would leave it behind.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return Promise.all((assets ?? []).map(moveToTemporaryFile));
  },

  async takePendingFiles() {
    const result = await getPendingResultAsync();
    // The result does not say which picker produced it.
    return result && 'assets' in result ? toUnnamedFiles(result) : [];
  },
};
