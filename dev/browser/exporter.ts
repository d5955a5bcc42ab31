import type { LocalFile } from '@/ports/common.port';
import type { FileExporter, PdfPrinter } from '@/ports/media.port';
import { temporaryFiles } from './temporary-files';

const A4_PIXELS = { width: 794, height: 1123 };
const PRINT_SCALE = 2;

async function downloadFile({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const exporter: FileExporter = {
  share: downloadFile,
  save: (file) => downloadFile(file).then(() => true),
};

/** A page cannot print to a file, so this draws the document as a picture on one PDF page. */
export const printer: PdfPrinter = {
  async printHtml(html) {
    const { width, height } = A4_PIXELS;
    const xhtml = new XMLSerializer().serializeToString(
      new DOMParser().parseFromString(html, 'text/html').documentElement,
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/><foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`;
    const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
    await image.decode();
    const canvas = new OffscreenCanvas(width * PRINT_SCALE, height * PRINT_SCALE);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });

    const builder = await (await import('@/intake/pdf')).createPdfBuilder();
    await builder.addImagePage(new Uint8Array(await jpeg.arrayBuffer()), jpeg.type, 0);
    return temporaryFiles.write('print.pdf', await builder.buildBytes(), 'application/pdf');
  },
};
