import { z } from 'zod/v3';

/** A prepared file whose encrypted bytes are in durable storage under `id`. */
export const storedFileSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.enum(['application/pdf', 'image/jpeg', 'image/png']),
  sizeBytes: z.number(),
  digest: z.string(),
  needsPassword: z.boolean(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** `rotation` is clockwise, in degrees. */
export const scannedPageSchema = storedFileSchema.extend({ rotation: z.number() });
export type ScannedPage = z.infer<typeof scannedPageSchema>;
