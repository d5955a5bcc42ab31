import type { ReactNode } from 'react';
import { DoNextNotice } from '@/components/overview/duty-notices';
import { OverviewCards } from '@/components/overview/overview-cards';
import { OverviewHeader } from '@/components/overview/overview-header';
import { ServiceNotice } from '@/components/shell/service-notice';
import { ShortcutsButton } from '@/components/shell/shortcuts-button';
import { MissingData, StaleNotice } from '@/components/ui/remote-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { DAY_MS } from '@/constants/durations';
import { useNow } from '@/hooks/use-now';
import { useOverview, useRefreshOnFocus } from '@/hooks/use-remote';

export default function OverviewScreen(): ReactNode {
  const overview = useOverview();
  const { now, today } = useNow();
  const isStale = overview.error !== null || now - overview.updatedAt > DAY_MS;
  useRefreshOnFocus();
  return (
    <Screen isTab>
      <ScrollContent onRefresh={overview.refreshData}>
        <OverviewHeader overview={overview} now={now} today={today} />
        <DoNextNotice now={now} />
        {overview.data && isStale && <StaleNotice remote={overview} />}
        <ServiceNotice />
        {overview.data ? (
          <OverviewCards overview={overview.data} now={now} today={today} />
        ) : (
          <MissingData remote={overview} hasHeadings />
        )}
      </ScrollContent>
      <ShortcutsButton />
    </Screen>
  );
}
