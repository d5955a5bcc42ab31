import type { CalendarEvent, DeviceCalendar } from '@/ports/calendar.port';
import { deviceStore } from './device-state';

async function deleteEvent(eventId: string): Promise<void> {
  deviceStore.setState(({ calendarEvents }) => ({
    calendarEvents: calendarEvents.filter(({ id }) => id !== eventId),
  }));
}

async function updateEvent(id: string, event: CalendarEvent): Promise<void> {
  await deleteEvent(id);
  const stored = { ...event, id, startsAt: event.startsAt.toISOString(), endsAt: event.endsAt.toISOString() };
  deviceStore.setState(({ calendarEvents }) => ({ calendarEvents: [...calendarEvents, stored] }));
}

export const calendar: DeviceCalendar = {
  requestPermission: async () => deviceStore.getState().allowsCalendar,
  async createEvent(event) {
    if (!deviceStore.getState().hasWritableCalendar) return null;
    const eventId = crypto.randomUUID();
    await updateEvent(eventId, event);
    return eventId;
  },
  hasEvent: async (eventId) => deviceStore.getState().calendarEvents.some(({ id }) => id === eventId),
  updateEvent,
  deleteEvent,
};
