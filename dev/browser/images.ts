import { FILE_HEADER_BYTES } from '@/constants/limits';
import type { ImageCodec } from '@/ports/media.port';
import { detectFileType } from '@/rules/file-checks';
import { getBlob, registerBlob, temporaryFiles } from './temporary-files';

async function decodeBitmap(uri: string): Promise<ImageBitmap> {
  const isHeic = detectFileType(await temporaryFiles.readHeader(uri, FILE_HEADER_BYTES)) === 'image/heif';
  if (!isHeic) return createImageBitmap(getBlob(uri));
  const { heicTo } = await import('heic-to');
  return heicTo({ blob: getBlob(uri), type: 'bitmap' });
}

/** Uses the browser's own codecs, as the phone adapter uses the phone's. Chromium has none for HEIC. */
export const images: ImageCodec = {
  async decode(uri) {
    const bitmap = await decodeBitmap(uri);
    return {
      width: bitmap.width,
      height: bitmap.height,
      async encode({ mimeType, quality, resizeTo }) {
        const { width, height } = resizeTo ?? bitmap;
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d');
        if (!context) throw new Error('The canvas has no 2d context.');
        context.imageSmoothingQuality = 'medium';
        context.drawImage(bitmap, 0, 0, width, height);
        return registerBlob(await canvas.convertToBlob({ type: mimeType, quality }));
      },
      release: () => bitmap.close(),
    };
  },
};
