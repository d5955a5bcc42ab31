import { z } from 'zod/v3';
import { MAX_CREDENTIAL_LENGTH } from '@/constants/limits';
import { createMessage, createRequiredText } from './text.schema';

export const signInFormSchema = z.object({
  username: createRequiredText(MAX_CREDENTIAL_LENGTH, 'validation.username'),
  // Never trimmed: a space can be part of a password.
  password: z
    .string()
    .min(1, createMessage('validation.password'))
    .max(MAX_CREDENTIAL_LENGTH, createMessage('validation.tooLong')),
});
