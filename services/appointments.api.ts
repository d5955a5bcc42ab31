import { appointmentPageSchema, appointmentSchema, type Appointment } from '@/types/appointment.type';
import { encodePath, getAllPages, getJson, type HttpClient } from './lib/http-client';

export function listAppointments(http: HttpClient, from: Date): Promise<Appointment[]> {
  return getAllPages(http, '/appointments', appointmentPageSchema, { from: from.toISOString() });
}

export function getAppointment(http: HttpClient, appointmentId: string): Promise<Appointment> {
  return getJson(http, encodePath`/appointments/${appointmentId}`, appointmentSchema);
}
