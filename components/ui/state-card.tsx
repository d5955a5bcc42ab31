import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ActionButton, type Action } from './action-button';
import { AppText } from './app-text';
import { GlyphTile, type Glyph } from './glyph-tile';
import { Panel } from './panel';
import { Column } from './stack';

export interface StateCardProps extends Glyph {
  title: string;
  text: string;
  /** The first is the main action. */
  actions?: Action[];
}

export function StateCard({ icon, tone, title, text, actions = [] }: StateCardProps): ReactNode {
  useAnnouncement(tone === 'danger' ? `${title}. ${text}` : undefined);
  return (
    <Panel isCentered style={styles.card}>
      <GlyphTile icon={icon} tone={tone} size={64} isRound />
      <AppText variant="cardTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {text}
      </AppText>
      {actions.length > 0 && (
        <Column gap="sm" style={styles.actions}>
          {actions.map((action, index) => (
            <ActionButton key={action.label} {...action} variant={index === 0 ? 'primary' : 'secondary'} />
          ))}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xxl },
  actions: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
