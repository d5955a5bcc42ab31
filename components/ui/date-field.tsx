import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDisplay } from '@/hooks/use-display';
import { usePorts } from '@/hooks/use-runtime';
import { ActionButton } from './action-button';
import { PickerButton, useViewController } from './choice-field';
import { Field } from './field';
import type { FormControl } from './text-field';

export function DateField<Values extends FieldValues, Output>(
  props: FormControl<Values, Output> & { hint: string; today: string },
): ReactNode {
  const { label, hint, today } = props;
  const { DatePicker } = usePorts();
  const { palette, colorScheme, formatter } = useDisplay();
  const [picker, triggerRef] = useDisclosure();
  const { value, onChange, errorText } = useViewController(props, triggerRef);

  function confirmDate(date: string): void {
    picker.onClose();
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <PickerButton
        ref={triggerRef}
        label={label}
        valueText={value ? formatter.formatDate(value, 'fullDate') : undefined}
        icon="calendar"
        hasError={Boolean(errorText)}
        onPress={picker.isOpen ? picker.onClose : picker.onOpen}
      />
      {picker.isOpen && (
        <DatePicker
          initialDate={value || today}
          language={formatter.language}
          colorScheme={colorScheme}
          accentColor={palette.accent}
          accessibilityLabel={label}
          renderConfirmButton={(onPress) => (
            <ActionButton variant="secondary" label={formatter.t('actions.useDate')} onPress={onPress} />
          )}
          onConfirm={confirmDate}
          onCancel={picker.onClose}
        />
      )}
    </Field>
  );
}
