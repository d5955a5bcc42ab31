import { createContext, useCallback, useContext, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePorts } from './use-runtime';

/** Scrolls a view into sight. Phones do that by themselves only for text inputs. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

/** Returns a function that reveals the view and gives it the keyboard's and the screen reader's focus. */
export function useErrorFocus(viewRef: RefObject<View | null>): () => void {
  const { accessibility } = usePorts();
  const revealView = useContext(RevealViewContext);
  return useCallback(() => {
    const view = viewRef.current;
    if (!view) return;
    revealView(view);
    view.focus();
    accessibility.moveFocus(view);
  }, [accessibility, revealView, viewRef]);
}
