// The legacy API uses one event identifier throughout. On iOS, the new API returns an id that its own
// lookup does not search by.
import {
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  requestCalendarPermissionsAsync,
  updateEventAsync,
  type Calendar,
  type Event,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent, DeviceCalendar } from '@/ports/calendar.port';
import { hasErrorCode } from './error-code';

const NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

async function findWritableCalendar(): Promise<Calendar | undefined> {
  // Without the entity type, iOS also requires the Reminders permission.
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) return undefined;
  if (Platform.OS === 'ios') return getDefaultCalendarAsync();

  // Android has no default calendar.
  const visibleCalendars = writableCalendars.filter(({ isVisible }) => isVisible);
  return visibleCalendars.find(({ isPrimary }) => isPrimary) ?? visibleCalendars[0] ?? writableCalendars[0];
}

function toEventDetails({ title, startsAt, endsAt, location, notes }: CalendarEvent): Partial<Event> {
  return { title, startDate: startsAt, endDate: endsAt, location, notes };
}

export const calendar: DeviceCalendar = {
  async requestPermission() {
    const permission = await requestCalendarPermissionsAsync();
    return permission.granted;
  },

  async createEvent(event) {
    const writableCalendar = await findWritableCalendar();
    return writableCalendar ? createEventAsync(writableCalendar.id, toEventDetails(event)) : null;
  },

  async hasEvent(eventId) {
    try {
      await getEventAsync(eventId);
      return true;
    } catch (error) {
      if (hasErrorCode(error, NOT_FOUND_CODES)) return false;
      throw error;
    }
  },

  async updateEvent(eventId, event) {
    const details = toEventDetails(event);
    // iOS deletes the user's alarms when an update omits them.
    if (Platform.OS === 'ios') details.alarms = (await getEventAsync(eventId)).alarms ?? [];
    await updateEventAsync(eventId, details);
  },

  deleteEvent: (eventId) => deleteEventAsync(eventId),
};
