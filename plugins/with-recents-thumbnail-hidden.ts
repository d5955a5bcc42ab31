import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { ANDROID_ON_CREATE, insertCode } from './insert-code';

/**
 * Android captures the recents thumbnail before JavaScript can draw a cover. Below API level 33 the only
 * control is FLAG_SECURE, which also blocks the user's own screenshots.
 */
export const withRecentsThumbnailHidden: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = insertCode(mod.modResults.contents, {
      tag: 'recents-thumbnail-hidden',
      after: ANDROID_ON_CREATE,
      lines: [
        'if (android.os.Build.VERSION.SDK_INT >= 33) {',
        '  setRecentsScreenshotEnabled(false)',
        '} else {',
        '  window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)',
        '}',
      ],
    });
    return mod;
  });
