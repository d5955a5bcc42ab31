import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { TRANSLATIONS } from '@/i18n/resources';
import type { BackendDriver } from './backend-driver';

type Name = string | RegExp;

/** Uses the app as a person does: by role and accessible name. A string matches the whole name. */
export class AppDriver {
  t;

  constructor(
    public page: Page,
    locale = 'en',
  ) {
    const lng = locale.slice(0, 2);
    const i18n = createInstance();
    void i18n.init({
      lng,
      resources: { [lng]: { translation: TRANSLATIONS[lng] } },
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  getButton(name: Name, scope: Page | Locator = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  /** Matches the start of the name, which may end in a badge or a hint. */
  getByPrefix(role: 'button' | 'tab' | 'radio' | 'switch', prefix: string) {
    return this.page.getByRole(role, { name: new RegExp(`^${prefix.replace(/[()?.]/g, '\\$&')}(,|$)`) });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getAlert(text: Name) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  getMessage(text: string) {
    return this.page.getByRole('article').filter({ hasText: text });
  }

  getGroup(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  answerPrompt(name: string) {
    return this.getButton(name, this.page.getByRole('dialog')).click();
  }

  selectTab(name: string) {
    return this.getByPrefix('tab', name).click();
  }

  selectRadio(name: string) {
    return this.getByPrefix('radio', name).click();
  }

  async chooseOption(fieldName: string, optionName: string) {
    await this.getByPrefix('button', fieldName).click();
    await this.selectRadio(optionName);
  }

  async chooseDate(date: string) {
    await this.getByPrefix('button', 'Effective date').click();
    await this.page.getByLabel('Effective date', { exact: true }).fill(date);
    await this.pressButton('Use this date');
  }

  async pickFiles(buttonName: Name, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(files);
  }

  /** `shownName` differs from the file's name for a camera photo. */
  async attachFile(buttonName: Name, file: { name: string }, shownName = file.name) {
    await this.pickFiles(buttonName, file);
    await expect(this.getGroup(shownName)).toBeVisible();
  }

  /** Resolves to the documents that the server received, with their bytes. */
  async waitForReceipt(backend: BackendDriver) {
    await expect(this.getHeading('The agency has it')).toBeVisible();
    const documents = await backend.listCreated('documents');
    return Promise.all(
      documents.map(async (document) => ({ ...document, bytes: await backend.readDocument(document.id) })),
    );
  }

  async downloadFile(buttonName: string) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return download;
  }

  async submitCredentials({ username, password }: { username: string; password: string } = TEST_LOGINS.busy) {
    await this.getField(this.t('signIn.username')).fill(username);
    await this.getField(this.t('signIn.password')).fill(password);
    await this.pressButton(this.t('signIn.action'));
  }

  /** Resolves when the lists have been fetched ahead, so that a test can go offline at once. */
  async signIn(login = TEST_LOGINS.busy) {
    await this.page.goto('/sign-in');
    await this.submitCredentials(login);
    await expect(this.page.getByRole('region')).toHaveCount(5);
    await this.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('listVersion.threads')),
    );
  }

  async signOut() {
    await this.selectTab(this.t('tabs.more'));
    await this.pressButton(this.t('signOut.action'));
    await this.answerPrompt(this.t('signOut.action'));
    await expect(this.getText(this.t('welcome.notAuthenticator'))).toBeVisible();
  }

  async openShortcut(name: string) {
    await this.pressButton(this.t('shortcuts.title'));
    await this.answerPrompt(name);
  }

  async openFromMore(name: string) {
    await this.selectTab(this.t('tabs.more'));
    await this.pressButton(name);
  }

  async sendReply(body: string) {
    await this.getField(this.t('mail.reply')).fill(body);
    await this.pressButton(this.t('actions.send'));
  }

  async fillNewMessage(subject: string, body: string) {
    await this.openShortcut('New message');
    await this.chooseOption('Mailbox', 'Placement');
    await this.chooseOption('Topic', 'Counselling');
    await this.getField('Subject').fill(subject);
    await this.getField('Message').fill(body);
  }

  async reportSickNote(photo: { name: string }) {
    await this.openShortcut('Report a change');
    await this.selectRadio('Sick note');
    await this.attachFile('Take photo', photo, 'Photo 1.jpg');
    await this.pressButton('Submit');
  }

  /** Opens the payslip request and waits until each of `files` is accepted or refused. */
  async attachToRequest(files: unknown[]) {
    await this.pressButton(/^Latest payslip/);
    await this.pickFiles(this.t('files.sources.documents'), files);
    await expect(this.page.getByRole('group').or(this.page.getByRole('alert'))).toHaveCount(files.length);
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  async submitToRequest(files: unknown[]) {
    await this.attachToRequest(files);
    await this.pressButton(this.t('actions.submit'));
  }
}
