import { Platform } from 'react-native';
import type { FilePickers } from '@/ports/media.port';
import { resetDevice } from './fakes';
import { CACHE_PATH, fakeFileSystem, toPath } from './fakes/file-system';
import { createCodedError, installExpoModule } from './fakes/native-modules';

const CANCELLED = { canceled: true, assets: null };
const PHOTO = { uri: `file://${CACHE_PATH}/ImagePicker/1f3a.jpeg`, fileName: '1f3a.jpeg' };

const createImagePicker = () => ({
  requestCameraPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  launchCameraAsync: jest.fn().mockResolvedValue({ canceled: false, assets: [PHOTO] }),
  launchImageLibraryAsync: jest.fn().mockResolvedValue(CANCELLED),
  getPendingResultAsync: jest.fn().mockResolvedValue(null),
});
const getDocumentAsync = jest.fn();
let imagePicker: ReturnType<typeof createImagePicker>;
let pickers: FilePickers;

/** iOS always makes a copy in tmp/. Android returns a content URI unless it is asked to copy. */
async function pickNativeDocument({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
  const addCopy = (path: string) => fakeFileSystem.addFile(path, Uint8Array.of(1));
  const originalUri = Platform.OS === 'ios' ? addCopy('/app/tmp/Inbox/form.pdf') : 'content://documents/1';
  const uri = copyToCacheDirectory ? addCopy(`${CACHE_PATH}/DocumentPicker/1.pdf`) : originalUri;
  return { canceled: false, assets: [{ uri, name: 'form.pdf' }] };
}

beforeEach(async () => {
  resetDevice();
  imagePicker = createImagePicker();
  installExpoModule('ExponentImagePicker', imagePicker);
  installExpoModule('ExpoDocumentPicker', { getDocumentAsync });
  getDocumentAsync.mockImplementation(pickNativeDocument);
  ({ pickers } = await import('@/native/pickers'));
});

describe('takePhoto', () => {
  test("returns the photo without its cache file's name", async () => {
    expect(await pickers.takePhoto()).toEqual([{ uri: PHOTO.uri, fileName: null }]);
  });

  test('reports a denied camera permission', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickers.takePhoto()).toBe('denied');
  });

  test('reports the denied storage permission of Android 7 to 9', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));

    expect(await pickers.takePhoto()).toBe('denied');
  });
});

describe('pickPhotos', () => {
  test('asks for several uncompressed images', async () => {
    await pickers.pickPhotos();

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['images'], quality: 1, allowsMultipleSelection: true }),
    );
  });

  test('returns nothing when cancelled', async () => {
    expect(await pickers.pickPhotos()).toEqual([]);
  });
});

describe('pickDocuments', () => {
  test('returns a file in the cache directory with its original name', async () => {
    expect(await pickers.pickDocuments()).toEqual([
      { uri: expect.stringContaining(CACHE_PATH), fileName: 'form.pdf' },
    ]);
  });

  test('leaves no other copy', async () => {
    const files = await pickers.pickDocuments();

    expect([...fakeFileSystem.files.keys()]).toEqual(files.map(({ uri }) => toPath(uri)));
  });

  test('returns nothing when cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await pickers.pickDocuments()).toEqual([]);
  });
});

describe('takePendingFiles', () => {
  test('returns the photo that was taken while the app was killed', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

    expect(await pickers.takePendingFiles()).toEqual([{ uri: PHOTO.uri, fileName: null }]);
  });

  test('returns nothing without a pending result', async () => {
    expect(await pickers.takePendingFiles()).toEqual([]);
  });
});
