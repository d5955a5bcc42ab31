import { z } from 'zod/v3';
import { MAX_FILE_COUNT, MAX_NOTE_LENGTH } from '@/constants/limits';
import { createOpenEnum, createPageSchema, dateSchema, idSchema, instantSchema } from './common.type';

export const CHANGE_TYPES = ['sickNote', 'jobStart', 'addressChange', 'absence', 'other'] as const;
export const changeTypeSchema = z.enum(CHANGE_TYPES);
export type ChangeType = z.infer<typeof changeTypeSchema>;

export const changeReportRequestSchema = z.object({
  id: idSchema,
  type: changeTypeSchema,
  effectiveDate: dateSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  documentIds: z.array(idSchema).max(MAX_FILE_COUNT),
});
export type ChangeReportRequest = z.infer<typeof changeReportRequestSchema>;

export const changeReportSchema = z.object({
  id: idSchema,
  type: createOpenEnum(CHANGE_TYPES),
  effectiveDate: dateSchema,
  note: z.string(),
  documentIds: z.array(idSchema),
  referenceNo: z.string().nullish(),
  state: createOpenEnum(['sending', 'sent', 'failed']),
  submittedAt: instantSchema,
  clientRef: z.string().nullish(),
});
export type ChangeReport = z.infer<typeof changeReportSchema>;
export const changeReportPageSchema = createPageSchema(changeReportSchema);

export const changeReportResponseSchema = changeReportSchema.extend({ referenceNo: z.string().min(1) });
