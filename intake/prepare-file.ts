import { FILE_HEADER_BYTES, JPEG_QUALITY, MAX_FILE_BYTES, MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { ImageEncoding } from '@/ports/media.port';
import {
  checkSourceFile,
  computeDownscaledSize,
  containsAscii,
  type FileRejection,
} from '@/rules/file-checks';
import { createUploadName } from '@/rules/file-names';
import type { FileContent } from '@/store/file-store';

export interface ImageSettings {
  maxEdge: number;
  quality: number;
}

/** Re-encoding from pixels turns the image upright and drops its location and other metadata. */
export async function reencodeImage(
  { images, temporaryFiles }: Ports,
  uri: string,
  mimeType: ImageEncoding['mimeType'],
  { maxEdge, quality }: ImageSettings,
): Promise<Uint8Array | 'undecodable'> {
  const image = await images.decode(uri).catch(() => null);
  if (!image) return 'undecodable';
  const resizeTo = computeDownscaledSize(image.width, image.height, maxEdge);
  const encodedUri = await image.encode({ mimeType, quality, resizeTo }).finally(() => image.release());
  return temporaryFiles.read(encodedUri).finally(() => temporaryFiles.delete(encodedUri));
}

async function checkNeedsPassword(bytes: Uint8Array): Promise<boolean> {
  // Most PDFs are not encrypted, and need not load the PDF library.
  if (!containsAscii(bytes, '/Encrypt')) return false;
  const { canOpenWithoutPassword } = await import('./pdf');
  return !(await canOpenWithoutPassword(bytes));
}

/** Turns the picked file at `uri` into the bytes that the agency will receive. */
export async function prepareFile(
  ports: Ports,
  uri: string,
  fileName: string,
): Promise<FileContent | FileRejection> {
  const { temporaryFiles } = ports;
  const sizeBytes = await temporaryFiles.getSize(uri);
  const source = checkSourceFile(sizeBytes, await temporaryFiles.readHeader(uri, FILE_HEADER_BYTES));
  if ('reason' in source) return { fileName, reason: source.reason, sizeBytes };

  const mimeType = source.type === 'image/heif' ? 'image/jpeg' : source.type;
  const bytes =
    mimeType === 'application/pdf'
      ? await temporaryFiles.read(uri)
      : await reencodeImage(ports, uri, mimeType, { maxEdge: MAX_IMAGE_EDGE_PX, quality: JPEG_QUALITY });
  if (bytes === 'undecodable') return { fileName, reason: 'undecodable' };
  if (bytes.length > MAX_FILE_BYTES) return { fileName, reason: 'tooLarge', sizeBytes: bytes.length };

  const needsPassword = mimeType === 'application/pdf' && (await checkNeedsPassword(bytes));
  return { bytes, mimeType, needsPassword, fileName: createUploadName(fileName, mimeType) };
}
