import { z } from 'zod/v3';

/** A schema whose output type is `Output`, whatever it accepts as input. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export const idSchema = z.string().min(1);
export const instantSchema = z.string().datetime({ offset: true });
export const dateSchema = z.string().date();
export const countSchema = z.number().int().nonnegative();

/** Parses a value that a newer server added as 'unknown', so that it does not invalidate the response. */
export function createOpenEnum<const Value extends string>(
  values: readonly [Value, ...Value[]],
): Schema<Value | 'unknown'> {
  return z.union([z.enum(values), z.string().transform(() => 'unknown' as const)]);
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export function createPageSchema<Item>(itemSchema: Schema<Item>): Schema<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullish() });
}

export const errorResponseSchema = z.object({ message: z.string(), code: z.string().nullish() });
