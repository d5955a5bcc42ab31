import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { GlyphTile } from './glyph-tile';
import type { IconName } from './icon';
import { IconButton, type IconAction } from './icon-button';

interface FactRowProps {
  label: string;
  value: string;
  /** With an icon the label stands above the value; without, beside it. */
  icon?: IconName;
  action?: IconAction;
}

export function FactRow({ label, value, icon, action }: FactRowProps): ReactNode {
  const { isNarrow } = useDisplay();
  return (
    <View style={styles.row}>
      {icon && !isNarrow && <GlyphTile icon={icon} tone="neutral" size={36} isRound />}
      <View accessible style={[styles.texts, !icon && styles.sideBySide]}>
        <AppText variant={icon ? 'caption' : 'body'} isSecondary>
          {label}
        </AppText>
        <AppText variant="label" selectable>
          {value}
        </AppText>
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
});
