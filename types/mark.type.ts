import { z } from 'zod/v3';
import { mailboxSchema } from './mail.type';

export const readMarkSchema = z.object({
  lastMessageId: z.string(),
  /** The `sentAt` of that message. */
  readThrough: z.string(),
  mailbox: mailboxSchema,
  /** How many unread messages the mark covers. */
  readCount: z.number(),
  /** 'confirmed': the server has it. 'counted': the cached overview reflects it too. */
  state: z.enum(['pending', 'confirmed', 'counted']),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const seenMarkSchema = z.enum(['pending', 'confirmed']);
export type SeenMark = z.infer<typeof seenMarkSchema>;
