import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '@/ports/ui.port';
import { formatLocalDate, parseLocalDate } from './local-date';

/** Has a confirm button, because iOS sends no event when the user keeps the initial date. */
export function InlineDatePicker({
  initialDate,
  language,
  colorScheme,
  accentColor,
  accessibilityLabel,
  renderConfirmButton,
  onConfirm,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <View>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseLocalDate(selectedDate)}
        locale={language}
        themeVariant={colorScheme}
        accentColor={accentColor}
        accessibilityLabel={accessibilityLabel}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(formatLocalDate(date))}
      />
      {renderConfirmButton(() => onConfirm(selectedDate))}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
