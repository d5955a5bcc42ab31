import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAfterTransition } from './use-after-transition';
import { usePorts } from './use-runtime';

export interface Disclosure {
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
}

/** The state of a sheet or picker, and a ref for the control to which the screen reader returns afterwards. */
export function useDisclosure(): [Disclosure, RefObject<View | null>] {
  const { accessibility } = usePorts();
  const runAfterTransition = useAfterTransition();
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef<View>(null);

  function onClose(): void {
    setIsOpen(false);
    runAfterTransition(() => triggerRef.current && accessibility.moveFocus(triggerRef.current));
  }

  return [{ isOpen, onOpen: () => setIsOpen(true), onClose }, triggerRef];
}
