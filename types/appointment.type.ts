import { z } from 'zod/v3';
import { createOpenEnum, createPageSchema, idSchema, instantSchema } from './common.type';

export const appointmentSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  kind: createOpenEnum(['inPerson', 'phone', 'video']),
  contactRole: z.string(),
  address: z.string().nullish(),
  notes: z.string(),
  state: createOpenEnum(['scheduled', 'cancelled', 'done']),
  joinUrl: z.string().nullish(),
});
export type Appointment = z.infer<typeof appointmentSchema>;
export const appointmentPageSchema = createPageSchema(appointmentSchema);
