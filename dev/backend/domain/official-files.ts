import { PDF_LINK_LIFETIME_MS } from '@/constants/limits';
import type { OfficialFile, OfficialFileLink } from '@/types/official-file.type';
import type { ClientProfile } from '@/types/profile.type';
import type { BackendState } from '../state';
import { createAgencyCalendar } from './agency-time';
import { ApiError } from './api-error';
import { createId, getItem, recordChange, type ClientCase, type StoredFile } from './client-case';
import type { OfficialFileInput } from './control-inputs';
import { renderOfficialPdf } from './official-pdf';
import { emitPush } from './pushes';

export interface PdfLink {
  client: ClientCase;
  file: OfficialFile;
  expiresAtMs: number;
}

function requireConsent(client: ClientCase): void {
  if (!client.profile.decisionPdfConsent) {
    throw new ApiError(403, 'consentRequired', 'You have not agreed to receive decisions as PDF files.');
  }
}

export function listOfficialFiles(client: ClientCase): OfficialFile[] {
  requireConsent(client);
  return client.officialFiles;
}

export function createPdfLink(
  state: BackendState,
  client: ClientCase,
  id: string,
  origin: string,
): OfficialFileLink {
  const file = getItem(listOfficialFiles(client), id);
  const token = createId('link');
  state.pdfLinks.set(token, { client, file, expiresAtMs: state.now() + PDF_LINK_LIFETIME_MS });
  return { ...file, pdfUrl: `${origin}/official-files/${file.id}/pdf?link=${token}` };
}

export function resolvePdfLink(state: BackendState, id: string, token: string): Promise<StoredFile> {
  const link = state.pdfLinks.get(token);
  if (link?.file.id !== id) throw new ApiError(404, 'notFound', 'This link is not valid.');
  if (state.now() >= link.expiresAtMs) throw new ApiError(410, 'linkExpired', 'This link has expired.');
  requireConsent(link.client);
  return renderOfficialPdf(link.client.profile, link.file);
}

export function issueOfficialFile(
  state: BackendState,
  client: ClientCase,
  input: OfficialFileInput,
): OfficialFile {
  const issuedAt = createAgencyCalendar(state.now()).getDate(0);
  const file: OfficialFile = { id: createId('official'), ...input, issuedAt };
  client.officialFiles.push(file);
  recordChange(state, client, 'officialFiles');
  emitPush(state, client, 'officialFile', file.id);
  return file;
}

export function setConsent(state: BackendState, client: ClientCase, consent: boolean): ClientProfile {
  client.profile.decisionPdfConsent = consent;
  recordChange(state, client, 'officialFiles');
  // No push type names the profile, so granting consent announces the newest file that it makes available.
  const newestFile = client.officialFiles.at(-1);
  if (consent && newestFile) emitPush(state, client, 'officialFile', newestFile.id);
  return client.profile;
}
