import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { screen, setAppState, startApp, stopApp } from './support/app-process';
import { enterText, openRoute, pressButton, signIn } from './support/user-actions';

beforeEach(async () => {
  await startApp();
  await signIn();
});
afterEach(stopApp);

async function leaveUntilLocked() {
  const { clock } = await import('@/native/clock');
  await setAppState('background');
  jest.spyOn(clock, 'now').mockImplementation(() => Date.now() + LOCK_TIMEOUT_MS);
  await setAppState('active');
  await screen.findByRole('button', { name: 'Unlock' });
}

test('the lock leaves a screen reader only its own heading and controls', async () => {
  await pressButton('Shortcuts');

  await leaveUntilLocked();

  expect(screen.getByRole('heading')).toHaveTextContent('Locked');
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Unlock',
    'Use password',
    'Sign out',
  ]);
  expect(screen.queryByText(/Mara Lindqvist/)).not.toBeOnTheScreen();
});

test('the lock keeps an open form mounted', async () => {
  openRoute(ROUTES.compose());
  await enterText('Subject', 'A question about my payment');
  const subjectInput = screen.getByLabelText('Subject');

  await leaveUntilLocked();
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('A question about my payment');
  expect(subjectInput).toBeOnTheScreen();
});

test('the cover shows only while the app is inactive', async () => {
  await setAppState('inactive');
  expect(screen.getByRole('heading', { name: 'Workline' })).toBeVisible();

  await setAppState('active');
  expect(screen.queryByRole('heading', { name: 'Workline' })).not.toBeOnTheScreen();
});
