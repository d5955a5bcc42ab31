import { ROUTES } from '@/constants/routes';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { screen, setAppState, startApp, stopApp } from './support/app-process';
import { getBusyCase, injectFailure } from './support/backend';
import { copyingImageCodec, createJpeg, createPdf } from './support/media';
import { expectAnnouncement, listAnnouncements } from './support/screen-reader';
import {
  enterText,
  openRoute,
  pickFile,
  pressButton,
  signIn,
  submitCredentials,
} from './support/user-actions';

beforeEach(startApp);
afterEach(stopApp);

async function sendReply() {
  openRoute(ROUTES.thread('thread-bank'));
  await enterText('Reply', 'My new account number is on its way.');
  await pressButton('Send');
}

test('announces a refused sign-in', async () => {
  await pressButton('Sign in');

  await submitCredentials({ ...TEST_LOGINS.busy, password: 'wrong-password' });

  await expectAnnouncement('The username or password is not correct.');
});

describe('for a client', () => {
  beforeEach(() => signIn());

  test('announces a field error once, and not again on return to the foreground', async () => {
    openRoute(ROUTES.compose());
    await pressButton('Send');
    await expectAnnouncement('Enter a subject.');

    await setAppState('background');
    await setAppState('active');

    expect(listAnnouncements().filter((text) => text === 'Enter a subject.')).toHaveLength(1);
  });

  test('announces that a reply was sent', async () => {
    await sendReply();

    await expectAnnouncement('Your bank details: Sent');
  });

  test('announces that a reply failed', async () => {
    getBusyCase().closedThreadIds.push('thread-bank');

    await sendReply();

    await expectAnnouncement('Your bank details: Failed');
  });

  test('announces that a photo is being prepared', async () => {
    jest.spyOn(copyingImageCodec, 'decode').mockReturnValueOnce(new Promise(() => {}));
    openRoute(ROUTES.upload({ requestId: 'request-payslip' }));

    await pickFile('Choose photo', createJpeg('Payslip.jpg'));

    await expectAnnouncement('Preparing 1 of 1…');
  });

  test('announces the progress of an upload', async () => {
    injectFailure({ route: 'POST /documents', mode: 'holdReply' });
    openRoute(ROUTES.upload({ requestId: 'request-payslip' }));
    await pickFile('Choose file', createPdf('Payslip.pdf'));
    await screen.findByRole('button', { name: 'Remove Payslip.pdf' });

    await pressButton('Submit');

    await expectAnnouncement('Payslip.pdf: 100%');
  });
});
