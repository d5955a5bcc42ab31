import type { ReactNode } from 'react';
import { HotlinePanel } from '@/components/support/hotline-panel';
import { AppText } from '@/components/ui/app-text';
import { FactRow } from '@/components/ui/fact-row';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/hooks/use-display';
import { useClientNumber } from '@/hooks/use-profile';

export default function HelpScreen(): ReactNode {
  const { t, isolateNumber } = useFormatter();
  const clientNumber = useClientNumber();
  return (
    <Screen title={t('help.title')}>
      <ScrollContent>
        <Panel title={t('help.questionsTitle')}>
          <AppText>{t('help.questionsText')}</AppText>
          {clientNumber !== undefined && (
            <FactRow icon="hash" label={t('profile.clientNumber')} value={isolateNumber(clientNumber)} />
          )}
        </Panel>
        <HotlinePanel />
      </ScrollContent>
    </Screen>
  );
}
