import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SHORTCUTS_BUTTON_SIZE, SPACE } from '@/constants/layout';
import { useDisplay, usePalette } from '@/hooks/use-display';
import type { IconAction } from './icon-button';
import { TitleBar } from './title-bar';

/** What a screen's scrolling content must include. */
interface ScrollSlots {
  /** On a tab it clears the shortcuts button. */
  paddingBottom: number;
  /** The screen's tabs, when there is no room to pin them. */
  tabs?: ReactNode;
}

const ScrollSlotsContext = createContext<ScrollSlots>({ paddingBottom: SPACE.lg });

export function useScrollSlots(): ScrollSlots {
  return useContext(ScrollSlotsContext);
}

interface ScreenProps {
  /** Without a title there is no title bar. */
  title?: string;
  action?: IconAction;
  isTab?: boolean;
  tabs?: ReactNode;
  children: ReactNode;
}

function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactNode {
  return useIsFocused() && <StatusBar style={isLight ? 'light' : 'dark'} />;
}

/** The frame of every screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ title, action, isTab, tabs, children }: ScreenProps): ReactNode {
  const { palette, colorScheme, isShort } = useDisplay();
  const insets = useSafeAreaInsets();
  const hasTitleBar = title !== undefined;
  const safeArea = {
    paddingTop: hasTitleBar ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <FocusedStatusBar isLight={hasTitleBar || colorScheme === 'dark'} />
      {hasTitleBar && <TitleBar title={title} hasBackButton={!isTab} action={action} />}
      {!isShort && tabs}
      <ScrollSlotsContext
        value={{
          paddingBottom: isTab ? SHORTCUTS_BUTTON_SIZE + 2 * SPACE.lg : SPACE.lg,
          tabs: isShort && tabs,
        }}
      >
        <View style={[styles.fill, safeArea]}>{children}</View>
      </ScrollSlotsContext>
    </KeyboardAvoidingView>
  );
}

/** The gutter, and the centred column of a wide screen. */
export function ContentColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  // The negative margin extends the footer's background beneath the home indicator.
  const surface = {
    backgroundColor: palette.card,
    borderColor: palette.line,
    marginBottom: -bottom,
    paddingBottom: bottom + SPACE.md,
  };
  return (
    <View style={[styles.footer, surface]}>
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  footer: { borderTopWidth: 1 },
});
