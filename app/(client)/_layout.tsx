import type { ReactNode } from 'react';
import { AppStack } from '@/components/shell/app-stack';
import { usePendingTarget } from '@/hooks/use-pending-target';
import { ClientContext, useSession } from '@/hooks/use-runtime';
import { useSendAnnouncements } from '@/hooks/use-send-announcements';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';
export const unstable_settings = { anchor: '(tabs)' };

function ClientStack(): ReactNode {
  usePendingTarget();
  useSendAnnouncements();
  return <AppStack />;
}

export default function ClientLayout(): ReactNode {
  const client = useSession((state) => state.client);
  return (
    client && (
      <ClientContext value={client}>
        <ClientStack />
      </ClientContext>
    )
  );
}
