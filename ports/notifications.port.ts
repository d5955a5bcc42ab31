import type { Unsubscribe } from './common.port';

export type PushListener = (type: string, id: string) => void;

export interface PushChannel {
  /** Resolves to null when the phone has no push transport. Never rejects. */
  register(): Promise<{ platform: string; token: string } | null>;
  onReceive(listener: PushListener): Unsubscribe;
  /** Fires once per tap, for local notifications too, including the tap that started the app. */
  onTap(listener: PushListener): Unsubscribe;
}

/** 'undetermined' means that the OS can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  identifier: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** Passed to the `PushChannel.onTap` listeners. */
  target: { type: string; id: string };
}

export interface NotificationCenter {
  /** Creates or renames the Android notification channel. Called before any other method that needs it. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIdentifiers(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Removes the delivered notifications whose `target.type` is `targetType`. */
  dismissByType(targetType: string): Promise<void>;
  /** Cancels every scheduled notification and removes every delivered one. */
  clearAll(): Promise<void>;
}
