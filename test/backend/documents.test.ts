import { MAX_FILE_BYTES } from '@/constants/limits';
import { SAMPLE_FILES } from '@/dev/backend/fixtures/builders';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { getIds, PDF_BYTES, REPLY, REPLY_PATH, setUpBackend } from './harness';

const { callControl, signIn } = setUpBackend();
const PAYSLIP = {
  matterType: 'request',
  matterId: 'request-payslip',
  submissionId: 'submission-1',
  fileCount: 2,
} as const;
const SICK_NOTE = { id: 'change-1', type: 'sickNote', effectiveDate: '2027-03-26', note: '' };
let client: Awaited<ReturnType<typeof signIn>>;

beforeEach(async () => {
  client = await signIn();
});

async function getListedIds() {
  return getIds((await client.getJson('/documents')).items);
}

function sendSickNote(documentIds: string[]) {
  return client.sendRequest('POST', '/change-reports', { ...SICK_NOTE, documentIds });
}

describe('upload', () => {
  it('stores the bytes unchanged', async () => {
    const { bytes } = SAMPLE_FILES.trainTicket;
    const { id } = (await client.uploadFile({}, bytes)).json;
    expect((await callControl('GET', `/documents/${id}/content`)).bytes.equals(bytes)).toBe(true);
  });

  it.each([
    ['image/png', SAMPLE_FILES.trainTicket.bytes],
    ['image/jpeg', Buffer.from('ffd8ffe000104a4649460001', 'hex')],
    ['application/pdf', Buffer.concat([Buffer.from('leading bytes'), PDF_BYTES])],
  ])('detects %s from the bytes', async (expectedType, bytes) => {
    expect((await client.uploadFile({ fileName: 'scan.txt' }, bytes)).json.mimeType).toBe(expectedType);
  });

  it.each([
    ['plain text', Buffer.from('Not a PDF')],
    ['an empty file', Buffer.alloc(0)],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ])('answers 415 to %s', async (_, bytes) => {
    expect((await client.uploadFile({}, bytes)).status).toBe(415);
  });

  it.each([
    [MAX_FILE_BYTES, 200],
    [MAX_FILE_BYTES + 1, 413],
  ])('of %i bytes gets %i', async (byteCount, expectedStatus) => {
    expect((await client.uploadFile({}, Buffer.concat([PDF_BYTES], byteCount))).status).toBe(expectedStatus);
  });

  it('percent-encodes fileName in Content-Disposition', async () => {
    const { id } = (await client.uploadFile({ fileName: 'O\'Brien "ü";\r\n.pdf' })).json;
    const { headers } = await client.sendRequest('GET', `/documents/${id}/content`);
    expect(headers.get('Content-Disposition')).toBe(
      "inline; filename*=UTF-8''O%27Brien%20%22%C3%BC%22%3B%0D%0A.pdf",
    );
  });
});

describe('upload request', () => {
  it('is fulfilled by the last file of a submission', async () => {
    await client.uploadFile(PAYSLIP);
    expect((await client.getJson('/upload-requests/request-payslip')).state).toBe('open');
    await client.uploadFile(PAYSLIP);
    expect((await client.getJson('/upload-requests/request-payslip')).state).toBe('fulfilled');
  });

  it('accepts further files once fulfilled', async () => {
    await client.uploadFile({ ...PAYSLIP, fileCount: 1 });
    expect((await client.uploadFile({ ...PAYSLIP, submissionId: 'submission-2' })).status).toBe(200);
  });

  it('refuses a new submission once withdrawn', async () => {
    await callControl('DELETE', '/upload-requests/request-payslip');
    expect((await client.uploadFile(PAYSLIP)).status).toBe(422);
  });

  it('accepts the rest of a started submission once withdrawn', async () => {
    await client.uploadFile(PAYSLIP);
    await callControl('DELETE', '/upload-requests/request-payslip');
    expect((await client.uploadFile(PAYSLIP)).status).toBe(200);
  });
});

describe('change report', () => {
  it('releases its held-back files', async () => {
    const { id } = (await client.uploadFile({ matterType: 'change', matterId: SICK_NOTE.id })).json;
    expect(await getListedIds()).not.toContain(id);
    await sendSickNote([id]);
    expect(await getListedIds()).toContain(id);
  });

  it('is refused as a sick note without a file', async () => {
    expect(await sendSickNote([])).toMatchObject({ status: 422, json: { code: 'fileRequired' } });
  });

  it("is refused with another client's file", async () => {
    const otherClient = await signIn(TEST_LOGINS.empty);
    const { id } = (await otherClient.uploadFile()).json;
    expect(await sendSickNote([id])).toMatchObject({ status: 422, json: { code: 'unknownDocument' } });
  });
});

it('keeps an attachment unlisted after its message arrives', async () => {
  const { id } = (await client.uploadFile()).json;
  const response = await client.sendRequest('POST', REPLY_PATH, { ...REPLY, attachmentIds: [id] });
  expect(getIds(response.json.attachments)).toEqual([id]);
  expect(await getListedIds()).not.toContain(id);
});
