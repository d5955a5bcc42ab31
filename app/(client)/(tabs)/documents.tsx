import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentGate } from '@/components/documents/consent-gate';
import { OfficialFileList } from '@/components/documents/official-file-list';
import { RequestList } from '@/components/documents/request-list';
import { SubmittedList } from '@/components/documents/submitted-list';
import { ShortcutsButton } from '@/components/shell/shortcuts-button';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { ROUTES } from '@/constants/routes';

const AREAS = ['requests', 'submitted', 'decisions'] as const;

export default function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const area = AREAS.find((name) => name === params.area) ?? 'requests';
  const tabs = AREAS.map((value) => ({ value, label: t(`documents.areas.${value}`) }));
  return (
    <Screen
      isTab
      title={t('tabs.documents')}
      action={{ icon: 'upload', label: t('upload.title'), onPress: () => router.navigate(ROUTES.upload()) }}
      tabs={
        <UnderlineTabs tabs={tabs} selected={area} onSelect={(value) => router.setParams({ area: value })} />
      }
    >
      {area === 'requests' && <RequestList />}
      {area === 'submitted' && <SubmittedList />}
      {area === 'decisions' && (
        <ConsentGate>
          <OfficialFileList />
        </ConsentGate>
      )}
      <ShortcutsButton />
    </Screen>
  );
}
