import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '@/ports/ui.port';
import { formatLocalDate, parseLocalDate } from './local-date';

/** Uses the imperative API, because the library's component reopens the dialog when a callback changes. */
export function DialogDatePicker({ initialDate, onConfirm, onCancel }: DatePickerProps): null {
  const handleValueChange = useEffectEvent((date: Date) => onConfirm(formatLocalDate(date)));
  const handleDismiss = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(initialDate),
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);

  return null;
}
