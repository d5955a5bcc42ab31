import { useEffect, useRef } from 'react';
import { useIsConcealed } from './use-lock';
import { usePorts } from './use-runtime';

/** Has the screen reader speak `text` once each time it changes. */
export function useAnnouncement(text: string | undefined): void {
  const { accessibility } = usePorts();
  const isConcealed = useIsConcealed();
  const announcedText = useRef<string>(undefined);
  useEffect(() => {
    if (isConcealed || text === announcedText.current) return;
    announcedText.current = text;
    if (text) accessibility.announce(text);
  }, [accessibility, text, isConcealed]);
}
