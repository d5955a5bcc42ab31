import { ROUTES } from '@/constants/routes';
import { screen, startApp, stopApp, waitForIdleNetwork } from './support/app-process';
import { getBusyCase } from './support/backend';
import { enterText, openRoute, pressButton, pressTab, signIn } from './support/user-actions';

beforeEach(startApp);
afterEach(stopApp);

// The spies are installed before sign-in, because replacing a mounted component would remount it.

test('marking a thread read renders no other thread row', async () => {
  const renderRow = jest.spyOn(await import('@/components/ui/item-row'), 'ItemRow');
  await signIn();
  await pressTab(/^Mailboxes/);
  await screen.findByRole('button', { name: /^Health insurance cover/ });
  await waitForIdleNetwork();
  renderRow.mockClear();

  await pressButton(/^Unread, Your bank details/);
  await screen.findByText(/Your bank returned our last payment/);
  await waitForIdleNetwork();

  const subjects = getBusyCase().threads.map(({ subject }) => subject);
  const renderedTitles = renderRow.mock.calls.map(([{ title }]) => title);
  expect(getBusyCase().threads).toContainEqual(
    expect.objectContaining({ id: 'thread-bank', unreadCount: 0 }),
  );
  expect(subjects.filter((subject) => renderedTitles.includes(subject))).toEqual(['Your bank details']);
});

test('a keystroke in the reply field renders no message and no row', async () => {
  const renderRow = jest.spyOn(await import('@/components/ui/item-row'), 'ItemRow');
  const renderMessageBody = jest.spyOn(await import('@/components/ui/linked-text'), 'LinkedText');
  await signIn();
  openRoute(ROUTES.thread('thread-travel'));
  await screen.findByText(/We will refund 23.80 euros/);
  await waitForIdleNetwork();
  const getRenderCounts = () => [renderRow.mock.calls.length, renderMessageBody.mock.calls.length];
  const initialRenderCounts = getRenderCounts();

  await enterText('Reply', 'T');
  await screen.findByDisplayValue('T');

  expect(initialRenderCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(initialRenderCounts);
});
