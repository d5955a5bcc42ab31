import { z } from 'zod/v3';
import { createOpenEnum, createPageSchema, idSchema, instantSchema } from './common.type';

export const APPLICATION_STATUSES = [
  'received',
  'inReview',
  'infoRequested',
  'decided',
  'withdrawn',
] as const;
const applicationStatusSchema = createOpenEnum(APPLICATION_STATUSES);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export const applicationSchema = z.object({
  id: idSchema,
  type: z.string(),
  submittedAt: instantSchema,
  status: applicationStatusSchema,
  history: z.array(z.object({ status: applicationStatusSchema, at: instantSchema, note: z.string() })),
});
export type Application = z.infer<typeof applicationSchema>;
export const applicationPageSchema = createPageSchema(applicationSchema);
