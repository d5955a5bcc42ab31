import type { i18n as I18n } from 'i18next';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_FILE_BYTES, MAX_FILE_COUNT, MAX_PAGE_COUNT } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { PickedFile } from '@/ports/media.port';
import type { RecordStorage } from '@/ports/storage.port';
import type { FileRejection } from '@/rules/file-checks';
import type { Drafts } from '@/store/drafts';
import type { FileStore } from '@/store/file-store';
import type { Lifetime } from '@/store/lifetime';
import { createPersistedMap } from '@/store/persisted-map';
import type { StoredFile } from '@/types/stored-file.type';
import { joinPages } from './join-pages';
import { prepareFile } from './prepare-file';

export type FileSource = 'camera' | 'photos' | 'documents';

const destinationSchema = z.object({
  draftKey: z.string(),
  list: z.enum(['files', 'pages']),
  replacedPageId: z.string().optional(),
  /** Refuses a pick of several files instead of silently using the first. */
  isSingleFile: z.boolean().optional(),
  /** The form to reopen if the OS kills the app behind the picker. */
  formRoute: z.string(),
});
export type Destination = z.infer<typeof destinationSchema>;

export interface IntakeStatus {
  isPicking?: boolean;
  progress?: { index: number; count: number };
  rejections?: FileRejection[];
  pickerProblem?: 'cameraDenied' | 'failed' | 'severalFiles';
}

/** The one way in which files enter a draft, for messages, uploads and reports alike. */
export interface Intake {
  /** The state of the latest operation, by draft key. */
  statuses: StoreApi<Record<string, IntakeStatus | undefined>>;
  isBusy(draftKey: string): boolean;
  /** Forgets the result of a finished operation. */
  clearStatus(draftKey: string): void;
  pickFiles(source: FileSource, destination: Destination): Promise<void>;
  /** Replaces the draft's pages with one PDF among its files. On any failure the pages stay. */
  joinDraftPages(draftKey: string): Promise<void>;
  /** Adds the result of a picker that outlived the app, and resolves to the route of its form. */
  recoverInterruptedPick(): Promise<string | null>;
}

interface IntakeDependencies {
  ports: Ports;
  i18n: I18n;
  storage: RecordStorage;
  drafts: Drafts;
  files: FileStore;
  lifetime: Lifetime;
}

export function createIntake({ ports, i18n, storage, drafts, files, lifetime }: IntakeDependencies): Intake {
  const statuses = createStore<Record<string, IntakeStatus | undefined>>(() => ({}));
  const openPickers = createPersistedMap(storage, 'openPicker', destinationSchema);

  const setStatus = (draftKey: string, status: IntakeStatus): void =>
    statuses.setState({ [draftKey]: status });
  const listExisting = ({ draftKey, list }: Destination): StoredFile[] => drafts.get(draftKey)?.[list] ?? [];

  function isBusy(draftKey: string): boolean {
    const status = statuses.getState()[draftKey];
    return Boolean(status?.isPicking ?? status?.progress);
  }

  function createPhotoName(existing: StoredFile[], number = 1): string {
    const name = i18n.t('files.photoName', { number });
    const isTaken = existing.some(({ fileName }) => fileName.startsWith(`${name}.`));
    return isTaken ? createPhotoName(existing, number + 1) : name;
  }

  function appendToDraft(file: StoredFile, { draftKey, list, replacedPageId }: Destination): void {
    drafts.update(draftKey, (draft) => {
      if (list === 'files') return { files: [...draft.files, file] };
      const page = { ...file, rotation: 0 };
      if (!draft.pages.some(({ id }) => id === replacedPageId)) return { pages: [...draft.pages, page] };
      return { pages: draft.pages.map((current) => (current.id === replacedPageId ? page : current)) };
    });
  }

  async function addFile(
    uri: string,
    fileName: string,
    destination: Destination,
  ): Promise<FileRejection | null> {
    const existing = listExisting(destination).filter(({ id }) => id !== destination.replacedPageId);
    const isPage = destination.list === 'pages';
    if (existing.length >= (isPage ? MAX_PAGE_COUNT : MAX_FILE_COUNT)) {
      return { fileName, reason: isPage ? 'tooManyPages' : 'tooManyFiles' };
    }
    const content = await prepareFile(ports, uri, fileName);
    if ('reason' in content) return content;
    if (isPage && content.mimeType === 'application/pdf') return { fileName, reason: 'undecodable' };

    const file = await files.storeFile(content);
    if (existing.some(({ digest }) => digest === file.digest)) {
      await files.deleteFile(file.id);
      return { fileName, reason: 'duplicate' };
    }
    appendToDraft(file, destination);
    return null;
  }

  // One file at a time, because a decoded photo takes up to 200 MB of memory.
  async function addFiles(pickedFiles: PickedFile[], destination: Destination): Promise<void> {
    if (destination.isSingleFile && pickedFiles.length > 1) {
      setStatus(destination.draftKey, { pickerProblem: 'severalFiles' });
      await Promise.all(pickedFiles.map(({ uri }) => ports.temporaryFiles.delete(uri)));
      return;
    }
    const rejections: FileRejection[] = [];
    for (const [index, picked] of pickedFiles.entries()) {
      setStatus(destination.draftKey, { progress: { index, count: pickedFiles.length } });
      const fileName = picked.fileName || createPhotoName(listExisting(destination));
      const rejection = await lifetime
        .runTracked(() => addFile(picked.uri, fileName, destination))
        .catch((): FileRejection => ({ fileName, reason: 'storage' }));
      if (rejection) rejections.push(rejection);
      await ports.temporaryFiles.delete(picked.uri);
    }
    setStatus(destination.draftKey, { rejections });
  }

  function openPicker(source: FileSource): Promise<PickedFile[] | 'denied'> {
    if (source === 'camera') return ports.pickers.takePhoto();
    return source === 'photos' ? ports.pickers.pickPhotos() : ports.pickers.pickDocuments();
  }

  async function replacePagesWithPdf(draftKey: string, fileName: string): Promise<FileRejection | null> {
    const { pages = [], files: draftFiles = [] } = drafts.get(draftKey) ?? {};
    if (draftFiles.length >= MAX_FILE_COUNT) return { fileName, reason: 'tooManyFiles' };
    const bytes = await joinPages(ports, files, pages, (index) =>
      setStatus(draftKey, { progress: { index, count: pages.length } }),
    );
    if (bytes.length > MAX_FILE_BYTES) return { fileName, reason: 'pagesTooLarge', sizeBytes: bytes.length };
    const pdf = await files.storeFile({ bytes, fileName, mimeType: 'application/pdf', needsPassword: false });
    drafts.update(draftKey, (draft) => ({ files: [...draft.files, pdf], pages: [] }));
    return null;
  }

  return {
    statuses,
    isBusy,
    clearStatus(draftKey) {
      if (!isBusy(draftKey)) statuses.setState({ [draftKey]: undefined });
    },
    async pickFiles(source, destination) {
      const { draftKey } = destination;
      if (isBusy(draftKey)) return;
      setStatus(draftKey, { isPicking: true });
      openPickers.set(draftKey, destination);
      const result = await openPicker(source).catch(() => 'failed' as const);
      openPickers.remove(draftKey);
      if (Array.isArray(result)) await addFiles(result, destination);
      else setStatus(draftKey, { pickerProblem: result === 'denied' ? 'cameraDenied' : 'failed' });
    },
    async joinDraftPages(draftKey) {
      const pageCount = drafts.get(draftKey)?.pages.length;
      if (!pageCount || isBusy(draftKey)) return;
      setStatus(draftKey, { progress: { index: 0, count: pageCount } });
      const fileName = `${i18n.t('pages.fileName', { count: pageCount })}.pdf`;
      const rejection = await lifetime
        .runTracked(() => replacePagesWithPdf(draftKey, fileName))
        .catch((): FileRejection => ({ fileName, reason: 'storage' }));
      setStatus(draftKey, { rejections: rejection ? [rejection] : [] });
    },
    async recoverInterruptedPick() {
      const [destination] = Object.values(openPickers.store.getState());
      if (!destination) return null;
      openPickers.remove(destination.draftKey);
      await addFiles(await ports.pickers.takePendingFiles(), destination);
      return destination.formRoute;
    },
  };
}
