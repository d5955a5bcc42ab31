import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { createRouteScene, type Scene } from './scene';

export const VISITOR_SCENES: Record<string, Scene> = {
  welcome: createRouteScene('/', { key: 'welcome.text' }, null),
  'sign-in': createRouteScene('/sign-in', { key: 'signIn.text' }, null),
  accessibility: createRouteScene('/accessibility', { key: 'accessibility.sections.status' }, null),
  feedback: createRouteScene('/feedback', { key: 'feedback.anonymity' }, null),
  'unknown-link': createRouteScene('/no-such-page', { key: 'errors.notFoundTitle' }, null),
  async 'language-sheet'({ app }) {
    await app.page.goto('/');
    await app.getByPrefix('button', app.t('settings.language')).click();
    return app.page.getByRole('dialog');
  },
  async 'sign-in-errors'({ app }) {
    await app.page.goto('/sign-in');
    await app.submitCredentials({ username: 'x'.repeat(129), password: '' });
    return app.page.getByRole('alert');
  },
  async 'sign-in-locked'({ app, backend }) {
    await backend.addFailure('POST /auth/sign-in', 'status', {
      status: 423,
      message: 'Your account is locked.',
    });
    await app.page.goto('/sign-in');
    await app.submitCredentials();
    return app.page.getByRole('alert');
  },
  async 'account-switch-prompt'({ app, backend }) {
    await app.signIn();
    await backend.changeCase('POST', '/revoke-sessions');
    await app.pressButton(app.t('actions.refresh'));
    await app.submitCredentials(TEST_LOGINS.empty);
    return app.page.getByRole('dialog');
  },
  async 'feedback-sent'({ app }) {
    await app.page.goto('/feedback');
    await app.page.getByRole('radio').nth(3).click();
    await app.pressButton(app.t('actions.send'));
    return app.getHeading(app.t('feedback.outcomes.sent.title'));
  },
  async 'update-needed'({ app, backend }) {
    await backend.setServiceStatus({ minimumAppVersion: '99.0.0' });
    await app.page.goto('/');
    return app.getHeading(app.t('update.title'));
  },
  async 'storage-unavailable'({ app }) {
    await app.page.addInitScript(() => {
      navigator.storage.getDirectory = () => Promise.reject(new Error('The storage is unreadable.'));
    });
    await app.page.goto('/');
    return app.getHeading(app.t('errors.storageTitle'));
  },
};
