import { z } from 'zod/v3';
import { MAX_FEEDBACK_LENGTH } from '@/constants/limits';
import { createMessage, createOptionalText } from './text.schema';

export const feedbackFormSchema = z
  .object({ rating: z.string(), text: createOptionalText(MAX_FEEDBACK_LENGTH) })
  .refine(({ rating, text }) => rating !== '' || text !== '', {
    path: ['text'],
    ...createMessage('validation.feedback'),
  });
export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;
