import { useImperativeHandle, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDisplay } from '@/hooks/use-display';
import { useErrorFocus } from '@/hooks/use-error-focus';
import { AppText } from './app-text';
import { ChoiceList, ChoiceSheet, type Choice } from './choice-list';
import { Field, useErrorText, useFieldOutline } from './field';
import { GlyphTile, type Glyph } from './glyph-tile';
import { Icon, type IconName } from './icon';
import type { FormControl } from './text-field';
import { joinLabelParts, Touchable } from './touchable';

/** Connects a control that is not a text input to the form, which focuses `viewRef` on an error. */
export function useViewController<Values extends FieldValues, Output>(
  { control, name }: FormControl<Values, Output>,
  viewRef: RefObject<View | null>,
): { value: string; onChange(value: string): void; errorText: string | undefined } {
  const {
    field: { ref: registerView, value, onChange },
    fieldState,
  } = useController({ control, name });
  const focusView = useErrorFocus(viewRef);
  useImperativeHandle(registerView, () => ({ focus: focusView }));
  return { value, onChange, errorText: useErrorText(fieldState.error?.message) };
}

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: IconName;
  glyph?: Glyph;
  hasError: boolean;
  onPress(): void;
  ref: RefObject<View | null>;
}

export function PickerButton({
  label,
  valueText,
  icon,
  glyph,
  hasError,
  onPress,
  ref,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useDisplay();
  const text = valueText ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      ref={ref}
      label={joinLabelParts([label, text])}
      onPress={openPicker}
      style={[styles.button, useFieldOutline(hasError)]}
    >
      {glyph && !isNarrow && <GlyphTile {...glyph} size={32} />}
      <AppText variant="label" weight="regular" isSecondary={valueText === undefined} style={styles.value}>
        {text}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FormControl<Values, Output> {
  choices: Choice[];
  onChanged?(value: string): void;
}

export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactNode {
  const { label, choices, onChanged } = props;
  const [sheet, triggerRef] = useDisclosure();
  const { value, onChange, errorText } = useViewController(props, triggerRef);
  const selected = choices.find((choice) => choice.value === value);

  function selectChoice(newValue: string): void {
    if (newValue === value) return;
    onChange(newValue);
    onChanged?.(newValue);
  }

  return (
    <Field label={label} errorText={errorText}>
      <PickerButton
        ref={triggerRef}
        label={label}
        valueText={selected?.label}
        glyph={selected?.glyph}
        icon="chevron-down"
        hasError={Boolean(errorText)}
        onPress={sheet.onOpen}
      />
      <ChoiceSheet {...sheet} label={label} choices={choices} selected={value} onSelect={selectChoice} />
    </Field>
  );
}

/**
 * Shows its choices in the form itself, which saves the tap that opens a sheet.
 * With `isCollapsible` only the chosen one stays, and pressing it shows the others again.
 */
export function InlineChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output> & { isCollapsible?: boolean },
): ReactNode {
  const { label, choices, onChanged, isCollapsible } = props;
  const firstChoiceRef = useRef<View>(null);
  const { value, onChange, errorText } = useViewController(props, firstChoiceRef);
  const [isReopened, setIsReopened] = useState(false);
  const isCollapsed =
    Boolean(isCollapsible) && !isReopened && choices.some((choice) => choice.value === value);

  function selectChoice(newValue: string): void {
    setIsReopened(isCollapsed);
    onChange(newValue);
    onChanged?.(newValue);
  }

  return (
    <Field label={label} errorText={errorText}>
      <ChoiceList
        label={label}
        choices={choices}
        selected={value}
        isCollapsed={isCollapsed}
        onSelect={selectChoice}
        firstChoiceRef={firstChoiceRef}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  value: { flex: 1 },
});
