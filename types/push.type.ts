import { z } from 'zod/v3';

export type PushType =
  'message' | 'appointment' | 'proposal' | 'application' | 'uploadRequest' | 'officialFile';

export const notificationPrefsSchema = z.object({
  appointments: z.boolean(),
  messages: z.boolean(),
  proposals: z.boolean(),
  statusChanges: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const pushRegistrationSchema = z.object({
  platform: z.string().min(1),
  token: z.string().min(1),
  prefs: notificationPrefsSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
