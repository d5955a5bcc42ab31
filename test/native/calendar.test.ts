import { Platform } from 'react-native';
import type { DeviceCalendar } from '@/ports/calendar.port';
import { resetDevice } from './fakes';
import { createCodedError, installExpoModule } from './fakes/native-modules';

const IS_IOS = Platform.OS === 'ios';
const TEXTS = { title: 'Appointment', location: 'Main Street 1', notes: 'Bring your ID' };
const EVENT = {
  ...TEXTS,
  startsAt: new Date('2030-01-15T09:00+01:00'),
  endsAt: new Date('2030-01-15T10:00+01:00'),
};
const NATIVE_EVENT = { ...TEXTS, startDate: '2030-01-15T08:00:00.000Z', endDate: '2030-01-15T09:00:00.000Z' };
const ALARMS = [{ relativeOffset: -30 }];
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };
const MAIN_CALENDAR = { id: 'main', allowsModifications: true, isVisible: true, isPrimary: true };
const CALENDARS = [
  READ_ONLY_CALENDAR,
  { ...MAIN_CALENDAR, id: 'hidden', isVisible: false },
  { ...MAIN_CALENDAR, id: 'family', isPrimary: false },
  MAIN_CALENDAR,
];

const createNativeCalendar = () => ({
  getCalendarsAsync: jest.fn().mockResolvedValue(CALENDARS),
  getDefaultCalendarAsync: IS_IOS ? async () => MAIN_CALENDAR : undefined,
  getEventByIdAsync: jest.fn().mockResolvedValue({ alarms: ALARMS }),
  saveEventAsync: jest.fn().mockResolvedValue('event-1'),
});
let nativeCalendar: ReturnType<typeof createNativeCalendar>;
let calendar: DeviceCalendar;

const getSavedEvent = () => nativeCalendar.saveEventAsync.mock.lastCall[0];

beforeEach(async () => {
  resetDevice();
  nativeCalendar = createNativeCalendar();
  installExpoModule('ExpoCalendar', nativeCalendar);
  ({ calendar } = await import('@/native/calendar'));
});

describe('createEvent', () => {
  test('saves the event to the main calendar, with dates in the format that native code parses', async () => {
    expect(await calendar.createEvent(EVENT)).toBe('event-1');
    expect(getSavedEvent()).toEqual({ ...NATIVE_EVENT, calendarId: 'main' });
  });

  test('lists only event calendars, which needs no Reminders permission', async () => {
    await calendar.createEvent(EVENT);

    expect(nativeCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  test('returns null without a writable calendar', async () => {
    nativeCalendar.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);

    expect(await calendar.createEvent(EVENT)).toBeNull();
  });
});

describe('hasEvent', () => {
  test('is true for an existing event', async () => {
    expect(await calendar.hasEvent('event-1')).toBe(true);
  });

  test('is false for an event that the user deleted', async () => {
    const code = IS_IOS ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
    nativeCalendar.getEventByIdAsync.mockRejectedValue(createCodedError(code));

    expect(await calendar.hasEvent('event-1')).toBe(false);
  });

  test('does not report a revoked permission as a deleted event', async () => {
    nativeCalendar.getEventByIdAsync.mockRejectedValue(createCodedError('ERR_MISSING_PERMISSIONS'));

    await expect(calendar.hasEvent('event-1')).rejects.toThrow('ERR_MISSING_PERMISSIONS');
  });
});

test('updateEvent sends every field that iOS would otherwise clear', async () => {
  await calendar.updateEvent('event-1', EVENT);

  expect(getSavedEvent()).toEqual({ ...NATIVE_EVENT, id: 'event-1', alarms: IS_IOS ? ALARMS : undefined });
});
