import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-display';
import { AppText } from './app-text';
import type { Glyph } from './glyph-tile';
import { Icon } from './icon';

interface OutcomeProps extends Glyph {
  title: string;
  text: string;
}

/** The head of a result screen. */
export function Outcome({ icon, tone, title, text }: OutcomeProps): ReactNode {
  const { foreground, background } = usePalette().tones[tone];
  useAnnouncement(title);
  return (
    <View style={styles.outcome}>
      <View style={[styles.halo, { backgroundColor: background }]}>
        <View style={[styles.disc, { backgroundColor: foreground }]}>
          <Icon name={icon} size={32} color={background} />
        </View>
      </View>
      <AppText variant="page" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  halo: { padding: 14, borderRadius: RADIUS.full },
  disc: { padding: SPACE.lg, borderRadius: RADIUS.full },
});
