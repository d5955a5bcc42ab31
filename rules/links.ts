import type { Agency } from '@/types/agency.type';

export type TextSegment =
  { kind: 'text'; text: string } | { kind: 'url' | 'phone'; text: string; target: string };

const URL_PATTERN = /https:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”»]/;
// The lookbehind excludes the tail of an account or reference number.
const PHONE_PATTERN = /(?<![\w./-]|\d )(?:\+|0)\d[\d ()/-]{5,}\d(?!\w)/;
const LINK_PATTERN = new RegExp(`(${URL_PATTERN.source}|${PHONE_PATTERN.source})`, 'i');
const DATE_PATTERN = /^\d\d[/-]\d\d[/-]\d{4}\b/;
const MIN_PHONE_LENGTH = 9;
const MAX_PHONE_LENGTH = 16;

export function parseHttpsUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}

/** Only listed hosts are pinned by the OS, so any other host is refused. */
export function isTrustedDownloadUrl(url: URL, agency: Agency): boolean {
  if (url.origin === new URL(agency.backendUrl).origin) return true;
  return url.protocol === 'https:' && Object.keys(agency.pinnedHosts).includes(url.hostname);
}

/** "(0)" is the trunk prefix, which is not dialled after a country code. */
export function normalizePhoneNumber(text: string): string {
  return text.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

function createLinkSegment(text: string): TextSegment {
  const url = parseHttpsUrl(text);
  // Starting at the parsed host keeps "https://agency.example@other.example" from misleading.
  if (url) return { kind: 'url', text: url.host + url.pathname.replace(/\/$/, ''), target: url.href };
  const target = normalizePhoneNumber(text);
  const hasPhoneLength = target.length >= MIN_PHONE_LENGTH && target.length <= MAX_PHONE_LENGTH;
  const isPhoneNumber = /^[+0]/.test(text) && hasPhoneLength && !DATE_PATTERN.test(text);
  return isPhoneNumber ? { kind: 'phone', text, target } : { kind: 'text', text };
}

export function splitIntoSegments(text: string): TextSegment[] {
  // `split` with one capture group puts the matches at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index): TextSegment =>
      index % 2 === 1 ? createLinkSegment(part) : { kind: 'text', text: part },
    )
    .filter((segment) => segment.text !== '');
}
