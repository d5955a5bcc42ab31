import { randomUUID } from 'node:crypto';
import { createEmitter, type Emitter } from '@/dev/emitter';
import type { Ports } from '@/ports';
import type { CalendarEvent, DeviceCalendar } from '@/ports/calendar.port';
import type { FilePickers, ImageCodec, PickedFile } from '@/ports/media.port';
import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermission,
} from '@/ports/notifications.port';
import type { TemporaryFiles } from '@/ports/storage.port';
import type { AppState } from '@/ports/system.port';
import { createAsyncPort } from './async-port';
import { ManualTime } from './manual-time';
import { MemoryStorage } from './memory-storage';
import { Network } from './network';
import { nodeCrypto } from './node-crypto';
import { encodeImage, readImageSize, type SampleFile } from './sample-files';

/** An in-memory phone. Each process of the app gets its own ports, which stop working when it is killed. */
export class Phone {
  readonly time = new ManualTime();
  readonly storage = new MemoryStorage();
  readonly network = new Network();
  readonly receivedPushes = createEmitter<[type: string, id: string]>();
  readonly tappedPushes = createEmitter<[type: string, id: string]>();
  /** By identifier. A notification counts as delivered once its time has passed. */
  readonly notifications = new Map<string, LocalNotification>();
  notificationPermission: NotificationPermission = 'undetermined';
  readonly calendarEvents = new Map<string, CalendarEvent>();
  calendarAccess: 'writable' | 'readOnly' | 'denied' = 'writable';
  readonly decodedUris: string[] = [];
  private pickerResult: PickedFile[] = [];
  private appState: AppState = 'active';
  private isConnected = true;
  private readonly appStateChanges = createEmitter<[AppState]>();
  private readonly connectivityChanges = createEmitter<[boolean]>();

  setAppState(appState: AppState) {
    this.appState = appState;
    this.appStateChanges.emit(appState);
  }

  /** Changes only what the OS reports, which can differ from `network.isReachable`. */
  reportConnectivity(isConnected: boolean) {
    this.isConnected = isConnected;
    this.connectivityChanges.emit(isConnected);
  }

  /** Sets what the next picker returns. */
  setPickerResult(files: SampleFile[]) {
    this.pickerResult = files.map((file) => ({
      fileName: file.fileName,
      uri: this.storage.addTemporaryFile('picked', file),
    }));
  }

  listScheduledNotifications() {
    return [...this.notifications.values()].filter(({ fireAt }) => fireAt > this.time.getPhoneTime());
  }

  private createNotificationCenter(signal: AbortSignal) {
    return createAsyncPort<NotificationCenter>(signal, {
      setChannelName: () => {},
      getPermission: () => this.notificationPermission,
      requestPermission: () => (this.notificationPermission = 'granted'),
      listScheduledIdentifiers: () => this.listScheduledNotifications().map(({ identifier }) => identifier),
      schedule: (notification) => this.notifications.set(notification.identifier, notification),
      cancel: (identifier) => this.notifications.delete(identifier),
      dismissByType: (targetType) => {
        for (const [identifier, { target, fireAt }] of this.notifications) {
          const isDelivered = fireAt <= this.time.getPhoneTime();
          if (isDelivered && target.type === targetType) this.notifications.delete(identifier);
        }
      },
      clearAll: () => this.notifications.clear(),
    });
  }

  private createCalendar(signal: AbortSignal) {
    return createAsyncPort<DeviceCalendar>(signal, {
      requestPermission: () => this.calendarAccess !== 'denied',
      createEvent: (event) => {
        if (this.calendarAccess === 'readOnly') return null;
        const eventId = randomUUID();
        this.calendarEvents.set(eventId, event);
        return eventId;
      },
      hasEvent: (eventId) => this.calendarEvents.has(eventId),
      updateEvent: (eventId, event) => this.calendarEvents.set(eventId, event),
      deleteEvent: (eventId) => {
        if (!this.calendarEvents.delete(eventId)) throw new Error(`No event has the id ${eventId}.`);
      },
    });
  }

  private createPickers(signal: AbortSignal) {
    const takeResult = () => this.pickerResult.splice(0);
    return createAsyncPort<FilePickers>(signal, {
      takePhoto: takeResult,
      pickPhotos: takeResult,
      pickDocuments: takeResult,
      takePendingFiles: takeResult,
    });
  }

  private createImageCodec(temporaryFiles: TemporaryFiles): ImageCodec {
    return {
      decode: async (uri) => {
        this.decodedUris.push(uri);
        const { bytes } = this.storage.getTemporaryFile(uri);
        return {
          ...readImageSize(bytes),
          encode: (encoding) =>
            temporaryFiles.write('encoded', encodeImage(bytes, encoding), encoding.mimeType),
          release: () => {},
        };
      },
    };
  }

  /** Omits the ports that only screens use. Aborting `appProcess` kills the process. */
  createPorts(appProcess: AbortController) {
    const { signal } = appProcess;
    const bindEmitter =
      <Values extends unknown[]>(emitter: Emitter<Values>): Emitter<Values>['subscribe'] =>
      (listener) =>
        emitter.subscribe((...values) => {
          if (!signal.aborted) listener(...values);
        });
    const storagePorts = this.storage.createPorts(appProcess);

    const ports: Partial<Ports> = {
      ...storagePorts,
      crypto: nodeCrypto,
      clock: this.time.createClock(signal),
      transport: this.network.createTransport(signal, storagePorts.temporaryFiles.read),
      connectivity: {
        isConnected: async () => this.isConnected,
        onChange: bindEmitter(this.connectivityChanges),
      },
      lifecycle: { getState: () => this.appState, onChange: bindEmitter(this.appStateChanges) },
      device: { appVersion: '1.0.0', getLanguageCodes: () => ['en'] },
      push: {
        register: async () => ({ platform: 'android', token: 'push-token' }),
        onReceive: bindEmitter(this.receivedPushes),
        onTap: bindEmitter(this.tappedPushes),
      },
      notifications: this.createNotificationCenter(signal),
      calendar: this.createCalendar(signal),
      pickers: this.createPickers(signal),
      images: this.createImageCodec(storagePorts.temporaryFiles),
    };
    return ports as Ports;
  }
}
