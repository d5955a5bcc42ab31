import { filetypemime, register } from 'magic-bytes.js';
import { FILE_HEADER_BYTES, MAX_FILE_BYTES, MAX_SOURCE_IMAGE_BYTES } from '@/constants/limits';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/heif'] as const;
export type SourceType = (typeof IMAGE_TYPES)[number] | 'application/pdf';

export type RejectionReason =
  | 'empty'
  | 'wrongType'
  | 'tooLarge'
  | 'imageTooLarge'
  | 'undecodable'
  | 'duplicate'
  | 'tooManyFiles'
  | 'tooManyPages'
  | 'pagesTooLarge'
  | 'storage';

export interface FileRejection {
  fileName: string;
  reason: RejectionReason;
  sizeBytes?: number;
}

// "ftypheix" at offset 4 is 10-bit HEIC, which the library does not list.
register('heif', ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'], { mime: 'image/heif' }, 4);

export function containsAscii(bytes: Uint8Array, text: string): boolean {
  const codes = [...text].map((character) => character.charCodeAt(0));
  const firstCode = text.charCodeAt(0);
  for (let index = bytes.indexOf(firstCode); index >= 0; index = bytes.indexOf(firstCode, index + 1)) {
    if (codes.every((code, offset) => bytes[index + offset] === code)) return true;
  }
  return false;
}

export function detectFileType(bytes: Uint8Array): SourceType | null {
  const header = bytes.subarray(0, FILE_HEADER_BYTES);
  const candidates = filetypemime(header);
  const imageType = IMAGE_TYPES.find((type) => candidates.includes(type));
  if (imageType) return imageType;
  // An uncompressed archive can hold a PDF's header in its first bytes.
  return containsAscii(header, '%PDF-') && !candidates.includes('application/zip') ? 'application/pdf' : null;
}

/** Decides from the size and the first bytes alone, so that a rejected file is never read. */
export function checkSourceFile(
  sizeBytes: number,
  header: Uint8Array,
): { type: SourceType } | { reason: RejectionReason } {
  if (sizeBytes === 0) return { reason: 'empty' };
  const type = detectFileType(header);
  if (type === null) return { reason: 'wrongType' };
  if (type === 'application/pdf') return sizeBytes > MAX_FILE_BYTES ? { reason: 'tooLarge' } : { type };
  return sizeBytes > MAX_SOURCE_IMAGE_BYTES ? { reason: 'imageTooLarge' } : { type };
}

/** Returns undefined when the image already fits. */
export function computeDownscaledSize(
  width: number,
  height: number,
  maxEdge: number,
): { width: number; height: number } | undefined {
  const scale = maxEdge / Math.max(width, height);
  if (scale >= 1) return undefined;
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
