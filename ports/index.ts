import type { ComponentType } from 'react';
import type { DeviceCalendar } from './calendar.port';
import type { Cryptography } from './crypto.port';
import type { FileExporter, FilePickers, ImageCodec, PdfPrinter } from './media.port';
import type { Connectivity, HttpTransport } from './network.port';
import type { NotificationCenter, PushChannel } from './notifications.port';
import type { DurableFiles, EncryptedDatabases, KeyValueStorage, TemporaryFiles } from './storage.port';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DeviceAuthentication,
  DeviceInfo,
  ExternalLinks,
  Haptics,
} from './system.port';
import type { Accessibility, DatePickerProps, DirectionProviderProps, PdfViewProps } from './ui.port';

/** Everything that the app needs from a phone. An entry point builds it and passes it to `launch`. */
export interface Ports {
  /** Keychain or Keystore. Keys match `[\w.-]+`. */
  secureStorage: KeyValueStorage;
  /** Unencrypted, and removed when the app is uninstalled. */
  settingsStorage: KeyValueStorage;
  databases: EncryptedDatabases;
  durableFiles: DurableFiles;
  temporaryFiles: TemporaryFiles;
  crypto: Cryptography;
  transport: HttpTransport;
  connectivity: Connectivity;
  clock: Clock;
  lifecycle: AppLifecycle;
  device: DeviceInfo;
  authentication: DeviceAuthentication;
  links: ExternalLinks;
  clipboard: Clipboard;
  haptics: Haptics;
  pickers: FilePickers;
  images: ImageCodec;
  exporter: FileExporter;
  printer: PdfPrinter;
  calendar: DeviceCalendar;
  push: PushChannel;
  notifications: NotificationCenter;
  accessibility: Accessibility;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  DirectionProvider: ComponentType<DirectionProviderProps>;
}
