import { toDate } from 'date-fns-tz';
import { z } from 'zod/v3';
import { APPLICATION_STATUSES } from '@/types/application.type';
import { dateSchema, idSchema } from '@/types/common.type';
import { mailboxSchema } from '@/types/mail.type';
import { AGENCY_TIME_ZONE } from './agency-time';

// The schemas are strict, so that a misspelled field in a test is a 400 and not a silent default.

const textSchema = z.string().min(1);

/** A value without an offset, as the desk's datetime-local inputs send it, is agency time. */
const dateTimeSchema = z
  .string()
  .datetime({ offset: true, local: true })
  .transform((value) => toDate(value, { timeZone: AGENCY_TIME_ZONE }))
  .pipe(z.date())
  .transform((date) => date.toISOString());

export const agencyMessageInputSchema = z.union(
  [
    z.strictObject({ threadId: idSchema, body: textSchema }),
    z.strictObject({ mailbox: mailboxSchema, topic: textSchema, subject: textSchema, body: textSchema }),
  ],
  { errorMap: () => ({ message: 'Expected { threadId, body } or { mailbox, topic, subject, body }' }) },
);
export type AgencyMessageInput = z.infer<typeof agencyMessageInputSchema>;

export const uploadRequestInputSchema = z.strictObject({ title: textSchema, dueDate: dateSchema.nullish() });

export const appointmentInputSchema = z.strictObject({
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema.optional(),
  kind: z.enum(['inPerson', 'phone', 'video']),
  contactRole: textSchema.optional(),
  address: z.string().nullish(),
  notes: z.string().default(''),
  joinUrl: z.string().url().nullish(),
});
export type AppointmentInput = z.infer<typeof appointmentInputSchema>;

export const appointmentUpdateSchema = z.strictObject({
  startsAt: dateTimeSchema.optional(),
  endsAt: dateTimeSchema.optional(),
  state: z.enum(['scheduled', 'cancelled', 'done']).optional(),
});
export type AppointmentUpdate = z.infer<typeof appointmentUpdateSchema>;

export const proposalInputSchema = z.strictObject({
  jobTitle: textSchema.default('Dispatch assistant'),
  employer: textSchema.default('Northport Freight'),
  place: textSchema.default('Northport'),
  text: textSchema.default('Full time, permanent. Please apply within a week and tell us how it went.'),
});
export type ProposalInput = z.infer<typeof proposalInputSchema>;

export const applicationUpdateSchema = z.strictObject({
  status: z.enum(APPLICATION_STATUSES),
  note: z.string().default(''),
});
export type ApplicationUpdate = z.infer<typeof applicationUpdateSchema>;

export const officialFileInputSchema = z.strictObject({
  title: textSchema,
  kind: z.enum(['decision', 'certificate']).default('decision'),
});
export type OfficialFileInput = z.infer<typeof officialFileInputSchema>;

export const consentInputSchema = z.strictObject({ consent: z.boolean() });

export const pushInputSchema = z.strictObject({ type: textSchema, id: idSchema });
