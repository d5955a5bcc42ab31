import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-display';
import type { ValidationKey } from '@/validation/text.schema';
import { AppText } from './app-text';
import { Icon } from './icon';

/** Translates a schema's message, which is a translation key. */
export function useErrorText(message: string | undefined, maxLength?: number): string | undefined {
  const { t } = useTranslation();
  return message && t(message as ValidationKey, { max: maxLength });
}

export function useFieldOutline(
  hasError: boolean,
): Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderRadius' | 'minHeight'> {
  const palette = usePalette();
  return {
    backgroundColor: palette.card,
    borderColor: hasError ? palette.tones.danger.foreground : palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    minHeight: 48,
  };
}

export function FieldError({ text, ref }: { text: string | undefined; ref?: Ref<View> }): ReactNode {
  const color = usePalette().tones.danger.foreground;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View ref={ref} role="alert" accessible tabIndex={-1} style={styles.error}>
      <Icon name="alert-circle" size={16} color={color} />
      <AppText color={color}>{text}</AppText>
    </View>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  errorText: string | undefined;
  counter?: ReactNode;
  children: ReactNode;
}

export function Field({ label, hint, errorText, counter, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {hint !== undefined && (
        <AppText variant="caption" isSecondary>
          {hint}
        </AppText>
      )}
      {children}
      {(errorText !== undefined || counter) && (
        <View style={styles.footer}>
          <View style={styles.errorSlot}>
            <FieldError text={errorText} />
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  errorSlot: { flexGrow: 1, maxWidth: '100%' },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
