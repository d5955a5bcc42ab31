import { createContext, useCallback, useContext, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAfterTransition } from './use-after-transition';
import { usePorts } from './use-runtime';

/** Scrolls a view into sight. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

/** Returns a function that reveals the view and gives it the keyboard's and the screen reader's focus. */
export function useErrorFocus(viewRef: RefObject<View | null>): () => void {
  const { accessibility } = usePorts();
  const revealView = useContext(RevealViewContext);
  const runAfterTransition = useAfterTransition();
  return useCallback(() => {
    const view = viewRef.current;
    if (!view) return;
    revealView(view);
    view.focus();
    runAfterTransition(() => viewRef.current && accessibility.moveFocus(viewRef.current));
  }, [accessibility, revealView, runAfterTransition, viewRef]);
}
