import { z } from 'zod/v3';
import { createPageSchema, idSchema, instantSchema } from './common.type';

export const proposalSchema = z.object({
  id: idSchema,
  jobTitle: z.string(),
  employer: z.string(),
  place: z.string(),
  receivedAt: instantSchema,
  text: z.string(),
  seen: z.boolean(),
  answerThreadId: idSchema.nullish(),
});
export type PlacementProposal = z.infer<typeof proposalSchema>;
export const proposalPageSchema = createPageSchema(proposalSchema);
