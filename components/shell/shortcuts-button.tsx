import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { TileGrid } from '@/components/ui/tile-grid';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SHORTCUTS_BUTTON_SIZE, SPACE } from '@/constants/layout';
import { ROUTES } from '@/constants/routes';
import { useAfterTransition } from '@/hooks/use-after-transition';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePalette } from '@/hooks/use-display';
import { useLinks } from '@/hooks/use-links';

export function ShortcutsButton(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { callHotline } = useLinks();
  const runAfterTransition = useAfterTransition();
  const [sheet, triggerRef] = useDisclosure();

  function openRoute(route: string): void {
    sheet.onClose();
    router.navigate(route);
  }

  function closeAndCall(): void {
    sheet.onClose();
    runAfterTransition(callHotline);
  }

  return (
    <>
      <Touchable
        ref={triggerRef}
        label={t('shortcuts.title')}
        onPress={sheet.onOpen}
        style={[
          styles.button,
          {
            backgroundColor: palette.accent,
            boxShadow: palette.raisedShadow,
            marginEnd: Math.max(insets.left, insets.right),
          },
        ]}
      >
        <Icon name="plus" size={28} color={palette.onAccent} />
      </Touchable>
      <Sheet {...sheet} title={t('shortcuts.title')}>
        <TileGrid
          maxColumnCount={2}
          surface="inset"
          tiles={[
            {
              icon: 'edit',
              tone: 'info',
              label: t('mail.newMessage'),
              onPress: () => openRoute(ROUTES.compose()),
            },
            {
              icon: 'upload',
              tone: 'warning',
              label: t('upload.title'),
              onPress: () => openRoute(ROUTES.upload()),
            },
            {
              icon: 'edit-3',
              tone: 'accent',
              label: t('change.title'),
              onPress: () => openRoute(ROUTES.reportChange()),
            },
            { icon: 'phone', tone: 'success', label: t('help.callHotline'), onPress: closeAndCall },
          ]}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: SPACE.lg,
    end: SPACE.lg,
    width: SHORTCUTS_BUTTON_SIZE,
    height: SHORTCUTS_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
