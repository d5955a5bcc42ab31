import { PDFDocument } from '@cantoo/pdf-lib';
import { MINUTE_MS } from '@/constants/durations';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { setUpBackend } from './harness';

const { advanceClock, anonymous, callControl, signIn } = setUpBackend();

async function getPdfUrl(id: string): Promise<string> {
  const client = await signIn();
  return (await client.getJson(`/official-files/${id}`)).pdfUrl;
}

async function downloadPdf(id: string) {
  const { bytes } = await anonymous.sendRequest('GET', await getPdfUrl(id));
  return PDFDocument.load(new Uint8Array(bytes));
}

it.each([
  ['official-decision', 2],
  ['official-certificate', 1],
])('serves %s without a token, with a page count of %i', async (id, expectedPageCount) => {
  expect((await downloadPdf(id)).getPageCount()).toBe(expectedPageCount);
});

it('serves a file whose title has characters outside the PDF font', async () => {
  const title = 'Bescheid 01/2027 شهادة';
  const { id } = (await callControl('POST', '/official-files', { title })).json;
  expect((await downloadPdf(id)).getTitle()).toBe(title);
});

it.each([
  [200, 5 * MINUTE_MS - 1],
  [410, 5 * MINUTE_MS],
])('answers %i to a link that is %i ms old', async (expectedStatus, ageMs) => {
  const pdfUrl = await getPdfUrl('official-decision');
  advanceClock(ageMs);
  expect((await anonymous.sendRequest('GET', pdfUrl)).status).toBe(expectedStatus);
});

it.each(['/official-files', '/official-files/official-moving'])(
  'answers 403 to %s without consent',
  async (path) => {
    const client = await signIn(TEST_LOGINS.noConsent);
    expect((await client.sendRequest('GET', path)).status).toBe(403);
  },
);

it('answers 403 to an issued link once consent is withdrawn', async () => {
  const pdfUrl = await getPdfUrl('official-decision');
  await callControl('PUT', '/consent', { consent: false });
  expect((await anonymous.sendRequest('GET', pdfUrl)).status).toBe(403);
});
