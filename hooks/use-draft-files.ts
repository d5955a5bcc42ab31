import { useStore } from 'zustand';
import type { Destination, FileSource, IntakeStatus } from '@/intake/intake';
import type { ScannedPage, StoredFile } from '@/types/stored-file.type';
import { useClient } from './use-runtime';
import type { DraftBinding } from './use-send-form';

const QUARTER_TURN = 90;
const FULL_TURN = 360;

export interface DraftFiles {
  files: StoredFile[];
  pages: ScannedPage[];
  pickFiles(source: FileSource): void;
  pickPages(source: FileSource, replacedPageId?: string): void;
  removeFile(fileId: string): void;
  removePage(pageId: string): void;
  rotatePage(pageId: string): void;
  movePage(fromIndex: number, toIndex: number): void;
  joinPages(): Promise<void>;
}

export function useIntakeStatus(draftKey: string): IntakeStatus {
  return useStore(useClient().intake.statuses, (statuses) => statuses[draftKey]) ?? {};
}

export function useDraftFiles({ draftKey, formRoute, saveDraft, clearFilesError }: DraftBinding): DraftFiles {
  const { drafts, intake } = useClient();

  function openPicker(source: FileSource, target: Pick<Destination, 'list' | 'replacedPageId'>): void {
    // The OS may kill the app behind the picker.
    saveDraft();
    void intake.pickFiles(source, { draftKey, formRoute, ...target }).then(clearFilesError);
  }

  function updatePages(getPages: (pages: ScannedPage[]) => ScannedPage[]): void {
    drafts.update(draftKey, ({ pages }) => ({ pages: getPages(pages) }));
    clearFilesError();
  }

  return {
    files: useStore(drafts.store, (state) => state[draftKey]?.files) ?? [],
    pages: useStore(drafts.store, (state) => state[draftKey]?.pages) ?? [],
    pickFiles: (source) => openPicker(source, { list: 'files' }),
    pickPages: (source, replacedPageId) => openPicker(source, { list: 'pages', replacedPageId }),
    removeFile: (fileId) =>
      drafts.update(draftKey, ({ files }) => ({ files: files.filter(({ id }) => id !== fileId) })),
    removePage: (pageId) => updatePages((pages) => pages.filter(({ id }) => id !== pageId)),
    rotatePage: (pageId) =>
      updatePages((pages) =>
        pages.map((page) =>
          page.id === pageId ? { ...page, rotation: (page.rotation + QUARTER_TURN) % FULL_TURN } : page,
        ),
      ),
    movePage: (fromIndex, toIndex) =>
      updatePages((pages) => {
        const reordered = [...pages];
        reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
        return reordered;
      }),
    joinPages: () => intake.joinDraftPages(draftKey).then(clearFilesError),
  };
}
