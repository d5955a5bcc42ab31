import { z } from 'zod/v3';

export const serviceStatusSchema = z.object({
  minimumAppVersion: z.string().nullish(),
  notice: z.string().nullish(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;
