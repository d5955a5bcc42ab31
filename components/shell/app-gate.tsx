import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockScreen } from '@/components/auth/lock-screen';
import { HotlinePanel } from '@/components/support/hotline-panel';
import { ActionButton } from '@/components/ui/action-button';
import { GradientScreen } from '@/components/ui/gradient-screen';
import { PromptProvider } from '@/components/ui/prompt';
import { ConcealedContext, useLockState } from '@/hooks/use-lock';
import { useLinks } from '@/hooks/use-links';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useAgency, useRuntime, useSession } from '@/hooks/use-runtime';
import { isUpdateRequired } from '@/rules/agency';

function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  const { portal } = useAgency();
  const { openUrl } = useLinks();
  return (
    <GradientScreen icon="download" title={t('update.title')} text={t('update.text')}>
      <ActionButton
        variant="onGradient"
        label={t('update.action')}
        onPress={() => openUrl(portal.appDownloadUrl)}
      />
      <HotlinePanel />
    </GradientScreen>
  );
}

function StorageUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <GradientScreen icon="hard-drive" title={t('errors.storageTitle')} text={t('errors.storageText')}>
      <ActionButton variant="onGradient" label={t('actions.tryAgain')} onPress={session.restoreSession} />
      <HotlinePanel />
    </GradientScreen>
  );
}

function useBlockingScreen(isLocked: boolean): ReactNode {
  const { serviceStatus, ports } = useRuntime();
  const phase = useSession((state) => state.phase);
  const minimumVersion = useStore(serviceStatus, (status) => status.minimumAppVersion);
  if (phase === 'storageUnavailable') return <StorageUnavailableScreen />;
  if (isUpdateRequired(ports.device.appVersion, minimumVersion)) return <UpdateRequiredScreen />;
  return isLocked && <LockScreen />;
}

/** Hides the screens while the app is locked or unusable. They stay mounted, so open forms survive. */
export function AppGate({ children }: { children: ReactNode }): ReactNode {
  const { appName } = useAgency();
  const { isLocked, isForeground } = useLockState();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const blockingScreen = useBlockingScreen(isLocked);
  const isBlocked = Boolean(blockingScreen);

  // Android's Back button would otherwise close the hidden screens.
  useEffect(() => {
    if (!isBlocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isBlocked]);

  return (
    <View role="main" style={styles.fill}>
      <View collapsable={false} aria-hidden={isBlocked} style={[styles.fill, isBlocked && styles.hidden]}>
        <ConcealedContext value={isBlocked || !isForeground}>
          <PromptProvider>{children}</PromptProvider>
        </ConcealedContext>
        <FlashMessage
          position="bottom"
          floating
          style={{ marginBottom: insets.bottom }}
          animated={!isMotionReduced}
        />
      </View>
      {isBlocked && (
        <View style={StyleSheet.absoluteFill}>
          <PromptProvider>{blockingScreen}</PromptProvider>
        </View>
      )}
      {!isBlocked && !isForeground && (
        <View style={StyleSheet.absoluteFill}>
          <GradientScreen icon="briefcase" title={appName} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS, and with them scroll offsets and carets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
