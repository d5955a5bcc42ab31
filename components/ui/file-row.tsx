import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { getFormatLabel } from '@/rules/file-names';
import type { Attachment } from '@/types/mail.type';
import { AppText } from './app-text';
import { GlyphTile } from './glyph-tile';
import { Icon } from './icon';
import { IconButton, type IconAction } from './icon-button';
import { joinLabelParts, Touchable } from './touchable';

interface FileRowProps {
  file: Omit<Attachment, 'id'>;
  detail?: string | null;
  thumbnail?: ReactNode;
  /** Stands on the page rather than inside a panel. */
  isCard?: boolean;
  action?: IconAction;
  onPress?(): void;
  children?: ReactNode;
}

export function FileRow({
  file,
  detail,
  thumbnail,
  isCard,
  action,
  onPress,
  children,
}: FileRowProps): ReactNode {
  const { palette, formatter, isNarrow } = useDisplay();
  const facts = formatter.joinFacts([
    getFormatLabel(file.mimeType),
    formatter.formatSize(file.sizeBytes),
    detail,
  ]);
  const icon = file.mimeType.startsWith('image/') ? 'image' : 'file-text';
  const content = (
    <>
      {thumbnail ?? (!isNarrow && <GlyphTile icon={icon} tone="accent" size={40} />)}
      <View style={styles.texts}>
        <AppText variant="label">{formatter.isolateName(file.fileName)}</AppText>
        <AppText variant="caption" isSecondary>
          {facts}
        </AppText>
      </View>
    </>
  );
  const surface = isCard
    ? [styles.card, { backgroundColor: palette.card, boxShadow: palette.cardShadow }]
    : [styles.inset, { backgroundColor: palette.inset }];

  return (
    <View role="group" aria-label={file.fileName} style={surface}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            label={joinLabelParts([file.fileName, facts])}
            onPress={onPress}
            style={[styles.row, styles.texts]}
          >
            {content}
            <Icon name="chevron-right" />
          </Touchable>
        ) : (
          <View accessible style={[styles.row, styles.texts]}>
            {content}
          </View>
        )}
        {action && <IconButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.card },
  inset: { padding: SPACE.sm, gap: SPACE.sm, borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
