import { JPEG_QUALITY } from '@/constants/limits';
import type { ImageEncoding } from '@/ports/media.port';

export interface SampleFile {
  fileName: string | null;
  bytes: Uint8Array;
  /** The size that the file system reports, if it is not the length of `bytes`. */
  sizeBytes?: number;
}

const SIGNATURES = {
  'image/jpeg': 'ffd8ffe000104a46494600010100000100010000',
  'image/png': '89504e470d0a1a0a',
  'image/heif': '00000018667479706865696300000000',
};
const FRAME_OFFSET = 20;
const HEIGHT_OFFSET = 25;
const WIDTH_OFFSET = 27;
const HEADER_BYTES = 30;

export function createPdf(fileName: string, text = fileName) {
  return { fileName, bytes: new TextEncoder().encode(`%PDF-1.7\n${text}\n%%EOF\n`) };
}

/** A real signature and a JPEG frame header, but no pixels. Only the codec below reads it. */
export function createImageBytes(
  mimeType: keyof typeof SIGNATURES,
  { width = 2000, height = 1500, byteCount = 1000 } = {},
) {
  const bytes = Buffer.alloc(Math.max(byteCount, HEADER_BYTES));
  bytes.write(SIGNATURES[mimeType], 'hex');
  bytes.write('ffc00011080000000003', FRAME_OFFSET, 'hex');
  bytes.writeUInt16BE(height, HEIGHT_OFFSET);
  bytes.writeUInt16BE(width, WIDTH_OFFSET);
  return new Uint8Array(bytes);
}

/** Throws if `bytes` ends before the frame header. */
export function readImageSize(bytes: Uint8Array) {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTES));
  return { width: header.readUInt16BE(WIDTH_OFFSET), height: header.readUInt16BE(HEIGHT_OFFSET) };
}

/** The output's length is proportional to the pixel count and the quality. */
export function encodeImage(source: Uint8Array, { mimeType, quality, resizeTo }: ImageEncoding) {
  const sourceSize = readImageSize(source);
  const size = resizeTo ?? sourceSize;
  const scale = (size.width / sourceSize.width) ** 2 * (quality / JPEG_QUALITY);
  return createImageBytes(mimeType, { ...size, byteCount: Math.round(source.length * scale) });
}
