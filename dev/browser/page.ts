import { loadAsync } from 'expo-font';
import { enableScreens } from 'react-native-screens';
import { FONT_FAMILIES } from '@/constants/typography';
import { deviceStore } from './device-state';

/** Makes the page behave as a phone does by itself. */
export function preparePage(): void {
  // Takes inactive tabs out of the Tab order.
  enableScreens();
  // A phone build embeds the fonts.
  void loadAsync({
    [FONT_FAMILIES.regular]: require('../../assets/fonts/SourceSans3-Regular.ttf'),
    [FONT_FAMILIES.semibold]: require('../../assets/fonts/SourceSans3-SemiBold.ttf'),
    [FONT_FAMILIES.bold]: require('../../assets/fonts/SourceSans3-Bold.ttf'),
  });
  const textContent = `
    /* A covered list would measure a height of 0 and mount all its rows. */
    div[style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
      display: flex !important; visibility: hidden; position: absolute; inset: 0;
    }
    /* Takes the screens beneath the lock out of the Tab order. */
    main > [aria-hidden='true'] { visibility: hidden; }
    /* Phones mirror the alignment of Text. */
    [dir='rtl'] :not(input, textarea)[style*='text-align: left'] { text-align: right !important; }
    /* Phones scale text, but not icons. */
    body { text-size-adjust: ${deviceStore.getState().fontScale * 100}%; }
    [style*='font-family: feather'] { text-size-adjust: 100%; }
    /* A multiline TextInput grows with its content. */
    textarea { field-sizing: content; }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
