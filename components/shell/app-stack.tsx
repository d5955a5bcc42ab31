import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-display';

export function AppStack({ children }: { children?: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
