import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSent } from '@/rules/outbox-status';
import { ApiError, isRefusal } from '@/types/api-error.type';
import type { SignInRequest } from '@/types/session.type';
import { useExclusiveAction } from './use-exclusive-action';
import { usePrompt } from './use-prompt';
import { usePorts, useRuntime, useSession } from './use-runtime';

const LOCKED = 423;

interface SignInFailure {
  text: string;
  isAccountLocked: boolean;
}

export function useSignIn(): {
  signIn(credentials: SignInRequest): Promise<void>;
  failure: SignInFailure | null;
} {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const showPrompt = usePrompt();
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  function confirmWipe(): Promise<boolean> {
    return showPrompt({
      title: t('signIn.switchTitle'),
      text: t('signIn.switchText'),
      confirmLabel: t('signIn.switchConfirm'),
      isDestructive: true,
    });
  }

  function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) return t('errors.storageText');
    if (error.kind === 'refused') return error.details.serverMessage ?? t('errors.unavailable');
    return t(error.kind === 'unreachable' ? 'signIn.unreachable' : 'errors.unavailable');
  }

  return {
    failure,
    async signIn(credentials) {
      setFailure(null);
      try {
        await session.signIn(credentials, confirmWipe);
      } catch (error) {
        setFailure({ text: describeError(error), isAccountLocked: isRefusal(error, LOCKED) });
      }
    },
  };
}

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session, feedback } = useRuntime();
  const showPrompt = usePrompt();

  return async () => {
    const { entries = [], unreadableIds = [] } =
      session.store.getState().client?.outbox.store.getState() ?? {};
    const unsentEntries = [...entries, ...feedback.store.getState().entries].filter(
      (entry) => !isSent(entry),
    );
    const count = unsentEntries.length + unreadableIds.length;
    const isConfirmed = await showPrompt({
      title: t('signOut.title'),
      text: count > 0 ? t('signOut.unsentWarning', { count }) : t('signOut.text'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await session.signOut();
  };
}

/** `isAvailable` is undefined until the phone has answered. */
export function useDeviceUnlock(): { isAvailable: boolean | undefined; unlockApp(): void } {
  const { t } = useTranslation();
  const { authentication } = usePorts();
  const lock = useSession(({ client }) => client?.lock);
  const [isAvailable, setIsAvailable] = useState<boolean>();

  useEffect(() => {
    authentication.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [authentication]);

  const { runAction } = useExclusiveAction(async () => {
    const labels = { prompt: t('lock.unlock'), cancel: t('actions.cancel') };
    if (await authentication.authenticate(labels).catch(() => false)) lock?.unlock();
  });
  return { isAvailable, unlockApp: runAction };
}
