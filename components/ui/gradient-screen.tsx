import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIGHT_PALETTE } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column } from './stack';

interface GradientScreenProps {
  icon: IconName;
  title: string;
  text?: string;
  topAction?: ReactNode;
  children?: ReactNode;
}

/** A full-screen gradient with a mark and a title, and its children at the bottom. It needs no navigator. */
export function GradientScreen({ icon, title, text, topAction, children }: GradientScreenProps): ReactNode {
  const { palette, isNarrow } = useDisplay();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACE.sm,
    paddingBottom: insets.bottom + SPACE.xl,
    paddingHorizontal: Math.max(insets.left, insets.right, isNarrow ? SPACE.lg : SPACE.xxl),
  };
  return (
    <LinearGradient colors={palette.gradient} style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.largeCircle, { backgroundColor: palette.gradientHighlight }]} />
      <View style={[styles.smallCircle, { backgroundColor: palette.gradientHighlight }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, padding]}>
          <View style={styles.topAction}>{topAction}</View>
          <Column style={styles.introduction}>
            <View style={[styles.mark, { backgroundColor: palette.onGradient }]}>
              <Icon name={icon} size={32} color={LIGHT_PALETTE.accent} />
            </View>
            <AppText variant="brand" role="heading" color={palette.onGradient}>
              {title}
            </AppText>
            <AppText variant="lead" color={palette.onGradient}>
              {text}
            </AppText>
          </Column>
          <Column>{children}</Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: SPACE.lg },
  topAction: { flexGrow: 1, alignItems: 'flex-end' },
  introduction: { flexGrow: 2 },
  mark: { alignSelf: 'flex-start', padding: SPACE.lg, borderRadius: RADIUS.card },
  largeCircle: {
    position: 'absolute',
    top: -30,
    end: -70,
    width: 240,
    height: 240,
    borderRadius: RADIUS.full,
  },
  smallCircle: {
    position: 'absolute',
    top: 70,
    start: -50,
    width: 120,
    height: 120,
    borderRadius: RADIUS.full,
  },
});
