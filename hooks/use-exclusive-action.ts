import { useRef, useState } from 'react';

/** Wraps `action` so that a second tap does nothing while the first is running. */
export function useExclusiveAction(action: () => Promise<void>): {
  runAction: () => void;
  isRunning: boolean;
} {
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
