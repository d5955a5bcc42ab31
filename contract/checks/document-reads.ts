import assert from 'node:assert/strict';
import { FILE_HEADER_BYTES } from '@/constants/limits';
import type { OfficialFile } from '@/types/official-file.type';
import { requirePrecondition, type Checker } from '../checker';
import { assertError, assertSuccess, fetchResponse } from '../http';
import { verifyContent } from './files';
import { checkList } from './lists';

async function checkOfficialFileList(
  checker: Checker,
  hasConsent: boolean | undefined,
): Promise<OfficialFile[] | undefined> {
  if (hasConsent) {
    return checkList(checker, 'GET /official-files', { getSortKey: ({ issuedAt }) => -Date.parse(issuedAt) });
  }
  await checker.checkRule('GET /official-files', 'answers 403 without consent', async () => {
    requirePrecondition(hasConsent, 'a readable profile');
    assertError(await checker.sendRequest('GET /official-files'), 403);
  });
  return undefined;
}

async function verifyPdfLink(checker: Checker, id: string): Promise<void> {
  const { pdfUrl } = await checker.callRoute('GET /official-files/{id}', { id });
  const { protocol, origin } = new URL(pdfUrl);
  assert(
    protocol === 'https:' || origin === new URL(checker.options.url).origin,
    `pdfUrl is on ${origin}, which is not https`,
  );
  const response = await fetchResponse(pdfUrl);
  assertSuccess(response);
  assert(response.bytes.subarray(0, FILE_HEADER_BYTES).includes('%PDF-'), 'the body at pdfUrl is not a PDF');
}

export async function checkDocumentReads(checker: Checker, hasConsent: boolean | undefined): Promise<void> {
  const documents = await checkList(checker, 'GET /documents', {
    // An absent submittedAt gives NaN, which is never out of order.
    getSortKey: ({ submittedAt }) => -Date.parse(submittedAt ?? ''),
  });
  await checker.checkRule('GET /documents/{id}/content', 'returns a submitted file', () =>
    verifyContent(checker, requirePrecondition(documents?.[0], 'a submitted document')),
  );
  await checkList(checker, 'GET /change-reports', {
    getSortKey: ({ submittedAt }) => -Date.parse(submittedAt),
  });

  const officialFiles = await checkOfficialFileList(checker, hasConsent);
  await checker.checkRule('GET /official-files/{id}', 'returns a pdfUrl that works without a token', () =>
    verifyPdfLink(checker, requirePrecondition(officialFiles?.[0], 'consent and an official file').id),
  );
}
