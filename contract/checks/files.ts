import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { SubmittedDocument, UploadFields } from '@/types/document.type';
import type { Attachment } from '@/types/mail.type';
import { assertValue, type Checker } from '../checker';
import { fetchAllItems } from './lists';

/** Tells the agency's staff what a record is. */
export const TEST_TEXT = 'Automated contract check. No action is needed.';

export async function createTestPdf(): Promise<Buffer<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(TEST_TEXT, { x: 64, y: 720, size: 14 });
  return Buffer.from(await pdf.save());
}

export function createUploadBody(bytes: Buffer<ArrayBuffer>, fields: Partial<UploadFields> = {}): FormData {
  const allFields = {
    fileName: 'Contract check.pdf',
    matterType: 'general',
    submissionId: randomUUID(),
    ...fields,
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(allFields)) body.set(name, String(value));
  body.set('file', new Blob([bytes], { type: 'application/pdf' }), 'upload.pdf');
  return body;
}

export async function uploadTestPdf(
  checker: Checker,
  fields?: Partial<UploadFields>,
): Promise<SubmittedDocument> {
  return checker.callRoute('POST /documents', { body: createUploadBody(await createTestPdf(), fields) });
}

export async function isDocumentListed(checker: Checker, id: string): Promise<boolean> {
  const documents = await fetchAllItems(checker, 'GET /documents');
  return documents.some((document) => document.id === id);
}

export async function verifyContent(checker: Checker, { id, sizeBytes }: Attachment): Promise<void> {
  const bytes = await checker.callRoute('GET /documents/{id}/content', { id });
  assertValue('the byte count', bytes.length, sizeBytes);
}
