import { restartApp, screen, startApp, stopApp } from './support/app-process';
import { disconnectNetwork, signIn, signOut } from './support/user-actions';

beforeEach(startApp);
afterEach(stopApp);

// MMKV keeps an instance's first key, so reusing its id would write data that no later process can read.
test('the cache that is written after a sign-out and a sign-in is readable after a restart', async () => {
  await signIn();
  await signOut();
  await signIn();

  await disconnectNetwork();
  await restartApp();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Your bank details/ })).toBeOnTheScreen();
});
