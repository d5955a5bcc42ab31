import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { Icon, type IconName } from './icon';

export interface Glyph {
  icon: IconName;
  tone: Tone;
}

interface GlyphTileProps extends Glyph {
  size?: number;
  isRound?: boolean;
}

export function GlyphTile({ icon, tone, size = 46, isRound }: GlyphTileProps): ReactNode {
  const { foreground, background } = usePalette().tones[tone];
  const borderRadius = isRound ? RADIUS.full : RADIUS.field;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
