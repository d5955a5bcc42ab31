import { z } from 'zod/v3';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/constants/limits';
import { MAILBOXES, mailboxSchema, type Mailbox } from '@/types/mail.type';
import { createChoice, createMessage, createRequiredText } from './text.schema';

export function parseMailbox(value: unknown): Mailbox {
  return mailboxSchema.catch('benefits').parse(value);
}

export const replyFormSchema = z.object({ body: createRequiredText(MAX_BODY_LENGTH, 'validation.body') });

export const newThreadFormSchema = replyFormSchema.extend({
  mailbox: createChoice(MAILBOXES, 'validation.mailbox'),
  topic: z.string().min(1, createMessage('validation.topic')),
  subject: createRequiredText(MAX_SUBJECT_LENGTH, 'validation.subject'),
});
