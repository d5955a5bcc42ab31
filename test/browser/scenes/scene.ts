import { expect, type Locator } from '@playwright/test';
import type { Drivers } from '../support/fixtures';

/** Brings the app into one state, in any language, and returns an element that only that state shows. */
export type Scene = (drivers: Drivers) => Promise<Locator>;

export function createRouteScene(route: string, expectedText: { key: string } | string, login?): Scene {
  return async ({ app }) => {
    if (login !== null) await app.signIn(login);
    await app.page.goto(route);
    return app.getText(typeof expectedText === 'string' ? expectedText : app.t(expectedText.key));
  };
}

export async function openScene(scene: Scene, drivers: Drivers) {
  await expect((await scene(drivers)).first()).toBeVisible();
  await drivers.app.page.evaluate(() => document.fonts.ready);
}
