import './fakes';
import { posix } from 'node:path';
import { durableFiles } from '@/native/durable-files';
import { exporter } from '@/native/exporter';
import { temporaryFiles } from '@/native/temporary-files';
import { CACHE_PATH, DOCUMENT_PATH, fakeFileSystem, toPath } from './fakes/file-system';

const BYTES = Uint8Array.of(1, 2, 3, 4);
const MISSING_URI = `file://${CACHE_PATH}/missing.pdf`;

const writePdf = (fileName: string) => temporaryFiles.write(fileName, BYTES, 'application/pdf');

beforeEach(fakeFileSystem.reset);

describe('durableFiles', () => {
  test('reads a written file', async () => {
    await durableFiles.write('id', BYTES);

    expect(await durableFiles.read('id')).toEqual(BYTES);
  });

  test('stores files outside the purgeable cache directory', async () => {
    await durableFiles.write('id', BYTES);

    expect([...fakeFileSystem.files.keys()]).toEqual([`${DOCUMENT_PATH}/encrypted-files/id`]);
  });

  test('lists only its own files', async () => {
    fakeFileSystem.addFile(`${DOCUMENT_PATH}/mmkv/cache`, BYTES);
    await durableFiles.write('first', BYTES);
    await durableFiles.write('second', BYTES);

    expect(await durableFiles.listIds()).toEqual(['first', 'second']);
  });

  test('lists nothing before the first write', async () => {
    expect(await durableFiles.listIds()).toEqual([]);
  });

  test('returns null for a deleted file', async () => {
    await durableFiles.write('id', BYTES);
    await durableFiles.delete('id');

    expect(await durableFiles.read('id')).toBeNull();
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(durableFiles.delete('id')).resolves.toBeUndefined();
  });
});

describe('temporaryFiles', () => {
  test.each(['Scan [1] a|b.pdf', '100% #2?.pdf', 'شهادة.pdf'])('keeps the file name %s', async (fileName) => {
    expect(posix.basename(toPath(await writePdf(fileName)))).toBe(fileName);
  });

  test('returns distinct URIs for a repeated name', async () => {
    expect(await writePdf('form.pdf')).not.toBe(await writePdf('form.pdf'));
  });

  test('reads a header', async () => {
    expect(await temporaryFiles.readHeader(await writePdf('form.pdf'), 2)).toEqual(Uint8Array.of(1, 2));
  });

  test('rejects instead of returning a null size', async () => {
    await expect(temporaryFiles.getSize(MISSING_URI)).rejects.toThrow('No file exists');
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(temporaryFiles.delete(MISSING_URI)).resolves.toBeUndefined();
  });

  test('deleteAll also deletes the copies that libraries leave', async () => {
    await writePdf('form.pdf');
    for (const name of ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print']) {
      fakeFileSystem.addFile(`${CACHE_PATH}/${name}/copy`, BYTES);
    }

    await temporaryFiles.deleteAll();

    expect(fakeFileSystem.files.size).toBe(0);
  });

  test('deleteAll keeps durable files', async () => {
    await durableFiles.write('id', BYTES);

    await temporaryFiles.deleteAll();

    expect(await durableFiles.listIds()).toEqual(['id']);
  });
});

describe('exporter.save', () => {
  async function savePdf() {
    return exporter.save({
      uri: await writePdf('form.pdf'),
      fileName: 'form.pdf',
      mimeType: 'application/pdf',
    });
  }

  test('copies the file to the picked directory', async () => {
    fakeFileSystem.pickedDirectoryPath = '/downloads';

    expect(await savePdf()).toBe(true);
    expect(fakeFileSystem.files.get('/downloads/form.pdf')).toEqual(BYTES);
  });

  test('numbers the copy when the name is in use', async () => {
    fakeFileSystem.pickedDirectoryPath = '/downloads';
    fakeFileSystem.addFile('/downloads/form.pdf', Uint8Array.of(9));

    await savePdf();

    expect(fakeFileSystem.files.get('/downloads/form (2).pdf')).toEqual(BYTES);
  });

  test('resolves to false when the user cancels', async () => {
    expect(await savePdf()).toBe(false);
  });
});
