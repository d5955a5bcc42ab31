import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { FileViewer } from '@/components/viewer/file-viewer';
import { useDocumentDownload } from '@/hooks/use-temporary-file';

export default function FileScreen(): ReactNode {
  const { t } = useTranslation();
  // useLocalSearchParams decodes its values a second time, which would change a name that contains "%20".
  const { id, name = t('viewer.title') } = useRoute().params as { id: string; name?: string };
  return (
    <Screen title={t('viewer.title')}>
      <FileViewer file={useDocumentDownload(id, name)} />
    </Screen>
  );
}
