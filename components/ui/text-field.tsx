import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { useDisplay, usePalette } from '@/hooks/use-display';
import { AppText } from './app-text';
import { Field, useErrorText, useFieldOutline } from './field';
import { Icon, type IconName } from './icon';
import { IconButton, type IconAction } from './icon-button';

const NEAR_LIMIT_RATIO = 0.9;

interface TextBoxProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  icon?: IconName;
  action?: IconAction;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hasError = false,
  icon,
  action,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { palette, isRightToLeft } = useDisplay();
  return (
    <View style={[styles.box, icon && styles.boxWithIcon, useFieldOutline(hasError)]}>
      {icon && <Icon name={icon} />}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        // Unlike Text, TextInput does not mirror its alignment.
        style={[
          styles.input,
          { color: palette.text, textAlign: isRightToLeft ? 'right' : 'left' },
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {action && <IconButton {...action} />}
    </View>
  );
}

export interface FormControl<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FormControl<Values, Output>, TextBoxProps {
  /** Counted and validated, but not enforced by the input, which would cut pasted text. */
  limit: number;
  hint?: string;
  isLabelHidden?: boolean;
  /** Shows the counter only near the limit. */
  isCounterQuiet?: boolean;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { control, name, limit, hint, isLabelHidden, isCounterQuiet, ...boxProps } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => ({ focus: () => inputRef.current?.focus() }));
  const length = String(value).trim().length;
  const errorText = useErrorText(length > limit ? 'validation.tooLong' : fieldState.error?.message, limit);

  return (
    <Field label={isLabelHidden ? undefined : props.label} hint={hint} errorText={errorText}>
      <TextBox
        {...boxProps}
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(errorText)}
      />
      {(!isCounterQuiet || length > limit * NEAR_LIMIT_RATIO) && (
        <AppText
          variant="caption"
          color={length > limit ? palette.tones.danger.foreground : palette.secondaryText}
          style={styles.counter}
        >
          {t('common.countOfMax', { current: length, max: limit })}
        </AppText>
      )}
    </Field>
  );
}

export function TextArea<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField {...props} multiline style={styles.area} />;
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  boxWithIcon: { paddingStart: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    fontSize: TEXT_STYLES.label.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
  multiline: { textAlignVertical: 'top' },
  // The cap keeps the caret above the keyboard; longer text scrolls inside the field.
  area: { minHeight: 120, maxHeight: 220 },
  counter: { alignSelf: 'flex-end' },
});
