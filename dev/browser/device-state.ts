import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalNotification, NotificationPermission } from '@/ports/notifications.port';

export interface StoredCalendarEvent {
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
  notes: string;
}

/** The simulated phone. It survives a reload, which stands for a restart of the app. */
export interface DeviceState {
  backendUrl: string | null;
  clockOffsetMs: number;
  fontScale: number;
  isOffline: boolean;
  allowsCamera: boolean;
  allowsCalendar: boolean;
  allowsNotifications: boolean;
  hasWritableCalendar: boolean;
  hasScreenLock: boolean;
  passesUnlock: boolean;
  notificationPermission: NotificationPermission;
  pushToken: string;
  lastPushSequence: number;
  calendarEvents: StoredCalendarEvent[];
  scheduledNotifications: LocalNotification[];
  deliveredNotifications: LocalNotification[];
}

export const deviceStore: StoreApi<DeviceState> = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      backendUrl: null,
      clockOffsetMs: 0,
      fontScale: 1,
      isOffline: false,
      allowsCamera: true,
      allowsCalendar: true,
      allowsNotifications: true,
      hasWritableCalendar: true,
      hasScreenLock: true,
      passesUnlock: true,
      notificationPermission: 'undetermined',
      pushToken: crypto.randomUUID(),
      lastPushSequence: 0,
      calendarEvents: [],
      scheduledNotifications: [],
      deliveredNotifications: [],
    }),
    { name: 'device', storage: createJSONStorage(() => localStorage) },
  ),
);
