import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startBackend } from '@/dev/backend/server';
import type { DeviceState } from '@/dev/browser/device-state';
import { startStaticServer } from '@/dev/scripts/static-server';
import { AppDriver } from './app-driver';
import { BackendDriver } from './backend-driver';
import { PhoneDriver } from './phone-driver';

export interface Drivers {
  app: AppDriver;
  backend: BackendDriver;
  phone: PhoneDriver;
}

export const test = base.extend<Drivers & { initialDeviceState: Partial<DeviceState> }, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const server = await startStaticServer(path.join(__dirname, '../../../dev/dist'));
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  initialDeviceState: [{}, { option: true }],
  async backend({}, provide) {
    const backend = await startBackend();
    await provide(new BackendDriver(backend));
    await backend.close();
  },
  async phone({ page, backend, initialDeviceState }, provide) {
    const phone = new PhoneDriver(page);
    await phone.install({ ...initialDeviceState, backendUrl: backend.url });
    await provide(phone);
  },
  async app({ page, phone, locale }, provide) {
    await provide(new AppDriver(page, locale));
    expect(phone.uncaughtErrors).toEqual([]);
  },
});

export { expect };
