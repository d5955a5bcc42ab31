import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { RevealViewContext } from '@/hooks/use-error-focus';
import { Column } from './stack';

/** Scrolls its children into sight when they appear. For what the user must not miss. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  const isRevealed = useRef(false);

  function revealOnce(): void {
    if (viewRef.current && !isRevealed.current) revealView(viewRef.current);
    isRevealed.current = true;
  }

  return (
    <View ref={viewRef} onLayout={revealOnce}>
      <Column gap="sm">{children}</Column>
    </View>
  );
}
