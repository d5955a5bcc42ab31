import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FileRow } from '@/components/ui/file-row';
import { ROUTES } from '@/constants/routes';
import type { Attachment } from '@/types/mail.type';

/** An attachment or a submitted file, which opens in the viewer. */
export function ServerFileRow({ file, detail }: { file: Attachment; detail?: string | null }): ReactNode {
  return (
    <FileRow
      file={file}
      detail={detail}
      onPress={() => router.navigate(ROUTES.file(file.id, file.fileName))}
    />
  );
}
