import type { CalendarEvent, DeviceCalendar } from '@/ports/calendar.port';
import { flattenAddress, getFingerprint, getVisitAddress } from '@/rules/appointments';
import type { Formatter } from '@/rules/formatter';
import type { LocalState } from '@/store/local-state';
import type { Appointment } from '@/types/appointment.type';

export type CalendarResult = 'added' | 'updated' | 'removed' | 'denied' | 'noCalendar';

export function createCalendarEvent(
  { t }: Formatter,
  agencyName: string,
  appointment: Appointment,
): CalendarEvent {
  return {
    title: t('calendar.eventTitle', {
      agency: agencyName,
      kind: t(`appointments.kinds.${appointment.kind}`),
    }),
    startsAt: new Date(appointment.startsAt),
    endsAt: new Date(appointment.endsAt),
    location: flattenAddress(getVisitAddress(appointment) ?? ''),
    notes: appointment.notes && `${t('appointments.whatToBring')}: ${appointment.notes}`,
  };
}

/** Makes the phone's calendar match `appointment`: one event, or none if it is cancelled. */
export async function syncCalendarEvent(
  calendar: DeviceCalendar,
  calendarLinks: LocalState['calendarLinks'],
  appointment: Appointment,
  event: CalendarEvent,
): Promise<CalendarResult> {
  if (!(await calendar.requestPermission())) return 'denied';
  const linkedId = calendarLinks.get(appointment.id)?.calendarEventId;
  // The user may have deleted the event in the calendar app.
  const existingId = linkedId && (await calendar.hasEvent(linkedId)) ? linkedId : null;

  if (appointment.state === 'cancelled') {
    if (existingId) await calendar.deleteEvent(existingId);
    calendarLinks.remove(appointment.id);
    return 'removed';
  }
  if (existingId) await calendar.updateEvent(existingId, event);
  const calendarEventId = existingId ?? (await calendar.createEvent(event));
  if (!calendarEventId) return 'noCalendar';
  calendarLinks.set(appointment.id, { calendarEventId, fingerprint: getFingerprint(appointment) });
  return existingId ? 'updated' : 'added';
}
