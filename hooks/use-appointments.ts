import { useEffect } from 'react';
import { appointmentsResource, getAppointmentResource } from '@/queries/resources';
import { getFingerprint } from '@/rules/appointments';
import type { Appointment } from '@/types/appointment.type';
import { useIsScreenVisible } from './use-lock';
import { useRemote, useRemoteItem, type FetchPolicy, type Remote } from './use-remote';
import { useClient } from './use-runtime';

export function useAppointments(policy?: FetchPolicy): Remote<Appointment[]> {
  return useRemote(appointmentsResource, policy);
}

export function useAppointment(id: string): Remote<Appointment> {
  const item = useRemote(getAppointmentResource(id));
  return useRemoteItem(id, item, useAppointments('cacheOnly'), ({ appointments }) => appointments.items);
}

/** Ends the duty that a move or cancellation of `appointment` created. */
export function useMarkAppointmentSeen(appointment: Appointment): void {
  const { seenAppointments } = useClient().localState;
  const isVisible = useIsScreenVisible();
  const fingerprint = getFingerprint(appointment);
  useEffect(() => {
    if (isVisible && seenAppointments.get(appointment.id) !== fingerprint)
      seenAppointments.set(appointment.id, fingerprint);
  }, [seenAppointments, isVisible, appointment.id, fingerprint]);
}
