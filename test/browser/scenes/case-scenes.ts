import { DAY_MS } from '@/constants/durations';
import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { createRouteScene, type Scene } from './scene';

const { empty, noConsent } = TEST_LOGINS;
const LONG_TITLE =
  'Arbeitsunfähigkeitsbescheinigung and the employer’s confirmation of your last three monthly payments';

function createFirstLoadScene(failureMode: string, tabKey: string): Scene {
  return async ({ app, backend }) => {
    for (const route of ['GET /overview', 'GET /threads']) await backend.addFailure(route, failureMode);
    await app.page.goto('/sign-in');
    await app.submitCredentials();
    await app.selectTab(app.t(tabKey));
    return failureMode === 'noAnswer'
      ? app.page.getByRole('progressbar')
      : app.getHeading(app.t('errors.loadTitle'));
  };
}

function createMoreSheetScene(buttonKey: string): Scene {
  return async ({ app }) => {
    await app.signIn();
    await app.openFromMore(app.t(buttonKey));
    return app.page.getByRole('dialog');
  };
}

export const CASE_SCENES: Record<string, Scene> = {
  overview: createRouteScene('/overview', 'Your bank details'),
  'overview-empty': createRouteScene('/overview', { key: 'overview.nothingNew' }, empty),
  'overview-loading': createFirstLoadScene('noAnswer', 'tabs.overview'),
  'overview-error': createFirstLoadScene('status', 'tabs.overview'),
  'do-next': createRouteScene('/do-next', 'Course offer'),
  mailboxes: createRouteScene('/mailboxes', 'Your bank details'),
  'mailboxes-empty': createRouteScene('/mailboxes', { key: 'mail.emptyTitle' }, empty),
  'mailboxes-loading': createFirstLoadScene('noAnswer', 'tabs.mailboxes'),
  'mailboxes-error': createFirstLoadScene('dropRequest', 'tabs.mailboxes'),
  appointments: createRouteScene('/appointments', 'Placement adviser'),
  'appointments-empty': createRouteScene(
    '/appointments',
    { key: 'appointments.periods.upcoming.emptyTitle' },
    empty,
  ),
  appointment: createRouteScene('/appointments/appointment-office', 'Harbour Street'),
  'appointment-video': createRouteScene('/appointments/appointment-video', 'Training adviser'),
  'appointment-cancelled': createRouteScene('/appointments/appointment-cancelled', 'Careers coach'),
  'item-missing': createRouteScene('/appointments/no-such-id', { key: 'errors.notAvailableText' }),
  proposals: createRouteScene('/proposals', 'Warehouse coordinator'),
  'proposals-empty': createRouteScene('/proposals', { key: 'proposals.emptyTitle' }, empty),
  proposal: createRouteScene('/proposals/proposal-warehouse', 'team of eight'),
  applications: createRouteScene('/applications', 'Training voucher'),
  'applications-empty': createRouteScene('/applications', { key: 'applications.emptyText' }, empty),
  application: createRouteScene('/applications/application-training', 'written offer'),
  documents: createRouteScene('/documents', 'Latest payslip'),
  'documents-empty': createRouteScene('/documents', { key: 'documents.noRequestsTitle' }, empty),
  submitted: createRouteScene('/documents?area=submitted', 'Unemployment benefit'),
  'submitted-empty': createRouteScene(
    '/documents?area=submitted',
    { key: 'documents.noSubmissionsTitle' },
    empty,
  ),
  decisions: createRouteScene('/documents?area=decisions', 'Decision on job'),
  'decisions-no-consent': createRouteScene(
    '/documents?area=decisions',
    { key: 'decisions.consentTitle' },
    noConsent,
  ),
  receipt: createRouteScene('/receipt/change-address', 'Mill Lane'),
  more: createRouteScene('/more', '123A456789'),
  help: createRouteScene('/help', '123A456789'),
  'appearance-sheet': createMoreSheetScene('settings.appearance'),
  'sign-out-prompt': createMoreSheetScene('signOut.action'),
  async 'overview-long-texts'({ app, backend }) {
    await backend.setServiceStatus({
      notice: 'Our offices are closed on Monday. The hotline is open as usual.',
    });
    await backend.changeCase('POST', '/upload-requests', { title: LONG_TITLE, dueDate: '2026-01-05' });
    await backend.changeCase('POST', '/messages', {
      mailbox: 'placement',
      topic: 'other',
      subject: LONG_TITLE,
      body: 'Text',
    });
    await app.signIn();
    return app.getText('closed on Monday');
  },
  async 'overview-offline'({ app, phone }) {
    await app.signIn();
    await phone.setState({ isOffline: true });
    await phone.skipTime(2 * DAY_MS);
    await app.pressButton(app.t('lock.unlock'));
    return app.getText(app.t('stale.overADayOld'));
  },
  async 'shortcuts-sheet'({ app }) {
    await app.signIn();
    await app.pressButton(app.t('shortcuts.title'));
    return app.page.getByRole('dialog');
  },
  async 'mail-search'({ app }) {
    await app.signIn();
    await app.selectTab(app.t('tabs.mailboxes'));
    await app.page.getByRole('searchbox').fill('train');
    return app.getText(app.t('search.resultCount', { count: 1 }));
  },
  async 'calendar-denied'({ app, phone }) {
    await app.signIn();
    await phone.setState({ allowsCalendar: false });
    await app.pressButton(/Placement adviser/);
    await app.pressButton(app.t('calendar.add'));
    return app.page.getByRole('alert');
  },
  async 'pdf-viewer'({ app }) {
    await app.signIn();
    await app.page.goto('/official-files/official-decision');
    return app.getText(app.t('viewer.pageOf', { current: 1, max: 2 }));
  },
  async 'notifications-denied'({ app, phone }) {
    await app.signIn();
    await phone.setState({ allowsNotifications: false });
    await app.openFromMore(app.t('notifications.title'));
    return app.getText(app.t('notifications.denied'));
  },
  async lock({ app, phone }) {
    await app.signIn();
    await phone.skipTime(LOCK_TIMEOUT_MS);
    return app.getButton(app.t('lock.unlock'));
  },
  async 'lock-password'({ app, phone }) {
    await app.signIn();
    await phone.setState({ hasScreenLock: false });
    await phone.skipTime(LOCK_TIMEOUT_MS);
    return app.getField(app.t('signIn.password'));
  },
  async 'render-error'({ app }) {
    await app.signIn();
    // The proposal's screen splits its text into links while it renders.
    await app.page.evaluate(() => {
      const splitByPattern = RegExp.prototype[Symbol.split];
      Object.assign(RegExp.prototype, {
        [Symbol.split](text, limit) {
          if (text.includes('team of eight')) throw new Error('Injected render error.');
          return splitByPattern.call(this, text, limit);
        },
      });
    });
    await app.pressButton(/Warehouse coordinator/);
    return app.getHeading(app.t('errors.crashTitle'));
  },
};
