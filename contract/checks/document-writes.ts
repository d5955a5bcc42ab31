import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@/constants/limits';
import { assertValue, requirePrecondition, type Checker } from '../checker';
import { assertError } from '../http';
import { createTestPdf, createUploadBody, isDocumentListed, TEST_TEXT, uploadTestPdf } from './files';
import { checkIdempotentCreation } from './idempotency';
import { fetchAllItems } from './lists';

async function checkSubmission(checker: Checker, pdf: Buffer<ArrayBuffer>): Promise<void> {
  const marker = randomUUID();
  const fileName = `Prüfung 50% "شهادة" ${marker}.pdf`;
  const document = await checkIdempotentCreation(checker, 'POST /documents', {
    createRequest: () => ({ body: createUploadBody(pdf, { fileName, fileCount: 1 }) }),
    selectItem: (response) => response,
    fetchMatchingItems: async () => {
      const documents = await fetchAllItems(checker, 'GET /documents');
      return documents.filter((candidate) => candidate.fileName.includes(marker));
    },
  });
  if (!document) return;

  await checker.checkRule('POST /documents', 'keeps fileName and the bytes unchanged', async () => {
    assertValue('fileName', document.fileName, fileName);
    const bytes = await checker.callRoute('GET /documents/{id}/content', { id: document.id });
    assert(bytes.equals(pdf), 'the downloaded bytes differ from the uploaded bytes');
  });
}

async function checkFileLimits(checker: Checker, pdf: Buffer<ArrayBuffer>): Promise<void> {
  const createPaddedBody = (byteCount: number): FormData => createUploadBody(Buffer.concat([pdf], byteCount));
  await checker.checkRule('POST /documents', `accepts ${MAX_FILE_BYTES} bytes`, () =>
    checker.callRoute('POST /documents', { body: createPaddedBody(MAX_FILE_BYTES) }),
  );
  await checker.checkRule('POST /documents', 'answers 413 to one byte more', async () => {
    const body = createPaddedBody(MAX_FILE_BYTES + 1);
    assertError(await checker.sendRequest('POST /documents', { body }), 413);
  });
  await checker.checkRule('POST /documents', 'answers 415 to plain text declared as a PDF', async () => {
    const body = createUploadBody(Buffer.from(TEST_TEXT));
    assertError(await checker.sendRequest('POST /documents', { body }), 415);
  });
}

async function verifyFulfilment(checker: Checker): Promise<void> {
  const requests = await fetchAllItems(checker, 'GET /upload-requests');
  const openRequest = requests.find(({ state }) => state === 'open');
  const { id } = requirePrecondition(openRequest, 'an open upload request');
  const submissionId = randomUUID();
  for (const [index, expectedState] of ['open', 'fulfilled'].entries()) {
    await uploadTestPdf(checker, { matterType: 'request', matterId: id, submissionId, fileCount: 2 });
    const { state } = await checker.callRoute('GET /upload-requests/{id}', { id });
    assertValue(`state after file ${index + 1} of 2`, state, expectedState);
  }
}

async function checkChangeReport(checker: Checker): Promise<void> {
  const id = randomUUID();
  const documentId = await checker.checkRule(
    'POST /documents',
    'holds back a file without fileCount',
    async () => {
      const document = await uploadTestPdf(checker, { matterType: 'change', matterId: id });
      assert(
        !(await isDocumentListed(checker, document.id)),
        'GET /documents lists it before its report arrives',
      );
      return document.id;
    },
  );

  const note = `${TEST_TEXT} ${id}`;
  const effectiveDate = new Date().toISOString().slice(0, 10);
  const documentIds = documentId ? [documentId] : [];
  const report = await checkIdempotentCreation(checker, 'POST /change-reports', {
    createRequest: () => ({ body: { id, type: 'other', effectiveDate, note, documentIds } }),
    selectItem: (response) => response,
    fetchMatchingItems: async () => {
      const reports = await fetchAllItems(checker, 'GET /change-reports');
      return reports.filter((candidate) => candidate.note === note);
    },
  });
  if (!report || !documentId) return;

  await checker.checkRule('POST /change-reports', 'releases its held-back files', async () => {
    assert(await isDocumentListed(checker, documentId), 'GET /documents does not list the file');
  });
}

export async function checkDocumentWrites(checker: Checker): Promise<void> {
  const pdf = await createTestPdf();
  await checkSubmission(checker, pdf);
  await checkFileLimits(checker, pdf);
  await checker.checkRule('POST /documents', 'fulfils an upload request with the last file', () =>
    verifyFulfilment(checker),
  );
  await checkChangeReport(checker);
}
