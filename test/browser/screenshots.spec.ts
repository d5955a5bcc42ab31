import { LARGE_GERMAN_TEXT, openScene, SCENES } from './scenes';
import { test } from './support/fixtures';

const VARIANTS = { light: {}, arabic: { locale: 'ar' }, 'large-text': LARGE_GERMAN_TEXT };

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    for (const [name, scene] of SCENES) {
      test(name, async ({ page, app, backend, phone }) => {
        const saveScreenshot = (directory: string) =>
          page.screenshot({ path: `screenshots/${directory}/${name}.png` });
        await openScene(scene, { app, backend, phone });
        await saveScreenshot(variant);
        if (variant !== 'light') return;
        await page.emulateMedia({ colorScheme: 'dark' });
        await saveScreenshot('dark');
        await page.emulateMedia({ colorScheme: 'light' });
        await page.setViewportSize({ width: 844, height: 390 });
        await saveScreenshot('landscape');
      });
    }
  });
}
