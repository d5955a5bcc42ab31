import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { GlyphTile, type Glyph } from './glyph-tile';
import { Panel } from './panel';
import { Row } from './stack';
import { StatusPill, type Status } from './status-pill';

interface HeadCardProps extends Glyph {
  title: string;
  subtitle: string;
  statuses: (Status | undefined)[];
}

/** The first card of a detail screen. */
export function HeadCard({ icon, tone, title, subtitle, statuses }: HeadCardProps): ReactNode {
  return (
    <Panel isCentered>
      <GlyphTile icon={icon} tone={tone} size={56} />
      <AppText variant="page" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {subtitle}
      </AppText>
      <Row style={styles.statuses}>
        {statuses.map((status) => status && <StatusPill key={status.label} {...status} />)}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ statuses: { justifyContent: 'center' } });
