import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '@/ports/ui.port';

export function DatePicker({
  initialDate,
  colorScheme,
  accessibilityLabel,
  renderConfirmButton,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <input
        autoFocus
        type="date"
        max="9999-12-31"
        aria-label={accessibilityLabel}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{ colorScheme, fontSize: 16, padding: 12, minWidth: 0 }}
      />
      {renderConfirmButton(() => (date ? onConfirm(date) : onCancel()))}
    </>
  );
}
