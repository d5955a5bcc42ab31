import { useEffect } from 'react';
import { useIsConcealed } from './use-lock';
import { usePorts } from './use-runtime';

/** Has the screen reader speak `text` whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  const { accessibility } = usePorts();
  const isConcealed = useIsConcealed();
  useEffect(() => {
    if (text && !isConcealed) accessibility.announce(text);
  }, [accessibility, text, isConcealed]);
}
