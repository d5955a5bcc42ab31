import { z } from 'zod/v3';
import { createOpenEnum, createPageSchema, dateSchema, idSchema } from './common.type';

export const officialFileSchema = z.object({
  id: idSchema,
  title: z.string(),
  issuedAt: dateSchema,
  kind: createOpenEnum(['decision', 'certificate']),
});
export type OfficialFile = z.infer<typeof officialFileSchema>;
export const officialFilePageSchema = createPageSchema(officialFileSchema);

export const officialFileLinkSchema = officialFileSchema.extend({ pdfUrl: z.string().url() });
export type OfficialFileLink = z.infer<typeof officialFileLinkSchema>;
