import { ROUTES } from '@/constants/routes';
import { screen, startApp, stopApp } from './support/app-process';
import { expectInputFocus, expectScreenReaderFocus } from './support/screen-reader';
import { openRoute, pressButton, pressControl, signIn } from './support/user-actions';

beforeEach(startApp);
afterEach(stopApp);

test('moves to the files error of a sick note without a file', async () => {
  await signIn();
  openRoute(ROUTES.reportChange());
  await pressControl('radio', /^Sick note/);

  await pressButton('Submit');

  await expectScreenReaderFocus(await screen.findByRole('alert', { name: /Add at least one photo or file/ }));
});

test('moves to the first of several invalid fields', async () => {
  await signIn();
  openRoute(ROUTES.compose({ mailbox: 'benefits' }));

  await pressButton('Send');

  await expectScreenReaderFocus(screen.getByRole('button', { name: /^Topic/ }));
});

test('moves to the first invalid text input', async () => {
  await pressButton('Sign in');
  const usernameInput = await screen.findByLabelText('Username');

  await pressButton('Sign in');

  await expectInputFocus(usernameInput);
});

test('returns to the control that opened a sheet', async () => {
  await pressButton('Language, English');

  await pressButton('Close');

  await expectScreenReaderFocus(screen.getByRole('button', { name: 'Language, English' }));
});
