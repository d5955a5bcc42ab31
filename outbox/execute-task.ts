import type { TemporaryFiles } from '@/ports/storage.port';
import { createChangeReport } from '@/services/change-reports.api';
import { uploadDocument } from '@/services/documents.api';
import { createFeedback } from '@/services/feedback.api';
import type { HttpClient } from '@/services/lib/http-client';
import { createReply, createThread } from '@/services/mail.api';
import type { FileStore } from '@/store/file-store';
import type { ChangeReport } from '@/types/change-report.type';
import type { SubmittedDocument, UploadFields } from '@/types/document.type';
import type { Message } from '@/types/mail.type';
import type { Acknowledgement, OutboxEntry } from '@/types/outbox.type';
import type { ExecuteTask } from './tasks';

/** React Native percent-encodes the part's name, so the real name travels in the `fileName` field. */
const UPLOAD_PART_NAME = 'upload';

export function acknowledgeMessage({ threadId, sentAt }: Message): Acknowledgement {
  return { serverId: threadId, receivedAt: sentAt };
}

export function acknowledgeSubmission(record: SubmittedDocument | ChangeReport): Acknowledgement {
  return { serverId: record.id, receivedAt: record.submittedAt, referenceNo: record.referenceNo };
}

function getMatterFields({
  id,
  payload,
  files,
}: OutboxEntry): Omit<UploadFields, 'fileName' | 'submissionId'> {
  switch (payload.kind) {
    case 'submission':
      return { matterType: payload.matterType, matterId: payload.matterId, fileCount: files.length };
    case 'changeReport':
      return { matterType: 'change', matterId: id };
    default:
      return { matterType: 'general' };
  }
}

export async function postEntry(http: HttpClient, entry: OutboxEntry): Promise<Acknowledgement> {
  const { id, payload, idempotencyKey } = entry;
  const documentIds = entry.files.flatMap((file) => file.acknowledgement?.serverId ?? []);
  switch (payload.kind) {
    case 'newThread': {
      const { mailbox, topic, subject, body, proposalId } = payload;
      const request = { mailbox, topic, subject, body, proposalId, attachmentIds: documentIds };
      return acknowledgeMessage((await createThread(http, request, idempotencyKey)).message);
    }
    case 'reply': {
      const request = { body: payload.body, attachmentIds: documentIds };
      return acknowledgeMessage(await createReply(http, payload.threadId, request, idempotencyKey));
    }
    case 'changeReport': {
      const { type, effectiveDate, note } = payload;
      const request = { id, type, effectiveDate, note, documentIds };
      return acknowledgeSubmission(await createChangeReport(http, request, idempotencyKey));
    }
    case 'feedback':
      await createFeedback(http, payload.feedback, idempotencyKey);
      return {};
    case 'submission':
      throw new Error(`Submission ${id} has no post request.`);
  }
}

export function createTaskExecutor(
  http: HttpClient,
  files: FileStore,
  temporaryFiles: TemporaryFiles,
): ExecuteTask {
  return async ({ entry, file }, { signal, onProgress }) => {
    if (!file) return postEntry(http, entry);
    const plaintextCopy = await files.writeTemporaryCopy(
      UPLOAD_PART_NAME,
      file.mimeType,
      await files.readFile(file.id),
    );
    try {
      const document = await uploadDocument(http.bindSignal(signal), {
        fields: { fileName: file.fileName, submissionId: entry.id, ...getMatterFields(entry) },
        file: plaintextCopy,
        idempotencyKey: file.idempotencyKey,
        onUploadProgress: onProgress,
      });
      return acknowledgeSubmission(document);
    } finally {
      await temporaryFiles.delete(plaintextCopy.uri);
    }
  };
}
