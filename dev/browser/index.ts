import { SECOND_MS } from '@/constants/durations';
import { clipboard } from '@/native/clipboard';
import { cryptography } from '@/native/crypto';
import { device } from '@/native/device';
import { haptics } from '@/native/haptics';
import { settingsStorage } from '@/native/settings-storage';
import type { Ports } from '@/ports';
import type { Agency } from '@/types/agency.type';
import sampleAgency from '../agency.json';
import { calendar } from './calendar';
import { DatePicker } from './date-picker';
import { deviceControls } from './device-controls';
import { deviceStore } from './device-state';
import { DirectionProvider } from './direction-provider';
import { exporter, printer } from './exporter';
import { images } from './images';
import { connectivity, transport } from './network';
import { createBrowserPush, deliverDueNotifications, notifications } from './notifications';
import { preparePage } from './page';
import { PdfView } from './pdf-view';
import { pickers } from './pickers';
import { databases, durableFiles, secureStorage } from './storage';
import { authentication, clock, lifecycle, links } from './system';
import { temporaryFiles } from './temporary-files';

function getBackendUrl(): string {
  return deviceStore.getState().backendUrl ?? process.env.EXPO_PUBLIC_BACKEND_URL ?? 'http://localhost:4010';
}

export function createBrowserAgency(): Agency {
  return { ...(sampleAgency as Agency), backendUrl: getBackendUrl() };
}

export function createBrowserPorts(): Ports {
  preparePage();
  window.standInDevice = deviceControls;
  setInterval(deliverDueNotifications, SECOND_MS);
  return {
    secureStorage,
    settingsStorage,
    databases,
    durableFiles,
    temporaryFiles,
    crypto: cryptography,
    transport,
    connectivity,
    clock,
    lifecycle,
    device,
    authentication,
    links,
    clipboard,
    haptics,
    pickers,
    images,
    exporter,
    printer,
    calendar,
    push: createBrowserPush(getBackendUrl()),
    notifications,
    accessibility: {
      getFontScale: () => deviceStore.getState().fontScale,
      announce: (text) => deviceControls.announcements.push(text),
      // A browser's screen reader follows the keyboard's focus, which the app and Modal already move.
      moveFocus: () => undefined,
    },
    PdfView,
    DatePicker,
    DirectionProvider,
  };
}
