import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Starts as true, so that nothing moves before the phone has answered. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
}
