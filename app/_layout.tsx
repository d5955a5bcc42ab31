import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppGate } from '@/components/shell/app-gate';
import { AppStack } from '@/components/shell/app-stack';
import { useSession } from '@/hooks/use-runtime';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export default function RootLayout(): ReactNode {
  const isSignedIn = useSession(({ client }) => client !== null);
  return (
    <AppGate>
      <AppStack>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(client)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(visitor)" />
        </Stack.Protected>
      </AppStack>
    </AppGate>
  );
}
