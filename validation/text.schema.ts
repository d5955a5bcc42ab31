import type { ParseKeys } from 'i18next';
import { z } from 'zod/v3';

/** Schema messages are translation keys; the field that shows one translates it. */
export type ValidationKey = Extract<ParseKeys, `validation.${string}`>;

export function createMessage(key: ValidationKey): { message: ValidationKey } {
  return { message: key };
}

export function createOptionalText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, createMessage('validation.tooLong'));
}

export function createRequiredText(maxLength: number, requiredKey: ValidationKey): z.ZodString {
  return createOptionalText(maxLength).min(1, createMessage(requiredKey));
}

/** Accepts one of `options`. Its input type is string, because a form starts with nothing chosen. */
export function createChoice<const Option extends string>(
  options: readonly [Option, ...Option[]],
  requiredKey: ValidationKey,
): z.ZodType<Option, z.ZodTypeDef, string> {
  return z.string().pipe(z.enum(options, createMessage(requiredKey)));
}
