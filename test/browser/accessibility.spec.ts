import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LARGE_GERMAN_TEXT, openScene, SCENES } from './scenes';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-faults';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 1366 },
};

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { 'target-size': { enabled: true } } })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`),
  );
}

for (const [name, scene] of SCENES) {
  test(`${name} passes axe in both themes and fits every window`, async ({ page, app, backend, phone }) => {
    await openScene(scene, { app, backend, phone });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await listAxeViolations(page), colorScheme).toEqual([]);
    }
    for (const [message, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await expect.poll(() => findLayoutFaults(page), { message }).toEqual([]);
    }
  });
}

test.describe('at 200% text in German on a 320-point screen', () => {
  test.use(LARGE_GERMAN_TEXT);

  for (const [name, scene] of SCENES) {
    test(`${name} clips and overlaps nothing`, async ({ page, app, backend, phone }) => {
      await openScene(scene, { app, backend, phone });
      await expect
        .poll(() => findLayoutFaults(page, { allowsBrokenWords: name !== 'mailboxes' }))
        .toEqual([]);
    });
  }
});
