import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentGate } from '@/components/documents/consent-gate';
import { Screen } from '@/components/ui/screen';
import { FileViewer } from '@/components/viewer/file-viewer';
import { useOfficialFileDownload } from '@/hooks/use-temporary-file';

function OfficialFileViewer({ id }: { id: string }): ReactNode {
  return <FileViewer file={useOfficialFileDownload(id)} />;
}

export default function OfficialFileScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('viewer.title')}>
      <ConsentGate>
        <OfficialFileViewer id={id} />
      </ConsentGate>
    </Screen>
  );
}
