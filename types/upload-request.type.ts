import { z } from 'zod/v3';
import { createOpenEnum, createPageSchema, dateSchema, idSchema } from './common.type';

export const uploadRequestSchema = z.object({
  id: idSchema,
  title: z.string(),
  dueDate: dateSchema.nullish(),
  relatedApplicationId: idSchema.nullish(),
  state: createOpenEnum(['open', 'fulfilled']),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export const uploadRequestPageSchema = createPageSchema(uploadRequestSchema);
