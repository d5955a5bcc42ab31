import { router } from 'expo-router';
import { ROUTES } from '@/constants/routes';
import { useSession } from './use-runtime';

export function useHomeRoute(): string {
  return useSession(({ client }) => (client ? ROUTES.overview : ROUTES.welcome));
}

/** A screen that a link opened has no screen beneath it. */
export function useGoBack(): () => void {
  const homeRoute = useHomeRoute();
  return () => (router.canGoBack() ? router.back() : router.replace(homeRoute));
}
