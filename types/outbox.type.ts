import { z } from 'zod/v3';
import { changeTypeSchema } from './change-report.type';
import { feedbackSchema } from './feedback.type';
import { mailboxSchema } from './mail.type';
import { storedFileSchema } from './stored-file.type';

const mailFields = { mailbox: mailboxSchema, topic: z.string(), subject: z.string(), body: z.string() };

const payloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('newThread'), ...mailFields, proposalId: z.string().optional() }),
  // `threadId` is a server id, or the id of the newThread entry that creates the thread.
  z.object({ kind: z.literal('reply'), ...mailFields, threadId: z.string() }),
  z.object({
    kind: z.literal('submission'),
    matterType: z.enum(['request', 'application', 'general']),
    matterId: z.string().optional(),
    matterTitle: z.string().optional(),
  }),
  z.object({
    kind: z.literal('changeReport'),
    type: changeTypeSchema,
    effectiveDate: z.string(),
    note: z.string(),
  }),
  z.object({ kind: z.literal('feedback'), feedback: feedbackSchema }),
]);
export type Payload = z.infer<typeof payloadSchema>;
export type PayloadOf<Kind extends Payload['kind']> = Extract<Payload, { kind: Kind }>;

/** For a message, `serverId` is the id of its thread. */
const acknowledgementSchema = z.object({
  serverId: z.string().nullish(),
  receivedAt: z.string().nullish(),
  referenceNo: z.string().nullish(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

const refusalSchema = z.object({
  reason: z.enum(['refused', 'tooLarge', 'wrongType', 'fileMissing']),
  message: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** The state of one idempotent request. */
const deliverySchema = z.object({
  idempotencyKey: z.string(),
  /** A request has left the phone and its outcome is unknown. */
  isUnconfirmed: z.boolean(),
  acknowledgement: acknowledgementSchema.nullable(),
  refusal: refusalSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const outboxFileSchema = storedFileSchema.merge(deliverySchema);
export type OutboxFile = z.infer<typeof outboxFileSchema>;

/** Uploads `files`, then posts `payload`. A submission has no post, so its own delivery fields stay unused. */
export const outboxEntrySchema = deliverySchema.extend({
  /** Stable across edits. It is also the submissionId and the id of a change report. */
  id: z.string(),
  draftId: z.string(),
  /** Orders entries independently of the wall clock. */
  sequence: z.number(),
  createdAt: z.number(),
  /** The start of the current expiry period. */
  queuedAt: z.number(),
  pauseReason: z.enum(['expired', 'editing']).nullable(),
  payload: payloadSchema,
  files: z.array(outboxFileSchema),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
