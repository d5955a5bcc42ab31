import type { StoreApi } from 'zustand/vanilla';
import type { AppState } from '@/ports/system.port';
import { deviceStore, type DeviceState } from './device-state';
import { deliverDueNotifications, tapNotification } from './notifications';
import { setAppState } from './system';
import { countTemporaryFiles } from './temporary-files';

/** How the device panel and the browser tests operate the simulated phone. */
export interface DeviceControls {
  store: StoreApi<DeviceState>;
  /** What a screen reader would have spoken. */
  announcements: string[];
  setAppState(state: AppState): void;
  /** Spends `durationMs` in the background. */
  skipTime(durationMs: number): void;
  tapNotification(identifier: string): void;
  countTemporaryFiles(): number;
}

declare global {
  interface Window {
    standInDevice?: DeviceControls;
  }
}

export const deviceControls: DeviceControls = {
  store: deviceStore,
  announcements: [],
  setAppState,
  tapNotification,
  countTemporaryFiles,
  skipTime(durationMs) {
    setAppState('background');
    deviceStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
    deliverDueNotifications();
    setAppState('active');
  },
};
