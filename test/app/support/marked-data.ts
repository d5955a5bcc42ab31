import { ROUTES } from '@/constants/routes';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { createPush, fakeNotifications } from '@/test/native/fakes/notifications';
import { screen, testingLibrary, waitForIdleNetwork } from './app-process';
import { backend, getBusyCase, injectFailure } from './backend';
import { createJpeg, createPdf, fakeMedia } from './media';
import { enterText, openRoute, pickFile, pressButton, returnToRoute, signIn } from './user-actions';

export const MARKER = 'qzmarker';

/** One marker for each kind of text that the app keeps in its encrypted databases. */
export const STORED_MARKERS = {
  profile: `${MARKER}-profile`,
  subject: `${MARKER}-subject`,
  message: `${MARKER}-message`,
  appointment: `${MARKER}-appointment`,
  proposal: `${MARKER}-proposal`,
  application: `${MARKER}-application`,
  uploadRequest: `${MARKER}-request`,
  draft: `${MARKER}-draft`,
  draftFileName: `${MARKER}-attachment.pdf`,
  pageName: `${MARKER}-page.jpg`,
  queuedMessage: `${MARKER}-reply`,
  queuedFileName: `${MARKER}-upload.pdf`,
  feedback: `${MARKER}-feedback`,
};

export function listTokens(): string[] {
  return backend.state.sessions.flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]);
}

function markServerData() {
  const busyCase = getBusyCase();
  busyCase.profile.displayName = STORED_MARKERS.profile;
  busyCase.profile.clientNumber = MARKER;
  for (const thread of busyCase.threads) thread.subject = STORED_MARKERS.subject;
  for (const message of busyCase.messages) message.body = STORED_MARKERS.message;
  for (const proposal of busyCase.proposals) proposal.jobTitle = STORED_MARKERS.proposal;
  for (const application of busyCase.applications) application.type = STORED_MARKERS.application;
  for (const request of busyCase.uploadRequests) request.title = STORED_MARKERS.uploadRequest;
  for (const officialFile of busyCase.officialFiles) officialFile.title = MARKER;
  for (const appointment of busyCase.appointments) {
    Object.assign(appointment, { notes: STORED_MARKERS.appointment, contactRole: MARKER, address: MARKER });
  }
}

export async function returnToOverview() {
  returnToRoute(ROUTES.overview);
  await waitForIdleNetwork();
}

async function queueReplyWithFile() {
  injectFailure({ route: 'POST /documents', mode: 'status', retryAfterSeconds: 600 });
  openRoute(ROUTES.thread('thread-bank'));
  await screen.findByText(STORED_MARKERS.message);
  await enterText('Reply', STORED_MARKERS.queuedMessage);
  await pressButton('Attach files');
  await pickFile('Choose file', createPdf(STORED_MARKERS.queuedFileName, MARKER));
  await screen.findByRole('button', { name: `Remove ${STORED_MARKERS.queuedFileName}` });
  await pressButton('Send');
  await screen.findByRole('button', { name: `Retry ${STORED_MARKERS.queuedFileName}` });
  await returnToOverview();
}

async function saveDraftWithFileAndPage() {
  openRoute(ROUTES.compose());
  await enterText('Message', STORED_MARKERS.draft);
  await pickFile('Choose file', createPdf(STORED_MARKERS.draftFileName, MARKER));
  await screen.findByRole('button', { name: `Remove ${STORED_MARKERS.draftFileName}` });
  await pressButton(/^Many pages/);
  await pickFile('Choose pages', createJpeg(STORED_MARKERS.pageName, MARKER));
  await screen.findByRole('button', { name: 'Page 1 of 1' });
  await returnToOverview();
}

async function queueFeedback() {
  injectFailure({ route: 'POST /feedback', mode: 'status', retryAfterSeconds: 600 });
  openRoute(ROUTES.feedback);
  await enterText('Your feedback', STORED_MARKERS.feedback);
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Not received yet' });
  await returnToOverview();
}

export async function openMarkedPdf() {
  openRoute(ROUTES.officialFile('official-decision'));
  await screen.findByRole('button', { name: 'Share' });
}

export async function shareMarkedPdf() {
  await openMarkedPdf();
  await pressButton('Share');
  await testingLibrary.waitFor(() => expect(fakeMedia.sharedUris).toHaveLength(1));
  await returnToOverview();
}

export async function signInToMarkedCase() {
  markServerData();
  await signIn();
}

/** Creates every kind of client data through the screens. Resolves to the texts that identify that data. */
export async function createMarkedData(): Promise<string[]> {
  await signInToMarkedCase();
  await fakeNotifications.receive(createPush('message', 'thread-bank'));
  await queueReplyWithFile();
  await saveDraftWithFileAndPage();
  await queueFeedback();
  await openMarkedPdf();
  await returnToOverview();
  const { username, password, clientId } = TEST_LOGINS.busy;
  return [MARKER, username, password, clientId, ...listTokens()];
}
