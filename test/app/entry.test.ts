import { screen, startApp, stopApp } from './support/app-process';

beforeAll(startApp);
afterAll(stopApp);

test('the production entry starts up to Welcome', async () => {
  expect(await screen.findByRole('heading', { name: 'Workline' })).toBeOnTheScreen();
  expect(screen.getByText(/does not generate sign-in codes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the app runs without the built-ins that Hermes lacks', () => {
  expect(
    [Intl.Locale, Intl.ListFormat, Intl.RelativeTimeFormat, Array.prototype.toSorted].filter(Boolean),
  ).toEqual([]);
});
