import './fakes';
import { fakeAsyncStorage } from './fakes/async-storage';
import { fakeFileSystem } from './fakes/file-system';
import { fakeSecureStore } from './fakes/secure-store';

test('loading all adapters stores nothing on the phone', async () => {
  await import('@/native');

  expect([...fakeFileSystem.files, ...fakeAsyncStorage.items, ...fakeSecureStore.items]).toEqual([]);
});
