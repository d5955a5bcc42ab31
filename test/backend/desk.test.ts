import { createUploadBody } from '@/contract/checks/files';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { TAB_NAMES } from '@/dev/desk/page';
import { BUSY_CLIENT_PATH, NEW_THREAD, PDF_BYTES, setUpBackend } from './harness';

const { anonymous, getBackend, signIn } = setUpBackend();
const MARKUP = '"><b>text</b>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;b&gt;text&lt;/b&gt;';

async function getPage(tab: string, clientId = TEST_LOGINS.busy.clientId) {
  return (await anonymous.sendRequest('GET', `/dev/desk?client=${clientId}&tab=${tab}`)).bytes.toString();
}

it('is the target of GET /', async () => {
  expect(await anonymous.sendRequest('GET', '/')).toMatchObject({
    status: 200,
    url: `${getBackend().url}/dev/desk`,
  });
});

it.each(['styles.css', 'submit-forms.js'])('serves %s', async (fileName) => {
  expect((await anonymous.sendRequest('GET', `/dev/desk/${fileName}`)).status).toBe(200);
});

it.each(TAB_NAMES)('renders the %s tab for every client', async (tab) => {
  for (const { profile } of getBackend().state.clients) {
    expect(await getPage(tab, profile.clientId)).toContain(`Client number ${profile.clientNumber}`);
  }
});

it('shows an upload with its reference number and a link to its bytes', async () => {
  const client = await signIn();
  const { id, referenceNo } = (await client.uploadFile({ fileCount: 1 })).json;
  const page = await getPage('documents');
  expect(page).toContain(referenceNo);
  expect(page).toContain(`href="${BUSY_CLIENT_PATH}/documents/${id}/content"`);
});

it.each([
  ['POST', '/threads', 'mail', { ...NEW_THREAD, topic: MARKUP, subject: MARKUP, body: MARKUP }],
  ['POST', '/documents', 'documents', createUploadBody(PDF_BYTES, { fileName: MARKUP })],
  [
    'POST',
    '/change-reports',
    'documents',
    { id: MARKUP, type: 'other', effectiveDate: '2027-03-26', note: MARKUP, documentIds: [] },
  ],
  [
    'POST',
    '/feedback',
    'serverAndFeedback',
    { text: MARKUP, appVersion: MARKUP, sentAt: '2027-03-26T10:00:00Z' },
  ],
  ['PUT', '/dev/service-status', 'serverAndFeedback', { notice: MARKUP }],
])('escapes the text from %s %s', async (method, path, tab, body) => {
  const client = await signIn();
  await client.sendRequest(method, path, body);
  const page = await getPage(tab);
  expect(page).toContain(ESCAPED_MARKUP);
  expect(page).not.toContain(MARKUP);
});
