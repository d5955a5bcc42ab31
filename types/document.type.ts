import { z } from 'zod/v3';
import { MAX_FILE_COUNT } from '@/constants/limits';
import { countSchema, createOpenEnum, createPageSchema, idSchema, instantSchema } from './common.type';

const MATTER_TYPES = ['request', 'application', 'change', 'general'] as const;

export const documentSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: countSchema,
  matterType: createOpenEnum(MATTER_TYPES),
  matterId: idSchema.nullish(),
  state: createOpenEnum(['queued', 'uploading', 'submitted', 'failed']),
  referenceNo: z.string().nullish(),
  submittedAt: instantSchema.nullish(),
  submissionId: idSchema.nullish(),
  clientRef: z.string().nullish(),
});
export type SubmittedDocument = z.infer<typeof documentSchema>;
export const documentPageSchema = createPageSchema(documentSchema);

/** The text fields of the multipart body; the bytes are in the part named `file`. */
export const uploadFieldsSchema = z.object({
  fileName: z.string().min(1),
  matterType: z.enum(MATTER_TYPES),
  matterId: idSchema.optional(),
  submissionId: idSchema,
  fileCount: z.coerce.number().int().min(1).max(MAX_FILE_COUNT).optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadResponseSchema = documentSchema.extend({ referenceNo: z.string().min(1) });
