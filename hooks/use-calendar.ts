import { useState } from 'react';
import { useStore } from 'zustand';
import { createCalendarEvent, syncCalendarEvent } from '@/client/calendar-events';
import { getChangeSince, listUpcoming } from '@/rules/appointments';
import type { Appointment } from '@/types/appointment.type';
import { useAppointments } from './use-appointments';
import { useFormatter } from './use-display';
import { useExclusiveAction } from './use-exclusive-action';
import { useClient, useRuntime } from './use-runtime';
import { useToast } from './use-toast';

export interface CalendarSync {
  isLinked: boolean;
  /** How the appointment differs from its calendar event. */
  change: 'moved' | 'cancelled' | null;
  problem: 'denied' | 'noCalendar' | 'failed' | null;
  syncEvent(): void;
}

export function useCalendarSync(appointment: Appointment): CalendarSync {
  const { ports, agency } = useRuntime();
  const { calendarLinks } = useClient().localState;
  const formatter = useFormatter();
  const showToast = useToast();
  const link = useStore(calendarLinks.store, (links) => links[appointment.id]);
  const [problem, setProblem] = useState<CalendarSync['problem']>(null);

  const { runAction } = useExclusiveAction(async () => {
    const event = createCalendarEvent(formatter, formatter.localizeText(agency.agencyName), appointment);
    const result = await syncCalendarEvent(ports.calendar, calendarLinks, appointment, event).catch(
      () => 'failed' as const,
    );
    const isSuccess = result === 'added' || result === 'updated' || result === 'removed';
    setProblem(isSuccess ? null : result);
    if (isSuccess) showToast(formatter.t(`calendar.results.${result}`));
  });

  return {
    isLinked: Boolean(link),
    change: getChangeSince(appointment, link?.fingerprint),
    problem,
    syncEvent: runAction,
  };
}

export function useOutdatedCalendarAppointments(now: number): Appointment[] {
  const links = useStore(useClient().localState.calendarLinks.store);
  const appointments = useAppointments('cacheOnly').data ?? [];
  return listUpcoming(
    appointments.filter((appointment) => getChangeSince(appointment, links[appointment.id]?.fingerprint)),
    now,
  );
}
