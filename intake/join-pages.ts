import { MAX_FILE_BYTES, REDUCED_PAGE_SETTINGS } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { FileStore } from '@/store/file-store';
import type { ScannedPage } from '@/types/stored-file.type';
import { reencodeImage } from './prepare-file';

/** An upper bound for the PDF's structure around one image. */
const PAGE_OVERHEAD_BYTES = 2000;

/** Returns the best version of a JPEG page that fits `budgetBytes`, or else the smallest readable one. */
async function reducePage(
  ports: Ports,
  files: FileStore,
  page: ScannedPage,
  budgetBytes: number,
): Promise<Uint8Array> {
  let bytes = await files.readFile(page.id);
  if (page.mimeType !== 'image/jpeg' || bytes.length <= budgetBytes) return bytes;
  const original = await files.writeTemporaryCopy(page.id, page.mimeType, bytes);
  try {
    for (const settings of REDUCED_PAGE_SETTINGS) {
      const reduced = await reencodeImage(ports, original.uri, page.mimeType, settings);
      if (reduced !== 'undecodable') bytes = reduced;
      if (bytes.length <= budgetBytes) break;
    }
    return bytes;
  } finally {
    await ports.temporaryFiles.delete(original.uri);
  }
}

/** Builds one PDF, a page at a time. Pages are reduced only if together they exceed the size limit. */
export async function joinPages(
  ports: Ports,
  files: FileStore,
  pages: ScannedPage[],
  onPageStart: (pageIndex: number) => void,
): Promise<Uint8Array> {
  const { createPdfBuilder } = await import('./pdf');
  const builder = await createPdfBuilder();
  const totalBytes = pages.reduce((sum, page) => sum + page.sizeBytes, 0);
  const budgetRatio = (MAX_FILE_BYTES - pages.length * PAGE_OVERHEAD_BYTES) / totalBytes;

  for (const [pageIndex, page] of pages.entries()) {
    onPageStart(pageIndex);
    const bytes = await reducePage(ports, files, page, page.sizeBytes * budgetRatio);
    await builder.addImagePage(bytes, page.mimeType, page.rotation);
  }
  return builder.buildBytes();
}
