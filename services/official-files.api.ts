import { isTrustedDownloadUrl } from '@/rules/links';
import type { Agency } from '@/types/agency.type';
import { ApiError, isRefusal } from '@/types/api-error.type';
import type { Page } from '@/types/common.type';
import {
  officialFileLinkSchema,
  officialFilePageSchema,
  type OfficialFile,
} from '@/types/official-file.type';
import { encodePath, getJson, getPage, type HttpClient } from './lib/http-client';

const GONE = 410;

export interface Download {
  title: string;
  bytes: Uint8Array;
}

export class UntrustedHostError extends Error {
  constructor(host: string) {
    super(`The pdfUrl host ${host} is not pinned.`);
  }
}

export function listOfficialFiles(http: HttpClient, cursor?: string): Promise<Page<OfficialFile>> {
  return getPage(http, '/official-files', officialFilePageSchema, { cursor });
}

/** Requests a fresh link with `http` and follows it with `anonymousHttp`, which sends no token. */
export async function downloadOfficialFile(
  http: HttpClient,
  anonymousHttp: HttpClient,
  agency: Agency,
  fileId: string,
): Promise<Download> {
  async function followFreshLink(): Promise<Download | 'expired'> {
    const { pdfUrl, title } = await getJson(
      http,
      encodePath`/official-files/${fileId}`,
      officialFileLinkSchema,
    );
    const url = new URL(pdfUrl);
    if (!isTrustedDownloadUrl(url, agency)) throw new UntrustedHostError(url.host);
    try {
      const path = url.pathname + url.search;
      return { title, bytes: await anonymousHttp.requestBytes({ method: 'GET', origin: url.origin, path }) };
    } catch (error) {
      if (isRefusal(error, GONE)) return 'expired';
      throw error;
    }
  }

  const firstResult = await followFreshLink();
  const result = firstResult === 'expired' ? await followFreshLink() : firstResult;
  if (result === 'expired') throw new ApiError('unavailable', { status: GONE });
  return result;
}
