// Importing the worker makes pdf.js run it in this thread, so that it needs no URL of its own.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const RENDER_SCALE = 1.5;

export async function renderPdfPages(data: Uint8Array): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ data }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px; direction: ltr';
    canvas.dir = 'ltr';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}
