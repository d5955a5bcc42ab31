import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '@/ports/system.port';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export const haptics: Haptics = {
  playImpact(strength) {
    // Missing haptic feedback is not an error that the user can act on.
    impactAsync(IMPACT_STYLES[strength]).catch(() => undefined);
  },
};
