import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/typography';
import { useDisplay, usePalette } from '@/hooks/use-display';
import { RevealViewContext } from '@/hooks/use-error-focus';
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
  const { palette, isRightToLeft, colorScheme } = useDisplay();
  const outline = useFieldOutline(hasError);
  const [isFocused, setIsFocused] = useState(false);
  const focusRing = isFocused && [
    styles.focusRing,
    { outlineColor: hasError ? outline.borderColor : palette.text },
  ];
  const boxRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);

  // iOS scrolls only single-line inputs out from behind the keyboard.
  useEffect(() => {
    if (!isFocused) return;
    const revealBox = (): void => void (boxRef.current && revealView(boxRef.current));
    if (Keyboard.isVisible()) revealBox();
    const subscription = Keyboard.addListener('keyboardDidShow', revealBox);
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return (
    <View ref={boxRef} style={[styles.box, icon && styles.boxWithIcon, outline, focusRing]}>
      {icon && <Icon name={icon} />}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={colorScheme}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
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
    field: { ref: registerInput, value, onChange },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => ({ focus: () => inputRef.current?.focus() }));
  const length = String(value).trim().length;
  const errorText = useErrorText(length > limit ? 'validation.tooLong' : fieldState.error?.message, limit);

  const counter = (!isCounterQuiet || length > limit * NEAR_LIMIT_RATIO) && (
    <AppText
      variant="caption"
      color={length > limit ? palette.tones.danger.foreground : palette.secondaryText}
    >
      {t('common.countOfMax', { current: length, max: limit })}
    </AppText>
  );

  return (
    <Field
      label={isLabelHidden ? undefined : props.label}
      hint={hint}
      errorText={errorText}
      counter={counter}
    >
      <TextBox
        {...boxProps}
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        hasError={Boolean(errorText)}
      />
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
  focusRing: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
  boxWithIcon: { paddingStart: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.md,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: TEXT_SIZES.label.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
  multiline: { textAlignVertical: 'top' },
  // The cap keeps the caret above the keyboard; longer text scrolls inside the field.
  area: { minHeight: 120, maxHeight: 220 },
});
