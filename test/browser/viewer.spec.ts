import { readFile } from 'node:fs/promises';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import agency from '@/dev/agency.json';
import { expect, test } from './support/fixtures';
import { createPdf } from './support/sample-files';

test('the consent explanation opens the web portal', async ({ app, page, phone }) => {
  await app.signIn(TEST_LOGINS.noConsent);
  await page.goto('/documents?area=decisions');
  await app.pressButton('Open the web portal');
  await expect.poll(() => phone.openedLinks).toEqual([agency.portal.consentUrl]);
});

test.describe('with consent', () => {
  test.beforeEach(async ({ app, backend }) => {
    await backend.changeCase('POST', '/official-files', { title: 'Bescheid 01/2027' });
    await app.signIn();
    await app.selectTab('Documents');
    await app.selectTab('Decisions & certificates');
  });

  test('each open requests a fresh link and follows it without the token', async ({ app, backend }) => {
    for (let openCount = 0; openCount < 2; openCount++) {
      await app.pressButton(/^Decision on job application costs/);
      await expect(app.getText('Page 1 of 2')).toBeVisible();
      await app.pressButton('Back');
    }
    const downloads = backend.listRequests(/official-decision\/pdf/);
    expect(backend.listRequests(/official-decision$/)).toHaveLength(2);
    expect(downloads.map(({ headers }) => headers.authorization)).toEqual([undefined, undefined]);
  });

  for (const action of ['Share', 'Save']) {
    test(`${action} hands over the PDF under a safe name`, async ({ app }) => {
      await app.pressButton(/^Bescheid 01\/2027/);
      const download = await app.downloadFile(action);
      expect(download.suggestedFilename()).toBe('Bescheid 01-2027.pdf');
      expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
    });
  }

  test('the local copy is deleted when the viewer closes', async ({ app, phone }) => {
    await app.pressButton(/^Bescheid/);
    await expect.poll(() => phone.countTemporaryFiles()).toBe(1);
    await app.pressButton('Back');
    await expect.poll(() => phone.countTemporaryFiles()).toBe(0);
  });

  test('consent withdrawn on the website leads to the explanation', async ({ app, backend }) => {
    await backend.waitForResponse(/GET \/profile/);
    await backend.changeCase('PUT', '/consent', { consent: false });
    await app.pressButton(/^Bescheid/);
    await expect(app.getHeading('Your consent is needed')).toBeVisible();
  });
});

test('a message’s attachment opens in the viewer', async ({ app }) => {
  await app.signIn();
  await app.pressButton(/Your bank details/);
  await app.pressButton(/^Returned payment\.pdf/);
  await expect(app.getText('Page 1 of 1')).toBeVisible();
});

test('an attached image opens and can be enlarged', async ({ app, page }) => {
  await app.signIn();
  await page.goto('/mailboxes/thread-travel');
  await app.pressButton(/^Train ticket/);
  await app.pressButton('Enlarge');
  await expect
    .poll(async () => (await page.getByRole('img').boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width);
});

test.describe('a receipt', () => {
  let referenceNo: string;

  test.beforeEach(async ({ app, backend }) => {
    await app.signIn();
    await app.submitToRequest([await createPdf('Part%20time & bonus?.pdf')]);
    [{ referenceNo }] = await app.waitForReceipt(backend);
  });

  test('opens its file under the same name', async ({ app }) => {
    await app.pressButton(/^Part%20time/);
    await expect(app.getHeading('Part%20time & bonus?.pdf')).toBeVisible();
  });

  test('is copied with everything that proves it', async ({ app, page }) => {
    await app.pressButton('Copy receipt');
    await expect(app.getText('Copied')).toBeVisible();
    expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
      'Receipt',
      'Agency: Employment agency',
      'Client number: 123A456789',
      `Reference number: ${referenceNo}`,
      'Matter: Latest payslip',
      expect.stringMatching(/^Received: \d+ \w+ \d{4}, \d\d:\d\d$/),
      `Part%20time & bonus?.pdf: 2 KB, ${referenceNo}`,
    ]);
  });

  test('is shared as a PDF, also offline after a restart', async ({ app, page, phone }) => {
    await phone.setState({ isOffline: true });
    await page.goto('/documents?area=submitted');
    await app.pressButton(/^Latest payslip/);
    expect((await app.downloadFile('Share receipt')).suggestedFilename()).toBe(`Receipt ${referenceNo}.pdf`);
  });

  test('starts a message that quotes its reference number', async ({ app, backend }) => {
    await app.pressButton('Ask about this');
    await app.getField('Message').fill('Is this enough?');
    await app.pressButton('Send');
    await expect
      .poll(() => backend.listCreated('threads'))
      .toMatchObject([{ subject: `Question about ${referenceNo}` }]);
  });
});
