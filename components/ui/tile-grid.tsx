import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { GlyphTile, type Glyph } from './glyph-tile';
import { Touchable } from './touchable';

/** The width, in points of unscaled text, that keeps long labels in whole words. */
const MIN_COLUMN_WIDTH = 118;

interface Tile extends Glyph {
  label: string;
  onPress(): void;
  ref?: Ref<View>;
}

interface TileGridProps {
  tiles: Tile[];
  maxColumnCount?: number;
  surface?: 'card' | 'inset';
}

export function TileGrid({ tiles, maxColumnCount = 3, surface }: TileGridProps): ReactNode {
  const { palette, textWidth } = useDisplay();
  const columnCount = Math.max(1, Math.min(maxColumnCount, Math.floor(textWidth / MIN_COLUMN_WIDTH)));
  const isList = columnCount === 1;
  const surfaceStyle = surface && [
    styles.surface,
    { backgroundColor: palette[surface], boxShadow: surface === 'card' ? palette.cardShadow : undefined },
  ];
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, tone, onPress, ref }) => (
        <View key={icon} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          <Touchable
            ref={ref}
            label={label}
            onPress={() => onPress()}
            style={[styles.tile, surfaceStyle, isList && styles.listTile]}
          >
            <GlyphTile icon={icon} tone={tone} size={isList ? 36 : 48} />
            <AppText variant="caption" weight="semibold" isCentered={!isList}>
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACE.sm },
  listTile: { flexDirection: 'row' },
  surface: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.card },
});
