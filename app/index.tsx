import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useHomeRoute } from '@/hooks/use-go-back';

export default function IndexRoute(): ReactNode {
  return <Redirect href={useHomeRoute()} />;
}
