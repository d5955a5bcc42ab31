import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { AppText } from './app-text';

interface PanelProps extends ViewProps {
  title?: string;
  hasAccentEdge?: boolean;
  isCentered?: boolean;
}

export function Panel({
  title,
  hasAccentEdge,
  isCentered,
  style,
  children,
  ...viewProps
}: PanelProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.panel,
        { backgroundColor: palette.card, boxShadow: palette.cardShadow, borderColor: palette.accent },
        hasAccentEdge && styles.accentEdge,
        isCentered && styles.centered,
        style,
      ]}
    >
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.card },
  accentEdge: { borderStartWidth: 4 },
  centered: { alignItems: 'center', gap: SPACE.sm },
  divider: { height: 1, alignSelf: 'stretch' },
});
