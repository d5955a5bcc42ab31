import { useCallback } from 'react';
import { usePorts } from './use-runtime';

/** Long enough for a view to mount, or a modal to fade out. */
const TRANSITION_MS = 350;

/**
 * Returns a function that runs its callback once the native views have settled. Until then, iOS refuses
 * to present another modal and screen readers ignore a focus request.
 */
export function useAfterTransition(): (callback: () => void) => void {
  const { clock } = usePorts();
  return useCallback((callback) => void clock.setTimeout(callback, TRANSITION_MS), [clock]);
}
