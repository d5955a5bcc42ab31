import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton, type IconAction } from './icon-button';
import { Panel } from './panel';
import { StatusPill, type Status } from './status-pill';
import { joinLabelParts, Touchable } from './touchable';

/** A 'card' row stands alone in a list; an 'inline' row sits inside a panel. */
export type RowLayout = 'card' | 'inline';

interface ItemRowProps {
  layout: RowLayout;
  tile: ReactNode;
  title: string;
  /** Replaces `title` for screen readers when the tile carries part of the information. */
  spokenTitle?: string;
  subtitle?: string;
  date?: string;
  status?: Status;
  /** Shows a dot and a bold title. It is spoken first. */
  dotLabel?: string;
  /** The title's weight without a dot. */
  titleWeight?: 'regular' | 'semibold';
  action?: IconAction;
  onPress(): void;
}

export function ItemRow({
  layout,
  tile,
  title,
  spokenTitle,
  subtitle,
  date,
  status,
  dotLabel,
  titleWeight = 'semibold',
  action,
  onPress,
}: ItemRowProps): ReactNode {
  const { palette, isNarrow } = useDisplay();
  const Container = layout === 'card' ? Panel : View;
  const dateText = date !== undefined && (
    <AppText variant="caption" isSecondary>
      {date}
    </AppText>
  );
  return (
    <Container style={[styles.container, layout === 'card' && action && styles.cardWithAction]}>
      <Touchable
        label={joinLabelParts([dotLabel, spokenTitle ?? title, subtitle, date, status?.label])}
        onPress={() => onPress()}
        style={[styles.row, layout === 'card' && styles.cardRow]}
      >
        {!isNarrow && tile}
        <View style={styles.texts}>
          <AppText variant="label" weight={dotLabel ? 'bold' : titleWeight}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" isSecondary>
              {subtitle}
            </AppText>
          )}
          {isNarrow && dateText}
          {status && (
            <View style={styles.status}>
              <StatusPill {...status} />
            </View>
          )}
        </View>
        <View style={styles.trailing}>
          {!isNarrow && dateText}
          {dotLabel !== undefined && <View style={[styles.dot, { backgroundColor: palette.accent }]} />}
          {!date && !dotLabel && !action && <Icon name="chevron-right" />}
        </View>
      </Touchable>
      {action && <IconButton {...action} variant="inset" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  cardWithAction: { paddingEnd: SPACE.lg },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  cardRow: { padding: SPACE.lg },
  texts: { flex: 1 },
  status: { flexDirection: 'row', marginTop: SPACE.xs },
  trailing: { alignItems: 'flex-end', gap: SPACE.sm },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
