import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@/ports/common.port';
import { usePrompt } from './use-prompt';
import { useClient, usePorts } from './use-runtime';
import { useToast } from './use-toast';

/** Hands the client's data to another app. No method rejects: a failure is shown to the user. */
interface Export {
  copyText(text: string): Promise<void>;
  shareFile(title: string, mimeType: string, readBytes: () => Promise<Uint8Array>): Promise<void>;
  saveFile(file: LocalFile): Promise<void>;
}

export function useExport(): Export {
  const { t } = useTranslation();
  const { clipboard, exporter } = usePorts();
  const { files } = useClient();
  const showToast = useToast();
  const showPrompt = usePrompt();

  async function reportFailure(operation: () => Promise<void>): Promise<void> {
    await operation().catch(() =>
      showPrompt({ title: t('errors.exportTitle'), text: t('errors.exportText') }),
    );
  }

  return {
    copyText: (text) =>
      reportFailure(async () => {
        await clipboard.copyText(text);
        showToast(t('common.copied'));
      }),
    // The receiving app may read late, so this copy stays until the next start or sign-out.
    shareFile: (title, mimeType, readBytes) =>
      reportFailure(async () =>
        exporter.share(await files.writeTemporaryCopy(title, mimeType, await readBytes())),
      ),
    saveFile: (file) =>
      reportFailure(async () => {
        if (await exporter.save(file)) showToast(t('viewer.saved'));
      }),
  };
}
