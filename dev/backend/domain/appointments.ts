import type { Appointment } from '@/types/appointment.type';
import type { BackendState } from '../state';
import { addMinutes, formatInstant } from './agency-time';
import { ApiError } from './api-error';
import { createId, getItem, recordChange, type ClientCase } from './client-case';
import type { AppointmentInput, AppointmentUpdate } from './control-inputs';
import { emitPush } from './pushes';

export const APPOINTMENT_MINUTES = 45;

function validateInterval(startsAt: string, endsAt: string): void {
  if (Date.parse(endsAt) <= Date.parse(startsAt)) {
    throw new ApiError(400, 'invalidInput', `endsAt: Expected an instant after startsAt (${startsAt})`);
  }
}

function publishAppointment(state: BackendState, client: ClientCase, appointment: Appointment): Appointment {
  recordChange(state, client, 'appointments');
  emitPush(state, client, 'appointment', appointment.id);
  return appointment;
}

export function bookAppointment(
  state: BackendState,
  client: ClientCase,
  input: AppointmentInput,
): Appointment {
  const appointment: Appointment = {
    id: createId('appointment'),
    ...input,
    endsAt: input.endsAt ?? addMinutes(input.startsAt, APPOINTMENT_MINUTES),
    contactRole: input.contactRole ?? client.profile.contactRole,
    state: 'scheduled',
  };
  validateInterval(appointment.startsAt, appointment.endsAt);
  client.appointments.push(appointment);
  return publishAppointment(state, client, appointment);
}

export function updateAppointment(
  state: BackendState,
  client: ClientCase,
  id: string,
  update: AppointmentUpdate,
): Appointment {
  const appointment = getItem(client.appointments, id);
  const durationMs = Date.parse(appointment.endsAt) - Date.parse(appointment.startsAt);
  const startsAt = update.startsAt ?? appointment.startsAt;
  const endsAt = update.endsAt ?? formatInstant(Date.parse(startsAt) + durationMs);
  validateInterval(startsAt, endsAt);
  Object.assign(appointment, { startsAt, endsAt, state: update.state ?? appointment.state });
  return publishAppointment(state, client, appointment);
}
