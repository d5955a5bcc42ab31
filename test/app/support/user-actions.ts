import { TEST_LOGINS, type TestLogin } from '@/dev/backend/test-logins';
import { fakeSystem } from '@/test/native/fakes/system';
import { router, screen, testingLibrary } from './app-process';
import { injectFailure } from './backend';
import { fakeMedia, type UserFile } from './media';

type AccessibleName = string | RegExp;

export async function pressControl(role: string | RegExp, name: AccessibleName) {
  testingLibrary.fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

/** iOS has no tab trait, so a tab is a button there. */
export function pressTab(name: AccessibleName) {
  return pressControl(/^(tab|button)$/, name);
}

export async function enterText(label: string, text: string) {
  testingLibrary.fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickFile(buttonName: string, file: UserFile) {
  fakeMedia.selectedFiles = [file];
  await pressButton(buttonName);
}

export function openRoute(route: string) {
  testingLibrary.act(() => router.navigate(route));
}

export function returnToRoute(route: string) {
  testingLibrary.act(() => router.dismissTo(route));
}

export async function submitCredentials({ username, password }: TestLogin) {
  await enterText('Username', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Starts on Welcome and ends on the loaded Overview. */
export async function signIn(login = TEST_LOGINS.busy) {
  await pressButton('Sign in');
  await submitCredentials(login);
  await screen.findByText(/Last updated/);
}

/** Starts on a tab and ends on Welcome. */
export async function signOut() {
  await pressTab('More');
  await pressButton('Sign out');
  const dialog = testingLibrary.within(await screen.findByLabelText('Sign out?'));
  testingLibrary.fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });
}

export async function disconnectNetwork() {
  injectFailure({ route: '*', mode: 'dropRequest' });
  await fakeSystem.setNetworkState({ isConnected: false });
}
