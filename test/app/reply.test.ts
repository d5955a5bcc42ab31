import { screen, startApp, stopApp } from './support/app-process';
import { getBusyCase } from './support/backend';
import { enterText, pressButton, pressTab, signIn } from './support/user-actions';

const REPLY_BODY = 'My new account number is on its way.';

beforeEach(startApp);
afterEach(stopApp);

test('a reply to an unread thread shows as sent and reaches the server once', async () => {
  await signIn();
  await pressTab('Mailboxes, 2 unread');
  await pressButton(/^Unread, Your bank details/);

  await enterText('Reply', REPLY_BODY);
  await pressButton('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText(REPLY_BODY)).toBeOnTheScreen();
  expect(getBusyCase().messages.filter(({ body }) => body === REPLY_BODY)).toMatchObject([
    { threadId: 'thread-bank', direction: 'out' },
  ]);
});
