import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { useIsConcealed } from '@/hooks/use-lock';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** A dialog is centred and brings its own buttons. */
  isDialog?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, isOpen, isDialog, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isConcealed = useIsConcealed();
  const isMotionReduced = useReducedMotion();
  if (!isOpen || isConcealed) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          isDialog && styles.centered,
          {
            backgroundColor: palette.scrim,
            paddingTop: insets.top + SPACE.md,
            paddingBottom: insets.bottom + SPACE.md,
          },
        ]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.card, { backgroundColor: palette.card }]}>
          {!isDialog && <View style={[styles.handle, { backgroundColor: palette.line }]} />}
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <AppText variant="section" role="heading">
                {title}
              </AppText>
              {!isDialog && <IconButton icon="x" label={t('actions.close')} onPress={onClose} />}
            </View>
            {children}
          </ScrollView>
        </View>
        {/* Last in the tree and beneath the card, so that focus starts inside the card. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACE.md },
  centered: { justifyContent: 'center' },
  card: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  handle: { alignSelf: 'center', width: 48, height: 5, borderRadius: RADIUS.full, marginTop: SPACE.sm },
  content: { padding: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
