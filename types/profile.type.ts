import { z } from 'zod/v3';
import { idSchema } from './common.type';

export const profileSchema = z.object({
  clientId: idSchema,
  displayName: z.string(),
  clientNumber: z.string(),
  decisionPdfConsent: z.boolean(),
  contactRole: z.string(),
});
export type ClientProfile = z.infer<typeof profileSchema>;
