import { z } from 'zod/v3';
import type { PayloadOf } from '@/types/outbox.type';
import { createMessage } from './text.schema';

type Matter = PayloadOf<'submission'>;

/** Resolves the field's value to its matter. A value that is no longer offered is an error. */
export function createUploadFormSchema(
  mattersByValue: Map<string, Matter>,
): z.ZodType<{ matter: Matter }, z.ZodTypeDef, { matter: string }> {
  return z.object({
    matter: z
      .string()
      .transform((value) => mattersByValue.get(value))
      .refine((matter): matter is Matter => matter !== undefined, createMessage('validation.matter')),
  });
}
