export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  /** Empty when the event has no address. */
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  requestPermission(): Promise<boolean>;
  /** Resolves to the event id, or to null when the phone has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<string | null>;
  hasEvent(eventId: string): Promise<boolean>;
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}
