const MAX_SAFE_STEM_LENGTH = 60;
const FALLBACK_STEM = 'document';

const FILE_FORMATS: Record<string, { label: string; extension: string; pattern: RegExp }> = {
  'application/pdf': { label: 'PDF', extension: '.pdf', pattern: /\.pdf$/i },
  'image/jpeg': { label: 'JPEG', extension: '.jpg', pattern: /\.jpe?g$/i },
  'image/png': { label: 'PNG', extension: '.png', pattern: /\.png$/i },
};
const REPLACEABLE_EXTENSION = /\.(jpe?g|png|hei[cf]|pdf)$/i;
const ANY_EXTENSION = /\.[a-z0-9]{1,5}$/i;
// Path separators, characters that file systems or URIs reserve, control and bidi override characters.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

export function getFormatLabel(mimeType: string): string | undefined {
  return FILE_FORMATS[mimeType]?.label;
}

/** Returns the name under which the agency receives a file. Only an image's wrong extension is changed. */
export function createUploadName(fileName: string, mimeType: string): string {
  const name = fileName.normalize('NFC');
  const format = FILE_FORMATS[mimeType];
  if (!format || mimeType === 'application/pdf' || format.pattern.test(name)) return name;
  return name.replace(REPLACEABLE_EXTENSION, '') + format.extension;
}

/** Turns any text into a single path segment of at most 255 bytes, with the extension of `mimeType`. */
export function createSafeFileName(displayName: string, mimeType: string): string {
  const format = FILE_FORMATS[mimeType];
  const extension = format?.extension ?? ANY_EXTENSION.exec(displayName)?.[0] ?? '';
  const stem = displayName
    .replace(format?.pattern ?? ANY_EXTENSION, '')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(/^[\s.-]+/, '');
  return ([...stem].slice(0, MAX_SAFE_STEM_LENGTH).join('').trim() || FALLBACK_STEM) + extension;
}
