import { degrees, PageSizes, PDFDocument } from '@cantoo/pdf-lib';

const [, A4_LONG_EDGE] = PageSizes.A4;

/** A PDF that is only protected against editing opens with the empty password. */
export function canOpenWithoutPassword(bytes: Uint8Array): Promise<boolean> {
  // The copy keeps the library from decrypting the upload's bytes in place.
  return PDFDocument.load(bytes.slice(), { password: '', updateMetadata: false }).then(
    () => true,
    () => false,
  );
}

export interface PdfBuilder {
  addImagePage(bytes: Uint8Array, mimeType: string, rotation: number): Promise<void>;
  buildBytes(): Promise<Uint8Array>;
}

export async function createPdfBuilder(): Promise<PdfBuilder> {
  const document = await PDFDocument.create({ updateMetadata: false });
  return {
    async addImagePage(bytes, mimeType, rotation) {
      const image = await (mimeType === 'image/png' ? document.embedPng(bytes) : document.embedJpg(bytes));
      const { width, height } = image.scaleToFit(A4_LONG_EDGE, A4_LONG_EDGE);
      const page = document.addPage([width, height]);
      page.drawImage(image, { width, height });
      page.setRotation(degrees(rotation));
      // Frees a PNG's decoded pixels before the next page is read.
      await image.embed();
    },
    buildBytes: () => document.save(),
  };
}
