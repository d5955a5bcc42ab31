import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { Icon } from './icon';
import { joinLabelParts, Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one spoken sentence. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const { palette, isNarrow } = useDisplay();
  return (
    <Touchable
      role="switch"
      label={joinLabelParts([label, hint])}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, !isNarrow && styles.wideRow]}
    >
      <View style={!isNarrow && styles.texts}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" isSecondary>
          {hint}
        </AppText>
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? palette.accent : palette.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.card }]}>
          {isOn && <Icon name="check" size={16} color={palette.accent} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
