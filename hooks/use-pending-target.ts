import { router } from 'expo-router';
import { useEffect } from 'react';
import { useIsConcealed } from './use-lock';
import { useClient, useRuntime, useSession } from './use-runtime';

/** Opens the target of a tapped notification once, as soon as the app is unlocked. */
export function usePendingTarget(): void {
  const { session } = useRuntime();
  const { synchronizer } = useClient();
  const target = useSession(({ pendingTarget }) => pendingTarget);
  const isConcealed = useIsConcealed();

  useEffect(() => {
    if (!target || isConcealed) return;
    session.store.setState({ pendingTarget: null });
    void synchronizer.refreshData(target.staleLists);
    router.navigate(target.route);
  }, [target, isConcealed, session, synchronizer]);
}
