import { AccessibilityInfo, PixelRatio } from 'react-native';
import type { Accessibility } from '@/ports/ui.port';

export const accessibility: Accessibility = {
  getFontScale: () => PixelRatio.getFontScale(),
  // Queued, so that the text does not interrupt what VoiceOver is reading.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
