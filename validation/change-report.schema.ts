import { z } from 'zod/v3';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { CHANGE_TYPES } from '@/types/change-report.type';
import { createChoice, createMessage, createOptionalText } from './text.schema';

export const changeReportFormSchema = z.object({
  type: createChoice(CHANGE_TYPES, 'validation.changeType'),
  effectiveDate: z.string().date(createMessage('validation.date').message),
  note: createOptionalText(MAX_NOTE_LENGTH),
});
