import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingData } from '@/components/ui/remote-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateCard } from '@/components/ui/state-card';
import { useLinks } from '@/hooks/use-links';
import { usePdfConsent } from '@/hooks/use-official-files';
import { useAgency } from '@/hooks/use-runtime';

/** Mounts `children` only with consent, so that without it no official file is ever requested. */
export function ConsentGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { portal } = useAgency();
  const { openUrl } = useLinks();
  const consent = usePdfConsent();
  if (consent.data) return children;
  return (
    <ScrollContent onRefresh={consent.refreshData}>
      {consent.data === undefined ? (
        <MissingData remote={consent} />
      ) : (
        <StateCard
          icon="shield"
          tone="info"
          title={t('decisions.consentTitle')}
          text={t('decisions.consentText')}
          actions={[
            {
              icon: 'external-link',
              label: t('decisions.openPortal'),
              onPress: () => openUrl(portal.consentUrl),
            },
          ]}
        />
      )}
    </ScrollContent>
  );
}
