import { z } from 'zod/v3';
import { applicationSchema } from './application.type';
import { appointmentSchema } from './appointment.type';
import { countSchema, instantSchema, type Schema } from './common.type';
import { threadSchema } from './mail.type';
import { profileSchema } from './profile.type';
import { proposalSchema } from './proposal.type';
import { uploadRequestSchema } from './upload-request.type';

export interface Top<Item> {
  count: number;
  items: Item[];
}

function createTopSchema<Item>(itemSchema: Schema<Item>): Schema<Top<Item>> {
  return z.object({ count: countSchema, items: z.array(itemSchema) });
}

const changedAtSchema = z.object({
  threads: instantSchema.nullish(),
  appointments: instantSchema.nullish(),
  proposals: instantSchema.nullish(),
  applications: instantSchema.nullish(),
  uploadRequests: instantSchema.nullish(),
  documents: instantSchema.nullish(),
  changeReports: instantSchema.nullish(),
  officialFiles: instantSchema.nullish(),
});
export type ListName = keyof z.infer<typeof changedAtSchema>;
export const LIST_NAMES: readonly ListName[] = changedAtSchema.keyof().options;

export const overviewSchema = z.object({
  profile: profileSchema,
  appointments: createTopSchema(appointmentSchema),
  mailboxes: z.object({ benefits: createTopSchema(threadSchema), placement: createTopSchema(threadSchema) }),
  proposals: createTopSchema(proposalSchema),
  applications: createTopSchema(applicationSchema),
  uploadRequests: createTopSchema(uploadRequestSchema),
  changedAt: changedAtSchema.nullish(),
});
export type Overview = z.infer<typeof overviewSchema>;
