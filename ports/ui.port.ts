import type { ReactNode } from 'react';
import type { View } from 'react-native';

export interface Accessibility {
  /** The user's text size as a factor. The OS scales the text; layouts use it to reflow. */
  getFontScale(): number;
  announce(text: string): void;
  /** Moves the screen reader's focus to `view`. */
  moveFocus(view: View): void;
}

/** Fills its parent and scrolls through all pages. */
export interface PdfViewProps {
  localUri: string;
  accessibilityLabel: string;
  backgroundColor: string;
  /** Fires after loading and on scrolling. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

/** Mounted, in the layout below its field, only while the user picks. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  initialDate: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  /** Renders the button that a picker without a dialog of its own needs. */
  renderConfirmButton(onPress: () => void): ReactNode;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Lays out `children`, modals included, in the language's writing direction. */
export interface DirectionProviderProps {
  language: string;
  isRightToLeft: boolean;
  children: ReactNode;
}
