import { DARK_PALETTE } from '@/constants/colors';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { TRANSLATIONS } from '@/i18n/resources';
import { findLayoutFaults } from './support/layout-faults';
import { expect, test } from './support/fixtures';

for (const language of LANGUAGES) {
  test.describe(`on a small phone set to ${language}`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 568 } });

    test('the app starts in that language and its tabs fit', async ({ app, page }) => {
      await app.signIn();
      for (const tabName of Object.values(TRANSLATIONS[language].tabs)) {
        await app.selectTab(tabName);
        await expect.poll(() => findLayoutFaults(page, { allowsBrokenWords: false })).toEqual([]);
      }
    });
  });
}

test('a language chosen on Welcome survives a restart', async ({ app, page }) => {
  await page.goto('/');
  await app.chooseOption('Language', LANGUAGE_NAMES.uk);
  await page.reload();
  await expect(app.getButton(TRANSLATIONS.uk.signIn.action)).toBeVisible();
});

test('choosing Arabic in More mirrors the layout', async ({ app, page }) => {
  await app.signIn();
  await app.selectTab('More');
  await app.chooseOption('Language', LANGUAGE_NAMES.ar);
  const getTabStart = async (name: string) => (await page.getByRole('tab', { name }).boundingBox()).x;
  expect(await getTabStart(TRANSLATIONS.ar.tabs.overview)).toBeGreaterThan(
    await getTabStart(TRANSLATIONS.ar.tabs.more),
  );
});

test('choosing Dark in More overrides the phone', async ({ app }) => {
  await app.signIn();
  await app.selectTab('More');
  await app.chooseOption('Appearance', 'Dark');
  const channels = [...Buffer.from(DARK_PALETTE.text.slice(1), 'hex')];
  await expect(app.getHeading('Mara Lindqvist')).toHaveCSS('color', `rgb(${channels.join(', ')})`);
});

test.describe('in German', () => {
  test.use({ locale: 'de' });

  test('a worded message is previewed in German and sent in the agency’s language', async ({
    app,
    page,
    backend,
  }) => {
    await app.signIn();
    await page.goto('/cannot-attend/appointment-office?reason=ill');
    await expect(app.getText(TRANSLATIONS.de.templates.newAppointment)).toBeVisible();
    await app.pressButton(app.t('actions.send'));
    await expect
      .poll(() => backend.listCreated('messages'))
      .toMatchObject([
        { body: expect.stringMatching(/^I cannot attend my appointment on \d+ [A-Z][a-z]+ \d{4} at 09:00/) },
      ]);
  });
});
