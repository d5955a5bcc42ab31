import { z } from 'zod/v3';
import { MAX_BODY_LENGTH, MAX_FILE_COUNT, MAX_SUBJECT_LENGTH } from '@/constants/limits';
import { countSchema, createOpenEnum, createPageSchema, idSchema, instantSchema } from './common.type';

export const MAILBOXES = ['benefits', 'placement'] as const;
export const mailboxSchema = z.enum(MAILBOXES);
export type Mailbox = z.infer<typeof mailboxSchema>;

export const threadSchema = z.object({
  id: idSchema,
  mailbox: mailboxSchema,
  topic: z.string(),
  subject: z.string(),
  lastMessageAt: instantSchema,
  unreadCount: countSchema,
  clientRef: z.string().nullish(),
});
export type Thread = z.infer<typeof threadSchema>;
export const threadPageSchema = createPageSchema(threadSchema);

const attachmentSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: countSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  direction: z.enum(['in', 'out']),
  body: z.string(),
  sentAt: instantSchema,
  state: createOpenEnum(['draft', 'sending', 'sent', 'failed']),
  attachmentIds: z.array(idSchema),
  attachments: z.array(attachmentSchema),
  clientRef: z.string().nullish(),
});
export type Message = z.infer<typeof messageSchema>;
export const messagePageSchema = createPageSchema(messageSchema);

export const replyRequestSchema = z.object({
  body: z.string().min(1).max(MAX_BODY_LENGTH),
  attachmentIds: z.array(idSchema).max(MAX_FILE_COUNT),
});
export type ReplyRequest = z.infer<typeof replyRequestSchema>;

export const newThreadRequestSchema = replyRequestSchema.extend({
  mailbox: mailboxSchema,
  topic: z.string().min(1),
  subject: z.string().min(1).max(MAX_SUBJECT_LENGTH),
  proposalId: idSchema.nullish(),
});
export type NewThreadRequest = z.infer<typeof newThreadRequestSchema>;

export const newThreadResponseSchema = z.object({ thread: threadSchema, message: messageSchema });
export type NewThreadResponse = z.infer<typeof newThreadResponseSchema>;

export const markReadRequestSchema = z.object({ lastMessageId: idSchema });
