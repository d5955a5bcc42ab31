import type { Unsubscribe } from './common.port';

export interface Clock {
  /** Wall clock in epoch milliseconds. The user can move it in either direction. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  onChange(listener: (state: AppState) => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface DeviceAuthentication {
  /** Whether the phone has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails. */
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

/** Each method resolves to false when no app handled the link. */
export interface ExternalLinks {
  openUrl(httpsUrl: string): Promise<boolean>;
  /** `phoneNumber` holds only digits and a leading plus sign. */
  openDialer(phoneNumber: string): Promise<boolean>;
  openDirections(address: string): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playImpact(strength: 'light' | 'medium'): void;
}
