import { ROUTES } from '@/constants/routes';
import { screen, startApp, stopApp } from './support/app-process';
import { openRoute, pressButton, signIn } from './support/user-actions';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(startApp);
afterEach(stopApp);

function throwRenderError(): never {
  throw new Error('Simulated render error.');
}

test('the crash screen leads a client to the Overview', async () => {
  jest
    .spyOn(await import('@/components/mail/compose-form'), 'ComposeForm')
    .mockImplementation(throwRenderError);
  await signIn();

  openRoute(ROUTES.compose());
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await pressButton('Go to the start');

  expect(await screen.findByRole('button', { name: /Your bank details/ })).toBeOnTheScreen();
});

test('the crash screen leads a visitor to Welcome', async () => {
  jest
    .spyOn(await import('@/components/support/feedback-form'), 'FeedbackForm')
    .mockImplementation(throwRenderError);

  await pressButton('Feedback');
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await pressButton('Go to the start');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
