import { expect, test } from './support/fixtures';
import { createPdf } from './support/sample-files';

test.beforeEach(({ app }) => app.signIn());

test.describe('proposals', () => {
  test('a seen proposal leaves the Overview card but is not answered', async ({ app, page, backend }) => {
    await app.pressButton(/^New, Warehouse coordinator/);
    await app.pressButton('Mark as seen');
    await expect(app.getText('Not answered')).toBeVisible();
    await app.pressButton('Back');
    await expect(page.getByRole('region', { name: 'Placement proposals' })).toContainText(
      'Nothing new right now.',
    );
    await backend.waitForResponse(/POST \/proposals\/proposal-warehouse\/seen/);
  });

  test('an answer is previewed and sent as shown', async ({ app, backend }) => {
    await app.pressButton(/^New, Warehouse coordinator/);
    await app.pressButton('Answer');
    await app.selectRadio('No, it is too far away');
    const preview = await app
      .getText(/^I did not apply for “Warehouse coordinator”.*too far away\.$/)
      .textContent();
    await app.pressButton('Send');
    await expect(app.getMessage(preview)).toContainText('Sent');
    expect(await backend.listCreated('messages')).toMatchObject([{ body: preview }]);
    await app.pressButton('Back');
    await expect(app.getButton('Show my answer')).toBeVisible();
  });
});

test.describe('applications', () => {
  test('requested information leads to its upload request', async ({ app }) => {
    await app.pressButton(/^Training voucher/);
    await expect(app.getText('You need to send more information')).toBeVisible();
    await app.pressButton('Upload documents');
    await expect(app.getButton('Matter, Course offer')).toBeVisible();
  });

  test('without a linked request, the upload goes to the application', async ({ app, backend }) => {
    await backend.changeCase('DELETE', '/upload-requests/request-course');
    await app.pressButton('Refresh');
    await app.pressButton(/^Training voucher/);
    await expect(app.getButton(/^Course offer/)).toHaveCount(0);
    await app.pressButton('Upload documents');
    await app.attachFile('Choose file', await createPdf('Offer.pdf'));
    await app.pressButton('Submit');
    expect(await app.waitForReceipt(backend)).toMatchObject([
      { matterType: 'application', matterId: 'application-training' },
    ]);
  });

  test('an application that moves to "Information requested" shows its new request', async ({
    app,
    backend,
  }) => {
    await app.pressButton(/^Unemployment benefit/);
    await backend.changeCase('PATCH', '/applications/application-benefit', { status: 'infoRequested' });
    await expect(app.getButton(/^Take photo for/)).toBeVisible();
  });

  test('an unknown status gets a neutral label and leaves the list intact', async ({ app, backend }) => {
    await app.page.route(`${backend.url}/applications?*`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replaceAll('"inReview"', '"onAppeal"') });
    });
    await backend.changeCase('PATCH', '/applications/application-costs', { status: 'withdrawn' });
    await app.openFromMore('Applications');
    await expect(app.getButton(/^Unemployment benefit, .*, Other status$/)).toBeVisible();
    await expect(app.getButton(/^Job application costs, .*, Withdrawn$/)).toBeVisible();
  });

  test('a decided application leads to the decisions', async ({ app }) => {
    await app.openFromMore('Applications');
    await app.pressButton(/^Job application costs/);
    await app.pressButton('Decisions & certificates');
    await expect(app.getButton(/^Decision on job application costs/)).toBeVisible();
  });
});

test.describe('change reports', () => {
  test.beforeEach(({ app }) => app.openShortcut('Report a change'));

  test('the effective date is required', async ({ app }) => {
    await app.selectRadio('New job start');
    await app.pressButton('Submit');
    await expect(app.getAlert('Choose a date.')).toBeVisible();
    await expect(app.getButton('Effective date, Choose')).toBeFocused();
  });

  test('a sick note without a file gets an error that is announced and focused', async ({ app, phone }) => {
    await app.selectRadio('Sick note');
    await app.pressButton('Submit');
    await expect(app.getAlert('Add at least one photo or file.')).toBeFocused();
    expect(await phone.listAnnouncements()).toContain('Add at least one photo or file.');
  });

  test('an absence receipt says that received is not approved', async ({ app, backend }) => {
    await app.selectRadio('Absence');
    await app.chooseDate('2031-07-01');
    await app.getField('Note (optional)').fill('Family visit');
    await app.pressButton('Submit');
    await expect(app.getText('Received does not mean approved.')).toBeVisible();
    expect(await backend.listCreated('changeReports')).toMatchObject([
      { type: 'absence', effectiveDate: '2031-07-01', note: 'Family visit' },
    ]);
  });

  test('a sick note offers "I can’t attend" for an appointment on its day', async ({ app, backend }) => {
    const { startsAt } = (await backend.readCase()).appointments.find(
      ({ id }) => id === 'appointment-office',
    );
    await app.selectRadio('Sick note');
    await app.chooseDate(startsAt.slice(0, 10));
    await app.pressButton('I can’t attend');
    await expect(app.getByPrefix('radio', 'Illness')).toBeChecked();
  });

  test('"No note yet" tells the agency and reminds until the note is sent', async ({ app, page, phone }) => {
    const countReminders = async () =>
      (await phone.getState()).scheduledNotifications.filter(({ target }) => target.type === 'sickNote')
        .length;
    await app.selectRadio('Sick note');
    await app.pressButton('No note yet');
    await app.pressButton('Send');
    await expect(app.getMessage('I do not have a sick note yet')).toContainText('Sent');
    await expect.poll(countReminders).toBe(3);

    await page.goto('/');
    await app.pressButton(/^Do next: Send your sick note/);
    await app.attachFile('Choose file', await createPdf('Sick note.pdf'));
    await app.pressButton('Submit');
    await expect.poll(countReminders).toBe(0);
  });
});
