import { useEffect, useRef, type ReactNode, type UIEvent } from 'react';
import type { PdfViewProps } from '@/ports/ui.port';
import { temporaryFiles } from './temporary-files';

export function PdfView({
  localUri,
  accessibilityLabel,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    async function showPages(): Promise<void> {
      const { renderPdfPages } = await import('./render-pdf');
      const canvases = await renderPdfPages(await temporaryFiles.read(localUri));
      containerRef.current?.replaceChildren(...canvases);
      onPageChange(1, canvases.length);
    }
    showPages().catch(onError);
  }, [localUri, onPageChange, onError]);

  function reportPage({
    currentTarget: { scrollTop, scrollHeight, clientHeight, childElementCount },
  }: UIEvent): void {
    const fraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(1 + Math.round(fraction * (childElementCount - 1)), childElementCount);
  }

  return (
    <div
      ref={containerRef}
      role="document"
      tabIndex={0}
      aria-label={accessibilityLabel}
      onScroll={reportPage}
      style={{ flex: 1, overflowY: 'auto', backgroundColor }}
    />
  );
}
