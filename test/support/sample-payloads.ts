import type { PayloadOf } from '@/types/outbox.type';

const THREAD_HEADER = { mailbox: 'benefits', topic: 'other', subject: 'A question' } as const;

export function createNewThread(body = 'When is the next payment?'): PayloadOf<'newThread'> {
  return { kind: 'newThread', ...THREAD_HEADER, body };
}

export function createReply(body = 'Thank you.', threadId = 'thread-bank'): PayloadOf<'reply'> {
  return { kind: 'reply', ...THREAD_HEADER, body, threadId };
}

/** Without `requestId`, the matter is general. */
export function createSubmission(requestId?: string): PayloadOf<'submission'> {
  return { kind: 'submission', matterType: requestId ? 'request' : 'general', matterId: requestId };
}

export function createSickNote(note = 'I have the flu.'): PayloadOf<'changeReport'> {
  return { kind: 'changeReport', type: 'sickNote', effectiveDate: '2027-03-25', note };
}
