import type { StoredFile } from '../domain/client-case';
import type { BackendContext } from './context';

/** Percent-encodes per RFC 8187, so that no character of a file name is header syntax. */
function encodeFileName(fileName: string): string {
  return encodeURIComponent(fileName.toWellFormed()).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function sendFile(context: BackendContext, { fileName, mimeType, bytes }: StoredFile): Response {
  return context.body(bytes, 200, {
    'Content-Type': mimeType,
    'Content-Disposition': `inline; filename*=UTF-8''${encodeFileName(fileName)}`,
  });
}
