import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '@/dev/browser/device-state';

/** Operates the simulated phone around the app. */
export class PhoneDriver {
  /** Links are recorded instead of opened, so that no test contacts another host. */
  openedLinks: string[] = [];
  uncaughtErrors: string[] = [];

  constructor(private page: Page) {}

  async install(state: Partial<DeviceState>) {
    this.page.on('pageerror', (error) => this.uncaughtErrors.push(error.stack ?? error.message));
    await this.page.exposeFunction('recordOpenedLink', (url: string) => this.openedLinks.push(url));
    await this.page.addInitScript((initialState) => {
      localStorage.device ??= JSON.stringify({ state: initialState, version: 0 });
      window.open = (url) => void window.recordOpenedLink(url);
    }, state);
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.standInDevice.store.getState());
  }

  setState(state: Partial<DeviceState>) {
    return this.page.evaluate((changes) => window.standInDevice.store.setState(changes), state);
  }

  setAppState(state: 'active' | 'inactive' | 'background') {
    return this.page.evaluate((value) => window.standInDevice.setAppState(value), state);
  }

  skipTime(durationMs: number) {
    return this.page.evaluate((value) => window.standInDevice.skipTime(value), durationMs);
  }

  listAnnouncements(): Promise<string[]> {
    return this.page.evaluate(() => window.standInDevice.announcements);
  }

  countTemporaryFiles(): Promise<number> {
    return this.page.evaluate(() => window.standInDevice.countTemporaryFiles());
  }

  /** Lists the names of everything that the app has stored. */
  listStoredKeys(): Promise<string[]> {
    return this.page.evaluate(async () => [
      ...Object.keys(localStorage).filter((key) => key !== 'device'),
      ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    ]);
  }

  async tapNotification(targetType: string) {
    const findNotification = async () =>
      (await this.getState()).deliveredNotifications.findLast(({ target }) => target.type === targetType);
    await expect.poll(findNotification).toBeDefined();
    await this.page.evaluate(
      (identifier) => window.standInDevice.tapNotification(identifier),
      (await findNotification()).identifier,
    );
  }
}
