import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_FILE_BYTES } from '@/constants/limits';
import { detectFileType } from '@/rules/file-checks';
import { createImageBytes, createPdf, readImageSize } from '../support/sample-files';
import { createReply, createSickNote, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';
import { FORM } from '../support/user';

const MEGABYTE = 1_000_000;
const { startSignedIn } = setUpScenarios();

test('a 500 MB file is refused without being read', async () => {
  const { phone, user } = await startSignedIn();

  const rejections = await user.pickFiles([{ ...createPdf('huge.pdf'), sizeBytes: 500 * MEGABYTE }]);

  expect(rejections).toEqual([{ fileName: 'huge.pdf', reason: 'tooLarge', sizeBytes: 500 * MEGABYTE }]);
  expect(phone.storage.fullyReadUris).toEqual([]);
});

test('an image over 100 MB is refused without being read or decoded', async () => {
  const { phone, user } = await startSignedIn();
  const image = {
    fileName: 'huge.jpg',
    bytes: createImageBytes('image/jpeg'),
    sizeBytes: 100 * MEGABYTE + 1,
  };

  expect(await user.pickFiles([image])).toMatchObject([{ reason: 'imageTooLarge' }]);
  expect([...phone.decodedUris, ...phone.storage.fullyReadUris]).toEqual([]);
});

test.each([
  [MAX_FILE_BYTES, []],
  [MAX_FILE_BYTES + 1, [{ reason: 'tooLarge' }]],
])('a PDF of %i bytes has the rejections %j', async (byteCount, expectedRejections) => {
  const { user } = await startSignedIn();
  const bytes = new Uint8Array(byteCount);
  bytes.set(createPdf('limit.pdf').bytes);

  expect(await user.pickFiles([{ fileName: 'limit.pdf', bytes }])).toMatchObject(expectedRejections);
});

test('the size of an image is checked after downscaling', async () => {
  const { user } = await startSignedIn();
  const bytes = createImageBytes('image/jpeg', { width: 8000, height: 6000, byteCount: 12 * MEGABYTE });

  expect(await user.pickFiles([{ fileName: 'photo.jpg', bytes }])).toEqual([]);
});

test.each([
  ['empty', new Uint8Array()],
  ['wrongType', new TextEncoder().encode('Plain text')],
  ['undecodable', createImageBytes('image/jpeg').slice(0, 20)],
  ['duplicate', createPdf('first.pdf').bytes],
])('a file that is rejected as %s leaves the other files and no copy of itself', async (reason, bytes) => {
  const { phone, user } = await startSignedIn();

  const rejections = await user.pickFiles([
    createPdf('first.pdf'),
    { fileName: 'bad.pdf', bytes },
    createPdf('last.pdf'),
  ]);

  expect(rejections).toMatchObject([{ fileName: 'bad.pdf', reason }]);
  expect(user.getDraft()?.files.map(({ fileName }) => fileName)).toEqual(['first.pdf', 'last.pdf']);
  expect([phone.storage.durableFiles.size, phone.storage.temporaryFiles.size]).toEqual([2, 0]);
});

test('a sixth file is refused', async () => {
  const { user } = await startSignedIn();

  const rejections = await user.pickFiles([1, 2, 3, 4, 5, 6].map((number) => createPdf(`${number}.pdf`)));

  expect(rejections).toEqual([{ fileName: '6.pdf', reason: 'tooManyFiles' }]);
});

test('a file that cannot be stored is refused', async () => {
  const { phone, user } = await startSignedIn();
  phone.storage.injectFault({ effect: 'diskFull', count: Infinity });

  expect(await user.pickFiles([createPdf('note.pdf')])).toEqual([
    { fileName: 'note.pdf', reason: 'storage' },
  ]);
});

test.each([
  ['locked', { userPassword: 'secret', ownerPassword: 'owner' }, true],
  ['protected only against editing', { ownerPassword: 'owner' }, false],
])(
  'a PDF that is %s arrives unchanged, and is flagged only if it needs a password',
  async (_name, passwords, needsPassword) => {
    const { app, server, user } = await startSignedIn();
    const document = await PDFDocument.create();
    document.addPage();
    document.encrypt(passwords);
    const bytes = await document.save();

    const entryId = await user.sendForm(createSubmission(), [{ fileName: 'payslip.pdf', bytes }]);

    expect(app.getEntry(entryId).files).toMatchObject([{ needsPassword }]);
    expect(server.listReceivedDocuments()[0]?.bytes).toEqual(Buffer.from(bytes));
  },
);

test('the same PNG is accepted in a message, an upload and a sick note', async () => {
  const { server, user } = await startSignedIn();
  const image = { fileName: 'scan.png', bytes: createImageBytes('image/png') };

  for (const payload of [createReply(), createSubmission(), createSickNote()])
    await user.sendForm(payload, [image]);

  expect(server.listReceivedDocuments()).toMatchObject(
    Array(3).fill({ fileName: 'scan.png', mimeType: 'image/png' }),
  );
});

test('a 4032×3024 IMG_1.HEIC is encoded as a 2500×1875 JPEG and arrives as IMG_1.jpg', async () => {
  const { server, user } = await startSignedIn();
  const bytes = createImageBytes('image/heif', { width: 4032, height: 3024 });

  await user.sendForm(createSubmission(), [{ fileName: 'IMG_1.HEIC', bytes }]);

  const document = server.listReceivedDocuments()[0]!;
  expect([document.fileName, detectFileType(document.bytes)]).toEqual(['IMG_1.jpg', 'image/jpeg']);
  expect(readImageSize(document.bytes)).toEqual({ width: 2500, height: 1875 });
});

describe('joining pages', () => {
  async function joinThreePages(pageBytes: number) {
    const scenario = await startSignedIn();
    const { intake } = scenario.app.client;
    const pages = [1, 2, 3].map((number) => ({
      fileName: null,
      bytes: createImageBytes('image/jpeg', { byteCount: pageBytes + number }),
    }));
    await scenario.user.pickFiles(pages, 'pages');
    await intake.joinDraftPages(FORM.draftKey);
    return {
      ...scenario,
      draft: scenario.user.getDraft()!,
      status: intake.statuses.getState()[FORM.draftKey],
    };
  }

  test('replaces them with one PDF', async () => {
    const { app, phone, draft } = await joinThreePages(1000);

    const document = await PDFDocument.load(await app.client.files.readFile(draft.files[0]!.id));

    expect(document.getPageCount()).toBe(3);
    expect([draft.pages.length, phone.storage.durableFiles.size]).toEqual([0, 1]);
  });

  test('reduces pages that together exceed the limit', async () => {
    const { draft } = await joinThreePages(4 * MEGABYTE);

    expect(draft.files[0]?.sizeBytes).toBeLessThanOrEqual(MAX_FILE_BYTES);
  });

  test('keeps the pages if even the reduced PDF exceeds the limit', async () => {
    const { phone, draft, status } = await joinThreePages(6 * MEGABYTE);

    expect(status?.rejections).toMatchObject([{ reason: 'pagesTooLarge' }]);
    expect([draft.pages.length, draft.files.length, phone.storage.durableFiles.size]).toEqual([3, 0, 3]);
  });
});

test('the app is killed behind the camera: the date, the note and the photo come back in their form', async () => {
  const values = { type: 'sickNote', effectiveDate: '2027-03-25', note: 'I have the flu.' };
  const photo = { fileName: null, bytes: createImageBytes('image/jpeg') };
  const { app, phone, user } = await startSignedIn();
  user.typeValues(values);
  app.runtime.ports.pickers.takePhoto = () => new Promise(() => {});
  await app.runUntilIdle(app.client.intake.pickFiles('camera', FORM));
  phone.setPickerResult([photo]);

  await app.restartProcess();

  expect(user.getDraft()).toMatchObject({ values, files: [{ mimeType: 'image/jpeg' }] });
  expect(phone.storage.durableFiles.size).toBe(1);
  expect(app.session.pendingTarget?.route).toBe(FORM.formRoute);
});
