import type { DecodedImage } from '@/ports/media.port';
import { resetDevice } from './fakes';
import { installExpoModule } from './fakes/native-modules';

const SOURCE_SIZE = { width: 3000, height: 4000 };
const TARGET_SIZE = { width: 1875, height: 2500 };

const saveImage = jest.fn((_options: object) => ({ uri: 'file:///output' }));
let retainedObjectCount: number;

function createSharedObject<Members>(members: Members) {
  retainedObjectCount += 1;
  return { ...members, release: () => (retainedObjectCount -= 1) };
}

function manipulate(source: unknown) {
  let size = SOURCE_SIZE;
  return createSharedObject({
    resize: (newSize: typeof size) => (size = newSize),
    async renderAsync() {
      if (source === 'file:///corrupt') throw new Error('Could not load the image');
      return createSharedObject({
        ...size,
        saveAsync: async (options: object) => saveImage({ ...size, ...options }),
      });
    },
  });
}

async function decodeImage(uri = 'file:///photo'): Promise<DecodedImage> {
  return (await import('@/native/images')).images.decode(uri);
}

beforeEach(() => {
  resetDevice();
  retainedObjectCount = 0;
  saveImage.mockClear();
  installExpoModule('ExpoImageManipulator', { manipulate });
});

test('encodes with the given size and quality', async () => {
  await (await decodeImage()).encode({ mimeType: 'image/jpeg', quality: 0.8, resizeTo: TARGET_SIZE });

  expect(saveImage).toHaveBeenCalledWith({ ...TARGET_SIZE, format: 'jpeg', compress: 0.8 });
});

test('keeps the dimensions without resizeTo', async () => {
  await (await decodeImage()).encode({ mimeType: 'image/png', quality: 1 });

  expect(saveImage).toHaveBeenCalledWith({ ...SOURCE_SIZE, format: 'png', compress: 1 });
});

test('releases every native bitmap', async () => {
  const image = await decodeImage();
  await image.encode({ mimeType: 'image/jpeg', quality: 0.8, resizeTo: TARGET_SIZE });
  image.release();

  expect(retainedObjectCount).toBe(0);
});

test('releases the context of an undecodable image', async () => {
  await expect(decodeImage('file:///corrupt')).rejects.toThrow('Could not load');

  expect(retainedObjectCount).toBe(0);
});
