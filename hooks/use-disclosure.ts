import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePorts } from './use-runtime';

/** A screen reader ignores a focus request while a modal is still closing. */
const FOCUS_DELAY_MS = 350;

export interface Disclosure {
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
}

/** The state of a sheet or picker, and a ref for the control to which the screen reader returns afterwards. */
export function useDisclosure(): [Disclosure, RefObject<View | null>] {
  const { accessibility, clock } = usePorts();
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef<View>(null);

  function onClose(): void {
    setIsOpen(false);
    clock.setTimeout(() => triggerRef.current && accessibility.moveFocus(triggerRef.current), FOCUS_DELAY_MS);
  }

  return [{ isOpen, onOpen: () => setIsOpen(true), onClose }, triggerRef];
}
