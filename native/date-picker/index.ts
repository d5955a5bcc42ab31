import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/ports/ui.port';
import { DialogDatePicker } from './dialog-date-picker';
import { InlineDatePicker } from './inline-date-picker';

export const DatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
