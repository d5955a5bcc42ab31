import { getAdapter } from 'axios';
import { connectivity as browserConnectivity } from '@/native/connectivity';
import type { Connectivity, HttpTransport } from '@/ports/network.port';
import { deviceStore } from './device-state';
import { getBlob } from './temporary-files';

export const transport: HttpTransport = {
  async adapter(config) {
    if (deviceStore.getState().isOffline) throw new Error('The stand-in device is offline.');
    // A browser logs an error when a page sets this header.
    config.headers.delete('User-Agent');
    return getAdapter('xhr')(config);
  },
  async createMultipartBody(fields, { uri, fileName }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', getBlob(uri), fileName);
    return body;
  },
};

export const connectivity: Connectivity = {
  isConnected: async () => !deviceStore.getState().isOffline && browserConnectivity.isConnected(),
  onChange(listener) {
    const subscriptions = [
      browserConnectivity.onChange(listener),
      deviceStore.subscribe(
        ({ isOffline }, previous) => isOffline !== previous.isOffline && listener(!isOffline),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};
