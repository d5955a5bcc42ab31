import { clock as realClock } from '@/native/clock';
import { lifecycle as tabLifecycle } from '@/native/lifecycle';
import type { AppLifecycle, AppState, Clock, DeviceAuthentication, ExternalLinks } from '@/ports/system.port';
import { createEmitter } from '../emitter';
import { deviceStore } from './device-state';

export const clock: Clock = { ...realClock, now: () => Date.now() + deviceStore.getState().clockOffsetMs };

const appStateChanges = createEmitter<[AppState]>();
let appState = tabLifecycle.getState();

export function setAppState(state: AppState): void {
  appState = state;
  appStateChanges.emit(state);
}
tabLifecycle.onChange(setAppState);

export const lifecycle: AppLifecycle = { getState: () => appState, onChange: appStateChanges.subscribe };

export const authentication: DeviceAuthentication = {
  isAvailable: async () => deviceStore.getState().hasScreenLock,
  authenticate: async () => deviceStore.getState().passesUnlock,
};

async function openWindow(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener');
  return true;
}

export const links: ExternalLinks = {
  openUrl: openWindow,
  openDialer: (phoneNumber) => openWindow(`tel:${phoneNumber}`),
  openDirections: (address) =>
    openWindow(`https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`),
  // A browser has no settings screen for the app, so the app shows its hint. The device panel sets permissions.
  openAppSettings: async () => false,
};
