import type { Drivers } from '../support/fixtures';
import { createFile, createImage, createPdf } from '../support/sample-files';
import { createRouteScene, type Scene } from './scene';

async function addPages({ app }: Drivers) {
  await app.signIn();
  await app.pressButton(/^Latest payslip/);
  await app.pressButton(app.t('pages.open'));
  await app.pickFiles(
    app.t('pages.choose'),
    await Promise.all(['1.jpg', '2.jpg', '3.jpg'].map((name) => createImage(app.page, name))),
  );
  return app.getButton(app.t('viewer.pageOf', { current: 2, max: 3 }));
}

async function sendRefusedReply({ app, backend }: Drivers) {
  await backend.changeCase('POST', '/threads/thread-bank/close');
  await app.signIn();
  await app.pressButton(/Your bank details/);
  await app.sendReply('I changed banks in December.');
  return app.page.getByRole('alert');
}

export const FORM_SCENES: Record<string, Scene> = {
  thread: createRouteScene('/mailboxes/thread-travel', '23.80 euros'),
  'thread-links': createRouteScene('/mailboxes/thread-income', 'side job'),
  'thread-failed': sendRefusedReply,
  compose: createRouteScene('/compose?mailbox=benefits', { key: 'mail.subject' }),
  'report-types': createRouteScene('/report-change', { key: 'change.question' }),
  'no-note-yet': createRouteScene('/no-note-yet', { key: 'sickness.explanation' }),
  'cannot-attend': createRouteScene('/cannot-attend/appointment-office?reason=ill', {
    key: 'absence.question',
  }),
  'answer-proposal': createRouteScene('/answer-proposal/proposal-warehouse', { key: 'proposals.question' }),
  'not-sent-empty': createRouteScene('/not-sent', { key: 'outbox.emptyTitle' }),
  pages: addPages,
  async 'page-sheet'(drivers) {
    await (await addPages(drivers)).click();
    return drivers.app.page.getByRole('dialog').getByRole('img');
  },
  async 'thread-sending'({ app, phone }) {
    await app.signIn();
    await phone.setState({ isOffline: true });
    await app.pressButton(/Your bank details/);
    await app.sendReply('I changed banks in December. The new details are on the attached letter.');
    return app.getText(app.t('outbox.delays.connection'));
  },
  async 'thread-attachments'({ app }) {
    await app.signIn();
    await app.pressButton(/Your bank details/);
    await app.pressButton(app.t('mail.attachFiles'));
    return app.getButton(app.t('files.sources.camera'));
  },
  async 'image-viewer'({ app, backend }) {
    const { id } = (await backend.readCase()).documents.find(({ mimeType }) => mimeType.startsWith('image/'));
    await app.signIn();
    await app.page.goto(`/files/${id}?name=Train%20ticket`);
    return app.page.getByRole('img');
  },
  async 'compose-errors'({ app }) {
    await app.signIn();
    await app.openShortcut(app.t('mail.newMessage'));
    await app.pressButton(app.t('actions.send'));
    return app.page.getByRole('alert');
  },
  async 'matter-sheet'({ app }) {
    await app.signIn();
    await app.pressButton(/^Latest payslip/);
    await app.getByPrefix('button', app.t('upload.matter')).click();
    return app.page.getByRole('dialog');
  },
  async upload({ app }) {
    await app.signIn();
    await app.attachToRequest([
      await createImage(app.page, 'Photo 1.jpg'),
      await createPdf('Payslip December.pdf'),
      createFile('Contract.docx', 'PK'),
    ]);
    return app.page.getByRole('img');
  },
  async 'receipt-waiting'({ app, phone }) {
    await app.signIn();
    await phone.setState({ isOffline: true });
    await app.submitToRequest([await createPdf('Payslip December.pdf')]);
    return app.getText(app.t('outbox.delays.connection'));
  },
  async 'receipt-failed'({ app, backend }) {
    await backend.addFailure('POST /documents', 'status', { status: 413, fileName: 'Contract.pdf' });
    await app.signIn();
    await app.submitToRequest([await createPdf('Payslip December.pdf'), await createPdf('Contract.pdf')]);
    return app.getButton(app.t('actions.replace'));
  },
  async 'sick-note-error'({ app }) {
    await app.signIn();
    await app.openShortcut(app.t('change.title'));
    await app.selectRadio(app.t('change.types.sickNote'));
    await app.pressButton(app.t('actions.submit'));
    return app.page.getByRole('alert');
  },
  async 'not-sent'(drivers) {
    await (await sendRefusedReply(drivers)).waitFor();
    await drivers.app.page.goto('/not-sent');
    return drivers.app.page.getByRole('alert');
  },
};
