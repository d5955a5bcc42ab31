import './fakes';
import { transport } from '@/native/transport';
import { CACHE_PATH, fakeFileSystem } from './fakes/file-system';

const FILE = {
  uri: `file://${CACHE_PATH}/upload.pdf`,
  fileName: 'Änderung 1.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  fakeFileSystem.reset();
  // Jest's global is Node's FormData, which has no { uri } parts.
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});

test('builds the text parts, then a file part with a type and an ASCII name', async () => {
  fakeFileSystem.addFile(`${CACHE_PATH}/upload.pdf`, Uint8Array.of(1));

  const body = await transport.createMultipartBody({ fileName: FILE.fileName }, FILE);

  expect((body as { getParts(): object[] }).getParts()).toMatchObject([
    { fieldName: 'fileName', string: 'Änderung 1.pdf' },
    {
      uri: FILE.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="_nderung_1.pdf"',
        'content-type': 'application/pdf',
      },
    },
  ]);
});

test('rejects a missing file before it can look like a network error', async () => {
  await expect(transport.createMultipartBody({}, FILE)).rejects.toThrow('No file exists');
});
