import { z } from 'zod/v3';
import { MAX_FEEDBACK_LENGTH, MAX_RATING } from '@/constants/limits';
import { instantSchema } from './common.type';

export const feedbackSchema = z.object({
  rating: z.number().int().min(1).max(MAX_RATING).nullish(),
  text: z.string().max(MAX_FEEDBACK_LENGTH),
  appVersion: z.string(),
  sentAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
