import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppStack } from '@/components/shell/app-stack';
import { ROUTES } from '@/constants/routes';
import { useSession } from '@/hooks/use-runtime';

export default function VisitorLayout(): ReactNode {
  const needsSignIn = useSession(({ phase, pendingTarget }) => phase === 'expired' || pendingTarget !== null);
  useEffect(() => {
    if (needsSignIn) router.navigate(ROUTES.signIn);
  }, [needsSignIn]);
  return <AppStack />;
}
