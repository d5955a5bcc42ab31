import { truncate, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from './support/fixtures';
import { addExif, createFile, createImage, createPdf, inspectImage } from './support/sample-files';

const RED_CHANNEL_MARGIN = 100;

test.beforeEach(({ app }) => app.signIn());

test('a PDF arrives byte for byte under its name, and the receipt shows its reference number', async ({
  app,
  backend,
}) => {
  const pdf = await createPdf('Kündigung 50% "final".pdf'.normalize('NFD'));
  await app.submitToRequest([pdf]);
  const [document] = await app.waitForReceipt(backend);
  expect(document).toMatchObject({ fileName: 'Kündigung 50% "final".pdf', matterId: 'request-payslip' });
  expect(document.bytes.equals(pdf.buffer)).toBe(true);
  await expect(app.getGroup(document.fileName)).toContainText(document.referenceNo);
});

test('a photo arrives upright, downscaled and without its metadata', async ({ app, page, backend }) => {
  const { buffer } = await createImage(page, 'photo', { width: 4032, height: 3024 });
  await app.submitToRequest([createFile('IMG_1.jpg', addExif(buffer, 6))]);
  const [{ bytes }] = await app.waitForReceipt(backend);
  const { width, height, pixels } = await inspectImage(page, bytes);
  expect([width, height]).toEqual([1875, 2500]);
  // A quarter turn clockwise moves the red square to the top right corner.
  const [red, green] = pixels.slice(15 * 4);
  expect(red - green).toBeGreaterThan(RED_CHANNEL_MARGIN);
  expect(bytes.includes('Exif')).toBe(false);
});

test('a HEIC photo arrives as a JPEG with the right extension', async ({ app, page, backend }) => {
  await app.submitToRequest([require.resolve('./support/grey-4032x3024.heic')]);
  const [document] = await app.waitForReceipt(backend);
  expect(document).toMatchObject({ fileName: 'grey-4032x3024.jpg', mimeType: 'image/jpeg' });
  expect(await inspectImage(page, document.bytes)).toMatchObject({ width: 2500, height: 1875 });
});

test('the same PNG is accepted in a message, an upload and a sick note', async ({ app, page, backend }) => {
  const png = await createImage(page, 'Scan.png', { type: 'image/png' });
  await app.submitToRequest([png]);
  await app.pressButton('Done');

  await app.openShortcut('Report a change');
  await app.selectRadio('Sick note');
  await app.attachFile('Choose photo', png);
  await app.pressButton('Submit');
  await app.pressButton('Done');

  await app.pressButton(/Your bank details/);
  await app.pressButton('Attach files');
  await app.attachFile('Choose file', png);
  await app.sendReply('See the scan.');
  await expect(app.getMessage('See the scan.')).toContainText('Sent');
  expect(await backend.listCreated('documents')).toMatchObject(
    ['request', 'change', 'general'].map((matterType) => ({ matterType, mimeType: 'image/png' })),
  );
});

for (const [name, content, expectedCause] of [
  ['Empty.pdf', '', 'The file is empty.'],
  ['Letter.pdf', 'Plain text with the wrong extension', 'It is not a PDF, JPEG, PNG or HEIC file.'],
  [
    'Damaged.jpg',
    Buffer.from('ffd8ffe000104a4649460001ffffffff', 'hex'),
    'This phone cannot read the image.',
  ],
]) {
  test(`${name} is refused with its cause, and the other file stays`, async ({ app }) => {
    await app.attachToRequest([await createPdf('Payslip.pdf'), createFile(name, content)]);
    await expect(app.getAlert(`${name} was not added. ${expectedCause}`)).toBeVisible();
    await expect(app.getGroup('Payslip.pdf')).toBeVisible();
  });
}

for (const [name, header, sizeBytes, expectedCause] of [
  ['Archive.pdf', '255044462d312e34', 500_000_000, 'It is 500 MB and the limit is 10 MB.'],
  ['Panorama.jpg', 'ffd8ffe000104a4649460001', 101_000_000, 'images over 100 MB cannot be opened'],
]) {
  test(`${name} is refused from its size`, async ({ app }, testInfo) => {
    const filePath = testInfo.outputPath(name);
    await writeFile(filePath, Buffer.from(header, 'hex'));
    await truncate(filePath, sizeBytes);
    await app.attachToRequest([filePath]);
    await expect(app.getAlert(expectedCause)).toBeVisible();
  });
}

test('a sixth file is refused in view', async ({ app, page }) => {
  await app.attachToRequest(
    await Promise.all([1, 2, 3, 4, 5, 6].map((number) => createPdf(`${number}.pdf`))),
  );
  await expect(app.getAlert('6.pdf was not added. You can send 5 files at a time.')).toBeInViewport();
  await expect(page.getByRole('group')).toHaveCount(5);
});

test('a refusal among a reply’s attachments scrolls into view', async ({ app }) => {
  await app.pressButton(/Your bank details/);
  await app.pressButton('Attach files');
  const pdfs = await Promise.all([1, 2, 3, 4].map((number) => createPdf(`${number}.pdf`)));
  await app.pickFiles('Choose file', [...pdfs, createFile('Empty.pdf', '')]);
  await expect(app.getAlert('Empty.pdf was not added.')).toBeInViewport();
});

test('the same file is not added twice', async ({ app }) => {
  const pdf = await createPdf('Payslip.pdf');
  await app.attachToRequest([pdf, { ...pdf, name: 'Copy.pdf' }]);
  await expect(app.getAlert('Copy.pdf was not added. The same file is already in the list.')).toBeVisible();
});

test('a denied camera offers the other sources and Settings', async ({ app, page, phone }) => {
  await phone.setState({ allowsCamera: false });
  await app.pressButton('Take photo for Latest payslip');
  await expect(app.getAlert('Choose a photo or a file instead')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.attachFile('Choose photo', await createImage(page, 'Library.jpg'));
});

test('no plaintext copy or stored file is left after a receipt', async ({ app, page, backend, phone }) => {
  await app.submitToRequest([await createImage(page, 'Photo.jpg')]);
  await app.waitForReceipt(backend);
  await expect.poll(() => phone.countTemporaryFiles()).toBe(0);
  await expect
    .poll(async () => (await phone.listStoredKeys()).filter((key) => /^[\da-f-]{36}$/.test(key)))
    .toEqual([]);
});

test.describe('many pages', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.pressButton(/^Latest payslip/);
    await app.pressButton(/^Many pages/);
    const pages = [
      await createImage(page, '1.jpg', { width: 400 }),
      await createImage(page, '2.png', { width: 200, type: 'image/png' }),
    ];
    await app.pickFiles('Choose pages', pages);
    await expect(app.getButton('Page 2 of 2')).toBeVisible();
  });

  test('pages arrive as one PDF, as reordered, rotated and retaken', async ({
    app,
    page,
    backend,
    phone,
  }) => {
    await app.pressButton('Page 1 of 2');
    await app.pickFiles('Retake', await createImage(page, 'retaken.jpg', { width: 600 }));
    await expect.poll(() => phone.listAnnouncements()).toContain('Preparing 1 of 1…');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await app.pressButton('Page 2 of 2');
    await app.pressButton('Rotate');
    await app.pressButton('Move earlier');
    await app.pressButton('Close');
    await app.pressButton('Make one PDF');
    await expect(app.getGroup('Document (2 pages).pdf')).toBeVisible();
    await app.pressButton('Submit');

    const [{ bytes }, ...otherDocuments] = await app.waitForReceipt(backend);
    const pages = (await PDFDocument.load(bytes)).getPages();
    expect(otherDocuments).toEqual([]);
    expect(
      pages.map((pdfPage) => [
        (pdfPage.getWidth() / pdfPage.getHeight()).toFixed(2),
        pdfPage.getRotation().angle,
      ]),
    ).toEqual([
      ['0.25', 90],
      ['0.75', 0],
    ]);
  });

  test('pages that are not joined block Submit instead of being left out', async ({ app, backend }) => {
    await app.attachFile('Choose file', await createPdf('Cover.pdf'));
    await app.pressButton('Submit');
    await expect(app.getAlert('Your pages are not a file yet.')).toBeVisible();
    expect(backend.listRequests(/POST \/documents/)).toEqual([]);
  });

  test('a 21st page is refused', async ({ app, page }) => {
    await app.pickFiles(
      'Choose pages',
      await Promise.all(Array.from({ length: 19 }, (_, index) => createImage(page, `${index + 3}.jpg`))),
    );
    await expect(app.getAlert('21.jpg was not added. One PDF holds 20 pages.')).toBeVisible();
  });
});
