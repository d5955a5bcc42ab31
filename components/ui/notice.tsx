import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDisplay } from '@/hooks/use-display';
import type { Action } from './action-button';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { TextLink } from './text-link';
import { Touchable } from './touchable';

const ICONS = {
  info: 'info',
  neutral: 'info',
  onGradient: 'info',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-triangle',
} as const;

interface NoticeProps {
  /** A 'danger' notice that cannot be pressed is an error, and is announced. */
  tone: keyof typeof ICONS;
  title?: string;
  text: string;
  icon?: IconName;
  actions?: Action[];
  onPress?(): void;
}

export function Notice({ tone, title, text, icon, actions = [], onPress }: NoticeProps): ReactNode {
  const { palette, isNarrow } = useDisplay();
  const { foreground, background } =
    tone === 'onGradient'
      ? { foreground: palette.onGradient, background: palette.gradientInset }
      : palette.tones[tone];
  const sentence = title ? `${title} ${text}` : text;
  const isError = tone === 'danger' && !onPress;
  useAnnouncement(isError ? sentence : undefined);

  const bodyStyle = [
    styles.body,
    !isNarrow && styles.wideBody,
    actions.length > 0 && styles.bodyAboveActions,
  ];
  const body = (
    <>
      <Icon name={icon ?? ICONS[tone]} color={foreground} />
      <AppText color={foreground} style={!isNarrow && styles.text}>
        {title !== undefined && <AppText weight="bold" color={foreground}>{`${title} `}</AppText>}
        {text}
      </AppText>
    </>
  );

  return (
    <View style={[styles.notice, { backgroundColor: background, borderColor: foreground }]}>
      {onPress ? (
        <Touchable label={sentence} onPress={onPress} style={bodyStyle}>
          {body}
          {!isNarrow && <Icon name="chevron-right" color={foreground} />}
        </Touchable>
      ) : (
        <View accessible role={isError ? 'alert' : undefined} style={bodyStyle}>
          {body}
        </View>
      )}
      {actions.length > 0 && (
        <Row gap="xl" style={[styles.actions, !isNarrow && styles.indentedActions]}>
          {actions.map((action) => (
            <TextLink key={action.label} {...action} color={foreground} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field, borderStartWidth: 4, alignSelf: 'stretch' },
  body: { padding: SPACE.md, gap: SPACE.sm },
  wideBody: { flexDirection: 'row' },
  bodyAboveActions: { paddingBottom: 0 },
  text: { flex: 1 },
  actions: { paddingStart: SPACE.md, paddingEnd: SPACE.md, rowGap: 0 },
  indentedActions: { paddingStart: 40 },
});
