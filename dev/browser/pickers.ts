import type { FilePickers, PickedFile } from '@/ports/media.port';
import { deviceStore } from './device-state';
import { registerBlob } from './temporary-files';

function openFileChooser(attributes: {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });
  return new Promise((resolve) => {
    function finishPicking(): void {
      resolve([...(input.files ?? [])].map((file) => ({ uri: registerBlob(file), fileName: file.name })));
      input.remove();
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

const IMAGE_FILTER = 'image/*,.heic,.heif';

export const pickers: FilePickers = {
  async takePhoto() {
    if (!deviceStore.getState().allowsCamera) return 'denied';
    const files = await openFileChooser({ accept: IMAGE_FILTER, capture: 'environment' });
    return files.map(({ uri }) => ({ uri, fileName: null }));
  },
  pickPhotos: () => openFileChooser({ accept: IMAGE_FILTER, multiple: true }),
  pickDocuments: () => openFileChooser({ multiple: true }),
  takePendingFiles: async () => [],
};
