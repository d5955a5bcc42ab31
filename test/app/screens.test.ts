import { ROUTES } from '@/constants/routes';
import { screen, startApp, stopApp, waitForIdleNetwork } from './support/app-process';
import { listRouteFiles } from './support/route-files';
import { openRoute, returnToRoute, signIn } from './support/user-actions';

type ScreenCase = [routeFile: string, route: string, expectedText: string | RegExp];

const VISITOR_SCREENS: ScreenCase[] = [
  ['(visitor)/welcome.tsx', ROUTES.welcome, /does not generate sign-in codes/],
  ['(visitor)/sign-in.tsx', ROUTES.signIn, 'Forgot your password?'],
  ['(open)/help.tsx', ROUTES.help, /\+49 30 23125 000/],
  ['(open)/accessibility.tsx', ROUTES.accessibility, /No accessibility audit has been carried out/],
  ['(open)/feedback.tsx', ROUTES.feedback, /anonymous feedback about the app/],
  ['+not-found.tsx', '/unknown-route', 'This link leads nowhere'],
  ['(visitor)/index.tsx', '/', /does not generate sign-in codes/],
];

const CLIENT_SCREENS: ScreenCase[] = [
  ['(client)/(tabs)/overview.tsx', ROUTES.overview, /Mara Lindqvist/],
  ['(client)/(tabs)/mailboxes.tsx', ROUTES.mailboxes(), 'Travel costs for an interview'],
  ['(client)/(tabs)/mailboxes.tsx', ROUTES.mailboxes('placement'), 'Forklift licence course'],
  ['(client)/(tabs)/appointments.tsx', ROUTES.appointments, /Careers coach/],
  ['(client)/(tabs)/documents.tsx', ROUTES.documents('requests'), 'Send something else'],
  ['(client)/(tabs)/documents.tsx', ROUTES.documents('submitted'), 'Address change'],
  ['(client)/(tabs)/documents.tsx', ROUTES.documents('decisions'), 'Certificate of registration'],
  ['(client)/(tabs)/more.tsx', '/more', /123A456789/],
  ['(client)/mailboxes/[id].tsx', ROUTES.thread('thread-travel'), /We will refund 23.80 euros/],
  ['(client)/compose.tsx', ROUTES.compose(), 'Subject'],
  ['(client)/appointments/[id].tsx', ROUTES.appointment('appointment-office'), 'Your ID and your current CV'],
  ['(client)/cannot-attend/[id].tsx', ROUTES.cannotAttend('appointment-office', 'work'), /reason is work/],
  ['(client)/proposals/index.tsx', ROUTES.proposals, 'Stock controller'],
  ['(client)/proposals/[id].tsx', ROUTES.proposal('proposal-warehouse'), /You plan incoming and outgoing/],
  ['(client)/answer-proposal/[id].tsx', ROUTES.answerProposal('proposal-warehouse'), 'Yes, I applied'],
  ['(client)/applications/index.tsx', ROUTES.applications, 'Job application costs'],
  ['(client)/applications/[id].tsx', ROUTES.application('application-benefit'), /checking your details/],
  ['(client)/upload.tsx', ROUTES.upload({ requestId: 'request-payslip' }), 'Choose file'],
  ['(client)/report-change.tsx', ROUTES.reportChange(), 'I am ill and cannot work'],
  ['(client)/no-note-yet.tsx', ROUTES.noNoteYet('2027-03-01'), 'Ill since 1 March 2027'],
  ['(client)/receipt/[id].tsx', ROUTES.receipt('change-address'), 'Tenancy confirmation.pdf'],
  ['(client)/files/[id].tsx', ROUTES.file('document-cv', 'Curriculum vitae.pdf'), 'Curriculum vitae.pdf'],
  ['(client)/official-files/[id].tsx', ROUTES.officialFile('official-decision'), /^Decision on job/],
  ['(client)/do-next.tsx', ROUTES.duties, 'Answer the proposal “Warehouse coordinator”'],
  ['(client)/not-sent.tsx', ROUTES.unsent, 'Nothing is waiting'],
  ['(client)/notification-settings.tsx', ROUTES.notificationSettings, 'New mail from the agency'],
];

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

/** Returns the errors and warnings since the previous call. */
function takeConsoleCalls() {
  return consoleSpies.flatMap(({ mock }) => mock.calls.splice(0));
}

async function expectScreenToRender(...[, route, expectedText]: ScreenCase) {
  openRoute(route);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await waitForIdleNetwork();
  expect(takeConsoleCalls()).toEqual([]);
}

test('the tables name every route file', () => {
  const testedFiles = new Set([...VISITOR_SCREENS, ...CLIENT_SCREENS].map(([routeFile]) => routeFile));
  const screenFiles = listRouteFiles().filter((routeFile) => !routeFile.endsWith('_layout.tsx'));

  expect([...testedFiles].sort()).toEqual(screenFiles.sort());
});

describe('for a visitor', () => {
  beforeAll(async () => {
    await startApp();
    await screen.findByRole('button', { name: 'Sign in' });
  });
  afterEach(() => returnToRoute(ROUTES.welcome));
  afterAll(stopApp);

  test.each(VISITOR_SCREENS)('%s renders its content at %s without a warning', expectScreenToRender);
});

describe('for a client', () => {
  beforeAll(async () => {
    await startApp();
    await signIn();
  });
  afterEach(() => returnToRoute(ROUTES.overview));
  afterAll(stopApp);

  test.each(CLIENT_SCREENS)('%s renders its content at %s without a warning', expectScreenToRender);
});
