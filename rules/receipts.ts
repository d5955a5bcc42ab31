import type { ChangeReport } from '@/types/change-report.type';
import type { SubmittedDocument } from '@/types/document.type';
import type { Attachment } from '@/types/mail.type';
import type { OutboxEntry } from '@/types/outbox.type';
import { isSent } from './outbox-status';

export type Matter =
  | { kind: 'changeReport'; type: ChangeReport['type']; effectiveDate: string; note: string }
  | {
      kind: 'submission';
      matterType: SubmittedDocument['matterType'];
      matterId?: string | null;
      matterTitle?: string;
    };

export interface Receipt {
  id: string;
  matter: Matter;
  referenceNo?: string | null;
  receivedAt?: string | null;
  files: (Attachment & { referenceNo?: string | null })[];
}

export function getEntryMatter({ payload }: OutboxEntry): Matter | null {
  return payload.kind === 'submission' || payload.kind === 'changeReport' ? payload : null;
}

/** Returns null unless `entry` is a submission or change report that the server has acknowledged in full. */
export function createEntryReceipt(entry: OutboxEntry): Receipt | null {
  const matter = getEntryMatter(entry);
  if (!matter || !isSent(entry)) return null;
  const files = entry.files.map(({ fileName, mimeType, sizeBytes, acknowledgement }) => ({
    id: acknowledgement?.serverId ?? '',
    referenceNo: acknowledgement?.referenceNo,
    submittedAt: acknowledgement?.receivedAt,
    fileName,
    mimeType,
    sizeBytes,
  }));
  const { referenceNo, receivedAt } = entry.acknowledgement ?? summarizeFiles(files);
  return { id: entry.id, matter, files, referenceNo, receivedAt };
}

function getTime(instant: string | null | undefined): number {
  return instant ? Date.parse(instant) : 0;
}

/** A submission has its first file's reference number, and is complete when its last file arrives. */
function summarizeFiles(
  files: Pick<SubmittedDocument, 'referenceNo' | 'submittedAt'>[],
): Pick<Receipt, 'referenceNo' | 'receivedAt'> {
  const byArrival = [...files].sort(
    (first, second) => getTime(first.submittedAt) - getTime(second.submittedAt),
  );
  return { referenceNo: byArrival[0]?.referenceNo, receivedAt: byArrival.at(-1)?.submittedAt };
}

function createReportReceipt(report: ChangeReport, documents: SubmittedDocument[]): Receipt {
  const { id, type, effectiveDate, note, referenceNo, submittedAt, documentIds } = report;
  const files = documentIds.flatMap(
    (documentId) => documents.find((document) => document.id === documentId) ?? [],
  );
  return {
    id,
    matter: { kind: 'changeReport', type, effectiveDate, note },
    referenceNo,
    receivedAt: submittedAt,
    files,
  };
}

function groupSubmissions(documents: SubmittedDocument[]): Receipt[] {
  const groups = new Map<string, { matter: Matter; files: SubmittedDocument[] }>();
  for (const document of documents) {
    const { id, submissionId, matterType, matterId } = document;
    const files = [document, ...(groups.get(submissionId ?? id)?.files ?? [])];
    groups.set(submissionId ?? id, { matter: { kind: 'submission', matterType, matterId }, files });
  }
  return [...groups].map(([id, group]) => ({ id, ...group, ...summarizeFiles(group.files) }));
}

interface ReceiptSources {
  /** Newest first. */
  documents: SubmittedDocument[];
  hasMoreDocuments: boolean;
  changeReports: ChangeReport[];
  entries: OutboxEntry[];
}

/** Newest first. What the outbox knows comes from the outbox, so a partial submission has no receipt. */
export function listReceipts({
  documents,
  hasMoreDocuments,
  changeReports,
  entries,
}: ReceiptSources): Receipt[] {
  const entryIds = new Set(entries.map(({ id }) => id));
  const fileKeys = new Set(entries.flatMap(({ files }) => files.map((file) => file.idempotencyKey)));
  const reports = changeReports.filter(({ id }) => !entryIds.has(id));
  const standaloneDocuments = documents.filter(
    ({ matterType, clientRef, submissionId }) =>
      matterType !== 'change' && !fileKeys.has(clientRef ?? '') && !entryIds.has(submissionId ?? ''),
  );
  // A receipt at or past the end of the loaded pages could lack some of its files.
  const lastDocument = hasMoreDocuments ? documents.at(-1) : undefined;
  const isComplete = ({ receivedAt, files }: Receipt): boolean =>
    !lastDocument ||
    (getTime(receivedAt) >= getTime(lastDocument.submittedAt) && !files.includes(lastDocument));

  return [
    ...entries.flatMap((entry) => createEntryReceipt(entry) ?? []),
    ...reports.map((report) => createReportReceipt(report, documents)).filter(isComplete),
    ...groupSubmissions(standaloneDocuments).filter(isComplete),
  ].sort((first, second) => getTime(second.receivedAt) - getTime(first.receivedAt));
}
