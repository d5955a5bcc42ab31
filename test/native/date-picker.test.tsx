import './fakes';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, NativeModules, Platform } from 'react-native';
import { DatePicker } from '@/native/date-picker';
import type { DatePickerProps } from '@/ports/ui.port';

const PROPS: DatePickerProps = {
  initialDate: '2030-03-15',
  language: 'en',
  colorScheme: 'light',
  accentColor: 'red',
  accessibilityLabel: 'Effective date',
  renderConfirmButton: (onPress) => <Button title="Done" onPress={onPress} />,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const PICKED_TIMESTAMP = new Date(2030, 2, 20, 0, 30).getTime();

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('confirms the initial date, for which iOS sends no event', () => {
    render(<DatePicker {...PROPS} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('2030-03-15');
  });

  test('confirms the picked local date', () => {
    render(<DatePicker {...PROPS} />);

    fireEvent(screen.getByLabelText('Effective date'), 'change', {
      nativeEvent: { timestamp: PICKED_TIMESTAMP },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('2030-03-20');
  });
} else {
  const { open, dismiss } = NativeModules.RNCDatePicker;
  let closeDialog: (result: object) => void;

  beforeEach(() => open.mockImplementation(() => new Promise((resolve) => (closeDialog = resolve))));

  test('confirms the picked local date', async () => {
    render(<DatePicker {...PROPS} />);

    await act(async () => closeDialog({ action: 'dateSetAction', timestamp: PICKED_TIMESTAMP }));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('2030-03-20');
  });

  test('reports a dismissed dialog', async () => {
    render(<DatePicker {...PROPS} />);

    await act(async () => closeDialog({ action: 'dismissedAction' }));

    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker {...PROPS} />);

    screen.rerender(<DatePicker {...PROPS} onConfirm={jest.fn()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DatePicker {...PROPS} />);
    dismiss.mockClear();

    screen.unmount();

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
}
